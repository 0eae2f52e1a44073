import { roomName, type Words } from './wording';

/** Garden suite, Room 101 and Room 102 */
export function roomList(t: Words['t'], names: string[]): string {
  const rooms = names.map((name) => roomName(t, name));
  const last = rooms.pop() ?? '';
  return rooms.length > 0 ? t('reminders.list', { others: rooms.join(', '), last }) : last;
}
