// Hermes has no Intl.PluralRules, and i18next would silently give up on plurals without it.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';
import { vi } from './vi';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es }, vi: { translation: vi } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React and the documents' templates do the escaping.
  interpolation: { escapeValue: false },
});
