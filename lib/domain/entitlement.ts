import { millisecondsInDay } from 'date-fns/constants';
import type { Tier } from './plans';
import type { Instant } from './time/calendar';

const GRACE_DAYS = 7;

export interface Entitlement {
  tier: Tier;
  removeAds: boolean;
  expiresAt?: Instant;
  lastCheckedAt: Instant;
}

/** The stored plan holds for a week past its end, since the desk may be offline when it renews. */
export function tierAt(entitlement: Entitlement | undefined, now: Instant): Tier {
  if (!entitlement) return 'free';
  const { tier, expiresAt } = entitlement;
  return expiresAt && Date.parse(now) > Date.parse(expiresAt) + GRACE_DAYS * millisecondsInDay ? 'free' : tier;
}
