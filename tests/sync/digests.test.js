const { createBooks } = require('@/lib/domain/books/books');
const { digestView } = require('@/lib/domain/sync/digest');
const { createDesks, sharedBooks } = require('./desks');

let desks, a, stay;
beforeEach(async () => {
  desks = createDesks();
  a = await desks.hotel('a');
  stay = await a.walkIn();
  const payment = a.books.get('payments', await a.pay(stay, 1));
  const earlier = (hours) => new Date(Date.parse(a.now) - hours * 3_600_000).toISOString();
  const payments = Array.from({ length: 1999 }, (_, hours) => ({
    ...payment,
    id: a.newId(),
    updatedAt: earlier(hours),
  }));
  await a.store.commit(() => ({ put: { payments } }));
});
afterEach(() => desks.close());

/** As if a fault had made the desk believe that its peer has everything. */
function skipUnsent({ station, store }) {
  station.peers.all()[0].checkpoint.sent = store.seq;
}

test('a digest follows each commit, ignores order and commit numbers, and notices any changed character', async () => {
  a.books.view(digestView);
  await a.put('guests', { ...a.books.all('guests')[0], fullName: 'Renamed' });
  const tables = Object.entries(a.snapshot()).map(([table, rows]) => [
    table,
    rows.map((row) => ({ ...row, seq: 77 })).reverse(),
  ]);
  expect(createBooks(Object.fromEntries(tables)).view(digestView)).toEqual(a.books.view(digestView));

  const names = [...'Nguyễn Văn Bảo'].flatMap((_, at, all) => [...'xyz'].map((char) => all.with(at, char).join('')));
  const sums = names.map((fullName) => createBooks({ guests: [{ id: 'g', fullName }] }).view(digestView).guests);
  expect(new Set(sums).size).toBe(names.length);
});

test('a routine sync walks no table that grows with history', async () => {
  const b = await desks.joined('b', a);
  await desks.sync(a, b);
  for (const hotel of [a, b]) await hotel.pay(stay, 100);
  const reads = [a, b].map(({ books }) => jest.spyOn(books, 'all'));
  await desks.sync(a, b);
  const tables = reads.flatMap(({ mock }) => mock.calls.flat());
  expect(tables.filter((table) => !['property', 'staff', 'quarantine'].includes(table))).toEqual([]);
  expect(b.balance(stay)).toBe(7800);
});

test('rows that the checkpoints missed are found, and written with the rest as one commit', async () => {
  const b = await desks.fresh('b');
  const whole = await desks.bytesOf(() => desks.pair(b, a));
  await a.charge(stay, 700);
  await b.pay(stay, 300);
  [a, b].forEach(skipUnsent);
  await a.pay(stay, 50);
  const shown = [];
  b.store.subscribe(() => shown.push(b.balance(stay)));
  expect(await desks.bytesOf(() => desks.sync(a, b))).toBeLessThan(whole / 5);
  expect(sharedBooks(a)).toEqual(sharedBooks(b));
  expect(shown).toEqual([8350]);
});

test('a row that differs under the same stamp ends the same on both', async () => {
  const b = await desks.joined('b', a);
  const [guest] = b.books.all('guests');
  await b.store.commit(() => ({ put: { guests: [{ ...guest, fullName: 'Ana Silvz' }] } }));
  skipUnsent(b);
  await desks.sync(a, b);
  expect(sharedBooks(a)).toEqual(sharedBooks(b));
});

test('edits that the checkpoints missed are found, whatever days their versions are stamped', async () => {
  const [guest] = a.books.all('guests');
  const old = { ...guest, id: 'old', updatedAt: '1901-01-01T00:00:00.000Z' };
  await a.store.commit(() => ({ put: { guests: [old] } }));
  const b = await desks.joined('b', a);
  expect(b.books.count('guests')).toBe(2);
  for (const desk of [a, b]) desk.wait({ days: 3 });
  await b.put('guests', { ...guest, fullName: 'Missed' });
  skipUnsent(b);
  await b.put('guests', { ...old, fullName: 'Sent' });
  await desks.sync(a, b);
  expect([guest, old].map(({ id }) => a.books.get('guests', id).fullName)).toEqual(['Missed', 'Sent']);
  expect(sharedBooks(a)).toEqual(sharedBooks(b));
});

test('a save made at any point of a repair arrives whole or not at all', async () => {
  const b = await desks.joined('b', a);
  for (let number = 0; number < 18; number++) {
    const roomId = await a.addRoom();
    await a.pay(stay, 1);
    skipUnsent(a);
    let [count, saving] = [0];
    desks.wifi.wire = (bytes) => (count++ === number && (saving = a.walkIn({ roomId, deposit: 4000 })), bytes);
    await desks.sync(a, b);
    const { stay: arrived, folio } = b.account(await saving);
    expect([folio.billed, folio.received]).toEqual(arrived ? [10000, 4000] : [0, 0]);
  }
});

test('a row that one desk set aside is not sought at every sync, and hides no later difference', async () => {
  const b = await desks.joined('b', a);
  b.books.get('payments', await b.pay(stay, 300)).amount = -300;
  await desks.sync(a, b);
  await a.pay(stay, 50);
  expect(await desks.bytesOf(() => desks.sync(a, b))).toBeLessThan(2000);
  const missed = await b.pay(stay, 20);
  skipUnsent(b);
  await desks.sync(a, b);
  expect([a.books.get('payments', missed).amount, a.books.count('quarantine')]).toEqual([20, 1]);
});

test('a bad row among the many of a first sync is set aside, and the rest arrives', async () => {
  a.books.all('payments')[1000].amount = -1;
  const b = await desks.joined('b', a);
  expect(b.books.all('quarantine')).toMatchObject([{ table: 'payments', error: 'invalid: amount', stayId: stay }]);
  expect(b.account(stay)).toMatchObject({ incomplete: true, folio: { balance: 8001 } });
});

describe('a first sync that is cut', () => {
  let b, code, whole;
  beforeEach(async () => {
    whole = await desks.bytesOf(() => desks.joined('c', a));
    b = await desks.fresh('b');
    code = desks.showCode(a);
    let written = 0;
    desks.wifi.wire = (bytes, { socket }) => ((written += bytes.length) > whole * 0.9 && socket.destroy(), bytes);
    expect((await b.refusal(() => desks.pair(b, a, code))).key).toBe('sync.failed.dropped');
    desks.wifi.wire = (bytes) => bytes;
  });

  test('shows nothing, and goes on from there with the same code and what was saved meanwhile', async () => {
    await a.pay(stay, 500);
    const rest = await desks.bytesOf(() => desks.pair(b, a, code));
    expect(sharedBooks(b)).toEqual(sharedBooks(a));
    expect(b.balance(stay)).toBe(7500);
    expect(rest).toBeLessThan(whole / 3);
  });

  test('leaves nothing of books that the other desk has since replaced', async () => {
    await a.store.replace(() => ({ tables: { ...a.snapshot(), payments: [] }, pictures: new Map() }));
    await desks.pair(b, a, code);
    expect(b.balance(stay)).toBe(10000);
  });
});
