import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Collapsed } from '@/components/forms/Collapsed';
import { DateField } from '@/components/forms/DateField';
import { TextField } from '@/components/forms/TextField';
import type { Binding } from '@/components/forms/use-action-form';
import { Chips } from '@/components/ui/Chip';
import type { SecurityChoice } from '@/lib/actions/security';
import type { OverpaymentChoice } from '@/lib/domain/folio/payment-rules';
import type { MethodAmount } from '@/lib/domain/folio/refunds';
import { PAYMENT_METHODS, type PaymentMethod } from '@/lib/domain/records/ledger';
import type { Day } from '@/lib/domain/time/calendar';
import { useIsManager } from '@/lib/hooks/use-access';
import { useToday } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { METHOD_ICONS } from './looks';

/** `narrow` leaves out the icons, so that the methods fit on one line of a dialog. */
function useMethodOptions(narrow: boolean | undefined) {
  const { t } = useWords();
  return PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`folio.methods.${value}`),
    icon: narrow ? undefined : METHOD_ICONS[value],
  }));
}

export function MethodField({ narrow, ...binding }: Binding<PaymentMethod> & { narrow?: boolean }): ReactElement {
  const { t } = useWords();
  return <ChoiceField label={t('folio.method')} options={useMethodOptions(narrow)} {...binding} />;
}

interface WayBackProps extends Binding<PaymentMethod | undefined> {
  /** How the money came in. It goes back that way until the desk chooses a method. */
  ways: MethodAmount[];
  narrow?: boolean;
}

export function WayBackField({ ways, narrow, value, onChange }: WayBackProps): ReactElement {
  const { t } = useWords();
  const asPaid = ways.length > 1 ? [{ value: 'asPaid' as const, label: t('folio.refund.asPaid') }] : [];
  return (
    <ChoiceField<PaymentMethod | 'asPaid'>
      label={t('folio.method')}
      options={[...asPaid, ...useMethodOptions(narrow)]}
      value={value ?? asPaid[0]?.value ?? ways[0]?.method}
      onChange={(chosen) => onChange(chosen === 'asPaid' ? undefined : chosen)}
    />
  );
}

export const OVERPAYMENT_CHOICES = ['change', 'credit'] as const;

interface OverpaymentProps {
  excess: number;
  /** What is kept goes to later months of rent. */
  isAhead?: boolean;
  value: OverpaymentChoice | undefined;
  error?: string;
  fill(values: { overpayment: OverpaymentChoice; method?: PaymentMethod }): void;
}

/** Asks what becomes of money handed over beyond the debt. Change is given only on cash, so it chooses cash too. */
export function OverpaymentField({ excess, isAhead, value, error, fill }: OverpaymentProps): ReactElement | null {
  const { t, format } = useWords();
  if (excess <= 0) return null;
  const amount = format.money(excess);
  return (
    <ChoiceField
      label={t('folio.payment.over', { amount })}
      options={OVERPAYMENT_CHOICES.map((each) => ({
        value: each,
        label: t(`folio.payment.excess.${isAhead && each === 'credit' ? 'ahead' : each}`, { amount }),
      }))}
      value={value}
      error={error}
      onChange={(overpayment) => fill(overpayment === 'change' ? { overpayment, method: 'cash' } : { overpayment })}
    />
  );
}

/** Desk staff must give one. A manager must where it is `required`. */
export function ReasonField({
  required,
  ...field
}: Binding<string> & { required?: boolean; hint?: string }): ReactElement {
  const { t } = useWords();
  const isOptional = useIsManager() && !required;
  return <TextField label={t(isOptional ? 'folio.discount.reason' : 'folio.void.reason')} testID="reason" {...field} />;
}

type Mistake = 'amount' | 'method' | 'date' | 'guest' | 'twice';

export function MistakeField({
  common,
  ...field
}: Binding<string> & { common: Mistake[]; hint?: string }): ReactElement {
  const { t } = useWords();
  const options = common
    .map((key) => t(`folio.void.reasons.${key}`))
    .map((label) => ({
      label,
      value: label,
    }));
  return (
    <>
      <ReasonField required {...field} />
      <Chips label={t('folio.void.common')} options={options} value={field.value} onChange={field.onChange} />
    </>
  );
}

/** The day is today until it is changed, also if the sheet is open over midnight. */
export function NoteAndDay({ note, day }: { note: Binding<string>; day: Binding<Day | undefined> }): ReactElement {
  const { t, format } = useWords();
  const today = useToday(format.zone);
  return (
    <Collapsed label={t('folio.noteAndDate')} open={day.value !== undefined}>
      <TextField label={t('common.note')} {...note} />
      <DateField label={t('folio.payment.paidOn')} {...day} value={day.value ?? today} />
    </Collapsed>
  );
}

interface SecurityFieldProps extends Binding<SecurityChoice> {
  held: number;
  /** What the bill that it could go to still asks for. */
  due: number;
}

/** What becomes of a security deposit at the end of a stay or a rental. */
export function SecurityField({ held, due, value, onChange }: SecurityFieldProps): ReactElement | null {
  const { t, format } = useWords();
  if (held <= 0) return null;
  const choices: SecurityChoice[] = due > 0 ? ['apply', 'return', 'keep'] : ['return', 'keep'];
  const amount = format.money(Math.min(held, due));
  return (
    <ChoiceField
      label={t('folio.security.held', { amount: format.money(held) })}
      options={choices.map((each) => ({ value: each, label: t(`folio.security.choice.${each}`, { amount }) }))}
      value={choices.includes(value) ? value : 'return'}
      onChange={onChange}
    />
  );
}
