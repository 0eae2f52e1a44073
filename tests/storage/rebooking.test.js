const { rebook } = require('@/lib/actions/review');
const { readLostRow } = require('@/lib/domain/folio/lost-row');
const { restoreInto } = require('../support/backups');
const { openHotel } = require('../support/hotel');
const { backupText } = require('./sample');

test('a booking that was damaged in a backup and entered again gets its bill back, night by night', async () => {
  const hotel = await openHotel({ now: '2027-06-10 01:30' });
  const stay = await hotel.walkIn({ start: '2027-06-10 01:30', end: '2027-06-11 11:00', deposit: 2000 });
  await hotel.changeDates(stay, { end: '2027-06-12 11:00' });
  await hotel.changePrice(stay, 4000, { afterUnits: 2 });
  expect(hotel.balance(stay)).toBe(12000);

  await restoreInto(hotel, (await backupText(hotel.store)).replace('"rateType":"night"', '"rateType":"nihgt"'));
  expect(hotel.account(stay)).toMatchObject({ stay: undefined, incomplete: true });
  const { booking } = readLostRow(hotel.books, hotel.books.all('quarantine')[0]);
  expect(booking).toMatchObject({ rate: 5000, rateType: undefined });
  await hotel.do(rebook, { ...booking, rateType: 'night', start: booking.plannedStart, end: booking.plannedEnd });
  expect(hotel.account(stay)).toMatchObject({
    guest: { fullName: 'Ana Silva' },
    stay: { status: 'checked_in', units: 3 },
    folio: { balance: 12000 },
  });
});
