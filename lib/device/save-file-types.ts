/** Content that may not fit in memory, made a slice at a time as it is written. */
export interface SlicedContent {
  /** Close to the number of bytes. */
  size: number;
  slices(): AsyncIterable<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array | SlicedContent;
}

export function slicedContent({ content }: OutgoingFile): SlicedContent {
  if (typeof content === 'object' && 'slices' in content) return content;
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    size: bytes.length,
    async *slices() {
      yield bytes;
    },
  };
}

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM_LENGTH = 60;

/** One path segment that every file system takes, whatever a user typed into the name. */
export function safeFileName(name: string): string {
  // expo-file-system leaves square brackets and carets bare in a URI, and Android refuses such a URI.
  const plain = name
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#^]+/g, '-');
  const extension = /\.[a-z0-9]{1,5}$/i.exec(plain)?.[0] ?? '';
  const stem = plain.slice(0, plain.length - extension.length).replace(/^[\s.-]+/, '');
  return (
    (Array.from(stem)
      .slice(0, MAX_STEM_LENGTH)
      .join('')
      .replace(/[\s.]+$/, '') || 'file') + extension
  );
}
