const { needsReview } = require('@/lib/domain/folio/account');
const { readBoard } = require('@/lib/domain/rooms/board');
const { FOLD_AT } = require('@/lib/storage/recover');
const { restoreInto } = require('../support/backups');
const { openHotel } = require('../support/hotel');
const { backupText } = require('./sample');

Object.assign(FOLD_AT, { whenIdle: 1 });

let hotel, stay, other, roomId;

// Two guests owe 110.00 each, and the first has paid it.
beforeEach(async () => {
  hotel = await openHotel();
  await hotel.setTax(10);
  [stay, other] = [await hotel.walkIn(), await hotel.walkIn()];
  await hotel.pay(stay, 11000);
  roomId = hotel.stay(stay).roomId;
  hotel.wait({ hours: 1 });
});

/** Changes a table's first row that matches, wherever the books hold it, and restarts. */
const WAYS = {
  async 'in its table'(table, from, to) {
    await hotel.store.foldIfDue();
    await change(`${table}.json`, (text) => text.replace(from, to));
  },
  'in the journal': (table, from, to) =>
    change('journal.jsonl', (text) => {
      const entry = text.split('\t').find((each) => each.startsWith(`["${table}"`) && each.replace(from, to) !== each);
      return text.replace(entry, entry.replace(from, to));
    }),
};

async function change(name, edit) {
  const [path, text] = [...hotel.disk.files].findLast(([each]) => each.endsWith(`/${name}`));
  hotel.disk.files.set(path, edit(text));
  await hotel.reopen();
}

const stateOf = (id) => readBoard(hotel.books, hotel.now).tiles.find(({ room }) => room.id === id).state;
const forgetSetAside = () =>
  hotel.store.commit((books) => ({ put: {}, remove: { quarantine: books.all('quarantine').map(({ id }) => id) } }));

describe.each(Object.keys(WAYS))('damage %s', (way) => {
  const damage = WAYS[way];

  test.each([
    ['its amount', () => ['"amount":11000', '"amount":17000']],
    ['its stay id', () => [stay, 'nobody']],
    ['its stay id, which now names another stay', () => [stay, other]],
  ])('to a payment in %s marks its own folio, also at check-out, and no other', async (_, edit) => {
    await damage('payments', ...edit());
    expect(hotel.checkOutTerms(stay)).toMatchObject({
      needsNoPrompt: false,
      booked: { account: { incomplete: true } },
    });
    expect([hotel.balance(other), needsReview(hotel.account(other))]).toEqual([11000, false]);
  });

  test('to a payment does not blame its refund on two devices', async () => {
    await hotel.refund(stay, 2000);
    await damage('payments', '"amount":11000', '"amount":#');
    expect(hotel.account(stay)).toMatchObject({ incomplete: true, overRefunded: false });
  });

  test('to a stay, even in its room id, keeps the room from any other guest until it is reviewed', async () => {
    await damage('stays', roomId, 'nowhere');
    expect([stateOf(roomId), hotel.account(stay).incomplete]).toEqual(['occupied', true]);
    expect((await hotel.refusal(() => hotel.walkIn({ roomId }))).key).toBe('data.review.roomInDoubt');
    await forgetSetAside();
    await hotel.walkIn({ roomId });
  });

  test('to a move keeps the room that the guest moved to', async () => {
    const spare = await hotel.addRoom();
    await hotel.moveRoom(stay, spare);
    await damage('stayChanges', spare, 'nowhere');
    expect(stateOf(spare)).toBe('occupied');
    expect((await hotel.refusal(() => hotel.walkIn({ roomId: spare }))).key).toBe('data.review.roomInDoubt');
  });

  test('to a stay that is over leaves its room free', async () => {
    await hotel.checkOut(stay);
    await damage('stays', '"rate":5000', '"rate":5001');
    expect(stateOf(roomId)).toBe('dirty');
  });

  test('to the tax is mended from its spare', async () => {
    await damage('taxSettings', '"defaultRate":10', '"defaultRate":0');
    await hotel.charge(stay, 1000);
    expect(hotel.balance(stay)).toBe(1100);
  });
});

describe('damage in a backup, which has no spares', () => {
  const restoreWith = async (from, to) => restoreInto(hotel, (await backupText(hotel.store)).replace(from, to));

  test('to the tax stops billing until the tax is saved again', async () => {
    await restoreWith('"defaultRate":10', '"defaultRate":#');
    for (const bill of [() => hotel.charge(stay, 1000), () => hotel.changeDates(stay, { end: '2027-06-13 11:00' })]) {
      expect((await hotel.refusal(bill)).key).toBe('data.review.taxLost');
    }
    await hotel.setTax(10);
    await hotel.charge(stay, 1000);
    expect(hotel.balance(stay)).toBe(1100);
  });

  test('to a payment’s stay id marks every folio that it may have been on, and no later one', async () => {
    await restoreWith(/"stayId":"[^"]+"(?=.*"amount":11000)/, '"stayId":#');
    hotel.wait({ minutes: 1 });
    const later = await hotel.walkIn();
    expect([stay, other, later].map((id) => hotel.account(id).incomplete)).toEqual([true, true, false]);
  });

  test('to a stay keeps its room', async () => {
    await restoreWith('"rateType":"night"', '"rateType":"nigh"');
    expect(stateOf(roomId)).toBe('occupied');
  });
});
