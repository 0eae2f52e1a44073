import { readGuest } from '@/lib/domain/books/guests';
import { taxToBill, propertyOf } from '@/lib/domain/books/property';
import type { Guest } from '@/lib/domain/records/lodging';
import type { Stay, StayPeriod, StayStatus } from '@/lib/domain/records/stays';
import { wrongStatus } from '@/lib/domain/stays/occupancy';
import { quotedRuns, totalOfRuns } from '@/lib/domain/stays/room-price';
import { arrivalChoices, type ArrivalBasis } from '@/lib/domain/stays/time-billed';
import type { Instant } from '@/lib/domain/time/calendar';
import type { Desk } from './desk';
import { saveChosenGuest, type GuestDetails } from './guests';
import { checkRoomUsable } from './housekeeping';
import { needHistory, needStay, newGroup, postChange, type Posted, type StayRef } from './posting';
import { checkRealTime, postPeriod, type AddedTo } from './stay-dates';

export function stayThatIs(desk: Desk, stayId: string, status: StayStatus): Stay {
  const stay = needStay(desk, stayId);
  if (stay.status !== status) throw wrongStatus(stay);
  return stay;
}

export interface CheckInInput extends StayRef {
  /** Now, unless it is given. */
  arrivedAt?: Instant;
  /** Which time is billed to a guest who comes at another than booked. The booked price, unless it is given. */
  basis?: ArrivalBasis;
  earlyArrival?: boolean;
  addedTo?: AddedTo;
  /** What the declaration needs and the guest's record lacked. */
  details?: GuestDetails;
}

interface CheckInTerms {
  /** The desk is to be asked. */
  asks: boolean;
  guest: Guest | undefined;
  /** The first keeps the booked price. */
  options: { basis: ArrivalBasis; period: StayPeriod; roomTotal: number }[];
}

export function checkInTerms(desk: Desk, { stayId, arrivedAt = desk.now, earlyArrival }: CheckInInput): CheckInTerms {
  const { terms } = needHistory(desk, stayId);
  const { asks, periods } = arrivalChoices(terms.stay, arrivedAt, propertyOf(desk.books).timeZone, earlyArrival);
  const options = (Object.entries(periods) as [ArrivalBasis, StayPeriod][]).map(([basis, period]) => {
    const roomTotal = totalOfRuns(quotedRuns(desk.books, { ...terms, stay: { ...terms.stay, ...period } }));
    return { basis, period, roomTotal };
  });
  return { asks, options, guest: readGuest(desk.books, terms.stay.guestId) };
}

export function checkIn(
  desk: Desk,
  { stayId, arrivedAt = desk.now, basis = 'booked', earlyArrival, addedTo, details }: CheckInInput,
): Posted {
  const stay = stayThatIs(desk, stayId, 'reserved');
  checkRealTime(desk, stay, arrivedAt, 'arrivedAt');
  const { periods } = arrivalChoices(stay, arrivedAt, propertyOf(desk.books).timeZone, earlyArrival);
  if (details && stay.guestId) saveChosenGuest(desk, { ...details, id: stay.guestId });
  const group = newGroup(desk);
  postPeriod(desk, group, stayId, periods[basis] ?? periods.booked, addedTo);
  postChange(desk, group, stayId, {
    kind: 'status',
    status: 'checked_in',
    realAt: arrivedAt,
    tax: taxToBill(desk.books),
  });
  checkRoomUsable(desk, needStay(desk, stayId));
  return { account: desk.account(stayId) };
}
