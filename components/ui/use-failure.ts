import { router } from 'expo-router';
import { PlanNeeded } from '@/lib/domain/plans/plans';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { useWords } from '@/lib/hooks/use-property';
import { closeSheet, showToast } from './overlays';

/** Puts a refusal, or any other error, into words. */
export function useFailureText(): (error: unknown) => string {
  const { t, format } = useWords();
  return (error) => {
    if (!(error instanceof Refusal))
      return t('common.failed', { cause: error instanceof Error ? error.message : String(error) });
    const { amount, values } = error.details;
    return t(error.key, { ...values, amount: amount === undefined ? '' : format.money(amount) });
  };
}

/** Opens Plans, and says why, where a higher plan would lift the refusal. */
export function offerPlans(error: unknown, message: string): void {
  if (!(error instanceof PlanNeeded)) return;
  closeSheet();
  showToast({ message, failed: true });
  router.push('/plans');
}

/** Runs work that no form belongs to, and shows its failure in a toast. */
export function useAttempt(): (work: () => Promise<unknown>) => void {
  const failureText = useFailureText();
  return (work) => {
    work().catch((error: unknown) => {
      showToast({ message: failureText(error), failed: true });
      offerPlans(error, failureText(error));
    });
  };
}
