import { millisecondsInMinute } from 'date-fns/constants';
import { entriesOf } from '@/lib/domain/folio/groups';
import type { BikeRental } from '@/lib/domain/records/bikes';
import { checkBikeFree, checkRentalTerms, needOpenRental, type RentalEnded, type RentalTerms } from './bikes';
import { checkApproved, type Desk } from './desk';
import { newGroup } from './posting';
import { settleSecurity } from './security';
import { undoEntry } from './undo';

/** A slip is noticed at once. After this long the bike has been ridden. */
const SLIP_MS = 10 * millisecondsInMinute;

/** Time that the bike has been out is not given away without a manager. */
function checkTimeOut(desk: Desk, { start }: BikeRental): void {
  if (Date.parse(desk.now) - Date.parse(start) > SLIP_MS) checkApproved(desk, 'bikes.refused.alreadyOut');
}

export function changeRental(desk: Desk, terms: RentalTerms): BikeRental {
  const { end: plannedEnd, ...fields } = terms;
  const rental = needOpenRental(desk, terms.id);
  checkRentalTerms(desk, terms, rental);
  if (terms.start > rental.start) checkTimeOut(desk, rental);
  return desk.put('bikeRentals', { ...rental, ...fields, plannedEnd });
}

/** Nothing is charged, and the deposit goes back the way that it came. */
export function cancelRental(desk: Desk, { rentalId }: { rentalId: string }): RentalEnded {
  const rental = needOpenRental(desk, rentalId);
  checkTimeOut(desk, rental);
  desk.put('bikeRentals', { ...rental, end: desk.now, cancelled: true });
  const group = newGroup(desk);
  const security = settleSecurity(desk, group, rentalId, 'return');
  return { account: desk.account(rentalId), security, lineId: group.id, undoIds: [group.id] };
}

/** Undoes a return or a cancellation. */
export function reopenRental(desk: Desk, { rentalId, undoIds }: { rentalId: string; undoIds: string[] }): void {
  const rental = desk.need('bikeRentals', rentalId);
  checkBikeFree(desk, { ...rental, end: rental.plannedEnd ?? desk.now });
  for (const undoId of undoIds) if (entriesOf(desk.books, undoId).length > 0) undoEntry(desk, { undoId });
  desk.put('bikeRentals', { ...rental, end: undefined, cancelled: undefined });
}
