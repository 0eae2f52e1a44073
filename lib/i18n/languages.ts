export const LANGUAGES = ['en', 'vi', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that anyone can find their own. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', vi: 'Tiếng Việt', es: 'Español' };

export interface NumberStyle {
  decimal: '.' | ',';
  group: '.' | ',';
  signFirst: boolean;
}

export const NUMBER_STYLES: Record<Language, NumberStyle> = {
  en: { decimal: '.', group: ',', signFirst: true },
  vi: { decimal: ',', group: '.', signFirst: false },
  es: { decimal: ',', group: '.', signFirst: false },
};
