import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName, type OutgoingFile } from './save-file-types';

/** Opens the share sheet. It resolves the same whether the user sends the file or not. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  const outbox = new Directory(Paths.cache, 'outbox');
  if (outbox.exists) outbox.delete();
  outbox.create();
  const file = new File(outbox, safeFileName(name));
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

async function pickFolder(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && /cancelled/i.test(error.message)) return undefined;
    throw error;
  }
}

/** Android numbers a name that is taken, but iOS refuses it. */
function freeName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name.toLowerCase()));
  let candidate = name;
  for (let copy = 2; taken.has(candidate.toLowerCase()); copy++) {
    candidate = name.replace(/(\.[^.]*)?$/, ` (${copy})$1`);
  }
  return candidate;
}

/** Saves into a folder that the user picks. False if they cancel. */
export async function saveFile({ name, mimeType, content }: OutgoingFile): Promise<boolean> {
  const folder = await pickFolder();
  if (!folder) return false;
  const file = folder.createFile(freeName(folder, safeFileName(name)), mimeType);
  try {
    await file.write(content);
  } catch (error) {
    file.delete();
    throw error;
  }
  return true;
}
