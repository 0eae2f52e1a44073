import { taxToBill, propertyOf } from '@/lib/domain/books/property';
import { checkLineSize } from '@/lib/domain/folio/payment-rules';
import type { Stay, StayPeriod } from '@/lib/domain/records/stays';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { allActiveStays, isActive } from '@/lib/domain/stays/history';
import { checkRoomFree, wrongStatus } from '@/lib/domain/stays/occupancy';
import { checkPeriod, firstNightOf, isSamePeriod, rezoned, withDates } from '@/lib/domain/stays/periods';
import { payerFolioOf } from '@/lib/domain/stays/room-price';
import { without } from '@/lib/domain/stays/spans';
import { hasArrived, spanOfPeriod } from '@/lib/domain/stays/terms';
import { toWallTime, type Instant, type Period } from '@/lib/domain/time/calendar';
import { checkApproved, type Desk } from './desk';
import {
  needHistory,
  needStay,
  newGroup,
  postChange,
  questionFarDate,
  type Group,
  type Posted,
  type StayRef,
} from './posting';

/** Who pays for time that is added to a room that someone else owes. */
export type AddedTo = 'guest' | 'payer';

/** Does nothing where the period is the stay's own. Says whether it did anything. */
export function postPeriod(
  desk: Desk,
  group: Group,
  stayId: string,
  period: StayPeriod,
  addedTo: AddedTo | undefined,
): boolean {
  const { terms } = needHistory(desk, stayId);
  if (isSamePeriod(period, terms.stay)) return false;
  checkLineSize({ qty: period.units, unitPrice: terms.stay.rate });
  const payerFolioId = payerFolioOf(terms);
  const needingPayer = terms.payers.length > 0 ? without([spanOfPeriod(period)], [spanOfPeriod(terms.stay)]) : [];
  for (const span of needingPayer) {
    if (payerFolioId && !addedTo) throw new Refusal('stays.refused.choosePayer', { field: 'addedTo' });
    postChange(desk, group, stayId, { kind: 'payer', span, folioId: addedTo === 'payer' ? payerFolioId : undefined });
  }
  postChange(desk, group, stayId, { kind: 'period', period, tax: taxToBill(desk.books) });
  return true;
}

export function activeStay(desk: Desk, stayId: string): Stay {
  const stay = needStay(desk, stayId);
  if (!isActive(stay)) throw wrongStatus(stay);
  return stay;
}

/** Once the guest is in, only the end changes here. The start follows the arrival: see `correctTimes`. */
export function changeDates(
  desk: Desk,
  { stayId, start, end, addedTo }: StayRef & Period & { addedTo?: AddedTo },
): Posted {
  const before = activeStay(desk, stayId);
  const { timeZone } = propertyOf(desk.books);
  const dates = { start: hasArrived(before) ? before.plannedStart : start, end };
  checkPeriod(dates, timeZone);
  const group = newGroup(desk);
  const isNew = postPeriod(desk, group, stayId, withDates(before, dates, timeZone), addedTo);
  checkRoomFree(desk.books, needStay(desk, stayId), desk.now);
  questionFarDate(desk, { stay: before }, dates.start, 'start');
  questionFarDate(desk, { stay: before }, end, 'end');
  return { account: desk.account(stayId), undoId: isNew ? group.id : undefined };
}

/** An arrival or a departure has happened, so it is never in the future. */
export function checkRealTime(desk: Desk, stay: Stay, at: Instant, field: string): void {
  if (at > desk.now) throw new Refusal('stays.refused.futureTime', { field });
  questionFarDate(desk, { stay }, at, field);
}

interface TimesInput extends StayRef {
  arrivedAt?: Instant;
  leftAt?: Instant;
  /** Bills from the new arrival, or until the new departure. Otherwise the bill stays as it is. */
  rebill?: boolean;
  earlyArrival?: boolean;
  addedTo?: AddedTo;
}

export function correctTimes(
  desk: Desk,
  { stayId, arrivedAt, leftAt, rebill, earlyArrival, addedTo }: TimesInput,
): Posted {
  const stay = needStay(desk, stayId);
  if (!hasArrived(stay) || (leftAt && !stay.actualOut)) throw wrongStatus(stay);
  const [arrival, departure] = [arrivedAt ?? stay.actualIn, leftAt ?? stay.actualOut];
  if (arrival && departure && departure < arrival)
    throw new Refusal('stays.refused.leftBeforeArrival', { field: 'leftAt' });
  const group = newGroup(desk);
  const times = [
    { kind: 'arrival', field: 'arrivedAt', realAt: arrival, was: stay.actualIn },
    { kind: 'departure', field: 'leftAt', realAt: departure, was: stay.actualOut },
  ] as const;
  let isNew = false;
  for (const { kind, field, realAt, was } of times) {
    if (!realAt || realAt === was) continue;
    checkRealTime(desk, stay, realAt, field);
    postChange(desk, group, stayId, { kind, realAt });
    isNew = true;
  }
  if (rebill) {
    const { timeZone } = propertyOf(desk.books);
    const dates = { start: arrivedAt ?? stay.plannedStart, end: leftAt ?? stay.plannedEnd };
    checkPeriod(dates, timeZone);
    const firstNight = arrivedAt && firstNightOf(toWallTime(arrivedAt, timeZone), earlyArrival);
    const period = withDates(stay, dates, timeZone, firstNight);
    // With the guest gone, what comes off the bill is credit that anybody could take from the drawer.
    if (stay.actualOut && period.units < stay.units) checkApproved(desk);
    isNew = postPeriod(desk, group, stayId, period, addedTo) || isNew;
  }
  return { account: desk.account(stayId), undoId: isNew ? group.id : undefined };
}

/** Open bookings keep the days and times that they showed. Hours under way keep running as they are. */
export function rezoneStays(desk: Desk, from: string, to: string): void {
  for (const stay of allActiveStays(desk.books)) {
    if (stay.rateType !== 'hour' || !hasArrived(stay))
      postPeriod(desk, newGroup(desk), stay.id, rezoned(stay, from, to), undefined);
  }
}
