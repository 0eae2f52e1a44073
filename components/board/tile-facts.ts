import { guestName, roomRates, type Words } from '@/lib/documents/wording';
import { needsReview, type Standing } from '@/lib/domain/folio/account';
import type { RoomState, RoomStatus } from '@/lib/domain/rooms/board';
import type { Instant } from '@/lib/domain/time/calendar';

type Alert = 'folio.needsReview' | 'stays.overdue' | 'board.notArrived' | 'rooms.board.doubleBooked';

/** What a tile shows, as plain values that are quick to get, so that a payment renders its own tile and no other. */
export interface TileFacts {
  roomId: string;
  name: string;
  state: RoomState;
  /** The guest, or else the room's type. */
  headline: string;
  /** What happens next in the room, and when. With nothing booked, the tile has its `rate`. */
  next?: 'until' | 'arrives' | 'next';
  nextAt?: Instant;
  rate?: string;
  /** Takes the place of those, in red. */
  alert?: Alert;
  /** How many guests are checked in. */
  stays: number;
  folioId?: string;
  balance?: number;
  standing?: Standing;
}

function detailOf(
  words: Words,
  { room, featured, reservations, missed }: RoomStatus,
): Pick<TileFacts, 'next' | 'nextAt' | 'rate'> {
  const stay = featured?.stay;
  const next = stay ?? reservations.find((reservation) => !missed.includes(reservation));
  if (stay?.status === 'checked_in') return { next: 'until', nextAt: stay.plannedEnd };
  if (next) return { next: stay ? 'arrives' : 'next', nextAt: next.plannedStart };
  return { rate: roomRates(words, room)[0] };
}

function alertOf({ overdue, doubleBooked, featured, missed, inDoubt }: RoomStatus): Alert | undefined {
  if (inDoubt || (featured && needsReview(featured))) return 'folio.needsReview';
  if (overdue) return 'stays.overdue';
  if (missed.some(({ id }) => id === featured?.id)) return 'board.notArrived';
  return doubleBooked ? 'rooms.board.doubleBooked' : undefined;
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
      (status.inDoubt && guestName(words, {})) ||
      room.type ||
      words.t('rooms.sleeps', { count: room.capacity }),
    ...detailOf(words, status),
    alert: alertOf(status),
    stays: occupants.length,
    folioId: featured?.id,
    balance: featured?.folio.balance,
    standing: featured?.standing,
  };
}
