import type { Disk } from '@/lib/device/disk-types';
import { TABLE_NAMES } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { listGenerations, writeGeneration, type Generation } from './generations';
import { History } from './history/history';
import { loadGeneration } from './load';
import { FORMAT } from './migrations/formats';
import type { StoreEnv } from './store-types';

/** In characters. The first is some hundreds of commits, which replay in less time than the tables take to parse. */
export const FOLD_AT = { whenIdle: 70_000, onOpening: 600_000 };

export interface OpenBooks {
  generation: Generation;
  history: History;
  epoch: string;
  seq: number;
  safetyCopyAt: string | undefined;
  journalLength: number;
  journalEndsOpen: boolean;
}

/** What the parts of an open store share. A fold or a restore puts another `state` here. */
export interface Opened {
  readonly disk: Disk;
  readonly env: StoreEnv;
  state: OpenBooks;
  /** Tells the listeners that the books have changed. */
  announce(): void;
}

async function writeNext(disk: Disk, env: StoreEnv, open: OpenBooks): Promise<OpenBooks> {
  const { history, epoch, seq, safetyCopyAt } = open;
  const generation = { ...open.generation, number: open.generation.number + 1 };
  await writeGeneration({ disk, env }, generation, history, { epoch, seq, safetyCopyAt });
  return { ...open, generation, journalLength: 0, journalEndsOpen: false };
}

/** Writes the books as the next generation. With no room for that they go on as they are, until the next try. */
export const fold = (disk: Disk, env: StoreEnv, open: OpenBooks): Promise<OpenBooks> =>
  writeNext(disk, env, open).catch(() => open);

async function listOrStart(disk: Disk, env: StoreEnv): Promise<Generation[]> {
  const found = await listGenerations(disk);
  if (found.length > 0) return found;
  await writeGeneration({ disk, env }, { number: 1, origin: 1 }, new History(disk, env, {}), {
    epoch: env.newId(),
    seq: 0,
  });
  // Android lists a folder that it can't read as empty. Listing again keeps that from passing for a fresh install.
  return listGenerations(disk);
}

/** Opens the newest generation, and folds it if it was damaged or its journal has grown long. */
export async function recover(disk: Disk, env: StoreEnv): Promise<OpenBooks> {
  const all = await listOrStart(disk, env);
  const [generation] = all;
  if (!generation) throw new Refusal('data.open.unreadable');
  const { history, manifest, format, seq, damaged, trusted, journalLength, journalEndsOpen } = await loadGeneration(
    disk,
    generation,
    all,
    env,
  );
  const { books } = history;
  const hasRecords = TABLE_NAMES.some((table) => table !== 'quarantine' && books.count(table) > 0);
  // Onboarding would hide these books, and could give their amounts another currency.
  if (damaged && hasRecords && books.count('property') === 0) throw new Refusal('data.open.noProperty');

  const epoch = manifest && !damaged && format === FORMAT ? manifest.epoch : env.newId();
  const opened = {
    history,
    generation,
    epoch,
    seq,
    safetyCopyAt: manifest?.safetyCopyAt,
    journalLength,
    journalEndsOpen,
  };
  // An old journal can't take new rows, so upgraded books open only once they are written.
  if (format < FORMAT) return writeNext(disk, env, opened);
  return trusted && !damaged && journalLength < FOLD_AT.onOpening ? opened : fold(disk, env, opened);
}
