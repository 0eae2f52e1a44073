const { test, expect } = require('./support/fixtures');

test('the banner comes at the set time without moving a tile, and goes with the check-out', async ({ desk, page }) => {
  const banner = desk.id('reminder-banner');
  await desk.open();
  await desk.book({ room: '101', guest: 'Ana Silva', walkIn: true, deposit: '50' });
  await page.goto('/reminders');
  await desk.id('reminder-time').click();
  await desk.field('Reminder time').fill('10:30');
  await desk.save();

  await desk.setClock('2027-06-11T10:00:00Z');
  await desk.board();
  await expect(desk.id('ad-banner')).toBeVisible();
  await expect(banner).toHaveCount(0);
  await desk.tile('101').click({ trial: true });
  const place = await desk.tile('101').boundingBox();
  await desk.setClock('2027-06-11T10:30:00Z');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(banner).toHaveText('Room 101 checks out today');
  expect(await desk.tile('101').boundingBox()).toEqual(place);

  await banner.click();
  await desk
    .button(/Ana Silva/)
    .first()
    .click();
  await desk.id('check-out').click();
  await expect(desk.id('check-out')).toHaveCount(0);
  await desk.board();
  await expect(banner).toHaveCount(0);
});
