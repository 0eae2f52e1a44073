const { setHousekeeping } = require('@/lib/actions/rooms');
const { undoMove } = require('@/lib/actions/undo-move');
const { readBoard } = require('@/lib/domain/rooms/board');
const { openHotel } = require('../support/hotel');

let hotel, roomId;
beforeEach(async () => {
  hotel = await openHotel();
  roomId = await hotel.addRoom();
});

/** From one time in June to another, each as '10 14:00', in the first room. */
const june = (start, end) => ({ roomId, start: `2027-06-${start}`, end: `2027-06-${end}` });
const tile = (id = roomId) => readBoard(hotel.books, hotel.now).tiles.find(({ room }) => room.id === id);
const mark = (housekeeping, id = roomId) => hotel.do(setHousekeeping, { roomId: id, housekeeping });

describe('booking', () => {
  test.each([
    ['11 14:00', '13 11:00'],
    ['09 14:00', '10 14:01'],
    ['09 14:00', '20 11:00'],
    ['11 09:00', '11 10:00'],
  ])('%s to %s over a stay from the 10th to the 12th is refused, naming that stay', async (start, end) => {
    const stayId = await hotel.reserve({ roomId });
    expect(await hotel.refusal(() => hotel.reserve({ ...june(start, end), deposit: 1000 }))).toMatchObject({
      key: 'stays.refused.overlap',
      stayId,
      details: { values: { guest: 'Ana Silva' } },
    });
  });

  test('a stay may start as another ends, or take the place of a cancelled one', async () => {
    await hotel.cancel(await hotel.reserve({ roomId }));
    await hotel.reserve({ roomId });
    await hotel.reserve(june('12 11:00', '13 11:00'));
    expect(tile()).toMatchObject({ reservations: { length: 2 }, doubleBooked: false });
  });

  test.each([
    [{ end: '2027-06-10 14:00' }, 'end'],
    [{ end: '2207-06-12 11:00' }, 'end'],
    [{ guest: { fullName: '  ' } }, 'fullName'],
    [{ rateType: 'hour' }, 'rateType'],
  ])('%j is refused at the field %s', async (fields, field) => {
    const nightsOnly = await hotel.addRoom({ rateHour: undefined });
    expect((await hotel.refusal(() => hotel.reserve({ roomId: nightsOnly, ...fields }))).details.field).toBe(field);
  });

  test('a second tap on save books nothing more', async () => {
    const tap = () => hotel.walkIn({ id: 'form', roomId, deposit: 2000 });
    await Promise.all([tap(), tap()]);
    expect(['stays', 'guests', 'payments'].map((table) => hotel.books.count(table))).toEqual([1, 1, 1]);
    expect(hotel.balance('form')).toBe(8000);
  });

  test('a stay cannot be extended into the next reservation', async () => {
    const stay = await hotel.walkIn({ roomId });
    const stayId = await hotel.reserve(june('12 14:00', '13 11:00'));
    expect(await hotel.refusal(() => hotel.changeDates(stay, { end: '2027-06-13 11:00' }))).toMatchObject({ stayId });
  });
});

describe('who is in the room', () => {
  test('the tile follows a stay from vacant to dirty and back', async () => {
    const stay = await hotel.reserve(june('11 14:00', '12 11:00'));
    const states = [tile().state];
    for (const step of [
      () => hotel.setClock('2027-06-11 00:00'),
      () => hotel.checkIn(stay),
      () => hotel.checkOut(stay),
      () => mark('out_of_order'),
      () => mark('clean'),
    ]) {
      await step();
      states.push(tile().state);
    }
    expect(states).toEqual(['vacant', 'reserved', 'occupied', 'dirty', 'out_of_order', 'vacant']);
  });

  test('an overdue guest keeps the room until checked out', async () => {
    const late = await hotel.walkIn({ roomId });
    const next = await hotel.reserve(june('12 14:00', '13 11:00'));
    hotel.setClock('2027-06-12 11:00');
    expect(tile().overdue).toBe(false);
    hotel.setClock('2027-06-12 15:00');
    expect(tile()).toMatchObject({ state: 'occupied', overdue: true, featured: { id: late } });
    expect(await hotel.refusal(() => hotel.checkIn(next))).toMatchObject({ key: 'stays.refused.occupied' });
    await hotel.checkOut(late);
    await hotel.checkIn(next);
    expect(tile()).toMatchObject({ overdue: false, featured: { id: next } });
  });

  test('an early arrival cannot take a night that is reserved, and holds the nights that it takes', async () => {
    const tonight = await hotel.reserve(june('10 18:00', '11 11:00'));
    const early = await hotel.reserve(june('12 14:00', '13 11:00'));
    expect((await hotel.refusal(() => hotel.checkIn(early))).stayId).toBe(tonight);
    await hotel.cancel(tonight);
    await hotel.checkIn(early, { basis: 'used' });
    expect((await hotel.refusal(() => hotel.reserve(june('11 14:00', '12 11:00')))).stayId).toBe(early);
  });

  test('nobody checks in to a room that is out of order', async () => {
    await mark('out_of_order');
    expect((await hotel.refusal(() => hotel.walkIn({ roomId }))).key).toBe('stays.refused.outOfOrder');
  });

  test('a move out of turn is refused, naming the state that the stay is in', async () => {
    const stay = await hotel.reserve({ roomId });
    const keyOf = async (attempt) => (await hotel.refusal(attempt)).key;
    expect(await keyOf(() => hotel.checkOut(stay))).toBe('stays.refused.status.reserved');
    expect(await keyOf(() => hotel.undoMove(stay))).toBe('stays.refused.status.reserved');
    await hotel.checkIn(stay);
    expect(await keyOf(() => hotel.checkIn(stay))).toBe('stays.refused.status.checked_in');
    expect(await keyOf(() => hotel.cancel(stay))).toBe('stays.refused.status.checked_in');
  });

  test('two bookings for one night, as a sync can bring, are flagged', async () => {
    const { id, ...twin } = hotel.stay(await hotel.reserve({ roomId }));
    await hotel.put('stays', twin);
    expect(tile().doubleBooked).toBe(true);
  });

  test('stays whose room is missing are still listed, and only those who are in count as owing in house', async () => {
    for (const stay of [await hotel.walkIn(), await hotel.reserve()]) {
      await hotel.charge(stay, 500);
      await hotel.put('stays', { ...hotel.books.get('stays', stay), roomId: 'set aside' });
    }
    expect(readBoard(hotel.books, hotel.now)).toMatchObject({ roomless: { length: 2 }, dueInHouse: 10500 });
  });
});

describe('moving room', () => {
  test('the folio and the rate go with the guest, and the old room is dirty', async () => {
    const stay = await hotel.walkIn({ roomId, deposit: 2000 });
    const suite = await hotel.addRoom({ rateNight: 9000 });
    await hotel.moveRoom(stay, suite);
    await hotel.changeDates(stay, { end: '2027-06-13 11:00' });
    expect([tile().state, tile(suite).featured.folio.balance]).toEqual(['dirty', 13000]);
  });

  test('a reservation moves without dirtying its room, but not onto another', async () => {
    const [stay, other] = [await hotel.reserve({ roomId }), await hotel.reserve()];
    expect((await hotel.refusal(() => hotel.moveRoom(stay, hotel.stay(other).roomId))).stayId).toBe(other);
    await hotel.moveRoom(stay, await hotel.addRoom());
    expect(tile().state).toBe('vacant');
  });

  test('a reservation that has run out is neither in the way nor a double booking', async () => {
    await hotel.reserve(june('10 14:00', '11 11:00'));
    const stay = await hotel.walkIn();
    hotel.setClock('2027-06-11 15:00');
    await hotel.moveRoom(stay, roomId);
    expect(tile()).toMatchObject({ state: 'occupied', doubleBooked: false });
  });
});

describe('undoing a move', () => {
  test.each([
    ['check-out', (stay) => hotel.checkIn(stay).then(() => hotel.checkOut(stay))],
    ['cancellation', (stay) => hotel.cancel(stay)],
  ])('a %s cannot be undone once the room is let again', async (_, end) => {
    const stay = await hotel.reserve({ roomId });
    await end(stay);
    const next = await hotel.reserve({ roomId });
    expect((await hotel.refusal(() => hotel.undoMove(stay))).stayId).toBe(next);
    await hotel.cancel(next);
    await hotel.addRoom({ id: roomId, archived: true });
    await hotel.undoMove(stay);
    expect(tile().featured.id).toBe(stay);
  });

  test('a second tap does not undo the move before', async () => {
    const stayId = await hotel.walkIn({ roomId });
    await hotel.checkOut(stayId);
    const tap = () => hotel.do(undoMove, { stayId, status: 'checked_out' });
    await tap();
    expect((await hotel.refusal(tap)).key).toBe('stays.refused.status.checked_in');
  });
});
