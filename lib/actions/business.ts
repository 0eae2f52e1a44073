import type { Books } from '@/lib/domain/books/books';
import { totalsIncomplete } from '@/lib/domain/folio/account';
import { propertyOf } from '@/lib/domain/books/property';
import type { Property } from '@/lib/domain/records/property';
import type { Row, TableName } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { checkManager, type Desk } from './desk';
import { checkedBasics, type PropertyBasics } from './onboarding';

export type BusinessDetails = PropertyBasics & Pick<Property, 'address' | 'taxId' | 'logoUri'>;

/** A line that was set aside as unreadable is money too. */
export const isCurrencyLocked = (books: Books): boolean =>
  books.count('charges') + books.count('payments') > 0 || totalsIncomplete(books);

/** Amounts are minor units, so a rate of 50.00 would otherwise read 5,000 in a currency without decimals. */
function keepFigures(desk: Desk, moreDigits: number): void {
  const rescale = (amount: number): number =>
    moreDigits > 0 ? amount * 10 ** moreDigits : Math.round(amount / 10 ** -moreDigits);
  function rescaleAll<Table extends TableName>(table: Table, ...fields: (keyof Row<Table>)[]): void {
    for (const row of desk.books.all(table)) {
      const amounts = fields.flatMap((field) => (row[field] ? [[field, rescale(Number(row[field]))]] : []));
      if (amounts.length > 0) desk.put(table, { ...row, ...Object.fromEntries(amounts) });
    }
  }
  rescaleAll('rooms', 'rateHour', 'rateNight', 'rateMonth');
  rescaleAll('stays', 'rate');
  rescaleAll('bikes', 'dailyRate');
  rescaleAll('bikeRentals', 'dailyRate', 'deposit');
  rescaleAll('expenses', 'amount');
  rescaleAll('shifts', 'openingCash', 'closingCash');
}

export function saveBusiness(desk: Desk, details: BusinessDetails): void {
  checkManager(desk);
  const before = propertyOf(desk.books);
  const basics = checkedBasics(details, before);
  const { currencyDigits } = basics;
  if (currencyDigits !== before.currencyDigits) {
    if (isCurrencyLocked(desk.books)) throw new Refusal('business.currencyLocked', { field: 'currency' });
    keepFigures(desk, currencyDigits - before.currencyDigits);
  }
  const { address, taxId, logoUri } = details;
  desk.put('property', { ...before, ...basics, currencyDigits, address, taxId, logoUri });
}
