const { test, expect } = require('./support/fixtures');

test.use({ viewport: { width: 360, height: 640 } });

test('a second tap does nothing to what has come under it, and keys are never held back', async ({ desk, page }) => {
  await desk.open();
  await desk.book({ guest: 'Ana Silva', deposit: '50' });
  await desk.doubleTap(desk.id('check-in'), desk.id('check-out'));
  await expect(page.getByRole('dialog')).toHaveCount(0);

  // The menu's backdrop comes under the finger.
  await desk.doubleTap(desk.id('stay-menu'), page.getByRole('dialog').getByRole('button', { name: 'Close' }));
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).press('Enter');
  await expect(desk.id('check-out')).toBeVisible();
  await desk.button('Back').press('Enter');
  await expect(desk.tile('101')).toContainText('Occupied');
  await expect(page.getByRole('tab')).toContainText(['Board', 'Calendar', 'Payments', 'Reports', 'Settings']);
});

test('Plans says why it opened with no toast over its buttons, and a toast clears a tall footer', async ({
  desk,
  context,
}) => {
  await desk.open({ rates: { Nightly: '50' } });
  for (const name of ['103', '104', '105', '106']) await desk.addRoom(name);
  await expect(desk.id('plans-reason')).toContainText('5');
  await expect(desk.toast).toHaveCount(0);

  await desk.id('restore-purchases').click();
  await desk.toast.waitFor();
  await context.setOffline(true);
  const footer = await desk.id('plans-problem').boundingBox();
  const toastBottom = () => desk.toast.evaluate((toast) => toast.getBoundingClientRect().bottom);
  await expect.poll(toastBottom).toBeLessThan(footer.y);
});
