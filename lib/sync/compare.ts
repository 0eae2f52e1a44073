import { millisecondsInDay } from 'date-fns/constants';
import type { Books } from '@/lib/domain/books/books';
import { SYNCED_TABLES, type Row, type TableName } from '@/lib/domain/records/tables';
import { gapIn, sumAfter, type Digest } from '@/lib/domain/sync/digest';
import type { Channel } from './channel';
import { eachNews, type Inbox } from './inbox';
import { bucketsSchema } from './messages';
import type { Entry } from './outgoing';
import { eachInSlices } from './slices';

const BUCKETS = 256;

/** By day, so that rows which share values travel together, and lie together in memory when they are filed. */
const bucketOf = ({ updatedAt }: Row): number => (Date.parse(updatedAt) / millisecondsInDay) & (BUCKETS - 1);

/** What a digest of the books will be once the inbox is written. */
export async function digestWith(digest: Digest, inbox: Inbox, books: Books): Promise<Digest> {
  const sums = { ...digest };
  for (const table of SYNCED_TABLES) {
    await eachNews(inbox, books, table, (held, row) => (sums[table] = sumAfter(sums[table], held, row)));
  }
  return sums;
}

async function bucketsOf(table: TableName, inbox: Inbox, books: Books, needsSums: boolean) {
  const entries = Array.from({ length: BUCKETS }, (): Entry[] => []);
  const sums = needsSums ? entries.map(() => 0) : [];
  await eachInSlices(books.all(table), (row) => {
    const bucket = bucketOf(row);
    entries[bucket]?.push([table, row]);
    if (needsSums) sums[bucket] = sumAfter(sums[bucket], undefined, row);
  });
  if (!needsSums) return { entries, sums };
  await eachNews(inbox, books, table, (held, row) => {
    if (held) sums[bucketOf(held)] = sumAfter(sums[bucketOf(held)], held, undefined);
    sums[bucketOf(row)] = sumAfter(sums[bucketOf(row)], undefined, row);
  });
  return { entries, sums };
}

/**
 * Divides each table that differs into buckets, and gives this device's rows in the buckets that differ.
 * They go bucket by bucket, so a sync that was cut leaves whole buckets that need not be sent again.
 */
export async function rowsThatDiffer(
  channel: Channel,
  inbox: Inbox,
  books: Books,
  digests: { own: Digest; theirs: Digest },
): Promise<Entry[]> {
  let differing: Entry[] = [];
  for (const table of SYNCED_TABLES) {
    if (gapIn(table, digests.own, digests.theirs) === 0) continue;
    // Against an empty table, every bucket differs.
    const { entries, sums } = await channel.during(bucketsOf(table, inbox, books, Boolean(digests.theirs[table])));
    const theirs = await channel.swap(bucketsSchema, sums);
    differing = differing.concat(...entries.filter((_, bucket) => sums[bucket] !== theirs[bucket]));
  }
  return differing;
}
