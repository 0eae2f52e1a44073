import type { Books } from '../books/books';
import { derivedIndex, lifeOf, type Derived } from '../books/derived-index';
import { standingVoids, voidsOf } from '../books/voids';
import type { Void } from '../records/ledger';
import type { Booking, Stay, StayChange } from '../records/stays';
import type { Period } from '../time/calendar';
import { carriedDiscounts, isLeftBehind, withTimeFreed } from './carried';
import { changesOf, knowledgeOf } from './changes';
import { mergeChanges, type Conflict } from './merge';
import { replay, termsAsBooked, type Step, type Terms } from './terms';
import { unseenDatesIn, type UnseenDates } from './unseen-dates';
import { timeFreed } from './waivers';

export interface StayHistory extends Derived {
  booking: Booking;
  /** All of them, in order: those that were undone or overridden too. */
  changes: StayChange[];
  /** The voids that stand on the stay's own folio. */
  voids: Void[];
  conflicts: Conflict[];
  unseenDates: UnseenDates | undefined;
  /** As they now are. */
  terms: Terms;
}

export const isActive = ({ status }: Pick<Stay, 'status'>): boolean => status === 'reserved' || status === 'checked_in';

/** The changes that hold, as if what was voided had never been. */
export function stepsOf({ booking, changes, voids }: Pick<StayHistory, 'booking' | 'changes' | 'voids'>): {
  steps: Step[];
  conflicts: Conflict[];
} {
  const stands = ({ id }: { id: string }): boolean => !voids.some(({ targetId }) => targetId === id);
  const knows = knowledgeOf(changes);
  const standing = changes.filter(stands);
  const { applied, conflicts } = knows ? mergeChanges(standing, knows) : { applied: standing, conflicts: [] };
  const steps = replay(booking, applied, carriedDiscounts(changes, voids));
  if (voids.length === 0) return { steps, conflicts };
  const freed = voids.filter(({ spans }) => spans).map((entry) => timeFreed(entry, steps));
  const voided = (terms: Terms, index: number): Terms => ({
    ...terms,
    waived: freed.flatMap((spans) => spans[index] ?? []),
    discounts: terms.discounts.filter(stands),
  });
  return {
    steps: steps.map(({ change, before, after }, index) => ({
      change,
      before: voided(before, index),
      after: voided(after, index + 1),
    })),
    conflicts,
  };
}

function deriveHistory(books: Books, id: string): StayHistory | undefined {
  const booking = books.get('stays', id);
  if (!booking) return undefined;
  const changes = changesOf(books, id);
  const voids = standingVoids(books, id)
    .filter((entry) => !isLeftBehind(changes, entry))
    .map((entry) => withTimeFreed(changes, entry));
  const { steps, conflicts } = stepsOf({ booking, changes, voids });
  const terms = steps.at(-1)?.after ?? termsAsBooked(booking);
  const { stay } = terms;
  const life = lifeOf([
    stay.plannedStart,
    stay.plannedEnd,
    stay.actualIn,
    stay.actualOut,
    ...changes.map(({ at }) => at),
  ]);
  const unseenDates = unseenDatesIn(changes, steps);
  return { id, booking, changes, voids, conflicts, unseenDates, terms, isOpen: isActive(stay), ...life };
}

/** A check-out outlasts every change before it. */
function endsInCheckOut(books: Books, id: string): boolean {
  const last = changesOf(books, id).findLast(({ kind }) => kind === 'status' || kind === 'carried');
  const status = last?.kind === 'carried' ? last.stay.status : last?.kind === 'status' && last.status;
  return status === 'checked_out' && voidsOf(books, id).length === 0;
}

export const stayHistories = derivedIndex({
  tables: ['stays', 'stayChanges', 'voids'],
  ownerOf: (row) => ('stayId' in row ? row.stayId : row.id),
  isSurelyClosed: endsInCheckOut,
  derive: deriveHistory,
});

export const readStay = (books: Books, id: string | undefined): Stay | undefined =>
  id === undefined ? undefined : stayHistories.get(books, id)?.terms.stay;

/** Those that are reserved or checked in. */
export const allActiveStays = (books: Books): Stay[] => stayHistories.open(books).map(({ terms }) => terms.stay);

/** Every stay that may have needed a room during the period, and some others. */
export const staysAround = (books: Books, period: Period): Stay[] => [
  ...allActiveStays(books),
  ...stayHistories.within(books, period).flatMap(({ terms: { stay } }) => (stay.status === 'checked_out' ? stay : [])),
];

/** A booking as a backup shows it: as the stay now is, with what it takes to get the booking back. */
export function bookingAsShown(books: Books, booking: Booking): Booking {
  const {
    formerRooms: _rooms,
    companionIds: _companions,
    ...stay
  } = readStay(books, booking.id) ?? termsAsBooked(booking).stay;
  const fields = [...new Set([...Object.keys(booking), ...Object.keys(stay)])] as (keyof Booking)[];
  const changed = fields.filter(
    (field) => field !== 'seq' && JSON.stringify(stay[field]) !== JSON.stringify(booking[field]),
  );
  const asBooked = Object.fromEntries(changed.map((field) => [field, booking[field] ?? null]));
  return changed.length > 0 ? Object.assign(stay, { asBooked }) : booking;
}
