import { call } from './call';
import { failureOf } from './meeting';
import { findPeer } from './peers';
import { search } from './search';
import type { Peer, Station } from './station';

/** In milliseconds. A pair is the first wait, which doubles each time, and the longest. */
const PACE = {
  /** Lets the screen show a save first, and gathers saves that come together. */
  afterChange: 300,
  whenQuiet: 60_000,
  retries: { first: 2000, longest: 120_000 },
  searches: { first: 60_000, longest: 1_800_000 },
};

const backOff = ({ first, longest }: typeof PACE.retries, times: number): number =>
  Math.min(longest, first * 2 ** times);

type Timer = ReturnType<typeof setTimeout>;

interface Link {
  failures: number;
  retry?: Timer;
  isCalling?: boolean;
  /** A call that was asked for during this one, perhaps at an address that a search found. */
  next?: { foundAt?: string };
}

interface Keeper {
  /** Calls every peer afresh, as after a change of network. */
  catchUp(): void;
  stop(): void;
}

/** Syncs with every peer now, after each change and once in a while. `neighbours` says where a lost one may be. */
export function keepInStep(station: Station, neighbours: () => Promise<string[]>): Keeper {
  const { store, peers } = station;
  const running = new AbortController();
  const { signal } = running;
  const links = new Map<string, Link>();
  const searches = { times: 0, notBefore: 0 };
  let soon: Timer | undefined;

  async function lookForPeers(): Promise<void> {
    if (performance.now() < searches.notBefore) return;
    searches.notBefore = performance.now() + backOff(PACE.searches, searches.times++);
    await search(station, {
      addresses: await neighbours(),
      signal,
      onFound: ({ deviceId, address }) => findPeer(station, deviceId)?.failure && reach(deviceId, address),
    });
  }

  async function reach(deviceId: string, foundAt?: string): Promise<void> {
    const peer = findPeer(station, deviceId);
    if (!peer || signal.aborted) return void links.delete(deviceId);
    const link = links.get(deviceId) ?? { failures: 0 };
    links.set(deviceId, link);
    if (link.isCalling) return void (link.next = { foundAt: foundAt ?? link.next?.foundAt });

    clearTimeout(link.retry);
    link.isCalling = true;
    try {
      await call(station, { deviceId, address: foundAt ?? peer.address, isAutomatic: true });
      link.failures = 0;
      if (!peers.all().some(({ failure }) => failure)) searches.times = 0;
    } catch (error) {
      if (signal.aborted) return;
      link.retry = setTimeout(() => reach(deviceId), backOff(PACE.retries, link.failures++));
      // A search that fails leaves the peer out of touch, which the board already says.
      if (failureOf(error) === 'sync.failed.unreachable') lookForPeers().catch(() => undefined);
    }
    const { next } = link;
    Object.assign(link, { isCalling: false, next: undefined });
    if (next) await reach(deviceId, next.foundAt);
  }

  function reachAll(isDue: (peer: Peer) => boolean): void {
    for (const peer of peers.all()) if (isDue(peer)) void reach(peer.deviceId);
  }

  const reachSoon = (isDue: (peer: Peer) => boolean): Timer =>
    setTimeout(() => {
      soon = undefined;
      reachAll(isDue);
    }, PACE.afterChange);

  function catchUp(): void {
    Object.assign(searches, { times: 0, notBefore: 0 });
    for (const link of links.values()) link.failures = 0;
    clearTimeout(soon);
    soon = reachSoon(() => true);
  }

  // A change is worth one try even at a peer that has not been answering.
  const isBehind = ({ checkpoint }: Peer): boolean => checkpoint?.epoch !== store.epoch || checkpoint.sent < store.seq;
  const unsubscribe = store.subscribe(() => (soon ??= reachSoon(isBehind)));
  const rounds = setInterval(() => reachAll(({ deviceId }) => !links.get(deviceId)?.failures), PACE.whenQuiet);
  catchUp();
  return {
    catchUp,
    stop() {
      running.abort();
      unsubscribe();
      clearInterval(rounds);
      clearTimeout(soon);
      for (const { retry } of links.values()) clearTimeout(retry);
    },
  };
}
