const { createBooks } = require('@/lib/domain/books/books');
const { staysOf } = require('@/lib/domain/guests/balance');

test('an index that is half built when a row changes ends up right', () => {
  const stays = Array.from({ length: 1200 }, (_, index) => ({ id: `stay-${index}`, guestId: 'ana' }));
  const books = createBooks({ stays });
  expect(books.prepare(staysOf.view)).toBe(false);
  const changed = ['stay-0', 'stay-1199', 'stay-new'].map((id) => ({ id, guestId: 'bao' }));
  books.apply({ put: { stays: changed } });
  expect(staysOf(books, 'bao')).toEqual(changed);
  expect(staysOf(books, 'ana')).toEqual(stays.slice(1, -1));
});
