const { planGoingBack, planRestore, restore } = require('@/lib/actions/backup-restore');
const { saveBusiness } = require('@/lib/actions/business');
const { issueInvoice, saveInvoiceSettings, turnTaxOff } = require('@/lib/actions/invoices');
const { invoiceText } = require('@/lib/documents/invoice-text');
const { seriesOf } = require('@/lib/domain/invoices/numbers');
const { readInvoices, replacementOf } = require('@/lib/domain/invoices/snapshots');
const { propertyOf } = require('@/lib/domain/books/property');
const { i18n } = require('@/lib/i18n');
const { asFile, backupText } = require('../storage/sample');
const { openHotel } = require('../support/hotel');

const SETTINGS = { defaultRate: 10, pricesIncludeTax: false, label: 'VAT', invoicePrefix: 'INV-', nextInvoiceNo: 1 };

/** A hotel with a guest in for 100.00, and the numbering that its device keeps outside the books. */
async function openDesk({ settings, ...options } = {}) {
  const hotel = await openHotel(options);
  const device = { printed: {}, hasPaired: false };
  const configure = (fields) => hotel.do(saveInvoiceSettings, { ...SETTINGS, ...fields, ...device });
  if (settings) await configure(settings);
  const stay = await hotel.walkIn();
  async function issue(folioId = stay, fields) {
    const invoice = await hotel.do(issueInvoice, { folioId, reason: 'Mistake', ...fields, ...device });
    device.printed[seriesOf(invoice)] = Math.max(device.printed[seriesOf(invoice)] ?? 0, invoice.sequence);
    return invoice;
  }
  const issueAnother = async () => (await issue(await hotel.walkIn())).number;
  const backUp = () => backupText(hotel.store);
  const restoreFrom = async (text) =>
    restore(hotel.store, hotel.actor, await planRestore(hotel.store, hotel.actor, asFile(text)));
  return { hotel, device, stay, configure, issue, issueAnother, backUp, restoreFrom };
}

const textOf = (hotel, invoice) =>
  invoiceText(
    i18n.t,
    'en-US',
    { ...invoice, replacedBy: replacementOf(hotel.books, invoice)?.number },
    hotel.account(invoice.stayId),
  );
const figuresOf = (hotel, invoice) => textOf(hotel, invoice).figures.map(({ label, value }) => `${label}: ${value}`);

describe('numbers', () => {
  test('worked case 23: back up after 41, issue 42, restore, and the next is 43', async () => {
    const { hotel, issueAnother, backUp, restoreFrom } = await openDesk({ settings: { nextInvoiceNo: 41 } });
    expect(await issueAnother()).toBe('INV-41');
    const backup = await backUp();
    expect(await issueAnother()).toBe('INV-42');
    await restoreFrom(backup);
    expect(await issueAnother()).toBe('INV-43');
    await restore(hotel.store, hotel.actor, await planGoingBack(hotel.store, hotel.actor));
    expect(await issueAnother()).toBe('INV-44');
  });

  test('they go on through another property’s backup and back, and on a new device', async () => {
    const [ours, theirs, fresh] = [
      await openDesk(),
      await openDesk({ deviceId: 'b' }),
      await openDesk({ deviceId: 'c' }),
    ];
    await ours.issue();
    const backup = await ours.backUp();
    await ours.restoreFrom(await theirs.backUp());
    expect(await ours.issueAnother()).toBe('INV-2');
    await ours.restoreFrom(backup);
    expect(await ours.issueAnother()).toBe('INV-3');
    await fresh.restoreFrom(await ours.backUp());
    expect(await fresh.issueAnother()).toBe('INV-4');
  });

  test('a used number cannot be set by hand, and a skip can be taken back until it is used', async () => {
    const { hotel, configure, issueAnother } = await openDesk();
    await issueAnother();
    expect(await hotel.refusal(() => configure({ invoicePrefix: 'inv-' }))).toMatchObject({
      details: { field: 'nextInvoiceNo', values: { next: 2 } },
    });
    await configure({ nextInvoiceNo: 5000 });
    await configure({ invoicePrefix: '2027', nextInvoiceNo: 2 });
    expect(await issueAnother()).toBe('2027-2');
  });

  test.each([false, true])(
    'a new prefix starts again at 1, and the old one goes on (paired: %s)',
    async (hasPaired) => {
      const { hotel, device, configure, issueAnother, backUp, restoreFrom } = await openDesk({
        deviceId: '0000-000011',
      });
      device.hasPaired = hasPaired;
      const next = async () => (await issueAnother()).replace('-000011', '');
      await configure({ invoicePrefix: '2027', nextInvoiceNo: 11 });
      expect(await next()).toBe('2027-11');
      await configure({ invoicePrefix: '2028', nextInvoiceNo: 1 });
      const backup = await backUp();
      expect([await next(), await next()]).toEqual(['2028-1', '2028-2']);
      await restoreFrom(backup);
      expect(await next()).toBe('2028-3');
      const refusal = await hotel.refusal(() => configure({ invoicePrefix: '2027', nextInvoiceNo: 4 }));
      expect(refusal.details.values.next).toBe(12);
    },
  );

  test('one that came without a sequence is skipped and replaced', async () => {
    const { hotel, stay, issue } = await openDesk();
    await hotel.put('invoices', { stayId: stay, number: 'INV-1', issuedAt: hotel.now, total: 10000 });
    expect(await issue()).toMatchObject({ number: 'INV-2', replaces: ['INV-1'] });
  });

  test('a paired device adds its suffix, and neither issuing nor a tax change writes the property', async () => {
    const { hotel, device, configure, issueAnother } = await openDesk({ deviceId: '0000-9f3a1c' });
    const property = propertyOf(hotel.books);
    device.hasPaired = true;
    expect(await issueAnother()).toBe('INV-1-9F3A1C');
    await configure({ defaultRate: 8, nextInvoiceNo: 2 });
    expect(propertyOf(hotel.books)).toBe(property);
  });
});

describe('snapshots', () => {
  test('it shows discounts, each tax rate, payments and refunds, and no voided line', async () => {
    const { hotel, stay, configure, issue } = await openDesk({ settings: {} });
    await hotel.discount(stay, hotel.folio(stay).lines[0].id, { amount: 2200 });
    await configure({ defaultRate: 5, pricesIncludeTax: true });
    await hotel.charge(stay, 1050, { qty: 2 });
    await hotel.void(stay, await hotel.charge(stay, 99900));
    await hotel.pay(stay, 6000);
    await hotel.refund(stay, 1000);
    const invoice = await issue();
    expect(textOf(hotel, invoice).lines.map(({ sum, amount, total }) => [sum, amount, total])).toEqual([
      ['2 × $50.00 + $10.00', '$100.00', '$110.00'],
      ['1 × −$22.00', '−$22.00', '−$22.00'],
      ['2 × $10.50', '$21.00', '$21.00'],
    ]);
    expect(figuresOf(hotel, invoice)).toEqual([
      'Subtotal: $100.00',
      'VAT 5%: $1.00',
      'VAT 10%: $8.00',
      'Total: $109.00',
      'Payment · Cash · 10 Jun 2027: −$60.00',
      'Refund · Cash · 10 Jun 2027: $10.00',
      'Balance: $59.00 Due',
    ]);
    expect([invoice.total, hotel.balance(stay)]).toEqual([10900, 5900]);
  });

  test('asking twice gives one invoice, also after a restart', async () => {
    const { hotel, issue } = await openDesk();
    const both = await Promise.all([issue(), issue()]);
    await hotel.reopen();
    expect([...both, await issue()].map(({ number }) => number)).toEqual(['INV-1', 'INV-1', 'INV-1']);
  });

  test('a changed folio gets a new invoice, and the old one reads as it did', async () => {
    const { hotel, stay, issue } = await openDesk();
    const { lines } = textOf(hotel, await issue());
    await hotel.do(saveBusiness, { ...propertyOf(hotel.books), name: 'New Inn', timeZone: 'Pacific/Auckland' });
    expect(readInvoices(hotel.books, stay, hotel.now)).toMatchObject({
      current: { number: 'INV-1' },
      draft: undefined,
    });
    await hotel.void(stay, hotel.folio(stay).lines[0].id);
    expect(readInvoices(hotel.books, stay, hotel.now).current).toBeUndefined();
    expect((await hotel.refusal(() => issue(stay, { reason: ' ' }))).details.field).toBe('reason');
    expect(textOf(hotel, await issue())).toMatchObject({
      title: 'Corrected invoice INV-2',
      references: ['Issued 11 Jun 2027', 'Replaces INV-1', 'Reason: Mistake'],
    });
    await hotel.charge(stay, 500);
    expect(await issue()).toMatchObject({ number: 'INV-3', replaces: ['INV-2'] });
    await hotel.reopen();
    const first = readInvoices(hotel.books, stay, hotel.now).issued[2];
    expect(textOf(hotel, first)).toMatchObject({
      business: { name: 'Harbour Inn' },
      lines,
      replaced: 'Invoice INV-2 has replaced this one.',
    });
    expect(figuresOf(hotel, first).at(-1)).toBe('Total: $100.00');
  });

  test('worked case 49: invoice 41 for 110, shared again after 60 is paid, is still 41 with 50 due', async () => {
    const { hotel, stay, issue } = await openDesk({ settings: { nextInvoiceNo: 41 } });
    await issue();
    await hotel.pay(stay, 6000);
    hotel.setClock('2027-06-12 10:30');
    await hotel.checkOut(stay);
    const again = await issue();
    expect([again.number, ...figuresOf(hotel, again).slice(-2)]).toEqual([
      'INV-41',
      'Payment · Cash · 10 Jun 2027: −$60.00',
      'Balance: $50.00 Due',
    ]);
  });

  test('a company is billed in the guest’s place, and stays the customer until it is taken off', async () => {
    const { hotel, stay, issue } = await openDesk();
    const guests = hotel.books.all('guests');
    const invoice = await issue(stay, { billedTo: { name: 'Acme', taxId: 'B-12', address: '1 Quay' } });
    expect(textOf(hotel, invoice)).toMatchObject({
      customer: 'Acme',
      particulars: ['Tax ID B-12', '1 Quay', expect.stringContaining('Ana Silva · Room 101')],
    });
    await hotel.reopen();
    expect((await issue()).number).toBe('INV-1');
    await hotel.charge(stay, 500);
    expect(await issue()).toMatchObject({ number: 'INV-2', snapshot: { customer: { name: 'Acme' } } });
    expect(textOf(hotel, await issue(stay, { billedTo: null })).customer).toBe('Ana Silva');
    expect(hotel.books.all('guests')).toEqual(guests);
  });

  test('a payer’s part has an invoice of its own', async () => {
    const { hotel, stay, issue } = await openDesk();
    const agency = await hotel.setPayer(stay, 'Agoda');
    await hotel.charge(stay, 1200);
    const invoices = [await issue(agency), await issue()];
    expect(invoices.map((invoice) => [textOf(hotel, invoice).customer, invoice.total])).toEqual([
      ['Agoda', 10000],
      ['Ana Silva', 1200],
    ]);
  });

  test('a folio without a charge has none', async () => {
    const { hotel, issue } = await openDesk();
    const reserved = await hotel.reserve({ deposit: 2000 });
    expect((await hotel.refusal(() => issue(reserved))).key).toBe('invoices.empty.message');
  });
});

test('settings need Pro and a manager, while anybody on any plan invoices with the configured tax', async () => {
  const { hotel, configure, issue } = await openDesk({ settings: {} });
  hotel.tier = 'free';
  expect((await hotel.refusal(configure)).key).toBe('common.refused.needs.pro');
  const stay = await hotel.walkIn();
  hotel.staffId = await hotel.addStaff('desk');
  expect((await issue(stay)).total).toBe(11000);
  hotel.tier = 'pro';
  expect((await hotel.refusal(configure)).key).toBe('common.refused.managerOnly');
});

test('on a lapsed plan, tax can still be turned off', async () => {
  const { hotel } = await openDesk({ settings: {} });
  hotel.tier = 'free';
  await hotel.do(turnTaxOff);
  expect(hotel.balance(await hotel.walkIn())).toBe(10000);
});

test('a backup keeps the logo of an issued invoice after the property has dropped it', async () => {
  const { hotel, issue } = await openDesk({ settings: {} });
  const logo = 'data:image/png;base64,AAAA';
  const setLogo = (logoUri) => hotel.put('property', { ...hotel.books.all('property')[0], logoUri });
  await setLogo(await hotel.store.pictures.save(logo));
  await issue();
  await setLogo(undefined);
  expect(await backupText(hotel.store)).toContain(logo);
});
