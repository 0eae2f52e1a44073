import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/forms/ChoiceField';
import type { Binding } from '@/components/forms/use-action-form';
import type { OverpaymentChoice } from '@/lib/domain/folio/payment-rules';
import { PAYMENT_METHODS, type PaymentMethod } from '@/lib/domain/records/ledger';
import { useWords } from '@/lib/hooks/use-property';
import { METHOD_ICONS } from './looks';

/** `narrow` leaves out the icons, so that the methods fit on one line of a dialog. */
export function MethodField({ narrow, ...binding }: Binding<PaymentMethod> & { narrow?: boolean }): ReactElement {
  const { t } = useWords();
  const options = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`folio.methods.${value}`),
    icon: narrow ? undefined : METHOD_ICONS[value],
  }));
  return <ChoiceField label={t('folio.method')} options={options} {...binding} />;
}

export const OVERPAYMENT_CHOICES = ['change', 'credit'] as const;

/** Asks what becomes of money handed over beyond the debt. Nothing is chosen for the desk. */
export function OverpaymentField({
  excess,
  ...binding
}: Binding<OverpaymentChoice | undefined> & { excess: number }): ReactElement | null {
  const { t, format } = useWords();
  if (excess <= 0) return null;
  const amount = format.money(excess);
  const options = OVERPAYMENT_CHOICES.map((value) => ({
    value,
    label: t(`folio.payment.excess.${value}`, { amount }),
  }));
  return <ChoiceField label={t('folio.payment.over', { amount })} options={options} {...binding} />;
}
