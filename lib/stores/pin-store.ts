import { create } from 'zustand';
import { WrongSecret, waitAfter } from '@/lib/domain/staff/pins';
import type { Staff } from '@/lib/domain/records/staff';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { persistedStore } from './persisted';

/** Kept outside the books, so that whatever takes the last manager out of them leaves a way back in. */
export const useRememberedManagers = persistedStore<{ managers: Staff[] }>('managers', () => ({ managers: [] }));

export interface IssuedCode {
  staffId: string;
  name: string;
  code: string;
}

/** A recovery code that its manager has yet to write down. */
export const useNewRecoveryCode = create<{ issued?: IssuedCode }>()(() => ({}));

export const forgetRecoveryCode = (): void => useNewRecoveryCode.setState({ issued: undefined });

/** By the hash that was tried, so that a new PIN starts afresh and signing in as somebody else resets nothing. */
const wrongTries = persistedStore<{ counts: Record<string, number> }>('wrong-tries', () => ({ counts: {} }));

// Waits run on the app's own stopwatch, which setting the device's clock does not move. A restart begins them again.
const launchedAt = performance.now();
const lastWrongAt = new Map<string, number>();

function checkWaitOver(hash: string, count: number, field: string): void {
  if (waitAfter(count) === 0) return;
  const seconds = Math.ceil(((lastWrongAt.get(hash) ?? launchedAt) + waitAfter(count) - performance.now()) / 1000);
  if (seconds > 60)
    throw new Refusal('staff.refused.waitMinutes', { field, values: { count: Math.ceil(seconds / 60) } });
  if (seconds > 0) throw new Refusal('staff.refused.waitSeconds', { field, values: { count: seconds } });
}

/** Runs a try at a hash, unless earlier wrong ones still make it wait. The wait is told beside `field`. */
export async function limitTries<Result>(hash: string, field: string, attempt: () => Promise<Result>): Promise<Result> {
  const { [hash]: count = 0, ...others } = wrongTries.getState().counts;
  checkWaitOver(hash, count, field);
  try {
    const result = await attempt();
    if (count > 0) wrongTries.setState({ counts: others });
    return result;
  } catch (error) {
    if (error instanceof WrongSecret) {
      lastWrongAt.set(hash, performance.now());
      // A persisted store's setState gives its write. The answer waits for it, or closing the app would drop the try.
      await wrongTries.setState({ counts: { ...others, [hash]: count + 1 } });
    }
    throw error;
  }
}
