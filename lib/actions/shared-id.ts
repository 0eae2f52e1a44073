import { v5 as uuidFromName } from 'uuid';

const ID_NAMESPACE = '5d0f6a0e-8b1c-4c57-9a44-2f6f1f0c7b31';

/** The id that every desk gives to the same thing, so that syncing leaves one record of it. */
export const sharedId = (...parts: string[]): string => uuidFromName(JSON.stringify(parts), ID_NAMESPACE);
