import { useState, type ReactElement } from 'react';
import { AccountRow } from '@/components/folio/AccountRow';
import { Chips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ListScreen } from '@/components/ui/Screen';
import { StatStrip } from '@/components/ui/StatStrip';
import { Stepper } from '@/components/ui/Stepper';
import type { FolioBalance } from '@/lib/domain/folio/balances';
import type { MoneyLine } from '@/lib/domain/folio/lines';
import { firstOfMonth, lastOfMonth, periodOfDays, shiftMonth } from '@/lib/domain/time/calendar';
import { useOpenBalances, useTakings } from '@/lib/hooks/use-folios';
import { useToday } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { DebtRow, HistoryRow } from './PaymentRows';

const FILTERS = ['due', 'credit', 'history'] as const;
type Filter = (typeof FILTERS)[number];

export function PaymentsScreen(): ReactElement {
  const { t, format } = useWords();
  const today = useToday(format.zone);
  const [monthsBack, setMonthsBack] = useState(0);
  const [filter, setFilter] = useState<Filter>('due');
  const month = shiftMonth(firstOfMonth(today), -monthsBack);
  const takings = useTakings(periodOfDays(month, lastOfMonth(month), format.zone));
  const { due, credit, held, incomplete } = useOpenBalances();
  const lists: Record<Filter, (FolioBalance | MoneyLine)[]> = {
    due: due.folios,
    credit: [...credit.folios, ...held.folios],
    history: [...takings.lines].reverse(),
  };
  const monthName = format.day(month, 'LLLL yyyy');

  const renderItem = (item: FolioBalance | MoneyLine): ReactElement => {
    if ('effect' in item) return <HistoryRow payment={item} />;
    return item.balance > 0 ? <DebtRow debt={item} today={today} /> : <AccountRow folioId={item.id} tone="blue" />;
  };

  return (
    <ListScreen
      kind="tab"
      title={t('payments.title')}
      subtitle={t('payments.subtitle')}
      items={lists[filter]}
      renderItem={renderItem}
      empty={
        <EmptyState
          icon="check-circle-outline"
          title={t(`payments.empty.${filter}.title`)}
          message={t(`payments.empty.${filter}.message`)}
        />
      }
    >
      <Stepper
        label={monthName}
        previousLabel={t('payments.previousMonth')}
        nextLabel={t('payments.nextMonth')}
        atEnd={monthsBack === 0}
        onStep={(step) => setMonthsBack(monthsBack - step)}
      />
      <StatStrip
        label={t('payments.received', { month: monthName })}
        value={format.money(takings.total)}
        testID="total-received"
        cells={[
          {
            label: t('payments.outstanding'),
            value: format.money(due.total),
            tone: 'amber',
            testID: 'total-outstanding',
          },
          { label: t('payments.held'), value: format.money(held.total), tone: 'blue', testID: 'total-held' },
          ...(credit.total > 0
            ? [
                {
                  label: t('payments.credits'),
                  value: format.money(credit.total),
                  tone: 'blue' as const,
                  testID: 'total-credit',
                },
              ]
            : []),
        ]}
      />
      {incomplete && <Notice tone="red" message={t('payments.incomplete')} testID="totals-incomplete" />}
      <Chips
        label={t('payments.title')}
        options={FILTERS.map((value) => ({ value, label: t(`payments.filter.${value}`), count: lists[value].length }))}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}
