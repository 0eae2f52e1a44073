import type { FoundDevice, Peer, Station } from './station';

const secretName = (deviceId: string): string => `peer.${deviceId}`;

type HasPeers = Pick<Station, 'peers'>;

export const findPeer = ({ peers }: HasPeers, deviceId: string): Peer | undefined =>
  peers.all().find((peer) => peer.deviceId === deviceId);

const othersThan = ({ peers }: Station, deviceId: string): Peer[] =>
  peers.all().filter((peer) => peer.deviceId !== deviceId);

/** A secret can outlive a reinstall on iOS, so it counts only for a device that is on the list. */
export const secretOf = async (station: Station, deviceId: string): Promise<string | undefined> =>
  findPeer(station, deviceId) && station.secrets.get(secretName(deviceId));

export async function addPeer(station: Station, device: FoundDevice, secret: string): Promise<void> {
  await station.secrets.set(secretName(device.deviceId), secret);
  await station.peers.save([...othersThan(station, device.deviceId), device]);
}

/** Does nothing to a peer that has been removed meanwhile. */
export function updatePeer({ peers }: HasPeers, deviceId: string, changes: Partial<Peer>): Promise<void> {
  return peers.save(peers.all().map((peer) => (peer.deviceId === deviceId ? { ...peer, ...changes } : peer)));
}

/** Somebody has read that the peer's clock differs. */
export function markClockTold(station: HasPeers, deviceId: string): Promise<void> {
  const clock = findPeer(station, deviceId)?.clock;
  return updatePeer(station, deviceId, { clock: clock && { ...clock, isTold: true } });
}

export async function forgetPeer(station: Station, deviceId: string): Promise<void> {
  await station.peers.save(othersThan(station, deviceId));
  station.inboxes.delete(deviceId);
  await station.secrets.remove(secretName(deviceId));
}

/**
 * Call it at launch. A power cut can take back commits that a peer counts on, and their numbers would be used
 * again. Without a checkpoint, the next sync compares everything.
 */
export async function dropLostCheckpoints(station: Station): Promise<void> {
  const { seq } = station.store;
  for (const { deviceId, checkpoint } of station.peers.all()) {
    if (checkpoint && checkpoint.reached > seq) await updatePeer(station, deviceId, { checkpoint: undefined });
  }
}
