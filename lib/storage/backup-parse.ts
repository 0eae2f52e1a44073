import type { PickedFile } from '@/lib/device/pick-file-types';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { BackupChecksum, SLICE_BYTES } from './backup-format';
import { splitByBrackets, splitByLines, type Piece, type Splitter } from './backup-split';
import type { Damage } from './damage';
import { isObject, parseJson } from './json';
import { FORMAT } from './migrations/formats';
import { isPicture } from './pictures';
import { rawText, salvageLine } from './salvage';
import type { Contents, OnProgress } from './store-types';

export type BackupFile = Pick<PickedFile, 'size' | 'read'>;

/** A backup's parts. The rows are not validated yet. */
export interface BackupParts {
  version: number;
  createdAt: unknown;
  /** How many rows each table was written with, where the file says. */
  counts: unknown;
  tables: [name: string, candidates: unknown[]][];
  /** The sound ones. They stay in the file until they are asked for. */
  pictures: Contents['pictures'];
  pictureNames: string[];
  damagedPictures: Damage[];
  /** The file's brackets did not add up, and it was read line by line. */
  salvaged: boolean;
  /** Undefined for a file without a checksum. */
  matchesChecksum: boolean | undefined;
}

/** In characters. Many times the largest picture, so that text which runs on past it has lost its way. */
const LONGEST_PIECE = 12_000_000;
const HEAD_LENGTH = 1000;
/** Enough of a damaged picture to tell which it was. */
const PICTURE_STUB_LENGTH = 200;

function readSlice(file: BackupFile, start: number, length: number): Promise<Uint8Array> {
  return file.read(start, length).catch(() => {
    throw new Refusal('data.restore.unreadable');
  });
}

/** The splitter did not reach the document's end. */
class Unfinished extends Refusal {}

/** The file's pieces, a slice at a time. */
async function* piecesOf(file: BackupFile, splitter: Splitter, onProgress?: OnProgress): AsyncGenerator<Piece[]> {
  const decoder = new TextDecoder();
  let rest = '';
  for (let start = 0, hasMore = true; hasMore;) {
    const bytes = await readSlice(file, start, SLICE_BYTES);
    start += bytes.length;
    hasMore = bytes.length > 0;
    const pieces: Piece[] = [];
    rest = splitter.split(rest + (hasMore ? decoder.decode(bytes, { stream: true }) : '\n'), pieces);
    yield pieces;
    if (rest.length > LONGEST_PIECE) throw new Unfinished('data.restore.tooDamaged');
    await onProgress?.(Math.min(1, start / file.size));
  }
  if (!splitter.hasEnded() || rest.trim() !== '') throw new Unfinished('data.restore.cutOff');
}

/** More than one where damage has run rows together. */
function valuesOf({ json }: Piece): unknown[] {
  const value = parseJson(json);
  return value === undefined ? salvageLine(json) : [value];
}

const isPictureEntry = (entry: unknown): entry is Record<'name' | 'data', string> =>
  isObject(entry) && typeof entry.name === 'string' && typeof entry.data === 'string' && isPicture(entry.data);

function picturesIn(file: BackupFile, createSplitter: () => Splitter, size: number): Contents['pictures'] {
  async function* readAgain(): AsyncGenerator<[string, string]> {
    let found = 0;
    for await (const pieces of piecesOf(file, createSplitter())) {
      const entries = pieces.filter(({ kind }) => kind === 'picture').flatMap(valuesOf);
      for (const { name, data } of entries.filter(isPictureEntry)) {
        found++;
        yield [name, data];
      }
    }
    if (found !== size) throw new Refusal('data.restore.unreadable');
  }
  return size === 0 ? new Map() : { size, [Symbol.asyncIterator]: readAgain };
}

function checkVersion(version: unknown): number {
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw new Refusal('data.restore.notBackup');
  }
  if (version > FORMAT) throw new Refusal('data.restore.newer');
  return version;
}

async function gather(file: BackupFile, createSplitter: () => Splitter, onProgress?: OnProgress): Promise<BackupParts> {
  const fields = new Map<string, unknown>();
  const tables = new Map<string, unknown[]>();
  const damagedPictures: Damage[] = [];
  const checksum = new BackupChecksum();
  const pictureNames: string[] = [];

  function take({ kind, name }: Piece, value: unknown): void {
    if (kind !== 'field' || name !== 'checksum') checksum.add(name, value);
    if (kind === 'field') fields.set(name, value);
    else if (kind === 'row') {
      if (!tables.has(name)) tables.set(name, []);
      tables.get(name)?.push(value);
    } else if (isPictureEntry(value)) pictureNames.push(value.name);
    else {
      // Copied, since a slice of a string would keep the whole picture in memory.
      const raw = Array.from(rawText(value).slice(0, PICTURE_STUB_LENGTH)).join('');
      damagedPictures.push({ table: 'guests', raw, reason: 'picture' });
    }
  }

  for await (const pieces of piecesOf(file, createSplitter(), onProgress)) {
    for (const piece of pieces) for (const value of valuesOf(piece)) take(piece, value);
  }
  if (tables.size === 0 && !fields.has('createdAt')) throw new Refusal('data.restore.notBackup');
  return {
    version: checkVersion(fields.get('version')),
    createdAt: fields.get('createdAt'),
    counts: fields.get('counts'),
    tables: [...tables],
    pictures: picturesIn(file, createSplitter, pictureNames.length),
    pictureNames,
    damagedPictures,
    salvaged: createSplitter === splitByLines,
    matchesChecksum: fields.has('checksum') ? fields.get('checksum') === checksum.toString() : undefined,
  };
}

/** Whether the file starts as the app's do. One that starts as a newer version's is refused unread. */
async function checkHead(file: BackupFile): Promise<boolean> {
  const bytes = await readSlice(file, 0, HEAD_LENGTH);
  const head = new TextDecoder().decode(bytes).trim();
  if (head === '' && bytes.length < HEAD_LENGTH) throw new Refusal('data.restore.empty');
  const version = /"version"\s*:\s*(\d+)/.exec(head);
  if (!version || !/"(createdAt|tables)"/.test(head)) return false;
  checkVersion(Number(version[1]));
  return true;
}

export async function parseBackup(file: BackupFile, onProgress?: OnProgress): Promise<BackupParts> {
  const startsAsBackup = await checkHead(file);
  return gather(file, splitByBrackets, onProgress).catch((error: unknown) => {
    if (!(error instanceof Unfinished)) throw error;
    if (!startsAsBackup) throw new Refusal('data.restore.notBackup');
    return gather(file, splitByLines, onProgress);
  });
}
