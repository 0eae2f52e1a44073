import { millisecondsInMinute } from 'date-fns/constants';
import { propertyOf } from '@/lib/domain/books/property';
import { needsReview, type Account } from '@/lib/domain/folio/account';
import { totalDue } from '@/lib/domain/folio/payment-rules';
import { creditToUse } from '@/lib/domain/folio/open-sums';
import { otherAccounts, payerAccounts } from '@/lib/domain/folio/related';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { stepsOf } from '@/lib/domain/stays/history';
import { runsOf, totalOfRuns } from '@/lib/domain/stays/room-price';
import { timeUsed } from '@/lib/domain/stays/time-billed';
import { dayOf, later, type Instant } from '@/lib/domain/time/calendar';
import { stayThatIs } from './check-in';
import { rehearse, type Desk } from './desk';
import { leaveDirty } from './housekeeping';
import { needHistory, newGroup, postChange, type Group, type StayRef } from './posting';
import { checkRealTime, postPeriod, type AddedTo } from './stay-dates';

const HOURS_IN_DAY = 24;

/** `night` bills the hours used at the room's price for a night. */
export type PriceBasis = 'booked' | 'used' | 'night';

export interface Departure extends StayRef {
  /** Now, unless it is given. */
  leftAt?: Instant;
  /** Who pays for time beyond the booking, where someone else owes the room. The guest, unless it is given. */
  addedTo?: AddedTo;
}

/** The check-out itself, without any money. */
export function postDeparture(
  desk: Desk,
  group: Group,
  { stayId, leftAt, addedTo = 'guest' }: Departure,
  basis: PriceBasis,
): void {
  const stay = stayThatIs(desk, stayId, 'checked_in');
  const arrival = stay.actualIn ?? '';
  if (leftAt && leftAt < arrival) throw new Refusal('stays.refused.leftBeforeArrival', { field: 'leftAt' });
  if (leftAt) checkRealTime(desk, stay, leftAt, 'leftAt');
  const realAt = leftAt ?? later(desk.now, arrival);
  const used = timeUsed(stay, realAt, propertyOf(desk.books).timeZone);
  const dropsMonths = stay.rateType === 'month' && used.units < stay.units;
  if (dropsMonths || (basis !== 'booked' && used.units !== stay.units)) postPeriod(desk, group, stayId, used, addedTo);
  const price = desk.books.get('rooms', stay.roomId)?.rateNight;
  if (basis === 'night' && price !== undefined) {
    const firstHours = { hours: used.units, price: price * Math.ceil(used.units / HOURS_IN_DAY) };
    postChange(desk, group, stayId, { kind: 'firstHours', firstHours, listed: true });
  }
  leaveDirty(desk, stay.roomId, postChange(desk, group, stayId, { kind: 'status', status: 'checked_out', realAt }).id);
}

interface CheckOutOption {
  units: number;
  /** What the room comes to, after discounts and with tax, whoever pays it. */
  roomTotal: number;
  /** The guest's folio as it would stand. */
  account: Account;
  /** The folios of those who would still owe some of the room. */
  payerParts: Account[];
}

interface UndoneCheckOut {
  leftAt: Instant;
  basis: PriceBasis;
}

export interface CheckOutTerms {
  /** Less any month that has not begun. */
  booked: CheckOutOption;
  used: CheckOutOption;
  /** Only where it is less than the hours come to. */
  night: CheckOutOption | undefined;
  /** How the departure stands to the booked end, where that changes the price. */
  timing: 'early' | 'late' | undefined;
  /** The prices to choose from. */
  bases: PriceBasis[];
  /** Undefined when the guest stayed longer: then the desk must choose. */
  suggested: PriceBasis | undefined;
  /** The guest's credit on other folios. */
  creditElsewhere: number;
  /** And their debts there, rentals aside. */
  dueElsewhere: number;
  /** The guest's rentals whose bike is still out, or whose money is not settled. */
  openRentals: Account[];
  /** An earlier day's check-out that was undone today, most likely to mend something and make it again. */
  undone: UndoneCheckOut | undefined;
  /** Settled, with nothing to decide or to mention. */
  needsNoPrompt: boolean;
}

/** So soon after a check-in, a check-out is more likely a slip than not. */
const SLIP_MS = 10 * millisecondsInMinute;

function optionOf(desk: Desk, { departure, basis }: { departure: Departure; basis: PriceBasis }): CheckOutOption {
  postDeparture(desk, newGroup(desk), departure, basis);
  const { terms } = needHistory(desk, departure.stayId);
  const account = desk.account(departure.stayId);
  const payerParts = payerAccounts(desk.books, account, desk.now).filter(({ standing }) => standing === 'due');
  return { units: terms.stay.units, roomTotal: totalOfRuns(runsOf(terms)), account, payerParts };
}

function undoneCheckOut(desk: Desk, stayId: string): UndoneCheckOut | undefined {
  const history = needHistory(desk, stayId);
  const { stay } = history.terms;
  const { timeZone } = propertyOf(desk.books);
  const today = dayOf(desk.now, timeZone);
  const undoing = stepsOf(history).steps.findLast(({ change }) => change.kind === 'status');
  if (!undoing || dayOf(undoing.change.at, timeZone) !== today) return undefined;
  const { actualOut: leftAt, units, firstHours } = undoing.before.stay;
  if (!leftAt || dayOf(leftAt, timeZone) >= today) return undefined;
  return { leftAt, basis: firstHours !== stay.firstHours ? 'night' : units === stay.units ? 'booked' : 'used' };
}

/** What checking out would come to. It tries each price, and writes nothing. */
export function checkOutTerms(desk: Desk, departure: Departure): CheckOutTerms {
  const { stay } = needHistory(desk, departure.stayId).terms;
  const option = (basis: PriceBasis): CheckOutOption =>
    rehearse(desk.books, desk, optionOf, { departure, basis }).result;
  const [booked, used] = [option('booked'), option('used')];
  const asNight = stay.rateType === 'hour' ? option('night') : undefined;
  const night = asNight && asNight.roomTotal < used.roomTotal ? asNight : undefined;
  const differs = used.roomTotal !== booked.roomTotal;
  const timing = differs || booked.units < stay.units ? (used.units > stay.units ? 'late' : 'early') : undefined;
  const others = otherAccounts(desk.books, stay.id, desk.now);
  const openRentals = others.filter(({ rental }) => rental);
  const { folio } = booked.account;
  const isSlip = Date.parse(desk.now) - Date.parse(stay.actualIn ?? stay.plannedStart) < SLIP_MS;
  const hasMoney = folio.balance !== 0 || folio.security !== 0;
  const undone = undoneCheckOut(desk, stay.id);
  const hasChoice = Boolean(timing ?? night ?? undone);
  return {
    booked,
    used,
    night,
    timing,
    openRentals,
    undone,
    bases: ['booked', ...(differs ? ['used' as const] : []), ...(night ? ['night' as const] : [])],
    suggested: timing === 'late' ? undefined : 'booked',
    creditElsewhere: sumOf(others, creditToUse),
    dueElsewhere: totalDue(others.filter(({ rental }) => !rental)),
    needsNoPrompt: !(hasMoney || hasChoice || isSlip || needsReview(booked.account) || openRentals.length > 0),
  };
}
