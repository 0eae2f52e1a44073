const { readFileSync } = require('node:fs');
const path = require('node:path');
const { invoiceText } = require('@/lib/documents/invoice-text');
const { needsReview } = require('@/lib/domain/folio/account');
const { shiftCash } = require('@/lib/domain/staff/shifts');
const { i18n } = require('@/lib/i18n');
const { createMemoryDisk } = require('../fakes/memory-disk');
const { restoreInto } = require('../support/backups');
const { openDevice } = require('../support/hotel');
const { createDesks, sharedBooks } = require('../sync/desks');

const fixture = (name) => readFileSync(path.join(__dirname, '../fixtures/format-1', name), 'utf8');
const FIGURES = JSON.parse(fixture('hotel.figures.json'));
const CLOCK = { now: FIGURES.now, timeZone: FIGURES.timeZone };
const diskOf = (name) => createMemoryDisk(JSON.parse(fixture(`${name}.store.json`)));
const openOld = (disk = diskOf('hotel')) => openDevice({ ...CLOCK, deviceId: 'front', disk });

/** The figures of 1.0.0, but that a reservation's extras are no longer billed or owed before the guest arrives. */
function expectFigures(hotel, { folios, reports, shifts }) {
  const reservations = folios.filter(({ stay }) => stay?.status === 'reserved');
  for (const { name, id, stay: { room, ...stay } = {}, rental: _rental, standing, ...sums } of folios) {
    const account = hotel.account(id);
    const expected =
      stay.status === 'reserved'
        ? { folio: { billed: 0, toCome: sums.billed, balance: sums.refunded - sums.received } }
        : { standing, folio: sums };
    expect({ name, ...account }).toMatchObject({ name, ...expected, ...(room && { stay, room: { name: room } }) });
  }
  for (const { first, last, ...was } of reports) {
    const report = hotel.report(first, last);
    const debts = Object.entries(was.debts).filter(([id]) => !reservations.some((folio) => folio.id === id));
    const unbilled = reservations
      .flatMap(({ id }) => hotel.folio(id).upcoming)
      .filter(({ at }) => at >= hotel.at(`${first} 00:00`) && at <= hotel.at(`${last} 23:59`));
    expect(report).toMatchObject({
      revenue: { total: was.revenue },
      methods: was.methods,
      billed: unbilled.reduce((sum, { price }) => sum - price.total, was.billed),
      expenses: { total: was.expenses },
      commissions: { total: was.commissions },
    });
    expect(report.outstanding.folios.map(({ id, balance }) => [id, balance])).toEqual(debts);
  }
  for (const { id, expectedCash } of shifts) {
    const shift = hotel.books.get('shifts', id);
    expect(shift.expectedCash ?? shiftCash(hotel.books, shift).expected).toBe(expectedCash);
  }
  expect(hotel.books.count('quarantine')).toBe(0);
}

describe('books of format 1', () => {
  test('open with the same figures, and again after a restart', async () => {
    const hotel = await openOld();
    expectFigures(hotel, FIGURES);
    const upgraded = hotel.snapshot();
    await hotel.reopen();
    expect(hotel.snapshot()).toEqual(upgraded);
    expect(FIGURES.folios.filter(({ id }) => hotel.account(id).concerns.length > 0)).toEqual([]);
  });

  test('restore from their backup with the same figures', async () => {
    const hotel = await openDevice(CLOCK);
    await restoreInto(hotel, fixture('hotel.backup'));
    expectFigures(hotel, FIGURES);
  });

  test('open with the same figures without their manifest', async () => {
    const disk = diskOf('hotel');
    for (const file of disk.files.keys()) if (file.endsWith('manifest.json')) disk.files.set(file, '{');
    expectFigures(await openOld(disk), FIGURES);
  });

  test('print each invoice with the same lines and total', async () => {
    const hotel = await openOld();
    for (const { id, folioId, total, printed } of FIGURES.invoices) {
      const invoice = hotel.books.get('invoices', id);
      const text = invoiceText(i18n.t, 'en-US', invoice, hotel.account(folioId));
      const amounts = ({ lines }) => lines.map((line) => [line.title, line.total]);
      expect([invoice.total, text.customer, text.particulars[0] ?? '', amounts(text)]).toEqual([
        total,
        printed.guest,
        printed.stay,
        amounts(printed),
      ]);
      const sums = printed.figures.slice(0, printed.figures.findIndex(({ label }) => label === 'Total') + 1);
      expect(text.figures.slice(0, sums.length)).toMatchObject(sums);
    }
  });

  test('lose nothing when the upgrade is killed at any file operation', async () => {
    const whole = (await openOld()).snapshot();
    for (let survived = 0, isKilled = true; isKilled; survived++) {
      const disk = diskOf('hotel');
      let done = 0;
      const dying = { ...disk };
      for (const name of ['write', 'append', 'moveFolder', 'remove']) {
        dying[name] = async (file, text) => {
          if (done++ < survived) return disk[name](file, text);
          if (name === 'write' && done === survived + 1) await disk.write(file, text.slice(0, text.length / 2));
          throw new Error('Killed');
        };
      }
      await openOld(dying).catch(() => undefined);
      isKilled = done > survived;
      expect((await openOld(disk)).snapshot()).toEqual(whole);
    }
  });
});

describe('a stay from format 1 goes on under the new rules', () => {
  const idOf = (name) => FIGURES.folios.find((folio) => folio.name === name).id;

  // The tax is now 10% on top. Each case: the balance at the upgrade, then after each change of the end.
  test.each([
    // 5 nights at 50.00 with 21% included, 100.00 paid.
    ['in-house-nightly', 15000, { '06-14 11:00': 26000, '06-13 11:00': 20500, '06-11 11:00': 10000 }],
    // 6 nights at 80.00 with 21% included, and 25% off that format 1 stored as an amount.
    ['in-house-nightly-percent-off', 36000, { '06-14 11:00': 44800, '06-11 11:00': 24000 }],
    // 3 nights voided, then 2 at 80.00.
    ['in-house-nightly-room-line-voided-extended', 17600, { '06-13 11:00': 26400, '06-11 11:00': 8800 }],
    // 3 hours at 10.00 from noon.
    ['in-house-hourly', 3300, { '06-10 17:00': 5500, '06-10 14:00': 2200 }],
    // 6 months at 600.00, all billed, 2 paid. A seventh is not due yet.
    ['in-house-monthly', 264000, { '11-11 11:00': 264000, '07-14 11:00': 66000 }],
  ])('%s is extended, shortened and checked out', async (name, opening, balances) => {
    const hotel = await openOld();
    hotel.staffId = hotel.books.all('staff').find(({ role }) => role === 'manager').id;
    const id = idOf(name);
    expect(hotel.balance(id)).toBe(opening);
    for (const [end, balance] of Object.entries(balances)) {
      hotel.wait({ seconds: 1 });
      await hotel.changeDates(id, { end: `2027-${end}` });
      expect([end, hotel.balance(id)]).toEqual([end, balance]);
    }
    const last = Object.values(balances).at(-1);
    hotel.setClock(hotel.stay(id).plannedEnd);
    await hotel.pay(id, last);
    await hotel.checkOut(id);
    await hotel.reopen();
    expect(hotel.account(id)).toMatchObject({ standing: 'settled', stay: { status: 'checked_out' }, concerns: [] });
  });

  test('a reservation is extended, checked in with its extra and its deposit, and left early', async () => {
    const hotel = await openOld();
    hotel.staffId = hotel.books.all('staff').find(({ role }) => role === 'manager').id;
    await hotel.checkOut(idOf('in-house-nightly'));
    const id = idOf('reserved-with-deposit-and-extra');
    await hotel.changeDates(id, { end: '2027-06-24 11:00' });
    expect(hotel.account(id)).toMatchObject({ standing: 'held', folio: { balance: -5000 } });
    hotel.setClock('2027-06-20 14:00');
    await hotel.checkIn(id);
    expect(hotel.balance(id)).toBe(4 * 5500 + 2750 - 5000);
    hotel.setClock('2027-06-22 11:00');
    await hotel.checkOut(id, { basis: 'used' });
    expect(hotel.balance(id)).toBe(2 * 5500 + 2750 - 5000);
  });
});

test('two desks that upgrade before they sync end with the figures that format 1 would have merged', async () => {
  const { balancesBeforeSync, ...merged } = JSON.parse(fixture('desks.figures.json'));
  const desks = createDesks();
  try {
    const a = await desks.fresh('a', { ...CLOCK, disk: diskOf('desk-a') });
    const b = await desks.fresh('b', { ...CLOCK, disk: diskOf('desk-b') });
    for (const hotel of [a, b]) {
      for (const [id, balance] of Object.entries(balancesBeforeSync[hotel.deviceId]))
        expect(hotel.balance(id)).toBe(balance);
    }
    await desks.pair(a, b);
    expect(sharedBooks(a)).toEqual(sharedBooks(b));
    for (const hotel of [a, b]) expectFigures(hotel, merged);
    expect(merged.folios.filter(({ id }) => needsReview(a.account(id))).map(({ name }) => name)).toEqual([
      'different-extensions',
      'extension-against-move',
      'extension-against-shortening',
      'check-in-against-cancellation',
      'early-check-out-against-extension',
      'check-out-against-undone-check-in',
    ]);
  } finally {
    desks.close();
  }
});
