import { plainDigits } from '../text/digits';

const LONGEST_COUNTRY_CODE = 3;
const SHORTEST_NUMBER = 7;
const SHORTEST_PART = 3;
const MARKS = /[\s()+./-]/g;

/** A number without what is dialled before it: a plus, 00, or the 0 that is dialled only at home. */
export interface Phone {
  digits: string;
  hasCountryCode: boolean;
}

/** Undefined for anything but digits and the marks that people write among them. */
export function readPhone(text: string): Phone | undefined {
  const plain = plainDigits(text).replace('(0)', '');
  const digits = plain.replace(MARKS, '').replace(/^0+/, '');
  if (digits.length < SHORTEST_PART || /\D/.test(digits)) return undefined;
  return { digits, hasCountryCode: /^\W*(\+|00)/.test(plain) };
}

/** The number as it is, and without each length of country code that it may start with. */
const formsOf = ({ digits }: Phone): string[] =>
  Array.from({ length: LONGEST_COUNTRY_CODE + 1 }, (_, skipped) => digits.slice(skipped));

export function isSamePhone(a: Phone, b: Phone): boolean {
  const [short, long] = a.digits.length < b.digits.length ? [a, b] : [b, a];
  if (short.hasCountryCode || short.digits.length < SHORTEST_NUMBER) return a.digits === b.digits;
  return long.digits.endsWith(short.digits) && long.digits.length - short.digits.length <= LONGEST_COUNTRY_CODE;
}

/** Whether a number starts as the one being typed does, where only one of them has its country code. */
export function startsLike(phone: Phone, typed: Phone): boolean {
  if (typed.hasCountryCode && !phone.hasCountryCode)
    return formsOf(typed).some((form) => form.length >= SHORTEST_PART && phone.digits.startsWith(form));
  return phone.digits.includes(typed.digits) && formsOf(phone).some((form) => form.startsWith(typed.digits));
}

export const holdsPhone = (text: string): boolean =>
  new RegExp(`\\d{${SHORTEST_NUMBER}}`).test(plainDigits(text).replace(MARKS, ''));
