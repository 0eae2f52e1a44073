import type { Books } from '@/lib/domain/books/books';
import { totalsIncomplete } from '@/lib/domain/folio/account';
import { ledgers, type Ledger } from '@/lib/domain/folio/ledger';
import { propertyOf } from '@/lib/domain/books/property';
import type { Property } from '@/lib/domain/records/property';
import { LINE_TABLES } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { checkManager, type Desk } from './desk';
import { checkedBasics, type PropertyBasics } from './onboarding';
import { rezoneStays } from './stay-dates';

export type BusinessDetails = PropertyBasics & Pick<Property, 'address' | 'taxId' | 'logoUri'>;

const hasLines = ({ lines }: Ledger): boolean => lines.length > 0;

/** A line that was set aside as unreadable is money too. */
export const isCurrencyLocked = (books: Books): boolean =>
  ledgers.open(books).some(hasLines) ||
  books.shelved.openSums().length > 0 ||
  LINE_TABLES.some((table) => books.count(table) > 0) ||
  totalsIncomplete(books);

const PRICED_TABLES = ['rooms', 'stays', 'stayChanges', 'bikes', 'bikeRentals', 'expenses', 'shifts'] as const;
const AMOUNT_FIELD = /^(rate(Hour|Night|Month)?|dailyRate|price|deposit|amount|\w+Cash)$/;

/** Amounts are minor units, so a rate of 50.00 would otherwise read 5,000 in a currency without decimals. */
function keepFigures(desk: Desk, moreDigits: number): void {
  const rescale = (amount: number): number =>
    moreDigits > 0 ? amount * 10 ** moreDigits : Math.round(amount / 10 ** -moreDigits);
  for (const table of PRICED_TABLES) {
    for (const row of desk.books.all(table)) {
      const text = JSON.stringify(row, (field, value) =>
        typeof value === 'number' && AMOUNT_FIELD.test(field) ? rescale(value) : value,
      );
      if (text !== JSON.stringify(row)) desk.put(table, JSON.parse(text));
    }
  }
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
  if (basics.timeZone !== before.timeZone) rezoneStays(desk, before.timeZone, basics.timeZone);
  const { address, taxId, logoUri } = details;
  desk.put('property', { ...before, ...basics, currencyDigits, address, taxId, logoUri });
}
