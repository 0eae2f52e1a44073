const { readFileSync } = require('node:fs');
const { test, expect } = require('./support/fixtures');
const { addClerk, enterPin, setPin, setUpManager, signIn, takeRecoveryCode } = require('./support/staff');

test('a clerk signs in, runs a shift and hands over, and is kept out of rooms and staff', async ({ desk, page }) => {
  await desk.open({ plan: 'business' });
  await setUpManager(desk);
  await addClerk(desk);
  await expect(desk.toast).toBeVisible();
  await desk.id('switch-user').click();
  await expect(page.getByTestId('toast')).toHaveCount(0);
  await expect(desk.text('Staff & Shifts')).toHaveCount(0);

  await signIn(desk, 'Mai', '1234');
  await desk.button('Open a shift').click();
  await expect(desk.button('Add staff')).toHaveCount(0);
  await desk.id('amount').fill('100');
  await desk.save();
  await desk.button('Back').click();
  await desk.book({ guest: 'Ana Silva', deposit: '20' });

  await page.goto('/rooms/new');
  await signIn(desk, 'Mai', '1234');
  await expect(desk.text('Only a manager can do this.')).toBeVisible();
  await desk.button('Back').click();
  await desk.tab('settings');
  await expect(desk.id('tab-reports')).toBeDisabled();
  await expect(desk.text('Rooms & Rates')).toBeVisible();
  await expect(desk.button(/^(Rooms & Rates|Business details|Tax and invoices|Plans)/)).toHaveCount(0);
  await expect(page.getByRole('img', { name: 'For managers' }).first()).toBeVisible();
  await desk.button(/^Staff & Shifts/).click();
  await desk.button('Close shift').click();
  await expect(desk.id('cash-expected')).toContainText('$120.00');
  await desk.id('amount').fill('115');
  await desk.field('Handover note').fill('Key 4 is missing');
  await expect(desk.sentence).toHaveText('The drawer is $5.00 short.');
  await desk.save();
  await expect(desk.id('handover')).toContainText(/Key 4 is missing.*Mai.*\$5\.00 short/);
});

test('an idle manager is locked out once there are clerks, and gets back what she typed', async ({ desk, page }) => {
  const pinScreen = desk.text('Who is at the desk?');
  await desk.open({ plan: 'business' });
  await setUpManager(desk);
  await page.clock.fastForward('06:00');
  await addClerk(desk);

  await desk.button('Add staff').click();
  for (const name of ['Be', 'Ben']) {
    await page.clock.fastForward('04:00');
    await desk.field('Name').fill(name);
  }
  await page.clock.fastForward('05:00');
  await expect(pinScreen).toBeVisible();
  await expect(desk.field('Name')).toHaveCount(0);
  await signIn(desk, 'Lan', '2580');
  await expect(desk.field('Name')).toHaveValue('Ben');

  await page.clock.fastForward('05:00');
  await signIn(desk, 'Mai', '1234');
  await expect(desk.text('Signed in as Mai')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto('/rooms/new');
  await signIn(desk, 'Lan', '2580');
  await desk.field('Room name or number').fill('Garden');
  await page.clock.fastForward('05:00');
  await signIn(desk, 'Lan', '2580');
  await expect(desk.field('Room name or number')).toHaveValue('Garden');
});

test('wrong PINs wait through a restart and a changed clock, and the recovery code gets in', async ({ desk, page }) => {
  await desk.open({ plan: 'business' });
  const code = await setUpManager(desk);
  await desk.id('switch-user').click();
  await desk.button(/^Lan/).click();
  for (let tries = 0; tries < 5; tries++) {
    await enterPin(desk, '0000');
    await expect(desk.error).toHaveText('That is not the right PIN.');
    await expect(desk.field('PIN')).toHaveValue('');
  }
  await page.reload();
  await desk.button(/^Lan/).click();
  for (const moment of ['2026-01-01T00:00:00Z', '2028-01-01T00:00:00Z']) {
    await desk.setClock(moment);
    await enterPin(desk, '2580');
    await expect(desk.field('PIN')).toHaveValue('');
    await expect(desk.error).toContainText(/try again in \d+ seconds/);
  }

  await desk.button('Forgot your PIN?').click();
  await desk.field('Recovery code').fill(code.toLowerCase());
  await setPin(desk, '4444');
  await desk.save();
  expect(await takeRecoveryCode(desk)).not.toBe(code);
  await desk.id('switch-user').click();
  await signIn(desk, 'Lan', '4444');
  await expect(desk.text('Signed in as Lan')).toBeVisible();
});

test('a restore without the signed-in manager leaves her a manager, with her PIN', async ({ desk, page }) => {
  await desk.open({ plan: 'business' });
  await setUpManager(desk);
  await desk.button('Back').click();
  await desk.tab('settings');
  const backup = readFileSync('tests/fixtures/format-1.backup', 'utf8');
  const buffer = Buffer.from(backup.replace('"active":false', '"active":true'));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), desk.id('restore-backup').click()]);
  await chooser.setFiles({ name: 'desk-only.json', mimeType: 'application/json', buffer });
  await desk.id('confirm').click();
  await expect(desk.id('room-room-a')).toBeVisible();

  await page.goto('/rooms');
  await expect(desk.button('Set up a manager')).toHaveCount(0);
  await signIn(desk, 'Lan', '2580');
  await expect(desk.id('add-room')).toBeVisible();
});
