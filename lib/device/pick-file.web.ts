import type { PickedFile } from './pick-file-types';

function toPicked(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return {
    size: file.size,
    uri,
    read: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}

export function pickFile(mimeType: string): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeType;
    input.hidden = true;
    const finish = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file && toPicked(file));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}
