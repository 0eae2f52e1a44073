import type { z } from 'zod';
import { bikeRentalSchema, bikeSchema } from './bikes';
import { channelSchema } from './channels';
import { expenseSchema } from './expenses';
import { invoiceSchema } from './invoices';
import { adjustmentSchema, chargeSchema, folioSchema, paymentSchema, voidSchema } from './ledger';
import { guestSchema, housekeepingSchema, roomSchema } from './lodging';
import { markSchema } from './marks';
import { declarationSettingsSchema, propertySchema, taxSettingsSchema } from './property';
import { quarantineSchema } from './quarantine';
import { shiftSchema, staffSchema } from './staff';
import { bookingSchema, stayChangeSchema } from './stays';

export const TABLE_SCHEMAS = {
  property: propertySchema,
  taxSettings: taxSettingsSchema,
  declarationSettings: declarationSettingsSchema,
  rooms: roomSchema,
  housekeeping: housekeepingSchema,
  guests: guestSchema,
  stays: bookingSchema,
  stayChanges: stayChangeSchema,
  folios: folioSchema,
  charges: chargeSchema,
  payments: paymentSchema,
  adjustments: adjustmentSchema,
  voids: voidSchema,
  channels: channelSchema,
  expenses: expenseSchema,
  bikes: bikeSchema,
  bikeRentals: bikeRentalSchema,
  invoices: invoiceSchema,
  staff: staffSchema,
  shifts: shiftSchema,
  marks: markSchema,
  quarantine: quarantineSchema,
} as const;

export type TableName = keyof typeof TABLE_SCHEMAS;
export type Row<Table extends TableName = TableName> = z.output<(typeof TABLE_SCHEMAS)[Table]>;
export type Tables = { [Table in TableName]?: Row<Table>[] };

/** A row as an action writes it, before saving stamps it. */
export type Unstamped<Table extends TableName> = WithoutStamps<Row<Table>>;
type WithoutStamps<Each> = Each extends unknown ? Omit<Each, 'updatedAt' | 'writtenAt' | 'deviceId' | 'seq'> : never;

/** All that a row says, which is the same on every device that holds it. */
export const contentOf = (row: object): string => JSON.stringify({ ...row, seq: undefined });

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

/** Leaves out the tables that have no rows. */
export function mapTables(tables: Tables, change: (rows: Row[], table: TableName) => Row[]): Tables {
  const filled = TABLE_NAMES.filter((table) => tables[table]?.length);
  return Object.fromEntries(filled.map((table) => [table, change(tables[table] ?? [], table)]));
}

/** What a device has set aside stays on it. */
export const SYNCED_TABLES = TABLE_NAMES.filter((table) => table !== 'quarantine');

export const LINE_TABLES = ['charges', 'payments', 'adjustments'] as const;
export type LineRow = Row<(typeof LINE_TABLES)[number]>;

/** The tables whose rows make up folios. Their rows are only ever added. */
export const LEDGER_TABLES = [...LINE_TABLES, 'voids', 'stayChanges'] as const;

/** Those, and the tables of what a folio belongs to. */
export const FOLIO_TABLES = [...LEDGER_TABLES, 'stays', 'bikeRentals', 'folios'] as const;

export function folioIdOf(row: Row, table: TableName): string | undefined {
  if (table === 'stays' || table === 'bikeRentals' || table === 'folios') return row.id;
  return 'stayId' in row ? row.stayId : undefined;
}

/** Everything that one action writes. */
export interface Changes {
  put: Tables;
  /** Only for tables that never sync. A row that syncs is marked deleted, so that it stays deleted. */
  remove?: { quarantine?: string[] };
}
