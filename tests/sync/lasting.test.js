const { changeChannel, changeGuest } = require('@/lib/actions/stay-details');
const { setPayer } = require('@/lib/actions/stay-prices');
const { addOpeningBalance } = require('@/lib/actions/credit');
const { readAccount } = require('@/lib/domain/folio/account');
const { openBalances } = require('@/lib/domain/folio/balances');
const { backupText } = require('../storage/sample');
const { restoreInto } = require('../support/backups');
const { openDevice } = require('../support/hotel');
const { createDesks } = require('./desks');

let desks, hotel, other, stay, tenant, agency, old, noShow, payment, extra, suite, channelId, guestId;
beforeEach(async () => {
  desks = createDesks();
  hotel = await desks.hotel('a');
  await hotel.setTax(10);
  stay = await hotel.walkIn({ end: '2027-06-14 11:00' });
  ({ guestId } = hotel.stay(stay));
  tenant = await hotel.walkIn({ rateType: 'month', end: '2027-08-09 11:00' });
  agency = await hotel.setPayer(await hotel.walkIn(), 'Sunways');
  old = await hotel.openingBalance(guestId, 3000, '2027-05-01', 'opening_credit');
  noShow = await hotel.reserve({ deposit: 4000 });
  await hotel.cancel(noShow, { status: 'no_show' });
  payment = await hotel.pay(stay, 6000);
  extra = await hotel.charge(stay, 2000);
  await hotel.takeSecurity(stay, 5000);
  suite = await hotel.addRoom({ rateNight: 9000 });
  channelId = await hotel.put('channels', { name: 'Web', commissionPct: 15 });
  other = await desks.joined('b', hotel);
  for (const desk of [hotel, other]) desk.setClock('2027-06-11 12:00');
});
afterEach(() => desks.close());

/** What the screens show of the stays, the money and the rooms. */
function shown({ books, now, report, room }) {
  const { revenue, billed, writtenOff, keptByPayers, commissions, methods } = report('2027-05-01', '2027-06-30');
  const folios = [stay, tenant, agency, old, noShow].map((id) => {
    const { stay, folio, concerns } = readAccount(books, id, now);
    return [{ ...stay, seq: 0 }, { ...folio, lines: 0, upcoming: 0 }, concerns];
  });
  const rooms = books.all('rooms').map(({ id }) => [id, room(id).housekeeping]);
  const totals = [revenue.total, billed, writtenOff, keptByPayers, commissions.total];
  const open = Object.values(openBalances(books, now)).map(({ total }) => total);
  return { folios, totals, methods, open, rooms: Object.fromEntries(rooms) };
}

async function restoredCopy() {
  const copy = await openDevice({ deviceId: 'copy', now: hotel.now });
  await restoreInto(copy, await backupText(hotel.store));
  return copy;
}

async function expectEverywhere(expected) {
  await desks.restart(hotel);
  await desks.sync(hotel, other);
  for (const desk of [hotel, other, await restoredCopy()]) expect(shown(desk)).toEqual(expected);
}

test.each(
  Object.entries({
    'a new price': () => hotel.changePrice(stay, 4000, { afterUnits: 1 }),
    'new dates': () => hotel.changeDates(stay, { end: '2027-06-12 11:00' }),
    'another month': () => hotel.changeDates(tenant, { end: '2027-09-08 11:00' }),
    'a move': () => hotel.moveRoom(stay, suite, { price: 'room' }),
    'a corrected arrival': () => hotel.correctTimes(stay, { arrivedAt: '2027-06-09 20:00', rebill: true }),
    'another guest': () => hotel.do(changeGuest, { stayId: stay, guest: { fullName: 'Rui' } }),
    'a channel': () => hotel.do(changeChannel, { stayId: stay, channelId }),
    'a payer': () => hotel.do(setPayer, { stayId: stay, payer: 'Acme' }),
    'a percentage off the rent': () => hotel.discountRoom(tenant, { percent: 10 }),
    'an amount off the room': () => hotel.discountRoom(stay, { amount: 1001 }),
    'a charge with its own tax': () => hotel.charge(stay, 150, { taxRate: 0 }),
    'a payment for two rooms': () => hotel.pay(stay, 30000, { alsoFolioIds: [tenant] }),
    'a payout less what is kept': () => hotel.pay(agency, 9000, { payerKeepsRest: true }),
    'a refund for a charge': () => hotel.refund(stay, 1100, { purpose: { chargeId: extra } }),
    'a refund for the room': () => hotel.refund(stay, 1100, { purpose: { chargeId: 'room' } }),
    'security taken': () => hotel.takeSecurity(tenant, 60000),
    'security applied and returned': () => hotel.releaseSecurity(stay, { apply: 2000, giveBack: 3000 }),
    'credit used': () => hotel.applyCredit(stay, 3000),
    'a write-off': () => hotel.writeOff(agency, 11000),
    'an opening debt': () =>
      hotel.do(addOpeningBalance, { id: 'new', guestId, kind: 'opening_debt', amount: 7500, day: '2027-03-03' }),
    'a no-show’s fee': () => hotel.settleCancelled(noShow, 2500),
    'a correction': () => hotel.correct(stay, payment, { amount: 600, method: 'card', toFolioId: tenant }),
    'a voided room line': () => hotel.void(stay, hotel.roomLines(stay)[0].id),
  }),
)('%s survives a restart, a sync and a backup, and so does undoing it', async (_, act) => {
  const before = shown(hotel);
  const saved = jest.spyOn(hotel, 'do');
  await act();
  const { undoId } = await saved.mock.results[0].value;
  const after = shown(hotel);
  expect(after).not.toEqual(before);
  await expectEverywhere(after);
  await hotel.undo(undoId);
  await expectEverywhere(before);
});
