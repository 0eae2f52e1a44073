import { UNKNOWN_TABLE } from './damage';

/** The text of one field, row or picture of a backup, not yet parsed. */
export interface Piece {
  kind: 'field' | 'row' | 'picture';
  /** Of the field, or of the list that the piece is in. */
  name: string;
  json: string;
}

/** Cuts a backup into pieces as its text arrives, so that each is parsed alone and damage to one spares the rest. */
export interface Splitter {
  /** Adds the whole pieces in `text`, and gives back what is left, to be offered again with more. */
  split(text: string, pieces: Piece[]): string;
  hasEnded(): boolean;
}

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Array.from('"\\,[]{}', (mark) =>
  mark.charCodeAt(0),
);

function closingQuote(text: string, opening: number): number {
  for (let at = text.indexOf('"', opening + 1); at >= 0; at = text.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (text.charCodeAt(at - backslashes - 1) === BACKSLASH) backslashes++;
    if (backslashes % 2 === 0) return at;
  }
  return text.length;
}

/** Most rows: an object with no escape and nothing nested. The regex engine passes over one faster than a loop does. */
const PLAIN_ROW = /\{(?:[^"{}[\]]*"[^"\\]*"){0,200}[^"{}[\]]*\}/y;

/** Where the comma or bracket after a value is. Undefined if the text stops first. */
function valueEnd(text: string, start: number): number | undefined {
  let depth = 0;
  PLAIN_ROW.lastIndex = start;
  for (let at = PLAIN_ROW.test(text) ? PLAIN_ROW.lastIndex : start; at < text.length; at++) {
    const mark = text.charCodeAt(at);
    if (mark === QUOTE) at = closingQuote(text, at);
    else if (mark === OPEN_LIST || mark === OPEN_OBJECT) depth++;
    else if (mark === CLOSE_LIST || mark === CLOSE_OBJECT ? depth-- === 0 : mark === COMMA && depth === 0) return at;
  }
  return undefined;
}

/** What leads up to the next value: a closing bracket in its place, or else its key. */
const LEADS = {
  document: /\s*(?=\{)/y,
  object: /[\s,]*(?:(\})|"([^"]*)"\s*:\s*(?=\S))/y,
  list: /[\s,]*(?:(\])|(?=[^\s,}]))/y,
};

/** Follows the brackets, so it reads any layout. It stops where they do not add up. */
export function splitByBrackets(): Splitter {
  const open: { shape: 'object' | 'list'; name: string }[] = [];
  let hasEnded = false;

  function split(text: string, pieces: Piece[]): string {
    let at = 0;
    while (!hasEnded) {
      const parent = open.at(-1);
      const lead = LEADS[parent?.shape ?? 'document'];
      lead.lastIndex = at;
      const match = lead.exec(text);
      if (!match) break;
      const start = lead.lastIndex;
      const name = match[2] ?? parent?.name ?? '';
      const section = open[1]?.name ?? name;
      const kind = section === 'pictures' ? 'picture' : open.length > 1 ? 'row' : 'field';
      if (match[1]) {
        open.pop();
        hasEnded = open.length === 0;
        at = start;
      } else if (text[start] === '{' && kind === 'field' && (!parent || name === 'tables')) {
        open.push({ shape: 'object', name });
        at = start + 1;
      } else if (text[start] === '[' && kind !== 'field' && parent?.shape === 'object') {
        open.push({ shape: 'list', name });
        at = start + 1;
      } else {
        const end = valueEnd(text, start);
        if (end === undefined) break;
        const json = text.slice(start, end);
        const isNoList = parent?.shape === 'object' && json.trim() === 'null';
        if (!isNoList) pieces.push({ kind, name, json });
        at = end;
      }
    }
    return text.slice(at);
  }

  return { split, hasEnded: () => hasEnded };
}

const FIELDS = /"(version|createdAt|counts|checksum)"\s*:\s*(\{.*?\}|"[^"]*"|\d+)/g;

/** For a file whose brackets or quotes are damaged. It relies on the app's layout: a list's name, then a row a line. */
export function splitByLines(): Splitter {
  let list: string | undefined;
  let isPastTables = false;
  let hasEnded = false;

  function readLine(line: string, pieces: Piece[]): void {
    const heading = /^\s*"(\w+)"\s*:\s*\[(\])?,?\s*$/.exec(line);
    const fields = list === undefined ? [...line.matchAll(FIELDS)] : [];
    if (heading) {
      list = heading[2] ? undefined : heading[1];
      isPastTables ||= heading[1] === 'pictures';
    } else if (/^\s*\],?\s*$/.test(line)) list = undefined;
    else if (/^\s*\},?\s*$/.test(line)) {
      // The first such line closes the tables, and only a later one the file.
      hasEnded = isPastTables && line.startsWith('}');
      isPastTables = true;
    } else if (fields.length > 0) {
      for (const [, name = '', json = ''] of fields) pieces.push({ kind: 'field', name, json });
      // A file on one line can't be salvaged, but it should not be called cut off if it has its end.
      hasEnded = /(\]\}\}|"checksum":"\w+"\}|"pictures":\[.*\]\})\s*$/.test(line);
    } else if (list === undefined ? line.includes('":"') : line.trim() !== '') {
      pieces.push({ kind: list === 'pictures' ? 'picture' : 'row', name: list ?? UNKNOWN_TABLE, json: line });
    }
  }

  function split(text: string, pieces: Piece[]): string {
    const lines = text.split('\n');
    const rest = lines.pop() ?? '';
    for (const line of lines) readLine(line, pieces);
    return rest;
  }

  return { split, hasEnded: () => hasEnded };
}
