const { comingReminders, roomNamesOf } = require('@/lib/domain/rooms/reminders');
const { shiftDay } = require('@/lib/domain/time/calendar');
const { openHotel } = require('../support/hotel');

const coming = ({ books, now }) =>
  comingReminders(books, '09:00', now).map((reminder) => [reminder.at, ...roomNamesOf(books, reminder)]);

test('one reminder a day, on the property’s clock across a clock change, and only for guests who are in', async () => {
  const hotel = await openHotel({ timeZone: 'Europe/Lisbon', now: '2027-10-29 14:00' });
  const start = '2027-10-29 14:00';
  for (const end of ['10-31 11:00', '10-30 00:30', '10-31 12:00']) await hotel.walkIn({ start, end: `2027-${end}` });
  await hotel.walkIn({ start, end: '2027-10-29 16:00', rateType: 'hour' });
  await hotel.reserve({ start, end: '2027-11-02 11:00' });
  expect(coming(hotel)).toEqual([
    ['2027-10-30T08:00:00.000Z', '102'],
    ['2027-10-31T09:00:00.000Z', '101', '103'],
  ]);
});

test('of more than 64 days, the nearest are kept', async () => {
  const hotel = await openHotel();
  for (let days = 70; days > 0; days--) await hotel.walkIn({ end: `${shiftDay('2027-06-10', days)} 11:00` });
  const days = coming(hotel).map(([at]) => at.slice(0, 10));
  expect([days.length, days[0], days.at(-1)]).toEqual([64, '2027-06-11', '2027-08-13']);
});
