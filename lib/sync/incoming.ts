import type { Books } from '@/lib/domain/books/books';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { findProperty } from '@/lib/domain/books/property';
import { SYNCED_TABLES, contentOf, type Tables } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { isKnownZone } from '@/lib/domain/time/zone';
import { toQuarantine, type Damage } from '@/lib/storage/damage';
import { deletedIn, discardUnused } from '@/lib/storage/pictures';
import { isNews, type Inbox } from './inbox';
import type { Intro } from './messages';
import { takingPauses } from './slices';
import type { Checkpoint, Station, Tally } from './station';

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
    SYNCED_TABLES.map((table) => [table, rows.all(table).filter((row) => isNews(books, table, row))]),
  );
  // Only damage gives a payment two versions. The one that gives way is kept for review.
  const displaced = (tables.payments ?? [])
    .flatMap(({ id }) => books.get('payments', id) ?? [])
    .map((held): Damage => ({ table: 'payments', raw: contentOf(held), reason: 'duplicate' }));
  const listed = new Set(books.all('quarantine').map(({ rawJson }) => rawJson));
  const unlisted = [...damage, ...displaced].filter(({ raw }) => !listed.has(raw) && listed.add(raw));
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
    oldPictures = (tables.guests ?? []).flatMap(({ id, docImageUri }) => {
      const held = books.get('guests', id)?.docImageUri;
      return held === docImageUri ? [] : held;
    });
    return tables;
  };
  if (findProperty(store.books)) {
    await store.commit((books) => ({ put: decide(books) }));
  } else {
    // A whole history goes straight into table files, as in a restore.
    await store.replace((books) => {
      if (findProperty(books)) throw new Refusal('sync.failed.otherProperty');
      return { tables: decide(books), pictures: new Map() };
    }, takingPauses());
  }
  const { epoch, seq: reached } = store;
  await discardUnused(store, [...oldPictures, ...deletedIn(inbox.rows)]);
  return { ...counts, epoch, reached };
}
