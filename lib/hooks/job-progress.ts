import type { OnProgress } from '@/lib/storage/store-types';
import { useJobProgress } from '@/lib/stores/backup-store';

const PAINT_EVERY_MS = 100;

/** Hands the thread back to the screen whenever a job has held it for that long. */
export function pauseEvery(turnMs: number, beforePause?: (done: number) => void): OnProgress {
  let resumedAt = -Infinity;
  return async (done) => {
    if (performance.now() - resumedAt < turnMs) return;
    beforePause?.(done);
    await new Promise((resolve) => setTimeout(resolve, 0));
    resumedAt = performance.now();
  };
}

/** For a job that the user waits for. Lets its bar paint, at the start and then now and again. */
export async function trackProgress(): Promise<OnProgress> {
  const onProgress = pauseEvery(PAINT_EVERY_MS, (done) => useJobProgress.setState({ done }));
  await onProgress(0);
  return onProgress;
}
