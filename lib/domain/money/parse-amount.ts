import type { NumberStyle } from '@/lib/i18n/languages';
import { MAX_AMOUNT } from './arithmetic';
import type { MoneyStyle } from './currencies';

export type AmountProblem = 'empty' | 'sign' | 'letters' | 'ambiguous' | 'grouping' | 'decimals' | 'tooLarge';
export type Parsed = { value: number; problem?: undefined } | { value?: undefined; problem: AmountProblem };

type ReadingStyle = Pick<MoneyStyle, 'digits' | 'decimal' | 'group' | 'spellings'>;

// In threes, or the South Asian way: 1,00,000.
const GROUPED = /^[1-9](\d{0,2}([.,]\d{3})*|\d?([.,]\d{2})+)[.,]\d{3}$/;

// The dot in "Rs. 50" or "S/. 50" ends the sign. Taken for a decimal mark, it would make that 0.50.
const DOT_AFTER_SIGN = /([a-z/])\./g;

const tidy = (text: string): string =>
  text.normalize('NFKC').toLowerCase().replace(DOT_AFTER_SIGN, '$1').replace(/\s/g, '');

function withoutCurrency(typed: string, spellings: string[]): string {
  let text = tidy(typed);
  // Longest first, since a sign can contain the code: MOP$.
  for (const spelling of spellings.map(tidy).sort((a, b) => b.length - a.length)) {
    if (text.startsWith(spelling)) text = text.slice(spelling.length);
    if (text.endsWith(spelling)) text = text.slice(0, -spelling.length);
  }
  return text;
}

/** What the last mark in the text is for. */
function roleOfLastMark(text: string, at: number, style: ReadingStyle): 'decimal' | 'group' | 'ambiguous' {
  const mark = text.charAt(at);
  if (text.includes('.') && text.includes(',')) return 'decimal';
  if (text.indexOf(mark) < at) return 'group';
  if (text.length - at - 1 !== 3) return 'decimal';
  if (style.digits === 0 || (style.digits === 2 && mark === style.group)) return 'group';
  return style.digits === 3 && mark === style.decimal ? 'decimal' : 'ambiguous';
}

/** Reads an amount as people type it, into minor units. docs/balances.md gives the rules. */
export function parseAmount(typed: string, style: ReadingStyle): Parsed {
  const text = withoutCurrency(typed, style.spellings);
  if (/^[.,]?$/.test(text)) return { problem: 'empty' };
  if (/[-+−–]/.test(text)) return { problem: 'sign' };
  if (/[^\d.,]/.test(text)) return { problem: 'letters' };

  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const role = at < 0 ? 'group' : roleOfLastMark(text, at, style);
  if (role === 'ambiguous') return { problem: 'ambiguous' };

  const whole = role === 'decimal' ? text.slice(0, at) : text;
  const fraction = role === 'decimal' ? text.slice(at + 1) : '';
  const mixesMarks = whole.includes('.') && whole.includes(',');
  if (mixesMarks || (/[.,]/.test(whole) && !GROUPED.test(whole))) return { problem: 'grouping' };
  if (fraction.length > style.digits && !/^0{1,2}$/.test(fraction)) return { problem: 'decimals' };

  const value = Number(whole.replace(/[.,]/g, '') + fraction.padEnd(style.digits, '0').slice(0, style.digits));
  return value > MAX_AMOUNT ? { problem: 'tooLarge' } : { value };
}

/** Reads a quantity or a percentage, of up to three decimals. */
export function parseDecimal(typed: string, style: NumberStyle): Parsed {
  const parsed = parseAmount(typed, { ...style, digits: 3, spellings: ['%'] });
  return parsed.problem ? parsed : { value: parsed.value / 1000 };
}
