const { createBooks } = require('@/lib/domain/books/books');
const { keyIndex } = require('@/lib/domain/books/group-index');

const bookingsOf = keyIndex('stays', 'guestId');

test('an index that is half built when a row changes ends up right', () => {
  const stays = Array.from({ length: 1200 }, (_, index) => ({ id: `stay-${index}`, guestId: 'ana' }));
  const books = createBooks({ stays });
  expect(books.prepare(bookingsOf.view)).toBe(false);
  const changed = ['stay-0', 'stay-1199', 'stay-new'].map((id) => ({ id, guestId: 'bao' }));
  books.apply({ put: { stays: changed } });
  expect(bookingsOf(books, 'bao')).toEqual(changed);
  expect(bookingsOf(books, 'ana')).toEqual(stays.slice(1, -1));
});
