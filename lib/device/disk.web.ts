import { hex } from '@scure/base';
import { createStore, promisifyRequest } from 'idb-keyval';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { DiskFullError, type Disk } from './disk-types';

const DATABASE = 'small-hotel';
const FILES = 'files';
/** Long enough for the page that is being reloaded to let go of the lock. */
const LOCK_WAIT_MS = 2000;

/** A file is a run of pieces, so that an append adds a record and rewrites nothing. */
type PieceKey = [path: string, index: number];

const withFiles = createStore(DATABASE, FILES);
const fileRange = (path: string): IDBKeyRange => IDBKeyRange.bound([path, 0], [path, Infinity]);
const folderRange = (path: string): IDBKeyRange => IDBKeyRange.bound([`${path}/`], [`${path}/\uffff`]);

let database: IDBDatabase | undefined;
/** Of the files read since the last change, so that a save need not ask first. Only this tab changes them. */
const pieceCounts = new Map<string, number>();

/** A browser flushes a transaction before confirming it only if it is strict, which idb-keyval has no option for. */
async function change(work: (files: IDBObjectStore) => void, flush = true): Promise<void> {
  try {
    database ??= await withFiles('readonly', (files) => files.transaction.db);
    const transaction = database.transaction(FILES, 'readwrite', { durability: flush ? 'strict' : 'relaxed' });
    work(transaction.objectStore(FILES));
    await promisifyRequest(transaction);
  } catch (error) {
    // The browser may have closed it.
    database = undefined;
    throw error instanceof DOMException && error.name === 'QuotaExceededError' ? new DiskFullError() : error;
  } finally {
    pieceCounts.clear();
  }
}

async function read(path: string): Promise<string | undefined> {
  const pieces = await withFiles('readonly', (files) => promisifyRequest<string[]>(files.getAll(fileRange(path))));
  pieceCounts.set(path, pieces.length);
  return pieces.length > 0 ? pieces.join('') : undefined;
}

async function append(path: string, text: string): Promise<void> {
  const count =
    pieceCounts.get(path) ?? (await withFiles('readonly', (files) => promisifyRequest(files.count(fileRange(path)))));
  await change((files) => {
    files.add(text, [path, count]);
    // Or the flush would first wait for this thread to hear that the piece was added.
    files.transaction.commit();
  });
  pieceCounts.set(path, count + 1);
}

/** Chromium's `encode` takes twice as long, which is longer than parsing the same text. */
function bytesOf(text: string): Uint8Array<ArrayBuffer> {
  const room = new Uint8Array(3 * text.length);
  return room.subarray(0, new TextEncoder().encodeInto(text, room).written);
}

const disk: Disk = {
  read,
  async list(folder) {
    const keys = await withFiles('readonly', (files) => promisifyRequest(files.getAllKeys(folderRange(folder))));
    return [...new Set((keys as PieceKey[]).map(([path]) => path.slice(folder.length + 1).replace(/\/.*/, '')))];
  },
  async digest(path, text) {
    const bytes = bytesOf(text ?? (await read(path)) ?? '');
    return hex.encode(new Uint8Array(await crypto.subtle.digest('SHA-1', bytes)));
  },
  size: async (path) => (await read(path))?.length ?? 0,
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  write: (path, text, options) =>
    change((files) => {
      files.delete(fileRange(path));
      files.add(text, [path, 0]);
    }, options?.flush),
  append,
  moveFolder: (from, to) =>
    change((files) => {
      const pieces = files.openCursor(folderRange(from));
      pieces.onsuccess = () => {
        const piece = pieces.result;
        if (!piece) return;
        const [path, index] = piece.key as PieceKey;
        files.add(piece.value, [to + path.slice(from.length), index]);
        piece.delete();
        piece.continue();
      };
    }),
  remove: (path) =>
    change((files) => {
      files.delete(fileRange(path));
      files.delete(folderRange(path));
    }),
};

/** Takes the lock and keeps it until the page closes. */
function claimForThisTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => new Promise(() => resolve()))
      .catch(() => reject(new Refusal('data.open.otherTab')));
  });
}

let claim: Promise<void> | undefined;

export async function openDisk(): Promise<Disk> {
  if (!isSecureContext) throw new Refusal('data.open.insecure');
  claim ??= claimForThisTab().catch((error: unknown) => {
    claim = undefined;
    throw error;
  });
  await claim;
  return disk;
}

export const openDiskAsItIs = (): Promise<Disk> => openDisk();
