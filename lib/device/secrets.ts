import { WHEN_UNLOCKED_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Short values in the system's keychain. A name has only letters, digits, dots, dashes and underscores. */
export interface Secrets {
  get(name: string): Promise<string | undefined>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export const secrets: Secrets = {
  get: async (name) => (await getItemAsync(name)) ?? undefined,
  set: (name, value) => setItemAsync(name, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  remove: (name) => deleteItemAsync(name),
};
