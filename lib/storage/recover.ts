import type { Disk } from '@/lib/device/disk-types';
import { createBooks, type WritableBooks } from '@/lib/domain/books/books';
import { TABLE_NAMES } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusal';
import { listGenerations, writeGeneration, type Generation } from './generations';
import { loadGeneration } from './load';
import type { StoreEnv } from './store-types';

/** In characters: some hundreds of commits, which replay in far less time than the tables take to parse. */
const FOLD_AT_JOURNAL_LENGTH = 200_000;

interface OpenBooks {
  generation: Generation;
  books: WritableBooks;
  epoch: string;
  seq: number;
  safetyCopyAt: string | undefined;
  journalEndsOpen: boolean;
}

async function listOrStart(disk: Disk, env: StoreEnv): Promise<Generation[]> {
  const found = await listGenerations(disk);
  if (found.length > 0) return found;
  await writeGeneration(disk, { number: 1, origin: 1 }, createBooks(), { epoch: env.newId(), seq: 0 });
  // Android lists a folder that it can't read as empty. Listing again keeps that from passing for a fresh install.
  return listGenerations(disk);
}

/** Opens the newest generation, and folds it if it was damaged or its journal has grown long. */
export async function recover(disk: Disk, env: StoreEnv): Promise<OpenBooks> {
  const all = await listOrStart(disk, env);
  const [generation] = all;
  if (!generation) throw new Refusal('data.open.unreadable');
  const { books, manifest, seq, damaged, trusted, journalLength, journalEndsOpen } = await loadGeneration(
    disk,
    generation,
    all,
    env,
  );
  const hasRecords = TABLE_NAMES.some((table) => table !== 'quarantine' && books.count(table) > 0);
  // Onboarding would hide these books, and could give their amounts another currency.
  if (damaged && hasRecords && books.count('property') === 0) throw new Refusal('data.open.noProperty');

  const head = {
    epoch: manifest && !damaged ? manifest.epoch : env.newId(),
    seq,
    safetyCopyAt: manifest?.safetyCopyAt,
  };
  const opened = { ...head, books, generation, journalEndsOpen };
  if (trusted && !damaged && journalLength < FOLD_AT_JOURNAL_LENGTH) return opened;

  const next = { ...generation, number: generation.number + 1 };
  try {
    await writeGeneration(disk, next, books, head);
    return { ...opened, generation: next, journalEndsOpen: false };
  } catch {
    // With no room to fold, the books still open, and the next opening tries again.
    return opened;
  }
}
