import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { MoneyField, NumberField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet } from '@/components/ui/overlays';
import type { DiscountInput } from '@/lib/actions/charges';
import { lineTitle, outcomeSentence } from '@/lib/documents/line-wording';
import type { BillingLine } from '@/lib/domain/folio/lines';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useAddDiscount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { FolioSheet } from './FolioSheet';
import { LINE_EMBLEMS } from './looks';
import { useSavedToast } from './use-saved-toast';

const MODES = ['amount', 'percent'] as const;

export function DiscountSheet({ charge }: { charge: BillingLine }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(charge.folioId);
  const id = useRecordId();
  const addDiscount = useAddDiscount();
  const announce = useSavedToast();
  const [mode, setMode] = useState<(typeof MODES)[number]>('amount');

  const form = useActionForm({
    schema: z
      .object({ amount: mode === 'amount' ? rules.positiveMoney : rules.percent, description: rules.optionalText })
      .transform(({ amount, description }): DiscountInput => {
        const saving = mode === 'amount' ? { amount } : { percent: amount };
        return { id, folioId: account.id, chargeId: charge.id, saving, reason: description };
      }),
    defaults: { amount: '', description: '' },
    async save(input) {
      const posted = await addDiscount.run(input);
      closeSheet();
      announce(posted, { message: (amount) => t('folio.discount.done', { amount }) });
    },
  });

  const { result } = addDiscount.preview(form.read);
  const saving = {
    ...form.bind('amount'),
    testID: 'amount',
  };
  return (
    <FolioSheet
      {...LINE_EMBLEMS.discount}
      title={t('folio.label.discountOn', { charge: lineTitle(words, charge) })}
      account={account}
      form={form}
      sentence={result && outcomeSentence(words, result)}
      saveLabel={result && t('folio.discount.save', { amount: format.money(result.amount ?? 0) })}
    >
      <ChoiceField
        label={t('folio.discount.as')}
        options={MODES.map((value) => ({ value, label: t(`folio.discount.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'amount' ? (
        <MoneyField label={t('folio.discount.saves')} {...saving} />
      ) : (
        <NumberField label={`${t('folio.discount.saves')} (%)`} {...saving} />
      )}
      <TextField label={t('folio.discount.reason')} {...form.bind('description')} />
    </FolioSheet>
  );
}
