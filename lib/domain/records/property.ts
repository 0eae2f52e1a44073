import { z } from 'zod';
import { id, optional, percent, stamped, text } from './fields';

export const TAX_SETTINGS_ID = 'tax';
export const DECLARATION_SETTINGS_ID = 'declaration';

export const propertySchema = stamped.extend({
  name: z.string().min(1),
  address: text,
  taxId: text,
  currency: z.string().regex(/^[A-Z]{3}$/),
  currencyDigits: z.literal([0, 2, 3]),
  timeZone: z.string().min(1),
  logoUri: optional(z.string()),
  invoicePrefix: z.string().default('INV-'),
  nextInvoiceNo: z.int().min(1).default(1),
});

export const taxSettingsSchema = stamped.extend({
  id: id.default(TAX_SETTINGS_ID),
  pricesIncludeTax: z.boolean(),
  defaultRate: percent,
  label: text,
});

export const declarationSettingsSchema = stamped.extend({
  id: id.default(DECLARATION_SETTINGS_ID),
  requiredFields: z.array(z.string()),
  exportFormat: z.literal('csv').default('csv'),
});

export type Property = z.output<typeof propertySchema>;
