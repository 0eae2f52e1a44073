import { deviceLanguage } from '@/lib/device/locale';
import { i18n } from '@/lib/i18n';
import type { Language } from '@/lib/i18n/languages';
import { persistedStore } from './persisted';

interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
}

export const usePreferences = persistedStore<Preferences>('preferences', () => ({
  language: deviceLanguage(),
  theme: 'system',
}));

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
