const { launchOptions } = require('../../scripts/lib/browser');
const { test, expect } = require('./support/fixtures');

// Chromium's own test camera. A headless browser refuses it unless the test grants the permission.
const options = launchOptions();
test.use({ launchOptions: { ...options, args: [...options.args, '--use-fake-device-for-media-stream'] } });

async function scanFromGuestForm(desk) {
  await desk.grantPlan('business');
  await desk.onboard();
  await desk.page.goto('/guests/new');
  await desk.field('Guest name').fill('Ana Silva');
  await desk.button('Scan document').click();
}

test('acceptance 12: with the camera denied, scanning explains why and offers manual entry', async ({ desk }) => {
  await scanFromGuestForm(desk);
  await expect(desk.text(/Scanning needs the camera/)).toBeVisible();
  await desk.button('Open settings').click();
  await expect(desk.toast).toContainText('allow the camera from the icon beside the address');
  await desk.button('Enter details manually').click();
  await expect(desk.field('Guest name')).toHaveValue('Ana Silva');
});

test('a document is captured, cropped, kept with the guest and removed again', async ({ desk, page, context }) => {
  await context.grantPermissions(['camera']);
  await scanFromGuestForm(desk);
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  const whole = await page.locator('video').evaluate((video) => [video.videoWidth, video.videoHeight]);
  await desk.doubleTap(desk.button('Take picture'), desk.button('Use picture'));

  const edge = (name) => page.getByRole('slider', { name });
  await edge('Left edge').hover();
  const middle = await edge('Top edge').boundingBox();
  await page.mouse.down();
  await page.mouse.move(middle.x + middle.width / 2, middle.y, { steps: 20 });
  await page.mouse.up();
  const left = Number(await edge('Left edge').getAttribute('aria-valuenow')) / 100;
  expect(left).toBeCloseTo(0.5, 1);
  await desk.button('Use picture').click();
  await expect(desk.text(/The picture is kept only when you save/)).toBeVisible();
  const shownWidth = async () => (await desk.id('document-picture').boundingBox()).width;
  const fitted = await shownWidth();
  await desk.button('Enlarge picture').click();
  await desk.field('ID number').fill('P1234567');
  expect(await shownWidth()).toBeGreaterThan(2 * fitted);
  await desk.save();

  await page.goto('/guests');
  await desk.button(/Ana Silva/).click();
  const picture = desk.id('document-picture').locator('img');
  await expect(picture).toHaveJSProperty('naturalHeight', whole[1]);
  expect((await picture.evaluate((image) => image.naturalWidth)) / whole[0]).toBeCloseTo(1 - left, 1);
  await desk.button('Remove picture').click();
  await desk.id('confirm').click();
  await expect(desk.id('document-picture')).toHaveCount(0);
});

test('a document scanned on the reservation form is kept with the new guest', async ({ desk, page, context }) => {
  await context.grantPermissions(['camera']);
  await desk.open({ plan: 'business' });
  await desk.fillBooking({ guest: 'Ana Silva', units: 2 });
  await desk.button('Add phone and ID').click();
  await desk.button('Scan document').click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await desk.button('Take picture').click();
  await desk.button('Use picture').click();
  await expect(desk.id('quote')).toContainText('2 nights');
  await desk.save();
  await desk.menu('Guest details');
  await expect(desk.id('document-picture')).toBeVisible();
});
