import { CURRENCIES, type Currency } from '@/lib/domain/money/currencies';
import { findProperty } from '@/lib/domain/books/property';
import type { Property } from '@/lib/domain/records/property';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { isKnownZone } from '@/lib/domain/time/zone';
import type { Desk } from './desk';

export type PropertyBasics = Pick<Property, 'name' | 'currency' | 'timeZone'>;

/** Checks the basics, and adds the currency's digits. */
export function checkedBasics(basics: PropertyBasics): PropertyBasics & { currencyDigits: Currency['digits'] } {
  if (!basics.name.trim()) throw new Refusal('input.required', { field: 'name' });
  const currency = CURRENCIES.find(({ code }) => code === basics.currency);
  if (!currency) throw new Refusal('input.choose', { field: 'currency' });
  if (!isKnownZone(basics.timeZone)) throw new Refusal('onboarding.refused.zone', { field: 'timeZone' });
  return { name: basics.name, currency: currency.code, currencyDigits: currency.digits, timeZone: basics.timeZone };
}

export function createProperty(desk: Desk, basics: PropertyBasics): Property {
  const blank = { id: desk.newId(), address: '', taxId: '', invoicePrefix: 'INV-', nextInvoiceNo: 1 };
  return findProperty(desk.books) ?? desk.put('property', { ...blank, ...checkedBasics(basics) });
}
