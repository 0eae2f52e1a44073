import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { toInstant, type Instant } from './calendar';

const MOST_BEHIND_MS = millisecondsInHour;
const MOST_IDLE_MS = 60 * millisecondsInDay;

/** Why a clock may be wrong, going by what it said at the last save. */
export function clockDoubt(lastSave: Instant, now: Instant): 'behind' | 'ahead' | undefined {
  const passed = Date.parse(now) - Date.parse(lastSave);
  if (passed < -MOST_BEHIND_MS) return 'behind';
  return passed > MOST_IDLE_MS ? 'ahead' : undefined;
}

/** What is dated after this was saved on a wrong clock, and not just on one that runs a little fast. */
export const startOfFuture = (now: Instant): Instant => toInstant(Date.parse(now) + MOST_BEHIND_MS);
