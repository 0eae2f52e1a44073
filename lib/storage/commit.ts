import type { Books } from '@/lib/domain/books/books';
import { forBatch } from '@/lib/domain/records/batch';
import { TABLE_SCHEMAS, mapTables, type Changes, type Row, type TableName } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { Damage } from './damage';
import { SPARE_TABLES, folderOf, journalPath, writeSpares } from './generations';
import { askInTurn, repairing } from './history/upkeep';
import { ABANDONED, journalLine } from './journal';
import type { Opened } from './recover';
import { checkRow } from './salvage';
import { refuseWrite } from './write-failure';

function validated(candidates: Row[], table: TableName, seq: number): Row[] {
  const schema = forBatch(TABLE_SCHEMAS[table], candidates.length);
  const damage: Damage[] = [];
  return candidates.map((candidate) => {
    const row = checkRow(table, { ...candidate, seq }, damage, schema);
    if (!row) throw new Refusal('data.write.invalid', { values: { fields: damage[0]?.detail ?? table } });
    return row;
  });
}

async function append({ disk, state }: Opened, line: string): Promise<void> {
  const path = journalPath(folderOf(state.generation));
  try {
    await disk.append(path, state.journalEndsOpen ? ABANDONED + line : line);
  } catch (error) {
    state.journalEndsOpen = true;
    // An error can come after the last byte. The next opening would replay that line, so it counts.
    const journal = await disk.read(path).catch(() => undefined);
    if (!journal?.endsWith(line)) refuseWrite(error);
  }
  state.journalEndsOpen = false;
  state.journalLength += line.length;
}

/** `Store.commit`, once it has its turn. */
export async function commit(opened: Opened, decide: (books: Books) => Changes): Promise<void> {
  const { history, generation } = opened.state;
  const { put, remove } = await askInTurn(opened, decide);
  const seq = opened.state.seq + 1;
  const changes = { put: mapTables(put, (rows, table) => validated(rows, table, seq)), remove };
  if (Object.keys(changes.put).length === 0 && !remove?.quarantine?.length) return;
  await repairing(opened, history.reopenFor(changes));
  // A repair folds, which may have filed the same rows again.
  if (opened.state.generation !== generation) await history.reopenFor(changes);
  await append(opened, journalLine(seq, changes));
  opened.state.seq = seq;
  history.books.apply(changes);
  opened.announce();
  if (SPARE_TABLES.some((table) => changes.put[table])) {
    await writeSpares(opened.disk, folderOf(opened.state.generation), history.books).catch(() => undefined);
  }
}
