import type { Books } from '../books/books';
import { keyIndex } from '../books/group-index';
import { voidOf } from '../books/voids';
import { priceLine } from '../money/arithmetic';
import { groupOf, type Span } from '../records/fields';
import { LINE_TABLES, type LineRow } from '../records/tables';
import { ALL_TIME, lengthOf, overlapOf } from '../stays/spans';
import { ascending, type Instant } from '../time/calendar';

type Claim = NonNullable<LineRow['claim']>;

/** What can be used up: a folio's credit, debt, security or deposit, an opening balance, a rental's return, or a line's correction or end. */
export const claimKey = (
  what: 'credit' | 'debt' | 'security' | 'fee' | 'opening' | 'return' | 'correction' | 'end',
  id: string,
): string => `${what}:${id}`;

const byKey = LINE_TABLES.map((table) => keyIndex(table, 'claim'));

export const claimsOn = (books: Books, key: string): LineRow[] => byKey.flatMap((find) => find(books, key));

export const dateOf = (row: LineRow): Instant => ('date' in row ? row.date : row.at);

export const enteredAtOf = (row: LineRow): Instant => row.enteredAt ?? dateOf(row);

export const amountOf = (row: LineRow): number => ('amount' in row ? row.amount : priceLine(row).total);

function partClaimed(row: LineRow): Span {
  const from = row.claim?.offset;
  return from === undefined ? ALL_TIME : { from, to: from + amountOf(row) };
}

/** Whether two lines use up the same thing. The two ends of one move of credit don't. */
export const areRivals = (a: LineRow, b: LineRow): boolean =>
  a.id !== b.id &&
  !(groupOf(a) === groupOf(b) && a.kind !== b.kind) &&
  lengthOf(overlapOf(partClaimed(a), partClaimed(b))) > 0;

const standingClaims = (books: Books, key: string): LineRow[] =>
  claimsOn(books, key).filter((row) => !voidOf(books, row));

/** The earlier line that counts in this one's place, if there is one. */
export function firstInstead(books: Books, row: LineRow): LineRow | undefined {
  if (!row.claim) return undefined;
  const inOrder = standingClaims(books, row.claim.key).sort(
    (a, b) => ascending(enteredAtOf(a), enteredAtOf(b)) || ascending(groupOf(a), groupOf(b)) || ascending(a.id, b.id),
  );
  const counted: LineRow[] = [];
  for (const each of inOrder) {
    const rival = counted.find((other) => areRivals(each, other));
    if (each.id === row.id) return rival;
    if (!rival) counted.push(each);
  }
  return undefined;
}

/** Claims the next part of a credit, a debt or a deposit: what comes after all that this desk has seen claimed. */
export function nextClaim(books: Books, key: string): Claim {
  return { key, offset: Math.max(0, ...standingClaims(books, key).map((row) => partClaimed(row).to)) };
}
