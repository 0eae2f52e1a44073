const { test, expect } = require('./support/fixtures');

const ANA = { room: '101', guest: 'Ana Silva' };
const checkbox = (desk, name) => desk.page.getByRole('checkbox', { name });

/** Counts from here on, a field as one tap. */
async function countTaps({ page }) {
  await page.evaluate(() => {
    window.taps = new Set();
    addEventListener('click', (event) => window.taps.add(event), true);
    addEventListener('input', (event) => window.taps.add(event.target), true);
  });
  return () => page.evaluate(() => window.taps.size);
}

test('from the board, an hourly walk-in takes 4 taps, and two nights at an agreed price, paid, take 7', async ({
  desk,
}) => {
  await desk.open({ rates: { Nightly: '30', Hourly: '10' } });
  let taps = await countTaps(desk);
  await desk.fillBooking({ rate: 'Hourly', walkIn: true });
  await desk.setClock('2027-06-10T15:20:00Z');
  await desk.save();
  expect(await taps()).toBe(4);
  await expect(desk.balance).toHaveText('$10.00 Due');
  await expect(desk.text('10 Jun, 15:20 – 10 Jun, 16:20')).toBeVisible();

  await desk.board();
  taps = await countTaps(desk);
  await desk.fillBooking({ guest: 'Ana Silva', walkIn: true, units: 2, price: '25' });
  await expect(desk.button(/^More:/)).toBeInViewport({ ratio: 1 });
  await desk.id('deposit').fill('50');
  await desk.save();
  expect(await taps()).toBe(7);
  await expect(desk.page.getByRole('heading', { name: 'Room 102' })).toBeVisible();
  await expect(desk.balance).toHaveText('$0.00 Settled');

  await desk.menu('Change dates');
  await desk.button('Longer').click();
  await expect(desk.id('quote')).toHaveText('$75.003 nights × $25.00');
  await desk.save();
  await expect(desk.balance).toHaveText('$25.00 Due');
});

test('a walk-in at 01:30 leaves that morning unless early, and typed dates outlast every choice', async ({ desk }) => {
  await desk.open();
  await desk.setClock('2027-06-12T01:30:00Z');
  await desk.board();
  await desk.tile('102').click();
  await desk.id('walk-in').click();
  await expect(desk.field('End: date')).toHaveValue('2027-06-12');
  await checkbox(desk, 'Early arrival').click();
  await expect(desk.field('End: date')).toHaveValue('2027-06-13');
  await expect(desk.id('quote')).toContainText('$50.001 night');

  await desk.field('End: date').fill('2027-06-14');
  await checkbox(desk, 'Early arrival').click();
  await expect(desk.id('quote')).toContainText('$150.003 nights');
  await checkbox(desk, 'Check in now').click();
  await desk.field('Start: date').fill('2027-06-13');
  await desk.choose('Hourly');
  await checkbox(desk, 'Check in now').click();
  await desk.choose('Nightly');
  await checkbox(desk, 'Check in now').click();
  await expect(desk.field('Start: date')).toHaveValue('2027-06-13');
  await expect(desk.field('End: date')).toHaveValue('2027-06-14');

  await checkbox(desk, 'Check in now').click();
  await desk.field('Guest name').fill('Ana Silva');
  await desk.id('deposit').fill('200');
  await desk.id('save').click();
  await expect(desk.error).toContainText('Only $150.00 is due');
  await desk.choose('Give $50.00 change');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
});

test('a guest entered days after arriving is billed from then, and an old deposit is not today’s', async ({ desk }) => {
  await desk.open({ rates: { Nightly: '90' } });
  await desk.setClock('2027-06-28T09:00:00Z');
  await desk.board();
  await desk.fillBooking({ ...ANA, start: '2027-06-24', end: '2027-06-30', deposit: '162' });
  await desk.id('save').click();
  await expect(desk.error).toHaveText(['Choose one.', 'Enter a full date.']);
  await desk.choose('Yes, arrived then');
  await desk.field('Deposit paid on').fill('2027-06-02');
  await desk.save();
  await expect(desk.balance).toHaveText('$378.00 Due');
  await expect(desk.text('24 Jun, 14:00 – 30 Jun, 11:00')).toBeVisible();
  await desk.button('Back').click();
  await desk.tab('payments');
  await expect(desk.id('day-received')).toContainText('$0.00');

  await desk.setClock('2027-06-30T10:30:00Z');
  await desk.board();
  await desk.tile('101').click();
  await desk.button('Check out').click();
  await expect(desk.id('confirm')).toHaveText('Take $378.00 and check out');
  await expect(desk.id('price-used')).toHaveCount(0);
});

test('a room’s first hours have one price, which the next room starts from', async ({ desk }) => {
  await desk.open({ currency: 'VND', rates: { Nightly: '300000', Hourly: '20000' } });
  await desk.button('Add room').click();
  await desk.field('Room name or number').fill('103');
  await desk.field('Type').fill('Double');
  await desk.button('Add a price for the first hours').click();
  await desk.page.getByLabel('Their price').fill('80000');
  await desk.save();
  await desk.button('Add room').click();
  await desk.field('Room name or number').fill('104');
  await expect(desk.sentence).toHaveText(
    'Double · Sleeps 2 · ₫300,000 a night · ₫80,000 for the first 2 hours, then ₫20,000 an hour',
  );
  await desk.save();

  await desk.book({ room: '104', rate: 'Hourly', walkIn: true });
  await expect(desk.balance).toHaveText('₫80,000 Due');
  await desk.setClock('2027-06-10T23:55:00Z');
  await desk.id('check-out').click();
  await expect(desk.id('price-used')).toContainText('₫220,000');
});

test('unlikely bookings are questioned, and a room that is closed says so first', async ({ desk, page }) => {
  await desk.open({ plan: 'pro' });
  await desk.tile('101').click();
  await desk.choose('Out of order');
  await desk.id('book-room').click();
  await expect(desk.id('booking-notice')).toContainText('out of order');
  await desk.field('Guest name').fill('Ana Silva');
  await desk.button(/^More:/).click();
  await desk.field('Adults').fill('9');
  await desk.id('save').click();
  await expect(desk.id('question')).toContainText('out of order, and the guest is due today');
  await desk.id('confirm').click();
  await expect(desk.id('question')).toContainText('9 adults in a room that sleeps 2');
  await desk.button('Go back').click();
  await expect(desk.field('Adults')).toHaveValue('9');
  await desk.button('Back').click();
  await desk.button('Discard').click();

  await desk.button('Edit room').click();
  await checkbox(desk, 'Archive this room').click();
  await desk.save();
  await expect(desk.id('booking-notice')).toContainText('archived');
  await expect(desk.id('book-room')).toHaveCount(0);

  await desk.board();
  for (const name of ['103', '104', '105', '106', '107']) await desk.addRoom(name);
  await page.evaluate(() => localStorage.setItem('entitlement', JSON.stringify({ state: {}, version: 0 })));
  await desk.board();
  await desk.tile('107').click();
  await expect(desk.id('booking-notice')).toContainText('only the 5 oldest rooms');
  await expect(desk.id('book-room')).toHaveCount(0);
  await desk.button('Back').click();
  await desk.fillBooking({ room: '107' });
  await expect(desk.id('booking-notice')).toContainText('only the 5 oldest rooms');
});
