import { deviceLanguage } from '@/lib/device/locale';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import type { Language } from '@/lib/i18n/languages';
import { persistedStore } from './persisted';

export interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
  lastMethod: PaymentMethod;
}

export const usePreferences = persistedStore<Preferences>('preferences', () => ({
  language: deviceLanguage(),
  theme: 'system',
  lastMethod: 'cash',
}));
