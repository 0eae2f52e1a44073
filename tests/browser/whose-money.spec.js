const { test, expect } = require('./support/fixtures');
const { addClerk, setUpManager, signIn } = require('./support/staff');

const ANA = { room: '101', guest: 'Ana Silva' };

const tick = (desk, name) => desk.page.getByRole('checkbox', { name }).click();
const printed = (desk) => desk.page.frameLocator('[data-testid="print-frame"]').locator('body');

async function fromMenu(desk, testID) {
  await desk.id('stay-menu').click();
  await desk.id(testID).click();
}

test('a tenant owes one month at a time, pays ahead, and has the security settled on leaving', async ({
  desk,
  page,
}) => {
  await desk.open();
  await desk.book({ ...ANA, walkIn: true, rate: 'Monthly', units: 6 });
  await fromMenu(desk, 'take-security');
  await expect(desk.sentence).toHaveText('Record 600.00 cash. 600.00 held as security.');
  await desk.save();
  await expect(desk.balance).toHaveText('$600.00 Due');
  await expect(desk.id('security-held')).toContainText('$600.00');

  await desk.id('take-payment').click();
  await expect(desk.sentence).toHaveText('Record 600.00 cash. For 10 Jun – 9 Jul. Nothing left to pay.');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await expect(desk.id('still-to-come')).toContainText(
    /Later months\$3,000\.00Paid so far\$600\.00Whole stay\$3,600\.00/,
  );
  await desk.pay();
  await expect(desk.balance).toHaveText('$600.00 Paid ahead');
  await desk.button('Receipt').click();
  await expect(printed(desk)).toContainText(
    /For 10 Jul – 8 Aug\s+\$600\.00\s+Balance after this\s+\$600\.00 Paid ahead/,
  );

  await desk.setClock('2027-07-20T10:00:00Z');
  await page.reload();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await desk.addCharge('Broken lamp', '45');
  await desk.id('check-out').click();
  await expect(desk.id('price-booked')).toContainText('2 months, $1,200.00');
  await expect(desk.sentence).toHaveText(
    '45.00 of security goes to the bill. Return security: 555.00 cash. Nothing left to pay.',
  );
  await expect(desk.id('confirm')).toHaveText('Return $555.00 and check out');
  await desk.id('confirm').click();
  await expect(desk.id('security-held')).toHaveCount(0);
  await expect(desk.balance).toHaveText('$0.00 Settled');
});

test('security is used for the bill or returned during a stay, and that can be undone', async ({ desk }) => {
  await desk.open();
  await desk.book({ ...ANA, walkIn: true });
  await fromMenu(desk, 'take-security');
  await desk.id('amount').fill('200');
  await desk.choose('Card');
  await desk.save();
  await desk.id('security-held').click();
  await desk.id('amount').fill('60');
  await desk.id('save').click();
  await expect(desk.error).toContainText('Only $50.00 is due');
  await desk.id('amount').fill('50');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await desk.id('security-held').click();
  await expect(desk.sentence).toContainText('Return security: 150.00 by card.');
  await desk.save();
  await expect(desk.id('security-held')).toHaveCount(0);
  await desk.button('Undo').click();
  await expect(desk.id('security-held')).toContainText('$150.00');
});

test('one guest pays for three rooms in two transfers, each with one receipt, and is voided as one', async ({
  desk,
}) => {
  await desk.open({ rates: { Nightly: '60' } });
  await desk.addRoom('103', { Nightly: '60' });
  await desk.book({ room: '103', guest: 'Ben Silva', walkIn: true });
  await desk.board();
  await desk.book({ ...ANA, walkIn: true });
  await desk.board();
  await desk.book({ ...ANA, room: '102', walkIn: true });

  await desk.id('take-payment').click();
  await desk.id('amount').fill('100');
  await desk.choose('Transfer');
  await expect(desk.id('payment-split')).toHaveText('Room 101 · Ana Silva$60.00Room 102 · Ana Silva$40.00');
  await desk.save();
  await expect(desk.balance).toHaveText('$20.00 Due');
  await desk.button('Receipt').click();
  await expect(printed(desk)).toContainText(/Room 101.*\$0\.00 Settled.*Room 102.*\$20\.00 Due\s+Total\s+\$100\.00/s);

  await desk.menu('Guest details');
  await desk.id('guest-payment').click();
  await desk.button('Pay for other rooms too').click();
  await tick(desk, 'Ben Silva');
  await expect(desk.id('amount')).toHaveValue('80.00');
  await desk.save();
  await expect(desk.id('guest-balance')).toHaveText('$0.00 Settled');

  await desk.button(/^Room 102/).click();
  await desk.lineMenu('Payment · Cash', 'Void');
  await expect(desk.id('save')).toHaveText('Void $80.00');
  await desk.choose('Entered twice');
  await desk.save();
  await desk.board();
  await expect(desk.tileBalance('103')).toContainText('$60.00 Due');
});

test('credit that was kept pays toward the next stay, and the rest is written off', async ({ desk }) => {
  await desk.open();
  await desk.book({ ...ANA, walkIn: true, deposit: '80' });
  await desk.id('check-out').click();
  await desk.id('check-out-unsettled').click();
  await expect(desk.prompt).toHaveCount(0);
  await desk.board();
  await desk.book({ ...ANA, room: '102', walkIn: true });
  await expect(desk.id('credit-offer')).toContainText('$30.00');
  await desk.id('take-payment').click();
  await desk.id('credit-first').click();
  await expect(desk.id('save')).toHaveText('Use $30.00');
  await desk.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await fromMenu(desk, 'use-credit');
  await desk.id('amount').fill('31');
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Only $30.00 of credit can be used.');
  await desk.id('amount').fill('30');
  await desk.save();
  await expect(desk.balance).toHaveText('$20.00 Due');
  await expect(desk.lines.last()).toContainText('Room 101');

  await fromMenu(desk, 'write-off');
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Give a reason.');
  await desk.id('reason').fill('Left no address');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await desk.menu('Guest details');
  await expect(
    desk
      .text(/^Written off$/)
      .last()
      .locator('../..'),
  ).toHaveText('Written off$20.00');
});

test('an old debt goes on the guest, is paid with the stay, and shows on their statement', async ({ desk, page }) => {
  await desk.open();
  await desk.book({ ...ANA, walkIn: true });
  await desk.menu('Guest details');
  await desk.id('guest-menu').click();
  await desk.id('opening-balance').click();
  await desk.id('amount').fill('75');
  await desk.field('Since').fill('2027-03-03');
  await desk.save();
  await expect(desk.id('guest-balance')).toHaveText('$125.00 Due');
  await desk.id('guest-payment').click();
  await desk.id('amount').fill('100');
  await expect(desk.id('payment-split')).toHaveText('Opening balance · Ana Silva$75.00Room 101 · Ana Silva$25.00');
  await desk.save();

  const download = page.waitForEvent('download');
  await desk.id('guest-menu').click();
  await desk.id('share-statement').click();
  const statement = Buffer.concat(await (await (await download).createReadStream()).toArray()).toString();
  expect(statement).toMatch(
    /^Statement for Ana Silva\nLotus Guesthouse · 10 Jun 2027\n\nBalance over all stays: \$25\.00 Due/,
  );
  expect(statement).toMatch(/Room, 1 night: \$50\.00\n- 10 Jun 2027 · Payment · Cash: [-−]\$25\.00/);
  expect(statement).toContain('Opening balance: $75.00');
});

test('a refund reduces the charge that it is for, and goes back the ways that the money came', async ({ desk }) => {
  await desk.open();
  await desk.book({ ...ANA, walkIn: true, units: 2 });
  await desk.addCharge('Laundry', '15');
  await desk.pay('60');
  await desk.pay('55', 'Card');
  await desk.id('refund').click();
  await desk.choose('The guest will pay again');
  await expect(desk.sentence).toHaveText('Refund 55.00 by card + 60.00 cash. 115.00 left to pay.');
  await desk.id('amount').fill('15');
  await desk.choose('Laundry');
  await desk.save();
  await expect(desk.lines.filter({ hasText: 'Discount on Laundry' })).toHaveCount(1);
  await desk.lineMenu(/^\W*Laundry/, 'Void');
  await desk.choose('Wrong guest');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
});

test('a payment is corrected and moved to its guest, and a void of the room is taken back', async ({ desk }) => {
  await desk.open();
  await desk.book({ room: '102', guest: 'Ben Okafor', walkIn: true });
  await desk.board();
  await desk.book({ ...ANA, walkIn: true, deposit: '500' });
  await desk.lineMenu('Cash', 'Correct');
  await desk.id('amount').fill('50');
  await desk.choose('Wrong amount');
  await expect(desk.sentence).toHaveText('Void 500.00 and enter 50.00 in its place. Nothing left to pay.');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');

  await desk.lineMenu('Balance $0.00', 'Correct');
  await desk.choose('Wrong guest');
  await tick(desk, 'Ben Okafor');
  await desk.save();
  await expect(desk.balance).toHaveText('$50.00 Due');

  await desk.lineMenu('Room, 1 night', 'Void');
  await desk.choose('Wrong amount');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await desk.lineMenu('Room, 1 night', 'Take the void back');
  await expect(desk.balance).toHaveText('$50.00 Due');
  await desk.board();
  await expect(desk.tileBalance('102')).toContainText('Settled');
});

test('a no-show drops the extras, and the deposit that was left for later is asked about again', async ({ desk }) => {
  await desk.open();
  await desk.book({ ...ANA, deposit: '40' });
  await desk.addCharge('Airport pickup', '15');
  await expect(desk.balance).toHaveText('$40.00 Deposit held');
  await desk.menu('Mark as no-show');
  await desk.choose('Refund it');
  await expect(desk.sentence).toHaveText('Refund 40.00 cash. Nothing left to pay.');
  await desk.choose('Decide later');
  await desk.save();
  await expect(desk.balance).toHaveText('$40.00 Credit');
  await desk.id('decide-held').click();
  await desk.choose('Keep some or all');
  await desk.id('amount').fill('25');
  await expect(desk.sentence).toHaveText('Keep 25.00 as a fee. Refund 15.00 cash. Nothing left to pay.');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
});

test('a charge has a tax rate of its own, and its chip repeats it in three taps', async ({ desk, page }) => {
  await desk.open({ plan: 'pro' });
  await page.goto('/tax');
  await page.getByLabel(/rate/i).fill('10');
  await desk.save();
  await desk.board();
  await desk.book({ ...ANA, walkIn: true, units: 2 });
  await desk.id('add-charge').click();
  await desk.field('Description').fill('Tourist tax');
  await desk.id('amount').fill('1.50');
  await desk.field('Quantity').fill('4');
  await desk.button('Another tax rate, or none').click();
  await desk.field('Tax rate (%)').fill('0');
  await desk.save();
  await expect(desk.balance).toHaveText('$116.00 Due');
  await desk.id('add-charge').click();
  await desk.button('Tourist tax · $1.50').click();
  await desk.save();
  await expect(desk.balance).toHaveText('$117.50 Due');
});

test('an agency owes the room, the guest only the extras, and its payout closes the debt', async ({ desk }) => {
  await desk.open();
  await desk.book({ ...ANA, walkIn: true, units: 4, payer: 'Sun Travel' });
  await desk.addCharge('Minibar', '12');
  await expect(desk.id('payer-part')).toContainText(/Sun Travel.*\$200\.00 Due/);
  await desk.id('check-out').click();
  await expect(desk.prompt).toContainText('Sun Travel owes $200.00 for the room.');
  await expect(desk.id('confirm')).toHaveText('Take $12.00 and check out');
  await desk.id('confirm').click();
  await desk.id('payer-part').click();
  await desk.id('take-payment').click();
  await desk.id('amount').fill('170');
  await desk.choose('Transfer');
  await tick(desk, 'Sun Travel keeps the other $30.00');
  await expect(desk.sentence).toHaveText('Record 170.00 by transfer. The payer keeps 30.00. Nothing left to pay.');
  await desk.save();
  await expect(desk.balance).toHaveText('$0.00 Settled');
  await desk.board();
  await desk.tab('payments');
  await expect(desk.id('day-received')).toContainText('$182.00');
});

test('a clerk gives a reason for a discount, and a manager’s PIN for more than a quarter', async ({ desk, page }) => {
  await desk.open({ plan: 'business' });
  await desk.book({ ...ANA, walkIn: true, units: 2 });
  const stay = page.url();
  await setUpManager(desk);
  await addClerk(desk);
  await page.goto(stay);
  await signIn(desk, 'Mai', '1234');
  await fromMenu(desk, 'discount-room');
  await desk.id('amount').fill('30');
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Give a reason.');
  await desk.id('reason').fill('Noisy street');
  await desk.id('save').click();
  await expect(desk.id('approval')).toContainText('Taking more than $25.00 off this bill');
  await desk.id('manager-pin').fill('2580');
  await desk.id('approve').click();
  await expect(desk.balance).toHaveText('$70.00 Due');
  await expect(desk.lines.last()).toContainText(/Noisy street.*Mai · approved by Lan/);
});

test('a discount shows on a reservation, and says whose bill it lowers', async ({ desk }) => {
  await desk.open();
  await desk.book({ ...ANA, units: 2, payer: 'Agoda' });
  await desk.id('payer-part').click();
  await fromMenu(desk, 'discount-room');
  await desk.id('amount').fill('15');
  await expect(desk.sentence).toHaveText('It comes off Agoda’s bill. It is spread over the time now booked.');
  await desk.save();
  await expect(desk.id('expected-bill')).toHaveText('Discount on the room−$15.00Expected total$85.00');

  await desk.id('guest-part').click();
  await expect(desk.id('expected-bill')).toHaveText('Expected total$0.00');
  await desk.id('check-in').click();
  await desk.id('payer-part').click();
  await desk.id('take-payment').click();
  await desk.id('amount').fill('90');
  await desk.choose('Keep as credit');
  await expect(desk.sentence).toHaveText('Record 90.00 cash. Agoda has 5.00 in credit.');
});
