// Hermes has no Intl.PluralRules, and i18next would silently give up on plurals without it.
import 'intl-pluralrules';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';
import { vi } from './vi';

/** A language that nobody asks for is never evaluated. */
const whenUsed = (strings: () => object): ResourceLanguage => ({
  get translation() {
    return strings();
  },
});

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: whenUsed(() => en), es: whenUsed(() => es), vi: whenUsed(() => vi) },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React and the documents' templates do the escaping.
  interpolation: { escapeValue: false },
});
