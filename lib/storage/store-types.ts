import type { Books } from '@/lib/domain/books/books';
import type { Changes } from '@/lib/domain/records/tables';

export interface Store {
  /** The books as last written. A restore puts another object here. */
  readonly books: Books;
  /** Rises with every commit and every restore. */
  readonly revision: number;
  subscribe(listener: () => void): () => void;
  /**
   * Runs `decide` once earlier commits are done, validates its rows, gives them the next `seq`, and
   * writes them as one. The books change, and listeners hear of it, only after the write.
   * Rejects, with nothing changed, if `decide` throws or the write fails.
   */
  commit(decide: (books: Books) => Changes): Promise<void>;
}
