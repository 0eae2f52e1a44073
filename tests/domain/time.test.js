const { defaultStart, endAfter, endAfterMoving, measure } = require('@/lib/domain/stays/periods');
const { fromWallTime, lastOfMonth, periodOfDays, shiftDay, toWallTime } = require('@/lib/domain/time/calendar');
const { isKnownZone } = require('@/lib/domain/time/zone');
const { ZONES, findZone } = require('@/lib/domain/time/zone-list');
const { openHotel } = require('../support/hotel');

const LISBON = 'Europe/Lisbon';
const wall = (text) => ({ day: text.slice(0, 10), time: text.slice(11) });
const period = (start, end, zone) => ({ start: fromWallTime(wall(start), zone), end: fromWallTime(wall(end), zone) });

describe('the property’s clock', () => {
  test.each([
    ['Asia/Kathmandu', '2027-06-10 00:00', '2027-06-09T18:15:00.000Z'],
    ['Pacific/Kiritimati', '2027-01-01 00:00', '2026-12-31T10:00:00.000Z'],
    ['America/St_Johns', '2027-01-10 23:00', '2027-01-11T02:30:00.000Z'],
  ])('in %s, %s is %s', (zone, time, instant) => {
    expect(fromWallTime(wall(time), zone)).toBe(instant);
    expect(toWallTime(instant, zone)).toEqual(wall(time));
  });

  test('a time shown twice is the first, and a skipped one moves forward', () => {
    expect(fromWallTime(wall('2027-10-31 01:30'), LISBON)).toBe('2027-10-31T00:30:00.000Z');
    expect(toWallTime(fromWallTime(wall('2027-03-28 01:30'), LISBON), LISBON).time).toBe('02:30');
  });

  test('a day whose midnight is skipped starts when the day before ends', () => {
    expect(periodOfDays('2027-03-14', '2027-03-14', 'America/Havana')).toEqual({
      start: '2027-03-14T05:00:00.000Z',
      end: '2027-03-15T04:00:00.000Z',
    });
  });

  test('days step over month ends and leap days', () => {
    expect([shiftDay('2027-12-31', 1), lastOfMonth('2028-02-10')]).toEqual(['2028-01-01', '2028-02-29']);
  });

  test('every listed zone can be used, and an old name finds its zone', () => {
    expect(ZONES.filter(({ name }) => !isKnownZone(name))).toEqual([]);
    expect(findZone('Asia/Saigon').name).toBe('Asia/Ho_Chi_Minh');
    expect(isKnownZone('Mars/Olympus')).toBe(false);
  });

  test('money taken at 17:30 UTC on 31 May is June’s in Ho Chi Minh City', async () => {
    const hotel = await openHotel({ timeZone: 'Asia/Ho_Chi_Minh', now: '2027-05-31T17:30:00Z' });
    await hotel.reserve({ deposit: 2000 });
    const taken = (first, last) => hotel.report(first, last).revenue.total;
    expect([taken('2027-05-01', '2027-05-31'), taken('2027-06-01', '2027-06-30')]).toEqual([0, 2000]);
  });
});

describe('the length of a stay', () => {
  test.each([
    ['the clocks go back', '2027-10-30 14:00', '2027-10-31 14:00', { night: 1, hour: 25, month: 1 }],
    ['the clocks go forward', '2027-03-27 14:00', '2027-03-28 14:00', { night: 1, hour: 23, month: 1 }],
    ['it is over in a minute', '2027-06-10 14:00', '2027-06-10 14:01', { night: 1, hour: 1, month: 1 }],
    ['it spans two local midnights', '2027-06-10 23:30', '2027-06-12 00:30', { night: 2, hour: 25, month: 1 }],
    ['30 days gain an hour', '2027-10-10 14:00', '2027-11-09 14:00', { night: 30, hour: 721, month: 1 }],
    ['it is 31 days', '2027-07-01 14:00', '2027-08-01 11:00', { night: 31, hour: 741, month: 2 }],
  ])('when %s', (_, start, end, expected) => {
    const units = (rateType) => measure(rateType, period(start, end, LISBON), LISBON).units;
    expect({ night: units('night'), hour: units('hour'), month: units('month') }).toEqual(expected);
  });

  test('the form suggests 14:00 to 11:00, 30 days for a month, and now for an hourly guest', () => {
    const start = (rateType) => defaultStart(rateType, '2027-06-10', '2027-06-10T22:20:00.000Z', LISBON);
    expect([start('night'), start('hour')]).toEqual([wall('2027-06-10 14:00'), wall('2027-06-10 23:20')]);
    expect(endAfter('night', start('night'), 2, LISBON)).toEqual(wall('2027-06-12 11:00'));
    expect(endAfter('month', start('month'), 1, LISBON)).toEqual(wall('2027-07-10 11:00'));
    expect(endAfter('hour', start('hour'), 2, LISBON)).toEqual(wall('2027-06-11 01:20'));
  });

  test.each([
    ['night', '2027-06-10 14:00', '2027-06-13 11:00', '2027-06-20 14:00', '2027-06-23 11:00'],
    ['night', '2027-06-10 09:00', '2027-06-10 17:00', '2027-06-20 09:00', '2027-06-20 17:00'],
    ['night', '2027-06-10 01:00', '2027-06-10 11:00', '2027-06-10 14:00', '2027-06-11 11:00'],
    ['hour', '2027-06-10 14:00', '2027-06-10 17:00', '2027-06-10 22:00', '2027-06-11 01:00'],
  ])('by the %s, %s to %s moved to %s ends %s', (rateType, start, end, newStart, newEnd) => {
    const was = measure(rateType, period(start, end, LISBON), LISBON);
    expect(endAfterMoving(rateType, was, wall(newStart), LISBON)).toEqual(wall(newEnd));
  });
});
