import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { openSheet } from '@/components/ui/overlays';
import { Amount, CardRow } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { StatStrip } from '@/components/ui/StatStrip';
import { categoryName } from '@/lib/documents/expense-wording';
import { joinDetails } from '@/lib/documents/wording';
import { sumOf } from '@/lib/domain/money/arithmetic';
import type { Expense } from '@/lib/domain/records/expenses';
import { monthRange } from '@/lib/domain/time/range';
import { dayOf } from '@/lib/domain/time/calendar';
import { useIsManager } from '@/lib/hooks/use-access';
import { useExpenses } from '@/lib/hooks/use-expenses';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { ExpenseSheet } from './ExpenseSheet';

export function ExpensesScreen(): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const isManager = useIsManager();
  const [dayInMonth, showMonthOf] = useState(() => dayOf(currentInstant(), format.zone));
  const expenses = useExpenses(monthRange(dayInMonth));
  const open = (expense?: Expense): void => openSheet(<ExpenseSheet expense={expense} onSaved={showMonthOf} />);
  const add = { label: t('expenses.add'), onPress: open };
  return (
    <ListScreen
      title={t('expenses.title')}
      add={{ ...add, testID: 'add-expense' }}
      items={expenses}
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title={t('expenses.empty.title')}
          message={t('expenses.empty.message')}
          action={add}
        />
      }
      renderItem={(expense) => (
        <CardRow
          icon="receipt-text-outline"
          tone="brand"
          title={categoryName(words, expense.category)}
          details={joinDetails(format.day(expense.date), expense.fromDrawer && t('expenses.fromDrawer'), expense.note)}
          amount={<Amount>{format.money(expense.amount)}</Amount>}
          onPress={isManager ? () => open(expense) : undefined}
          testID="expense"
        />
      )}
    >
      <MonthStepper day={dayInMonth} onChange={showMonthOf} />
      <StatStrip
        label={t(isManager ? 'expenses.monthTotal' : 'expenses.ownTotal')}
        value={format.money(sumOf(expenses, ({ amount }) => amount))}
        testID="expenses-total"
      />
    </ListScreen>
  );
}
