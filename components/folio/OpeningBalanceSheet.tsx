import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormFrame';
import { MoneyField, TextField } from '@/components/forms/TextField';
import { useRules } from '@/components/forms/use-rules';
import type { Guest } from '@/lib/domain/records/lodging';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAddOpeningBalance } from '@/lib/hooks/use-folios';
import { useToday } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { LINE_EMBLEMS } from './looks';
import { useMoneyForm } from './use-money-form';

const KINDS = ['opening_debt', 'opening_credit'] as const;

/** A debt or a credit from before the app. */
export function OpeningBalanceSheet({ guest }: { guest: Guest }): ReactElement {
  const { t, format } = useWords();
  const rules = useRules();
  const id = useRecordId();
  const { form, result, frame } = useMoneyForm({
    action: useAddOpeningBalance(),
    schema: z
      .object({ kind: rules.choice(KINDS), amount: rules.positiveMoney, day: rules.day, note: rules.optionalNote })
      .transform((balance) => ({ ...balance, id, guestId: guest.id })),
    defaults: { kind: 'opening_debt', amount: '', day: useToday(format.zone), note: '' },
    done: (amount) => t('folio.earlier.done', { amount }),
  });
  const { read } = form;
  return (
    <FormSheet
      {...LINE_EMBLEMS.opening_debt}
      {...frame}
      title={t('folio.opening')}
      subtitle={guest.fullName}
      sentence={
        result &&
        read &&
        t(`folio.earlier.sentence.${read.kind}`, { amount: format.figure(read.amount), day: format.day(read.day) })
      }
      saveLabel={read && t('folio.payment.save', { amount: format.money(read.amount) })}
    >
      <ChoiceField
        label={t('folio.charge.kind')}
        options={KINDS.map((value) => ({ value, label: t(`folio.kind.${value}`) }))}
        {...form.bind('kind')}
      />
      <MoneyField label={t('common.amount')} testID="amount" {...form.bind('amount')} />
      <DateField label={t('folio.earlier.since')} {...form.bind('day')} />
      <TextField label={t('common.note')} {...form.bind('note')} />
    </FormSheet>
  );
}
