const { readFileSync } = require('node:fs');
const { act } = require('@testing-library/react-native');
const { Platform } = require('react-native');
const { device } = require('../fakes/expo-file-system');
const { find, goes, launch, press, shows } = require('./support/app');
const { useDailyBackups } = require('@/lib/stores/backup-store');

test('a picked backup leaves no copy behind, and the board’s notice saves a new one', async () => {
  device.reset();
  device.isAndroid = Platform.OS === 'android';
  device.put((device.pickedFile = '/picked/old.json'), readFileSync('tests/fixtures/format-1.backup'));
  await launch();
  await press('restore-backup');
  await press('cancel');
  expect(device.files('/cache')).toEqual([]);

  await press('restore-backup');
  await press('confirm');
  await shows('toast', /Records restored/);
  await press('backup-notice');
  await shows('toast', /Backup saved/);
  await goes('backup-notice');
  expect([device.files('/cache'), device.files('/picked').length]).toEqual([[], 2]);

  if (!device.isAndroid) return;
  await act(async () => useDailyBackups.setState({ failure: 'The card is full.' }));
  expect(await find('backup-notice')).toHaveTextContent(/daily backup failed. The card is full./);
});
