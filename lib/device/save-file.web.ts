import { safeFileName, type OutgoingFile } from './save-file-types';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function saveFile(file: OutgoingFile): Promise<boolean> {
  await shareFile(file);
  return true;
}
