import type { Books } from '../books/books';
import { readGuest } from '../books/guests';
import type { Booking, StayChange } from '../records/stays';
import { stayHistories, type StayHistory } from './history';
import { payerFolioOf } from './room-price';

/** A change with the names that it takes to tell it. */
export interface ToldChange {
  change: StayChange;
  /** Of the room, the guests, the channel or the payer that it sets. */
  names: string[];
  fate?: 'undone' | 'overridden';
}

export interface StayStory {
  booking: Booking;
  roomName: string | undefined;
  /** Oldest first. */
  changes: ToldChange[];
}

function namesIn(books: Books, change: StayChange): (string | undefined)[] {
  switch (change.kind) {
    case 'room':
      return [books.get('rooms', change.roomId)?.name];
    case 'guest':
      return [books.get('guests', change.guestId)?.fullName];
    case 'party':
      return change.companionIds.map((id) => readGuest(books, id)?.fullName);
    case 'channel':
      return [books.get('channels', change.channelId)?.name];
    case 'payer':
      return [books.get('folios', change.folioId)?.payer];
    default:
      return [];
  }
}

export const tellChange = (books: Books, change: StayChange): ToldChange => ({
  change,
  names: namesIn(books, change).filter((name) => name !== undefined),
});

function fateOf({ voids, conflicts }: StayHistory, { id }: StayChange): ToldChange['fate'] {
  if (voids.some(({ targetId, spans }) => targetId === id && !spans)) return 'undone';
  return conflicts.some(({ lost }) => lost.id === id) ? 'overridden' : undefined;
}

/** Who changed what, and when. */
export function stayStory(books: Books, stayId: string): StayStory | undefined {
  const history = stayHistories.get(books, stayId);
  if (!history) return undefined;
  const { booking, changes } = history;
  return {
    booking,
    roomName: books.get('rooms', booking.roomId)?.name,
    changes: changes.map((change) => ({ ...tellChange(books, change), fate: fateOf(history, change) })),
  };
}

/** The company or agency that owes the room, or the latest part of it that any does. */
export function payerNameOf(books: Books, stayId: string): string | undefined {
  const terms = stayHistories.get(books, stayId)?.terms;
  return terms && books.get('folios', payerFolioOf(terms))?.payer;
}
