import { hasStarted, inHouseStays, rentalDays, rentalDuring } from '@/lib/domain/bikes/fleet';
import type { Account } from '@/lib/domain/folio/account';
import { amountOf, claimKey } from '@/lib/domain/folio/claims';
import { checkAboveZero, checkLineSize } from '@/lib/domain/folio/payment-rules';
import { readRental } from '@/lib/domain/folio/rentals';
import { keptGuestId } from '@/lib/domain/books/guests';
import { taxToBill } from '@/lib/domain/books/property';
import type { Bike, BikeRental } from '@/lib/domain/records/bikes';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { foldText, tidyLine } from '@/lib/domain/text/text';
import type { Instant, Period } from '@/lib/domain/time/calendar';
import { checkApproved, checkManager, type Desk } from './desk';
import { guestIdOf, type GuestChoice } from './guests';
import { newGroup, postCharge, postPayment, type Posted } from './posting';
import { settleSecurity, type Released, type SecurityChoice } from './security';

type BikeInput = Pick<Bike, 'id' | 'plate' | 'model' | 'dailyRate'> & { inMaintenance: boolean };

const plateKey = (plate: string): string => foldText(plate).replace(/[\s.-]/g, '');

/** Desk staff can send a bike to maintenance. Its rate is a manager's. */
export function saveBike(desk: Desk, { inMaintenance, ...input }: BikeInput): Bike {
  if (desk.books.get('bikes', input.id)?.dailyRate !== input.dailyRate) checkManager(desk);
  const plate = tidyLine(input.plate);
  if (!plate) throw new Refusal('input.required', { field: 'plate' });
  if (desk.books.all('bikes').some((other) => other.id !== input.id && plateKey(other.plate) === plateKey(plate))) {
    throw new Refusal('bikes.refused.plateTaken', { field: 'plate' });
  }
  return desk.put('bikes', { ...input, plate, status: inMaintenance ? 'maintenance' : 'available' });
}

interface RentalInput extends Period {
  /** Made when the form opens, so that a second press of save rents nothing more. */
  id: string;
  bikeId: string;
  guest: GuestChoice;
  /** Which of the guest's checked-in stays, where there are several. */
  stayId?: string;
  dailyRate: number;
  deposit?: { amount: number; method: PaymentMethod };
}

/** One of the guest's checked-in stays: the preferred one, if it is among them. */
function stayOfGuest({ books }: Desk, guestId: string, preferred: string | undefined): string | undefined {
  const stayIds = inHouseStays(books).flatMap(({ stay, guest }) =>
    guest.id === keptGuestId(books, guestId) ? [stay.id] : [],
  );
  return stayIds.find((each) => each === preferred) ?? stayIds[0];
}

export type RentalTerms = Pick<RentalInput, 'id' | 'bikeId' | 'start' | 'end' | 'dailyRate'>;

export function checkBikeFree({ books, now }: Desk, terms: RentalTerms): void {
  const other = rentalDuring(books, terms, now);
  if (other)
    throw new Refusal(hasStarted(other, now) ? 'bikes.refused.rented' : 'bikes.refused.booked', { field: 'bikeId' });
}

/** `agreed` is the rental that these terms change. */
export function checkRentalTerms(desk: Desk, terms: RentalTerms, agreed?: BikeRental): void {
  const bike = desk.need('bikes', terms.bikeId);
  const isSameBike = agreed?.bikeId === bike.id;
  if (terms.end <= terms.start) throw new Refusal('stays.refused.endBeforeStart', { field: 'end' });
  checkBikeFree(desk, terms);
  if (bike.status === 'maintenance' && !isSameBike) throw new Refusal('bikes.refused.maintenance', { field: 'bikeId' });
  checkLineSize({ qty: rentalDays(terms), unitPrice: terms.dailyRate });
  const least = Math.min(bike.dailyRate, isSameBike ? agreed.dailyRate : Infinity);
  if (terms.dailyRate < least) checkApproved(desk, 'common.refused.belowRate', { amount: least });
}

/** One that is out or booked. */
export function needOpenRental(desk: Desk, id: string): BikeRental {
  const rental = readRental(desk.books, id) ?? desk.need('bikeRentals', id);
  if (rental.end) throw new Refusal(rental.cancelled ? 'bikes.refused.cancelled' : 'bikes.refused.returned');
  return rental;
}

export function rentBike(desk: Desk, input: RentalInput): Posted {
  const { id, bikeId, start, end, dailyRate, deposit } = input;
  if (desk.books.get('bikeRentals', id)) return { account: desk.account(id) };
  checkRentalTerms(desk, input);
  if (deposit) checkAboveZero(deposit.amount, 'deposit');

  const guestId = guestIdOf(desk, input.guest);
  const stayId = stayOfGuest(desk, guestId, input.stayId);
  desk.put('bikeRentals', {
    id,
    bikeId,
    guestId,
    stayId,
    start,
    plannedEnd: end,
    dailyRate,
    deposit: deposit?.amount ?? 0,
  });
  const lineId = deposit && postPayment(desk, newGroup(desk), id, { kind: 'security', ...deposit }).id;
  return { account: desk.account(id), lineId, amount: deposit?.amount };
}

interface ReturnInput {
  rentalId: string;
  end: Instant;
  /** Names the bike on the bill. */
  description: string;
  /** Left out, the deposit stays held. */
  security?: SecurityChoice;
}

export interface RentalEnded {
  /** The rental's own folio, which holds its deposit. */
  account: Account;
  security: Released;
  /** The entries about the deposit, if there are any, to print a receipt for. */
  lineId: string;
  /** What `reopenRental` takes back. */
  undoIds: string[];
}

interface Returned extends RentalEnded {
  days: number;
  /** With tax. */
  total: number;
  /** The folio that took the charge. */
  billedTo: Account;
}

export function returnBike(desk: Desk, { rentalId, end, description, security = 'keep' }: ReturnInput): Returned {
  const rental = needOpenRental(desk, rentalId);
  if (!hasStarted(rental, desk.now)) throw new Refusal('bikes.refused.notStarted');
  if (end > desk.now) throw new Refusal('bikes.refused.futureReturn', { field: 'end' });
  if (end < rental.start) throw new Refusal('stays.refused.endBeforeStart', { field: 'end' });
  desk.put('bikeRentals', { ...rental, end });

  const folioId = stayOfGuest(desk, rental.guestId, rental.stayId) ?? rentalId;
  const days = rentalDays({ start: rental.start, end });
  const charge = postCharge(desk, newGroup(desk), folioId, {
    kind: 'bike',
    description,
    qty: days,
    unitPrice: rental.dailyRate,
    ...taxToBill(desk.books),

    returnedAt: end,
    claim: { key: claimKey('return', rentalId) },
  });
  const release = newGroup(desk);
  const released = settleSecurity(desk, release, rentalId, security, folioId);
  return {
    days,
    total: amountOf(charge),
    billedTo: desk.account(folioId),
    account: desk.account(rentalId),
    security: released,
    lineId: release.id,
    undoIds: [release.id, charge.id],
  };
}
