import type { ReactElement } from 'react';
import { z } from 'zod';
import { Collapsed } from '@/components/forms/Collapsed';
import { DateField } from '@/components/forms/DateField';
import { MoneyField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Button } from '@/components/ui/Button';
import { closeSheet } from '@/components/ui/overlays';
import { outcomeSentence } from '@/lib/documents/line-wording';
import { guestName } from '@/lib/documents/wording';
import { holdsDeposit } from '@/lib/domain/folio/account';
import { amountDue } from '@/lib/domain/folio/folio';
import { overpayment } from '@/lib/domain/folio/payment-rules';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import { dayOf } from '@/lib/domain/time/calendar';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useRecordPayment, useUsualMethod } from '@/lib/hooks/use-folios';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { leaveSheetForFolio } from './AccountRow';
import { FolioSheet } from './FolioSheet';
import { LINE_EMBLEMS } from './looks';
import { MethodField, OVERPAYMENT_CHOICES, OverpaymentField } from './MoneyFields';
import { useSavedToast } from './use-saved-toast';

interface PaymentSheetProps {
  folioId: string;
  /** For lists whose rows open this sheet, and so have no other way to the folio. */
  linksToFolio?: boolean;
}

/** The one way to take a deposit or a payment, opened from anywhere. */
export function PaymentSheet({ folioId, linksToFolio }: PaymentSheetProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const usualMethod = useUsualMethod();
  const account = useAccount(folioId);
  const line = { id: useRecordId(), folioId };
  const recordPayment = useRecordPayment();
  const announce = useSavedToast();

  const form = useActionForm({
    schema: z.object({
      amount: rules.positiveMoney,
      method: rules.choice(PAYMENT_METHODS),
      overpayment: rules.choice(OVERPAYMENT_CHOICES).optional(),
      note: rules.optionalNote,
      day: rules.day.optional(),
    }),
    defaults: {
      amount: format.typed(amountDue(account.folio) || undefined),
      method: usualMethod,
      overpayment: undefined,
      note: '',
      // Today until it is changed, also if the sheet is open over midnight.
      day: undefined,
    },
    async save(values) {
      const posted = await recordPayment.run({ ...values, ...line });
      closeSheet();
      announce(posted, { message: (amount) => t('folio.payment.done', { amount, guest: guestName(words, account) }) });
    },
  });

  const { read } = form;
  const { result } = recordPayment.preview(read && { ...read, ...line });
  const recorded = result ? (result.amount ?? 0) : read?.amount;
  const day = form.bind('day');
  return (
    <FolioSheet
      {...LINE_EMBLEMS[holdsDeposit(account) ? 'deposit' : 'payment']}
      title={t(holdsDeposit(account) ? 'folio.payment.openDeposit' : 'folio.payment.open')}
      account={account}
      form={form}
      sentence={result && outcomeSentence(words, result)}
      saveLabel={recorded === undefined ? undefined : t('folio.payment.save', { amount: format.money(recorded) })}
    >
      <MoneyField label={t('common.amount')} testID="amount" onSubmitEditing={form.submit} {...form.bind('amount')} />
      <OverpaymentField excess={overpayment([account], read?.amount ?? 0)} {...form.bind('overpayment')} />
      <MethodField {...form.bind('method')} />
      <Collapsed label={t('folio.noteAndDate')}>
        <TextField label={t('common.note')} {...form.bind('note')} />
        <DateField
          label={t('folio.payment.paidOn')}
          {...day}
          value={day.value ?? dayOf(currentInstant(), format.zone)}
        />
      </Collapsed>
      {linksToFolio && <Button label={t('payments.openFolio')} onPress={() => leaveSheetForFolio(folioId)} />}
    </FolioSheet>
  );
}
