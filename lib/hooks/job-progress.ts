import { pause, pauseEvery } from '@/lib/storage/progress';
import type { OnProgress } from '@/lib/storage/store-types';
import { useJobProgress } from '@/lib/stores/backup-store';

const PAINT_EVERY_MS = 100;

/** For a job that the user waits for. Lets its bar paint, at the start and then now and again. */
export async function trackProgress(): Promise<OnProgress> {
  const show = (done: number): void => useJobProgress.setState({ done });
  show(0);
  await pause();
  return pauseEvery(PAINT_EVERY_MS, show);
}
