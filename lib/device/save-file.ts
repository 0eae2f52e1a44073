import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { freeBytes } from './disk';
import { checkRoom } from './disk-space';
import { unlessCancelled } from './picker-cancel';
import { safeFileName, slicedContent, type OutgoingFile } from './save-file-types';

/** The receiving app may read a shared file long after the sheet has closed. */
const KEPT_MS = 24 * 3_600_000;

let staged = 0;

/** Deletes the files that were shared, or left half written, more than a day ago. */
export function clearOutbox(): void {
  const outbox = new Directory(Paths.cache, 'outbox');
  for (const entry of outbox.exists ? outbox.list() : []) {
    const isRecent = Math.abs(Date.now() - parseInt(entry.name, 10)) < KEPT_MS;
    if (!isRecent) entry.delete();
  }
}

/** Writes the file into a cache folder of its own, if there is room for that many copies of it. */
async function stage(outgoing: OutgoingFile, copies: number): Promise<[Directory, File]> {
  clearOutbox();
  const content = slicedContent(outgoing);
  checkRoom(copies * content.size, freeBytes());
  const folder = new Directory(Paths.cache, 'outbox', `${Date.now()}-${++staged}`);
  folder.create({ intermediates: true });
  try {
    const file = new File(folder, safeFileName(outgoing.name));
    file.create();
    for await (const bytes of content.slices()) {
      // iOS appends with a call that raises an Objective-C exception on a full disk.
      checkRoom(bytes.length, freeBytes());
      await file.write(bytes, { append: true });
    }
    return [folder, file];
  } catch (error) {
    folder.delete();
    throw error;
  }
}

const says = (error: unknown, words: RegExp): boolean => error instanceof Error && words.test(error.message);

/** Opens the share sheet. It resolves the same whether the user sends the file or not. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const [staging, file] = await stage(outgoing, 1);
  await shareAsync(file.uri, { mimeType: outgoing.mimeType }).catch((error: unknown) => {
    staging.delete();
    throw says(error, /another share request/i) ? new Refusal('data.file.shareOpen') : error;
  });
}

/** Numbers a name that is taken. */
async function moveUnderFreeName(file: File, folder: Directory): Promise<void> {
  const taken = new Set(folder.list().map((entry) => entry.name.toLowerCase()));
  const { name } = file;
  for (let copy = 2; ; copy++) {
    try {
      if (!taken.has(file.name.toLowerCase())) return await file.move(folder);
    } catch (error) {
      // Some of Android's folders list ids in place of names, so that only the move finds a name taken.
      if (!says(error, /already exists/i)) {
        const halfWritten = folder.list().find((entry) => entry.name === file.name);
        halfWritten?.delete();
        throw error;
      }
    }
    file.rename(name.replace(/(\.[^.]*)?$/, ` (${copy})$1`));
  }
}

/** Gives the saved file's URI. Not every folder on Android can be appended to, so the file is made in the cache. */
export async function saveInto(folder: Directory, outgoing: OutgoingFile): Promise<string> {
  const [staging, file] = await stage(outgoing, 2);
  try {
    await moveUnderFreeName(file, folder);
    return file.uri;
  } finally {
    staging.delete();
  }
}

/** Saves into a folder that the user picks. False if they cancel. */
export async function saveFile(outgoing: OutgoingFile): Promise<boolean> {
  const folder = await unlessCancelled(Directory.pickDirectoryAsync());
  if (folder) await saveInto(folder, outgoing);
  return folder !== undefined;
}
