import type { ReactElement } from 'react';
import { CheckField, ChoiceField } from '@/components/forms/ChoiceField';
import type { Binding } from '@/components/forms/use-action-form';
import type { AddedTo } from '@/lib/actions/stay-dates';
import type { RateType } from '@/lib/domain/records/lodging';
import type { Refusal } from '@/lib/domain/refusals/refusal';
import { isSmallHours } from '@/lib/domain/stays/periods';
import type { WallTime } from '@/lib/domain/time/calendar';
import { useWords } from '@/lib/hooks/use-property';
import { usePayerName } from '@/lib/hooks/use-stay-changes';

/** Shows only for a guest who comes before 06:00, and whose nights are counted. */
export function EarlyArrivalField({
  rateType,
  arrival,
  ...binding
}: Binding<boolean> & { rateType: RateType; arrival: WallTime }): ReactElement | null {
  const { t } = useWords();
  if (rateType === 'hour' || !arrival.time || !isSmallHours(arrival)) return null;
  return <CheckField label={t('stays.earlyArrival.label')} hint={t('stays.earlyArrival.hint')} {...binding} />;
}

export const ADDED_TO = ['guest', 'payer'] as const;

interface AddedToProps extends Binding<AddedTo | undefined> {
  stayId: string;
  /** Of the change with this question left open. The field shows only if that is why it is refused. */
  refusal: Refusal | undefined;
}

export function PayerChoice({ stayId, ...binding }: Omit<AddedToProps, 'refusal'>): ReactElement | null {
  const { t } = useWords();
  const payer = usePayerName(stayId);
  if (!payer) return null;
  const options = ADDED_TO.map((value) => ({ value, label: value === 'payer' ? payer : t('stays.payer.guest') }));
  return <ChoiceField label={t('stays.payer.addedTime')} options={options} {...binding} />;
}

export function AddedToField({ refusal, ...choice }: AddedToProps): ReactElement | null {
  return refusal?.details.field === 'addedTo' ? <PayerChoice {...choice} /> : null;
}
