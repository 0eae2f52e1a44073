import type { Row } from '../records/tables';
import { firstOfMonth } from '../time/calendar';

/** The fields of any row that others find it by. */
interface Keyed {
  id: string;
  stayId?: string;
  groupId?: string;
  otherFolioId?: string;
  claim?: { key: string };
  guestId?: string;
  companionIds?: string[];
  targetId?: string;
  intoId?: string;
  shiftId?: string;
  docImageUri?: string;
  snapshot?: { business: { logoUri?: string } };
  date?: string;
}

/** History on the disk is filed under these, so one that is added needs a new format. */
export const KEYS = {
  id: (row) => row.id,
  stayId: (row) => row.stayId,
  groupId: (row) => row.groupId,
  otherFolioId: (row) => row.otherFolioId,
  claim: (row) => row.claim?.key,
  guestId: (row) => row.guestId,
  shiftId: (row) => row.shiftId,
  picture: (row) => row.docImageUri ?? row.snapshot?.business.logoUri,
  month: (row) => row.date && firstOfMonth(row.date),
} satisfies Record<string, (row: Keyed) => string | undefined>;

const present = (keys: (string | undefined)[]): string[] => keys.filter((key) => key !== undefined);

export function keysOf(rows: Row[]): Set<string> {
  const keys = new Set<string | undefined>();
  for (const keyOf of Object.values(KEYS)) for (const row of rows) keys.add(keyOf(row));
  keys.delete(undefined);
  return keys as Set<string>;
}

/** Rows that share one of these can change each other's folio. */
export const tiesOf = ({ id, stayId, groupId, otherFolioId, claim }: Keyed): string[] =>
  present([id, stayId, groupId, otherFolioId, claim?.key]);

export const guestsNamedBy = ({ guestId, targetId, intoId, companionIds = [] }: Keyed): string[] =>
  present([guestId, intoId && targetId, intoId, ...companionIds]);
