import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { MethodField } from '@/components/folio/MoneyFields';
import { useSavedToast } from '@/components/folio/use-saved-toast';
import { DateTimeField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormFrame';
import { PickerField } from '@/components/forms/PickerField';
import { MoneyField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { guestDefaults, guestShape } from '@/components/guests/guest-schema';
import { GuestFinder } from '@/components/guests/GuestFinder';
import { useGuestChoice } from '@/components/guests/use-guest-choice';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/Screen';
import { guestName, joinDetails, placeName } from '@/lib/documents/wording';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import { endAfter } from '@/lib/domain/stays/periods';
import { toWallTime } from '@/lib/domain/time/calendar';
import { useRecordId } from '@/lib/hooks/use-action';
import { useBike, useFleet, useInHouseStays, useRentBike, useRentalQuote } from '@/lib/hooks/use-bikes';
import { useGuest, useRequiredGuestFields } from '@/lib/hooks/use-guests';
import { currentInstant } from '@/lib/hooks/use-now';
import { useUsualMethod } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { bikeDetails } from './bike-details';

export function RentalScreen(params: { bikeId?: string }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const usualMethod = useUsualMethod();
  const id = useRecordId();
  const { bikes } = useFleet();
  const firstBike = useBike(params.bikeId);
  const inHouse = useInHouseStays();
  const required = useRequiredGuestFields();
  const rentBike = useRentBike();
  const guestChoice = useGuestChoice();
  const quote = useRentalQuote();
  const announce = useSavedToast();
  const [renter, setRenter] = useState<{ guestId?: string; stayId?: string }>({});
  const guest = useGuest(renter.guestId);
  const [now] = useState(() => toWallTime(currentInstant(), format.zone));

  const terms = z.object({ start: rules.instant, end: rules.instant, dailyRate: rules.money });
  const form = useActionForm({
    schema: terms.extend({
      ...guestShape(rules, guest ? [] : ['fullName', ...required]),
      bikeId: rules.chosen,
      deposit: rules.optionalMoney,
      method: rules.choice(PAYMENT_METHODS),
    }),
    defaults: {
      ...guestDefaults(undefined),
      bikeId: firstBike?.id ?? '',
      start: now,
      end: endAfter('hour', now, 24, format.zone),
      dailyRate: format.typed(firstBike?.dailyRate),
      deposit: '',
      method: usualMethod,
    },
    async save({ bikeId, start, end, dailyRate, deposit, method, ...newGuest }) {
      const posted = await rentBike.run({
        id,
        bikeId,
        start,
        end,
        dailyRate,
        stayId: renter.stayId,
        guest: await guestChoice(newGuest, guest),
        deposit: deposit ? { amount: deposit, method } : undefined,
      });
      goBack();
      announce(posted, {
        message: () => t('bikes.rent.done', { guest: guestName(words, posted.account) }),
        undo: null,
      });
    },
  });

  const planned = terms.safeParse(form.values).data;
  const price = planned && planned.end > planned.start ? quote(planned) : undefined;
  const deposit = form.read?.deposit;
  return (
    <FormScreen
      title={t('bikes.rent.title')}
      form={form}
      sentence={price && t('bikes.rent.sentence', { count: price.days, amount: format.money(price.total) })}
      saveLabel={deposit ? t('bikes.rent.withDeposit', { amount: format.money(deposit) }) : t('bikes.rent.open')}
    >
      <Card>
        {!guest && inHouse.length > 0 && (
          <PickerField
            label={t('bikes.rent.stay')}
            hint={t('bikes.rent.stayHint')}
            options={inHouse.map((each) => ({
              value: each.stay.id,
              label: each.guest.fullName,
              details: () => placeName(words, each),
            }))}
            value=""
            onChange={(stayId) =>
              setRenter({ stayId, guestId: inHouse.find(({ stay }) => stay.id === stayId)?.guest.id })
            }
          />
        )}
        <GuestFinder guest={guest} onChoose={(chosen) => setRenter({ guestId: chosen?.id })} bind={form.bind} />
      </Card>
      <Card>
        <PickerField
          label={t('bikes.bike')}
          options={bikes.map((bike) => ({
            value: bike.id,
            label: bike.plate,
            details: () => joinDetails(t(`bikes.status.${bike.status}`), bikeDetails(words, bike)),
          }))}
          {...form.bind('bikeId')}
          onChange={(bikeId) =>
            form.fill({ bikeId, dailyRate: format.typed(bikes.find((bike) => bike.id === bikeId)?.dailyRate) })
          }
        />
        <DateTimeField label={t('bikes.rent.start')} {...form.bind('start')} />
        <DateTimeField label={t('bikes.rent.end')} {...form.bind('end')} />
        <MoneyField label={t('bikes.dailyRate')} {...form.bind('dailyRate')} />
      </Card>
      <Card>
        <MoneyField
          label={t('bikes.rent.deposit')}
          hint={t('bikes.rent.depositHint')}
          testID="deposit"
          {...form.bind('deposit')}
        />
        {form.values.deposit.trim() !== '' && <MethodField {...form.bind('method')} />}
      </Card>
    </FormScreen>
  );
}
