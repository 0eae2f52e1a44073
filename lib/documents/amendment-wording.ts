import type { Amendment } from '@/lib/domain/reports/amendments';
import { lineTitle } from './line-wording';
import { joinDetails, type Words } from './wording';

/** What was done, such as "Voided: Payment · Cash". */
export function amendmentTitle(words: Words, { kind, line }: Amendment): string {
  return words.t(`payments.amendment.${kind}`, { line: line ? lineTitle(words, line) : '' });
}

export function amendmentAmount({ format }: Words, { amount, replacement }: Amendment, gap = ' '): string {
  const amounts = new Set([amount, replacement?.amount].filter((each) => each !== undefined));
  return [...amounts].map(format.money).join(`${gap}→ `);
}

/** When, who and why. */
export function amendmentSignature({ t, format }: Words, { at, by, approvedBy, reason }: Amendment): string {
  return joinDetails(
    format.moment(at),
    by ?? t('folio.owner'),
    approvedBy && t('folio.approvedBy', { name: approvedBy }),
    reason,
  );
}
