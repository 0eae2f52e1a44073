export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM_LENGTH = 60;

/** One path segment that every file system takes, whatever a user typed into the name. */
export function safeFileName(name: string): string {
  const plain = name.replace(/[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#]+/g, '-');
  const extension = /\.[a-z0-9]{1,5}$/i.exec(plain)?.[0] ?? '';
  const stem = plain.slice(0, plain.length - extension.length).replace(/^[\s.-]+/, '');
  return (
    (Array.from(stem)
      .slice(0, MAX_STEM_LENGTH)
      .join('')
      .replace(/[\s.]+$/, '') || 'file') + extension
  );
}
