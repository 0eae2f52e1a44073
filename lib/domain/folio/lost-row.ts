import type { Books } from '../books/books';
import { readGuest } from '../books/guests';
import { amount as amountField, instant } from '../records/fields';
import { PAYMENT_METHODS, type PaymentMethod } from '../records/ledger';
import { fieldIn, type QuarantineRecord } from '../records/quarantine';
import { TABLE_NAMES } from '../records/tables';
import type { Instant } from '../time/calendar';
import { ownerOf } from './account';
import { readLostForms, type LostForms } from './lost-forms';

/** Each takes the lost row's id, so that it is entered only once, and another desk's copy does not double it. */
export interface LostPayment {
  id?: string;
  amount?: number;
  method?: PaymentMethod;
  at?: Instant;
}

export interface LostCharge {
  id?: string;
  kind: 'extra' | 'service';
  description?: string;
  qty?: number;
  unitPrice?: number;
}

/** What can still be read of a row that was set aside. Any of it may be what was damaged. */
export interface LostRow extends LostForms {
  name?: string;
  roomName?: string;
  amount?: number;
  at?: Instant;
  /** It has been entered again, or has come from another desk. */
  isBack: boolean;
  /** What its form can be opened with. */
  payment?: LostPayment;
  charge?: LostCharge;
}

export function readLostRow(
  books: Books,
  { table, rawJson, rowId, stayId, roomId, foundAt }: QuarantineRecord,
): LostRow {
  const text = (field: string): string | undefined => fieldIn(rawJson, field);
  const money = (field: string): number | undefined => amountField.safeParse(Number(text(field))).data;
  const owner = stayId === undefined ? undefined : ownerOf(books, stayId);
  const id = rowId ?? text('id');
  const kind = text('kind');
  const [qty, unitPrice] = [Number(text('qty')) || undefined, money('unitPrice')];
  const amount = qty && unitPrice ? Math.round(qty * unitPrice) : money('amount');
  const at = instant.safeParse(text('at') ?? text('date') ?? text('plannedStart') ?? text('issuedAt')).data;

  const known = TABLE_NAMES.find((each) => each === table);
  const held = known && books.get(known, id);
  // A guest's or a room's earlier version can still be there. A line has no versions.
  const isBack = held !== undefined && (table === 'payments' || table === 'charges' || held.updatedAt >= foundAt);
  const isLine = !isBack && (owner?.stay ?? owner?.rental ?? owner?.guest) !== undefined;
  const method = PAYMENT_METHODS.find((each) => each === text('method'));
  return {
    name:
      owner?.payer ?? (owner?.guest ?? readGuest(books, text('guestId')))?.fullName ?? text('fullName') ?? text('name'),
    roomName: (owner?.room ?? books.get('rooms', roomId ?? text('roomId')))?.name,
    amount,
    at,
    isBack,
    ...(isLine &&
      table === 'payments' &&
      (kind === 'payment' || kind === 'deposit') && { payment: { id, amount, method, at } }),
    ...(isLine &&
      table === 'charges' &&
      (kind === 'extra' || kind === 'service') && {
        charge: { id, kind, description: text('description'), qty, unitPrice },
      }),
    ...(!isBack && id !== undefined && readLostForms(books, table, id, rawJson)),
  };
}
