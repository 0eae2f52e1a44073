import { Refusal } from '@/lib/domain/refusals/refusal';
import { BACKUP_VERSION } from './backup-format';
import { UNKNOWN_TABLE } from './damage';
import { isObject, parseJson } from './json';
import { salvageLine } from './salvage';

/** A backup's parts, none of them validated yet. */
export interface BackupParts {
  createdAt: unknown;
  /** How many rows each table was written with, where the file says. */
  counts: unknown;
  tables: [name: string, candidates: unknown[]][];
  pictures: unknown[];
  /** The file was not JSON as a whole, and was read line by line. */
  salvaged: boolean;
}

const HEAD_LENGTH = 1000;

function checkVersion(version: unknown): void {
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw new Refusal('data.restore.notBackup');
  }
  if (version > BACKUP_VERSION) throw new Refusal('data.restore.newer');
}

const asList = (value: unknown): unknown[] => (Array.isArray(value) ? value : value == null ? [] : [value]);

/** Relies on the layout that the app writes: a table's name on one line, then a row on each. */
function salvage(text: string): BackupParts {
  const head = text.slice(0, HEAD_LENGTH);
  const version = /"version"\s*:\s*(\d+)/.exec(head);
  if (!head.startsWith('{') || !version || !/"(createdAt|tables)"/.test(head)) {
    throw new Refusal('data.restore.notBackup');
  }
  checkVersion(Number(version[1]));
  if (!text.endsWith('\n}')) {
    const endsOnOneLine = /\] ?\}\}?$/.test(text.slice(-4));
    throw new Refusal(endsOnOneLine ? 'data.restore.damagedProperty' : 'data.restore.cutOff');
  }

  const sections = new Map<string, unknown[]>();
  let section: string | undefined;
  for (const line of text.split('\n')) {
    const name = /^\s*"(\w+)"\s*:\s*\[\]?,?\s*$/.exec(line)?.[1];
    if (name !== undefined) section = name;
    else if (/^\s*\],?\s*$/.test(line)) section = undefined;
    else if (!/^\s*(\},?|"tables"\s*:\s*\{)\s*$/.test(line) && (section !== undefined || line.includes('":"'))) {
      const key = section ?? UNKNOWN_TABLE;
      const candidates = sections.get(key) ?? [];
      for (const candidate of salvageLine(line)) candidates.push(candidate);
      sections.set(key, candidates);
    }
  }
  return {
    createdAt: /"createdAt"\s*:\s*"([^"]+)"/.exec(head)?.[1],
    counts: parseJson(/"counts"\s*:\s*(\{.*\})/.exec(head)?.[1] ?? ''),
    tables: [...sections].filter(([name]) => name !== 'pictures'),
    pictures: sections.get('pictures') ?? [],
    salvaged: true,
  };
}

export function parseBackup(fileText: string): BackupParts {
  // Trimming also drops a byte-order mark.
  const text = fileText.trim();
  if (text === '') throw new Refusal('data.restore.empty');
  const file = parseJson(text);
  if (file === undefined) return salvage(text);
  if (!isObject(file) || !('tables' in file || 'createdAt' in file)) throw new Refusal('data.restore.notBackup');
  checkVersion(file.version);
  if (!isObject(file.tables)) throw new Refusal('data.restore.notBackup');
  return {
    createdAt: file.createdAt,
    counts: file.counts,
    tables: Object.entries(file.tables).map(([name, rows]) => [name, asList(rows)]),
    pictures: asList(file.pictures),
    salvaged: false,
  };
}
