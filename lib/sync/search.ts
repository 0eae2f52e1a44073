import { framesOver } from './frames';
import { greet, hearGreeting } from './meeting';
import type { FoundDevice, Station } from './station';

const ANSWER_MS = 3000;

async function deviceAt(station: Station, address: string): Promise<FoundDevice | undefined> {
  const connection = await station.sockets.connect(address, station.sockets.searchPace.timeoutMs);
  if (!connection) return undefined;
  const frames = framesOver(connection, Math.min(ANSWER_MS, station.patienceMs));
  greet(frames, station);
  const greeting = await hearGreeting(frames).catch(() => undefined);
  connection.close();
  return greeting && { deviceId: greeting.deviceId, name: greeting.name, address };
}

export interface Search {
  addresses: string[];
  onFound(device: FoundDevice): void;
  signal?: AbortSignal;
}

/** Asks each address for its name. Nothing that it answers is trusted until a sync proves it. */
export async function search(station: Station, { addresses, onFound, signal }: Search): Promise<void> {
  const waiting = [...addresses];
  const work = async (): Promise<void> => {
    for (let address = waiting.shift(); address && !signal?.aborted; address = waiting.shift()) {
      const device = await deviceAt(station, address);
      if (device && device.deviceId !== station.deviceId && !signal?.aborted) onFound(device);
    }
  };
  await Promise.all(Array.from({ length: station.sockets.searchPace.atOnce }, work));
}
