import type { ReactElement } from 'react';
import { AccountRow } from '@/components/folio/AccountRow';
import { Caption } from '@/components/ui/Card';
import { joinDetails, type Words } from '@/lib/documents/wording';
import type { FolioBalance } from '@/lib/domain/folio/balances';
import type { MoneyLine } from '@/lib/domain/folio/lines';
import { sumOf } from '@/lib/domain/money/arithmetic';
import type { Amendment } from '@/lib/domain/reports/amendments';
import { DEBT_GROUPS } from '@/lib/domain/reports/debts';
import type { DayView } from '@/lib/hooks/use-day-book';
import { AmendmentRow } from './AmendmentRow';
import { DebtRow, HistoryRow, SecurityRow } from './PaymentRows';

export const FILTERS = ['due', 'received', 'changes', 'held'] as const;
export type Filter = (typeof FILTERS)[number];

type Item = FolioBalance | MoneyLine | Amendment;

/** Rows of one kind, under a caption if it has one. */
interface Group {
  caption?: string;
  items: Item[];
  draw(item: Item): ReactElement;
}

const groupOf = <Each extends Item>(items: Each[], draw: (item: Each) => ReactElement, caption?: string): Group => ({
  caption,
  items,
  draw,
});

/** A row or a caption, drawn only once it scrolls into view. */
export const entriesOf = (groups: Group[]): { id: string; draw(): ReactElement }[] =>
  groups.flatMap(({ caption, items, draw }, index) => [
    ...(caption && items.length > 0 ? [{ id: `${index}`, draw: () => <Caption>{caption}</Caption> }] : []),
    ...items.map((item) => ({ id: `${index} ${item.id}`, draw: () => draw(item) })),
  ]);

export const rowCount = (groups: Group[]): number => sumOf(groups, ({ items }) => items.length);

const drawDebt = (debt: FolioBalance): ReactElement => <DebtRow debt={debt} />;
const drawPayment = (payment: MoneyLine): ReactElement => <HistoryRow payment={payment} />;
const drawHeld = ({ id }: FolioBalance): ReactElement => <AccountRow folioId={id} tone="blue" />;

export function paymentLists({ t, format }: Words, { book, position }: DayView): Record<Filter, Group[]> {
  const totalled = (name: string, folios: FolioBalance[], draw: typeof drawDebt): Group =>
    groupOf(folios, draw, joinDetails(name, format.money(sumOf(folios, ({ balance }) => Math.abs(balance)))));
  return {
    due: DEBT_GROUPS.map((name) => totalled(t(`payments.debts.${name}`), position.debts[name], drawDebt)),
    received: [groupOf(book.moves, drawPayment)],
    changes: [groupOf(book.amendments, (amendment) => <AmendmentRow amendment={amendment} />)],
    held: [
      totalled(t('payments.credits'), position.credit.folios, drawHeld),
      totalled(t('payments.held'), position.held.folios, drawHeld),
      totalled(t('folio.standing.ahead'), position.ahead.folios, drawHeld),
      totalled(t('payments.security'), position.security.folios, (held) => <SecurityRow held={held} />),
    ],
  };
}

export const foundList = ({ t }: Words, found: { debts: FolioBalance[]; payments: MoneyLine[] }): Group[] => [
  groupOf(found.debts, drawDebt, t('payments.filter.due')),
  groupOf(found.payments, drawPayment, t('payments.filter.received')),
];
