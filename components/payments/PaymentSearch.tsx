import { useDeferredValue, useState, type ReactElement } from 'react';
import { SearchField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen, type ScreenProps } from '@/components/ui/Screen';
import { shiftMonth, startOfDay, type Day } from '@/lib/domain/time/calendar';
import { useMoneySearch } from '@/lib/hooks/use-day-book';
import { useWords } from '@/lib/hooks/use-property';
import { entriesOf, foundList } from './payment-lists';

/** How far back a search looks until it is asked for more, since older payments are not in memory. */
const MONTHS_SEARCHED = 2;

interface PaymentSearchProps extends ScreenProps {
  /** The day that it looks back from. */
  day: Day;
  onClose(): void;
}

/** The Payments tab while it finds debts and payments. */
export function PaymentSearch({ day, onClose, children, ...screen }: PaymentSearchProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const [query, setQuery] = useState('');
  const [isWhole, setIsWhole] = useState(false);
  const since = shiftMonth(day, -MONTHS_SEARCHED);
  const found = useMoneySearch(useDeferredValue(query), isWhole ? '' : startOfDay(since, format.zone));
  return (
    <ListScreen
      {...screen}
      actions={[{ icon: 'close', label: t('payments.endSearch'), onPress: onClose }]}
      items={found ? entriesOf(foundList(words, found)) : []}
      renderItem={({ draw }) => draw()}
      empty={
        found ? (
          <EmptyState
            icon="magnify"
            title={t('payments.empty.search.title')}
            message={t('payments.empty.search.message')}
          />
        ) : null
      }
    >
      <SearchField autoFocus label={t('payments.search')} value={query} onChange={setQuery} />
      {children}
      {found && !isWhole && (
        <Button
          kind="plain"
          label={t('payments.searchOlder', { day: format.day(since) })}
          onPress={() => setIsWhole(true)}
        />
      )}
    </ListScreen>
  );
}
