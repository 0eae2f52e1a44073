const { test, expect } = require('./support/fixtures');

test('acceptance 1: onboarding ends on an empty board that asks for the first room, with no sign-in', async ({
  desk,
  page,
}) => {
  await page.goto('/');
  await expect(desk.field('Property name')).toBeVisible();
  await expect(page.getByText(/sign in|log in|password|e-?mail/i)).toHaveCount(0);
  await desk.onboard({ currency: 'VND', zone: 'Ho Chi Minh' });
  await expect(page.getByRole('heading', { name: 'Room Board' })).toBeVisible();
  await expect(desk.text('Add your first room')).toBeVisible();
  await expect(page.getByText(/sign in|log in|password|e-?mail/i)).toHaveCount(0);
});

test('acceptance 3: a reservation over another is blocked, and the existing stay is shown', async ({ desk }) => {
  await desk.open();
  await desk.book({ room: '101', guest: 'Ana Silva', start: '2027-06-10', end: '2027-06-12' });
  await desk.board();
  await desk.fillBooking({ room: '101', guest: 'Ben Okafor', start: '2027-06-11', end: '2027-06-13' });
  await expect(desk.id('conflict')).toContainText('Ana Silva');
  await expect(desk.id('conflict')).toContainText('10 Jun – 12 Jun');
  await desk.id('save').click();
  await expect(desk.error).toHaveText('This overlaps the reservation of Ana Silva.');
  await expect(desk.field('Guest name')).toHaveValue('Ben Okafor');
  await desk.page.goto('/guests');
  await expect(desk.text('Ana Silva')).toBeVisible();
  await expect(desk.text('Ben Okafor')).toHaveCount(0);
});

test('acceptance 4: two nights at 50, an extra of 10 and a deposit of 20 leave 90 at the prompt', async ({
  desk,
  page,
}) => {
  const survivesReload = async (balance) => {
    await expect(desk.balance).toHaveText(balance);
    await page.reload();
    await expect(desk.balance).toHaveText(balance);
  };
  await desk.open();
  await desk.book({ room: '101', guest: 'Ana Silva', units: 2, deposit: '20' });
  await expect(desk.toast).toContainText('Reserved for Ana Silva');
  await survivesReload('$20.00 Deposit held');
  await desk.id('check-in').click();
  await survivesReload('$80.00 Due');
  await desk.addCharge('Laundry', '10');
  await survivesReload('$90.00 Due');

  await desk.id('check-out').click();
  await expect(desk.prompt.getByTestId('folio-total')).toHaveText('Due$90.00');
  await desk.button('Check out owing $90.00').click();
  await expect(desk.text(/^Checked out$/)).toBeVisible();
  await survivesReload('$90.00 Due');
  await desk.board();
  await expect(desk.tile('101')).toContainText('Dirty');
  await desk.tab('payments');
  await expect(desk.id('total-outstanding')).toHaveText('$90.00');
});

test('acceptance 5: in airplane mode a reservation and a check-in succeed, and the room is occupied', async ({
  desk,
  context,
}) => {
  await desk.open();
  await context.setOffline(true);
  await desk.book({ room: '101', guest: 'Ana Silva' });
  await desk.id('check-in').click();
  await expect(desk.balance).toHaveText('$50.00 Due');
  await desk.button('Back').click();
  await expect(desk.tile('101')).toContainText('Occupied');
  await expect(desk.tile('101')).toContainText('Ana Silva');
  await expect(desk.tileBalance('101')).toContainText('$50.00 Due');
});

test('a full payment takes two taps from the board, with no scrolling, on a small phone', async ({ desk, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await desk.open();
  await desk.book({ room: '101', guest: 'Ana Silva', walkIn: true, units: 2, deposit: '10' });
  await desk.board();
  await desk.tileBalance('101').click();
  await expect(desk.sentence).toHaveText('Record 90.00 cash. Nothing left to pay.');
  await expect(desk.id('save')).toBeInViewport({ ratio: 1 });
  await desk.save();
  await expect(desk.tileBalance('101')).toContainText('Settled');
});

test('paying and checking out takes three taps from the board', async ({ desk }) => {
  await desk.open();
  await desk.book({ room: '101', guest: 'Ana Silva', walkIn: true });
  await desk.board();
  await desk.tile('101').click();
  await desk.button('Check out').click();
  await desk.button('Take $50.00 and check out').click();
  await expect(desk.toast).toContainText('Ana Silva checked out');
  await desk.button('Back').click();
  await expect(desk.tile('101')).toContainText('Dirty');
  await desk.tab('payments');
  await expect(desk.id('day-received')).toHaveText('$50.00');
  await expect(desk.id('total-outstanding')).toHaveText('$0.00');
});

test('a double tap on save makes one payment, and the same amount entered afresh makes another', async ({ desk }) => {
  await desk.open({ rates: { Nightly: '90' } });
  await desk.book({ guest: 'Ana Silva', walkIn: true });
  await desk.id('take-payment').click();
  await desk.id('amount').fill('30');
  await desk.choose('Card');
  await desk.id('save').dblclick();
  await expect(desk.balance).toHaveText('$60.00 Due');
  await desk.pay('30', 'Card');
  await expect(desk.balance).toHaveText('$30.00 Due');
  await expect(desk.lines.filter({ hasText: 'Payment · Card' })).toHaveCount(2);
});

test('bad input gets a message at its field, and what was typed stays', async ({ desk }) => {
  await desk.open();
  await desk.fillBooking({ guest: '  ' });
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Fill this in.');
  await expect(desk.error).toBeInViewport();
  await desk.field('Guest name').fill('Ana Silva');
  await desk.field('End: date').fill('2027-06-08');
  await desk.id('save').click();
  await expect(desk.error).toHaveText('The end must be after the start.');
  await desk.field('End: date').fill('2027-06-12');
  await desk.save();

  await desk.id('take-payment').click();
  for (const [typed, cause] of [
    ['-5', /negative/],
    ['1.500', /ambiguous/],
    ['12abc', /letters/],
    ['0', /more than zero/],
  ]) {
    await desk.id('amount').fill(typed);
    await desk.id('save').click();
    await expect(desk.error).toHaveText(cause);
    await expect(desk.id('amount')).toHaveValue(typed);
  }
  await desk.id('amount').fill(' $ 47,50');
  await expect(desk.id('save')).toHaveText('Record $47.50');
  await desk.button('Close').last().click();
  await desk.button('Keep editing').click();
  await desk.save();
  await expect(desk.balance).toHaveText('$47.50 Deposit held');
});

test('leaving a form asks before what was typed is lost', async ({ desk }) => {
  await desk.open();
  await desk.fillBooking({ guest: 'Ana Silva' });
  await desk.button('Back').click();
  await desk.button('Keep editing').click();
  await expect(desk.field('Guest name')).toHaveValue('Ana Silva');
  await desk.button('Back').click();
  await desk.button('Discard').click();
  await expect(desk.tile('101')).toContainText('Vacant');
});

test('when a write fails, the sheet stays open and says that nothing was recorded', async ({ desk, page }) => {
  await desk.open();
  await desk.book({ guest: 'Ana Silva', walkIn: true });
  await desk.id('take-payment').click();
  await desk.id('amount').fill('20');
  await page.evaluate(() => {
    const { transaction } = IDBDatabase.prototype;
    window.freeSpace = () => (IDBDatabase.prototype.transaction = transaction);
    IDBDatabase.prototype.transaction = function (names, mode, options) {
      if (mode === 'readwrite') throw new DOMException('Full', 'QuotaExceededError');
      return transaction.call(this, names, mode, options);
    };
  });
  await desk.id('save').click();
  await expect(desk.error).toHaveText(/nothing was recorded/i);
  await expect(desk.id('amount')).toHaveValue('20');
  await expect(desk.balance).toHaveText('$50.00 Due');
  await page.evaluate(() => window.freeSpace());
  await desk.save();
  await page.reload();
  await expect(desk.balance).toHaveText('$30.00 Due');
});

test('the board shows each state by a word, and a guest past the end as overdue', async ({ desk }) => {
  await desk.open();
  for (const name of ['103', '104', '105']) await desk.addRoom(name);
  await desk.book({ room: '101', guest: 'Ana Silva', rate: 'Hourly', walkIn: true });
  await desk.board();
  await desk.book({ room: '102', guest: 'Ben Okafor' });
  await desk.board();
  for (const [room, state] of [
    ['103', 'Dirty'],
    ['104', 'Out of order'],
  ]) {
    await desk.tile(room).click();
    await desk.choose(state);
    await desk.button('Back').click();
    await expect(desk.tile(room)).toContainText(state);
  }
  await desk.setClock('2027-06-10T16:30:00Z');
  await desk.board();
  await expect(desk.tile('101')).toContainText(/Occupied.*Ana Silva.*Overdue.*\$10\.00 Due/);
  await expect(desk.tile('102')).toContainText(/Reserved.*Ben Okafor/);
  await expect(desk.tile('105')).toContainText('Vacant');
});

test('guests are found whatever the accents and case, and can be edited', async ({ desk, page }) => {
  await desk.open();
  await page.goto('/guests');
  for (const name of ['Đỗ Thị Lan', 'José Núñez']) {
    await desk.button('Add guest').first().click();
    await desk.field('Guest name').fill(name);
    await desk.save();
  }
  await desk.field('Search by name, phone or ID').fill('DO lan');
  await expect(desk.button(/Núñez/)).toHaveCount(0);
  await desk.button(/Đỗ Thị Lan/).click();
  await desk.button('Edit guest').click();
  await desk.field('Phone').fill('090 123 4567');
  await desk.save();
  await expect(desk.text('090 123 4567')).toBeVisible();
});

test('a recent extra is offered again, and a currency without decimals shows none', async ({ desk }) => {
  await desk.open({ currency: 'VND', rates: { Nightly: '350.000' } });
  await desk.book({ guest: 'Đỗ Thị Lan', walkIn: true, units: 2 });
  await expect(desk.balance).toHaveText('₫700,000 Due');
  await desk.addCharge('Laundry', '20000', '2,5');
  await desk.id('add-charge').click();
  await desk.button('Laundry · ₫20,000').click();
  await desk.save();
  await expect(desk.balance).toHaveText('₫770,000 Due');
  await expect(desk.lines.last()).toContainText('Balance ₫770,000');
});

test('a tab that was out of sight has the new balance in its first frame', async ({ desk, page }) => {
  await desk.open();
  await desk.book({ guest: 'Ana Silva', walkIn: true });
  await desk.board();
  await desk.tab('payments');
  await desk.button(/Ana Silva/).click();
  await desk.id('amount').fill('20');
  await desk.save();
  await page.evaluate(() => {
    const balance = () => document.querySelector('[data-testid^="room-balance-"]');
    window.firstSeen = new Promise(function look(resolve) {
      requestAnimationFrame(() => (balance().checkVisibility() ? resolve(balance().textContent) : look(resolve)));
    });
  });
  await desk.tab('index');
  expect(await page.evaluate(() => window.firstSeen)).toContain('$30.00 Due');
});
