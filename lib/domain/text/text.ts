// Letters that are not an accent over a plain one, so that decomposing leaves them as they are.
const PLAIN_LETTERS: Record<string, string> = { đ: 'd', ð: 'd', ł: 'l', ø: 'o', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** The text without case, accents or curly apostrophes, for searching. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[đðłøıßæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** A test of folded text for every word of the query, in any order. */
export function matcherFor(query: string): (folded: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (folded) => words.every((word) => folded.includes(word));
}

/** How well a name answers a query, from 0 for the very name, through its start and any part of it, to 3. */
export function distanceFrom(query: string): (name: string) => number {
  const wanted = foldText(tidyLine(query));
  return (name) => {
    const folded = foldText(name);
    return [folded === wanted, folded.startsWith(wanted), folded.includes(wanted), true].indexOf(true);
  };
}

/** One line of typed text, without stray spaces and in one Unicode form. */
export const tidyLine = (text: string): string => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** A key that sorts room 2 before room 10. */
export const naturalKey = (text: string): string => foldText(text).replace(/\d+/g, (run) => run.padStart(12, '0'));

export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => Array.from(word.replace(/^["'“(]+/, '')).slice(0, 1));
  return (letters.length > 2 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}
