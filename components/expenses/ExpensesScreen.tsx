import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { openSheet } from '@/components/ui/overlays';
import { CardRow } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/documents/wording';
import type { Expense } from '@/lib/domain/records/expenses';
import { monthRange } from '@/lib/domain/time/range';
import { dayOf, shiftMonth } from '@/lib/domain/time/calendar';
import { useIsManager } from '@/lib/hooks/use-access';
import { useExpenses } from '@/lib/hooks/use-expenses';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { ExpenseSheet } from './ExpenseSheet';

export function ExpensesScreen(): ReactElement {
  const { t, format } = useWords();
  const isManager = useIsManager();
  const [dayInMonth, showMonthOf] = useState(() => dayOf(currentInstant(), format.zone));
  const open = (expense?: Expense): void => openSheet(<ExpenseSheet expense={expense} onSaved={showMonthOf} />);
  const add = { label: t('expenses.add'), onPress: open };
  return (
    <ListScreen
      title={t('expenses.title')}
      add={{ ...add, testID: 'add-expense' }}
      items={useExpenses(monthRange(dayInMonth))}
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
          title={expense.category || t('expenses.uncategorised')}
          details={joinDetails(format.day(expense.date), expense.note)}
          trailing={
            <Text variant="strong" figures>
              {format.money(expense.amount)}
            </Text>
          }
          onPress={isManager ? () => open(expense) : undefined}
          testID="expense"
        />
      )}
    >
      <Stepper
        label={format.day(dayInMonth, 'LLLL yyyy')}
        previousLabel={t('payments.previousMonth')}
        nextLabel={t('payments.nextMonth')}
        onStep={(step) => showMonthOf(shiftMonth(dayInMonth, step))}
      />
    </ListScreen>
  );
}
