import type { ReactElement } from 'react';
import { openRentalMenu } from '@/components/bikes/RentalMenu';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Collapsed } from '@/components/forms/Collapsed';
import { DateTimeField } from '@/components/forms/DateField';
import { Notice } from '@/components/ui/Notice';
import { closeDialog } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { joinSentences } from '@/lib/documents/money-sentences';
import { balanceText, guestName } from '@/lib/documents/wording';
import { hasStarted } from '@/lib/domain/bikes/fleet';
import type { Account } from '@/lib/domain/folio/account';
import type { BikeRental } from '@/lib/domain/records/bikes';
import type { Stay } from '@/lib/domain/records/stays';
import { fromWallTime, toWallTime } from '@/lib/domain/time/calendar';
import { usePlate } from '@/lib/hooks/use-bikes';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { PayerChoice } from './BilledTimeFields';
import type { CheckOutForm } from './use-check-out-form';

function OpenRental({ account: { folio, standing }, rental }: { account: Account; rental: BikeRental }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const state = rental.end ? 'back' : hasStarted(rental, currentInstant()) ? 'out' : 'booked';
  return (
    <Notice
      icon="motorbike"
      testID="open-rental"
      message={joinSentences(
        t(`checkOut.bike.${state}`, { plate: usePlate(rental) }),
        folio.security > 0 && t('checkOut.bike.deposit', { amount: format.money(folio.security) }),
        folio.balance !== 0 && `${balanceText(words, folio.balance, standing)}.`,
      )}
      onPress={() => {
        closeDialog();
        openRentalMenu(rental);
      }}
    />
  );
}

export function OpenRentals({ rentals }: { rentals: Account[] }): ReactElement {
  return (
    <>
      {rentals.map(
        (account) => account.rental && <OpenRental key={account.id} account={account} rental={account.rental} />,
      )}
    </>
  );
}

export function PayerParts({ parts }: { parts: Account[] }): ReactElement {
  const words = useWords();
  return (
    <>
      {parts.map((part) => (
        <Text key={part.id} variant="caption" tone="neutral">
          {words.t('checkOut.payerOwes', {
            payer: guestName(words, part),
            amount: words.format.money(part.folio.balance),
          })}
        </Text>
      ))}
    </>
  );
}

export function PriceChoice({
  stay,
  terms,
  basis,
  choices,
  choose,
}: CheckOutForm & { stay: Stay }): ReactElement | null {
  const { t, format } = useWords();
  if (!terms.timing && !terms.night) return null;
  return (
    <>
      <ChoiceField
        label={t(`checkOut.${terms.timing ?? 'chargeFor'}`)}
        options={terms.bases.map((value) => {
          const { units, roomTotal } = terms[value] ?? terms.booked;
          const time = t(`stays.units.${stay.rateType}`, { count: units });
          const name = value === 'booked' && units < stay.units ? 'begun' : value;
          const label = t(`checkOut.basis.${name}`, { units: time, amount: format.money(roomTotal) });
          return { value, label, testID: `price-${value}` };
        })}
        value={basis}
        onChange={(chosen) => choose({ basis: chosen })}
      />
      {terms.timing === 'late' && basis && basis !== 'booked' && (
        <PayerChoice stayId={stay.id} value={choices.addedTo ?? 'guest'} onChange={(addedTo) => choose({ addedTo })} />
      )}
    </>
  );
}

/** After an undo: the departure that was undone, or now. */
export function DepartureChoice({ asBefore, choices, choose }: CheckOutForm): ReactElement | null {
  const { t, format } = useWords();
  if (!asBefore) return null;
  const before = fromWallTime(asBefore.leftAt, format.zone);
  const isAsBefore = choices.leftAt?.day === asBefore.leftAt.day && choices.leftAt.time === asBefore.leftAt.time;
  return (
    <ChoiceField
      label={t('checkOut.when.question')}
      options={[
        { value: 'before', label: t('checkOut.when.before', { when: format.moment(before) }) },
        { value: 'now', label: t('checkOut.when.now') },
      ]}
      value={isAsBefore ? 'before' : choices.leftAt ? undefined : 'now'}
      onChange={(when) => choose(when === 'before' ? asBefore : { leftAt: undefined, basis: undefined })}
    />
  );
}

export function DepartureField({ choices, choose, departureError }: CheckOutForm): ReactElement {
  const { t, format } = useWords();
  return (
    <Collapsed label={t('checkOut.setDeparture')}>
      <DateTimeField
        label={t('checkOut.leftAt')}
        value={choices.leftAt ?? toWallTime(currentInstant(), format.zone)}
        error={departureError}
        onChange={(leftAt) => choose({ leftAt })}
      />
    </Collapsed>
  );
}
