const { test, expect } = require('./support/fixtures');
const { printedPdf } = require('./support/pdf');

for (const [language, balance, invoice, share, printed] of [
  // The browser is in the United States, where Spanish has marks of its own and Vietnamese has none.
  ['Español', '$1,250.00 Pendiente', 'Factura', 'Compartir', ['Emitida el 10 jun 2027', 'Habitación, 1 noche']],
  ['Tiếng Việt', '1.250,00 $ Còn nợ', 'Hóa đơn', 'Chia sẻ', ['10 thg 6 2027', '1 đêm']],
]) {
  test(`screens, amounts, dates and the invoice are in ${language}, also after a reload`, async ({ desk, page }) => {
    await desk.open({ rates: { Nightly: '1250' } });
    await desk.book({ guest: 'Ana Silva', walkIn: true });
    const stay = page.url();
    await page.goto('/settings');
    await desk.choose(language);
    await page.goto(stay);
    await expect(desk.balance).toHaveText(balance);
    await desk.menu(invoice);
    await desk.button(share).click();
    const { text } = await printedPdf(page);
    for (const part of [`${invoice} INV-1`, ...printed]) expect(text).toContain(part);
  });
}
