import type { ReactElement } from 'react';
import { StatCells, StatStrip } from '@/components/ui/StatStrip';
import { cashText, methodsText } from '@/lib/documents/day-text';
import { joinDetails } from '@/lib/documents/wording';
import type { DayView } from '@/lib/hooks/use-day-book';
import { useWords } from '@/lib/hooks/use-property';

/** What came in on the chosen dates, over what is owed and held now. */
export function DayStrip({ book, position, drawer }: DayView): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { money } = format;
  return (
    <StatStrip
      label={t('payments.received')}
      value={money(book.revenue)}
      note={joinDetails(...methodsText(words, book).map((text) => text.replaceAll(' ', '\u00a0')))}
      testID="day-received"
      cells={[
        {
          label: t('payments.cash'),
          value: money(book.cash.net),
          note: cashText(words, book.cash),
          testID: 'day-cash',
        },
        drawer === undefined
          ? { label: t('payments.billed'), value: money(book.billed) }
          : { label: t('payments.drawer'), value: money(drawer), testID: 'day-drawer' },
      ]}
    >
      <StatCells
        cells={[
          {
            label: t('payments.outstanding'),
            value: money(position.due.total),
            tone: 'amber',
            testID: 'total-outstanding',
          },
          { label: t('payments.held'), value: money(position.held.total), tone: 'blue', testID: 'total-held' },
          {
            label: t('payments.security'),
            value: money(position.security.total),
            tone: 'blue',
            testID: 'total-security',
          },
        ]}
      />
    </StatStrip>
  );
}
