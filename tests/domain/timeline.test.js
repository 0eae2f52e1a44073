const { shiftDay } = require('@/lib/domain/time/calendar');
const { readTimeline } = require('@/lib/domain/rooms/timeline');
const { openHotel } = require('../support/hotel');

/** Each room's five days from `first`, with the number of stays on a day and a dash where a bar goes on. */
function picture(hotel, first = '2027-06-09') {
  const days = Array.from({ length: 5 }, (_, index) => shiftDay(first, index));
  return readTimeline(hotel.books, days, hotel.now).map(({ spans }) =>
    spans.map(({ stays, length }) => String(stays.length || '.').padEnd(length, '-')).join(''),
  );
}

test('a stay fills its nights in the property’s zone, and a cancelled one none', async () => {
  const hotel = await openHotel({ timeZone: 'Asia/Ho_Chi_Minh', now: '2027-06-01 09:00' });
  const roomId = await hotel.addRoom();
  await hotel.reserve({ roomId, start: '2027-06-10 01:00' });
  await hotel.reserve({ roomId, start: '2027-06-12 14:00', end: '2027-08-01 11:00' });
  await hotel.cancel(await hotel.reserve());
  expect(picture(hotel)).toEqual(['.1-1-', '.....']);
  expect(picture(hotel, '2027-07-30')).toEqual(['1-...', '.....']);
});

test('hourly stays share their day', async () => {
  const hotel = await openHotel();
  const roomId = await hotel.addRoom();
  await hotel.reserve({ roomId, rateType: 'hour', start: '2027-06-11 08:00', end: '2027-06-11 10:00' });
  await hotel.reserve({ roomId, rateType: 'hour', start: '2027-06-10 22:00', end: '2027-06-11 02:00' });
  await hotel.reserve({ roomId, start: '2027-06-11 14:00', end: '2027-06-13 11:00' });
  expect(picture(hotel)).toEqual(['.121.']);
});

test('an overdue guest fills today, a past stay the nights it took, and undoing puts it back', async () => {
  const hotel = await openHotel();
  const stay = await hotel.walkIn();
  hotel.setClock('2027-06-12 12:00');
  expect(picture(hotel)).toEqual(['.1--.']);
  hotel.setClock('2027-08-02 10:00');
  await hotel.checkOut(stay, { basis: 'booked' });
  expect(['2027-06-09', '2027-07-10', '2027-07-31'].map((day) => picture(hotel, day)[0])).toEqual([
    '.1---',
    '1----',
    '1-...',
  ]);
  await hotel.undoMove(stay);
  expect(picture(hotel, '2027-07-31')).toEqual(['1--..']);
});

test('a stay that ended this morning leaves tonight free', async () => {
  const hotel = await openHotel({ now: '2027-06-10 01:30' });
  const night = await hotel.walkIn({ start: '2027-06-10 01:30', end: '2027-06-10 11:00' });
  hotel.setClock('2027-06-10 07:30');
  const hours = await hotel.walkIn({ rateType: 'hour', start: '2027-06-10 07:30', end: '2027-06-10 09:30' });
  expect(picture(hotel)).toEqual(['1....', '.1...']);
  hotel.setClock('2027-06-10 09:30');
  for (const stay of [night, hours]) await hotel.checkOut(stay);
  expect(picture(hotel)).toEqual(['1....', '.....']);
});

test('an archived room shows only beside its past stays', async () => {
  const hotel = await openHotel();
  const stay = await hotel.walkIn();
  await hotel.checkOut(stay);
  hotel.wait({ days: 1 });
  await hotel.put('rooms', { ...hotel.books.all('rooms')[0], archived: true });
  expect([picture(hotel), picture(hotel, '2027-06-20')]).toEqual([['.1...'], []]);
});
