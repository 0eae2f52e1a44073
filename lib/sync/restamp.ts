import type { Books } from '@/lib/domain/books/books';
import { LEDGER_TABLES, SYNCED_TABLES, type Row, type Tables } from '@/lib/domain/records/tables';
import { earlier, later, toInstant, type Instant } from '@/lib/domain/time/calendar';
import { startOfFuture } from '@/lib/domain/time/clock';
import type { Station } from './station';

/** Only these have versions that could outrank one another. */
const EDITED_TABLES = SYNCED_TABLES.filter((table) => !LEDGER_TABLES.some((ledger) => ledger === table));

/** The edits that this device stamped on a clock set ahead and has sent to nobody, each with the last right time before it. */
function restamped(books: Books, { deviceId, peers, store }: Station, now: Instant): Tables | undefined {
  const future = startOfFuture(now);
  let [sent, lastSyncAt] = [0, ''];
  for (const { checkpoint, lastSync } of peers.all()) {
    // A peer that may hold a stamp from the future would send it back over the new one.
    if (checkpoint?.epoch !== store.epoch || !lastSync || lastSync.at > future) return undefined;
    [sent, lastSyncAt] = [Math.max(sent, checkpoint.reached), later(lastSyncAt, lastSync.at)];
  }
  const isWrong = (row: Row): boolean =>
    row.updatedAt > future && !row.writtenAt && row.deviceId === deviceId && (row.seq ?? 0) > sent;
  const wrong = EDITED_TABLES.map((table) => ({ table, rows: books.atHand(table).filter(isWrong) }));
  if (!lastSyncAt || wrong.every(({ rows }) => rows.length === 0)) return undefined;

  const right = SYNCED_TABLES.flatMap((table): Row[] => books.atHand(table)).filter(
    ({ updatedAt }) => updatedAt <= future,
  );
  const stampOf = ({ seq = 0 }: Row): Instant =>
    right.reduce(
      (stamp, row) => ((row.seq ?? 0) < seq ? later(stamp, earlier(row.updatedAt, now)) : stamp),
      lastSyncAt,
    );
  const after = (row: Row): Row => ({ ...row, updatedAt: toInstant(Date.parse(stampOf(row)) + 1) });
  return Object.fromEntries(wrong.map(({ table, rows }) => [table, rows.map(after)]));
}

/** Call it once a peer's clock has agreed with this one, so that an edit made a year ahead does not beat later ones. */
export async function mendStamps(station: Station): Promise<void> {
  const mend = (books: Books): Tables | undefined => restamped(books, station, station.env.now().toISOString());
  if (mend(station.store.books)) await station.store.commit((books) => ({ put: mend(books) ?? {} }));
}
