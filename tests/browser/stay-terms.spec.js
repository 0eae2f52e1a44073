const { test, expect } = require('./support/fixtures');
const { addClerk, setUpManager, signIn } = require('./support/staff');

const ANA = { room: '101', guest: 'Ana Silva' };

async function reloadAt(desk, moment) {
  await desk.setClock(moment);
  await desk.page.reload();
}

async function edit(desk, testID) {
  await desk.menu('Edit details');
  await desk.id(testID).click();
}

test('a check-in on another day asks which time is billed, and the arrival can be corrected', async ({ desk }) => {
  await desk.open();
  await desk.book({ ...ANA, start: '2027-06-14', end: '2027-06-16' });
  await reloadAt(desk, '2027-06-11T15:00:00Z');
  await desk.id('check-in').click();
  await expect(desk.id('bill-booked')).toHaveText('11 Jun – 13 Jun, 2 nights: $100.00');
  await expect(desk.id('bill-booked')).toBeChecked();
  await expect(desk.id('bill-used')).toHaveText('11 Jun – 16 Jun, 5 nights: $250.00');
  await desk.save();
  await desk.menu('Change dates');
  await desk.field('End: date').fill('2027-06-15');
  await desk.save();
  await expect(desk.balance).toHaveText('$200.00 Due');

  await edit(desk, 'correct-times');
  await desk.field('Arrived: date').fill('2027-06-12');
  await desk.id('save').click();
  await expect(desk.error).toContainText('has not come yet');
  await desk.field('Arrived: date').fill('2027-06-10');
  await expect(desk.sentence).toContainText('The bill stays the same');
  await desk.choose('These times: 5 nights, $250.00');
  await desk.save();
  await expect(desk.balance).toHaveText('$250.00 Due');
  await expect(desk.text('10 Jun, 15:00 – 15 Jun, 11:00')).toBeVisible();

  await desk.board();
  await desk.book({ room: '102', guest: 'Ben Okafor', start: '2027-06-16', end: '2027-06-19' });
  await reloadAt(desk, '2027-07-20T15:00:00Z');
  await desk.id('check-in').click();
  await expect(desk.id('check-in-question')).toContainText('16 Jun – 19 Jun, which has passed');
  await expect(desk.id('bill-booked')).toHaveText('20 Jul – 23 Jul, 3 nights: $150.00');
  await desk.field('Arrived: date').fill('2027-06-17');
  await expect(desk.id('bill-used')).toHaveText('17 Jun – 19 Jun, 2 nights: $100.00');
  await desk.save();
  await expect(desk.balance).toHaveText('$150.00 Due');
  await expect(desk.text('17 Jun, 15:00 – 19 Jun, 11:00')).toBeVisible();
  await desk.id('check-out').click();
  await desk.button('The guest left earlier').click();
  await desk.field('Left: date').fill('2027-06-20');
  await expect(desk.id('price-booked')).not.toBeChecked();
  await desk.choose('Used: 4 nights, $200.00');
  await desk.id('check-out-unsettled').click();

  await edit(desk, 'correct-times');
  await desk.field('Left: date').fill('2027-06-19');
  await desk.choose('These times: 3 nights, $150.00');
  await desk.save();
  await expect(desk.balance).toHaveText('$150.00 Due');
});

test('a move asks which price holds, a price changes from a night or for all, and the history tells it', async ({
  desk,
}) => {
  await desk.open();
  await desk.addRoom('103', { Nightly: '90' });
  await desk.book({ ...ANA, walkIn: true, units: 4 });
  await reloadAt(desk, '2027-06-11T10:00:00Z');
  await desk.menu('Move room');
  await desk.choose('103');
  await desk.id('save').click();
  await expect(desk.error).toContainText('Choose the price from now on');
  await expect(desk.id('price-agreed')).toContainText('$200.00 in all');
  await desk.choose('The new room’s, $90.00 a night: $320.00 in all');
  await desk.save();
  await expect(desk.balance).toHaveText('$320.00 Due');

  await desk.menu('Change price');
  await desk.id('amount').fill('70');
  await desk.choose('From a night on');
  await desk.button('Later').click();
  await expect(desk.text('From the night of Sat 12 Jun')).toBeVisible();
  await desk.id('reason').fill('Noisy street');
  await desk.save();
  await expect(desk.balance).toHaveText('$280.00 Due');
  await desk.menu('Change price');
  await desk.id('amount').fill('45');
  await desk.save();
  await expect(desk.balance).toHaveText('$180.00 Due');
  await desk.button('Undo').click();
  await expect(desk.balance).toHaveText('$280.00 Due');

  await expect(desk.id('history-row')).toHaveCount(0);
  await desk.id('stay-history').click();
  await expect(desk.id('history-row')).toHaveText([
    /^Booked: Room 101 · 10 Jun – 14 Jun, 4 nights · \$50.00 a nightOwner · 10 Jun, 15:0/,
    /^Checked in/,
    /^Moved to Room 103Owner · 11 Jun, 10:0/,
    /^Price: \$90.00 a night · From the night of Fri 11 Jun/,
    /^Price: \$70.00 a night · From the night of Sat 12 Jun.*Noisy street$/,
    /^Price: \$45.00 a nightOwner.*undone$/,
  ]);
});

test('a company pays a tenant’s room, adding a month asks who pays it, and the channel is corrected', async ({
  desk,
}) => {
  await desk.open({ plan: 'business' });
  await desk.page.goto('/channels');
  await desk.id('add-channel').click();
  await desk.field('Channel name').fill('Agoda');
  await desk.field('Commission (%)').fill('15');
  await desk.save();
  await desk.board();
  await desk.book({ ...ANA, rate: 'Monthly', walkIn: true, payer: 'Acme Ltd' });
  await expect(desk.balance).toHaveText('$0.00 Settled');

  await desk.menu('Add a month');
  await expect(desk.id('quote')).toContainText('60 days ÷ 30, rounded up, is 2 months.');
  await expect(desk.text('The added rent falls due from 10 Jul 2027.')).toBeVisible();
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Say who pays for the added time.');
  await desk.choose('The guest');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await reloadAt(desk, '2027-07-10T09:00:00Z');
  await expect(desk.balance).toHaveText('$600.00 Due');

  await edit(desk, 'change-payer');
  await expect(desk.id('payer')).toHaveValue('Acme Ltd');
  await desk.id('payer').fill('');
  await desk.save();
  await expect(desk.balance).toHaveText('$1,200.00 Due');
  await edit(desk, 'change-channel');
  await desk.choose('Agoda');
  await desk.save();
  await expect(desk.id('stay-facts')).toHaveText('via Agoda');
});

test('correcting the time zone changes no bill, and a reservation keeps its dates and times', async ({
  desk,
  page,
}) => {
  await desk.open();
  await desk.book({ ...ANA, walkIn: true, units: 2 });
  await desk.board();
  await desk.book({ room: '102', guest: 'Ben Okafor', start: '2027-06-14', end: '2027-06-16' });
  const reservation = page.url();
  await page.goto('/business');
  await desk.pick('Time zone', 'Auckland');
  await desk.save();
  await page.goto(reservation);
  await expect(desk.text('14 Jun, 14:00 – 16 Jun, 11:00')).toBeVisible();
  await expect(desk.text('$100.00')).toBeVisible();
  await desk.board();
  await expect(desk.tileBalance('101')).toContainText('$100.00 Due');
});

test('what two desks did unaware of each other shows both sides until it has been seen', async ({ desk, page }) => {
  const day = (date, time = '11:00') => `2027-06-${date}T${time}:00Z`;
  const period = (units) => ({
    plannedStart: day(10, '14:00'),
    plannedEnd: day(10 + units),
    firstNight: '2027-06-10',
    units,
  });
  const change = (id, order, after, fields) => ({
    id,
    stayId: 'stay',
    order,
    after,
    at: day(10, `14:0${order}`),
    ...fields,
  });
  const cash = (id) => ({
    id,
    stayId: 'stay',
    kind: 'payment',
    method: 'cash',
    amount: 10000,
    at: day(10, '14:30'),
    alikeSeen: 0,
  });
  await desk.setClock(day(11));
  await desk.restore({
    version: 2,
    tables: {
      property: [{ id: 'inn', name: 'Inn', currency: 'USD', currencyDigits: 2, timeZone: 'UTC' }],
      rooms: [{ id: 'room', name: '101', capacity: 2, rateNight: 5000 }],
      guests: [{ id: 'ana', fullName: 'Ana Silva' }],
      stays: [
        { id: 'stay', roomId: 'room', guestId: 'ana', rateType: 'night', rate: 5000, status: 'reserved', ...period(2) },
      ],
      stayChanges: [
        change('in', 1, [], { kind: 'status', status: 'checked_in', realAt: day(10, '14:00') }),
        change('four', 2, ['in'], { kind: 'period', period: period(4) }),
        change('five', 3, ['in'], { kind: 'period', period: period(5) }),
      ],
      payments: [cash('on-a'), cash('on-b')],
    },
  });
  await page.goto('/stays/stay');
  await expect(desk.id('concern')).toHaveText([
    /5 nights.*14:03Counts.*4 nights.*14:02Does not count/,
    /changed hands only once.*\$100\.00.*\$100\.00/,
  ]);
  await desk.id('mark-seen').first().click();
  await expect(desk.id('concern')).toHaveText(/changed hands only once/);
  await desk.id('mark-seen').click();
  await expect(desk.id('concern')).toHaveCount(0);
  await page.reload();
  await expect(desk.balance).toHaveText('$50.00 Due');
  await expect(desk.id('concern')).toHaveCount(0);
});

test('a clerk says why a price is lower, and the history names the manager who approved more', async ({
  desk,
  page,
}) => {
  await desk.open({ plan: 'business' });
  await setUpManager(desk);
  await addClerk(desk);
  await page.goto('/');
  await signIn(desk, 'Mai', '1234');
  await desk.fillBooking({ ...ANA, walkIn: true, units: 2, price: '45' });
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Give a reason.');
  await desk.id('reason').fill('Regular');
  await desk.save();

  await desk.menu('Change price');
  await desk.id('amount').fill('30');
  await desk.id('reason').fill('No hot water');
  await desk.id('save').click();
  await desk.id('manager-pin').fill('2580');
  await desk.id('approve').click();
  await expect(desk.balance).toHaveText('$60.00 Due');
  await desk.id('stay-history').click();
  await expect(desk.id('history-row').last()).toHaveText(/\$30.00 a nightMai.*approved by Lan · No hot water/);
});
