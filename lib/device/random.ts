import { getRandomValues } from 'expo-crypto';
import { v4 as uuidFromBytes } from 'uuid';

// Not getRandomBytes, which falls back to Math.random in development.
export const randomBytes = (length: number): Uint8Array => getRandomValues(new Uint8Array(length));

// Not randomUUID, which a browser offers only on https and localhost.
export const newId = (): string => uuidFromBytes({ random: randomBytes(16) });
