import { File } from 'expo-file-system';

/** Deletes a file that a library left in the cache. */
export function discardFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
