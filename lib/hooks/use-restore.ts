import { useQuery } from '@tanstack/react-query';
import { deleteSafetyCopy, planGoingBack, planRestore, restore, type RestorePlan } from '@/lib/actions/backup-restore';
import { checkManager } from '@/lib/actions/desk';
import { pickFile } from '@/lib/device/pick-file';
import type { PickedFile } from '@/lib/device/pick-file-types';
import type { SafetyCopy } from '@/lib/storage/store-types';
import { rememberPrinted } from '@/lib/stores/invoice-store';
import { trackProgress } from './job-progress';
import { currentActor } from './use-action';
import { useSelected } from './use-books';
import { useStore } from './use-store';

interface Restorer {
  chooseFile(): Promise<PickedFile | undefined>;
  plan(file: PickedFile): Promise<RestorePlan>;
  planGoingBack(copyId: number): Promise<RestorePlan>;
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
    planGoingBack: (copyId) => trackProgress().then(() => planGoingBack(store, currentActor(), copyId)),
    async run(plan) {
      // The numbers printed so far stay with the property that is about to be replaced.
      await rememberPrinted(store.books);
      await restore(store, currentActor(), plan, await trackProgress());
    },
  };
}

export function useSafetyCopies(): { copies: SafetyCopy[]; remove(copyId: number): Promise<void> } {
  const store = useStore();
  const epoch = useSelected(() => store.epoch);
  const { data, refetch } = useQuery({ queryKey: ['safety-copies', epoch], queryFn: store.safetyCopies, gcTime: 0 });
  return { copies: data ?? [], remove: (copyId) => deleteSafetyCopy(store, currentActor(), copyId).finally(refetch) };
}
