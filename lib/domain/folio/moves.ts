import type { Folio, FolioLine } from './folio';
import type { Stay, StayStatus } from '../records/lodging';
import { Refusal } from '../refusals/refusal';
import type { Instant } from '../time/calendar';
import { bookedPeriod, unitsOf, usedPeriod } from '../stays/pricing';
import { roomCharges } from './room-charges';

const COMES_FROM: Record<StayStatus, StayStatus | undefined> = {
  reserved: undefined,
  checked_in: 'reserved',
  checked_out: 'checked_in',
  cancelled: 'reserved',
  no_show: 'reserved',
};

export const checkOutsOf = (stay: Stay): number => stay.checkOuts ?? Number(stay.status === 'checked_out');

const inStatus = (stay: Stay, status: StayStatus): Stay => ({
  ...stay,
  status,
  moves: (stay.moves ?? 0) + 1,
  checkOuts: checkOutsOf(stay) + Number(status === 'checked_out'),
  lineIds: stay.lineIds ?? [],
});

export const wrongStatus = (stay: Stay): Refusal => new Refusal(`stays.refused.status.${stay.status}`);

export function moved(stay: Stay, status: StayStatus, now: Instant): Stay {
  if (COMES_FROM[status] !== stay.status) throw wrongStatus(stay);
  return {
    ...inStatus(stay, status),
    ...(status === 'checked_in' && { actualIn: now }),
    ...(status === 'checked_out' && { actualOut: now }),
  };
}

export function movedBack(stay: Stay): Stay {
  const status = COMES_FROM[stay.status];
  if (!status) throw wrongStatus(stay);
  const actualIn = status === 'checked_in' ? stay.actualIn : undefined;
  return { ...inStatus(stay, status), actualIn, actualOut: undefined };
}

/** What undoing the last move voids. A reservation has no room charge, so extensions go with the check-in. */
export function linesOfLastMove(stay: Stay, folio: Folio): FolioLine[] {
  if (stay.status === 'checked_in') return roomCharges(folio);
  return folio.lines.filter(
    (line) =>
      line.type === 'charge' && !line.voidedBy && line.record.move !== undefined && line.record.move === stay.moves,
  );
}

export type PriceBasis = 'booked' | 'used';

/** The hours, nights or months of a stay that ends now, as booked and as used. */
export function unitsAtCheckOut(stay: Stay, now: Instant, zone: string): Record<PriceBasis, number> {
  return {
    booked: unitsOf(stay.rateType, bookedPeriod(stay), zone),
    used: unitsOf(stay.rateType, usedPeriod(stay, now, zone), zone),
  };
}
