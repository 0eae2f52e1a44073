import type { NumberStyle } from '@/lib/i18n/number-style';
import { plainDigits } from '../text/digits';
import { MAX_AMOUNT } from './arithmetic';
import type { MoneyStyle } from './currencies';

export type AmountProblem = 'empty' | 'sign' | 'letters' | 'ambiguous' | 'grouping' | 'decimals' | 'tooLarge';
export type Parsed = { value: number; problem?: undefined } | { value?: undefined; problem: AmountProblem };

type ReadingStyle = Pick<MoneyStyle, 'digits' | 'decimal' | 'group' | 'spellings' | 'endings'>;

// In threes, or the South Asian way: 1,00,000.
const GROUPED = /^[1-9](\d{0,2}([.,]\d{3})*|\d?([.,]\d{2})+)[.,]\d{3}$/;

// The dot in "Rs. 50" or "S/. 50" ends the sign. Taken for a decimal mark, it would make that 0.50.
const DOT_AFTER_SIGN = /([a-z/])\./g;

// Pasted text can bring marks of direction with it, and Arabic's thousands mark never means anything else.
const IGNORED = /[\s\u200e\u200f\u061c\u066c]/g;
const ARABIC_DECIMAL_MARK = '\u066b';

const tidy = (text: string): string =>
  plainDigits(text.normalize('NFKC')).toLowerCase().replace(DOT_AFTER_SIGN, '$1').replace(IGNORED, '');

/** The zeros that the letters after the figure stand for. */
function zerosOf(text: string, { endings }: ReadingStyle): number {
  const letters = /[\d.,]([a-z]+)$/.exec(text)?.[1];
  return Object.entries(endings).find(([ending]) => ending === letters)?.[1] ?? 0;
}

function withoutCurrency(typed: string, style: ReadingStyle): string {
  let text = tidy(typed).replace(ARABIC_DECIMAL_MARK, style.decimal);
  if (style.group === "'") text = text.replace(/['’](?=\d{3})/g, '');
  // Longest first, since a sign can contain the code: MOP$.
  for (const spelling of style.spellings.map(tidy).sort((a, b) => b.length - a.length)) {
    if (text.startsWith(spelling)) text = text.slice(spelling.length);
    if (text.endsWith(spelling) && zerosOf(text, style) === 0) text = text.slice(0, -spelling.length);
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

/** Reads an amount as people type it, into minor units. docs/regions.md gives the rules. */
export function parseAmount(typed: string, style: ReadingStyle): Parsed {
  const figure = withoutCurrency(typed, style);
  const zeros = zerosOf(figure, style);
  const text = zeros > 0 ? figure.replace(/[a-z]+$/, '') : figure;
  if (/^[.,]?$/.test(text)) return { problem: 'empty' };
  if (/[-+−–]/.test(text)) return { problem: 'sign' };
  if (/[^\d.,]/.test(text)) return { problem: 'letters' };

  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const role = at < 0 ? 'group' : roleOfLastMark(text, at, style);
  // 1,250tr is a million and a quarter to most who type it, and would be read as a thousand times that.
  const isUnsureMillions = zeros > 3 && role === 'group' && /^\d+[.,]\d+$/.test(text);
  if (role === 'ambiguous' || isUnsureMillions) return { problem: 'ambiguous' };

  const whole = role === 'decimal' ? text.slice(0, at) : text;
  const fraction = role === 'decimal' ? text.slice(at + 1) : '';
  const mixesMarks = whole.includes('.') && whole.includes(',');
  if (mixesMarks || (/[.,]/.test(whole) && !GROUPED.test(whole))) return { problem: 'grouping' };
  const places = style.digits + zeros;
  if (fraction.length > places && !/^0{1,2}$/.test(fraction)) return { problem: 'decimals' };

  const value = Number(whole.replace(/[.,]/g, '') + fraction.padEnd(places, '0').slice(0, places));
  return value > MAX_AMOUNT ? { problem: 'tooLarge' } : { value };
}

/** Reads a quantity or a percentage, of up to three decimals. */
export function parseDecimal(typed: string, style: NumberStyle): Parsed {
  const parsed = parseAmount(typed, { ...style, digits: 3, spellings: ['%'], endings: {} });
  return parsed.problem ? parsed : { value: parsed.value / 1000 };
}
