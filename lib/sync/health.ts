import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Instant } from '@/lib/domain/time/calendar';
import type { Peer } from './station';

const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;
const QUIET_MS = { afterFailure: 2 * millisecondsInMinute, byHand: millisecondsInHour };

/** A difference is news once, and again only if it has changed. */
export function clockAfter(known: Peer['clock'], aheadMs: number): Peer['clock'] {
  if (Math.abs(aheadMs) <= CLOCK_TOLERANCE_MS) return undefined;
  return { aheadMs, isTold: known?.isTold === true && Math.abs(known.aheadMs - aheadMs) <= CLOCK_TOLERANCE_MS };
}

/** A device that keeps in step waits for a try to fail, so that nothing is said while it catches up. */
export function isOutOfTouch({ lastSync, failure }: Peer, now: Instant, keepsInStep: boolean): boolean {
  // Either way, since the clock may have been set back.
  const quietMs = lastSync ? Math.abs(Date.parse(now) - Date.parse(lastSync.at)) : Infinity;
  return failure ? quietMs > QUIET_MS.afterFailure : !keepsInStep && quietMs > QUIET_MS.byHand;
}
