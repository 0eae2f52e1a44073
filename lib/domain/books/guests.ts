import type { Guest } from '../records/lodging';
import type { Books } from './books';
import { isMarked } from './marks';

/** Without a picture that was deleted, which an edit on another desk may still name. */
export function readGuest(books: Books, id: string | undefined): Guest | undefined {
  const guest = books.get('guests', id);
  return guest?.docImageUri && isMarked(books, 'deleted', guest.docImageUri)
    ? { ...guest, docImageUri: undefined }
    : guest;
}
