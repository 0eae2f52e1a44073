import { z } from 'zod';
import { id, instant, optional, stamped } from './fields';

/** A fact about another record, kept apart from it so that an edit on another desk can't take it back. */
export const markSchema = stamped.extend({
  /** `deleted`: an expense, a channel or a picture. `seen`: something on a folio that needed a look. `merged`: a guest. */
  kind: z.enum(['deleted', 'seen', 'merged']),
  targetId: id,
  /** The guest whom a merged one has become. */
  intoId: optional(id),
  /** The folio that it is about, if any. */
  stayId: optional(id),
  at: instant,
  staffId: optional(id),
});

export type Mark = z.output<typeof markSchema>;

export const markId = (kind: Mark['kind'], targetId: string): string => `${kind}:${targetId}`;
