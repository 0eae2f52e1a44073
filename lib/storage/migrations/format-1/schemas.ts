import { z } from 'zod';
import { MAX_AMOUNT } from '@/lib/domain/money/arithmetic';
import { bikeRentalSchema } from '@/lib/domain/records/bikes';
import { channelSchema } from '@/lib/domain/records/channels';
import { expenseSchema } from '@/lib/domain/records/expenses';
import { amount, id, instant, optional, percent, stamped, text } from '@/lib/domain/records/fields';
import { businessSchema, invoiceSchema } from '@/lib/domain/records/invoices';
import { guestSchema, roomSchema } from '@/lib/domain/records/lodging';
import type { Tables } from '@/lib/domain/records/tables';

/** The folio lines that this version of a stay or a rental had posted. */
const lineIds = optional(z.array(id));
const deleted = z.boolean().optional();
const line = stamped.extend({ stayId: id, staffId: optional(id) });

const stays = stamped.extend({
  roomId: id,
  guestId: id,
  channelId: optional(id),
  commissionPct: optional(percent),
  rateType: z.enum(['night', 'hour', 'month']),
  rate: amount,
  plannedStart: instant,
  plannedEnd: instant,
  actualIn: optional(instant),
  actualOut: optional(instant),
  status: z.enum(['reserved', 'checked_in', 'checked_out', 'cancelled', 'no_show']),
  moves: optional(z.int().min(0)),
  checkOuts: optional(z.int().min(0)),
  lineIds,
  adults: z.int().min(1).default(1),
  createdBy: optional(id),
});

const charges = line
  .extend({
    kind: z.enum(['room', 'service', 'extra', 'bike', 'fee', 'discount']),
    description: text,
    qty: z.number().min(0).max(MAX_AMOUNT),
    unitPrice: amount,
    taxRate: percent,
    taxIncluded: z.boolean().default(false),
    date: instant,
    targetId: optional(id),
    unitsReturned: optional(z.number().positive().max(MAX_AMOUNT)),
    refundId: optional(id),
    sourceId: optional(id),
    label: optional(z.enum(['night', 'hour', 'month', 'cancelled', 'no_show', 'refund'])),
  })
  .refine((charge) => charge.qty * charge.unitPrice <= MAX_AMOUNT, { path: ['qty'], error: 'Amount too large' });

const payments = line.extend({
  kind: z.enum(['deposit', 'payment', 'refund']),
  method: z.enum(['cash', 'card', 'transfer', 'other']),
  amount,
  at: instant,
  note: optional(z.string()),
});

const snapshot = z.object({
  business: businessSchema,
  taxLabel: text,
  guestName: optional(z.string()),
  room: optional(z.object({ name: z.string() })),
  period: optional(z.object({ start: instant, end: instant })),
  charges: z.array(charges),
  incomplete: z.boolean(),
});

export const FORMAT_1_SCHEMAS = {
  stays,
  charges,
  payments,
  voids: line.extend({ targetId: id, reason: text, at: instant, sourceId: optional(id) }),
  rooms: roomSchema.extend({ housekeeping: z.enum(['clean', 'dirty', 'out_of_order']) }),
  guests: guestSchema,
  bikeRentals: bikeRentalSchema.extend({ lineIds }),
  channels: channelSchema.extend({ deleted }),
  expenses: expenseSchema.extend({ deleted }),
  invoices: invoiceSchema.extend({ snapshot: optional(snapshot) }),
};

type Changed = keyof typeof FORMAT_1_SCHEMAS;
export type Old<Table extends Changed> = z.output<(typeof FORMAT_1_SCHEMAS)[Table]>;
export type OldTables = Omit<Tables, Changed> & { [Table in Changed]?: Old<Table>[] };
