const { saveRoom } = require('@/lib/actions/rooms');
const { PlanNeeded } = require('@/lib/domain/plans/plans');
const { sortedRooms } = require('@/lib/domain/rooms/board');
const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

async function addRooms(count) {
  const ids = [];
  while (ids.length < count) {
    hotel.wait({ seconds: 1 });
    ids.push(await hotel.addRoom());
  }
  return ids;
}

const edit = (roomId, fields) => hotel.do(saveRoom, { ...hotel.books.get('rooms', roomId), ...fields });

describe.each([
  ['undo a move', (stay) => hotel.undoMove(stay)],
  ['void a line', (stay) => hotel.void(stay, hotel.folio(stay).lines[0].id)],
  ['change a room', (stay) => edit(hotel.stay(stay).roomId, { rateNight: 1 })],
])('who may %s', (_, attempt) => {
  test('the owner may, until there are staff profiles', async () => {
    const [first, second] = [await hotel.walkIn(), await hotel.walkIn()];
    await attempt(first);
    await hotel.addStaff('manager');
    expect((await hotel.refusal(() => attempt(second))).key).toBe('common.refused.managerOnly');
  });

  test('a manager may, and a clerk or a former manager may not', async () => {
    const stay = await hotel.walkIn();
    const manager = await hotel.addStaff('manager');
    const former = await hotel.put('staff', { name: 'Rui', role: 'manager', pinHash: 'unused', active: false });
    for (const staffId of [await hotel.addStaff('desk'), former]) {
      hotel.staffId = staffId;
      expect((await hotel.refusal(() => attempt(stay))).key).toBe('common.refused.managerOnly');
    }
    hotel.staffId = manager;
    await expect(attempt(stay)).resolves.toBeDefined();
  });
});

test('a clerk can run a whole stay, and each line names them', async () => {
  const roomId = await hotel.addRoom();
  hotel.staffId = await hotel.addStaff('desk');
  const stay = await hotel.walkIn({ roomId, deposit: 2000 });
  await hotel.checkOut(stay, { payment: { amount: 8000, method: 'card' } });
  expect(hotel.folio(stay).lines.map(({ record }) => record.staffId)).toEqual(Array(3).fill(hotel.staffId));
});

describe('rooms on the free plan', () => {
  test('a sixth active room needs a plan, whether new or brought back from the archive', async () => {
    hotel.tier = 'free';
    const [first, second] = await addRooms(5);
    expect(await hotel.refusal(() => hotel.addRoom())).toBeInstanceOf(PlanNeeded);
    await edit(second, { rateNight: 6000 });
    await edit(first, { archived: true });
    await hotel.addRoom();
    expect(await hotel.refusal(() => edit(first, { archived: false }))).toBeInstanceOf(PlanNeeded);
  });

  test('after a plan lapses only the five oldest rooms take bookings, and other stays run to their end', async () => {
    const rooms = await addRooms(7);
    const booked = await hotel.reserve({ roomId: rooms[5] });
    await edit(rooms[6], { name: '1' });
    hotel.tier = 'free';
    const allowed = await hotel.reserve({ roomId: rooms[4] });
    expect(await hotel.refusal(() => hotel.reserve({ roomId: rooms[6] }))).toBeInstanceOf(PlanNeeded);
    expect(await hotel.refusal(() => hotel.moveRoom(allowed, rooms[6]))).toBeInstanceOf(PlanNeeded);
    await hotel.checkIn(booked);
    await hotel.checkOut(booked, { payment: { amount: 10000, method: 'cash' } });
    expect(hotel.account(booked).standing).toBe('settled');
  });
});

test('a booking through a channel needs Business, and keeps that day’s percentage', async () => {
  const roomId = await hotel.addRoom();
  const channelId = await hotel.put('channels', { name: 'Agency', commissionPct: 15 });
  hotel.tier = 'pro';
  expect(await hotel.refusal(() => hotel.reserve({ roomId, channelId }))).toBeInstanceOf(PlanNeeded);
  hotel.tier = 'business';
  expect(hotel.stay(await hotel.reserve({ roomId, channelId })).commissionPct).toBe(15);
});

describe('rooms', () => {
  test.each([
    [' ', 'input.required'],
    [' garden  ROOM ', 'rooms.refused.nameTaken'],
  ])('the name %j is refused', async (name, key) => {
    await hotel.addRoom({ name: 'Garden room' });
    expect(await hotel.refusal(() => hotel.addRoom({ name }))).toMatchObject({ key, details: { field: 'name' } });
  });

  test('a room with a stay to come cannot be archived', async () => {
    const { roomId } = hotel.stay(await hotel.reserve());
    expect((await hotel.refusal(() => edit(roomId, { archived: true }))).key).toBe('rooms.refused.hasStays');
  });

  test('room 2 comes before room 10', async () => {
    for (const name of ['10', 'b1', '2', 'A10', 'A9']) await hotel.addRoom({ name });
    expect(sortedRooms(hotel.books).map(({ name }) => name)).toEqual(['2', '10', 'A9', 'A10', 'b1']);
  });
});

test.each([
  [{ name: ' ' }, 'name'],
  [{ currency: 'XAU' }, 'currency'],
  [{ timeZone: 'Mars/Olympus', now: '2027-06-10T14:00:00Z' }, 'timeZone'],
])('onboarding with %j is refused at the field %s', async (basics, field) => {
  await expect(openHotel(basics)).rejects.toMatchObject({ details: { field } });
});
