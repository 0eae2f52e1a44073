import { File } from 'expo-file-system';
import { readText } from './disk-text';
import type { PickedFile } from './pick-file-types';

/** Asks for one file of a type such as `image/*`. Undefined if the user cancels. */
export async function pickFile(mimeType: string): Promise<PickedFile | undefined> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: [mimeType] });
  if (!file) return undefined;
  return {
    size: file.size,
    uri: file.uri,
    text: () => readText(file),
  };
}
