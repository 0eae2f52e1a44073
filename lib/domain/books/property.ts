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

/** The tax that a line posted now takes. */
export function currentTax(books: Books): TaxTerms {
  const settings = books.all('taxSettings')[0];
  return { taxRate: settings?.defaultRate ?? 0, taxIncluded: settings?.pricesIncludeTax ?? false };
}
