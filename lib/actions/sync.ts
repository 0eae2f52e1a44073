import { newCode } from '@/lib/domain/text/codes';
import { checkFeature } from '@/lib/domain/plans/plans';
import { findProperty } from '@/lib/domain/books/property';
import { call, type Target } from '@/lib/sync/call';
import { forgetPeer } from '@/lib/sync/peers';
import { search, type Search } from '@/lib/sync/search';
import type { Station, Tally } from '@/lib/sync/station';
import { checkManager, type Actor } from './desk';

/** A fresh device can't reach Plans yet, so it joins on the plan of the device that lets it in. */
function checkAccess({ store: { books } }: Station, { staffId, tier }: Actor): void {
  checkManager({ books, staffId });
  if (findProperty(books)) checkFeature(tier, 'sync');
}

export function issuePairCode(station: Station, actor: Actor): string {
  checkAccess(station, actor);
  return newCode(station.env.randomBytes);
}

export async function syncWith(station: Station, actor: Actor, target: Target): Promise<Tally> {
  checkAccess(station, actor);
  return call(station, target);
}

export async function searchForDevices(station: Station, actor: Actor, terms: Search): Promise<void> {
  checkAccess(station, actor);
  return search(station, terms);
}

export async function setAutomatic(station: Station, actor: Actor, isOn: boolean): Promise<void> {
  checkAccess(station, actor);
  return station.automatic.set(isOn);
}

/** On any plan. */
export async function removePeer(station: Station, { staffId }: Actor, deviceId: string): Promise<void> {
  checkManager({ books: station.store.books, staffId });
  return forgetPeer(station, deviceId);
}
