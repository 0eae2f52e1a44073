import type { OnProgress } from './store-types';

/** For one stage of a job, which takes its progress from `from` to `to`. */
export function partOf(onProgress: OnProgress | undefined, from: number, to: number): OnProgress | undefined {
  return onProgress && ((done) => onProgress(from + done * (to - from)));
}
