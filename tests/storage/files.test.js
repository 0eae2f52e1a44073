const { pickFile } = require('@/lib/device/pick-file');
const { saveFile, shareFile } = require('@/lib/device/save-file');
const { safeFileName } = require('@/lib/device/save-file-types');
const { device } = require('../fakes/expo-file-system');
const { shared, sheet } = require('../fakes/expo-sharing');

jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));
jest.mock('expo-sharing', () => require('../fakes/expo-sharing'));
beforeEach(() => device.reset());

const file = { name: 'May/June.csv', mimeType: 'text/csv', content: 'a,b' };

test.each([
  ['../../Inn: "A/B".pdf', 'Inn- -A-B-.pdf'],
  ['Đỗ Lan 50%.csv', 'Đỗ Lan 50-.csv'],
  ['...pdf', 'file.pdf'],
  [`${'🌸'.repeat(99)}.json`, `${'🌸'.repeat(60)}.json`],
])('%s is saved under a safe name', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

test.each([false, true])('saving never writes over a file (the folder lists ids: %s)', async (listsIds) => {
  device.listsIds = listsIds;
  expect([await saveFile(file), await saveFile(file)]).toEqual([true, true]);
  expect(device.files('/picked')).toEqual(['/picked/May-June.csv', '/picked/May-June (2).csv']);
});

test('a save that is cancelled, lacks the room or fails at any step leaves no half-written file', async () => {
  await saveFile(file);
  // The last step clears the cache, after the file is saved.
  for (let step = device.steps - 2; step >= 0; step--) {
    device.reset();
    device.failAt(step, { keep: (length) => length >> 1, fatal: false });
    await expect(saveFile(file)).rejects.toThrow('Input/output');
    expect(device.files('')).toEqual([]);
  }
  device.freeBytes = 1;
  await expect(saveFile(file)).rejects.toMatchObject({ key: 'data.file.noRoom' });
  device.pickedFolder = undefined;
  expect(await saveFile(file)).toBe(false);
  expect(device.files('')).toEqual([]);
});

test('a file named for "Inn [Main]" is shared', async () => {
  await shareFile({ ...file, name: 'Inn [Main] ^2.csv' });
  expect(shared.at(-1)).toEqual({ name: 'Inn (Main) -2.csv', mimeType: 'text/csv', content: Buffer.from('a,b') });
});

test('a shared file outlasts later shares, for a day', async () => {
  await shareFile({ ...file, content: 'first' });
  await shareFile(file);
  expect(device.files('/cache').map(device.text)).toEqual(['first', 'a,b']);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 25 * 3_600_000);
  await shareFile({ ...file, content: 'next day' });
  clock.mockRestore();
  expect(device.files('/cache').map(device.text)).toEqual(['next day']);
});

test('a share while the sheet is open is refused in words, and spares the open one’s file', async () => {
  let close;
  sheet.closing = new Promise((resolve) => (close = resolve));
  const first = shareFile({ ...file, content: 'first' });
  await expect(shareFile(file)).rejects.toMatchObject({ key: 'data.file.shareOpen' });
  close();
  await first;
  expect(device.files('/cache').map(device.text)).toEqual(['first']);
});

test('a picker’s error is not taken for a cancel', async () => {
  device.pickerFailure = new Error('No app can open documents');
  await expect(pickFile('*/*')).rejects.toBe(device.pickerFailure);
  await expect(saveFile(file)).rejects.toBe(device.pickerFailure);
});

test.each([false, true])('a picked file is read in parts, and only a copy is deleted (Android: %s)', async (is) => {
  device.isAndroid = is;
  expect(await pickFile('*/*')).toBeUndefined();
  device.put((device.pickedFile = '/picked/a'), [1, 2, 3]);
  const picked = await pickFile('*/*');
  expect([picked.size, [...(await picked.read(1, 5))]]).toEqual([3, [2, 3]]);
  picked.release();
  expect(device.files('')).toEqual(['/picked/a']);
});
