import type { Disk } from '@/lib/device/disk-types';
import { folioIdOf, type Row, type TableName } from '@/lib/domain/records/tables';
import { hashOf } from '@/lib/domain/sync/digest';
import type { Damage } from './damage';
import { checksum, isObject, parseChecked, withChecksum } from './json';
import { checkRow, rawText } from './salvage';

/** What was saved, kept apart from the row itself so that damage to one spares the other. */
export type Label = [rowId: string, folioId?: string | null, roomId?: string | null];
export type Check = [sum: number, ...Label];
export type Checks = Partial<Record<TableName, Check[]>> & {
  /** The sums are `sumOfRow`. The first stores of format 2 have the `checksum` of each line instead. */
  byContent?: true;
};

/** From the hash that sync's digest takes of the row, so that filing reads each row's text once. */
export const sumOfRow = (contentHash: number, seq: unknown): number =>
  contentHash + (typeof seq === 'number' ? seq : 0);

const checksPath = (folder: string): string => `${folder}/checks.json`;

export function labelOf(row: Row, table: TableName, roomId?: string): Label {
  const folioId = table === 'quarantine' ? undefined : folioIdOf(row, table);
  if (roomId) return [row.id, folioId, roomId];
  return folioId ? [row.id, folioId] : [row.id];
}

export const writeChecks = (disk: Disk, folder: string, checks: Checks): Promise<void> =>
  disk.write(checksPath(folder), withChecksum(JSON.stringify({ ...checks, byContent: true }), 'hash'), {
    flush: false,
  });

/** They are read only once a table is in doubt. Undefined if they are damaged, or the format has none. */
export function checksIn(disk: Disk, folder: string): () => Promise<Checks | undefined> {
  let reading: Promise<Checks | undefined> | undefined;
  return () =>
    (reading ??= disk.read(checksPath(folder)).then((text) => parseChecked(text ?? '') as Checks | undefined));
}

export function unsound(table: TableName, candidate: unknown): Damage {
  const damage: Damage[] = [];
  checkRow(table, candidate, damage);
  return damage[0] ?? { table, raw: rawText(candidate), reason: 'changed' };
}

/** Gives each piece of damage the row that it is left of. A row of which nothing is left is reported as missing. */
export function blame(pieces: Damage[], lost: [table: string, label: Label][]): Damage[] {
  const unclaimed = new Set(lost);
  const claim = (entry: (typeof lost)[number] | undefined) => (entry && unclaimed.delete(entry) ? entry : undefined);
  const byId = new Map(lost.map((entry) => [entry[1][0], entry]));
  const named = pieces.map(({ raw }) => claim(byId.get(/\{"id":"([^"]+)"/.exec(raw)?.[1] ?? '')));
  const withLabel = (damage: Damage, entry: (typeof lost)[number] | undefined): Damage => {
    if (!entry) return damage;
    const [table, [rowId, stayId, roomId]] = entry;
    return { ...damage, table, saved: { rowId, stayId: stayId ?? undefined, roomId: roomId ?? undefined } };
  };
  // A row that was cut in two leaves more pieces than rows.
  let last = lost[0];
  const blamed = pieces.map((damage, index) => {
    last = named[index] ?? claim(unclaimed.values().next().value) ?? last;
    return withLabel(damage, last);
  });
  return [
    ...blamed,
    ...Array.from(unclaimed, (entry) => withLabel({ table: entry[0], raw: '', reason: 'missing' }, entry)),
  ];
}

/** Keeps exactly the rows that are as they were saved. */
export function verifyRows(
  table: TableName,
  candidates: unknown[],
  { [table]: checks = [], byContent }: Checks,
): { rows: Row[]; damage: Damage[] } {
  const sumOf = (row: Record<string, unknown>): number =>
    byContent ? sumOfRow(hashOf(row), row.seq) : checksum(JSON.stringify(row));
  const sums = new Map<unknown, number>(checks.map(([sum, id]) => [id, sum]));
  const rows = new Map<unknown, Row>();
  const pieces: Damage[] = [];
  for (const candidate of candidates) {
    if (isObject(candidate) && sums.get(candidate.id) === sumOf(candidate)) {
      rows.set(candidate.id, candidate as Row);
    } else pieces.push(unsound(table, candidate));
  }
  const lost = checks.filter(([, id]) => !rows.has(id)).map(([, ...label]): [string, Label] => [table, label]);
  return { rows: [...rows.values()], damage: blame(pieces, lost) };
}
