const { test, expect } = require('./support/fixtures');

test('a week at a twelve-room guesthouse, mistakes included, adds up', async ({ desk }) => {
  test.slow();
  const at = async (moment) => {
    await desk.setClock(`2027-06-${moment}:00Z`);
    await desk.board();
  };
  const book = async (booking) => {
    await desk.board();
    await desk.book(booking);
  };
  const openStayIn = async (room) => {
    await desk.tile(room).click();
    await desk.id('open-folio').click();
  };
  const checkOutBy = async (choice, ...picks) => {
    await desk.id('check-out').click();
    for (const pick of picks) await desk.choose(pick);
    await desk.button(choice).click();
    await expect(desk.prompt).toHaveCount(0);
  };

  await desk.open({ plan: 'pro' });
  for (let room = 103; room <= 112; room++) await desk.addRoom(String(room), { Nightly: '40' });

  await book({ room: '101', guest: 'Marta Kowalska', rate: 'Monthly', walkIn: true, deposit: '300' });
  await book({ room: '103', guest: 'Đỗ Thị Lan', walkIn: true, units: 3, deposit: '40' });
  await book({ room: '104', guest: 'Ben Okafor', start: '2027-06-11', units: 2, deposit: '30', method: 'Transfer' });
  await book({ room: '105', guest: 'Chi Tran', start: '2027-06-12', deposit: '20' });
  await book({ room: '106', guest: 'Dev Patel', start: '2027-06-17', units: 2, deposit: '25' });
  await book({ room: '102', guest: 'José Núñez', rate: 'Hourly', walkIn: true, units: 2 });

  await at('10T17:40');
  await openStayIn('102');
  await checkOutBy('Take $30.00 and check out', 'Used', 'Cash');

  // Ben's money goes on Lan's bill by mistake.
  await at('11T14:30');
  await desk.tile('104').click();
  await desk.button('Check in').click();
  await desk.button('Back').click();
  await desk.tileBalance('103').click();
  await desk.id('amount').fill('50');
  await desk.save();
  await openStayIn('103');
  await desk.lineMenu('Payment', 'Void');
  await desk.choose('Wrong guest');
  await desk.save();
  await desk.addCharge('Laundry', '4', '2,5');
  await desk.board();
  await desk.tileBalance('104').click();
  await desk.save();

  await at('12T10:00');
  await openStayIn('104');
  await checkOutBy('Refund $40.00 and check out', 'Used');

  await at('13T09:00');
  await openStayIn('105');
  await desk.menu('Mark as no-show');
  await desk.choose('Keep some or all');
  await desk.save();
  await desk.board();
  await openStayIn('103');
  await desk.menu('Change dates');
  await desk.button('Longer').click();
  await desk.save();
  await desk.menu('Move room');
  await desk.choose('107');
  await desk.save();

  await at('14T10:30');
  await openStayIn('107');
  await desk.pay('100', 'Card');
  await checkOutBy('Check out owing $30.00');

  await at('16T18:00');
  await desk.tab('payments');
  await expect(desk.button(/Lan.*\$30\.00 Due.*Owed for 6 days/)).toBeVisible();
  await expect(desk.button(/Marta.*\$300\.00 Due/)).toBeVisible();
  await expect(desk.id('total-outstanding')).toHaveText('$330.00');
  await expect(desk.id('total-held')).toHaveText('$25.00');
  await desk.tab('reports');
  await expect(desk.id('report-total-revenue')).toContainText('$555.00');
});
