import { safeFileName, slicedContent, type OutgoingFile } from './save-file-types';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile(file: OutgoingFile): Promise<void> {
  // The browser holds a Blob outside the page's memory, and on disk once there is much of it.
  const parts: Blob[] = [];
  for await (const bytes of slicedContent(file).slices()) parts.push(new Blob([bytes as BlobPart]));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: file.mimeType }));
  link.download = safeFileName(file.name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function saveFile(file: OutgoingFile): Promise<boolean> {
  await shareFile(file);
  return true;
}

/** A download leaves nothing behind. */
export function clearOutbox(): void {}
