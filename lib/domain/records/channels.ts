import { z } from 'zod';
import { percent, stamped } from './fields';

export const channelSchema = stamped.extend({
  name: z.string().min(1),
  commissionPct: percent,
});

export type Channel = z.output<typeof channelSchema>;
