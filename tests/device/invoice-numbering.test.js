const AsyncStorage = require('@react-native-async-storage/async-storage');
const { createBooks } = require('@/lib/domain/books/books');

test('printed numbers belong to a property, and the first release’s go to the one that is open', async () => {
  await AsyncStorage.setItem('invoices', JSON.stringify({ state: { lastPrinted: 1 }, version: 0 }));
  const { currentNumbering, rememberPrinted } = require('@/lib/stores/invoice-store');
  await require('@/lib/stores/persisted').settingsLoaded();
  const [ours, theirs] = ['ours', 'theirs'].map((id) => createBooks({ property: [{ id, invoicePrefix: 'LG-' }] }));
  const printed = () => [ours, theirs].map((books) => currentNumbering(books).printed['LG-']);

  expect(printed()[0]).toBe(1);
  await rememberPrinted(ours);
  expect(printed()).toEqual([1, undefined]);
  await rememberPrinted(theirs, { number: 'LG-41', sequence: 41 });
  expect(printed()).toEqual([1, 41]);
});
