import { checkRoomAllowance } from '@/lib/domain/plans/plans';
import type { Housekeeping, RoomRecord } from '@/lib/domain/records/lodging';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { activeStays } from '@/lib/domain/stays/occupancy';
import { tidyLine } from '@/lib/domain/text/text';
import { checkManager, type Desk } from './desk';

type RoomInput = Pick<
  RoomRecord,
  'id' | 'name' | 'type' | 'capacity' | 'rateHour' | 'rateNight' | 'rateMonth' | 'firstHours'
> &
  Partial<Pick<RoomRecord, 'archived'>>;

export function saveRoom(desk: Desk, input: RoomInput): RoomRecord {
  checkManager(desk);
  const { books } = desk;
  const { id, archived = false } = input;
  const name = tidyLine(input.name);
  if (!name) throw new Refusal('input.required', { field: 'name' });
  if (input.firstHours && input.rateHour === undefined)
    throw new Refusal('rooms.refused.hourlyRateNeeded', { field: 'rateHour' });
  const before = books.get('rooms', id);
  if (archived) {
    if (activeStays(books, id).length > 0) throw new Refusal('rooms.refused.hasStays', { field: 'archived' });
  } else {
    if (!before || before.archived) checkRoomAllowance(books, desk.tier);
    const isTwin = (other: RoomRecord): boolean =>
      other.id !== id && !other.archived && other.name.toLowerCase() === name.toLowerCase();
    if (books.all('rooms').some(isTwin)) throw new Refusal('rooms.refused.nameTaken', { field: 'name' });
  }
  return desk.put('rooms', { ...(before ?? { createdAt: desk.now }), ...input, name, archived });
}

export function setHousekeeping(desk: Desk, input: { roomId: string; housekeeping: Housekeeping }): void {
  desk.put('housekeeping', { id: desk.need('rooms', input.roomId).id, state: input.housekeeping });
}
