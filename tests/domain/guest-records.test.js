const { setFieldRequired } = require('@/lib/actions/declarations');
const { mergeGuests, saveGuest } = require('@/lib/actions/guests');
const { changeParty } = require('@/lib/actions/stay-details');
const { readGuest } = require('@/lib/domain/books/guests');
const { buildDeclaration } = require('@/lib/domain/declarations/declarations');
const { guestAccounts, guestBalance } = require('@/lib/domain/guests/balance');
const { guestsLike, searchGuests } = require('@/lib/domain/guests/search');
const { openHotel } = require('../support/hotel');
const { createDesks, sharedBooks } = require('../sync/desks');

const namesOf = (guests) => guests.map(({ fullName }) => fullName);

describe('on one desk', () => {
  let hotel;
  const add = (id, fields) => hotel.do(saveGuest, { id, fullName: id, ...fields });
  const declared = (first, last = first) => buildDeclaration(hotel.books, { first, last }, hotel.now);
  beforeEach(async () => {
    hotel = await openHotel();
  });

  test.each([
    ['+84 91 555 0000', '0915550000', true],
    ['0915550000', '+84 91 555 0000', true],
    ['091 555 0000', '0084 (0)91-555-0000', true],
    ['0915550000', '๐๙๑๕๕๕๐๐๐๐', true],
    ['+84 91 555 0000', '+34 91 555 0000', false],
    ['+84 91 555 0000', '0915550001', false],
  ])('a guest saved with %s, sought by %s: %s', async (phone, typed, isSame) => {
    await add('Lan', { phone });
    const expected = isSame ? ['Lan'] : [];
    expect(namesOf(searchGuests(hotel.books, typed).guests)).toEqual(expected);
    expect(namesOf(guestsLike(hotel.books, { fullName: 'Mai', phone: typed }))).toEqual(expected);
  });

  test('the start of a number finds it in either form, but is not taken for the same guest', async () => {
    await add('Lan', { phone: '+84 91 555 0000' });
    await add('Mai', { phone: '091 555 1111' });
    for (const typed of ['091555', '+8491555'])
      expect(namesOf(searchGuests(hotel.books, typed).guests)).toEqual(['Lan', 'Mai']);
    expect(guestsLike(hotel.books, { fullName: '091555' })).toEqual([]);
  });

  test('the guest with the very name comes first, and is the only one like it', async () => {
    for (const name of ['Ann Lee', 'Lée', 'Leeroy']) await add(name);
    expect(namesOf(searchGuests(hotel.books, 'lee ').guests)).toEqual(['Lée', 'Ann Lee', 'Leeroy']);
    expect(namesOf(guestsLike(hotel.books, { fullName: 'LEE' }))).toEqual(['Lée']);
  });

  test.each(['0915550000', '+84 91 555 0000', 'Lan 091.555.0000'])('%s is never saved as a name', async (fullName) => {
    const booking = { roomId: await hotel.addRoom(), guest: { fullName } };
    expect((await hotel.refusal(() => hotel.reserve(booking))).key).toBe('guests.refused.phoneAsName');
  });

  test('a birth in the future is questioned once', async () => {
    const question = await hotel.refusal(() => add('Lan', { birthDate: '2085-01-02' }));
    expect(question).toMatchObject({ name: 'Question', details: { field: 'birthDate', values: { year: '2085' } } });
    hotel.confirmed = [question.key];
    await add('Lan', { birthDate: '2085-01-02' });
    hotel.confirmed = [];
    expect(await add('Lan', { phone: '1' })).toMatchObject({ birthDate: '2085-01-02', phone: '1' });
  });

  test('what is typed for a known guest fills their record, and leaves their name and the rest', async () => {
    await add('Lan', { phone: '0915550000', nationality: 'VN' });
    await hotel.walkIn({ guest: { id: 'Lan', fullName: 'la', idNumber: 'C1', nationality: '', phone: undefined } });
    expect(hotel.books.all('guests')).toMatchObject([
      { fullName: 'Lan', phone: '0915550000', nationality: 'VN', idNumber: 'C1' },
    ]);
  });

  test('each guest of a stay is declared in a row of their own, in each room that they had', async () => {
    await hotel.do(setFieldRequired, { field: 'idNumber', required: true });
    const stayId = await hotel.walkIn({ adults: 2, guest: { fullName: 'Ana', idNumber: 'P1' } });
    expect(declared('2027-06-10').unnamed).toEqual([stayId]);
    await hotel.do(changeParty, { stayId, adults: 1, companions: [{ fullName: 'Rui' }] });
    hotel.setClock('2027-06-11 12:00');
    await hotel.moveRoom(stayId, await hotel.addRoom());

    const { rows, gaps, unnamed, stayCount } = declared('2027-06-10', '2027-06-11');
    expect(rows.map(({ guest, roomId }) => `${guest.fullName} ${hotel.room(roomId).name}`)).toEqual([
      'Ana 101',
      'Rui 101',
      'Ana 102',
      'Rui 102',
    ]);
    expect(gaps).toMatchObject([{ guest: { fullName: 'Rui' }, missing: ['idNumber'] }]);
    expect([unnamed, stayCount, hotel.stay(stayId).adults]).toEqual([[], 1, 2]);
    const herself = () =>
      hotel.do(changeParty, { stayId, adults: 2, companions: [{ id: hotel.stay(stayId).guestId }] });
    expect((await hotel.refusal(herself)).key).toBe('stays.refused.ownCompanion');
  });

  test('an overdue guest is declared as still there, not as gone before the range', async () => {
    await hotel.walkIn();
    hotel.setClock('2027-07-02 09:00');
    expect(declared('2027-07-01', '2027-07-31').rows).toMatchObject([{ end: hotel.at('2027-07-02 09:00') }]);
  });

  test.each([
    [{ adults: 9 }, 'stays.question.crowded'],
    [{ start: '2072-06-10 14:00', end: '2072-06-12 11:00' }, 'stays.question.farStart'],
    [{ end: '2029-06-12 11:00' }, 'stays.question.farEnd'],
  ])('a booking with %j is questioned, and saved once confirmed', async (fields, key) => {
    const booking = { ...fields, roomId: await hotel.addRoom() };
    expect(await hotel.refusal(() => hotel.reserve(booking))).toMatchObject({ name: 'Question', key });
    hotel.confirmed = [key];
    expect(hotel.stay(await hotel.reserve(booking)).status).toBe('reserved');
  });
});

describe('merging two guests', () => {
  let desks, a, b;
  const merge = (hotel, keptId, otherId) => hotel.do(mergeGuests, { keptId, otherId });
  beforeEach(async () => {
    desks = createDesks();
    a = await desks.hotel('a');
    await a.do(saveGuest, { id: 'lan', fullName: 'Lan', phone: '0915550000', note: 'Quiet room' });
    await a.do(saveGuest, {
      id: 'twin',
      fullName: 'Lan Do',
      idType: 'passport',
      idNumber: 'C1',
      phone: '1',
      note: 'Vegan',
    });
    await a.walkIn({ guest: { id: 'lan' } });
    await a.openingBalance('twin', 7500, '2027-03-03');
    b = await desks.joined('b', a);
    a.wait({ minutes: 1 });
    b.wait({ minutes: 2 });
  });
  afterEach(() => desks.close());

  async function expectOneGuestOwing(amount, folioCount) {
    await desks.sync(a, b);
    expect(sharedBooks(a)).toEqual(sharedBooks(b));
    for (const { books, now } of [a, b]) {
      expect(searchGuests(books, '').guests.map(({ id }) => id)).toEqual(['lan']);
      expect(guestBalance(books, 'lan', now).due).toBe(amount);
      expect(guestAccounts(books, 'lan', now).map(({ guest }) => guest.id)).toEqual(Array(folioCount).fill('lan'));
    }
  }

  test('joins their folios and details, also what another desk books and edits meanwhile', async () => {
    await merge(a, 'lan', 'twin');
    await b.walkIn({ guest: { id: 'twin', nationality: 'VN' }, room: { name: '9' } });
    await expectOneGuestOwing(10000 + 7500 + 10000, 3);
    expect(readGuest(b.books, 'twin')).toMatchObject({
      ...{ id: 'lan', fullName: 'Lan', phone: '0915550000' },
      ...{ idType: 'passport', idNumber: 'C1', note: 'Quiet room\nVegan' },
    });
  });

  test('leaves one guest where two desks each kept the other', async () => {
    await merge(a, 'lan', 'twin');
    await merge(b, 'twin', 'lan');
    await expectOneGuestOwing(17500, 2);
    expect((await a.refusal(() => merge(a, 'twin', 'lan'))).key).toBe('guests.refused.sameGuest');
  });

  test('is a manager’s', async () => {
    await a.addStaff('manager');
    a.staffId = await a.addStaff('desk');
    expect((await a.refusal(() => merge(a, 'lan', 'twin'))).key).toBe('common.refused.managerOnly');
  });
});
