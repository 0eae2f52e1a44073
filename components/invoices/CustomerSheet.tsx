import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/forms/FormFrame';
import { TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet } from '@/components/ui/overlays';
import type { BilledTo } from '@/lib/domain/invoices/snapshots';
import type { Customer } from '@/lib/domain/records/invoices';

interface CustomerSheetProps {
  customer: Customer | undefined;
  onChoose(billedTo: BilledTo): void;
}

/** Who the invoice is made out to. It changes neither the guest nor who owes the folio. */
export function CustomerSheet({ customer, onChoose }: CustomerSheetProps): ReactElement {
  const { t } = useTranslation();
  const rules = useRules();
  const form = useActionForm({
    schema: z
      .object({ name: rules.optionalText, taxId: rules.optionalText, address: rules.optionalNote })
      .refine(({ name, taxId, address }) => name || !(taxId || address), {
        path: ['name'],
        error: t('input.required'),
      }),
    defaults: { name: customer?.name ?? '', taxId: customer?.taxId ?? '', address: customer?.address ?? '' },
    async save({ name, taxId, address }) {
      onChoose(name ? { name, taxId: taxId || undefined, address } : null);
      closeSheet();
    },
  });
  return (
    <FormSheet icon="domain" title={t('invoices.customer.title')} form={form} saveLabel={t('invoices.customer.use')}>
      <TextField label={t('invoices.customer.name')} hint={t('invoices.customer.hint')} {...form.bind('name')} />
      <TextField label={t('business.taxId')} autoCapitalize="characters" {...form.bind('taxId')} />
      <TextField label={t('business.address')} multiline {...form.bind('address')} />
    </FormSheet>
  );
}
