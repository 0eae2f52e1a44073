import { expenses as en } from '@/lib/i18n/en/expenses';
import { expenses as es } from '@/lib/i18n/es/expenses';
import { expenses as vi } from '@/lib/i18n/vi/expenses';
import { foldText } from '../text/text';

type UsualCategory = keyof typeof en.categories;

const BY_NAME = new Map(
  [en, vi, es].flatMap(({ categories }) =>
    Object.entries(categories).map(([category, name]) => [foldText(name), category as UsualCategory]),
  ),
);

/** A usual category is the same one in whichever language it was saved. */
export const usualCategory = (name: string): UsualCategory | undefined => BY_NAME.get(foldText(name));
