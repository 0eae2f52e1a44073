import { format as formatDate } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { vi } from 'date-fns/locale/vi';
import { moneyStyle, type MoneyStyle } from '@/lib/domain/money/currencies';
import { formatDecimal, formatFigure, formatMoney } from '@/lib/domain/money/format';
import type { Property } from '@/lib/domain/records/property';
import { dayAsDate, dayOf, toWallTime, type Day, type Instant, type Period } from '@/lib/domain/time/calendar';
import { languageOf, type Locale } from '@/lib/i18n/languages';

// Functions, so that only the language in use is evaluated.
const DATE_LOCALES = { en: () => enGB, vi: () => vi, es: () => es };

/** Vietnamese numbers its weekdays and months, so a comma ends the one and no line breaks before the other. */
const inVietnamese = (pattern: string): string =>
  pattern.replace('EEE d', 'EEE, d').replace('d MMM', "d\u00a0'thg'\u00a0M");

/** Writes amounts and dates in the property's currency and time zone, for screens and documents alike. */
export interface Format {
  style: MoneyStyle;
  zone: string;
  /** $1,250.00 */
  money(minorUnits: number): string;
  /** 1,250.00 */
  figure(minorUnits: number): string;
  /** 1250.00, to prefill an input. Nothing stays blank. */
  typed(minorUnits: number | undefined): string;
  decimal(value: number): string;
  /** With a date-fns pattern, or as 10 Jun 2027. */
  day(day: Day, pattern?: string): string;
  /** 10 Jun 2027 */
  date(instant: Instant): string;
  /** 10 Jun 2027, 14:00 */
  dateTime(instant: Instant): string;
  /** 10 Jun, 14:00, with the year only when it is not this one. */
  moment(instant: Instant): string;
  /** 14:00 if that is today, otherwise 10 Jun. */
  brief(instant: Instant): string;
  /** 10 Jun – 12 Jun, or the hours of a single day. */
  period(period: Period): string;
}

export function createFormat(
  property: Pick<Property, 'currency' | 'currencyDigits' | 'timeZone'>,
  locale: Locale,
): Format {
  const style = moneyStyle(property, locale);
  const zone = property.timeZone;
  const today = (): Day => dayOf(new Date().toISOString(), zone);
  const language = languageOf(locale);
  const day: Format['day'] = (value, pattern = 'd MMM yyyy') =>
    formatDate(dayAsDate(value), language === 'vi' ? inVietnamese(pattern) : pattern, {
      locale: DATE_LOCALES[language](),
    });
  const shortDay = (value: Day): string => day(value, value.slice(0, 4) === today().slice(0, 4) ? 'd MMM' : undefined);
  const withTime = (instant: Instant, writeDay: (value: Day) => string): string => {
    const wall = toWallTime(instant, zone);
    return `${writeDay(wall.day)}, ${wall.time}`;
  };

  return {
    style,
    zone,
    money: (minorUnits) => formatMoney(minorUnits, style),
    figure: (minorUnits) => formatFigure(minorUnits, style),
    typed: (minorUnits) => (minorUnits === undefined ? '' : formatFigure(minorUnits, { ...style, group: '' })),
    decimal: (value) => formatDecimal(value, style),
    day,
    date: (instant) => day(dayOf(instant, zone)),
    dateTime: (instant) => withTime(instant, day),
    moment: (instant) => withTime(instant, shortDay),
    brief(instant) {
      const wall = toWallTime(instant, zone);
      return wall.day === today() ? wall.time : shortDay(wall.day);
    },
    period({ start, end }) {
      const [from, to] = [toWallTime(start, zone), toWallTime(end, zone)];
      return from.day === to.day
        ? `${shortDay(from.day)}, ${from.time} – ${to.time}`
        : `${shortDay(from.day)} – ${shortDay(to.day)}`;
    },
  };
}
