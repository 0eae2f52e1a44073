const { test, expect } = require('./support/fixtures');

const ANA = { room: '101', guest: 'Ana Silva' };

test.beforeEach(({ desk }) => desk.open());

test('a settled guest with nothing to decide checks out with no prompt', async ({ desk }) => {
  await desk.book({ ...ANA, walkIn: true, deposit: '50' });
  await desk.setClock('2027-06-11T10:00:00Z');
  await desk.id('check-out').click();
  await expect(desk.toast).toContainText('Ana Silva checked out');
  await expect(desk.prompt).toHaveCount(0);
});

test('leaving early preselects the booked price, and the used price turns the prompt to a refund', async ({ desk }) => {
  await desk.book({ ...ANA, walkIn: true, units: 3, deposit: '120' });
  await desk.setClock('2027-06-12T10:00:00Z');
  await desk.id('check-out').click();
  await expect(desk.page.getByRole('radio', { name: 'Booked: 3 nights, $150.00' })).toBeChecked();
  await expect(desk.id('confirm')).toHaveText('Take $30.00 and check out');
  await desk.choose('Used: 2 nights, $100.00');
  await expect(desk.id('check-out-unsettled')).toHaveText('Keep $20.00 credit and check out');
  await desk.button('Refund $20.00 and check out').click();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await expect(desk.lines.filter({ hasText: 'Shortened by 1 night' })).toContainText('−$50.00');
});

test('staying longer makes the desk choose, and a part payment goes with the check-out', async ({ desk }) => {
  await desk.book({ ...ANA, rate: 'Hourly', walkIn: true, units: 2 });
  await desk.setClock('2027-06-10T17:06:00Z');
  await desk.id('check-out').click();
  await expect(desk.page.getByRole('radio', { name: 'Booked: 2 hours, $20.00' })).not.toBeChecked();
  await desk.id('confirm').click();
  await expect(desk.error).toContainText('Choose the booked price');
  await desk.choose('Used: 3 hours, $30.00');
  await desk.id('amount').fill('12');
  await expect(desk.sentence).toHaveText('Record 12.00 cash. 18.00 left to pay.');
  await desk.id('confirm').click();
  await expect(desk.balance).toHaveText('$18.00 Due');
  await desk.pay();
  await expect(desk.balance).toHaveText('$0.00 Settled');
});

test('going back from the prompt changes nothing, and a credit can be kept', async ({ desk }) => {
  await desk.book({ ...ANA, walkIn: true, deposit: '60' });
  await desk.id('check-out').click();
  await desk.button('Go back').click();
  await desk.id('check-out').click();
  await desk.button('Keep $10.00 credit and check out').click();
  await expect(desk.text(/^Checked out$/)).toBeVisible();
  await expect(desk.balance).toHaveText('$10.00 Credit');
});

test('changing dates posts only the difference, and shows the arithmetic of months', async ({ desk }) => {
  await desk.book({ ...ANA, rate: 'Monthly', walkIn: true });
  for (const [end, sentence, total] of [
    ['2027-07-11', 'Adds 600.00 to the bill.', '$1,200.00'],
    ['2027-07-12', 'The bill stays the same.', '$1,200.00'],
    ['2027-07-01', 'Takes 600.00 off the bill.', '$600.00'],
  ]) {
    await desk.menu('Change dates');
    await desk.field('End: date').fill(end);
    await expect(desk.sentence).toContainText(sentence);
    await expect(desk.id('quote')).toContainText('days ÷ 30');
    await expect(desk.id('quote')).toContainText(total);
    await desk.save();
    await expect(desk.balance).toHaveText('$600.00 Due');
  }
});

test('a room move keeps the folio, checks for overlaps and leaves the old room dirty', async ({ desk }) => {
  await desk.addRoom('103', { Nightly: '80' });
  await desk.book({ room: '102', guest: 'Ben Okafor', start: '2027-06-11' });
  await desk.board();
  await desk.book({ ...ANA, walkIn: true, units: 2 });
  await desk.menu('Move room');
  await desk.choose('102');
  await expect(desk.id('conflict')).toContainText('Ben Okafor');
  await desk.choose('103');
  await desk.id('price-agreed').click();
  await desk.save();
  await desk.board();
  await expect(desk.tile('101')).toContainText('Dirty');
  await expect(desk.tileBalance('103')).toContainText('$100.00 Due');
});

test('a no-show or a cancellation asks what becomes of the deposit, and can be undone', async ({ desk }) => {
  const undo = async (move) => {
    await desk.menu(move);
    await desk.id('confirm').click();
    await expect(desk.id('check-in')).toBeVisible();
  };
  await desk.book({ ...ANA, deposit: '50' });
  await desk.menu('Mark as no-show');
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Choose one.');
  await desk.choose('Decide later');
  await desk.save();
  await expect(desk.balance).toHaveText('$50.00 Credit');
  await undo('Undo no-show');

  await desk.menu('Cancel reservation');
  await desk.choose('Keep some or all');
  await desk.id('amount').fill('60');
  await desk.id('save').click();
  await expect(desk.error).toContainText('You hold $50.00');
  await desk.id('amount').fill('20');
  await expect(desk.sentence).toHaveText('Keep 20.00 as a fee. Refund 30.00 cash. Nothing left to pay.');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await undo('Undo cancellation');
  await expect(desk.balance).toHaveText('$20.00 Deposit held');

  await desk.menu('Cancel reservation');
  await desk.choose('Refund it');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
});

test('undoing a check-out and a check-in voids their charges and leaves the payment', async ({ desk }) => {
  await desk.book({ ...ANA, walkIn: true });
  await desk.id('check-out').click();
  await desk.id('confirm').click();
  for (const [move, next] of [
    ['Undo check-out', 'check-out'],
    ['Undo check-in', 'check-in'],
  ]) {
    await desk.menu(move);
    await desk.id('confirm').click();
    await expect(desk.id(next)).toBeVisible();
  }
  await expect(desk.balance).toHaveText('$50.00 Deposit held');
});

test('a percentage off follows the nights used, and undoing a late check-out puts the stay and its room back', async ({
  desk,
}) => {
  await desk.book({ ...ANA, walkIn: true, units: 4, price: '80' });
  await desk.menu('Discount the room');
  await desk.id('as-percent').click();
  await desk.id('amount').fill('25');
  await desk.save();
  await desk.setClock('2027-06-11T10:00:00Z');
  await desk.id('check-out').click();
  await desk.id('price-used').click();
  await expect(desk.id('confirm')).toHaveText('Take $60.00 and check out');
  await desk.button('Go back').click();

  await desk.setClock('2027-06-15T10:00:00Z');
  await desk.board();
  await desk.tile('101').click();
  await desk.choose('Dirty');
  await desk.button('Check out').click();
  await desk.id('price-used').click();
  await desk.button('Check out owing $300.00').click();
  await desk.button('Undo').click();
  await expect(desk.id('current-folio-balance')).toHaveText('$240.00 Due');
  await expect(desk.text('Overdue')).toBeVisible();
  await expect(desk.page.getByRole('radio', { name: 'Dirty' })).toBeChecked();
});
