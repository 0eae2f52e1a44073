import type { MoneyStyle } from './currencies';

type FigureStyle = Pick<MoneyStyle, 'digits' | 'decimal'> & Partial<Pick<MoneyStyle, 'group' | 'groupsInPairs'>>;

const NO_BREAK_SPACE = '\u00a0';
const IN_THREES = /\B(?=(\d{3})+$)/g;
const IN_PAIRS = /\B(?=(\d{2})*\d{3}$)/g;

/** The figure alone. Without a `group` mark it is the plain form, for inputs and exports. */
export function formatFigure(minorUnits: number, { digits, decimal, group = '', groupsInPairs }: FigureStyle): string {
  const padded = String(Math.abs(minorUnits)).padStart(digits + 1, '0');
  const whole = padded.slice(0, padded.length - digits).replace(groupsInPairs ? IN_PAIRS : IN_THREES, group);
  const fraction = digits > 0 ? decimal + padded.slice(-digits) : '';
  return `${minorUnits < 0 ? '-' : ''}${whole}${fraction}`;
}

export function formatMoney(minorUnits: number, style: MoneyStyle): string {
  const figure = formatFigure(Math.abs(minorUnits), style);
  const gap = style.signApart || /[A-Za-z.]$/.test(style.sign) ? NO_BREAK_SPACE : '';
  const signed = style.signFirst ? style.sign + gap + figure : figure + gap + style.sign;
  return minorUnits < 0 ? `−${signed}` : signed;
}

/** A quantity or a percentage. */
export function formatDecimal(value: number, { decimal }: Pick<MoneyStyle, 'decimal'>): string {
  return String(value).replace('.', decimal);
}
