const { readFile } = require('node:fs/promises');
const { test, expect } = require('./support/fixtures');
const { addClerk, setUpManager, signIn } = require('./support/staff');

async function voidLine(desk, line, reason) {
  await desk.lineMenu(line, /^Void/);
  await desk.id('reason').fill(reason);
  await desk.save();
}

async function countDrawer(desk, button, cash, note) {
  await desk.button(button).click();
  await desk.id('amount').fill(cash);
  if (note) await desk.field('Handover note').fill(note);
  await desk.save();
}

test('one tap shows the day, what came off a bill and who owes, and September’s void shows in June', async ({
  desk,
  page,
}) => {
  await desk.open();
  await desk.book({ room: '102', guest: 'Ben Thomas', walkIn: true });
  await desk.pay('20', 'Card');
  await desk.board();
  await desk.book({ room: '101', guest: 'Ana Silva', units: 2, walkIn: true });
  const stay = page.url();
  await desk.pay('50');
  await voidLine(desk, 'Payment', 'It was 30');
  await desk.pay('30');
  await desk.board();

  await desk.tab('payments');
  await expect(desk.id('day-received')).toHaveText('$50.00');
  await expect(desk.id('day-cash')).toHaveText('$30.00');
  await expect(desk.text('In the house · $100.00')).toBeVisible();
  await desk.id('day-changes').click();
  await expect(desk.id('amendment')).toHaveText([/Ana Silva.*\$50\.00.*Voided: Payment · Cash.*Owner · It was 30/]);
  const [file] = await Promise.all([page.waitForEvent('download'), desk.id('share-day').click()]);
  expect(await readFile(await file.path(), 'utf8')).toMatch(
    /^Lotus Guesthouse, Thu 10 Jun 2027\n\nMoney received: \$50\.00\n- Cash \$30\.00\n- Card \$20\.00\n.*It was 30.*Outstanding: \$100\.00/s,
  );
  await desk.button('Previous day').click();
  await expect(desk.id('day-received')).toHaveText('$0.00');
  await desk.button('Month').click();
  await expect(desk.id('day-received')).toHaveText('$50.00');

  await desk.id('search').click();
  await desk.field('Guest, room, amount or note').fill('thomas 30');
  await expect(desk.button(/Ana Silva/)).toHaveCount(0);
  await desk.button(/Ben Thomas.*\$30\.00 Due/).click();
  await desk.save();
  await expect(desk.button(/Ben Thomas.*Due/)).toHaveCount(0);

  await desk.setClock('2027-08-01T10:00:00Z');
  await page.goto(stay);
  await voidLine(desk, '$30.00', 'Never came in');
  await page.goto('/reports');
  await desk.choose('This quarter');
  await expect(desk.id('report-changes')).toHaveCount(0);
  await desk.field('From').fill('2027-06-01');
  await desk.field('To').fill('2027-06-30');
  await expect(desk.id('report-total-revenue')).toContainText('$50.00');
  await desk
    .id('amendment')
    .filter({ hasText: /\$30\.00.*10 Jun 2027.*1 Aug.*Never came in/ })
    .click();
  await expect(desk.balance).toContainText('$100.00');
});

test('the drawer adds up over a handover, which the next person sees once and the manager finds later', async ({
  desk,
  page,
}) => {
  await desk.open({ plan: 'business' });
  await desk.book({ room: '102', guest: 'Ben Thomas', walkIn: true });
  await desk.board();
  await desk.book({ room: '101', guest: 'Ana Silva', walkIn: true });
  await setUpManager(desk);
  await addClerk(desk);
  await desk.button('Back').click();
  await desk.id('switch-user').click();
  await signIn(desk, 'Mai', '1234');
  await countDrawer(desk, /^No shift is open/, '119.50');
  await desk.tileBalance('101').click();
  await desk.id('amount').fill('45.50');
  await desk.save();
  await desk.tab('settings');
  await desk.button(/^Staff & Shifts/).click();
  await countDrawer(desk, 'Close shift', '160', 'Five went on ice');

  await desk.id('switch-user').click();
  await signIn(desk, 'Lan', '2580');
  await desk.button('Back').click();
  await desk.tab('index');
  await expect(desk.id('handover')).toContainText(/Five went on ice.*\$5\.00 short/);
  await desk.button('I have read it').click();
  await countDrawer(desk, /^No shift is open/, '160');
  await page.goto('/expenses');
  await signIn(desk, 'Lan', '2580');
  await desk.id('add-expense').click();
  await desk.id('amount').fill('12');
  await desk.field('Category').fill('Gas');
  await page.getByRole('checkbox', { name: /Paid from the drawer/ }).click();
  await desk.save();
  await desk.button('Back').click();
  await expect(desk.tile('101')).toBeVisible();
  await expect(desk.id('handover')).toHaveCount(0);

  await desk.tab('payments');
  await expect(desk.id('day-drawer')).toHaveText('$148.00');
  await desk.choose(/^Received/);
  await desk.button(/Ana Silva.*\$45\.50/).click();
  await desk.lineMenu('Payment', /^Correct/);
  await desk.button('Another date or folio').click();
  await page.getByRole('checkbox', { name: /Ben Thomas/ }).click();
  await desk.id('reason').fill('Wrong room');
  await desk.save();
  await page.goto('/staff');
  await signIn(desk, 'Lan', '2580');
  await countDrawer(desk, 'Close shift', '148');
  await desk.button(/^Past shifts/).click();
  await expect(desk.id('handover')).toHaveText([/Lan.*\$148\.00.*None/, /Five went on ice.*Mai.*\$5\.00 short/]);
});

test('yesterday’s guest who never came is asked about, and hides nobody', async ({ desk }) => {
  await desk.open();
  await desk.book({ room: '101', guest: 'Ana Silva' });
  await desk.board();
  await desk.book({ room: '101', guest: 'Ben Thomas', start: '2027-06-11' });
  await desk.setClock('2027-06-11T09:00:00Z');
  await desk.board();
  await expect(desk.tile('101')).toContainText('Ben Thomas');
  await desk.id('narrow-board').click();
  await expect(desk.button(/Ben Thomas.*Reserved/)).toBeVisible();
  await desk.choose(/^Owing/);
  await expect(desk.text('Nobody')).toBeVisible();
  await desk.button('Show all rooms').click();

  await desk.button(/^Ana Silva has not arrived/).click();
  await desk
    .button(/no-show/i)
    .last()
    .click();
  await desk.save();
  await expect(desk.id('missed')).toHaveCount(0);
});
