import { pictureNames } from '@/lib/storage/pictures';
import type { Pictures } from '@/lib/storage/store-types';
import type { Channel } from './channel';
import { createInbox, merge, receiveRows, type Inbox } from './incoming';
import { LIMITS, doneSchema, pictureSchema, rowsSchema, wantedSchema } from './messages';
import { rowsToSend, type Entry } from './outgoing';
import { updatePeer } from './peers';
import type { Checkpoint, Station, Tally } from './station';

/** Few enough that the desk can go on working between two messages. */
const ROWS_PER_MESSAGE = 200;
const LARGEST_PICTURE = LIMITS.peer - 1000;

async function swapRows(channel: Channel, { store }: Station, outgoing: Entry[]): Promise<Inbox> {
  const inbox = createInbox();
  for (let start = 0; ; start += ROWS_PER_MESSAGE) {
    const end = start + ROWS_PER_MESSAGE;
    const isLast = end >= outgoing.length;
    const theirs = await channel.swap(rowsSchema, { rows: outgoing.slice(start, end), isLast });
    receiveRows(inbox, store.books, theirs.rows);
    if (isLast && theirs.isLast) return inbox;
  }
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

/** Both devices run this, step for step. Without a checkpoint they compare everything. */
export async function exchange(
  channel: Channel,
  station: Station,
  peerId: string,
  checkpoint: Checkpoint | undefined,
): Promise<Tally> {
  const { store, env } = station;
  const { seq: sent, epoch: startEpoch } = store;
  const inbox = await swapRows(channel, station, rowsToSend(store.books, checkpoint));
  await swapPictures(channel, store.pictures, pictureNames(inbox.rows));
  const { received, setAside, merged, epoch, reached } = await merge(station, inbox, checkpoint?.epoch ?? startEpoch);

  // From "done" on, the peer counts on these commits, whether or not its own "done" arrives.
  await updatePeer(station, peerId, { checkpoint: checkpoint && { ...checkpoint, reached } });
  const done = await channel.swap(doneSchema, { merged: received });
  const tally = { sent: done.merged, received, setAside };
  await updatePeer(station, peerId, {
    checkpoint: { epoch, reached, merged, sent: merged === sent + 1 ? merged : sent },
    lastSync: { ...tally, at: env.now().toISOString() },
    failure: undefined,
  });
  return tally;
}
