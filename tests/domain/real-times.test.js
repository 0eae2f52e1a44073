const { invoiceLines } = require('@/lib/domain/invoices/lines');
const { setHousekeeping } = require('@/lib/actions/rooms');
const { buildDeclaration } = require('@/lib/domain/declarations/declarations');
const { endAfter, firstNightOf } = require('@/lib/domain/stays/periods');
const { toWallTime } = require('@/lib/domain/time/calendar');
const { openHotel } = require('../support/hotel');

let hotel;
beforeEach(async () => {
  hotel = await openHotel();
});

const june = (day, time = '11:00') => `2027-06-${day} ${time}`;
const booking = (first, last, fields) => hotel.reserve({ start: june(first, '14:00'), end: june(last), ...fields });

/** What check-in asks, as each choice's last day in June and price. */
function asked(stay) {
  const { asks, options } = hotel.checkInTerms(stay);
  return asks && options.map(({ period, roomTotal }) => [Number(period.plannedEnd.slice(8, 10)), roomTotal]);
}

describe('a walk-in at 01:30 on 12 June', () => {
  const start = june(12, '01:30');
  beforeEach(() => hotel.setClock(start));

  test('for one night ends that morning, and the next night is not free', async () => {
    const clock = toWallTime(hotel.now, 'UTC');
    expect(endAfter('night', clock, 1, 'UTC', firstNightOf(clock))).toEqual({ day: '2027-06-12', time: '11:00' });
    const stay = await hotel.walkIn({ start, end: june(12) });
    expect(hotel.balance(stay)).toBe(5000);
    await hotel.changeDates(stay, { end: june(13) });
    expect(hotel.balance(stay)).toBe(10000);
  });

  test.each([
    [false, 10000],
    [true, 5000],
  ])('to the 13th, as an early arrival (%s), is %d, and leaves on time', async (earlyArrival, total) => {
    const stay = await hotel.walkIn({ start, end: june(13), earlyArrival });
    hotel.setClock(june(13, '10:00'));
    expect([hotel.balance(stay), hotel.checkOutTerms(stay).timing]).toEqual([total, undefined]);
  });
});

describe('arriving on another day than booked', () => {
  test('a day late asks 150 or 100, leaving on time asks nothing, and a night more asks about 50', async () => {
    const stay = await booking(16, 19);
    hotel.setClock(june(17, '15:00'));
    expect(asked(stay)).toEqual([
      [19, 15000],
      [19, 10000],
    ]);
    await hotel.checkIn(stay);
    hotel.setClock(june(19));
    expect(hotel.checkOutTerms(stay).timing).toBeUndefined();
    hotel.setClock(june(20));
    expect(hotel.checkOutTerms(stay)).toMatchObject({
      ...{ timing: 'late', suggested: undefined },
      ...{ booked: { roomTotal: 15000 }, used: { roomTotal: 20000 } },
    });
  });

  test.each(['booked', 'used'])('three days early asks, and at the %s price to the 15th is 4 nights', async (basis) => {
    const stay = await booking(14, 16);
    hotel.setClock(june(11, '15:00'));
    expect(asked(stay)).toEqual([
      [13, 10000],
      [16, 25000],
    ]);
    await hotel.checkIn(stay, { basis });
    await hotel.changeDates(stay, { end: june(15) });
    expect(hotel.balance(stay)).toBe(20000);
  });

  test('a reservation that ended last month is asked about, and starts now', async () => {
    const stay = await hotel.reserve({ start: '2027-05-11 14:00', end: '2027-05-13 11:00' });
    expect(asked(stay)).toEqual([[12, 10000]]);
    await hotel.checkIn(stay);
    expect(hotel.stay(stay)).toMatchObject({ plannedStart: hotel.now, plannedEnd: hotel.at(june(12)) });
  });

  test.each([
    [30, false],
    [31, true],
  ])('by the hour, %d minutes late asks: %s', async (minutes, asks) => {
    const stay = await hotel.reserve({ rateType: 'hour', end: june(10, '17:00') });
    hotel.wait({ minutes });
    expect(hotel.checkInTerms(stay).asks).toBe(asks);
  });

  test('undoing the check-in brings the booked dates back', async () => {
    const stay = await booking(14, 16);
    const booked = hotel.stay(stay);
    await hotel.checkIn(stay, { basis: 'used' });
    await hotel.undoMove(stay);
    expect([hotel.stay(stay), hotel.total(stay)]).toEqual([booked, 10000]);
  });
});

describe('entered after it happened', () => {
  test('a guest here since the 24th, whose deposit came on the 2nd, is entered on the 28th', async () => {
    hotel.setClock(june(28));
    const paid = { deposit: 16200, depositDay: '2027-06-02' };
    const stay = await booking(24, 30, { rate: 9000, checkInNow: true, ...paid });
    const received = ['2027-06-02', '2027-06-28'].map((day) => hotel.report(day).revenue.total);
    expect([hotel.balance(stay), received, hotel.report('2027-06-24').billed]).toEqual([37800, [16200, 0], 54000]);
    const { rows } = buildDeclaration(hotel.books, { first: '2027-06-24', last: '2027-06-24' }, hotel.now);
    expect(rows).toMatchObject([{ start: hotel.at(june(24, '14:00')) }]);
    await hotel.pay(stay, 37800);
    hotel.setClock(june(30));
    expect(hotel.checkOutTerms(stay).needsNoPrompt).toBe(true);
  });

  test('a check-out that was forgotten is dated back, and bills no more', async () => {
    const stay = await hotel.walkIn();
    hotel.setClock(june(15));
    const leftAt = hotel.at(june(12, '09:00'));
    await hotel.checkOut(stay, { leftAt });
    expect([hotel.stay(stay).actualOut, hotel.balance(stay)]).toEqual([leftAt, 10000]);
  });

  test('a corrected arrival changes the bill only when the desk says so', async () => {
    const stay = await hotel.walkIn();
    await hotel.correctTimes(stay, { arrivedAt: june('09', '20:00') });
    expect(hotel.balance(stay)).toBe(10000);
    await hotel.correctTimes(stay, { arrivedAt: june('09', '20:00'), rebill: true });
    expect(hotel.balance(stay)).toBe(15000);
  });

  test('a corrected arrival keeps its day’s total when the check-in is undone later', async () => {
    const stay = await hotel.walkIn();
    await hotel.correctTimes(stay, { arrivedAt: june('09', '20:00') });
    hotel.setClock(june(11));
    await hotel.undoMove(stay);
    expect(['09', '10', '11'].map((day) => hotel.report(`2027-06-${day}`).billed)).toEqual([10000, 0, -10000]);
  });

  test.each([
    [{ arrivedAt: june(13) }, 'stays.refused.leftBeforeArrival'],
    [{ leftAt: june(13) }, 'stays.refused.futureTime'],
    [{ arrivedAt: '2025-06-10 14:00' }, 'folio.farDate'],
  ])('%j is refused with %s', async (times, key) => {
    const stay = await hotel.walkIn();
    hotel.setClock(june(12));
    await hotel.checkOut(stay);
    expect((await hotel.refusal(() => hotel.correctTimes(stay, times))).key).toBe(key);
  });
});

describe('undoing a check-out', () => {
  test('of an overdue guest is not refused over the booking that they were already in the way of', async () => {
    const stay = await hotel.walkIn();
    await booking(12, 14, { roomId: hotel.stay(stay).roomId });
    hotel.setClock(june(12, '16:00'));
    await hotel.checkOut(stay);
    await hotel.undoMove(stay);
    expect(hotel.stay(stay).status).toBe('checked_in');
  });

  test('leaves a room dirty that was dirty before', async () => {
    const stay = await hotel.walkIn();
    const { roomId } = hotel.stay(stay);
    await hotel.do(setHousekeeping, { roomId, housekeeping: 'dirty' });
    await hotel.checkOut(stay);
    await hotel.undoMove(stay);
    expect(hotel.room(roomId).housekeeping).toBe('dirty');
  });

  test.each([
    ['at the time used', { basis: 'used' }],
    ['with the rest let go', { basis: 'booked', letGo: {} }],
  ])('of May %s, and making it again in June, leaves May as it was', async (_, choices) => {
    hotel.setClock('2027-05-10 14:00');
    const stay = await hotel.walkIn({ start: '2027-05-10 14:00', end: '2027-05-14 11:00', deposit: 5000 });
    hotel.setClock('2027-05-11 10:00');
    const leftAt = hotel.now;
    await hotel.checkOut(stay, choices);
    hotel.setClock(june(10));
    await hotel.undoMove(stay);
    expect(hotel.balance(stay)).toBe(15000);
    await hotel.checkOut(stay, { ...choices, leftAt });
    expect(hotel.report('2027-05-01', '2027-05-31')).toMatchObject({ billed: 5000, outstanding: { total: 0 } });
    expect([hotel.report('2027-06-01', '2027-06-30').billed, hotel.balance(stay)]).toEqual([0, 0]);
  });

  describe('of May that let an extra of 20 + 10% go', () => {
    let stay, extra, letGo;
    const billed = () => [
      hotel.report('2027-05-01', '2027-05-31').billed,
      hotel.report('2027-06-01', '2027-06-30').billed,
    ];
    beforeEach(async () => {
      hotel.setClock('2027-05-10 14:00');
      stay = await hotel.walkIn({ start: '2027-05-10 14:00', end: '2027-05-12 11:00', room: { rateNight: 0 } });
      extra = await hotel.charge(stay, 2000, { taxRate: 10 });
      hotel.setClock('2027-05-12 10:00');
      await hotel.checkOut(stay, { letGo: {} });
      letGo = hotel.folio(stay).lines.findLast(({ type, kind }) => type === 'charge' && kind === 'discount').id;
      hotel.setClock(june(10));
      await hotel.undoMove(stay);
    });

    test('bills it again in June, and leaves May as it was when it is made again', async () => {
      expect(hotel.folio(stay)).toMatchObject({ balance: 2200, tax: 200 });
      expect(hotel.account(stay).overDiscounted).toBe(false);
      expect(billed()).toEqual([0, 2200]);
      const lines = invoiceLines(hotel.books, hotel.account(stay));
      expect(lines.map(({ qty, unitPrice }) => qty * unitPrice)).toEqual([0, 2000, -2200, 2200]);
      await hotel.checkOut(stay, { basis: 'booked', letGo: {} });
      expect([hotel.balance(stay), ...billed()]).toEqual([0, 0, 0]);
      expect(hotel.report('2027-05-01', '2027-05-31').outstanding.total).toBe(0);
    });

    test('bills nothing twice if the discount or the extra is then voided', async () => {
      await hotel.void(stay, letGo);
      expect(hotel.balance(stay)).toBe(2200);
      await hotel.unvoid(stay, letGo);
      await hotel.void(stay, extra);
      expect(hotel.balance(stay)).toBe(0);
    });
  });
});

test('correcting the time zone changes no bill, and open bookings keep their days and times', async () => {
  const stays = [
    await hotel.walkIn(),
    await booking(20, 23),
    await hotel.walkIn({ rateType: 'month', end: '2027-08-09 11:00' }),
    await hotel.reserve({ rateType: 'hour', start: june(11, '22:00'), end: june(12, '01:00') }),
  ];
  const shown = () =>
    stays.map((id) => {
      const { plannedStart, plannedEnd } = hotel.stay(id);
      return [
        hotel.balance(id),
        hotel.total(id),
        ...[plannedStart, plannedEnd].map((at) => toWallTime(at, hotel.timeZone)),
      ];
    });
  const before = shown();
  for (const zone of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
    await hotel.setZone(zone);
    expect(shown()).toEqual(before);
  }
});
