import type { Account } from '@/lib/domain/folio/account';
import { claimKey, nextClaim } from '@/lib/domain/folio/claims';
import { amountDue } from '@/lib/domain/folio/folio';
import { ledgerOf } from '@/lib/domain/folio/ledger';
import { receiptKind, splitPayment, type OverpaymentChoice } from '@/lib/domain/folio/payment-rules';
import { isSameDebtor, oldestFirst } from '@/lib/domain/folio/related';
import { sumOf } from '@/lib/domain/money/arithmetic';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import type { Day } from '@/lib/domain/time/calendar';
import { checkQuarter } from './concessions';
import type { Desk } from './desk';
import { momentOn, postAdjustment, postOnce, postPayment, type LineInput, type Posted } from './posting';

export interface PaymentInput extends LineInput {
  amount: number;
  method: PaymentMethod;
  note?: string;
  /** Needed when the amount is more than is due. */
  overpayment?: OverpaymentChoice;
  /** For money that came in on an earlier day. */
  day?: Day;
  /** Other folios that the same money settles. */
  alsoFolioIds?: string[];
  /** What a payer still owes after this payout is what it keeps back, which closes the debt. */
  payerKeepsRest?: boolean;
}

export interface Paid extends Posted {
  /** Each folio as it now stands, in the order that it was paid, with what went to it and what its payer kept back. */
  parts: { account: Account; amount: number; kept: number }[];
}

/** The debtor's own folios, oldest debt first, then the others as the desk added them. */
function inPayingOrder(desk: Desk, { folioId, alsoFolioIds = [] }: PaymentInput): Account[] {
  const accounts = [...new Set([folioId, ...alsoFolioIds])].map((id) => desk.account(id));
  const isOwn = ({ id }: Account): boolean =>
    id === folioId || isSameDebtor(desk.books, ledgerOf(desk.books, folioId), ledgerOf(desk.books, id));
  return [...accounts.filter(isOwn).sort(oldestFirst), ...accounts.filter((account) => !isOwn(account))];
}

export function recordPayment(desk: Desk, input: PaymentInput): Paid {
  const { method, note } = input;
  const accounts = inPayingOrder(desk, input);
  const parts = accounts.map(({ id }) => ({ id, amount: 0, kept: 0 }));
  const posted = postOnce(desk, input, (opened, group) => {
    const main = accounts.find(({ id }) => id === opened.id) ?? opened;
    const split = splitPayment(main, accounts, input);
    const at = momentOn(desk, main, input.day);
    for (const [account, amount] of split)
      postPayment(desk, group, account.id, { kind: receiptKind(account), method, amount, note, at });
    for (const part of parts) {
      part.amount = sumOf(split, ([{ id }, amount]) => (id === part.id ? amount : 0));
      const account = input.payerKeepsRest ? desk.account(part.id) : undefined;
      part.kept = account?.payer ? amountDue(account.folio) : 0;
      if (part.kept === 0) continue;
      const claim = nextClaim(desk.books, claimKey('debt', part.id));
      postAdjustment(desk, group, part.id, { kind: 'payer_kept', amount: part.kept, claim, at });
      checkQuarter(desk, part.id);
    }
    return sumOf(parts, ({ amount }) => amount);
  });
  const accountOf = (id: string): Account => (id === posted.account.id ? posted.account : desk.account(id));
  return { ...posted, parts: parts.map(({ id, ...part }) => ({ ...part, account: accountOf(id) })) };
}
