import { useDeferredValue, useState, type ReactElement } from 'react';
import { SearchField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ListScreen } from '@/components/ui/Screen';
import { useAfterPaint } from '@/components/ui/use-after-paint';
import { useAttempt } from '@/components/ui/use-failure';
import { shiftMonth, startOfDay } from '@/lib/domain/time/calendar';
import { useDayView, useMoneySearch } from '@/lib/hooks/use-day-book';
import { useWords } from '@/lib/hooks/use-property';
import { DayStrip } from './DayStrip';
import { FILTERS, entriesOf, foundList, paymentLists, rowCount, type Filter } from './payment-lists';
import { PeriodStepper, useChosenPeriod } from './PeriodStepper';

/** How far back a search looks until it is asked for more, since older payments are not in memory. */
const MONTHS_SEARCHED = 2;

export function PaymentsScreen(): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const attempt = useAttempt();
  const period = useChosenPeriod();
  const view = useDayView(period.range);
  const [filter, setFilter] = useState<Filter>('due');
  const [search, setSearch] = useState<{ query: string; isWhole?: boolean }>();
  const since = shiftMonth(period.range.first, -MONTHS_SEARCHED);
  const found = useMoneySearch(
    useDeferredValue(search?.query ?? ''),
    search?.isWhole ? '' : startOfDay(since, format.zone),
  );
  const lists = paymentLists(words, view);
  // The day's figures are painted first, and the list under them a frame later.
  const hasRows = useAfterPaint();
  const empty = found ? 'search' : filter;

  return (
    <ListScreen
      kind="tab"
      title={t('payments.title')}
      subtitle={t('payments.subtitle')}
      actions={[
        search
          ? { icon: 'close', label: t('payments.endSearch'), onPress: () => setSearch(undefined) }
          : { icon: 'magnify', label: t('common.search'), testID: 'search', onPress: () => setSearch({ query: '' }) },
        {
          icon: 'share-variant',
          label: t('invoices.share'),
          testID: 'share-day',
          onPress: () => attempt(() => view.share(period.name)),
        },
      ]}
      items={hasRows ? entriesOf(found ? foundList(words, found) : lists[filter]) : []}
      firstRows={4}
      renderItem={({ draw }) => draw()}
      empty={
        hasRows ? (
          <EmptyState
            icon={found ? 'magnify' : 'check-circle-outline'}
            title={t(`payments.empty.${empty}.title`)}
            message={t(`payments.empty.${empty}.message`)}
          />
        ) : null
      }
    >
      {search ? (
        <SearchField
          autoFocus
          label={t('payments.search')}
          value={search.query}
          onChange={(query) => setSearch({ ...search, query })}
        />
      ) : (
        <>
          <PeriodStepper {...period} />
          <DayStrip {...view} />
        </>
      )}
      {view.position.incomplete && <Notice tone="red" message={t('payments.incomplete')} testID="totals-incomplete" />}
      {found && !search?.isWhole && (
        <Button
          kind="plain"
          label={t('payments.searchOlder', { day: format.day(since) })}
          onPress={() => setSearch({ query: '', ...search, isWhole: true })}
        />
      )}
      {hasRows && !found && (
        <Chips
          label={t('payments.title')}
          options={FILTERS.map((value) => ({
            value,
            label: t(`payments.filter.${value}`),
            count: rowCount(lists[value]),
            testID: value === 'changes' ? 'day-changes' : undefined,
          }))}
          value={filter}
          onChange={setFilter}
        />
      )}
    </ListScreen>
  );
}
