const { readFile } = require('node:fs/promises');
const { test, expect } = require('./support/fixtures');

/** Searches an open picker, and gives its first answer. */
async function firstFor(page, query) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(query);
  return sheet.getByRole('button', { name: ' · ' }).first();
}

test('rupiah has no decimals, and once locked can be renamed only to a currency like it', async ({ desk, page }) => {
  await desk.open({ currency: 'IDR', rates: { Nightly: '350k' } });
  await desk.book({ guest: 'Putu Ayu', walkIn: true });
  await desk.pay('๑๐๐.๐๐๐');
  await expect(desk.balance).toHaveText('Rp 250,000 Due');

  await page.goto('/business');
  await desk.button(/^Currency:/).click();
  await expect(await firstFor(page, 'USD')).toHaveCount(0);
  await (await firstFor(page, 'kip')).click();
  await expect(desk.sentence).toContainText('will be shown in LAK');
  await desk.save();
  await expect(desk.tileBalance('101')).toContainText('₭250,000');
});

test.describe('on a device in Mexico', () => {
  test.use({ locale: 'es-MX', timezoneId: 'America/Mexico_City' });

  test('names are in Spanish, exact matches come first, and marks are Mexican', async ({ desk, page }) => {
    await page.goto('/');
    await desk.button(/Ciudad de México · México/).click();
    await firstFor(page, 'España');
    await desk.button(/^Madrid · España/).click();

    await desk.button(/MXN · peso mexicano/).click();
    for (const query of ['EUR', 'euro', 'España']) await expect(await firstFor(page, query)).toHaveText('EUR · euro');
    await expect(await firstFor(page, 'dólar estad')).toHaveText('USD · dólar estadounidense');
    await expect(await firstFor(page, 'MAD')).toHaveText(/^MAD/);
    await expect(await firstFor(page, 'RON')).toHaveText(/^RON/);
    await (await firstFor(page, 'MXN')).click();
    await page.getByLabel(/^Nombre/).fill('Posada Sol');
    await desk.save();

    await desk.tab('reports');
    await expect(desk.text('$0.00').first()).toBeVisible();
  });
});

test.describe('on a device in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('a CSV has semicolons and decimal commas, offline straight after launch', async ({ desk, page, context }) => {
    await desk.open({ plan: 'business' });
    await desk.board();
    await context.setOffline(true);
    await desk.book({ guest: 'Ana Silva', walkIn: true });
    await desk.pay('47.50');
    await expect(desk.balance).toHaveText('2,50 € Due');
    await desk.button('Back').click();
    await desk.tab('reports');
    const download = page.waitForEvent('download');
    await desk.button(/CSV/).first().click();
    const text = await readFile(await (await download).path(), 'utf8');
    expect(text).toMatch(/;Ana Silva;101;.*;47,5$/);
  });
});
