import { rehearse, type Action } from '@/lib/actions/desk';
import { shareFile } from '@/lib/device/save-file';
import type { OutgoingFile } from '@/lib/device/save-file-types';
import type { Words } from '@/lib/documents/wording';
import { currentActor } from './use-action';
import { useWords } from './use-property';
import { useStore } from './use-store';

/** Shares the file that an action makes, in the user's language. Nothing is written to the books. */
export function useCsvExport<Input>(
  action: Action<Input & { words: Words }, OutgoingFile>,
): (input: Input) => Promise<void> {
  const store = useStore();
  const words = useWords();
  return async (input) =>
    shareFile(await store.read((books) => rehearse(books, currentActor(), action, { ...input, words }).result));
}
