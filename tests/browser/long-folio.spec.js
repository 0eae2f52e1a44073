const { NOW, crowdedHotel } = require('../support/crowded-hotel');
const { test, expect } = require('./support/fixtures');

test('a long folio shows its latest lines, and the rest in a list that draws only what is near', async ({
  desk,
  page,
}) => {
  const teas = Array.from({ length: 1000 }, (_, number) => ({
    ...{ id: `tea-${number}`, stayId: 'stay-twin-1', kind: 'extra', description: `Tea ${number + 1}` },
    ...{ qty: 1, unitPrice: 1000, taxRate: 0, date: new Date(Date.parse(NOW) - (1000 - number) * 1000).toISOString() },
  }));
  await desk.setClock(NOW);
  await desk.restore({ ...crowdedHotel, tables: { ...crowdedHotel.tables, charges: teas, voids: [] } });
  await page.goto('/stays/stay-twin-1');
  await expect(desk.lines).toHaveCount(20);
  await expect(desk.lines.last()).toContainText('Tea 1000');

  await desk.id('all-lines').click();
  const listed = page.getByRole('dialog').getByTestId('folio-line');
  await expect(listed.first()).toContainText('Tea 1000');
  await listed.nth(3).hover();
  await page.mouse.wheel(0, 2000);
  await expect(listed.filter({ hasText: 'Tea 970' })).toHaveCount(1);
  expect(await listed.count()).toBeLessThan(100);
});
