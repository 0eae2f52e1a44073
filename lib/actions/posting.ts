import { dayIn, propertyOf } from '@/lib/domain/books/property';
import type { Account, FolioOwner } from '@/lib/domain/folio/account';
import { likenessOf } from '@/lib/domain/folio/concerns';
import { entriesOf } from '@/lib/domain/folio/groups';
import { checkLineSize } from '@/lib/domain/folio/payment-rules';
import { paymentsOf } from '@/lib/domain/folio/stored-lines';
import type { Adjustment, Charge, Payment } from '@/lib/domain/records/ledger';
import type { ChangeDraft, Stay, StayChange } from '@/lib/domain/records/stays';
import type { Unstamped } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { inShift, shiftOn } from '@/lib/domain/staff/shifts';
import { changesOf, placeAfter } from '@/lib/domain/stays/changes';
import { stayHistories, type StayHistory } from '@/lib/domain/stays/history';
import { realPeriod } from '@/lib/domain/stays/periods';
import { dayOf, daysBetween, fromWallTime, type Day, type Instant } from '@/lib/domain/time/calendar';
import { ask, type Desk } from './desk';

/** What a saved action leaves. */
export interface Posted {
  /** The folio as it now stands. */
  account: Account;
  /** The line to name, or to print a receipt for. */
  lineId?: string;
  /** What changed hands or came off the bill, over all of its lines. */
  amount?: number;
  /** What `undoEntry` takes back. */
  undoId?: string;
}

/** Gives ids to entries that stand and fall together. */
export interface Group {
  id: string;
  next(): Pick<Charge, 'id' | 'groupId' | 'staffId' | 'approvedBy'>;
}

export function newGroup(desk: Desk, id = desk.newId()): Group {
  const { staffId, approvedBy } = desk;
  let count = 0;
  return { id, next: () => ({ ...(count++ === 0 ? { id } : { id: desk.newId(), groupId: id }), staffId, approvedBy }) };
}

type Draft<Table extends 'charges' | 'payments' | 'adjustments'> = Omit<
  Unstamped<Table>,
  'id' | 'stayId' | 'date' | 'at'
> & { at?: Instant };

const enteredAt = ({ now }: Desk, at: Instant): Instant | undefined => (at === now ? undefined : now);

export function postCharge(
  desk: Desk,
  group: Group,
  folioId: string,
  { at = desk.now, ...draft }: Draft<'charges'>,
): Charge {
  checkLineSize(draft);
  return desk.put('charges', { ...draft, ...group.next(), stayId: folioId, date: at, enteredAt: enteredAt(desk, at) });
}

export function postPayment(
  desk: Desk,
  group: Group,
  folioId: string,
  { at = desk.now, ...draft }: Draft<'payments'>,
): Payment {
  const { books, deviceId, now } = desk;
  return desk.put('payments', {
    ...inShift(books, shiftOn(books, deviceId), at, now),

    ...draft,
    ...group.next(),
    stayId: folioId,
    at,
    enteredAt: enteredAt(desk, at),
    alikeSeen: paymentsOf(books, folioId).filter(
      (other) => other.amount === draft.amount && likenessOf(other) === likenessOf(draft),
    ).length,
  });
}

export function postAdjustment(
  desk: Desk,
  group: Group,
  folioId: string,
  { at = desk.now, ...draft }: Draft<'adjustments'>,
): Adjustment {
  return desk.put('adjustments', { ...draft, ...group.next(), stayId: folioId, at, enteredAt: enteredAt(desk, at) });
}

export function postChange(desk: Desk, group: Group, stayId: string, draft: ChangeDraft, reason?: string): StayChange {
  const place = placeAfter(changesOf(desk.books, stayId), desk.now);
  return desk.put('stayChanges', {
    ...draft,
    ...group.next(),
    ...place,
    stayId,
    at: desk.now,
    reason: reason?.trim() || undefined,
  });
}

export interface StayRef {
  stayId: string;
}

export function needHistory({ books }: Desk, stayId: string): StayHistory {
  const history = stayHistories.get(books, stayId);
  if (!history) throw new Refusal('common.refused.notFound');
  return history;
}

export const needStay = (desk: Desk, stayId: string): Stay => needHistory(desk, stayId).terms.stay;

/** A form names its entry when it opens, so that however often save is pressed, the entry is posted once. */
export interface LineInput {
  id: string;
  folioId: string;
}

/** `post` gives the amount that it posted. */
export function postOnce(
  desk: Desk,
  { id, folioId }: LineInput,
  post: (account: Account, group: Group) => number,
): Posted {
  const account = desk.account(folioId);
  const amount = entriesOf(desk.books, id).length === 0 ? post(account, newGroup(desk, id)) : undefined;
  return { account: desk.account(folioId), lineId: id, undoId: id, amount };
}

export const DAYS_IN_YEAR = 366;

/** A date over a year from a stay is likely a slip in the year. */
export function questionFarDate(
  desk: Desk,
  { stay, rental }: Pick<FolioOwner, 'stay' | 'rental'>,
  at: Instant,
  field: string,
): void {
  const period = stay ? realPeriod(stay) : rental && { start: rental.start, end: rental.end ?? desk.now };
  const { books, now } = desk;
  const day = dayIn(books, at);
  if (!period || day === dayIn(books, now)) return;
  const days = Math.max(daysBetween(day, dayIn(books, period.start)), daysBetween(dayIn(books, period.end), day));
  if (days > DAYS_IN_YEAR) ask(desk, 'folio.farDate', { field, values: { year: day.slice(0, 4) } });
}

/** Now, or noon on an earlier day. */
export function momentOn(
  desk: Desk,
  owner: Pick<FolioOwner, 'stay' | 'rental'>,
  day: Day | undefined,
  field = 'day',
): Instant {
  const { timeZone } = propertyOf(desk.books);
  const today = dayOf(desk.now, timeZone);
  if (day === undefined || day === today) return desk.now;
  if (day > today) throw new Refusal('folio.refused.futureDate', { field });
  const at = fromWallTime({ day, time: '12:00' }, timeZone);
  questionFarDate(desk, owner, at, field);
  return at;
}
