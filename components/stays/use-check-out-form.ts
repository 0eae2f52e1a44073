import { useState } from 'react';
import { z } from 'zod';
import { OVERPAYMENT_CHOICES } from '@/components/folio/MoneyFields';
import { ANY_REASON } from '@/components/folio/use-money-form';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeDialog } from '@/components/ui/overlays';
import { useFailureText } from '@/components/ui/use-failure';
import type { CheckOutInput } from '@/lib/actions/check-out';
import type { CheckOutTerms } from '@/lib/actions/check-out-terms';
import type { SecurityChoice } from '@/lib/actions/security';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import type { Stay } from '@/lib/domain/records/stays';
import { toWallTime, type WallTime } from '@/lib/domain/time/calendar';
import { useUsualMethod } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useCheckOut, useCheckOutTerms } from '@/lib/hooks/use-stays';

export interface CheckOutProps {
  stay: Stay;
  /** Checks out, and says so. */
  commit(input: CheckOutInput): Promise<void>;
}

/** What decides the bill, before any money is handed over. */
interface Choices extends Pick<CheckOutInput, 'basis' | 'addedTo'> {
  /** Now, until it is set. */
  leftAt?: WallTime;
  useCredit: boolean;
  security: SecurityChoice;
}

export type CheckOutForm = ReturnType<typeof useCheckOutForm>;

export function useCheckOutForm({ stay, commit, termsNow }: CheckOutProps & { termsNow: CheckOutTerms }) {
  const { format } = useWords();
  const rules = useRules();
  const failureText = useFailureText();
  const readTerms = useCheckOutTerms();
  const checkOut = useCheckOut();
  const { undone } = termsNow;
  const asBefore = undone && { leftAt: toWallTime(undone.leftAt, format.zone), basis: undone.basis };
  const [choices, setChoices] = useState<Choices>({ ...asBefore, useCredit: true, security: 'apply' });

  const leftAt = choices.leftAt && rules.instant.safeParse(choices.leftAt);
  const departure = { stayId: stay.id, leftAt: leftAt?.data, addedTo: choices.addedTo };
  const asSet = readTerms(departure.leftAt || departure.addedTo ? departure : undefined);
  const terms = asSet.result ?? termsNow;
  const departureError = leftAt?.error?.issues[0]?.message ?? (asSet.refusal && failureText(asSet.refusal));

  const basis = terms.bases.find((each) => each === choices.basis) ?? terms.suggested;
  const { account } = terms[basis ?? 'booked'] ?? terms.booked;
  const { balance, security } = account.folio;
  const unsettled: CheckOutInput = { ...choices, ...departure, basis, shownBalance: balance };
  const drawsOnOtherMoney = balance > 0 && (security > 0 || terms.creditElsewhere > 0);
  /** The balance once credit and security have gone to it. */
  const rest = checkOut.preview(drawsOnOtherMoney ? unsettled : undefined).result?.account.folio.balance ?? balance;
  const direction = !basis || rest === 0 ? undefined : rest > 0 ? ('payment' as const) : ('refund' as const);
  // Until the desk types its own, the amount follows the balance.
  const suggested = { amount: format.typed(Math.abs(rest)), method: useUsualMethod() };

  const schema = z.object({
    amount: z
      .string()
      .default(suggested.amount)
      .pipe(rules.optionalMoney)
      .transform((amount) => amount ?? 0),
    method: rules.choice(PAYMENT_METHODS).optional(),
    overpayment: rules.choice(OVERPAYMENT_CHOICES).optional(),
    letGo: z.boolean(),
    reason: rules.optionalText,
  });
  function withMoney({ amount, method, overpayment, letGo, reason }: z.output<typeof schema>): CheckOutInput {
    if (!direction) return unsettled;
    if (direction === 'refund') return { ...unsettled, refund: { amount, method } };
    const payment = letGo && amount === 0 ? undefined : { amount, method: method ?? suggested.method, overpayment };
    return { ...unsettled, payment, letGo: letGo ? { reason } : undefined };
  }
  async function finish(input: CheckOutInput): Promise<void> {
    // A half-typed time must not pass for now. Its field says what is wrong.
    if (leftAt?.error) return;
    await commit(input);
    closeDialog();
  }
  const form = useActionForm({
    schema,
    defaults: { amount: undefined, method: undefined, overpayment: undefined, letGo: false, reason: '' },
    save: (money) => finish(withMoney(money)),
  });

  return {
    form,
    terms,
    choices,
    asBefore,
    departureError,
    basis,
    account,
    rest,
    direction,
    suggested,
    ...checkOut.preview(form.read && withMoney({ ...form.read, ...ANY_REASON })),
    choose(changes: Partial<Choices>): void {
      setChoices({ ...choices, ...changes });
      form.fill({ amount: undefined, overpayment: undefined, letGo: false });
    },
    leaveUnsettled: (): void => form.attempt(() => finish(unsettled)),
  };
}
