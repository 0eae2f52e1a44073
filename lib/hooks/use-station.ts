import Constants from 'expo-constants';
import { cipherWith } from '@/lib/device/cipher';
import { newId, randomBytes } from '@/lib/device/random';
import { secrets } from '@/lib/device/secrets';
import { sockets } from '@/lib/device/sockets';
import { deviceSuffix } from '@/lib/domain/text/codes';
import type { Store } from '@/lib/storage/store-types';
import { useDevice } from '@/lib/stores/device-store';
import { peerList, useAnswering, usePeers } from '@/lib/stores/sync-store';
import type { Station } from '@/lib/sync/station';
import { useStore } from './use-store';

const PATIENCE_MS = 30_000;
const NAME_LENGTH = 40;

function createStation(store: Store): Station {
  const { deviceId } = useDevice.getState();
  return {
    deviceId,
    name: `${Constants.deviceName?.slice(0, NAME_LENGTH) ?? ''} ${deviceSuffix(deviceId)}`.trim(),
    store,
    env: { now: () => new Date(), newId, randomBytes },
    sockets,
    secrets,
    cipherWith,
    peers: peerList,
    pairCode: {
      current: () => useAnswering.getState().pairCode,
      spend: () => useAnswering.setState({ pairCode: undefined }),
    },
    patienceMs: PATIENCE_MS,
    automatic: {
      isOn: () => usePeers.getState().isAutomatic,
      set: async (isAutomatic) => usePeers.setState({ isAutomatic }),
    },
    inboxes: new Map(),
  };
}

const stations = new WeakMap<Store, Station>();

function stationOf(store: Store): Station {
  const station = stations.get(store) ?? createStation(store);
  stations.set(store, station);
  return station;
}

/** The same one for every caller, since it knows whether a sync is under way. */
export const useStation = (): Station => stationOf(useStore());
