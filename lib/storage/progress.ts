import type { OnProgress } from './store-types';

/** For one stage of a job, which takes its progress from `from` to `to`. */
export function partOf(onProgress: OnProgress | undefined, from: number, to: number): OnProgress | undefined {
  return onProgress && ((done) => onProgress(from + done * (to - from)));
}

/** Hands the thread back to the screen and to timers. */
export const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Pauses a job whenever it has held the thread for that long. */
export function pauseEvery(turnMs: number, beforePause?: (done: number) => void): OnProgress {
  let resumedAt = performance.now();
  return async (done) => {
    if (performance.now() - resumedAt < turnMs) return;
    beforePause?.(done);
    await pause();
    resumedAt = performance.now();
  };
}
