import type { Books } from '@/lib/domain/books/books';
import type { Changes, Tables } from '@/lib/domain/records/tables';

export interface StoreEnv {
  now(): Date;
  newId(): string;
  /** The fewest old rows that are worth a shard of history. */
  shardRows?: number;
}

/** Hears how much of a long job is done, from 0 to 1. The job waits for it, which lets the screen paint. */
export type OnProgress = (done: number) => Promise<void>;

/** The logo and scanned documents. A record keeps a picture's name, since iOS moves the app's folder. */
export interface Pictures {
  /** Takes a base64 image data URI, and gives the name to keep in `logoUri` or `docImageUri`. */
  save(dataUri: string, name?: string): Promise<string>;
  /** Undefined for one that is missing, damaged or unreadable. */
  read(name: string): Promise<string | undefined>;
  /** In bytes, and 0 for one that is missing. */
  size(name: string): Promise<number>;
  remove(name: string): Promise<void>;
}

type NamedPicture = [name: string, dataUri: string];

/** Everything that a restore puts in place. The rows have been validated. */
export interface Contents {
  tables: Tables;
  /** One at a time, since all of them may not fit in memory. `size` is how many there are. */
  pictures: (Iterable<NamedPicture> | AsyncIterable<NamedPicture>) & { size: number };
}

/** Books that a restore replaced. */
export interface SafetyCopy {
  id: number;
  propertyName: string;
  replacedAt: string;
}

export interface Store {
  /**
   * The books as last written. A restore puts another object here. Asking them about history that is not in memory
   * throws `HistoryNeeded`, so outside a render or a commit, ask through `read`.
   */
  readonly books: Books;
  /** Rises with every commit, restore and repair, and when history leaves memory. */
  readonly revision: number;
  /** New for a fresh store, after a restore and after a repair. A `seq` is a cursor only within one epoch. */
  readonly epoch: string;
  /** The number of the last commit. */
  readonly seq: number;
  readonly pictures: Pictures;
  subscribe(listener: () => void): () => void;
  /** Runs `ask`, again after reading whatever history it needs. */
  read<Answer>(ask: (books: Books) => Answer): Promise<Answer>;
  /** History that is in memory stays there until the job is done. */
  keeping<Result>(job: () => Promise<Result>): Promise<Result>;
  /** For when no screen shows history: drops it from memory, and says whether there was any. */
  rest(): Promise<boolean>;
  /** Looks for damage in one more shard, and says whether all have been looked at since the opening. */
  checkHistory(): Promise<boolean>;
  /**
   * Runs `decide` once earlier commits are done, validates its rows, gives them the next `seq`, and
   * writes them as one. The books change, and listeners hear of it, only after the write.
   * Rejects, with nothing changed, if `decide` throws or the write fails. It may run more than once.
   */
  commit(decide: (books: Books) => Changes): Promise<void>;
  /** Replaces everything, or nothing, with what `decide` gives. What was there becomes a safety copy. */
  replace(decide: (books: Books) => Contents, onProgress?: OnProgress): Promise<void>;
  /** Folds a long journal into the tables. Commits wait for it, so it is for when nobody is at the desk. */
  foldIfDue(): Promise<void>;
  freeBytes(): Promise<number>;
  /** Newest first. */
  safetyCopies(): Promise<SafetyCopy[]>;
  readSafetyCopy(id: number): Promise<Contents>;
  deleteSafetyCopy(id: number): Promise<void>;
}
