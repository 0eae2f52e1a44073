import type { Books } from '@/lib/domain/books/books';
import type { Changes, Tables } from '@/lib/domain/records/tables';

export interface StoreEnv {
  now(): Date;
  newId(): string;
}

/** Hears how much of a long job is done, from 0 to 1. The job waits for it, which lets the screen paint. */
export type OnProgress = (done: number) => Promise<void>;

/** The logo and scanned documents. A record keeps a picture's name, since iOS moves the app's folder. */
export interface Pictures {
  /** Takes a base64 image data URI, and gives the name to keep in `logoUri` or `docImageUri`. */
  save(dataUri: string, name?: string): Promise<string>;
  /** Undefined for one that is missing, damaged or unreadable. */
  read(name: string): Promise<string | undefined>;
  remove(name: string): Promise<void>;
}

/** Everything that a restore puts in place. The rows have been validated. */
export interface Contents {
  tables: Tables;
  /** Data URIs by name. */
  pictures: Map<string, string>;
}

export interface Store {
  /** The books as last written. A restore puts another object here. */
  readonly books: Books;
  /** Rises with every commit and every restore. */
  readonly revision: number;
  /** New for a fresh store, after a restore and after a repair. A `seq` is a cursor only within one epoch. */
  readonly epoch: string;
  /** The number of the last commit. */
  readonly seq: number;
  /** When a restore replaced the books that are kept as the safety copy, if there is one. */
  readonly safetyCopyAt: string | undefined;
  readonly pictures: Pictures;
  subscribe(listener: () => void): () => void;
  /**
   * Runs `decide` once earlier commits are done, validates its rows, gives them the next `seq`, and
   * writes them as one. The books change, and listeners hear of it, only after the write.
   * Rejects, with nothing changed, if `decide` throws or the write fails.
   */
  commit(decide: (books: Books) => Changes): Promise<void>;
  /** Replaces everything, or nothing, with what `decide` gives. What was there becomes the safety copy. */
  replace(decide: (books: Books) => Contents, onProgress?: OnProgress): Promise<void>;
  /** Folds a long journal into the tables. Commits wait for it, so it is for when nobody is at the desk. */
  foldIfDue(): Promise<void>;
  readSafetyCopy(): Promise<Contents>;
}
