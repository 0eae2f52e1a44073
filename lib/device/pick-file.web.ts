import type { PickedFile } from './pick-file-types';

export function pickFile(mimeType: string): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeType;
    input.hidden = true;
    const finish = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file && { size: file.size, uri: URL.createObjectURL(file), text: () => file.text() });
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}
