import { Directory, File, Paths } from 'expo-file-system';
import { withFlushLog } from './disk-flushing';
import { openFlushLog } from './disk-log';
import { DiskFullError, type Disk } from './disk-types';

const SPARE_BYTES = 1_000_000;

const fileAt = (path: string): File => new File(Paths.document, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, path);

// iOS gives null when it can't tell.
export const freeBytes = (): number => (Paths.availableDiskSpace ?? Infinity) - SPARE_BYTES;

const lacksRoomFor = (text: string): boolean => freeBytes() < text.length;

/** iOS refuses a whole file as text for one byte that is not UTF-8, and the rest is worth salvaging. */
function readText(file: File): Promise<string> {
  return file.text().catch(async () => new TextDecoder().decode(await file.bytes()));
}

async function put(path: string, text: string, append: boolean): Promise<void> {
  // Asked first, because iOS appends with a call that raises an Objective-C exception on a full disk.
  if (lacksRoomFor(text)) throw new DiskFullError();
  const file = fileAt(path);
  try {
    if (!append) file.parentDirectory.create({ intermediates: true, idempotent: true });
    await file.write(text, { append });
  } catch (error) {
    throw lacksRoomFor(text) ? new DiskFullError() : error;
  }
}

/** expo-file-system flushes nothing, and only its move is atomic. */
const files: Disk = {
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  async read(path) {
    const file = fileAt(path);
    return file.exists ? readText(file) : undefined;
  },
  digest: async (path) => fileAt(path).md5 ?? undefined,
  size: async (path) => fileAt(path).size ?? 0,
  freeBytes: async () => freeBytes(),
  write: (path, text) => put(path, text, false),
  append: (path, text) => put(path, text, true),
  async moveFolder(from, to) {
    const target = folderAt(to);
    // A move to a folder that exists would land inside it.
    if (target.exists) throw new Error(`${to} already exists`);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await folderAt(from).move(target);
  },
  async remove(path) {
    [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
  },
};

/** Finishes whatever changes a crash or a power cut left undone. */
export const openDisk = async (): Promise<Disk> => withFlushLog(files, await openFlushLog());

/** To read from when the store won't open, which may be for lack of room to finish those changes. */
export const openDiskAsItIs = async (): Promise<Disk> => files;
