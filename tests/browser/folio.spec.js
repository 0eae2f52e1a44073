const { test, expect } = require('./support/fixtures');

const ANA = { room: '101', guest: 'Ana Silva' };

test.beforeEach(({ desk }) => desk.open());

test('a refund of the credit takes two taps', async ({ desk }) => {
  await desk.book({ ...ANA, walkIn: true, deposit: '60', method: 'Card' });
  await expect(desk.balance).toHaveText('$10.00 Credit');
  await desk.id('refund').click();
  await expect(desk.sentence).toHaveText('Refund 10.00 by card. Nothing left to pay.');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
});

test('a refund past what was paid is refused with the most, and one within it can reduce the bill', async ({
  desk,
}) => {
  await desk.book({ ...ANA, walkIn: true, units: 2, deposit: '100' });
  await desk.id('refund').click();
  await desk.id('amount').fill('101');
  await desk.id('save').click();
  await expect(desk.error).toContainText('At most $100.00');
  await desk.id('amount').fill('20');
  await desk.id('save').click();
  await expect(desk.error).toHaveText('The guest would owe $20.00. Say what the refund is for.');
  await desk.choose('Room · $100.00');
  await expect(desk.sentence).toHaveText('Refund 20.00 cash. 20.00 comes off the bill. Nothing left to pay.');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await desk.board();
  await desk.tab('payments');
  await expect(desk.id('day-received')).toHaveText('$80.00');
});

test('a voided line stays, with who voided it and why, and a payment that was refunded cannot be voided', async ({
  desk,
}) => {
  await desk.book({ ...ANA, walkIn: true });
  await desk.addCharge('Minibar', '500');
  await desk.lineMenu('Minibar', 'Void');
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Give a reason.');
  await desk.choose('Wrong amount');
  await desk.save();
  await expect(desk.balance).toHaveText('$50.00 Due');
  await expect(desk.lines.filter({ hasText: 'Minibar' })).toContainText(/Voided 10 Jun, 15:0\d by Owner: Wrong amount/);

  await desk.pay();
  await desk.id('refund').click();
  await desk.id('amount').fill('20');
  await desk.choose('The guest will pay again');
  await desk.save();
  await desk.lineMenu('Payment · Cash', 'Void');
  await desk.field('Reason').fill('Mistake');
  await desk.id('save').click();
  await expect(desk.error).toContainText('only $30.00 has not been refunded');
  await expect(desk.balance).toHaveText('$20.00 Due');
});

test('the toast undoes a payment, which stays on the folio as voided', async ({ desk }) => {
  await desk.book({ ...ANA, walkIn: true });
  await desk.pay('30');
  await desk.button('Undo').click();
  await expect(desk.balance).toHaveText('$50.00 Due');
  await expect(desk.lines.last()).toContainText('undone');
});

test('a discount is an amount or a percentage, and at most what is left of its charge', async ({ desk }) => {
  await desk.book({ ...ANA, walkIn: true, units: 2 });
  await desk.id('stay-menu').click();
  await desk.id('discount-room').click();
  await desk.id('as-percent').click();
  await desk.id('amount').fill('10');
  await expect(desk.id('save')).toHaveText('Take off $10.00');
  await desk.save();
  await desk.lineMenu('2 × $50.00', 'Discount');
  await desk.id('amount').fill('95');
  await desk.id('save').click();
  await expect(desk.error).toContainText('Only $90.00 is left');
  await desk.id('amount').fill('15');
  await desk.save();
  await expect(desk.balance).toHaveText('$75.00 Due');
});

test('a bill is split over methods, and an overpayment becomes change or credit', async ({ desk }) => {
  await desk.book({ ...ANA, units: 2, deposit: '10' });
  await desk.pay('15', 'Transfer');
  await expect(desk.balance).toHaveText('$25.00 Deposit held');
  await desk.id('check-in').click();
  await desk.pay('35', 'Card');
  for (const [choice, sentence, balance] of [
    ['Give $10.00 change', 'Record 40.00 cash.', '$0.00 Settled'],
    ['Keep as credit', 'Record 50.00 by card.', '$10.00 Credit'],
  ]) {
    await desk.id('take-payment').click();
    await desk.id('amount').fill('50');
    await desk.choose('Card');
    await desk.id('save').click();
    await expect(desk.error).toContainText('Only $40.00 is due');
    await desk.choose(choice);
    await expect(desk.sentence).toContainText(sentence);
    await desk.save();
    await expect(desk.balance).toHaveText(balance);
    await desk.addCharge('Dinner', '40');
  }
});

test('a payment can carry a note and an earlier date, but not a later one', async ({ desk }) => {
  await desk.book({ ...ANA, walkIn: true });
  await desk.id('take-payment').click();
  await desk.button('Add a note or an earlier date').click();
  await desk.field('Note').fill('Paid by her sister');
  await desk.field('Paid on').fill('2027-06-11');
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Choose today or an earlier day.');
  await desk.field('Paid on').fill('2027-05-30');
  await desk.save();
  await expect(desk.lines.first()).toContainText(/Paid by her sister.*30 May 2027 · entered 10 Jun/);
  await desk.board();
  await desk.tab('payments');
  await expect(desk.id('day-received')).toHaveText('$0.00');
  await desk.button('Month').click();
  await desk.button('Previous month').click();
  await expect(desk.id('day-received')).toHaveText('$50.00');
});

test('the Payments tab lists who owes, keeps credits and deposits apart, and takes a payment', async ({ desk }) => {
  await desk.book({ ...ANA, walkIn: true });
  await desk.id('check-out').click();
  await desk.id('check-out-unsettled').click();
  await expect(desk.prompt).toHaveCount(0);
  await desk.setClock('2027-06-13T15:00:00Z');
  for (const booking of [
    { room: '101', guest: 'Ben Okafor', walkIn: true, deposit: '20' },
    { room: '102', guest: 'Chi Tran', walkIn: true, deposit: '75' },
    { room: '102', guest: 'Dev Patel', start: '2027-07-01', deposit: '40' },
  ]) {
    await desk.board();
    await desk.book(booking);
  }
  await desk.board();
  await desk.tab('payments');
  const rows = desk.page.locator('[data-testid^="folio-"]').filter({ visible: true });
  await expect(rows).toHaveText([
    /Ben Okafor.*\$30\.00.*Owed since today/,
    /Ana Silva.*\$50\.00.*Checked out.*Owed for 3 days/,
  ]);
  await expect(desk.id('total-outstanding')).toHaveText('$80.00');
  await expect(desk.id('total-held')).toHaveText('$40.00');
  await rows.last().click();
  await desk.save();
  await expect(desk.id('total-outstanding')).toHaveText('$30.00');
  await desk.choose('Held');
  await expect(rows).toHaveText([/Chi Tran.*\$25\.00 Credit/, /Dev Patel.*\$40\.00 Deposit held/]);
  await desk.choose('Received');
  await expect(desk.page.locator('[data-testid^="payment-"]')).toHaveCount(4);
  await expect(desk.id('day-received')).toHaveText('$185.00');
});

test("a guest's balance covers every stay, and booking a guest who owes says so", async ({ desk }) => {
  await desk.book({ ...ANA, walkIn: true, deposit: '25' });
  await desk.board();
  await desk.fillBooking({ room: '102', guest: 'ana', walkIn: true, deposit: '75' });
  await desk.button(/Ana Silva/).click();
  await expect(desk.id('guest-owes')).toHaveText('Ana Silva still owes $25.00.');
  await desk.choose('Keep as credit');
  await desk.save();
  await desk.menu('Guest details');
  await expect(desk.id('guest-balance')).toHaveText('$0.00 Settled');
  await expect(desk.button(/Room 101.*\$25\.00 Due/)).toBeVisible();
  await expect(desk.button(/Room 102.*\$25\.00 Credit/)).toBeVisible();
});

test('a receipt, from the toast or the line, has the business, the amount and the balance just after it', async ({
  desk,
  page,
}) => {
  const printed = page.frameLocator('[data-testid="print-frame"]').locator('body');
  await desk.book({ room: '101', guest: '<i>Ana</i> & Co', walkIn: true, deposit: '5' });
  await desk.pay('30', 'Card');
  await desk.button('Receipt').click();
  await expect(printed).toContainText(/Lotus Guesthouse\s+Payment receipt/);
  await expect(printed).toContainText('<i>Ana</i> & Co');
  await expect(printed).toContainText(/Payment · Card\s+\$30\.00\s+Balance after this\s+\$15\.00 Due/);
  await desk.lineMenu('Cash', 'Receipt');
  await expect(printed).toContainText(/Payment · Cash\s+\$5\.00\s+Balance after this\s+\$45\.00 Due/);
});
