import { dayIn } from '@/lib/domain/books/property';
import { groupOf } from '@/lib/domain/records/fields';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { changesOf } from '@/lib/domain/stays/changes';
import type { Instant } from '@/lib/domain/time/calendar';
import { startOfFuture } from '@/lib/domain/time/clock';
import { checkApproved, type Desk } from './desk';

export interface RedateInput {
  table: 'stayChanges' | 'shifts' | 'expenses';
  id: string;
  /** When it really happened. */
  at: Instant;
}

/** Gives its real time to something dated in the future that is no line of a folio. A line is corrected like any other. */
export function redate(desk: Desk, { table, id, at }: RedateInput): void {
  if (at > desk.now) throw new Refusal('folio.refused.futureDate', { field: 'at' });
  checkApproved(desk);
  const real = <Moment extends Instant | undefined>(moment: Moment): Moment | Instant =>
    moment !== undefined && moment > startOfFuture(desk.now) ? at : moment;

  if (table === 'expenses') {
    desk.put(table, { ...desk.need(table, id), date: dayIn(desk.books, at) });
  } else if (table === 'shifts') {
    const shift = desk.need(table, id);
    desk.put(table, { ...shift, openedAt: real(shift.openedAt), closedAt: real(shift.closedAt) });
  } else {
    const first = desk.need(table, id);
    for (const change of changesOf(desk.books, first.stayId).filter((each) => groupOf(each) === groupOf(first))) {
      const times = {
        ...('realAt' in change && { realAt: real(change.realAt) }),
        ...('since' in change && { since: real(change.since) }),
      };
      desk.put(table, Object.assign({}, change, times, { at: real(change.at) }));
    }
  }
}
