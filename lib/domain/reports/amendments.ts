import type { Books } from '../books/books';
import { standingVoids, voidsOf } from '../books/voids';
import { END_OF_TIME } from '../folio/balances';
import { amountOf, claimKey, claimsOn, enteredAtOf } from '../folio/claims';
import { ledgers, type Ledger } from '../folio/ledger';
import { counts, isBilling, sizeOf, type FolioLine } from '../folio/lines';
import { expensesDated } from '../expenses/expenses';
import { markId } from '../records/marks';
import type { LineRow } from '../records/tables';
import type { Void } from '../records/ledger';
import { stayHistories, stepsOf } from '../stays/history';
import { quotedRuns, totalOfRuns } from '../stays/room-price';
import { hasArrived, type Step } from '../stays/terms';
import { ascending, isWithin, type Instant, type Period } from '../time/calendar';
import type { DayRange } from '../time/range';

export type AmendmentKind =
  | Void['cause']
  | ('restored' | 'late' | 'line')
  | ('price' | 'discount' | 'shortened' | 'arrival' | 'channel')
  | ('expense' | 'expenseDeleted');

/** Something done to the books that an owner would ask about: what, when, by whom and why. */
export interface Amendment {
  id: string;
  /** With `line`, the line itself says what was done: a discount, a refund or a write-off. */
  kind: AmendmentKind;
  at: Instant;
  /** Absent on an expense. */
  folioId?: string;
  line?: FolioLine;
  amount?: number;
  /** What took a corrected line's place. */
  replacement?: { id: string; amount: number };
  /** Names. The owner has none. */
  by?: string;
  approvedBy?: string;
  reason?: string;
}

function signed(books: Books, entry: { staffId?: string; approvedBy?: string }): Pick<Amendment, 'by' | 'approvedBy'> {
  return { by: books.get('staff', entry.staffId)?.name, approvedBy: books.get('staff', entry.approvedBy)?.name };
}

const about = (line: FolioLine): Pick<Amendment, 'folioId' | 'line' | 'amount'> => ({
  folioId: line.folioId,
  line,
  amount: sizeOf(line),
});

function replacementOf(books: Books, { record, type }: FolioLine, { cause, at }: Void): LineRow | undefined {
  if (cause !== 'corrected' || type === 'room') return undefined;
  const claims = claimsOn(books, record.claim?.key ?? claimKey('correction', record.id));
  return claims.find((row) => row.id !== record.id && enteredAtOf(row) === at);
}

/** Lines that are struck out, and lines that were and have been put back. A discount that fell with its charge is neither. */
function voidsOn(books: Books, { id: folioId, lines }: Ledger): Amendment[] {
  const stayId = books.get('folios', folioId)?.stayId;
  const folioIds = stayId ? [folioId, stayId] : [folioId];
  const voids = folioIds.flatMap((id) => voidsOf(books, id));
  if (voids.length === 0) return [];
  const standing = folioIds.flatMap((id) => standingVoids(books, id));
  const lastWordOn = (line: FolioLine): Void | undefined => {
    const own = voids.filter(
      ({ targetId }) => targetId === line.id || (line.type === 'room' && targetId === line.discount?.id),
    );
    return standing.findLast(({ targetId }) => own.some(({ id }) => id === targetId));
  };
  return lines.flatMap((line): Amendment[] => {
    const entry = line.voidedBy ?? (counts(line) ? lastWordOn(line) : undefined);
    if (!entry || entry.carried || (line.type === 'charge' && line.voidedBy && entry.targetId !== line.id)) return [];
    const row = replacementOf(books, line, entry);
    return [
      {
        id: `${entry.id} ${line.id}`,
        kind: line.voidedBy ? entry.cause : 'restored',
        at: entry.at,
        reason: entry.reason,

        ...about(line),
        ...signed(books, entry),
        replacement: row && { id: row.id, amount: amountOf(row) },
      },
    ];
  });
}

function ofLine(books: Books, line: FolioLine, kind: 'line' | 'late'): Amendment {
  const reason = line.type === 'payment' || line.type === 'adjustment' ? line.record.note : undefined;
  return { id: line.id, kind, at: line.enteredAt, reason, ...about(line), ...signed(books, line.record) };
}

function ofStep(books: Books, { change }: Step, kind: AmendmentKind, amount?: number): Amendment {
  const { id, at, stayId: folioId, reason } = change;
  return { id, kind, at, folioId, amount, reason, ...signed(books, change) };
}

function stepsWithin(books: Books, stayId: string, period: Period): Step[] {
  const history = stayHistories.get(books, stayId);
  if (!history?.changes.some(({ at }) => isWithin(at, period))) return [];
  const isVoided = (id: string): boolean => history.voids.some(({ targetId }) => targetId === id);
  return stepsOf(history).steps.filter(({ change }) => isWithin(change.at, period) && !isVoided(change.id));
}

const GIVING_WAY: Partial<Record<Step['change']['kind'], AmendmentKind>> = {
  price: 'price',
  firstHours: 'price',
  discount: 'discount',
  period: 'shortened',
};

/** Told from the stay and not from its lines, which show nothing of a reservation or of months to come. */
function roomConcession(books: Books, step: Step): Amendment[] {
  const kind = GIVING_WAY[step.change.kind];
  if (!kind || (kind === 'shortened' && !hasArrived(step.before.stay))) return [];
  const amount = totalOfRuns(quotedRuns(books, step.before)) - totalOfRuns(quotedRuns(books, step.after));
  return amount > 0 ? [ofStep(books, step, kind, amount)] : [];
}

const GIVEN_UP: FolioLine['kind'][] = ['discount', 'refund', 'write_off', 'payer_kept'];

const newestFirst = (a: Amendment, b: Amendment): number => ascending(b.at, a.at) || ascending(a.id, b.id);

/** The voids, corrections, discounts, lowered prices, refunds and write-offs that were entered in a period. */
export function amendmentsWithin(books: Books, period: Period): Amendment[] {
  return ledgers
    .within(books, period)
    .flatMap((ledger) => [
      ...voidsOn(books, ledger),
      ...stepsWithin(books, ledger.id, period).flatMap((step) => roomConcession(books, step)),
      ...ledger.lines
        .filter((line) => line.type !== 'room' && counts(line) && GIVEN_UP.includes(line.kind))
        .map((line) => ofLine(books, line, 'line')),
    ])
    .filter(({ at }) => isWithin(at, period))
    .sort(newestFirst);
}

/** An arrival that was moved takes its charge along, and a channel its commission. */
function stayCorrections(books: Books, { id, lines }: Ledger, period: Period, since: Period): Amendment[] {
  const billsRoom = lines.some((line) => isBilling(line) && line.ofRoom && isWithin(line.at, period));
  return stepsWithin(books, id, since).flatMap((step) => {
    const { kind } = step.change;
    const arrivals = [step.before, step.after].map(({ stay }) => stay.actualIn && isWithin(stay.actualIn, period));
    const matters = kind === 'arrival' ? arrivals[0] !== arrivals[1] : billsRoom;
    return (kind === 'arrival' || kind === 'channel') && matters ? ofStep(books, step, kind) : [];
  });
}

function expenseChanges(books: Books, range: DayRange): Amendment[] {
  return expensesDated(books, range).map((expense) => {
    const deletion = books.get('marks', markId('deleted', expense.id));
    const { id, amount, category: reason, updatedAt, editedBy, staffId } = expense;
    const kind = deletion ? 'expenseDeleted' : 'expense';
    return {
      id,
      kind,
      at: deletion?.at ?? updatedAt,
      amount,
      reason,
      ...signed(books, deletion ?? { staffId: editedBy ?? staffId }),
    };
  });
}

/** What has changed a range's figures since it ended. `period` is the range's own time. */
export function amendmentsSince(books: Books, range: DayRange, period: Period): Amendment[] {
  const since = { start: period.end, end: END_OF_TIME };
  const touched = ledgers.within(books, period).filter(({ lastAt }) => lastAt >= period.end);
  const voids = touched
    .flatMap((ledger) => voidsOn(books, ledger))
    .filter(({ line }) => line && isWithin(line.at, period) && line.enteredAt < period.end);
  const replacements = new Set(voids.map(({ replacement }) => replacement?.id));
  const late = touched
    .flatMap(({ lines }) => lines)
    .filter(
      (line) => counts(line) && line.kind !== 'recovered' && isWithin(line.at, period) && !replacements.has(line.id),
    );
  return [
    ...voids,
    ...late.map((line) => ofLine(books, line, 'late')),
    ...touched.flatMap((ledger) => stayCorrections(books, ledger, period, since)),
    ...expenseChanges(books, range),
  ]
    .filter(({ at }) => isWithin(at, since))
    .sort(newestFirst);
}
