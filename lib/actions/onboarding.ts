import { CURRENCIES } from '@/lib/domain/money/currencies';
import { findProperty } from '@/lib/domain/books/property';
import type { Property } from '@/lib/domain/records/property';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { isKnownZone } from '@/lib/domain/time/zone';
import type { Desk } from './desk';

export type PropertyBasics = Pick<Property, 'name' | 'currency' | 'timeZone'>;

type Denomination = Pick<Property, 'currency' | 'currencyDigits'>;

/** Checks the basics, and adds the currency's digits. Those of a currency in use stay, whatever new properties get. */
export function checkedBasics(basics: PropertyBasics, inUse?: Denomination): PropertyBasics & Denomination {
  const { name, currency, timeZone } = basics;
  if (!name.trim()) throw new Refusal('input.required', { field: 'name' });
  const currencyDigits = currency === inUse?.currency ? inUse.currencyDigits : CURRENCIES[currency]?.digits;
  if (currencyDigits === undefined) throw new Refusal('input.choose', { field: 'currency' });
  if (!isKnownZone(timeZone)) throw new Refusal('onboarding.refused.zone', { field: 'timeZone' });
  return { name, currency, currencyDigits, timeZone };
}

export function createProperty(desk: Desk, basics: PropertyBasics): Property {
  const blank = { id: desk.newId(), address: '', taxId: '', invoicePrefix: 'INV-', nextInvoiceNo: 1 };
  return findProperty(desk.books) ?? desk.put('property', { ...blank, ...checkedBasics(basics) });
}
