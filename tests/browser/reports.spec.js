const { readFile } = require('node:fs/promises');
const { centsIn, readCsv } = require('../support/csv');
const { test, expect } = require('./support/fixtures');

async function download(desk, name) {
  const [file] = await Promise.all([desk.page.waitForEvent('download'), desk.id(`export-${name}`).click()]);
  return readCsv(await readFile(await file.path()));
}

async function addExpense(desk, amount, date) {
  await desk.id('add-expense').click();
  await desk.id('amount').fill(amount);
  await desk.choose('Supplies');
  await desk.field('Date').fill(date);
  await desk.save();
}

test('acceptance 7: the revenue CSV has one row per payment, and its total matches the screen', async ({ desk }) => {
  await desk.open({ now: '2027-05-10T15:00:00Z' });
  await desk.book({ room: '101', guest: 'Đỗ, "Bé" Lan', units: 2, deposit: '20', walkIn: true });
  await desk.pay('47,50', 'Card');
  await desk.id('refund').click();
  await desk.id('amount').fill('5');
  await desk.save();
  await desk.setClock('2027-06-02T09:00:00Z');
  await desk.pay('10');

  await desk.page.goto('/expenses');
  await addExpense(desk, '12.40', '2027-05-11');
  await addExpense(desk, '99', '2027-05-12');
  await desk.id('expense').filter({ hasText: '$99.00' }).click();
  await desk.button('Delete expense').click();
  await desk.id('confirm').click();
  await expect(desk.id('expense')).toHaveCount(1);
  await expect(desk.id('expenses-total')).toHaveText('$12.40');

  await desk.page.goto('/reports');
  await expect(desk.id('report-total-revenue')).toContainText('$10.00');
  await expect(desk.id('report-total-outstanding')).toContainText('Owed now');
  await desk.choose('Last month');
  await expect(desk.id('total-billed')).toHaveText('$100.00');
  await expect(desk.id('revenue-chart')).toContainText('$62.50, on 10 May 2027');
  expect((await download(desk, 'revenue')).map((row) => [row.Guest, row.Type, row['Amount (USD)']])).toEqual([
    ['Đỗ, "Bé" Lan', 'Payment', '20'],
    ['Đỗ, "Bé" Lan', 'Payment', '47.5'],
    ['Đỗ, "Bé" Lan', 'Refund', '-5'],
  ]);
  for (const [name, cents] of Object.entries({
    revenue: 6250,
    billed: 10000,
    methods: 6250,
    outstanding: 3750,
    expenses: 1240,
  })) {
    await expect(desk.id(`report-total-${name}`)).toContainText(`$${(cents / 100).toFixed(2)}`);
    expect(centsIn(await download(desk, name))).toBe(cents);
  }
  await expect(desk.id('report-commissions')).toHaveCount(0);

  await desk.field('To').fill('2027-04-30');
  await expect(desk.error).toHaveText('The end is before the start.');
  await expect(desk.id('report-revenue')).toHaveCount(0);
});

test('a stay booked through a channel shows in the commissions and in the declaration', async ({ desk }) => {
  await desk.open({ plan: 'business' });
  await desk.page.goto('/channels');
  await desk.id('add-channel').click();
  await desk.field('Channel name').fill('Agoda');
  await desk.field('Commission (%)').fill('101');
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Enter a percentage from 0 to 100.');
  await desk.field('Commission (%)').fill('15');
  await desk.save();

  await desk.board();
  await desk.fillBooking({ room: '101', guest: 'Ana Silva', units: 2, walkIn: true });
  await desk.choose('Agoda');
  await desk.save();
  await desk.page.goto('/reports');
  await expect(desk.id('report-total-commissions')).toContainText('$15.00');
  expect(await download(desk, 'commissions')).toMatchObject([{ Channel: 'Agoda', 'Amount (USD)': '15' }]);

  await desk.page.goto('/declaration');
  await desk.page.getByRole('checkbox', { name: 'ID number' }).click();
  await desk.button(/Missing: ID number/).click();
  await desk.id('save').click();
  await expect(desk.error).toHaveText('Fill this in.');
  await desk.field('ID number').fill('C1234567');
  await desk.save();
  expect(await download(desk, 'declaration')).toMatchObject([{ Guest: 'Ana Silva', 'ID number': 'C1234567' }]);
});
