import { plainCode } from '@/lib/domain/text/codes';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { newKeyPair, openChannel, strangerKey } from './channel';
import { framesOver } from './frames';
import { checkVersion, failureOf, greet, hearGreeting, meet, notingFailure } from './meeting';
import { helloSchema } from './messages';
import { secretOf } from './peers';
import type { Station, Tally } from './station';

const CONNECT_MS = { asked: 5000, automatic: 2000 };

/** A device that shows a pair code, or one that is paired already. */
export type Target = { address: string; isAutomatic?: boolean } & ({ code: string } | { deviceId: string });

async function converse(station: Station, target: Target): Promise<Tally> {
  const { address, isAutomatic } = target;
  const pairing = 'code' in target;
  const connection = await station.sockets.connect(address, isAutomatic ? CONNECT_MS.automatic : CONNECT_MS.asked);
  if (!connection) throw new Refusal('sync.failed.unreachable');
  try {
    const frames = framesOver(connection, station.patienceMs);
    const { privateKey, key } = newKeyPair(station.env.randomBytes);
    const caller = greet(frames, station, { key, pairing });
    const answerer = await hearGreeting(frames);
    const { deviceId, name } = answerer;
    if (deviceId === station.deviceId) throw new Refusal('sync.failed.ownAddress');
    if (!pairing && deviceId !== target.deviceId) throw new Refusal('sync.failed.unreachable');
    checkVersion(answerer);
    const secret = pairing ? plainCode(target.code) : await secretOf(station, deviceId);
    if (!answerer.key || !secret) throw new Refusal(strangerKey(caller));

    const channel = await openChannel(station, frames, { side: 'caller', caller, answerer, privateKey, secret });
    const theirs = await channel.swap(helloSchema, { now: station.env.now().getTime(), isAutomatic });
    if (theirs.declines) throw new Refusal('sync.failed.declined');
    return await meet(station, { channel, pairing, device: { deviceId, name, address }, theirNow: theirs.now });
  } finally {
    connection.close();
  }
}

/** Syncs both ways with another device, after pairing if the target has a code. */
export async function call(station: Station, target: Target): Promise<Tally> {
  if ('deviceId' in target) return notingFailure(station, target.deviceId, () => converse(station, target));
  try {
    return await converse(station, target);
  } catch (error) {
    // A first sync that was cut has spent its code, and left a secret to go on with.
    const begun = station.peers.all().find(({ address, lastSync }) => address === target.address && !lastSync);
    if (!begun || failureOf(error) !== 'sync.failed.wrongCode') throw error;
    return call(station, { address: begun.address, deviceId: begun.deviceId });
  }
}
