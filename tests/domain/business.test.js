const { saveBusiness } = require('@/lib/actions/business');
const { propertyOf } = require('@/lib/domain/books/property');
const { openHotel } = require('../support/hotel');

const save = (hotel, details) => hotel.do(saveBusiness, { ...propertyOf(hotel.books), ...details });

test('stored amounts keep their figures in a currency with other decimals', async () => {
  const hotel = await openHotel();
  const stay = await hotel.reserve({ room: { rateNight: 35000000, rateHour: 4750, rateMonth: undefined } });
  await hotel.put('expenses', { date: '2027-06-10', category: 'Soap', amount: 2000000, note: '' });
  await hotel.put('bikes', { plate: 'A1', model: '', dailyRate: 12000000, status: 'available' });
  const amounts = () => {
    const { rooms, expenses, bikes } = hotel.snapshot();
    const { rateNight, rateHour, rateMonth } = rooms[0];
    return [rateNight, rateHour, rateMonth, hotel.stay(stay).rate, expenses[0].amount, bikes[0].dailyRate];
  };
  await save(hotel, { currency: 'VND' });
  expect(amounts()).toEqual([350000, 48, undefined, 350000, 20000, 120000]);
  await save(hotel, { currency: 'KWD' });
  expect(amounts()).toEqual([350000000, 48000, undefined, 350000000, 20000000, 120000000]);
  expect(propertyOf(hotel.books).currencyDigits).toBe(3);
});

test.each([
  ['a deposit', (hotel) => hotel.reserve({ deposit: 2000 })],
  ['a charge', (hotel) => hotel.walkIn()],
  [
    'an unreadable payment',
    (hotel) => hotel.put('quarantine', { table: 'payments', rawJson: '{', error: '', foundAt: hotel.now }),
  ],
])('%s locks the currency and nothing else', async (_name, record) => {
  const hotel = await openHotel({ tier: 'free' });
  await record(hotel);
  expect((await hotel.refusal(() => save(hotel, { currency: 'VND' }))).details.field).toBe('currency');
  await save(hotel, { address: '1 Quay', timeZone: 'Europe/Lisbon' });
  expect(propertyOf(hotel.books)).toMatchObject({ address: '1 Quay', timeZone: 'Europe/Lisbon', currency: 'USD' });
});

test.each([
  ['a wrong currency is renamed to another with the same digits', 'CHE', 'EUR'],
  ['rupiah that began with two digits keep them', 'IDR', 'IDR'],
  ['a withdrawn currency can stay', 'BGN', 'BGN'],
])('%s, and every amount is as it was', async (_name, before, currency) => {
  const hotel = await openHotel();
  await hotel.put('property', { ...propertyOf(hotel.books), currency: before, currencyDigits: 2 });
  await hotel.pay(await hotel.walkIn(), 2050);
  const records = hotel.snapshot();
  await save(hotel, { currency, address: '1 Quay' });
  expect(propertyOf(hotel.books)).toMatchObject({ currency, currencyDigits: 2, address: '1 Quay' });
  expect({ ...hotel.snapshot(), property: [] }).toEqual({ ...records, property: [] });
});

test('business details need a manager', async () => {
  const hotel = await openHotel();
  hotel.staffId = await hotel.addStaff('desk');
  expect((await hotel.refusal(() => save(hotel, { name: 'Mine' }))).key).toBe('common.refused.managerOnly');
});
