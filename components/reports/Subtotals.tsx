import type { ReactElement } from 'react';
import { FigureRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { useWords } from '@/lib/hooks/use-property';

const ROWS_SHOWN = 6;

interface SubtotalsProps<Item> {
  items: Item[];
  labelOf(item: NoInfer<Item>): string;
  amountOf(item: NoInfer<Item>): number;
  empty?: string;
}

/** The first few items, then the rest as one row, so that the rows still add up to the total. */
export function Subtotals<Item>({ items, labelOf, amountOf, empty }: SubtotalsProps<Item>): ReactElement {
  const { t, format } = useWords();
  if (items.length === 0) return <Text tone="neutral">{empty}</Text>;
  const rest = items.slice(ROWS_SHOWN);
  return (
    <>
      {items.slice(0, ROWS_SHOWN).map((item, index) => (
        <FigureRow key={index} label={labelOf(item)} value={format.money(amountOf(item))} />
      ))}
      {rest.length > 0 && (
        <FigureRow label={t('reports.more', { count: rest.length })} value={format.money(sumOf(rest, amountOf))} />
      )}
    </>
  );
}
