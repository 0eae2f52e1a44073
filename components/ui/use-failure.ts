import { router } from 'expo-router';
import { create } from 'zustand';
import { PlanNeeded } from '@/lib/domain/plans/plans';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { useWords } from '@/lib/hooks/use-property';
import { useLocked } from './manager-lock';
import { closeSheet, hideToast, showToast } from './overlays';

/** Puts a refusal, or any other error, into words. */
export function useFailureText(): (error: unknown) => string {
  const { t, format } = useWords();
  return (error) => {
    if (!(error instanceof Refusal))
      return t('common.failed', { cause: error instanceof Error ? error.message : String(error) });
    const { amount, values, moments = {} } = error.details;
    const times = Object.fromEntries(Object.entries(moments).map(([name, moment]) => [name, format.dateTime(moment)]));
    return t(error.key, { ...values, ...times, amount: amount === undefined ? '' : format.money(amount) });
  };
}

/** Why Plans was opened. The screen says it, since a toast would cover the button that it asks for. */
export const usePlansReason = create<{ reason?: string }>()(() => ({}));

/** Opens Plans for a manager, where a higher plan would lift the refusal. Says whether it did. */
export function useOfferPlans(): (error: unknown) => boolean {
  const failureText = useFailureText();
  const isLocked = useLocked(true);
  return (error) => {
    if (isLocked || !(error instanceof PlanNeeded)) return false;
    closeSheet();
    hideToast();
    usePlansReason.setState({ reason: failureText(error) });
    router.push('/plans');
    return true;
  };
}

/** Runs work that no form belongs to, and shows its failure in a toast. */
export function useAttempt(): (work: () => Promise<unknown>) => void {
  const failureText = useFailureText();
  const offerPlans = useOfferPlans();
  return (work) => {
    work().catch((error: unknown) => {
      if (!offerPlans(error)) showToast({ message: failureText(error), failed: true });
    });
  };
}
