import type { Language } from './languages';
import en from './regions/names-en.json';
import es from './regions/names-es.json';
import vi from './regions/names-vi.json';

const NAMES: Record<Language, Record<string, string>> = { en, es, vi };

/** What a currency (EUR), a country (ES) or a zone's city (Europe/London) is called. */
export const regionName = (code: string, language: Language): string => NAMES[language][code] ?? code;
