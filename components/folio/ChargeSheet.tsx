import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Collapsed } from '@/components/forms/Collapsed';
import { Field, FieldPair } from '@/components/forms/Field';
import { MoneyField, NumberField, TextField } from '@/components/forms/TextField';
import { useRules } from '@/components/forms/use-rules';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Layout';
import { outcomeSentence } from '@/lib/documents/line-wording';
import { joinDetails } from '@/lib/documents/wording';
import type { LostCharge } from '@/lib/domain/folio/lost-row';
import type { Charge } from '@/lib/domain/records/ledger';
import { useHasFeature } from '@/lib/hooks/use-access';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useAddCharge, useRecentCharges, useUsualTax } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { FolioSheet } from './FolioSheet';
import { useMoneyForm } from './use-money-form';

const KINDS = ['extra', 'service'] as const;

export function ChargeSheet({ folioId, lost }: { folioId: string; lost?: LostCharge }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(folioId);
  const recent = useRecentCharges();
  const line = { id: useRecordId(lost?.id), folioId };
  const usual = useUsualTax();
  const hasTaxes = useHasFeature('taxSettings');
  const usualRate = format.decimal(usual.taxRate);
  const [hasOwnTax, setHasOwnTax] = useState(false);

  const { form, result, frame } = useMoneyForm({
    action: useAddCharge(),
    schema: z
      .object({
        kind: rules.choice(KINDS),
        description: rules.optionalText,
        qty: rules.quantity,
        unitPrice: rules.money,
        taxRate: rules.percent,
        taxIncluded: z.boolean(),
      })
      .transform((charge) => ({ ...charge, ...line })),
    defaults: {
      kind: lost?.kind ?? 'extra',
      description: lost?.description ?? '',
      qty: format.decimal(lost?.qty ?? 1),
      unitPrice: lost?.unitPrice ? format.typed(lost.unitPrice) : '',
      ...usual,
      taxRate: usualRate,
    },
    done: (amount) => t('folio.charge.done', { amount }),
  });

  function repeat({ kind, description, unitPrice, taxRate, taxIncluded }: Charge): void {
    const tax = { taxRate: format.decimal(taxRate), taxIncluded: taxRate > 0 ? taxIncluded : usual.taxIncluded };
    form.fill({ kind: kind === 'service' ? kind : 'extra', description, unitPrice: format.typed(unitPrice), ...tax });
    if (taxRate !== usual.taxRate || tax.taxIncluded !== usual.taxIncluded) setHasOwnTax(true);
  }

  return (
    <FolioSheet
      icon="basket-plus-outline"
      title={t('folio.charge.open')}
      account={account}
      {...frame}
      sentence={result && outcomeSentence(words, result)}
      saveLabel={result && t('folio.charge.save', { amount: format.money(result.amount ?? 0) })}
    >
      {recent.length > 0 && (
        <Field label={t('folio.charge.recent')}>
          <Inline wrap gap="xs">
            {recent.map((charge) => (
              <Chip
                key={charge.id}
                label={joinDetails(charge.description, format.money(charge.unitPrice))}
                onPress={() => repeat(charge)}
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
      {(hasTaxes || usual.taxRate > 0 || hasOwnTax) && (
        <Collapsed label={t('folio.charge.ownTax')} open={hasOwnTax}>
          <NumberField
            label={t('folio.charge.taxRate')}
            hint={t(form.values.taxIncluded ? 'folio.charge.taxIncluded' : 'folio.charge.taxOnTop')}
            {...form.bind('taxRate')}
          />
        </Collapsed>
      )}
    </FolioSheet>
  );
}
