import { plainCode } from '@/lib/domain/text/codes';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { newKeyPair, openChannel, strangerKey } from './channel';
import { framesOver } from './frames';
import { checkVersion, greet, hearGreeting, introduce, noteFailure, whileBusy } from './meeting';
import { introSchema } from './messages';
import { secretOf } from './peers';
import type { Station, Tally } from './station';

const CONNECT_MS = 5000;

/** A device that shows a pair code, or one that is paired already. */
export type Target = { address: string } & ({ code: string } | { deviceId: string });

async function converse(station: Station, target: Target): Promise<Tally> {
  const { address } = target;
  const pairing = 'code' in target;
  const connection = await station.sockets.connect(address, CONNECT_MS);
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

    const channel = openChannel(frames, { side: 'caller', caller, answerer, privateKey, secret });
    const goOn = introduce(station, { channel, pairing, device: { deviceId, name, address } });
    return await goOn(await channel.receive(introSchema));
  } finally {
    connection.close();
  }
}

/** Syncs both ways with another device, after pairing if the target has a code. */
export function call(station: Station, target: Target): Promise<Tally> {
  return whileBusy(station, () => {
    const synced = converse(station, target);
    return 'deviceId' in target ? synced.catch((error) => noteFailure(station, target.deviceId, error)) : synced;
  });
}
