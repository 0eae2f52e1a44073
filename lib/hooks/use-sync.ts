import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { issuePairCode, removePeer, searchForDevices, setAutomatic, syncWith } from '@/lib/actions/sync';
import { watchOnline, wifiAddress } from '@/lib/device/network';
import { neighboursOf } from '@/lib/domain/sync/addresses';
import { useAnswering, usePeers } from '@/lib/stores/sync-store';
import { listen } from '@/lib/sync/answer';
import type { Target } from '@/lib/sync/call';
import { keepInStep } from '@/lib/sync/keeper';
import { dropLostCheckpoints } from '@/lib/sync/peers';
import type { FoundDevice, Station, Tally } from '@/lib/sync/station';
import { useHasFeature } from './use-access';
import { currentActor } from './use-action';
import { useStation } from './use-station';

/** Runs something whenever the app is in front, since iOS takes a suspended app's sockets away. */
function whileInFront(start: () => () => void): () => void {
  let stop: (() => void) | undefined = start();
  const waking = AppState.addEventListener('change', (state) => {
    stop = state === 'background' ? void stop?.() : (stop ?? start());
  });
  return () => {
    waking.remove();
    stop?.();
  };
}

function startAnswering(station: Station): () => void {
  setListening(station, true);
  return () => setListening(station, false);
}

function startCalling(station: Station): () => void {
  const keeper = keepInStep(station, () => wifiAddress().then((wifi) => (wifi ? neighboursOf(wifi) : [])));
  let ownAddress: string | undefined;
  const stopWatching = watchOnline(async () => {
    // Android also reports each change in the signal's strength.
    const address = (await wifiAddress())?.address;
    if (address && address !== ownAddress) keeper.catchUp();
    ownAddress = address;
  });
  return () => {
    stopWatching();
    keeper.stop();
  };
}

/** Answers and calls other devices, whoever is signed in. With nobody to answer, no port is open. */
export function useSyncListener(hasProperty: boolean): void {
  const station = useStation();
  const isAllowed = useHasFeature('sync') && hasProperty;
  const hasPeers = usePeers(({ peers }) => peers.length > 0);
  const isInviting = useAnswering(({ pairCode }) => pairCode !== undefined);
  const answers = isAllowed && (hasPeers || isInviting);
  const calls = usePeers(({ isAutomatic }) => isAutomatic) && answers;
  useEffect(() => void dropLostCheckpoints(station), [station]);
  useEffect(() => (answers ? whileInFront(() => startAnswering(station)) : undefined), [station, answers]);
  useEffect(() => (calls ? whileInFront(() => startCalling(station)) : undefined), [station, calls]);
}

let listening: Promise<(() => void) | undefined> = Promise.resolve(undefined);

/** In turn, since the port can't be opened again until it has been closed. */
function setListening(station: Station, isOn: boolean): void {
  listening = listening.then(async (stop) => {
    if (!isOn) return void stop?.();
    const started = stop ?? (await listen(station).catch(() => undefined));
    useAnswering.setState({ cannotListen: !started });
    return started;
  });
}

/** A first sync can outlast the screen's timeout, and a locked phone drops its connections. */
const useScreenOn = (): void => useKeepAwake(undefined, { suppressDeactivateWarnings: true });

/** A code that works once, and only while it is shown. A new one follows it. */
export function usePairCode(): string | undefined {
  useScreenOn();
  const station = useStation();
  const code = useAnswering(({ pairCode }) => pairCode);
  useEffect(() => {
    const renew = (): void => {
      if (!station.pairCode.current()) useAnswering.setState({ pairCode: issuePairCode(station, currentActor()) });
    };
    renew();
    const stopRenewing = useAnswering.subscribe(renew);
    return () => {
      stopRenewing();
      station.pairCode.spend();
    };
  }, [station]);
  return code;
}

/** Undefined off Wi-Fi. */
export function useOwnAddress(): string | undefined {
  const [address, setAddress] = useState<string>();
  useEffect(() => watchOnline(async () => setAddress((await wifiAddress())?.address)), []);
  return address;
}

export function useSyncWith(): { isSyncing: boolean; syncWith(target: Target): Promise<Tally> } {
  useScreenOn();
  const station = useStation();
  const [isSyncing, setIsSyncing] = useState(false);
  return {
    isSyncing,
    syncWith(target) {
      setIsSyncing(true);
      return syncWith(station, currentActor(), target).finally(() => setIsSyncing(false));
    },
  };
}

export function useSetAutomatic(): (isOn: boolean) => Promise<void> {
  const station = useStation();
  return (isOn) => setAutomatic(station, currentActor(), isOn);
}

export function useRemovePeer(): (deviceId: string) => Promise<void> {
  const station = useStation();
  return (deviceId) => removePeer(station, currentActor(), deviceId);
}

interface DeviceSearch {
  state: 'idle' | 'offWifi' | 'searching' | 'ended';
  found: FoundDevice[];
  start(): Promise<void>;
  stop(): void;
}

export function useDeviceSearch(): DeviceSearch {
  const station = useStation();
  const [state, setState] = useState<DeviceSearch['state']>('idle');
  const [found, setFound] = useState<FoundDevice[]>([]);
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);
  return {
    state,
    found,
    stop: () => running.current?.abort(),
    async start() {
      const wifi = await wifiAddress();
      if (!wifi) return setState('offWifi');
      running.current?.abort();
      const { signal } = (running.current = new AbortController());
      const onFound = (device: FoundDevice): void => setFound((before) => [...before, device]);
      setFound([]);
      setState('searching');
      await searchForDevices(station, currentActor(), { addresses: neighboursOf(wifi), onFound, signal }).finally(
        () => running.current?.signal === signal && setState('ended'),
      );
    },
  };
}
