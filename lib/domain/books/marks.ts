import { markId, type Mark } from '../records/marks';
import type { Books } from './books';

export const isMarked = (books: Books, kind: Mark['kind'], targetId: string): boolean =>
  books.get('marks', markId(kind, targetId)) !== undefined;
