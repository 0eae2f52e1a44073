import { deviceLanguage } from '@/lib/device/locale';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import { i18n } from '@/lib/i18n';
import type { Language } from '@/lib/i18n/languages';
import { persistedStore } from './persisted';

interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
  lastMethod: PaymentMethod;
}

export const usePreferences = persistedStore<Preferences>('preferences', () => ({
  language: deviceLanguage(),
  theme: 'system',
  lastMethod: 'cash',
}));

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

export function rememberMethod(lastMethod: PaymentMethod): void {
  if (lastMethod !== usePreferences.getState().lastMethod) usePreferences.setState({ lastMethod });
}
