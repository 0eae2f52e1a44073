import { millisecondsInDay } from 'date-fns/constants';
import { hasFeature, type Tier } from './plans';
import { toInstant, type Instant } from '../time/calendar';

const GRACE_DAYS = 7;

export const PRODUCT_IDS = ['pro', 'business', 'removeAds'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Entitlement {
  tier: Tier;
  removeAds: boolean;
  /** When the plan ends. */
  expiresAt?: Instant;
  /** Remove Ads is a subscription of its own, so it has an end of its own. */
  removeAdsExpiresAt?: Instant;
  lastCheckedAt: Instant;
}

/** A purchase holds for a week past its end, since the desk may be offline when it renews. */
export const graceEnd = (expiresAt: Instant): Instant =>
  toInstant(Date.parse(expiresAt) + GRACE_DAYS * millisecondsInDay);

export const holdsAt = (expiresAt: Instant | undefined, now: Instant): boolean =>
  !expiresAt || now <= graceEnd(expiresAt);

export function tierAt(entitlement: Entitlement | undefined, now: Instant): Tier {
  return entitlement && holdsAt(entitlement.expiresAt, now) ? entitlement.tier : 'free';
}

export function showsAds(entitlement: Entitlement | undefined, now: Instant): boolean {
  const removed = entitlement?.removeAds && holdsAt(entitlement.removeAdsExpiresAt, now);
  return !removed && !hasFeature(tierAt(entitlement, now), 'noAds');
}

/** A store stops reporting a purchase the moment it ends, so what a report leaves out runs on to its own end. */
export function withReport(cached: Entitlement | undefined, report: Entitlement): Entitlement {
  const { tier, expiresAt } = report.tier === 'free' ? (cached ?? report) : report;
  const { removeAds, removeAdsExpiresAt } = report.removeAds ? report : (cached ?? report);
  return { tier, expiresAt, removeAds, removeAdsExpiresAt, lastCheckedAt: report.lastCheckedAt };
}

export interface Holding {
  /** 'included' is covered by a higher plan that is paid up. */
  state: 'none' | 'included' | 'active' | 'grace' | 'lapsed';
  expiresAt?: Instant;
}

export function holdingOf(entitlement: Entitlement | undefined, product: ProductId, now: Instant): Holding {
  if (!entitlement) return { state: 'none' };
  const isPaidUp = (expiresAt: Instant | undefined): boolean => !expiresAt || now <= expiresAt;
  const isBought = product === 'removeAds' ? entitlement.removeAds : entitlement.tier === product;
  const expiresAt = product === 'removeAds' ? entitlement.removeAdsExpiresAt : entitlement.expiresAt;
  if (isBought && isPaidUp(expiresAt)) return { state: 'active', expiresAt };
  const covers = product === 'removeAds' ? hasFeature(entitlement.tier, 'noAds') : entitlement.tier === 'business';
  if (covers && isPaidUp(entitlement.expiresAt)) return { state: 'included' };
  if (!isBought) return { state: 'none' };
  return { state: holdsAt(expiresAt, now) ? 'grace' : 'lapsed', expiresAt };
}
