const { fireEvent, renderAsync } = require('@testing-library/react-native');
const { ErrorScreen } = require('@/components/data/ErrorScreen');
const { device } = require('../fakes/expo-file-system');
const { foldedStore } = require('../storage/on-device');
const { recordsOf } = require('../storage/sample');
require('@/lib/i18n');

jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));
jest.mock('expo-sharing', () => require('../fakes/expo-sharing'));

test('after a crash, with no provider around it, the error screen saves every record and retries', async () => {
  const { books } = await foldedStore();
  const retry = jest.fn();
  const screen = await renderAsync(<ErrorScreen error={new Error('A screen broke')} retry={retry} />);

  fireEvent.press(screen.getByTestId('save-backup'));
  await screen.findByText(/Backup saved/, {}, { timeout: 30_000 });
  expect(JSON.parse(device.text(device.files('/picked')[0])).tables).toEqual(recordsOf(books));

  fireEvent.press(screen.getByTestId('retry'));
  expect(retry).toHaveBeenCalledTimes(1);
});
