import type { Connection } from '@/lib/device/sockets-types';
import { plainCode } from '@/lib/domain/text/codes';
import { newKeyPair, openChannel } from './channel';
import { framesOver } from './frames';
import { greet, hearGreeting, meet, notingFailure } from './meeting';
import { PROTOCOL_VERSION, helloSchema, type Greeting } from './messages';
import { secretOf } from './peers';
import type { Station } from './station';

function shownCode({ pairCode }: Station): string | undefined {
  const code = pairCode.current();
  return code && plainCode(code);
}

async function secretFor(station: Station, caller: Greeting): Promise<string | undefined> {
  if (!caller.key || caller.version !== PROTOCOL_VERSION) return undefined;
  return caller.pairing ? shownCode(station) : secretOf(station, caller.deviceId);
}

async function answer(station: Station, connection: Connection): Promise<void> {
  const frames = framesOver(connection, station.patienceMs);
  const caller = await hearGreeting(frames);
  const secret = await secretFor(station, caller);
  if (!secret) return void greet(frames, station);

  const { privateKey, key } = newKeyPair(station.env.randomBytes);
  const answerer = greet(frames, station, { key });
  const channel = await openChannel(station, frames, { side: 'answerer', caller, answerer, privateKey, secret });
  const theirs = await channel.receive(helloSchema).catch(() => undefined);
  const { deviceId, name, pairing = false } = caller;
  // The caller proves itself first. A stranger gets an empty frame, which tells nothing about the secret.
  if (!theirs || (pairing && shownCode(station) !== secret)) return frames.send(new Uint8Array());

  if (pairing) station.pairCode.spend();
  const declines = theirs.isAutomatic && !station.automatic.isOn();
  await channel.send({ now: station.env.now().getTime(), declines });
  if (declines) return;
  const device = { deviceId, name, address: connection.address };
  await notingFailure(station, deviceId, () => meet(station, { channel, pairing, device, theirNow: theirs.now }));
}

/** Answers other devices until the function that it gives is called. */
export function listen(station: Station): Promise<() => void> {
  return station.sockets.listen((connection) => {
    // A peer's failure is on its row in the list, and a stranger's is of no interest.
    void answer(station, connection)
      .catch(() => undefined)
      .finally(connection.close);
  });
}
