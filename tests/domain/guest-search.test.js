const { saveGuest } = require('@/lib/actions/guests');
const { searchGuests } = require('@/lib/domain/guests/search');
const { openHotel } = require('../support/hotel');

const [LAN, JOSE, SEAN] = ['Đỗ Thị Lan', 'José Pérez-Núñez', 'Seán O’Brien'];

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
  await hotel.do(saveGuest, { id: 'sean', fullName: SEAN, idNumber: 'PA 123-456' });
  await hotel.do(saveGuest, { id: 'lan', fullName: LAN, phone: '0912345678' });
  await hotel.do(saveGuest, { id: 'jose', fullName: JOSE, phone: '+34 600 11 22 33' });
});

const found = (query) => searchGuests(hotel.books, query).guests.map(({ fullName }) => fullName);

test.each([
  ['', [LAN, JOSE, SEAN]],
  ['do thi', [LAN]],
  ['LAN đỗ', [LAN]],
  ['Đỗ'.normalize('NFD'), [LAN]],
  ['  nunez ', [JOSE]],
  ['perez-nunez', [JOSE]],
  ["o'brien", [SEAN]],
  ['pa123456', [SEAN]],
  ['(091) 234-5678', [LAN]],
  ['+34600112233', [JOSE]],
  ['lan perez', []],
])('%j finds %j', (query, names) => {
  expect(found(query)).toEqual(names);
});

test('a renamed guest is found by the new name only, in its place, and keeps their other details', async () => {
  expect(found('brien')).toEqual([SEAN]);
  await hotel.do(saveGuest, { id: 'sean', fullName: 'Aidan Byrne' });
  expect([found('brien'), found('PA 123'), found('')[0]]).toEqual([[], ['Aidan Byrne'], 'Aidan Byrne']);
});
