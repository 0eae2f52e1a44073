import { findProperty } from '@/lib/domain/books/property';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { Channel } from './channel';
import { exchange } from './exchange';
import type { Frames } from './frames';
import { checkSameProperty } from './incoming';
import { LIMITS, PROTOCOL_VERSION, decode, encode, greetingSchema, introSchema } from './messages';
import type { Greeting, Intro } from './messages';
import { addPeer, findPeer, updatePeer } from './peers';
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
}

/** A restore or a repair begins a new epoch, in which the books may lack what the peer once sent. */
function checkpointFor(station: Station, { device, pairing }: Meeting): Checkpoint | undefined {
  const checkpoint = findPeer(station, device.deviceId)?.checkpoint;
  return !pairing && checkpoint?.epoch === station.store.epoch ? checkpoint : undefined;
}

/** Says what this device holds. Gives the function that goes on from the other's intro to the end of the sync. */
export function introduce(station: Station, meeting: Meeting, isBusy = false): (theirs: Intro) => Promise<Tally> {
  const { channel, device, pairing } = meeting;
  const property = findProperty(station.store.books);
  const checkpoint = checkpointFor(station, meeting);
  channel.send(introSchema.parse({ property, hasCheckpoint: checkpoint !== undefined, isBusy }));
  return async (theirs) => {
    if (theirs.isBusy) throw new Refusal('sync.failed.busy');
    checkSameProperty(property, theirs.property);
    await (pairing ? addPeer(station, device, channel.nextSecret) : updatePeer(station, device.deviceId, device));
    return exchange(channel, station, device.deviceId, theirs.hasCheckpoint ? checkpoint : undefined);
  };
}

/** A device takes part in one sync at a time. */
export async function whileBusy(station: Station, work: () => Promise<Tally>): Promise<Tally> {
  if (station.isBusy) throw new Refusal('sync.failed.busy');
  station.isBusy = true;
  return work().finally(() => (station.isBusy = false));
}

/** Keeps a failure as the peer's last result, and passes it on. */
export async function noteFailure(station: Station, deviceId: string, error: unknown): Promise<never> {
  const key = error instanceof Refusal ? error.key : 'sync.failed.other';
  await updatePeer(station, deviceId, { failure: { key, at: station.env.now().toISOString() } });
  throw error;
}
