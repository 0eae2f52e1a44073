import type { Books } from '@/lib/domain/books/books';
import { fieldIn, type QuarantineRecord } from '@/lib/domain/records/quarantine';
import { TABLE_NAMES, type TableName } from '@/lib/domain/records/tables';
import type { StoreEnv } from './store-types';

const DAMAGE_REASONS = ['unreadable', 'invalid', 'duplicate', 'unknown', 'missing', 'changed', 'picture'] as const;
export type DamageReason = (typeof DAMAGE_REASONS)[number];

/** Stands in for the table where damage has made it impossible to tell. */
export const UNKNOWN_TABLE = 'unknown';

export interface Damage {
  table: string;
  raw: string;
  reason: DamageReason;
  /** The fields at fault. */
  detail?: string;
  /** What the row was saved as, where that is known from outside it. */
  saved?: Pick<QuarantineRecord, 'rowId' | 'stayId' | 'roomId'>;
}

export function isTableName(name: unknown): name is TableName {
  return TABLE_NAMES.includes(name as TableName);
}

/** Only an id that names a folio counts, since the damage may be in the id itself. */
function folioOf(raw: string, books: Pick<Books, 'get'>): string | undefined {
  const ids = new Set(Array.from(raw.matchAll(/"stayId"\s*:\s*"([^"]+)"/g), (match) => match[1]));
  const [id] = ids;
  return ids.size === 1 && (books.get('stays', id) ?? books.get('bikeRentals', id) ?? books.get('folios', id))
    ? id
    : undefined;
}

export function toQuarantine(damage: Damage[], books: Pick<Books, 'get'>, env: StoreEnv): QuarantineRecord[] {
  const foundAt = env.now().toISOString();
  return damage.map(({ table, raw, reason, detail, saved }) => ({
    id: env.newId(),
    updatedAt: foundAt,
    deviceId: '',
    table,
    rawJson: raw,
    error: detail ? `${reason}: ${detail}` : reason,
    foundAt,
    ...(saved ?? { stayId: table === 'stays' ? fieldIn(raw, 'id') : folioOf(raw, books) }),
  }));
}

/** Reads back what `toQuarantine` wrote as a record's error. */
export const reasonOf = ({ error }: QuarantineRecord): DamageReason =>
  DAMAGE_REASONS.find((each) => error === each || error.startsWith(`${each}: `)) ?? 'unreadable';
