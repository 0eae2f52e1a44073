const { test, expect } = require('./support/fixtures');
const { setUpManager, signIn } = require('./support/staff');

test('a clock that jumps is questioned once, and what it dated in the future is put right', async ({ desk }) => {
  await desk.open();
  await desk.book({ room: '101', guest: 'Ana Silva', walkIn: true });
  await desk.setClock('2028-06-10T15:00:00Z');
  await desk.id('take-payment').click();
  await desk.id('amount').fill('20');
  await desk.id('save').click();
  await expect(desk.id('question')).toContainText(
    /it is 10 Jun 2028, 15:0\d, long after its last save, at 10 Jun 2027/,
  );
  await desk.button('Go back').click();
  await expect(desk.id('amount')).toHaveValue('20');
  await desk.id('save').click();
  await desk.id('confirm').click();
  await expect(desk.balance).toContainText('$30.00');

  await desk.setClock('2027-06-10T16:00:00Z');
  await desk.board();
  await desk.button('Some entries are dated in the future.').click();
  await desk.id('future-entry').filter({ hasText: '10 Jun 2028' }).click();
  await desk.button(/^Correct/).click();
  await desk.id('reason').fill('Wrong clock');
  await desk.id('save').click();
  await expect(desk.id('question')).toContainText('before its last save');
  await desk.id('confirm').click();
  await expect(desk.text('Nothing is dated in the future')).toBeVisible();
  await desk.button('Back').click();
  await desk.tileBalance('101').click();
  await desk.save();
  await desk.tab('payments');
  await expect(desk.id('day-received')).toHaveText('$50.00');
});

test('a clock that has jumped locks nobody out, and is questioned at the first save', async ({ desk, page }) => {
  await desk.open({ plan: 'business' });
  await setUpManager(desk);
  await desk.setClock('2027-01-01T00:00:00Z');
  await page.reload();
  await signIn(desk, 'Lan', '2580');
  await desk.button('Open a shift').click();
  await desk.id('amount').fill('100');
  await desk.id('save').click();
  await expect(desk.id('question')).toContainText('before its last save');
});
