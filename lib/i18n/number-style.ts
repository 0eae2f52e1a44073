import { languageOf, type Locale } from './languages';
import NUMBER_STYLES from './regions/number-styles.json';

export interface NumberStyle {
  decimal: string;
  group: string;
  /** The South Asian way: 1,00,000. */
  groupsInPairs: boolean;
  signFirst: boolean;
  /** A space stands between the currency's sign and the figure. */
  signApart: boolean;
}

const BY_LOCALE: Record<string, NumberStyle> = NUMBER_STYLES;

export const numberStyle = (locale: Locale): NumberStyle => BY_LOCALE[locale] ?? NUMBER_STYLES[languageOf(locale)];
