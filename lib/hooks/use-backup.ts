import { PinNeeded, makeBackup, rescueBackup } from '@/lib/actions/backup';
import { openDiskAsItIs } from '@/lib/device/disk';
import { saveFile, shareFile } from '@/lib/device/save-file';
import { backupDue, isCopyOf } from '@/lib/domain/books/backup-due';
import { findProperty } from '@/lib/domain/books/property';
import type { Staff } from '@/lib/domain/records/staff';
import { checkProof } from '@/lib/domain/staff/pins';
import { useLastBackup, type LastBackup } from '@/lib/stores/backup-store';
import { settingsLoaded } from '@/lib/stores/persisted';
import { limitTries, useRememberedManagers } from '@/lib/stores/pin-store';
import { trackProgress } from './job-progress';
import { currentActor } from './use-action';
import { useSelected } from './use-books';
import { currentInstant } from './use-now';
import { useStore } from './use-store';

export interface Delivered {
  picturesUnreadable: number;
}

/** Gives undefined if the user cancels. */
export function useBackUp(): (how: LastBackup['how']) => Promise<Delivered | undefined> {
  const store = useStore();
  return async (how) => {
    const actor = currentActor();
    const propertyId = findProperty(store.books)?.id;
    const file = await makeBackup(store, actor, await trackProgress());
    if (how === 'shared') await shareFile(file);
    else if (!(await saveFile(file))) return undefined;
    useLastBackup.setState({ last: { at: actor.now, propertyId, how } });
    return file.content;
  };
}

interface ManagerPin {
  manager: Staff;
  pin: string;
}

/** Needs no provider and no open store. Where a PIN is needed first, it saves nothing and says whose would do. */
export async function backUpFromFiles(proof?: ManagerPin): Promise<Delivered | { managers: Staff[] } | undefined> {
  await settingsLoaded().catch(() => undefined);
  if (proof) await limitTries(proof.manager.pinHash, 'pin', async () => checkProof(proof.manager, proof));
  const actor = { ...currentActor(), approvedBy: proof?.manager.id };
  const remembered = useRememberedManagers.getState().managers;
  try {
    const file = await rescueBackup(await openDiskAsItIs(), actor, remembered, await trackProgress());
    return (await saveFile(file)) ? file.content : undefined;
  } catch (error) {
    if (error instanceof PinNeeded) return { managers: error.managers };
    throw error;
  }
}

/** Undefined until this device has backed up the property that is open. */
export function useOwnLastBackup(): LastBackup | undefined {
  const { last } = useLastBackup();
  return useSelected((books) => (last && isCopyOf(books, last) ? last : undefined));
}

export function useBackupDue(): ReturnType<typeof backupDue> {
  const { last } = useLastBackup();
  return useSelected((books) => backupDue(books, last, currentInstant()));
}
