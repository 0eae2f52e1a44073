import { guestName, roomRates, type Words } from '@/lib/documents/wording';
import { needsReview, type Standing } from '@/lib/domain/folio/account';
import type { RoomState, RoomStatus } from '@/lib/domain/rooms/board';

/** What a tile shows, as plain values, so that a payment renders its own tile and no other. */
export interface TileFacts {
  roomId: string;
  name: string;
  state: RoomState;
  /** The guest, or else the room's type. */
  headline: string;
  detail: string;
  /** Takes the place of the detail, in red. */
  alert?: string;
  /** How many guests are checked in. */
  stays: number;
  folioId?: string;
  balance?: number;
  standing?: Standing;
}

function detailOf(words: Words, { room, featured, reservations, missed }: RoomStatus): string {
  const { t, format } = words;
  const stay = featured?.stay;
  const next = stay ?? reservations.find((reservation) => !missed.includes(reservation));
  if (stay?.status === 'checked_in') return t('rooms.board.until', { when: format.brief(stay.plannedEnd) });
  if (next) return t(stay ? 'rooms.board.arrives' : 'rooms.board.next', { when: format.brief(next.plannedStart) });
  return roomRates(words, room)[0] ?? '';
}

function alertOf({ t }: Words, { overdue, doubleBooked, featured, missed, inDoubt }: RoomStatus): string | undefined {
  if (inDoubt || (featured && needsReview(featured))) return t('folio.needsReview');
  if (overdue) return t('stays.overdue');
  if (missed.some(({ id }) => id === featured?.id)) return t('board.notArrived');
  return doubleBooked ? t('rooms.board.doubleBooked') : undefined;
}

export function tileFacts(words: Words, status: RoomStatus): TileFacts {
  const { room, state, featured, occupants } = status;
  const guests = occupants.length > 1 ? occupants : featured ? [featured] : [];
  return {
    roomId: room.id,
    name: room.name,
    state,
    headline:
      guests.map((account) => guestName(words, account)).join(', ') ||
      room.type ||
      words.t('rooms.sleeps', { count: room.capacity }),
    detail: detailOf(words, status),
    alert: alertOf(words, status),
    stays: occupants.length,
    folioId: featured?.id,
    balance: featured?.folio.balance,
    standing: featured?.standing,
  };
}
