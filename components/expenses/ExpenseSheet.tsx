import type { ReactElement } from 'react';
import { z } from 'zod';
import { CheckField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormSheet } from '@/components/forms/FormFrame';
import { MoneyField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Chips } from '@/components/ui/Chip';
import { closeSheet, showToast } from '@/components/ui/overlays';
import { categoryName } from '@/lib/documents/expense-wording';
import type { Expense } from '@/lib/domain/records/expenses';
import { dayOf, type Day } from '@/lib/domain/time/calendar';
import { useIsManager } from '@/lib/hooks/use-access';
import { useRecordId } from '@/lib/hooks/use-action';
import { useDeleteExpense, useSaveExpense } from '@/lib/hooks/use-expenses';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';

interface ExpenseSheetProps {
  expense?: Expense;
  /** What could be read of one that is entered again. */
  lost?: Partial<Expense>;
  onSaved?(date: Day): void;
}

export function ExpenseSheet({ expense, lost, onSaved }: ExpenseSheetProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const isManager = useIsManager();
  const rules = useRules();
  const known = expense ?? lost;
  const id = useRecordId(known?.id);
  const saveExpense = useSaveExpense();
  const deleteExpense = useDeleteExpense();
  const form = useActionForm({
    schema: z.object({
      amount: rules.positiveMoney,
      category: rules.text,
      date: rules.day,
      note: rules.optionalNote,
      fromDrawer: z.boolean(),
    }),
    defaults: {
      amount: format.typed(known?.amount),
      category: known?.category ? categoryName(words, known.category) : '',
      date: known?.date ?? dayOf(currentInstant(), format.zone),
      note: known?.note ?? '',
      // The drawer is all that desk staff have to pay from.
      fromDrawer: expense ? expense.fromDrawer === true : !isManager,
    },
    async save({ note = '', ...fields }) {
      await saveExpense.run({ id, note, ...fields });
      closeSheet();
      onSaved?.(fields.date);
      showToast({ message: t('expenses.saved') });
    },
  });
  const usual = Object.values(t('expenses.categories', { returnObjects: true }));
  return (
    <FormSheet
      icon="receipt-text-outline"
      tone="brand"
      title={t(expense ? 'expenses.edit' : 'expenses.add')}
      form={form}
      saveLabel={form.read && t('expenses.saveAmount', { amount: format.money(form.read.amount) })}
    >
      <MoneyField label={t('common.amount')} testID="amount" {...form.bind('amount')} />
      <TextField label={t('expenses.category')} {...form.bind('category')} />
      <Chips<string>
        label={t('expenses.usual')}
        options={usual.map((label) => ({ label, value: label }))}
        {...form.bind('category')}
      />
      <CheckField label={t('expenses.fromDrawer')} hint={t('expenses.fromDrawerHint')} {...form.bind('fromDrawer')} />
      <DateField label={t('common.date')} {...form.bind('date')} />
      <TextField label={t('common.note')} multiline {...form.bind('note')} />
      {expense && (
        <DeleteButton
          texts={t('expenses.delete', { returnObjects: true, amount: format.money(expense.amount) })}
          form={form}
          remove={() => deleteExpense.run(id)}
        />
      )}
    </FormSheet>
  );
}
