import { Refusal } from '@/lib/domain/refusals/refusal';
import { i18n } from '@/lib/i18n';

/** Words an error where no screen or no store is at hand, and so no amount can be shown. */
export function describeError(error: unknown): string {
  return error instanceof Refusal ? i18n.t(error.key, { ...error.details.values }) : String(error);
}
