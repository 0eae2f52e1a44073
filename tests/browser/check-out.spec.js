const { test, expect } = require('./support/fixtures');

const ANA = { room: '101', guest: 'Ana Silva', walkIn: true };

test('in the room that a keyboard leaves a small phone, the amount can still be typed and taken', async ({
  desk,
  page,
}) => {
  await desk.open();
  await desk.book({ room: '101', guest: 'Ana Silva', walkIn: true });
  await desk.id('check-out').click();
  await page.setViewportSize({ width: 360, height: 280 });
  await desk.id('amount').fill('20');
  await expect(async () => {
    await desk.id('amount').scrollIntoViewIfNeeded();
    await expect(desk.id('amount')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await desk.id('confirm').click();
  await expect(desk.balance).toHaveText('$30.00 Due');
});

test('an hourly guest who stayed the night is offered its price, and pays and leaves in four taps', async ({
  desk,
}) => {
  await desk.open();
  await desk.book({ ...ANA, rate: 'Hourly', units: 2 });
  await desk.setClock('2027-06-10T23:30:00Z');
  await desk.board();
  await desk.tile('101').getByRole('button').first().click();
  await desk.id('current-check-out').click();
  await expect(desk.id('price-used')).toHaveText('Used: 9 hours, $90.00');
  await desk.id('price-night').click();
  await expect(desk.id('confirm')).toHaveText('Take $50.00 and check out');
  await desk.id('confirm').click();
  await expect(desk.toast).toContainText('Ana Silva checked out');
});

test('a check-out entered late is billed to the real departure, and the rest can be let go', async ({ desk }) => {
  await desk.open();
  await desk.book({ ...ANA, units: 2 });
  await desk.setClock('2027-06-14T09:00:00Z');
  await desk.id('check-out').click();
  await expect(desk.id('price-used')).toHaveText('Used: 4 nights, $200.00');
  await desk.button('The guest left earlier').click();
  await desk.field('Left: date').fill('2027-06-09');
  await expect(desk.error).toHaveText('The departure must be after the arrival.');
  await desk.field('Left: date').fill('2027-06-12');
  await expect(desk.id('price-used')).toHaveCount(0);
  await desk.id('amount').fill('95');
  await desk.page.getByRole('checkbox', { name: 'Let $5.00 go as a discount' }).click();
  await expect(desk.sentence).toHaveText('Record 95.00 cash. Take 5.00 off the bill. Nothing left to pay.');
  await desk.id('confirm').click();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await expect(desk.text(/– 12 Jun, 09:00/).first()).toBeVisible();
});

test('June’s early check-out, undone and made again in July, keeps its departure and its price', async ({ desk }) => {
  await desk.open();
  await desk.setClock('2027-06-28T15:00:00Z');
  await desk.book({ ...ANA, units: 4, deposit: '100' });
  await desk.setClock('2027-06-30T10:00:00Z');
  await desk.id('check-out').click();
  await desk.id('price-used').click();
  await desk.id('confirm').click();
  await expect(desk.balance).toHaveText('$0.00 Settled');

  await desk.setClock('2027-07-10T15:00:00Z');
  await desk.menu('Undo check-out');
  await desk.id('confirm').click();
  await expect(desk.balance).toHaveText('$100.00 Due');
  await desk.id('check-out').click();
  await desk.choose('Now');
  await expect(desk.id('price-used')).toHaveText('Used: 12 nights, $600.00');
  await expect(desk.id('price-used')).not.toBeChecked();
  await desk.button('Go back').click();
  await desk.id('check-out').click();
  await expect(desk.id('price-used')).toHaveText('Used: 2 nights, $100.00');
  await desk.id('confirm').click();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await expect(desk.text(/– 30 Jun, 10:00/).first()).toBeVisible();
});

test('a tenant who leaves early is charged the months begun, with no quick undo once security has paid', async ({
  desk,
}) => {
  await desk.open();
  await desk.book({ ...ANA, rate: 'Monthly', units: 3 });
  await desk.menu('Take a security deposit');
  await desk.id('amount').fill('600');
  await desk.save();
  await desk.setClock('2027-06-20T10:00:00Z');
  await desk.id('check-out').click();
  await expect(desk.id('price-booked')).toHaveText('Begun: 1 month, $600.00');
  await desk.id('confirm').click();
  await expect(desk.toast).toContainText('Ana Silva checked out');
  await expect(desk.toast).not.toContainText('Undo');
});

test('the fullest prompt leaves nothing behind, and keeps its main button in view on a small phone', async ({
  desk,
  page,
}) => {
  await desk.open();
  await desk.book({ ...ANA, room: '102', deposit: '80' });
  await desk.board();
  await desk.book({ ...ANA, units: 2 });
  const stay = page.url();
  await desk.id('stay-menu').click();
  await desk.id('take-security').click();
  await desk.id('amount').fill('40');
  await desk.save();
  await page.goto('/bikes');
  await desk.button('Add bike').first().click();
  await desk.field('Plate').fill('59-X1');
  await desk.id('amount').fill('15');
  await desk.save();
  await desk.id('bike').click();
  await desk.button('Rent out').click();
  await desk.pick('Checked-in guest', 'Ana');
  await desk.id('deposit').fill('200');
  await desk.save();

  await page.setViewportSize({ width: 360, height: 640 });
  await desk.setClock('2027-06-13T09:00:00Z');
  await page.goto(stay);
  await desk.id('check-out').click();
  await expect(desk.id('open-rental')).toHaveText('Bike 59-X1 is still out. Its security deposit of $200.00 is held.');
  await desk.id('price-used').click();
  await expect(desk.sentence).toHaveText(
    'Use 30.00 of credit. 40.00 of security goes to the bill. Record 80.00 cash. Nothing left to pay.',
  );
  await expect(desk.id('confirm')).toBeInViewport({ ratio: 1 });
  await desk.id('confirm').click();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await desk.board();
  await expect(desk.tileBalance('102')).toContainText('Settled');
});
