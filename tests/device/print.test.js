import { savePdf, sharePdf } from '@/lib/device/print';
import { device } from '../fakes/expo-file-system';
import { printer } from '../fakes/expo-print';
import { shared } from '../fakes/expo-sharing';

jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));
jest.mock('expo-print', () => require('../fakes/expo-print'));
jest.mock('expo-sharing', () => require('../fakes/expo-sharing'));

const invoice = { name: 'INV-0007', html: '<p>Nguyễn Thị Ánh owes 110.00</p>' };

beforeEach(() => {
  device.reset();
  printer.reset();
  shared.length = 0;
});

afterEach(() => expect(device.files('/cache/Print')).toEqual([]));

test('the page is A4, with its margin applied once, whatever the phone’s font size', async () => {
  await sharePdf(invoice);
  const [{ html, width, height, zoom, margins }] = printer.jobs;
  const cssMargin = Number(/margin: (\d+)pt/.exec(html)[1]);
  expect([width, height, zoom]).toEqual([595, 842, 100]);
  for (const side of ['top', 'right', 'bottom', 'left']) expect(cssMargin + (margins?.[side] ?? 0)).toBe(40);
});

test('sharing hands over the rendered file under its own name', async () => {
  await sharePdf(invoice);
  expect(shared).toMatchObject([{ name: 'INV-0007.pdf', mimeType: 'application/pdf' }]);
  expect(shared[0].content.toString()).toContain(`%PDF-1.4\n${invoice.html}`);
});

test.each([
  ['INV-0007', 'INV-0007.pdf'],
  ['INV-0007.pdf', 'INV-0007.pdf'],
  ['2027/0007', '2027-0007.pdf'],
])('saving %s writes %s into the picked folder', async (name, fileName) => {
  expect(await savePdf({ ...invoice, name })).toBe(true);
  expect(device.text(`/picked/${fileName}`)).toContain(invoice.html);
});

test('cancelling the folder picker saves nothing', async () => {
  device.pickedFolder = undefined;
  expect(await savePdf(invoice)).toBe(false);
  expect(device.files('/picked')).toEqual([]);
});

test('a failed render rejects, and nothing is shared or saved', async () => {
  printer.failure = new Error('Error occurred while printing to PDF');
  await expect(sharePdf(invoice)).rejects.toBe(printer.failure);
  await expect(savePdf(invoice)).rejects.toBe(printer.failure);
  expect(shared).toEqual([]);
  expect(device.files('/picked')).toEqual([]);
});
