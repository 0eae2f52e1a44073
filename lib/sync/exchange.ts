import { isMarked } from '@/lib/domain/books/marks';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { SYNCED_TABLES } from '@/lib/domain/records/tables';
import { digestView, gapIn } from '@/lib/domain/sync/digest';
import { pictureNames } from '@/lib/storage/pictures';
import type { Pictures } from '@/lib/storage/store-types';
import type { Channel } from './channel';
import { digestWith, rowsThatDiffer } from './compare';
import { createInbox, receiveRows, type Inbox } from './inbox';
import { merge } from './incoming';
import { LIMITS, digestSchema, doneSchema, pictureSchema, rowsSchema, wantedSchema } from './messages';
import { changeLogFrom, rowsAfter, type Entry } from './outgoing';
import { pack } from './packing';
import { updatePeer } from './peers';
import { inSlices } from './slices';
import type { Checkpoint, Station, Tally } from './station';

/** Few enough that the desk can go on working between two messages. */
const ROWS_PER_MESSAGE = 200;
const LARGEST_PICTURE = LIMITS.peer - 1000;

interface Terms {
  peerId: string;
  /** Of the two sets of books as they were introduced. */
  epochs: { own: string; theirs: string };
  /** Only if both devices have one. */
  checkpoint: Checkpoint | undefined;
}

/** Fills the inbox with the peer's changes since the checkpoint, and then with whatever else the digests point to. */
async function gather(channel: Channel, { store }: Station, inbox: Inbox, checkpoint: Checkpoint | undefined) {
  const { books } = store;
  const read = <Answer>(ask: () => Answer): Promise<Answer> => channel.during(store.read(ask));

  /** Says whether the peer sent any news. */
  async function swapRows(outgoing: Entry[]): Promise<boolean> {
    let hasNews = false;
    for (let start = 0; ; start += ROWS_PER_MESSAGE) {
      const end = start + ROWS_PER_MESSAGE;
      const isLast = end >= outgoing.length;
      const theirs = await channel.swap(rowsSchema, { rows: pack(outgoing.slice(start, end)), isLast });
      if (await read(() => receiveRows(inbox, books, theirs.rows))) hasNews = true;
      if (isLast && theirs.isLast) return hasNews;
    }
  }

  const changeLog = changeLogFrom(books, checkpoint?.sent ?? store.seq);
  await channel.during(inSlices(() => books.prepare(changeLog) && books.prepare(digestView)));
  // Taken at one moment with the changes, so that a save made meanwhile is not mistaken for a difference.
  const { sent, digest, changes } = await read(() => ({
    sent: store.seq,
    digest: books.view(digestView),
    changes: checkpoint && rowsAfter(books, checkpoint.sent, checkpoint.merged),
  }));
  if (changes) await swapRows(changes);
  // An inbox from a sync that was cut may hold rows of history that has since left memory.
  for (const table of SYNCED_TABLES) await read(() => inbox.rows.all(table).forEach(({ id }) => books.get(table, id)));

  const own = { sums: await channel.during(digestWith(digest, inbox, books)), futileGap: checkpoint?.futileGap };
  const theirs = await channel.swap(digestSchema, own);
  const gap = sumOf(SYNCED_TABLES, (table) => gapIn(table, own.sums, theirs.sums));
  if (gap === 0) return { sent };
  if (gap === own.futileGap && gap === theirs.futileGap) return { sent, futileGap: gap };

  const tables = SYNCED_TABLES.filter((table) => gapIn(table, own.sums, theirs.sums) > 0);
  await read(() => books.need({ tables }));
  const differing = await rowsThatDiffer(channel, inbox, books, { own: own.sums, theirs: theirs.sums });
  // Those may hold part of a save made meanwhile, so all of it goes too.
  const hasHelped = await swapRows(differing.concat(await read(() => rowsAfter(books, sent))));
  return { sent, futileGap: hasHelped ? undefined : gap };
}

/** Before the rows that name them are written, so that a sync which is cut asks for them again. */
async function swapPictures(channel: Channel, pictures: Pictures, named: string[]): Promise<void> {
  const lacking: string[] = [];
  for (const name of named) if (!(await pictures.read(name))) lacking.push(name);
  const { pictures: asked } = await channel.swap(wantedSchema, { pictures: lacking });
  for (let index = 0; index < Math.max(lacking.length, asked.length); index++) {
    const [toSend, toReceive] = [asked[index], lacking[index]];
    const own = toSend && (await pictures.read(toSend));
    const { data } = await channel.swap(pictureSchema, { data: own && own.length <= LARGEST_PICTURE ? own : null });
    if (toReceive && data) await pictures.save(data, toReceive);
  }
}

/** Both devices run this, step for step. */
export async function exchange(channel: Channel, station: Station, terms: Terms): Promise<Tally> {
  const { store, inboxes } = station;
  const { peerId, epochs, checkpoint } = terms;
  const between = JSON.stringify(epochs);
  const kept = inboxes.get(peerId);
  const inbox = kept?.epochs === between ? kept : createInbox(between);
  inboxes.set(peerId, inbox);

  const { sent, futileGap } = await store.keeping(() => gather(channel, station, inbox, checkpoint));
  // A peer that has yet to hear of a deletion still names the picture, and still has it.
  const named = await store.read((books) =>
    pictureNames(inbox.rows).filter((name) => !isMarked(books, 'deleted', name)),
  );
  await swapPictures(channel, store.pictures, named);
  const { received, setAside, merged, epoch, reached } = await channel.during(merge(station, inbox, epochs.own));
  inboxes.delete(peerId);

  // From "done" on, the peer counts on these commits, whether or not its own "done" arrives.
  await updatePeer(station, peerId, { checkpoint: checkpoint && { ...checkpoint, reached } });
  const done = await channel.swap(doneSchema, { merged: received });
  await updatePeer(station, peerId, {
    checkpoint: { epoch, reached, merged, futileGap, sent: merged === sent + 1 ? merged : sent },
  });
  return { sent: done.merged, received, setAside };
}
