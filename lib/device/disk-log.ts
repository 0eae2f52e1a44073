import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { DiskFullError } from './disk-types';

/** A file's text from `offset` on. Without a text, the file or folder was removed. */
export type FileChange = [path: string, text?: string, offset?: number];

/** The latest changes to the files, in storage that does flush. */
export interface FlushLog {
  /** What it held when it was opened, oldest first, and the number of the last. */
  found: { changes: FileChange[]; last: number };
  /** Keeps all of them or none. Gives their number. */
  add(changes: FileChange[]): Promise<number>;
  drop(from: number, to: number): Promise<void>;
}

const NAME = 'latest-changes.db';

// FULL flushes the write-ahead log at each commit, and on iOS only `fullfsync` makes that reach the chip.
const SET_UP = `
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 1000000;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS changes (id INTEGER PRIMARY KEY AUTOINCREMENT, json TEXT NOT NULL);`;

// expo-sqlite passes SQLite's own words on, but on Android not its code as a number.
const says = (error: unknown, words: RegExp): boolean => error instanceof Error && words.test(error.message);

function rethrow(error: unknown): never {
  throw says(error, /disk is full/) ? new DiskFullError() : error;
}

async function readLog(database: SQLiteDatabase): Promise<FlushLog> {
  await database.execAsync(SET_UP);
  const rows = await database.getAllAsync<{ id: number; json: string }>('SELECT id, json FROM changes ORDER BY id');
  return {
    found: { changes: rows.flatMap(({ json }): FileChange[] => JSON.parse(json)), last: rows.at(-1)?.id ?? 0 },
    async add(changes) {
      const added = await database
        .runAsync('INSERT INTO changes (json) VALUES (?)', JSON.stringify(changes))
        .catch(rethrow);
      return added.lastInsertRowId;
    },
    drop: async (from, to) => void (await database.runAsync('DELETE FROM changes WHERE id BETWEEN ? AND ?', from, to)),
  };
}

export async function openFlushLog(): Promise<FlushLog> {
  const database = await openDatabaseAsync(NAME);
  try {
    return await readLog(database);
  } catch (error) {
    // An open database can't be deleted, and one that was opened twice stays open until it is closed twice.
    await database.closeAsync();
    if (!(error instanceof SyntaxError || says(error, /malformed|not a database/))) rethrow(error);
    // It holds only a copy of the last minutes, which is no reason to keep anybody from the books.
    await deleteDatabaseAsync(NAME);
    return readLog(await openDatabaseAsync(NAME));
  }
}
