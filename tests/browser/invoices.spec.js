const { expect, test } = require('./support/fixtures');
const { printedPdf } = require('./support/pdf');

const LOGO = require.resolve('../../assets/icon.png');

async function print(desk, number, button = 'Share') {
  await desk.button(button).click();
  await expect(desk.page.getByTestId('print-frame').last()).toHaveAttribute('title', `Invoice ${number}`);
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
  const second = await print(desk, 'LG-42', 'Save');
  expect(second.text).toContain('Replaces LG-41');
  expect(second.text).toContain('Balance $0.00 Settled');
  await desk.choose('LG-41');
  await expect(desk.text('Invoice LG-42 has replaced this one.')).toBeVisible();
  expect((await print(desk, 'LG-41')).text).toBe(first.text);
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
