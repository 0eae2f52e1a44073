import type { z } from 'zod';
import { bikeRentalSchema, bikeSchema } from './bikes';
import { channelSchema } from './channels';
import { expenseSchema } from './expenses';
import { invoiceSchema } from './invoices';
import { chargeSchema, paymentSchema, voidSchema } from './ledger';
import { guestSchema, roomSchema, staySchema } from './lodging';
import { declarationSettingsSchema, propertySchema, taxSettingsSchema } from './property';
import { quarantineSchema } from './quarantine';
import { shiftSchema, staffSchema } from './staff';

export const TABLE_SCHEMAS = {
  property: propertySchema,
  taxSettings: taxSettingsSchema,
  declarationSettings: declarationSettingsSchema,
  rooms: roomSchema,
  guests: guestSchema,
  stays: staySchema,
  charges: chargeSchema,
  payments: paymentSchema,
  voids: voidSchema,
  channels: channelSchema,
  expenses: expenseSchema,
  bikes: bikeSchema,
  bikeRentals: bikeRentalSchema,
  invoices: invoiceSchema,
  staff: staffSchema,
  shifts: shiftSchema,
  quarantine: quarantineSchema,
} as const;

export type TableName = keyof typeof TABLE_SCHEMAS;
export type Row<Table extends TableName = TableName> = z.output<(typeof TABLE_SCHEMAS)[Table]>;
export type Tables = { [Table in TableName]?: Row<Table>[] };

/** A row as an action writes it, before saving stamps it. */
export type Unstamped<Table extends TableName> = Omit<Row<Table>, 'updatedAt' | 'deviceId' | 'seq'>;

/** All that a row says, which is the same on every device that holds it. */
export const contentOf = (row: object): string => JSON.stringify({ ...row, seq: undefined });

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

/** The tables whose rows make up folios. Their rows are only ever added. */
export const LEDGER_TABLES = ['charges', 'payments', 'voids'] as const;

/** Everything that one action writes. */
export interface Changes {
  put: Tables;
  /** Only for tables that never sync. A row that syncs is marked deleted, so that it stays deleted. */
  remove?: { quarantine?: string[] };
}
