const { test, expect } = require('./support/fixtures');

const OFFLINE = 'Connect to the internet to buy or restore.';

async function openPlans(desk) {
  await desk.tab('settings');
  await desk.button(/^Plans/).click();
}

test('acceptance 2: a sixth room on the free tier opens Plans and is not saved', async ({ desk, page }) => {
  await desk.open();
  for (const name of ['103', '104', '105']) await desk.addRoom(name);
  await desk.button('Add room').click();
  await desk.field('Room name or number').fill('106');
  await desk.id('save').click();
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await expect(desk.text(/This build takes no money/)).toBeVisible();
  await desk.board();
  await expect(desk.tile('105')).toBeVisible();
  await expect(desk.tile('106')).toHaveCount(0);
});

test('acceptance 11: Restore Purchases offline says to connect to the internet', async ({ desk, context }) => {
  await desk.onboard();
  await openPlans(desk);
  await expect(desk.text(OFFLINE)).toHaveCount(0);
  await context.setOffline(true);
  await desk.button('Restore Purchases').click();
  await expect(desk.text(OFFLINE)).toBeVisible();
  await desk.button('Buy Pro').click();
  await expect(desk.id('plan-free')).toContainText('Current plan');

  await context.setOffline(false);
  await expect(desk.text(OFFLINE)).toHaveCount(0);
  await desk.button('Restore Purchases').click();
  await expect(desk.toast).toContainText('There is no active purchase to restore.');
});

test('a bought plan hides the ad, is restored after its cache is lost, and lapses a week past its end', async ({
  desk,
  page,
}) => {
  await desk.open();
  await expect(desk.id('ad-banner')).toBeVisible();
  await openPlans(desk);
  await desk.button('Buy Pro').click();
  await expect(desk.id('plan-pro')).toContainText('Runs until 10 Jun 2028.');
  await desk.board();
  await expect(desk.id('ad-banner')).toHaveCount(0);

  await page.evaluate(() => localStorage.removeItem('entitlement'));
  await desk.setClock('2028-06-17T12:00:00Z');
  await page.goto('/plans');
  await desk.button('Restore Purchases').click();
  await expect(desk.toast).toContainText('Your purchases are restored.');
  await expect(desk.id('plan-pro')).toContainText('It keeps working until 17 Jun 2028.');

  await desk.setClock('2028-06-18T12:00:00Z');
  await desk.board();
  await expect(desk.id('ad-banner')).toBeVisible();
});
