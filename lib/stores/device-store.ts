import { newId } from '@/lib/device/random';
import { persistedStore } from './persisted';

/** This device's own identity, which a restore leaves as it is. */
export const useDevice = persistedStore('device', () => ({
  deviceId: newId(),
  /** Once a device has paired, its invoice numbers carry its suffix for good. */
  hasPaired: false,
}));
