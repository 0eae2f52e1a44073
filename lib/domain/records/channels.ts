import { z } from 'zod';
import { percent, stamped } from './fields';

export const channelSchema = stamped.extend({
  name: z.string().min(1),
  commissionPct: percent,
  deleted: z.boolean().optional(),
});

export type Channel = z.output<typeof channelSchema>;
