import { useState, type ReactElement } from 'react';
import { Chips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ListScreen } from '@/components/ui/Screen';
import { useAfterPaint } from '@/components/ui/use-after-paint';
import { useAttempt } from '@/components/ui/use-failure';
import { useDayView } from '@/lib/hooks/use-day-book';
import { useWords } from '@/lib/hooks/use-property';
import { DayStrip } from './DayStrip';
import { FILTERS, entriesOf, paymentLists, rowCount, type Filter } from './payment-lists';
import { PaymentSearch } from './PaymentSearch';
import { PeriodStepper, useChosenPeriod } from './PeriodStepper';

export function PaymentsScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const attempt = useAttempt();
  const period = useChosenPeriod();
  const view = useDayView(period.range);
  const [filter, setFilter] = useState<Filter>('due');
  const [isSearching, setIsSearching] = useState(false);
  // The day's figures are painted first, and the list under them a frame later.
  const hasRows = useAfterPaint();

  const header = { kind: 'tab', title: t('payments.title'), subtitle: t('payments.subtitle') } as const;
  const warning = view.position.incomplete && (
    <Notice tone="red" message={t('payments.incomplete')} testID="totals-incomplete" />
  );
  if (isSearching) {
    return (
      <PaymentSearch {...header} day={period.range.first} onClose={() => setIsSearching(false)}>
        {warning}
      </PaymentSearch>
    );
  }

  const lists = paymentLists(words, view);
  return (
    <ListScreen
      {...header}
      actions={[
        { icon: 'magnify', label: t('common.search'), testID: 'search', onPress: () => setIsSearching(true) },
        {
          icon: 'share-variant',
          label: t('invoices.share'),
          testID: 'share-day',
          onPress: () => attempt(() => view.share(period.name)),
        },
      ]}
      items={hasRows ? entriesOf(lists[filter]) : []}
      firstRows={4}
      renderItem={({ draw }) => draw()}
      empty={
        hasRows ? (
          <EmptyState
            icon="check-circle-outline"
            title={t(`payments.empty.${filter}.title`)}
            message={t(`payments.empty.${filter}.message`)}
          />
        ) : null
      }
    >
      <PeriodStepper {...period} />
      <DayStrip {...view} />
      {warning}
      {hasRows && (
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
