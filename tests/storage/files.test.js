const { pickFile } = require('@/lib/device/pick-file');
const { saveFile, shareFile } = require('@/lib/device/save-file');
const { safeFileName } = require('@/lib/device/save-file-types');
const { device } = require('../fakes/expo-file-system');
const { shared } = require('../fakes/expo-sharing');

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

test('saving never writes over a file', async () => {
  expect([await saveFile(file), await saveFile(file)]).toEqual([true, true]);
  expect(device.files('/picked')).toEqual(['/picked/May-June.csv', '/picked/May-June (2).csv']);
});

test('a cancelled or failed save leaves no file', async () => {
  device.freeBytes = 1;
  await expect(saveFile(file)).rejects.toThrow('No space');
  device.pickedFolder = undefined;
  expect(await saveFile(file)).toBe(false);
  expect(device.files('/picked')).toEqual([]);
});

test('sharing hands over the file, and keeps only the last', async () => {
  await shareFile({ ...file, name: 'first.csv' });
  await shareFile(file);
  expect(shared.at(-1)).toEqual({ name: 'May-June.csv', mimeType: 'text/csv', content: Buffer.from('a,b') });
  expect(device.files('/cache')).toHaveLength(1);
});

test('a picked file gives its size, and its text despite a stray byte', async () => {
  expect(await pickFile('*/*')).toBeUndefined();
  device.put((device.pickedFile = '/picked/a'), [0x61, 0xff]);
  const picked = await pickFile('*/*');
  expect([picked.size, await picked.text()]).toEqual([2, 'a\ufffd']);
});
