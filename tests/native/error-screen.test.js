const { act, fireEvent, renderAsync } = require('@testing-library/react-native');
const { ErrorScreen } = require('@/components/data/ErrorScreen');
const { hashSecret } = require('@/lib/domain/staff/pins');
const { useRememberedManagers } = require('@/lib/stores/pin-store');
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
  expect(JSON.parse(device.text(device.files('/picked')[0])).tables).toMatchObject(recordsOf(books));

  fireEvent.press(screen.getByTestId('retry'));
  expect(retry).toHaveBeenCalledTimes(1);
});

test('with nobody signed in, it saves only after the PIN of a manager that the device remembers', async () => {
  device.reset();
  await foldedStore();
  const manager = (name, pin) => ({ id: name, name, role: 'manager', active: true, pinHash: hashSecret(pin, name) });
  useRememberedManagers.setState({ managers: [manager('Lan', '2580'), manager('Rui', '1111')] });
  const screen = await renderAsync(<ErrorScreen error={new Error('A screen broke')} retry={jest.fn()} />);
  const shows = (text) => screen.findByText(text, {}, { timeout: 30_000 });
  const save = () => act(async () => fireEvent.press(screen.getByTestId('save-backup')));

  await save();
  await shows(/Enter the PIN of Lan/);
  fireEvent.press(screen.getByRole('radio', { name: 'Rui' }));
  fireEvent.changeText(screen.getByLabelText('PIN'), '2580');
  await save();
  await shows('That is not the right PIN.');
  expect(device.files('/picked')).toEqual([]);

  fireEvent.changeText(screen.getByLabelText('PIN'), '1111');
  await save();
  await shows(/Backup saved/);
  expect(device.files('/picked')).toHaveLength(1);
});
