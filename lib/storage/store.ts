import { DiskFullError, type Disk } from '@/lib/device/disk-types';
import { createBooks } from '@/lib/domain/books/books';
import { TABLE_NAMES, type Changes, type Row, type TableName, type Tables } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { Damage } from './damage';
import { folderOf, journalPath, writeGeneration, writeSpareProperty } from './generations';
import { ABANDONED, journalLine } from './journal';
import { openPictures, placePictures } from './pictures';
import { partOf } from './progress';
import { FOLD_AT, fold, recover } from './recover';
import { openSafetyCopies } from './safety-copies';
import { checkRow } from './salvage';
import type { Contents, OnProgress, Store, StoreEnv } from './store-types';
import { refuseWrite } from './write-failure';

function mapRows(tables: Tables, change: (row: Row, table: TableName) => Row): Tables {
  const filled = TABLE_NAMES.filter((table) => tables[table]?.length);
  return Object.fromEntries(filled.map((table) => [table, tables[table]?.map((row) => change(row, table))]));
}

function validated(candidate: Row, table: TableName): Row {
  const damage: Damage[] = [];
  const row = checkRow(table, candidate, damage);
  if (!row) throw new Refusal('data.write.invalid', { values: { fields: damage[0]?.detail ?? table } });
  return row;
}

function refuseOpening(error: unknown): never {
  if (error instanceof Refusal) throw error;
  throw new Refusal(error instanceof DiskFullError ? 'data.open.diskFull' : 'data.open.unreadable');
}

export async function openStore(disk: Disk, env: StoreEnv): Promise<Store> {
  let state = await recover(disk, env).catch(refuseOpening);
  let revision = 0;
  let queue: Promise<unknown> = Promise.resolve();
  const listeners = new Set<() => void>();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  }

  function announce(): void {
    revision++;
    for (const listener of [...listeners]) {
      try {
        listener();
      } catch (error) {
        // The write stands, so a listener's fault must not make it look failed.
        console.error(error);
      }
    }
  }

  async function append(line: string): Promise<void> {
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

  async function commit({ put, remove }: Changes): Promise<void> {
    const seq = state.seq + 1;
    const changes = { put: mapRows(put, (row, table) => validated({ ...row, seq }, table)), remove };
    if (Object.keys(changes.put).length === 0 && !remove?.quarantine?.length) return;
    await append(journalLine(seq, changes));
    state.seq = seq;
    state.books.apply(changes);
    announce();
    if (changes.put.property) {
      await writeSpareProperty(disk, folderOf(state.generation), state.books).catch(() => undefined);
    }
  }

  const copies = openSafetyCopies(disk, env, () => state);

  async function switchTo(contents: Contents, onProgress?: OnProgress): Promise<void> {
    const number = state.generation.number + 1;
    const generation = { number, origin: number };
    const head = { epoch: env.newId(), seq: state.seq + 1, safetyCopyAt: env.now().toISOString() };
    const picturesShare = contents.pictures.size > 1 ? 0.7 : 0;
    const tables = await placePictures(disk, contents, env, partOf(onProgress, 0, picturesShare));
    const books = createBooks(mapRows(tables, (row) => ({ ...row, seq: head.seq })));
    await writeGeneration(disk, generation, books, head, partOf(onProgress, picturesShare, 1));
    state = { ...head, generation, books, journalLength: 0, journalEndsOpen: false };
  }

  async function replace(contents: Contents, onProgress?: OnProgress): Promise<void> {
    const before = state;
    try {
      await copies.beforeRestore();
      await switchTo(contents, onProgress).catch(refuseWrite);
      await copies.dropRepeats(before).catch(() => undefined);
    } finally {
      await copies.sweepPictures().catch(() => undefined);
    }
    announce();
  }

  async function foldIfDue(): Promise<void> {
    if (state.journalLength >= FOLD_AT.whenIdle) state = await fold(disk, state);
  }

  return {
    get books() {
      return state.books;
    },
    get revision() {
      return revision;
    },
    get epoch() {
      return state.epoch;
    },
    get seq() {
      return state.seq;
    },
    pictures: openPictures(disk, env),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    commit: (decide) => inTurn(() => commit(decide(state.books))),
    replace: (decide, onProgress) => inTurn(() => replace(decide(state.books), onProgress)),
    foldIfDue: () => inTurn(foldIfDue),
    freeBytes: () => disk.freeBytes(),
    safetyCopies: () => inTurn(copies.list),
    readSafetyCopy: (id) => inTurn(() => copies.read(id).catch(refuseOpening)),
    deleteSafetyCopy: (id) => inTurn(() => copies.remove(id)),
  };
}
