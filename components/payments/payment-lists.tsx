import type { ReactElement } from 'react';
import { AccountRow } from '@/components/folio/AccountRow';
import { Caption } from '@/components/ui/Card';
import { joinDetails, type Words } from '@/lib/documents/wording';
import type { FolioBalance } from '@/lib/domain/folio/balances';
import type { MoneyLine } from '@/lib/domain/folio/lines';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { DEBT_GROUPS } from '@/lib/domain/reports/debts';
import type { DayView } from '@/lib/hooks/use-day-book';
import { AmendmentRow } from './AmendmentRow';
import { DebtRow, HistoryRow, SecurityRow } from './PaymentRows';

export const FILTERS = ['due', 'received', 'changes', 'held'] as const;
export type Filter = (typeof FILTERS)[number];

/** A row or a caption, drawn only once it scrolls into view. */
interface Entry {
  id: string;
  isCaption?: boolean;
  draw(): ReactElement;
}

const rows = <Item extends { id: string }>(items: Item[], draw: (item: Item) => ReactElement): Entry[] =>
  items.map((item) => ({ id: item.id, draw: () => draw(item) }));

function under(caption: string, entries: Entry[], key = caption): Entry[] {
  if (entries.length === 0) return [];
  const heading = { id: key, isCaption: true, draw: () => <Caption>{caption}</Caption> };
  return [heading, ...entries.map((entry) => ({ ...entry, id: `${key} ${entry.id}` }))];
}

const drawDebt = (debt: FolioBalance): ReactElement => <DebtRow debt={debt} />;
const drawPayment = (payment: MoneyLine): ReactElement => <HistoryRow payment={payment} />;
const drawHeld = ({ id }: FolioBalance): ReactElement => <AccountRow folioId={id} tone="blue" />;

export function paymentLists({ t, format }: Words, { book, position }: DayView): Record<Filter, Entry[]> {
  const group = (name: string, folios: FolioBalance[], draw: typeof drawDebt): Entry[] =>
    under(joinDetails(name, format.money(sumOf(folios, ({ balance }) => Math.abs(balance)))), rows(folios, draw), name);
  return {
    due: DEBT_GROUPS.flatMap((name) => group(t(`payments.debts.${name}`), position.debts[name], drawDebt)),
    received: rows(book.moves, drawPayment),
    changes: rows(book.amendments, (amendment) => <AmendmentRow amendment={amendment} />),
    held: [
      ...group(t('payments.credits'), position.credit.folios, drawHeld),
      ...group(t('payments.held'), position.held.folios, drawHeld),
      ...group(t('folio.standing.ahead'), position.ahead.folios, drawHeld),
      ...group(t('payments.security'), position.security.folios, (held) => <SecurityRow held={held} />),
    ],
  };
}

export const foundList = ({ t }: Words, found: { debts: FolioBalance[]; payments: MoneyLine[] }): Entry[] => [
  ...under(t('payments.filter.due'), rows(found.debts, drawDebt)),
  ...under(t('payments.filter.received'), rows(found.payments, drawPayment)),
];
