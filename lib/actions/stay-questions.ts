import { dayIn } from '@/lib/domain/books/property';
import { readRoom } from '@/lib/domain/books/rooms';
import type { Stay } from '@/lib/domain/records/stays';
import { daysBetween } from '@/lib/domain/time/calendar';
import { ask, type Desk } from './desk';
import { DAYS_IN_YEAR } from './posting';

export function questionCrowding(desk: Desk, { roomId, adults }: Stay): void {
  const capacity = desk.books.get('rooms', roomId)?.capacity ?? adults;
  if (adults > capacity) ask(desk, 'stays.question.crowded', { field: 'adults', values: { adults, capacity } });
}

/** A room may well be mended by a later day, so only a reservation that needs it today is questioned. */
export function questionRoom(desk: Desk, stay: Stay): void {
  const isOutOfOrder = readRoom(desk.books, stay.roomId)?.housekeeping === 'out_of_order';
  if (isOutOfOrder && stay.status === 'reserved' && dayIn(desk.books, stay.plannedStart) <= dayIn(desk.books, desk.now))
    ask(desk, 'stays.question.outOfOrder', { field: 'roomId' });
  questionCrowding(desk, stay);
}

/** A new stay over a year from today, or over a year long, is likely a slip in the year. */
export function questionYears(desk: Desk, { plannedStart, plannedEnd }: Stay): void {
  const [start, end] = [dayIn(desk.books, plannedStart), dayIn(desk.books, plannedEnd)];
  if (Math.abs(daysBetween(dayIn(desk.books, desk.now), start)) > DAYS_IN_YEAR)
    ask(desk, 'stays.question.farStart', { field: 'start', values: { year: start.slice(0, 4) } });
  if (daysBetween(start, end) > DAYS_IN_YEAR)
    ask(desk, 'stays.question.farEnd', { field: 'end', values: { year: end.slice(0, 4) } });
}
