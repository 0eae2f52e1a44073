const { readFileSync } = require('node:fs');
const { readCsv } = require('../support/csv');
const { expect, test } = require('./support/fixtures');
const { printedPdf } = require('./support/pdf');

const LOGO = require.resolve('../../assets/icon.png');

async function print(desk, number, button = 'Share') {
  await desk.button(button).click();
  await expect(desk.page.getByTestId('print-frame').last()).toHaveAttribute('title', new RegExp(`nvoice ${number}$`));
  return printedPdf(desk.page);
}

async function openSetting(desk, name) {
  await desk.tab('settings');
  await desk.button(new RegExp(`^${name}`)).click();
}

test('acceptance 6: an invoice for 100 at 10% on top shows tax 10, total 110, the business and the next number', async ({
  desk,
  page,
}) => {
  await desk.open({ plan: 'pro' });
  await openSetting(desk, 'Business details');
  await desk.field('Address').fill('12 Harbour Road\nHội An');
  await desk.field('Tax ID').fill('VN-0401');
  const chooser = page.waitForEvent('filechooser');
  await desk.button('Choose a picture').click();
  await (await chooser).setFiles(LOGO);
  await expect(desk.button('Remove logo')).toBeVisible();
  await desk.save();
  await openSetting(desk, 'Tax and invoices');
  await desk.field('Tax rate (%)').fill('10');
  await desk.field('Name on invoices').fill('VAT');
  await desk.field('Prefix').fill('LG-');
  await desk.field('Next number').fill('41');
  await expect(desk.sentence).toHaveText('The next invoice will be LG-41.');
  await desk.save();
  await desk.tab('index');
  await desk.book({ room: '101', guest: 'Ana Silva', units: 2, walkIn: true });

  await desk.menu('Invoice');
  await expect(desk.id('invoice-preview')).toContainText('Total$110.00');
  await desk.button('Back').click();
  await desk.menu('Invoice');
  const first = await print(desk, 'LG-41');
  expect(first.text).toContain('Lotus Guesthouse 12 Harbour Road Hội An Tax ID VN-0401');
  expect(first.text).toContain('Invoice LG-41');
  expect(first.text).toContain('Subtotal $100.00 VAT 10% $10.00 Total $110.00 Balance $110.00 Due');
  expect(first.bytes.includes('/Subtype /Image')).toBe(true);

  await desk.button('Back').click();
  await desk.pay();
  await desk.menu('Invoice');
  expect((await print(desk, 'LG-41', 'Save')).text).toContain('Balance $0.00 Settled');

  await desk.button('Bill a company').click();
  await desk.field('Company name').fill('Acme');
  await desk.field('Tax ID').fill('B-12');
  await desk.save();
  await expect(desk.id('reason')).toHaveValue('The customer has changed');
  const { text } = await print(desk, 'LG-42');
  expect(text).toMatch(/Corrected invoice LG-42.*Replaces LG-41.*Billed to Acme Tax ID B-12 Ana Silva/);
  await desk.choose('LG-41');
  expect((await print(desk, 'LG-41')).text).toContain('Invoice LG-42 has replaced this one.');

  await page.goto('/reports');
  await expect(desk.id('report-billed')).toContainText('Before tax, at 10%$100.00Tax at 10%$10.00');
  const [file] = await Promise.all([page.waitForEvent('download'), desk.id('export-invoices').click()]);
  expect(readCsv(readFileSync(await file.path())).map((row) => Object.values(row).toSpliced(1, 1))).toEqual([
    ['LG-41', 'Ana Silva', '', '100', '10', '110', 'LG-42'],
    ['LG-42', 'Acme', 'B-12', '100', '10', '110', ''],
  ]);
});

test('worked cases 26 and 23: typed text stays text in the PDF, and a restore frees no number', async ({
  desk,
  page,
}) => {
  const booking = { room: '101', guest: 'Đỗ, "Bé" Lan', walkIn: true };
  await desk.open({ name: '<b>Inn' });
  await page.goto('/backup');
  const download = page.waitForEvent('download');
  await desk.id('save-backup').click();
  const backup = await (await download).path();
  await desk.board();
  await desk.book(booking);
  await desk.addCharge('=1+1 <i>', '5');
  await desk.menu('Invoice');
  const { text } = await print(desk, 'INV-1');
  for (const typed of ['<b>Inn', booking.guest, '=1+1 <i>']) expect(text).toContain(typed);

  await page.goto('/settings');
  const chooser = page.waitForEvent('filechooser');
  await desk.id('restore-backup').click();
  await (await chooser).setFiles(backup);
  await desk.id('confirm').click();
  await desk.book(booking);
  await desk.menu('Invoice');
  await print(desk, 'INV-2');
});

test('a failed print says so, and leaves its invoice to print again', async ({ desk, page }) => {
  await desk.open();
  await desk.book({ room: '101', guest: 'Ana Silva', walkIn: true });
  await desk.menu('Invoice');
  await page.evaluate(() => {
    document.body.append = () => {
      delete document.body.append;
      throw new Error('No printer');
    };
  });
  await desk.button('Share').click();
  await expect(desk.error).toContainText(/INV-1 is issued, but its PDF failed.*No printer/);
  expect((await print(desk, 'INV-1')).text).toContain('Total $50.00');
  await expect(desk.error).toHaveCount(0);
});

test('each page of a long invoice has its number and the page’s', async ({ desk }) => {
  const backup = JSON.parse(readFileSync(require.resolve('../fixtures/format-1.backup'), 'utf8'));
  const { charges } = backup.tables;
  delete backup.counts;
  const description = (number) => 'Transfer to the airport by private car, with a child seat. '.repeat(number % 4);
  for (let number = 0; number < 50; number++)
    charges.push({ ...charges[0], id: `extra-${number}`, kind: 'extra', description: description(number) });
  await desk.restore(backup);
  await desk.page.goto(`/stays/${charges[0].stayId}/invoice`);
  const { pages } = await print(desk, '\\S+');
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach((text, index) =>
    expect(text).toMatch(new RegExp(`Invoice \\S+.*Page ${index + 1} of ${pages.length}`)),
  );
});

test('tax can be turned off on a lapsed plan, and the form saves after the highest number', async ({ desk, page }) => {
  await desk.open({ plan: 'pro' });
  await page.goto('/tax');
  await desk.field('Tax rate (%)').fill('10');
  await desk.field('Next number').fill('999999999');
  await desk.save();
  await desk.book({ room: '101', guest: 'Ana Silva', walkIn: true });
  await desk.menu('Invoice');
  await print(desk, 'INV-999999999');
  await page.goto('/tax');
  await desk.field('Tax rate (%)').fill('8');
  await desk.save();

  await page.evaluate(() => localStorage.setItem('entitlement', localStorage.entitlement.replace('pro', 'free')));
  await page.goto('/tax');
  await desk.button('Turn tax off').click();
  await expect(desk.toast).toContainText('New charges take no tax');
  await desk.board();
  await desk.book({ room: '102', guest: 'Ben Thomas', walkIn: true });
  await expect(desk.balance).toContainText('$50.00');
});
