import type { ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { SecurityField } from '@/components/folio/MoneyFields';
import { PaymentSheet } from '@/components/folio/PaymentSheet';
import { RefundSheet } from '@/components/folio/RefundSheet';
import { useSavedToast } from '@/components/folio/use-saved-toast';
import { DateTimeField } from '@/components/forms/DateField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Column } from '@/components/ui/Layout';
import { closeSheet, openSheet } from '@/components/ui/overlays';
import { FigureRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { RentalEnded } from '@/lib/actions/bikes';
import type { SecurityChoice } from '@/lib/actions/security';
import { standingSentence } from '@/lib/documents/line-wording';
import { joinSentences, securitySentence } from '@/lib/documents/money-sentences';
import { placeName } from '@/lib/documents/wording';
import { amountDue } from '@/lib/domain/folio/folio';
import type { BikeRental } from '@/lib/domain/records/bikes';
import { toWallTime } from '@/lib/domain/time/calendar';
import { useBike, useCancelRental, useReopenRental, useReturnBike } from '@/lib/hooks/use-bikes';
import { useAccount } from '@/lib/hooks/use-folios';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';

/** Says that a rental is over, and goes on to the payment or the refund that settles it, if one is needed. */
function useEnded(): (ended: RentalEnded, message: string) => void {
  const announce = useSavedToast();
  const reopen = useReopenRental();
  return (ended, message) => {
    const { id, standing } = ended.account;
    closeSheet();
    announce(ended, { message: () => message, undo: () => reopen.run({ rentalId: id, undoIds: ended.undoIds }) });
    if (standing !== 'settled')
      openSheet(standing === 'due' ? <PaymentSheet folioId={id} /> : <RefundSheet folioId={id} />);
  };
}

export function ReturnSheet({ rental }: { rental: BikeRental }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const account = useAccount(rental.id);
  const returnBike = useReturnBike();
  const announce = useEnded();
  const plate = useBike(rental.bikeId)?.plate;
  const line = { rentalId: rental.id, description: plate ? t('bikes.chargeLine', { plate }) : '' };
  const goesToStay = Boolean(returnBike.preview({ ...line, end: currentInstant() }).result?.billedTo.stay);
  const form = useActionForm({
    schema: z
      .object({ end: useRules().instant, security: z.custom<SecurityChoice>() })
      .transform((choices) => ({ ...line, ...choices })),
    // A guest in the house pays at check-out, and has their deposit back now.
    defaults: { end: toWallTime(currentInstant(), format.zone), security: goesToStay ? 'return' : 'apply' },
    async save(input) {
      const returned = await returnBike.run(input);
      announce(returned, t('bikes.return.done', { amount: format.money(returned.total) }));
    },
  });
  const { result } = returnBike.preview(form.read);
  return (
    <FolioSheet
      icon="motorbike"
      title={t('bikes.return.open')}
      account={account}
      form={form}
      sentence={
        result && joinSentences(securitySentence(words, result.security), standingSentence(words, result.billedTo))
      }
      saveLabel={result && t('bikes.return.save', { amount: format.money(result.total) })}
    >
      <DateTimeField
        label={t('bikes.return.end')}
        hint={t('bikes.return.endHint', { when: format.moment(rental.start) })}
        {...form.bind('end')}
      />
      {result && (
        <>
          <Column gap="sm" testID="return-figures">
            <FigureRow
              strong
              label={t('bikes.days', { count: result.days, rate: format.money(rental.dailyRate) })}
              value={format.money(result.total)}
            />
            {result.billedTo.stay && (
              <FigureRow label={t('bikes.return.billedTo')} value={placeName(words, result.billedTo)} />
            )}
          </Column>
          <SecurityField
            held={account.folio.security}
            due={amountDue(result.billedTo.folio) + result.security.applied}
            {...form.bind('security')}
          />
        </>
      )}
    </FolioSheet>
  );
}

export function CancelRentalSheet({ rental }: { rental: BikeRental }): ReactElement {
  const words = useWords();
  const { t } = words;
  const cancelRental = useCancelRental();
  const announce = useEnded();
  const input = { rentalId: rental.id };
  const form = useActionForm({
    schema: z.object({}),
    defaults: {},
    save: async () => announce(await cancelRental.run(input), t('bikes.cancel.done')),
  });
  const { result, needsManager } = cancelRental.preview(input);
  return (
    <FolioSheet
      icon="motorbike"
      tone="red"
      title={t('bikes.cancel.open')}
      account={useAccount(rental.id)}
      form={form}
      needsManager={needsManager}
      sentence={result && securitySentence(words, result.security)}
      saveTone="red"
      saveLabel={t('bikes.cancel.open')}
    >
      <Text tone="neutral">{t('bikes.cancel.hint')}</Text>
    </FolioSheet>
  );
}
