import { File, FileMode } from 'expo-file-system';
import type { PickedFile } from './pick-file-types';
import { unlessCancelled } from './picker-cancel';
import { discardFile } from './temporary-file';

/** A handle for each read, because Android closes a picked file's handle whenever it collects garbage. */
async function readBytes(file: File, start: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Asks for one file of a type such as `image/*`. Undefined if the user cancels. */
export async function pickFile(mimeType: string): Promise<PickedFile | undefined> {
  // The overload that takes options reports every error as a cancel.
  const [file] = [await unlessCancelled(File.pickFileAsync(undefined, mimeType))].flat();
  if (!file) return undefined;
  return {
    size: file.size,
    uri: file.uri,
    read: (start, length) => readBytes(file, start, length),
    release() {
      // iOS hands over a copy. Android hands over the user's own file, by a content URI.
      if (file.uri.startsWith('file:')) discardFile(file.uri);
    },
  };
}
