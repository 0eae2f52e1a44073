import { usualCategory } from '@/lib/domain/expenses/categories';
import type { Words } from './wording';

export function categoryName({ t }: Words, saved: string): string {
  const usual = usualCategory(saved);
  return usual ? t(`expenses.categories.${usual}`) : saved || t('expenses.uncategorised');
}
