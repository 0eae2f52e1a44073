import { TABLE_NAMES, type Changes, type Row, type TableName } from '@/lib/domain/records/tables';
import { UNKNOWN_TABLE, isTableName, type Damage } from './damage';
import { isObject, parseChecked, parseJson, withChecksum } from './json';
import type { Schemas } from './migrations/formats';
import { Unparsed, checkRow } from './salvage';

/** A row to put, or the id of a set-aside row to remove. */
type Entry = [table: string, rowOrId: unknown];

const LINE_END = '\t]}}';
/** Closes a line that a crash or a failed write left open, so that it is never taken for a damaged one. */
export const ABANDONED = '~';

interface Journal {
  commits: Changes[];
  /** The last commit's number. */
  seq: number;
  endsOpen: boolean;
}

/** Tabs part the rows, since JSON never has a bare one, and ASCII can't be torn inside a character. */
export function journalLine(seq: number, { put, remove }: Changes): string {
  const entries: Entry[] = [
    ...TABLE_NAMES.flatMap((table) => (put[table] ?? []).map((row): Entry => [table, row])),
    ...(remove?.quarantine ?? []).map((id): Entry => ['quarantine', id]),
  ];
  const rows = entries
    .map((entry) => `\t${JSON.stringify(entry)}`)
    .join(',')
    .replace(/[\u007f-\uffff]/g, (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`);
  return `\n${withChecksum(`{"seq":${seq},"rows":[${rows}\t]}`)}\n`;
}

function toChanges(entries: Entry[], damage: Damage[], schemas: Schemas): Changes {
  const put: { [Table in TableName]?: Row[] } = {};
  const removed: string[] = [];
  for (const [table, value] of entries) {
    if (table === 'quarantine' && typeof value === 'string') removed.push(value);
    else if (isTableName(table)) {
      const row = checkRow(table, value, damage, schemas);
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
  if (Array.isArray(entry) && entry.length === 2) return entry as Entry;
  return [/^\["(\w+)",/.exec(piece)?.[1] ?? UNKNOWN_TABLE, new Unparsed(piece)];
}

function salvageCommit(line: string, damage: Damage[], schemas: Schemas): Changes {
  const known = damage.length;
  const pieces = line
    .split('\t')
    .filter((piece) => !/^(\{"sum":\d+,"data":\{"seq":\d+,"rows":\[|\]\}\}|)$/.test(piece));
  const changes = toChanges(pieces.map(salvageEntry), damage, schemas);
  if (damage.length === known) damage.push({ table: UNKNOWN_TABLE, raw: line, reason: 'changed' });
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
