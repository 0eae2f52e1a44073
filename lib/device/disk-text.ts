import type { File } from 'expo-file-system';

/** iOS refuses a whole file as text for one byte that is not UTF-8, and the rest is worth salvaging. */
export function readText(file: File): Promise<string> {
  return file.text().catch(async () => new TextDecoder().decode(await file.bytes()));
}
