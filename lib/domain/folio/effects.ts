import type { Adjustment, Charge, Payment, PaymentMethod } from '../records/ledger';

/** `recovered` is the part of a write-off that has been paid, or taken off the bill, after all. */
export type LineKind = (Charge | Payment | Adjustment)['kind'] | 'recovered';

/** What a line does. Folios, reports, shifts and documents only add these up. */
export interface Effect {
  /** Charges with tax, less discounts. */
  billed: number;
  net: number;
  tax: number;
  /** Deposits, payments and security that was applied. */
  received: number;
  refunded: number;
  /** Received less refunded. */
  revenue: number;
  /** Held for the guest, outside the balance. */
  security: number;
  /** Money in less money out, by any method. */
  money: number;
  /** The part of that in cash. */
  drawer: number;
  /** Debts less credits from before the app. */
  opening: number;
  /** Credit that came from other folios, less what went to them. */
  moved: number;
  writtenOff: number;
  keptByPayers: number;
  /** The most that can be handed back. */
  refundable: number;
  /** What is owed. Below zero, it is credit. */
  balance: number;
}

export const noEffect = (): Effect => ({
  billed: 0,
  net: 0,
  tax: 0,
  received: 0,
  refunded: 0,
  revenue: 0,
  security: 0,
  money: 0,
  drawer: 0,
  opening: 0,
  moved: 0,
  writtenOff: 0,
  keptByPayers: 0,
  refundable: 0,
  balance: 0,
});

type OwnEffect = Partial<Omit<Effect, 'net' | 'revenue' | 'drawer' | 'balance'>>;

function ownEffect(kind: LineKind, amount: number, tax: number): OwnEffect {
  // Subtracted rather than negated, which would make a zero negative.
  const less = 0 - amount;
  switch (kind) {
    case 'room':
    case 'service':
    case 'extra':
    case 'bike':
    case 'fee':
      return { billed: amount, tax };
    case 'discount':
      return { billed: less, tax: 0 - tax };
    case 'deposit':
    case 'payment':
      return { received: amount, money: amount, refundable: amount };
    case 'refund':
      return { refunded: amount, money: less, refundable: less };
    case 'security':
      return { security: amount, money: amount };
    case 'security_return':
      return { security: less, money: less };
    case 'security_applied':
      return { security: less, received: amount, refundable: amount };
    case 'credit_in':
      return { moved: amount, refundable: amount };
    case 'credit_out':
      return { moved: less, refundable: less };
    case 'write_off':
      return { writtenOff: amount };
    case 'recovered':
      return { writtenOff: less };
    case 'payer_kept':
      return { keptByPayers: amount };
    case 'opening_debt':
      return { opening: amount };
    case 'opening_credit':
      return { opening: less, refundable: amount };
  }
}

/** The one place that says what each kind of line does. `amount` includes `tax`. */
export function effectOf({
  kind,
  amount,
  tax = 0,
  method,
}: {
  kind: LineKind;
  amount: number;
  tax?: number;
  method?: PaymentMethod;
}): Effect {
  const own = ownEffect(kind, amount, tax);
  const { billed = 0, received = 0, refunded = 0, security = 0, money = 0, refundable = 0 } = own;
  const { opening = 0, moved = 0, writtenOff = 0, keptByPayers = 0, tax: ownTax = 0 } = own;
  const revenue = received - refunded;
  return {
    billed,
    net: billed - ownTax,
    tax: ownTax,
    received,
    refunded,
    revenue,
    security,
    money,
    drawer: method === 'cash' ? money : 0,
    opening,
    moved,
    writtenOff,
    keptByPayers,
    refundable,
    balance: billed + opening - revenue - moved - writtenOff - keptByPayers,
  };
}

/** Field by field, as a loop over their names takes many times as long. */
export function sumEffects(lines: Iterable<{ effect: Effect }>): Effect {
  const sum = noEffect();
  for (const { effect } of lines) {
    sum.billed += effect.billed;
    sum.net += effect.net;
    sum.tax += effect.tax;
    sum.received += effect.received;
    sum.refunded += effect.refunded;
    sum.revenue += effect.revenue;
    sum.security += effect.security;
    sum.money += effect.money;
    sum.drawer += effect.drawer;
    sum.opening += effect.opening;
    sum.moved += effect.moved;
    sum.writtenOff += effect.writtenOff;
    sum.keptByPayers += effect.keptByPayers;
    sum.refundable += effect.refundable;
    sum.balance += effect.balance;
  }
  return sum;
}
