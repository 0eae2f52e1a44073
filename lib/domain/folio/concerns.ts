import type { Books } from '../books/books';
import { isMarked } from '../books/marks';
import type { Payment } from '../records/ledger';
import type { LineRow } from '../records/tables';
import type { StayHistory } from '../stays/history';
import type { Conflict } from '../stays/merge';
import type { UnseenDates } from '../stays/unseen-dates';
import { amountOf, firstInstead } from './claims';
import { effectOf, type Effect } from './effects';
import { counts, type FolioLine, type PaymentLine } from './lines';

/** Something that two desks did unaware of each other, which the folio shows until someone has looked. */
export type Concern = { id: string } & (
  | ({ kind: 'conflict' } & Conflict)
  | ({ kind: 'unseenDates' } & UnseenDates)
  | { kind: 'doublePayment'; line: PaymentLine; twin: PaymentLine }
  | { kind: 'repeat'; line: FolioLine; first: LineRow }
);

/** Equal for payments that could be one and the same. */
const likeness = ({ money, security }: Effect): string => `${money} ${security}`;

export const likenessOf = (payment: Pick<Payment, 'kind' | 'amount'>): string => likeness(effectOf(payment));

function doublePayments(lines: FolioLine[]): Concern[] {
  const firsts = new Map<string, PaymentLine>();
  const concerns: Concern[] = [];
  for (const line of lines) {
    if (line.type !== 'payment' || !counts(line) || line.record.alikeSeen === undefined) continue;
    const key = `${likeness(line.effect)} ${line.record.alikeSeen}`;
    const twin = firsts.get(key);
    if (twin) concerns.push({ kind: 'doublePayment', id: `${twin.id} ${line.id}`, line, twin });
    else firsts.set(key, line);
  }
  return concerns;
}

/** A line that says just what the one in its place says needs no look. */
function differingRepeats(books: Books, lines: FolioLine[]): Concern[] {
  return lines.flatMap((line): Concern[] => {
    const first = line.struck === 'repeat' && line.type !== 'room' && firstInstead(books, line.record);
    if (!first) return [];
    const [own, other] = [line.record, first].map((row) =>
      [amountOf(row), ...[row.stayId, 'otherFolioId' in row ? row.otherFolioId : undefined].sort()].join(),
    );
    return own === other ? [] : [{ kind: 'repeat', id: line.id, line, first }];
  });
}

function changedApart({ conflicts, unseenDates }: StayHistory): Concern[] {
  const concerns = conflicts.map((conflict): Concern => ({ kind: 'conflict', id: conflict.lost.id, ...conflict }));
  return unseenDates ? [...concerns, { kind: 'unseenDates', id: unseenDates.dates.id, ...unseenDates }] : concerns;
}

/** `history` is that of the stay whose own folio this is. */
export function concernsOf(books: Books, lines: FolioLine[], history: StayHistory | undefined): Concern[] {
  return [
    ...(history ? changedApart(history) : []),
    ...doublePayments(lines),
    ...differingRepeats(
      books,
      lines.filter(({ struck }) => struck),
    ),
  ].filter(({ id }) => !isMarked(books, 'seen', id));
}
