import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const loads: Promise<unknown>[] = [];

/** A small setting of this device, kept outside the books and their backups. */
export function persistedStore<State extends object>(
  name: string,
  initial: () => State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(initial, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
  // Written back at once, so that a value made on first launch is the same on the next.
  loads.push(Promise.resolve(store.persist.rehydrate()).then(() => store.setState({})));
  return store;
}

export async function settingsLoaded(): Promise<void> {
  await Promise.all(loads);
}
