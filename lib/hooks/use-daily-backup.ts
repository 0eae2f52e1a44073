import { useEffect } from 'react';
import { AppState } from 'react-native';
import { backupOf } from '@/lib/actions/backup';
import { checkManager } from '@/lib/actions/desk';
import { keptFolders } from '@/lib/device/kept-folders';
import { clearOutbox } from '@/lib/device/save-file';
import { findProperty, propertyOf } from '@/lib/domain/books/property';
import { dayOf } from '@/lib/domain/time/calendar';
import { pauseEvery } from '@/lib/storage/progress';
import type { OnProgress, Store } from '@/lib/storage/store-types';
import { useDailyBackups, useLastBackup } from '@/lib/stores/backup-store';
import { describeError } from './describe-error';
import { trackProgress } from './job-progress';
import { currentActor } from './use-action';
import type { Delivered } from './use-backup';
import { currentInstant } from './use-now';
import { useStore } from './use-store';

const FILES_KEPT = 7;
/** Whoever opens the app has a guest waiting, so the backup lets them start first. */
const WAIT_MS = { afterOpening: 10_000, betweenChecks: 30 * 60_000 };
/** Short enough that a tap does not wait for the backup. */
const TURN_MS = 8;

/** Saves a backup, and only then deletes the property's oldest. Another property's files are left alone. */
async function backUpInto(folder: string, store: Store, onProgress: OnProgress): Promise<Delivered | undefined> {
  if (!keptFolders) return undefined;
  const made = { at: currentInstant(), propertyId: propertyOf(store.books).id };
  const file = await backupOf(store, { now: made.at }, onProgress);
  const uri = await keptFolders.save(folder, file);
  const files = [...useDailyBackups.getState().files.filter((each) => each.uri !== uri), { ...made, uri }];
  const old = files.filter(({ propertyId }) => propertyId === made.propertyId).slice(0, -FILES_KEPT);
  useDailyBackups.setState({ files: files.filter((each) => !old.includes(each)), failure: undefined });
  useLastBackup.setState({ last: { ...made, how: 'saved' } });
  // One file too many is no reason to call the backup failed.
  for (const each of old) await keptFolders.remove(each.uri).catch(() => undefined);
  return file.content;
}

async function backUpIfDue(store: Store): Promise<void> {
  const { folder, files } = useDailyBackups.getState();
  const property = findProperty(store.books);
  if (!folder || !property) return;
  const today = dayOf(currentInstant(), property.timeZone);
  if (files.some(({ at, propertyId }) => propertyId === property.id && dayOf(at, property.timeZone) === today)) return;
  await backUpInto(folder, store, pauseEvery(TURN_MS)).catch((error: unknown) => {
    useDailyBackups.setState({ failure: describeError(error).replace(/\.?$/, '.') });
  });
}

/** While the app is open, and whoever is signed in: makes the day's backup, and clears old shared files away. */
export function useBackupChores(): void {
  const store = useStore();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let chores = Promise.resolve();
    const wait = (ms: number): void => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        chores = chores
          .then(() => backUpIfDue(store))
          .then(clearOutbox)
          .catch(console.error);
        wait(WAIT_MS.betweenChecks);
      }, ms);
    };
    wait(WAIT_MS.afterOpening);
    const waking = AppState.addEventListener('change', (state) => state === 'active' && wait(WAIT_MS.afterOpening));
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [store]);
}

interface DailyBackup {
  isOn: boolean;
  failure: string | undefined;
  /** Asks for the folder and saves the first backup there. Undefined if the user cancels. */
  turnOn(): Promise<Delivered | undefined>;
  turnOff(): void;
}

/** Undefined where the system does not let a picked folder be kept. */
export function useDailyBackup(): DailyBackup | undefined {
  const store = useStore();
  const { folder, failure } = useDailyBackups();
  const checkRole = (): void => checkManager({ books: store.books, staffId: currentActor().staffId });
  return (
    keptFolders && {
      isOn: folder !== undefined,
      failure: folder && failure,
      async turnOn() {
        checkRole();
        const picked = await keptFolders?.pick();
        if (!picked) return undefined;
        const delivered = await backUpInto(picked, store, await trackProgress());
        useDailyBackups.setState({ folder: picked });
        return delivered;
      },
      turnOff() {
        checkRole();
        useDailyBackups.setState({ folder: undefined, files: [], failure: undefined });
      },
    }
  );
}
