import { DiskFullError, type Disk } from '@/lib/device/disk-types';
import type { Books } from '@/lib/domain/books/books';
import { TABLE_NAMES, type Changes, type Row, type TableName, type Tables } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { Damage } from './damage';
import { SPARE_TABLES, folderOf, journalPath, writeGeneration, writeSpares } from './generations';
import { History } from './history/history';
import { withHistory } from './history/needed';
import { isIntact } from './history/shards';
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
  let keepers = 0;
  const listeners = new Set<() => void>();
  const unchecked = state.history.shards;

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

  /** Reading a shard may find damage, which is then saved and shown like that found on opening. */
  async function repairing(reading: Promise<void>): Promise<void> {
    const { found } = state.history;
    await reading.finally(async () => {
      if (state.history.found === found) return;
      if (state.history.found.damage) state.epoch = env.newId();
      announce();
      state = await fold(disk, env, state);
    });
  }

  const readNow = (names?: string[]): Promise<void> => repairing(state.history.read(names));

  async function keeping<Result>(job: () => Promise<Result>): Promise<Result> {
    keepers++;
    return job().finally(() => keepers--);
  }

  /** A shard a turn, so that a save never waits for a long read. */
  const fetch = (names: string[]): Promise<void> =>
    keeping(async () => {
      for (const name of names) await inTurn(() => readNow([name]));
    });

  function settleIn(): void {
    state.history.fetch = fetch;
    if (keepers === 0) state.history.letGo();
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

  async function commit(decide: (books: Books) => Changes): Promise<void> {
    const { history, generation } = state;
    const { put, remove } = await withHistory(() => decide(history.books), readNow);
    const seq = state.seq + 1;
    const changes = { put: mapRows(put, (row, table) => validated({ ...row, seq }, table)), remove };
    if (Object.keys(changes.put).length === 0 && !remove?.quarantine?.length) return;
    await repairing(history.reopenFor(changes));
    // A repair folds, which may have filed the same rows again.
    if (state.generation !== generation) await history.reopenFor(changes);
    await append(journalLine(seq, changes));
    state.seq = seq;
    history.books.apply(changes);
    announce();
    if (SPARE_TABLES.some((table) => changes.put[table])) {
      await writeSpares(disk, folderOf(state.generation), history.books).catch(() => undefined);
    }
  }

  const copies = openSafetyCopies(disk, env, () => state);

  async function switchTo(contents: Contents, onProgress?: OnProgress): Promise<void> {
    const number = state.generation.number + 1;
    const generation = { number, origin: number };
    const head = { epoch: env.newId(), seq: state.seq + 1, safetyCopyAt: env.now().toISOString() };
    const picturesShare = contents.pictures.size > 1 ? 0.7 : 0;
    const tables = await placePictures(disk, contents, env, partOf(onProgress, 0, picturesShare));
    const history = new History(
      disk,
      env,
      mapRows(tables, (row) => ({ ...row, seq: head.seq })),
    );
    await writeGeneration({ disk, env }, generation, history, head, partOf(onProgress, picturesShare, 1));
    state = { ...head, generation, history, journalLength: 0, journalEndsOpen: false };
  }

  async function replace(decide: (books: Books) => Contents, onProgress?: OnProgress): Promise<void> {
    // The safety copy is compared with older ones, row by row. Books that can't be read whole can still be replaced.
    await readNow().catch(() => undefined);
    const contents = await withHistory(() => decide(state.history.books), readNow);
    const before = state;
    try {
      await copies.beforeRestore();
      await switchTo(contents, onProgress).catch(refuseWrite);
      await copies.dropRepeats(before).catch(() => undefined);
    } finally {
      await copies.sweepPictures().catch(() => undefined);
      settleIn();
    }
    announce();
  }

  async function foldIfDue(): Promise<void> {
    if (state.journalLength >= FOLD_AT.whenIdle) state = await fold(disk, env, state);
  }

  async function rest(): Promise<boolean> {
    await disk.tidy?.().catch(() => undefined);
    const hasLetGo = keepers === 0 && state.history.letGo();
    if (hasLetGo) announce();
    return hasLetGo;
  }

  async function checkHistory(): Promise<boolean> {
    // From a place that moves with the commits, so that short sessions come to every shard too.
    const [shard] = unchecked.splice(state.seq % Math.max(1, unchecked.length), 1);
    const isDamaged = shard && state.history.shards.includes(shard) && !(await isIntact(disk, shard));
    if (isDamaged) await repairing(state.history.recheck(shard.name));
    return unchecked.length === 0;
  }

  settleIn();

  return {
    get books() {
      return state.history.books;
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
    read: (ask) => keeping(() => withHistory(() => ask(state.history.books), fetch)),
    keeping,
    rest: () => inTurn(rest),
    checkHistory: () => inTurn(checkHistory),
    commit: (decide) => inTurn(() => commit(decide)),
    replace: (decide, onProgress) => inTurn(() => replace(decide, onProgress)),
    foldIfDue: () => inTurn(foldIfDue),
    freeBytes: () => disk.freeBytes(),
    safetyCopies: () => inTurn(copies.list),
    readSafetyCopy: (id) => inTurn(() => copies.read(id).catch(refuseOpening)),
    deleteSafetyCopy: (id) => inTurn(() => repairing(copies.remove(id))),
  };
}
