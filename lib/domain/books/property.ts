import { dayOf, type Day, type Instant } from '../time/calendar';
import type { Books } from './books';
import type { TaxTerms } from '../money/arithmetic';
import type { Property } from '../records/property';
import { Refusal } from '../refusals/refusal';

export function findProperty(books: Books): Property | undefined {
  return books.all('property')[0];
}

export function propertyOf(books: Books): Property {
  const property = findProperty(books);
  if (!property) throw new Refusal('common.refused.notFound');
  return property;
}

/** The day of a moment on the property's clock. */
export const dayIn = (books: Books, instant: Instant): Day => dayOf(instant, propertyOf(books).timeZone);

/** The tax settings were set aside, and have not been saved since. */
export function isTaxLost(books: Books): boolean {
  const savedAt = books.all('taxSettings')[0]?.updatedAt ?? '';
  return books.all('quarantine').some(({ table, foundAt }) => table === 'taxSettings' && savedAt < foundAt);
}

/** The tax that a line posted now takes. */
export function currentTax(books: Books): TaxTerms {
  const settings = books.all('taxSettings')[0];
  return { taxRate: settings?.defaultRate ?? 0, taxIncluded: settings?.pricesIncludeTax ?? false };
}

/** As `currentTax`, for an action that bills. */
export function taxToBill(books: Books): TaxTerms {
  if (isTaxLost(books)) throw new Refusal('data.review.taxLost');
  return currentTax(books);
}
