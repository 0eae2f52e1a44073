import { makeBackup, rescueBackup, type MadeBackup, type PictureGaps } from '@/lib/actions/backup';
import { planGoingBack, planRestore, restore, type RestorePlan } from '@/lib/actions/backup-restore';
import { checkManager } from '@/lib/actions/desk';
import { openDisk } from '@/lib/device/disk';
import { pickFile } from '@/lib/device/pick-file';
import type { PickedFile } from '@/lib/device/pick-file-types';
import { saveFile, shareFile } from '@/lib/device/save-file';
import type { OnProgress } from '@/lib/storage/store-types';
import { useJobProgress, useLastBackup, type LastBackup } from '@/lib/stores/backup-store';
import { currentActor } from './use-action';
import { useSelected } from './use-books';
import { useStore } from './use-store';

const PAINT_EVERY_MS = 100;

/** Lets the screen paint, at the start and then now and again, while the job keeps the thread busy. */
async function trackProgress(): Promise<OnProgress> {
  let paintedAt = 0;
  const onProgress: OnProgress = async (done) => {
    if (Date.now() - paintedAt < PAINT_EVERY_MS) return;
    useJobProgress.setState({ done });
    await new Promise((resolve) => setTimeout(resolve, 0));
    paintedAt = Date.now();
  };
  await onProgress(0);
  return onProgress;
}

/** Undefined if the user cancels. */
async function deliver({ file, ...gaps }: MadeBackup, how: LastBackup['how']): Promise<PictureGaps | undefined> {
  if (how === 'shared') await shareFile(file);
  else if (!(await saveFile(file))) return undefined;
  useLastBackup.setState({ last: { at: currentActor().now, how } });
  return gaps;
}

export function useBackUp(): (how: LastBackup['how']) => Promise<PictureGaps | undefined> {
  const store = useStore();
  return async (how) => deliver(await makeBackup(store, currentActor(), await trackProgress()), how);
}

/** Needs no provider and no open store. */
export async function backUpFromFiles(how: LastBackup['how']): Promise<PictureGaps | undefined> {
  return deliver(await rescueBackup(await openDisk(), currentActor(), await trackProgress()), how);
}

interface Restorer {
  chooseFile(): Promise<PickedFile | undefined>;
  plan(file: PickedFile): Promise<RestorePlan>;
  planGoingBack(): Promise<RestorePlan>;
  run(plan: RestorePlan): Promise<void>;
}

export function useRestorer(): Restorer {
  const store = useStore();
  return {
    async chooseFile() {
      checkManager({ books: store.books, staffId: currentActor().staffId });
      // Any type, since a backup that came by mail or chat is often no longer labelled as JSON.
      return pickFile('*/*');
    },
    plan: async (file) => planRestore(store, currentActor(), file, await trackProgress()),
    planGoingBack: () => trackProgress().then(() => planGoingBack(store, currentActor())),
    run: async (plan) => restore(store, currentActor(), plan, await trackProgress()),
  };
}

export function useSafetyCopyAt(): string | undefined {
  const store = useStore();
  return useSelected(() => store.safetyCopyAt);
}
