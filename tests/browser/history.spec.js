const { readFile } = require('node:fs/promises');
const { test, expect } = require('./support/fixtures');

const HOUR = 3_600_000;
const nameOf = (number) => `Guest ${String(number).padStart(4, '0')}`;

/** 1,200 guests, who each stayed a night at 50.00 years ago. Every third paid 20.00 of it, and the others all. */
function oldHotel() {
  const tables = {
    property: [{ id: 'p', name: 'Lotus', currency: 'USD', currencyDigits: 2, timeZone: 'UTC', nextInvoiceNo: 1 }],
    rooms: [{ id: 'room', name: '101', capacity: 2, rateNight: 5000, housekeeping: 'clean' }],
    ...{ guests: [], stays: [], charges: [], payments: [] },
  };
  for (let number = 1; number <= 1200; number++) {
    const [at, end] = [14, 35].map((hour) => new Date(Date.UTC(2022, 0, number) + hour * HOUR).toISOString());
    const [guestId, stayId] = [`guest-${number}`, `stay-${number}`];
    tables.guests.push({ id: guestId, fullName: nameOf(number), updatedAt: at });
    tables.stays.push({
      ...{ id: stayId, roomId: 'room', guestId, rateType: 'night', rate: 5000, status: 'checked_out', adults: 1 },
      ...{ plannedStart: at, plannedEnd: end, actualIn: at, actualOut: end, updatedAt: end },
    });
    tables.charges.push({ id: `room-${number}`, stayId, kind: 'room', qty: 1, unitPrice: 5000, taxRate: 0, date: at });
    const amount = number % 3 === 0 ? 2000 : 5000;
    tables.payments.push({ id: `paid-${number}`, stayId, kind: 'payment', method: 'cash', amount, at });
  }
  return { version: 1, createdAt: '2027-06-01T00:00:00.000Z', tables };
}

test('years of history: old debts are listed and paid, and old guests are found', async ({ desk, page }) => {
  await desk.setClock('2027-06-10T15:00:00Z');
  await desk.restore(oldHotel());
  await desk.board();

  await desk.tab('payments');
  await expect(desk.id('total-outstanding')).toHaveText('$12,000.00');
  const [day] = await Promise.all([page.waitForEvent('download'), desk.id('share-day').click()]);
  expect(await readFile(await day.path(), 'utf8')).toContain('Guest 1200 · Room 101 · $30.00');
  await desk.id('folio-stay-1197').click();
  await desk.save();
  await expect(desk.id('total-outstanding')).toHaveText('$11,970.00');

  await desk.board();
  await desk.fillBooking({ guest: 'guest 00', walkIn: true });
  await expect(desk.text('more guests match')).toContainText('116');
  await desk.field('Guest name').press('End');
  await page.keyboard.type('06');
  await expect(desk.field('Guest name')).toBeFocused();
  await desk
    .id('guest-match')
    .filter({ hasText: nameOf(6) })
    .filter({ hasText: '$30.00 Due' })
    .click();
  await desk.save();

  await desk.board();
  await desk.tileBalance('101').click();
  await page.getByRole('checkbox', { name: nameOf(6) }).click();
  await expect(desk.id('save')).toContainText('$80.00');
  await desk.save();
  await desk.tab('payments');
  await expect(desk.id('total-outstanding')).toHaveText('$11,940.00');

  await desk.tab('reports');
  await expect(desk.text('Guest 0003 · Room 101')).toBeVisible();

  await page.goto('/guests');
  await desk.text(nameOf(1)).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(desk.text(nameOf(40))).toBeVisible({ timeout: 300 });
  }).toPass();
});
