import type { Books, TotalsView } from '../books/books';
import { MAX_AMOUNT, handOut, sumOf } from '../money/arithmetic';
import { PAYMENT_METHODS, type PaymentMethod } from '../records/ledger';
import { Refusal } from '../refusals/refusal';
import { holdsDeposit, type Account } from './account';
import { amountDue } from './folio';

export type OverpaymentChoice = 'change' | 'credit';

export function checkAboveZero(amount: number, field = 'amount'): void {
  if (!(amount > 0)) throw new Refusal('input.aboveZero', { field });
}

export function checkLineSize({ qty, unitPrice }: { qty: number; unitPrice: number }, field?: string): void {
  if (unitPrice < 0) throw new Refusal('input.amount.sign', { field });
  if (qty * unitPrice > MAX_AMOUNT) throw new Refusal('folio.refused.lineTooLarge', { field, amount: MAX_AMOUNT });
}

export const totalDue = (accounts: Account[]): number =>
  sumOf(accounts, (account) => (holdsDeposit(account) ? 0 : amountDue(account.folio)));

/** What is handed over beyond the debts. With no debt, or before arrival, the whole sum is an advance instead. */
export function overpayment(accounts: Account[], handedOver: number): number {
  const due = totalDue(accounts);
  return due > 0 ? Math.max(0, handedOver - due) : 0;
}

/** A tenant who hands over more is paying ahead. Anybody else's excess is for the desk to decide. */
export const usualOverpayment = ({ folio }: Account, excess: number): OverpaymentChoice | undefined =>
  excess <= folio.toCome ? 'credit' : undefined;

interface HandedOver {
  amount: number;
  method: PaymentMethod;
  overpayment?: OverpaymentChoice;
}

/** What each folio gets of the money handed over: its debt, in the order given. What is kept beyond that stays on `main`. */
export function splitPayment(
  main: Account,
  accounts: Account[],
  { amount, method, overpayment: chosen }: HandedOver,
): [Account, number][] {
  checkAboveZero(amount);
  const excess = overpayment(accounts, amount);
  const choice = excess > 0 ? (chosen ?? usualOverpayment(main, excess)) : 'credit';
  const details = { field: 'overpayment', amount: totalDue(accounts) };
  if (!choice) throw new Refusal('folio.refused.chooseOverpayment', details);
  if (choice === 'change' && method !== 'cash') throw new Refusal('folio.refused.changeOnCash', details);
  const parts = new Map(handOut(amount, accounts, (account) => totalDue([account])));
  const beyond = amount - sumOf(parts.values(), (part) => part);
  if (beyond > 0 && choice === 'credit') parts.set(main, (parts.get(main) ?? 0) + beyond);
  return [...parts];
}

export function receiptKind(account: Account): 'deposit' | 'payment' {
  const { stay, folio } = account;
  const isAdvance = stay?.status === 'checked_in' && folio.balance <= 0 && folio.toCome === 0;
  return holdsDeposit(account) || isAdvance ? 'deposit' : 'payment';
}

export const methodCounts: TotalsView<'payments'> = {
  name: 'methods',
  combine: (one, other) => one + other,
  tables: ['payments'],
  create: () => ({}),
  update(counts, before, payment) {
    if (payment && !before) counts[payment.method] = (counts[payment.method] ?? 0) + 1;
  },
};

/** A payment or two says little about a property, so cash starts this far ahead. */
const CASH_LEAD = 2;

/** The method that this property uses most. */
export function usualMethod(books: Books): PaymentMethod {
  const counts = books.view(methodCounts);
  const uses = (method: PaymentMethod): number => (counts[method] ?? 0) + (method === 'cash' ? CASH_LEAD : 0);
  return PAYMENT_METHODS.reduce((usual, method) => (uses(method) > uses(usual) ? method : usual));
}
