import type { Packed } from './messages';
import type { Entry } from './outgoing';

function placeIn<Item>(places: Map<Item, number>, item: Item): number {
  return places.get(item) ?? places.set(item, places.size).size - 1;
}

/** Writes each field's name and each value once, which more than halves rows for far less work than deflate. */
export function pack(entries: Entry[]): Packed {
  const values = new Map<unknown, number>();
  const tables = new Map<string, { fields: Map<string, number>; rows: number[][] }>();
  for (const [name, row] of entries) {
    const table = tables.get(name) ?? { fields: new Map<string, number>(), rows: [] };
    const record: Record<string, unknown> = row;
    const cells: number[] = [];
    for (const field in record) {
      const value = record[field];
      if (field !== 'seq' && value !== undefined) cells[placeIn(table.fields, field)] = placeIn(values, value);
    }
    table.rows.push(cells);
    tables.set(name, table);
  }
  return {
    values: [...values.keys()],
    tables: Array.from(tables, ([name, { fields, rows }]) => ({ name, fields: [...fields.keys()], rows })),
  };
}

type Candidate = Record<string, unknown>;

/** The rows have yet to be validated. */
export function unpack({ values, tables }: Packed): { name: string; candidates: Candidate[] }[] {
  return tables.map(({ name, fields, rows }) => ({
    name,
    candidates: rows.map((cells) => {
      const candidate: Candidate = {};
      for (let column = 0; column < fields.length; column++) {
        const place = cells[column];
        if (typeof place === 'number') candidate[fields[column] as string] = values[place];
      }
      return candidate;
    }),
  }));
}
