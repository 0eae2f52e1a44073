import type { MoneyStyle } from './currencies';

type FigureStyle = Pick<MoneyStyle, 'digits' | 'decimal'> & { group?: string };

const NO_BREAK_SPACE = '\u00a0';

/** The figure alone. Without a `group` mark it is the plain form, for inputs and exports. */
export function formatFigure(minorUnits: number, { digits, decimal, group = '' }: FigureStyle): string {
  const padded = String(Math.abs(minorUnits)).padStart(digits + 1, '0');
  const whole = padded.slice(0, padded.length - digits).replace(/\B(?=(\d{3})+$)/g, group);
  const fraction = digits > 0 ? decimal + padded.slice(-digits) : '';
  return `${minorUnits < 0 ? '-' : ''}${whole}${fraction}`;
}

export function formatMoney(minorUnits: number, style: MoneyStyle): string {
  const figure = formatFigure(Math.abs(minorUnits), style);
  const gap = /[A-Za-z.]$/.test(style.sign) ? NO_BREAK_SPACE : '';
  const signed = style.signFirst ? style.sign + gap + figure : figure + NO_BREAK_SPACE + style.sign;
  return minorUnits < 0 ? `−${signed}` : signed;
}

/** A quantity or a percentage. */
export function formatDecimal(value: number, { decimal }: Pick<MoneyStyle, 'decimal'>): string {
  return String(value).replace('.', decimal);
}
