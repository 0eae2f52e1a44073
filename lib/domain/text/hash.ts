const encoder = new TextEncoder();
const { imul } = Math;

/** UTF-8 takes at most three bytes for each unit of a string. */
function roomFor(characters: number) {
  const words = new Int32Array(Math.ceil((characters * 3) / 4));
  return { characters, words, bytes: new Uint8Array(words.buffer) };
}

/** Enough for all but the longest rows, which spares each a buffer of its own. */
const shared = roomFor(4000);

/**
 * 32 bits that notice accidents. Four bytes at a time, since without a JIT the cost is in the steps.
 * Stores and peers hold these hashes, so what it gives must never change.
 */
export function hashText(text: string): number {
  // The spaces fill the last word.
  const padded = `${text}   `;
  const { words, bytes } = padded.length <= shared.characters ? shared : roomFor(padded.length);
  let hash = encoder.encodeInto(padded, bytes).written;
  for (let index = hash >> 2; index--;) {
    hash = imul(hash ^ (words[index] ?? 0), 0x2c1b3c6d);
    hash ^= hash >>> 15;
  }
  return hash;
}
