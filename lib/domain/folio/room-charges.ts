import { discountOn, type ChargeDraft } from './discounts';
import { liveCharges, liveDiscounts, type ChargeLine, type Folio } from './folio';
import { priceLine, sumOf, type TaxTerms } from '../money/arithmetic';
import type { Stay } from '../records/lodging';

export const roomCharges = (folio: Folio): ChargeLine[] =>
  liveCharges(folio).filter(({ record }) => record.kind === 'room');

/** The hours, nights or months that a room charge still stands for. */
function unitsStanding(folio: Folio, charge: ChargeLine): number {
  return charge.record.qty - sumOf(liveDiscounts(folio, charge.id), ({ record }) => record.unitsReturned ?? 0);
}

/** How many of the units still charged come after the stay's first `kept`. Waived time keeps its place in the stay. */
function unitsChargedAfter(folio: Folio, kept: number): number {
  let reached = 0;
  let after = 0;
  for (const line of folio.lines) {
    // A void without a reason undid a move, so its time was never part of the stay.
    if (line.type !== 'charge' || line.record.kind !== 'room' || line.voidedBy?.reason === '') continue;
    const units = unitsStanding(folio, line);
    reached += units;
    if (!line.voidedBy) after += Math.min(units, Math.max(0, reached - kept));
  }
  return after;
}

function draftReturns(stay: Stay, folio: Folio, units: number): ChargeDraft[] {
  const drafts: ChargeDraft[] = [];
  let remaining = units;
  for (const charge of roomCharges(folio).reverse()) {
    const standing = unitsStanding(folio, charge);
    const unitsReturned = Math.min(remaining, standing);
    if (unitsReturned <= 0) continue;
    // Priced on the charge's own terms, so that what stays is what a shorter booking would have cost.
    const totalFor = (qty: number): number => priceLine({ ...charge.record, qty }).total;
    const saved = Math.min(charge.left, totalFor(standing) - totalFor(standing - unitsReturned));
    if (saved > 0) drafts.push({ ...discountOn(charge, saved), unitsReturned, label: stay.rateType });
    remaining -= unitsReturned;
  }
  return drafts;
}

/**
 * The lines that take the room's price from one length of stay to another: only the difference.
 * Time that the desk waived by voiding its charge is neither charged again nor given back twice.
 */
export function draftRepricing(
  stay: Stay,
  folio: Folio,
  units: { from: number; to: number },
  tax: TaxTerms,
): ChargeDraft[] {
  const posted = sumOf(roomCharges(folio), (charge) => unitsStanding(folio, charge));
  if (units.to < units.from) {
    const givenUp = Math.max(units.from, posted) - units.to;
    return draftReturns(stay, folio, Math.min(givenUp, unitsChargedAfter(folio, units.to)));
  }
  const qty = units.to - Math.max(units.from, posted);
  return qty > 0 ? [{ kind: 'room', label: stay.rateType, description: '', qty, unitPrice: stay.rate, ...tax }] : [];
}
