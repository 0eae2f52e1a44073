import { checkAboveZero } from '@/lib/domain/folio/payment-rules';
import { checkBookable, checkFeature } from '@/lib/domain/plans/plans';
import { propertyOf } from '@/lib/domain/books/property';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import type { RateType, Room, Stay } from '@/lib/domain/records/lodging';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { wrongStatus } from '@/lib/domain/folio/moves';
import { checkRoomFree, isActive } from '@/lib/domain/stays/occupancy';
import { bookedPeriod, checkLineSize, checkPeriod, rateOf, unitsOf } from '@/lib/domain/stays/pricing';
import type { Period } from '@/lib/domain/time/calendar';
import type { Desk } from './desk';
import { saveGuest, type GuestFields } from './guests';
import { postPayment, type Posted } from './posting';
import { checkIn, checkRoomUsable, postRepricing, shiftHousekeeping, type StayRef } from './stay-moves';

export interface ReservationInput extends Period {
  /** Made when the form opens, so that a second press of save books nothing more. */
  id: string;
  guest: { id: string } | GuestFields;
  roomId: string;
  rateType: RateType;
  adults?: number;
  channelId?: string;
  deposit?: { amount: number; method: PaymentMethod };
  checkInNow?: boolean;
}

function openRoom(desk: Desk, roomId: string): Room {
  const room = desk.need('rooms', roomId);
  if (room.archived) throw new Refusal('stays.refused.archived', { field: 'roomId' });
  return room;
}

function checkDates(desk: Desk, stay: Stay): void {
  const { timeZone } = propertyOf(desk.books);
  checkPeriod(bookedPeriod(stay), timeZone);
  checkLineSize({ qty: unitsOf(stay.rateType, bookedPeriod(stay), timeZone), unitPrice: stay.rate });
  checkRoomFree(desk.books, stay, desk.now);
}

export function reserve(desk: Desk, input: ReservationInput): Posted {
  const { id, roomId, rateType, channelId, deposit } = input;
  if (desk.books.get('stays', id)) return { account: desk.account(id) };
  const room = openRoom(desk, roomId);
  checkBookable(desk.books, desk.tier, room);
  const rate = rateOf(room, rateType);
  if (rate === undefined) throw new Refusal('stays.refused.rateNotOffered', { field: 'rateType' });
  if (channelId) checkFeature(desk.tier, 'commissions');

  const guest =
    'id' in input.guest ? desk.need('guests', input.guest.id) : saveGuest(desk, { ...input.guest, id: desk.newId() });
  const stay = desk.put('stays', {
    id,
    roomId,
    guestId: guest.id,
    channelId,
    commissionPct: channelId ? desk.need('channels', channelId).commissionPct : undefined,
    rateType,
    rate,
    plannedStart: input.start,
    plannedEnd: input.end,
    status: 'reserved',
    adults: input.adults ?? 1,
    createdBy: desk.staffId,
  });
  checkDates(desk, stay);

  if (deposit) checkAboveZero(deposit.amount, 'deposit');
  const lineId = deposit && postPayment(desk, id, { kind: 'deposit', ...deposit }).id;
  if (input.checkInNow) checkIn(desk, { stayId: id });
  return { account: desk.account(id), lineId };
}

function activeStay(desk: Desk, stayId: string): Stay {
  const stay = desk.need('stays', stayId);
  if (!isActive(stay)) throw wrongStatus(stay);
  return stay;
}

/** Once the guest is in, only the end can change. */
export function changeDates(desk: Desk, { stayId, start, end }: StayRef & Period): Posted {
  const before = activeStay(desk, stayId);
  const isIn = before.status === 'checked_in';
  const stay = desk.put('stays', { ...before, plannedStart: isIn ? before.plannedStart : start, plannedEnd: end });
  checkDates(desk, stay);
  if (isIn) {
    const { timeZone } = propertyOf(desk.books);
    const units = (version: Stay): number => unitsOf(version.rateType, bookedPeriod(version), timeZone);
    postRepricing(desk, stay, { from: units(before), to: units(stay) });
  }
  return { account: desk.account(stayId) };
}

/** The folio and the rate go with the guest. */
export function moveRoom(desk: Desk, { stayId, roomId }: StayRef & { roomId: string }): Posted {
  const before = activeStay(desk, stayId);
  if (roomId === before.roomId) throw new Refusal('stays.refused.sameRoom', { field: 'roomId' });
  const room = openRoom(desk, roomId);
  // A guest who is in can always be given another room. A reservation moved there would be a new booking.
  if (before.status === 'reserved') checkBookable(desk.books, desk.tier, room);
  checkRoomUsable(desk, desk.put('stays', { ...before, roomId }));
  if (before.status === 'checked_in') shiftHousekeeping(desk, before.roomId, 'clean', 'dirty');
  return { account: desk.account(stayId) };
}
