import type { Books } from '../books/books';
import type { RoomRecord } from '../records/lodging';
import { Refusal } from '../refusals/refusal';
import { ascending } from '../time/calendar';

const TIERS = ['free', 'pro', 'business'] as const;
export type Tier = (typeof TIERS)[number];

export const FREE_ROOMS = 5;

/** The lowest plan that has each feature. */
const PLAN_GATES = {
  unlimitedRooms: 'pro',
  noAds: 'pro',
  taxSettings: 'pro',
  invoiceSettings: 'pro',
  declarations: 'pro',
  staff: 'business',
  sync: 'business',
  scanning: 'business',
  commissions: 'business',
} as const satisfies Record<string, Tier>;

export type Feature = keyof typeof PLAN_GATES;

export const planNeeded = (feature: Feature): Exclude<Tier, 'free'> => PLAN_GATES[feature];

/** What a plan adds to the one below it. */
export const featuresAddedBy = (tier: Tier): Feature[] =>
  (Object.keys(PLAN_GATES) as Feature[]).filter((feature) => PLAN_GATES[feature] === tier);

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(PLAN_GATES[feature]);
}

/** A refusal that a higher plan would lift. */
export class PlanNeeded extends Refusal {}

export function checkFeature(tier: Tier, feature: Feature): void {
  if (!hasFeature(tier, feature)) throw new PlanNeeded(`common.refused.needs.${PLAN_GATES[feature]}`);
}

const activeRooms = (books: Books): RoomRecord[] => books.all('rooms').filter((room) => !room.archived);

export function checkRoomAllowance(books: Books, tier: Tier): void {
  if (!hasFeature(tier, 'unlimitedRooms') && activeRooms(books).length >= FREE_ROOMS) {
    throw new PlanNeeded('rooms.refused.limit', { values: { count: FREE_ROOMS } });
  }
}

/** On the free plan, only the five oldest active rooms take new bookings. */
export function isWithinPlan(books: Books, tier: Tier, roomId: string): boolean {
  if (hasFeature(tier, 'unlimitedRooms')) return true;
  const oldest = activeRooms(books).sort((a, b) => ascending(a.createdAt ?? '', b.createdAt ?? ''));
  return oldest.slice(0, FREE_ROOMS).some(({ id }) => id === roomId);
}

export function checkBookable(books: Books, tier: Tier, room: RoomRecord): void {
  if (!isWithinPlan(books, tier, room.id)) {
    throw new PlanNeeded('rooms.refused.pastLimit', { field: 'roomId', values: { count: FREE_ROOMS } });
  }
}
