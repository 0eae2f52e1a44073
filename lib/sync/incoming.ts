import { createBooks, type Books, type WritableBooks } from '@/lib/domain/books/books';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { findProperty } from '@/lib/domain/books/property';
import { contentOf, type Row, type Tables } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { supersedes } from '@/lib/domain/sync/precedence';
import { isKnownZone } from '@/lib/domain/time/zone';
import { UNKNOWN_TABLE, toQuarantine, type Damage } from '@/lib/storage/damage';
import { isObject } from '@/lib/storage/json';
import { discardUnused } from '@/lib/storage/pictures';
import { checkRow, rawText } from '@/lib/storage/salvage';
import type { Intro } from './messages';
import { SYNCED_TABLES } from './outgoing';
import type { Checkpoint, Station, Tally } from './station';

/** What a peer has sent that is news. Nothing is written until all of it has come. */
export interface Inbox {
  rows: WritableBooks;
  damage: Damage[];
}

export const createInbox = (): Inbox => ({ rows: createBooks(), damage: [] });

export function receiveRows({ rows, damage }: Inbox, books: Books, entries: [string, unknown][]): void {
  const put: Record<string, Row[]> = {};
  for (const [name, candidate] of entries) {
    const table = SYNCED_TABLES.find((each) => each === name);
    if (!table) {
      damage.push({ table: UNKNOWN_TABLE, raw: rawText(candidate), reason: 'unknown', detail: name });
      continue;
    }
    const held = isObject(candidate) && books.get(table, String(candidate.id));
    if (held && contentOf(held) === contentOf(candidate)) continue;
    const row = checkRow(table, candidate, damage);
    if (row && (!held || supersedes(table, row, held))) (put[table] ??= []).push(row);
  }
  rows.apply({ put });
}

/** Amounts in two currencies can't share books any more than two properties can. */
export function checkSameProperty(own: Intro['property'], other: Intro['property']): void {
  if (!own || !other) return;
  if (own.id !== other.id) throw new Refusal('sync.failed.otherProperty');
  if (own.currency !== other.currency || own.currencyDigits !== other.currencyDigits) {
    throw new Refusal('sync.failed.otherCurrency');
  }
}

/** Decided again inside the commit, since the desk may have written while the rows were on their way. */
function winners({ rows, damage }: Inbox, books: Books, { env }: Station): Tables {
  const property = findProperty(books) ?? findProperty(rows);
  if (!property) throw new Refusal('sync.failed.malformed');
  for (const other of rows.all('property')) {
    checkSameProperty(property, other);
    if (!isKnownZone(other.timeZone)) throw new Refusal('sync.failed.unknownZone');
  }
  const tables: Tables = Object.fromEntries(
    SYNCED_TABLES.map((table) => [
      table,
      rows.all(table).filter((row) => {
        const held = books.get(table, row.id);
        return !held || supersedes(table, row, held);
      }),
    ]),
  );
  // Only damage gives a payment two versions. The one that gives way is kept for review.
  const displaced = (tables.payments ?? [])
    .flatMap(({ id }) => books.get('payments', id) ?? [])
    .map((held): Damage => ({ table: 'payments', raw: contentOf(held), reason: 'duplicate' }));
  const listed = new Set(books.all('quarantine').map(({ rawJson }) => rawJson));
  const unlisted = [...damage, ...displaced].filter(({ raw }) => !listed.has(raw));
  const get: Books['get'] = (table, id) => rows.get(table, id) ?? books.get(table, id);
  return { ...tables, quarantine: toQuarantine(unlisted, { get }, env) };
}

type Merged = Omit<Tally & Checkpoint, 'sent'>;

/** Writes the inbox as one commit, into the books of the epoch that the sync began in. */
export async function merge(station: Station, inbox: Inbox, startEpoch: string): Promise<Merged> {
  const { store } = station;
  let counts!: Omit<Merged, 'epoch' | 'reached'>;
  let oldPictures: (string | undefined)[] = [];
  const decide = (books: Books): Tables => {
    if (store.epoch !== startEpoch) throw new Refusal('sync.failed.restored');
    const tables = winners(inbox, books, station);
    const received = sumOf(SYNCED_TABLES, (table) => tables[table]?.length ?? 0);
    counts = { received, setAside: tables.quarantine?.length ?? 0, merged: received > 0 ? store.seq + 1 : undefined };
    oldPictures = tables.guests?.map(({ id }) => books.get('guests', id)?.docImageUri) ?? [];
    return tables;
  };
  if (findProperty(store.books)) {
    await store.commit((books) => ({ put: decide(books) }));
  } else {
    // A whole history goes straight into table files, as in a restore.
    await store.replace((books) => {
      if (findProperty(books)) throw new Refusal('sync.failed.otherProperty');
      return { tables: decide(books), pictures: new Map() };
    });
  }
  const { epoch, seq: reached } = store;
  await discardUnused(store, oldPictures);
  return { ...counts, epoch, reached };
}
