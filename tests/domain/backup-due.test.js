const { backupDue } = require('@/lib/domain/books/backup-due');
const { createBooks } = require('@/lib/domain/books/books');

const march = (day) => new Date(Date.UTC(2027, 2, day)).toISOString();
const property = [{ id: 'inn', updatedAt: march(1) }];
const paidOn = (day) => createBooks({ property, payments: [{ id: 'payment', updatedAt: march(day) }] });
const copy = (day, propertyId = 'inn') => ({ at: march(day), propertyId });

test.each([
  ['no money yet', createBooks({ property }), undefined, undefined],
  ['money and no backup', paidOn(1), undefined, 'never'],
  ['only another property’s backup', paidOn(1), copy(19, 'other'), 'never'],
  ['an old backup and little since', paidOn(8), copy(2), undefined],
  ['records seven days newer', paidOn(9), copy(2), 'old'],
  ['a backup by the first release', paidOn(8), { at: march(2) }, undefined],
  ['a record dated far ahead', paidOn(400), copy(19), undefined],
  ['a backup dated far ahead', paidOn(19), copy(400), 'old'],
])('on 20 March, with %s', (_, books, last, due) => {
  expect(backupDue(books, last, march(20))).toBe(due);
});
