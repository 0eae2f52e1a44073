import { bikeStatus, inHouseStays, rentalDays } from '@/lib/domain/bikes/fleet';
import type { Account } from '@/lib/domain/folio/account';
import { checkAboveZero } from '@/lib/domain/folio/payment-rules';
import { priceLine } from '@/lib/domain/money/arithmetic';
import { currentTax } from '@/lib/domain/books/property';
import type { Bike } from '@/lib/domain/records/bikes';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { checkLineSize } from '@/lib/domain/stays/pricing';
import { foldText, tidyLine } from '@/lib/domain/text/text';
import type { Instant, Period } from '@/lib/domain/time/calendar';
import type { Desk } from './desk';
import { saveGuest, type GuestFields } from './guests';
import { postChargeFrom, postPayment, type Posted } from './posting';

type BikeInput = Pick<Bike, 'id' | 'plate' | 'model' | 'dailyRate'> & { inMaintenance: boolean };

const plateKey = (plate: string): string => foldText(plate).replace(/[\s.-]/g, '');

export function saveBike(desk: Desk, { inMaintenance, ...input }: BikeInput): Bike {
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
  guest: { id: string } | GuestFields;
  /** Which of the guest's checked-in stays, where there are several. */
  stayId?: string;
  dailyRate: number;
  deposit?: { amount: number; method: PaymentMethod };
}

export function rentBike(desk: Desk, input: RentalInput): Posted {
  const { id, bikeId, start, end, dailyRate, deposit } = input;
  if (desk.books.get('bikeRentals', id)) return { account: desk.account(id) };
  const status = bikeStatus(desk.books, desk.need('bikes', bikeId));
  if (status !== 'available') throw new Refusal(`bikes.refused.${status}`, { field: 'bikeId' });
  if (end <= start) throw new Refusal('stays.refused.endBeforeStart', { field: 'end' });
  checkLineSize({ qty: rentalDays(input), unitPrice: dailyRate });
  if (deposit) checkAboveZero(deposit.amount, 'deposit');

  const guestId = 'id' in input.guest ? desk.need('guests', input.guest.id).id : desk.newId();
  if (!('id' in input.guest)) saveGuest(desk, { ...input.guest, id: guestId });
  const stayIds = inHouseStays(desk.books).flatMap(({ stay }) => (stay.guestId === guestId ? [stay.id] : []));
  const stayId = stayIds.find((each) => each === input.stayId) ?? stayIds[0];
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
  const lineId = deposit && postPayment(desk, id, { kind: 'deposit', ...deposit }).id;
  return { account: desk.account(id), lineId };
}

interface ReturnInput {
  rentalId: string;
  end: Instant;
  /** Names the bike on the bill. */
  description: string;
}

export interface Returned {
  days: number;
  /** With tax. */
  total: number;
  /** The folio that took the charge. */
  billedTo: Account;
  /** The rental's own folio, which holds its deposit. */
  account: Account;
}

export function returnBike(desk: Desk, { rentalId, end, description }: ReturnInput): Returned {
  const rental = desk.need('bikeRentals', rentalId);
  if (rental.end) throw new Refusal('bikes.refused.returned');
  if (end > desk.now) throw new Refusal('bikes.refused.futureReturn', { field: 'end' });
  // A rental whose start is still to come has no valid end, and must be returnable all the same.
  if (end < rental.start && rental.start <= desk.now)
    throw new Refusal('stays.refused.endBeforeStart', { field: 'end' });
  desk.put('bikeRentals', { ...rental, end });

  const stay = desk.books.get('stays', rental.stayId);
  const folioId = stay?.status === 'checked_in' ? stay.id : rentalId;
  const days = rentalDays({ start: rental.start, end });
  const draft = {
    kind: 'bike',
    description,
    qty: days,
    unitPrice: rental.dailyRate,
    ...currentTax(desk.books),
  } as const;
  postChargeFrom(desk, ['bikeRentals', rentalId], folioId, draft);
  return { days, total: priceLine(draft).total, billedTo: desk.account(folioId), account: desk.account(rentalId) };
}
