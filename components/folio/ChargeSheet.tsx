import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Field, FieldPair } from '@/components/forms/Field';
import { MoneyField, NumberField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Layout';
import { closeSheet } from '@/components/ui/overlays';
import { outcomeSentence } from '@/lib/documents/line-wording';
import { joinDetails } from '@/lib/documents/wording';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useAddCharge, useRecentCharges } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { FolioSheet } from './FolioSheet';
import { useSavedToast } from './use-saved-toast';

const KINDS = ['extra', 'service'] as const;

export function ChargeSheet({ folioId }: { folioId: string }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(folioId);
  const recent = useRecentCharges();
  const line = { id: useRecordId(), folioId };
  const addCharge = useAddCharge();
  const announce = useSavedToast();

  const form = useActionForm({
    schema: z.object({
      kind: rules.choice(KINDS),
      description: rules.optionalText,
      qty: rules.quantity,
      unitPrice: rules.money,
    }),
    defaults: { kind: 'extra', description: '', qty: '1', unitPrice: '' },
    async save(values) {
      const posted = await addCharge.run({ ...values, ...line });
      closeSheet();
      announce(posted, { message: (amount) => t('folio.charge.done', { amount }) });
    },
  });

  const { result } = addCharge.preview(form.read && { ...form.read, ...line });
  return (
    <FolioSheet
      icon="basket-plus-outline"
      title={t('folio.charge.open')}
      account={account}
      form={form}
      sentence={result && outcomeSentence(words, result)}
      saveLabel={result && t('folio.charge.save', { amount: format.money(result.amount ?? 0) })}
    >
      {recent.length > 0 && (
        <Field label={t('folio.charge.recent')}>
          <Inline wrap gap="xs">
            {recent.map(({ id, kind, description, unitPrice }) => (
              <Chip
                key={id}
                label={joinDetails(description, format.money(unitPrice))}
                onPress={() =>
                  form.fill({
                    kind: kind === 'service' ? kind : 'extra',
                    description,
                    unitPrice: format.typed(unitPrice),
                  })
                }
              />
            ))}
          </Inline>
        </Field>
      )}
      <TextField label={t('folio.charge.description')} {...form.bind('description')} />
      <FieldPair>
        <MoneyField label={t('folio.charge.unitPrice')} testID="amount" {...form.bind('unitPrice')} />
        <NumberField label={t('folio.charge.qty')} {...form.bind('qty')} />
      </FieldPair>
      <ChoiceField
        label={t('folio.charge.kind')}
        options={KINDS.map((value) => ({ value, label: t(`folio.kind.${value}`) }))}
        {...form.bind('kind')}
      />
    </FolioSheet>
  );
}
