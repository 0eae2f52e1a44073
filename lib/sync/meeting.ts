import { findProperty } from '@/lib/domain/books/property';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { MessageKey } from '@/lib/i18n/keys';
import type { Channel } from './channel';
import { exchange } from './exchange';
import type { Frames } from './frames';
import { clockAfter } from './health';
import { checkSameProperty } from './incoming';
import { LIMITS, PROTOCOL_VERSION, decode, encode, greetingSchema, introSchema } from './messages';
import type { Greeting, Intro } from './messages';
import { addPeer, findPeer, updatePeer } from './peers';
import { mendStamps } from './restamp';
import type { Checkpoint, FoundDevice, Station, Tally } from './station';

export function greet(
  frames: Frames,
  { deviceId, name }: Station,
  offer?: Pick<Greeting, 'key' | 'pairing'>,
): Greeting {
  // Through the schema, so that both sides derive their keys from the very same text.
  const greeting = greetingSchema.parse({ version: PROTOCOL_VERSION, deviceId, name, ...offer });
  frames.send(encode(greeting));
  return greeting;
}

export const hearGreeting = async (frames: Frames): Promise<Greeting> =>
  decode(greetingSchema, await frames.receive(LIMITS.stranger));

export function checkVersion({ version }: Greeting): void {
  if (version > PROTOCOL_VERSION) throw new Refusal('sync.failed.newer');
  if (version < PROTOCOL_VERSION) throw new Refusal('sync.failed.older');
}

interface Meeting {
  channel: Channel;
  device: FoundDevice;
  pairing: boolean;
  /** What the other device's clock said just now. */
  theirNow: number;
}

/** A restore or a repair begins a new epoch, in which the books may lack what the peer once sent. */
function checkpointFor(station: Station, { device, pairing }: Meeting): Checkpoint | undefined {
  const checkpoint = findPeer(station, device.deviceId)?.checkpoint;
  return !pairing && checkpoint?.epoch === station.store.epoch ? checkpoint : undefined;
}

/** A device takes part in one sync at a time. */
function inTurn(station: Station, channel: Channel, work: () => Promise<Tally>): Promise<Tally> {
  const result = channel.during(Promise.resolve(station.queue)).then(work);
  const leave = (): void => void (station.queue === queue && (station.queue = undefined));
  const queue: Promise<void> = (station.queue = result.then(leave, leave));
  return result;
}

async function introduceAndExchange(station: Station, meeting: Meeting, heard: Intro | undefined): Promise<Tally> {
  const { channel, device, pairing } = meeting;
  const peerId = device.deviceId;
  // It may have been removed while it waited for its turn.
  if (!pairing && !findPeer(station, peerId)) throw new Refusal('sync.failed.notPaired');
  const { books, epoch } = station.store;
  const property = findProperty(books);
  const checkpoint = checkpointFor(station, meeting);
  await channel.send(introSchema.parse({ property, epoch, hasCheckpoint: checkpoint !== undefined }));
  const theirs = heard ?? (await channel.receive(introSchema));
  checkSameProperty(property, theirs.property);
  await (pairing ? addPeer(station, device, channel.nextSecret) : updatePeer(station, peerId, device));
  const epochs = { own: epoch, theirs: theirs.epoch };
  return exchange(channel, station, { peerId, epochs, checkpoint: theirs.hasCheckpoint ? checkpoint : undefined });
}

/** Both devices run this once each has proved itself. */
export async function meet(station: Station, meeting: Meeting): Promise<Tally> {
  const { deviceId } = meeting.device;
  const aheadMs = meeting.theirNow - station.env.now().getTime();
  // The lower id always takes its turn first, so devices that call one another at once never wait in a ring.
  const heard = deviceId < station.deviceId ? await meeting.channel.receive(introSchema) : undefined;
  return inTurn(station, meeting.channel, async () => {
    if (!clockAfter(undefined, aheadMs)) await mendStamps(station);
    const tally = await introduceAndExchange(station, meeting, heard);
    await updatePeer(station, deviceId, {
      lastSync: { ...tally, at: station.env.now().toISOString() },
      failure: undefined,
      // Only after a whole sync: a hello that waited in a suspended app would pass for a slow clock.
      clock: clockAfter(findPeer(station, deviceId)?.clock, aheadMs),
    });
    return tally;
  });
}

export const failureOf = (error: unknown): MessageKey => (error instanceof Refusal ? error.key : 'sync.failed.other');

/** Keeps a failure as the peer's last result, unless another sync with it has succeeded meanwhile. */
export async function notingFailure(station: Station, deviceId: string, work: () => Promise<Tally>): Promise<Tally> {
  const lastSync = findPeer(station, deviceId)?.lastSync;
  try {
    return await work();
  } catch (error) {
    const latest = findPeer(station, deviceId)?.lastSync;
    const failure = { key: failureOf(error), at: station.env.now().toISOString() };
    if (!latest || latest === lastSync) await updatePeer(station, deviceId, { failure });
    throw error;
  }
}
