import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { openDisk } from '@/lib/device/disk';
import { newId } from '@/lib/device/random';
import { openStore } from '@/lib/storage/store';
import type { Store } from '@/lib/storage/store-types';
import '@/lib/stores/all-settings';
import { settingsLoaded } from '@/lib/stores/persisted';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The data is on the device: nothing waits for a network, goes stale by itself or gains from a retry.
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false },
    mutations: { networkMode: 'always' },
  },
});

async function openAppStore(): Promise<Store> {
  const [store] = await Promise.all([
    openDisk().then((disk) => openStore(disk, { now: () => new Date(), newId })),
    settingsLoaded(),
  ]);
  return store;
}

/** Opens the store once for the life of the app. */
export function useOpenedStore(): UseQueryResult<Store> {
  return useQuery({ queryKey: ['store'], queryFn: openAppStore, gcTime: Infinity });
}

export const StoreContext = createContext<Store | undefined>(undefined);

export function useStore(): Store {
  const store = useContext(StoreContext);
  if (!store) throw new Error('The store is not open yet.');
  return store;
}

export function useBackgroundFold(): void {
  const store = useStore();
  useEffect(() => {
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && store.foldIfDue());
    return () => leaving.remove();
  }, [store]);
}
