const { test, expect } = require('./support/fixtures');

test('a bike is rented to a guest in the house and to a passer-by, and then booked, changed and cancelled', async ({
  desk,
  page,
}) => {
  await desk.open();
  await desk.book({ room: '101', guest: 'Ana Silva', walkIn: true });
  await page.goto('/bikes');
  await desk.button('Add bike').first().click();
  await desk.field('Plate').fill('59-X1');
  await desk.id('amount').fill('15');
  await desk.save();
  const bike = desk.id('bike');
  const choose = async (action) => {
    await bike.click();
    await desk.button(action).click();
  };

  await choose('Rent out');
  await desk.pick('Checked-in guest', 'Ana');
  await desk.id('deposit').fill('40');
  await expect(desk.sentence).toContainText('1 day comes to $15.00');
  await desk.save();
  await expect(bike).toContainText('Rented');
  await desk.setClock('2027-06-11T16:00:00Z');
  await choose('Return bike');
  await expect(desk.id('return-figures')).toHaveText(/2 days × \$15\.00\$30\.00.*Room 101/);
  await expect(desk.sentence).toHaveText('Return security: 40.00 cash. 80.00 left to pay.');
  await desk.save();
  await expect(bike).toContainText('Available');

  await choose('Rent out');
  await desk.field('Guest name').fill('Ben Thomas');
  await desk.id('deposit').fill('10');
  await desk.save();
  await choose('Return bike');
  await desk.id('save').click();
  await expect(desk.id('amount')).toHaveValue('5.00');
  await desk.button('Close').last().click();
  await desk.button(/^Ben Thomas/).click();
  await expect(desk.balance).toHaveText('$5.00 Due');
  await desk.board();
  await expect(desk.tileBalance('101')).toContainText('80.00');

  await page.goto('/bikes');
  await choose('Rent out');
  await desk.field('Guest name').fill('Chi Tran');
  await desk.field('End: date').fill('2027-06-13');
  await desk.field('Start: date').fill('2027-06-12');
  await desk.id('deposit').fill('100');
  await desk.save();
  await expect(bike).toContainText('Available');
  await expect(desk.text('Out now')).toHaveCount(0);
  await desk.button(/^Chi Tran/).click();
  await desk.button('Change rental').click();
  await desk.field('End: date').fill('2027-06-15');
  await expect(desk.sentence).toContainText('3 days come to $45.00');
  await desk.save();
  await desk.button(/^Chi Tran/).click();
  await desk.button('Cancel rental').click();
  await expect(desk.sentence).toHaveText('Return security: 100.00 cash.');
  await desk.save();
  await expect(desk.button(/^Chi Tran/)).toHaveCount(0);
  await desk.button('Undo').click();
  await expect(desk.button(/^Chi Tran/)).toContainText('$100.00 security is held');
});
