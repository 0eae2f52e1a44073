import { pauseEvery } from '@/lib/storage/progress';
import type { OnProgress } from '@/lib/storage/store-types';

const SLICE_MS = 12;
const ITEMS_PER_STEP = 100;

/** For a long job to call between its steps. In the pauses a tap gets through, and so does the word to the peer. */
export const takingPauses = (): OnProgress => pauseEvery(SLICE_MS);

/** Repeats a short step until it says that all is done. */
export async function inSlices(step: () => boolean): Promise<void> {
  const pauseIfDue = takingPauses();
  while (!step()) await pauseIfDue(0);
}

export function eachInSlices<Item>(items: Item[], visit: (item: Item) => void): Promise<void> {
  let done = 0;
  return inSlices(() => {
    items.slice(done, (done += ITEMS_PER_STEP)).forEach(visit);
    return done >= items.length;
  });
}
