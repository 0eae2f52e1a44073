import type { Books } from '../books/books';
import { propertyOf } from '../books/property';
import { readAccount } from '../folio/account';
import type { Stay } from '../records/stays';
import { allActiveStays } from '../stays/history';
import { ascending, dayOf, shiftDay, type Instant } from '../time/calendar';

export const DESK_LISTS = [
  'arrivingToday',
  'leavingToday',
  'arrivingTomorrow',
  'leavingTomorrow',
  'owing',
  'missed',
] as const;
export type DeskList = (typeof DESK_LISTS)[number];

/** A reservation whose day, or whose hours, have passed without the guest. */
export const isMissed = ({ status, plannedStart, plannedEnd }: Stay, now: Instant, zone: string): boolean =>
  status === 'reserved' && plannedStart < now && (plannedEnd <= now || dayOf(plannedStart, zone) < dayOf(now, zone));

/** The stays on one of the board's short lists, in the order that they come or go. */
export function deskList(books: Books, list: DeskList, now: Instant): Stay[] {
  const { timeZone } = propertyOf(books);
  const today = dayOf(now, timeZone);
  const tomorrow = shiftDay(today, 1);
  const arrives = (stay: Stay): string | false =>
    stay.status === 'reserved' && !isMissed(stay, now, timeZone) && dayOf(stay.plannedStart, timeZone);
  const isWanted: Record<DeskList, (stay: Stay) => boolean> = {
    arrivingToday: (stay) => arrives(stay) === today,
    arrivingTomorrow: (stay) => arrives(stay) === tomorrow,
    leavingToday: ({ status, plannedEnd }) => status === 'checked_in' && dayOf(plannedEnd, timeZone) <= today,
    leavingTomorrow: (stay) => !isMissed(stay, now, timeZone) && dayOf(stay.plannedEnd, timeZone) === tomorrow,
    owing: ({ id, status }) => status === 'checked_in' && readAccount(books, id, now).standing === 'due',
    missed: (stay) => isMissed(stay, now, timeZone),
  };
  const timeOf = (stay: Stay): Instant => (stay.status === 'reserved' ? stay.plannedStart : stay.plannedEnd);
  return allActiveStays(books)
    .filter(isWanted[list])
    .sort((a, b) => ascending(timeOf(a), timeOf(b)));
}

export const deskListSizes = (books: Books, now: Instant): number[] =>
  DESK_LISTS.map((list) => deskList(books, list, now).length);
