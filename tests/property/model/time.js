// Instants are milliseconds, days are counted from 1970, and a zone is its fixed offset in milliseconds.
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const MONTH = 30 * DAY;

const dayOf = (at, zone) => Math.floor((at + zone) / DAY);
const clockOn = (day, hour, zone) => day * DAY + hour * HOUR - zone;

/** Before 06:00, it is the night under way. */
const nightOf = (at, zone) => dayOf(at - 6 * HOUR, zone);

/** The time that is billed: `count` hours, nights or months, numbered from `first`. */
function datesOf(rateType, { start, end, firstNight, first = 0 }, zone) {
  const days = dayOf(end, zone) - firstNight;
  const length = { hour: (end - start) / HOUR, night: days, month: days / 30 }[rateType];
  return {
    start,
    end,
    firstNight,
    first,
    count: Math.max(1, Math.ceil(length)),
    midnight: clockOn(firstNight, 0, zone),
  };
}

const unitsOf = ({ first, count }) => Array.from({ length: count }, (_, index) => first + index);

const iso = (at) => new Date(at).toISOString();
const isoDay = (day) => iso(day * DAY).slice(0, 10);

module.exports = { DAY, HOUR, MINUTE, MONTH, clockOn, datesOf, dayOf, iso, isoDay, nightOf, unitsOf };
