import { forBatch } from '@/lib/domain/records/batch';
import { TABLE_SCHEMAS, type Row, type TableName } from '@/lib/domain/records/tables';
import { UNKNOWN_TABLE, type Damage } from './damage';
import { parseJson } from './json';
import type { Schemas } from './migrations/formats';

/** Text that should have been a row, and is not JSON. */
export class Unparsed {
  constructor(readonly raw: string) {}
}

export function rawText(candidate: unknown): string {
  return candidate instanceof Unparsed ? candidate.raw : JSON.stringify(candidate ?? null);
}

export const ofUnknownTable = (name: string, candidate: unknown): Damage => ({
  table: UNKNOWN_TABLE,
  raw: rawText(candidate),
  reason: 'unknown',
  detail: name === UNKNOWN_TABLE ? undefined : name,
});

/** The row as its schema reads it, or undefined once the reason has been added to `damage`. */
export function checkRow(
  table: TableName,
  candidate: unknown,
  damage: Damage[],
  schema: Schemas[TableName] = TABLE_SCHEMAS[table],
): Row | undefined {
  if (candidate instanceof Unparsed) {
    damage.push({ table, raw: candidate.raw, reason: 'unreadable' });
    return undefined;
  }
  const result = schema.safeParse(candidate);
  if (result.success) return result.data as Row;
  const fields = new Set(result.error.issues.map((issue) => issue.path.join('.')));
  damage.push({ table, raw: rawText(candidate), reason: 'invalid', detail: [...fields].join(', ') });
  return undefined;
}

/** Adds the sound candidates to `rows`. Of two different rows with one id, the second is set aside. */
export function checkRows(
  table: TableName,
  candidates: unknown[],
  rows: Map<string, Row>,
  damage: Damage[],
  schemas: Schemas,
): void {
  const schema = forBatch(schemas[table], candidates.length);
  for (const candidate of candidates) {
    const row = checkRow(table, candidate, damage, schema);
    if (!row) continue;
    const first = rows.get(row.id);
    if (!first) rows.set(row.id, row);
    else if (JSON.stringify(first) !== JSON.stringify(row)) {
      damage.push({ table, raw: rawText(candidate), reason: 'duplicate' });
    }
  }
}

function parseRow(text: string): unknown {
  const raw = text.trim().replace(/,$/, '');
  return parseJson(raw) ?? new Unparsed(raw);
}

/** The candidates on one line of a damaged file: more than one where a line break was lost. */
export function salvageLine(line: string): unknown[] {
  if (/^[\s[\],]*$/.test(line)) return [];
  const whole = parseRow(line);
  return whole instanceof Unparsed
    ? line
        .trim()
        .split(/(?=\{"id":)/)
        .map(parseRow)
    : [whole];
}
