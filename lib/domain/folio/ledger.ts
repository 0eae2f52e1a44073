import type { Books } from '../books/books';
import { derivedIndex, lifeOf, type Derived } from '../books/derived-index';
import { keyIndex } from '../books/group-index';
import { standingVoids, voidsOf } from '../books/voids';
import { folioIdOf, LEDGER_TABLES } from '../records/tables';
import { stayHistories } from '../stays/history';
import { ascending, isWithin, type Instant, type Period } from '../time/calendar';
import { claimsOn } from './claims';
import { concernsOf, type Concern } from './concerns';
import { sumEffects } from './effects';
import { arrange, isUpcoming } from './folio';
import { counts, isMoney, type FolioLine, type MoneyLine } from './lines';
import { roomLines } from './room-lines';
import { lineRowsOf, storedLines } from './stored-lines';

/** A folio's lines, which follow from its records alone, whatever the time. */
export interface Ledger extends Derived {
  lines: FolioLine[];
  concerns: Concern[];
  /** Whose balance it is: a guest's or a payer's. */
  guestId: string | undefined;
  payer: string | undefined;
}

export const payerFoliosOf = keyIndex('folios', 'stayId');

function deriveLedger(books: Books, id: string): Ledger {
  const record = books.get('folios', id);
  const rental = books.get('bikeRentals', id);
  const history = stayHistories.get(books, record?.stayId ?? id);
  const own = record ? undefined : history;
  const lines = arrange([
    ...(history ? roomLines(history).filter(({ folioId }) => folioId === id) : []),
    ...storedLines(books, id, own?.voids ?? standingVoids(books, id), history),
  ]);
  const concerns = concernsOf(books, lines, own);
  const { balance, security } = sumEffects(lines.filter(counts));
  const isUnderWay = history?.isOpen ?? (rental !== undefined && !rental.end);
  return {
    id,
    lines,
    concerns,
    guestId: (record ?? rental ?? own?.terms.stay)?.guestId,
    payer: record?.payer,
    isOpen: isUnderWay || balance !== 0 || security !== 0 || concerns.length > 0,
    ...lifeOf([
      lines[0]?.at,
      lines.at(-1)?.at,
      ...lines.map(({ enteredAt }) => enteredAt),
      ...[...voidsOf(books, history?.id ?? id), ...(own?.changes ?? [])].map(({ at }) => at),
      ...(record ? voidsOf(books, id) : []).map(({ at }) => at),
    ]),
  };
}

export const ledgers = derivedIndex({
  tables: [...LEDGER_TABLES, 'stays', 'bikeRentals', 'folios', 'marks'],
  ownerOf: folioIdOf,
  linkedTo: (books, id) => [
    ...payerFoliosOf(books, id).map((folio) => folio.id),
    ...lineRowsOf(books, id)
      .filter(({ claim }) => claim)
      .flatMap(({ claim }) => (claim ? claimsOn(books, claim.key).map(({ stayId }) => stayId) : [])),
  ],
  derive: deriveLedger,
});

export const ledgerOf = (books: Books, id: string): Ledger => ledgers.get(books, id) ?? deriveLedger(books, id);

/** The lines of every folio that count and are dated in a period, oldest first. */
export function linesWithin(books: Books, period: Period, now: Instant): FolioLine[] {
  const belongs = (line: FolioLine): boolean => isWithin(line.at, period) && counts(line) && !isUpcoming(line, now);
  return ledgers
    .within(books, period)
    .flatMap(({ lines }) => lines.filter(belongs))
    .sort((a, b) => ascending(a.at, b.at) || ascending(a.folioId, b.folioId));
}

export interface Takings {
  /** Deposits, payments, refunds and security that was applied, oldest first. */
  lines: MoneyLine[];
  /** Money received for bills, less refunds. */
  total: number;
}

export function takingsOf(all: FolioLine[]): Takings {
  const lines = all.filter(isMoney).filter(({ effect }) => effect.revenue !== 0);
  return { lines, total: sumEffects(lines).revenue };
}
