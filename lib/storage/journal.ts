import { TABLE_NAMES, TABLE_SCHEMAS, type Changes, type Row, type TableName } from '@/lib/domain/records/tables';
import { UNKNOWN_TABLE, isTableName, type Damage } from './damage';
import { checksum, isObject, parseChecked, parseJson, withChecksum } from './json';
import type { Schemas } from './migrations/formats';
import { blame, labelOf, unsound, type Label } from './row-checks';
import { Unparsed, checkRow } from './salvage';

/** A row to put, or the id of a set-aside row to remove. Format 1 wrote no sum. */
type Entry = [table: string, rowOrId: unknown, sum?: number];
type Labels = [table: string, label: Label][];

const sumOf = ([table, value]: Entry): number => checksum(table + JSON.stringify(value));

const LINE_END = '\t]}}';
/** Closes a line that a crash or a failed write left open, so that it is never taken for a damaged one. */
export const ABANDONED = '~';

interface Journal {
  commits: Changes[];
  /** The last commit's number. */
  seq: number;
  endsOpen: boolean;
}

/** ASCII can't be torn inside a character. */
const asciiJson = (value: unknown): string =>
  JSON.stringify(value).replace(/[\u007f-\uffff]/g, (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** Tabs part the rows, since JSON never has a bare one. The labels say what a damaged line has lost. */
export function journalLine(seq: number, { put, remove }: Changes): string {
  const rows = TABLE_NAMES.flatMap((table) => (put[table] ?? []).map((row): [TableName, Row] => [table, row]));
  const labels: Labels = rows.map(([table, row]) => [
    table,
    labelOf(row, table, 'roomId' in row ? row.roomId : undefined),
  ]);
  const entries: Entry[] = [...rows, ...(remove?.quarantine ?? []).map((id): Entry => ['quarantine', id])];
  const text = entries.map((entry) => `\t${asciiJson([...entry, sumOf(entry)])}`).join(',');
  return `\n${withChecksum(`{"seq":${seq},"labels":${withChecksum(asciiJson(labels))},"rows":[${text}\t]}`)}\n`;
}

function toChanges(entries: Entry[], damage: Damage[], schemas: Schemas): Changes {
  const put: { [Table in TableName]?: Row[] } = {};
  const removed: string[] = [];
  for (const [table, value] of entries) {
    if (table === 'quarantine' && typeof value === 'string') removed.push(value);
    else if (isTableName(table)) {
      const row = checkRow(table, value, damage, schemas[table]);
      if (row) (put[table] ??= []).push(row);
    } else {
      const raw = value instanceof Unparsed ? value.raw : JSON.stringify([table, value]);
      damage.push({ table: UNKNOWN_TABLE, raw, reason: 'unreadable' });
    }
  }
  return { put: put as Changes['put'], remove: { quarantine: removed } };
}

function salvageEntry(piece: string): Entry {
  const entry = parseJson(piece.replace(/,$/, ''));
  if (Array.isArray(entry) && (entry.length === 2 || entry.length === 3)) return entry as Entry;
  return [/^\["(\w+)",/.exec(piece)?.[1] ?? UNKNOWN_TABLE, new Unparsed(piece)];
}

const FRAME = /^(\{"sum":\d+,"data":\{"seq":\d+,("labels":.*,)?"rows":\[|\]\}\}|)$/;

function salvageCommit(line: string, damage: Damage[], schemas: Schemas): Changes {
  const pieces: Damage[] = [];
  const entries = line
    .split('\t')
    .filter((piece) => !FRAME.test(piece) || piece.includes('{"id":'))
    .map(salvageEntry)
    .filter((entry) => {
      const [table, value, sum] = entry;
      if (sum === undefined || sum === sumOf(entry) || !isTableName(table)) return true;
      pieces.push(unsound(table, value));
      return false;
    });
  const changes = toChanges(entries, pieces, schemas);
  const labels = parseChecked(/"labels":(\{.*?\]\}),"rows"/.exec(line)?.[1] ?? '') as Labels | undefined;
  const isKept = ([table, [id]]: Labels[number]): boolean =>
    isTableName(table) && (changes.put[table]?.some((row) => row.id === id) ?? false);
  const lost = labels?.filter((label) => !isKept(label)) ?? [];
  const found = blame(pieces, lost);
  // Without its labels, or run together with the next line, it may have lost rows of any folio.
  const isOneCommit = new Set(line.match(/"seq":\d+(?=,)/g)).size <= 1;
  const shouldHaveLabels = schemas === TABLE_SCHEMAS;
  if (shouldHaveLabels && (!labels || !isOneCommit)) {
    found.push({ table: UNKNOWN_TABLE, raw: '', reason: 'missing' });
  }
  damage.push(...(found.length > 0 ? found : [{ table: UNKNOWN_TABLE, raw: line, reason: 'changed' as const }]));
  return changes;
}

/** A write that stopped short leaves the start of a line, and so nothing after a line's end. */
function isUnconfirmed(line: string, isLast: boolean): boolean {
  if (!isLast && !line.endsWith(ABANDONED)) return false;
  const end = line.indexOf(LINE_END);
  return end < 0 || /^~*$/.test(line.slice(end + LINE_END.length));
}

/** `startSeq` is the last commit that the tables hold, where that is known. */
export function readJournal(text: string, startSeq: number | undefined, damage: Damage[], schemas: Schemas): Journal {
  const lines = text.split('\n');
  const commits: Changes[] = [];
  let seq = startSeq;
  let damagedLines = 0;
  lines.forEach((line, index) => {
    if (line === '' || isUnconfirmed(line, index === lines.length - 1)) return;
    const commit = parseChecked(line);
    if (!isObject(commit) || typeof commit.seq !== 'number' || !Array.isArray(commit.rows)) {
      commits.push(salvageCommit(line, damage, schemas));
      damagedLines++;
      return;
    }
    if (seq !== undefined && commit.seq > seq + damagedLines + 1) {
      damage.push({ table: UNKNOWN_TABLE, raw: '', reason: 'missing' });
    }
    // A number is used again only after its write was reported as failed.
    if (commit.seq === seq && damagedLines === 0) commits.pop();
    commits.push(toChanges(commit.rows as Entry[], damage, schemas));
    seq = commit.seq;
    damagedLines = 0;
  });
  return { commits, seq: (seq ?? 0) + damagedLines, endsOpen: lines.at(-1) !== '' };
}
