const { replaceDocument, saveGuest } = require('@/lib/actions/guests');
const { PlanNeeded } = require('@/lib/domain/plans/plans');
const { openHotel } = require('../support/hotel');

const [FIRST, SECOND] = ['data:image/jpeg;base64,AAAA', 'data:image/jpeg;base64,BBBB'];
const ana = { id: 'ana', fullName: 'Ana Silva' };

let hotel;
const replace = (picture) =>
  replaceDocument(hotel.store, ana.id, picture, (docImageUri) => hotel.do(saveGuest, { ...ana, docImageUri }));
const kept = () => hotel.store.pictures.read(hotel.books.get('guests', ana.id).docImageUri);
const fileCount = async () => (await hotel.disk.list('pictures')).length;

beforeEach(async () => {
  hotel = await openHotel();
  await replace(FIRST);
});

test('a new picture takes the place of the old one', async () => {
  await replace(SECOND);
  await hotel.reopen();
  expect([await kept(), await fileCount()]).toEqual([SECOND, 1]);
});

test('below Business a new picture is refused and leaves no file, while the old one can be kept or removed', async () => {
  hotel.tier = 'pro';
  expect(await hotel.refusal(() => replace(SECOND))).toBeInstanceOf(PlanNeeded);
  await hotel.do(saveGuest, { ...ana, phone: '123' });
  expect(await kept()).toBe(FIRST);
  await replace(undefined);
  expect([hotel.books.get('guests', ana.id).docImageUri, await fileCount()]).toEqual([undefined, 0]);
});

test('desk staff add a first picture and edit the guest, but neither remove nor replace a picture', async () => {
  await replace(undefined);
  await hotel.put('staff', { id: 'mai', name: 'Mai', role: 'desk', pinHash: 'unused', active: true });
  hotel.staffId = 'mai';
  await replace(FIRST);
  await hotel.do(saveGuest, { ...ana, phone: '123' });
  for (const picture of [SECOND, undefined]) {
    expect((await hotel.refusal(() => replace(picture))).key).toBe('common.refused.managerOnly');
  }
  expect([await kept(), await fileCount()]).toEqual([FIRST, 1]);
});
