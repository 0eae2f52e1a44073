import { contentOf, type Row } from '../records/tables';
import { ascending } from '../time/calendar';

/** Last write wins. The order is total, so every device keeps the same version. */
export const supersedes = (row: Row, other: Row): boolean =>
  (ascending(row.updatedAt, other.updatedAt) ||
    ascending(row.writtenAt ?? '', other.writtenAt ?? '') ||
    ascending(row.deviceId, other.deviceId) ||
    ascending(contentOf(row), contentOf(other))) > 0;
