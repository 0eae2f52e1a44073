import type { ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { STANDING_TONES } from '@/components/folio/looks';
import { PaymentSheet } from '@/components/folio/PaymentSheet';
import { RefundSheet } from '@/components/folio/RefundSheet';
import { DateTimeField } from '@/components/forms/DateField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Column } from '@/components/ui/Layout';
import { closeSheet, openSheet, showToast } from '@/components/ui/overlays';
import { FigureRow } from '@/components/ui/Row';
import type { Returned } from '@/lib/actions/bikes';
import { placeName } from '@/lib/documents/wording';
import type { BikeRental } from '@/lib/domain/records/bikes';
import { toWallTime } from '@/lib/domain/time/calendar';
import { useBike, useReturnBike } from '@/lib/hooks/use-bikes';
import { useAccount } from '@/lib/hooks/use-folios';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';

function ReturnFigures({ days, total, billedTo, account, rate }: Returned & { rate: number }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { standing, folio } = account;
  return (
    <Column gap="sm" testID="return-figures">
      <FigureRow
        strong
        label={t('bikes.days', { count: days, rate: format.money(rate) })}
        value={format.money(total)}
      />
      {billedTo.stay && <FigureRow label={t('bikes.return.billedTo')} value={placeName(words, billedTo)} />}
      {(standing === 'due' || standing === 'credit') && (
        <FigureRow
          label={t(`bikes.return.after.${standing}`)}
          value={format.money(Math.abs(folio.balance))}
          tone={STANDING_TONES[standing]}
        />
      )}
    </Column>
  );
}

/** Shows what the return will charge, and goes on to the payment or the refund that settles the rental. */
export function ReturnSheet({ rental }: { rental: BikeRental }): ReactElement {
  const { t, format } = useWords();
  const returnBike = useReturnBike();
  const plate = useBike(rental.bikeId)?.plate;
  const line = { rentalId: rental.id, description: plate ? t('bikes.chargeLine', { plate }) : '' };
  const form = useActionForm({
    schema: z.object({ end: useRules().instant }),
    defaults: { end: toWallTime(currentInstant(), format.zone) },
    async save({ end }) {
      const { total, account } = await returnBike.run({ ...line, end });
      closeSheet();
      showToast({ message: t('bikes.return.done', { amount: format.money(total) }) });
      if (account.standing === 'settled') return;
      const Settle = account.standing === 'due' ? PaymentSheet : RefundSheet;
      openSheet(<Settle folioId={rental.id} />);
    },
  });
  const { result } = returnBike.preview(form.read && { ...line, ...form.read });
  return (
    <FolioSheet
      icon="motorbike"
      title={t('bikes.return.open')}
      account={useAccount(rental.id)}
      form={form}
      saveLabel={result && t('bikes.return.save', { amount: format.money(result.total) })}
    >
      <DateTimeField
        label={t('bikes.return.end')}
        hint={t('bikes.return.endHint', { when: format.moment(rental.start) })}
        {...form.bind('end')}
      />
      {result && <ReturnFigures {...result} rate={rental.dailyRate} />}
    </FolioSheet>
  );
}
