import type { ReactElement } from 'react';
import { z } from 'zod';
import { CheckField } from '@/components/forms/ChoiceField';
import { Collapsed } from '@/components/forms/Collapsed';
import { MoneyField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet } from '@/components/ui/overlays';
import { outcomeSentence } from '@/lib/documents/line-wording';
import { BILLED_ROOM } from '@/lib/domain/folio/discounts';
import { debtAddedByRefund, refundable, suggestedRefund, waysBack } from '@/lib/domain/folio/refunds';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useRecordRefund } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { FolioSheet } from './FolioSheet';
import { LINE_EMBLEMS } from './looks';
import { MethodField } from './MoneyFields';
import { useSavedToast } from './use-saved-toast';

export function RefundSheet({ folioId }: { folioId: string }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(folioId);
  const { folio } = account;
  const line = { id: useRecordId(), folioId };
  const recordRefund = useRecordRefund();
  const announce = useSavedToast();

  const form = useActionForm({
    schema: z
      .object({
        amount: rules.positiveMoney,
        method: rules.choice(PAYMENT_METHODS),
        reduceBill: z.boolean(),
        note: rules.optionalNote,
      })
      .transform(({ reduceBill, note, ...money }) => ({
        ...money,
        reason: note,
        purpose: reduceBill ? { chargeId: BILLED_ROOM } : ('payAgain' as const),
      })),
    defaults: {
      amount: format.typed(suggestedRefund(folio) || undefined),
      method: waysBack(folio, 'refundable', 1)[0]?.method ?? 'cash',
      reduceBill: false,
      note: '',
    },
    async save(values) {
      const posted = await recordRefund.run({ ...values, ...line });
      closeSheet();
      announce(posted, { message: (amount) => t('folio.refund.done', { amount }) });
    },
  });

  const { read } = form;
  const { result } = recordRefund.preview(read && { ...read, ...line });
  const owedAgain = read && result ? debtAddedByRefund(folio, read.amount) : 0;
  return (
    <FolioSheet
      {...LINE_EMBLEMS.refund}
      title={t('folio.refund.open')}
      account={account}
      form={form}
      sentence={result && outcomeSentence(words, result)}
      saveLabel={read && t('folio.refund.save', { amount: format.money(read.amount) })}
    >
      <MoneyField
        label={t('common.amount')}
        hint={t('folio.refund.most', { amount: format.money(refundable(folio)) })}
        testID="amount"
        {...form.bind('amount')}
      />
      <MethodField {...form.bind('method')} />
      {owedAgain > 0 && (
        <CheckField
          label={t('folio.refund.reduce', { amount: format.money(owedAgain) })}
          hint={t('folio.refund.reduceHint')}
          {...form.bind('reduceBill')}
        />
      )}
      <Collapsed label={t('folio.addNote')}>
        <TextField label={t('common.note')} {...form.bind('note')} />
      </Collapsed>
    </FolioSheet>
  );
}
