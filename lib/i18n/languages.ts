export const LANGUAGES = ['en', 'vi', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that anyone can find their own. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', vi: 'Tiếng Việt', es: 'Español' };

/** The app's language as written in a region: es-MX. */
export type Locale = `${Language}-${string}`;

export const languageOf = (locale: Locale): Language => locale.split('-')[0] as Language;
