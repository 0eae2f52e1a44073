const fc = require('fast-check');

const ROOMS = ['a', 'b', 'c'];
const GUESTS = ['ana', 'bao'];

const oneOf = fc.constantFrom;
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const oneIn = (times) => oneOf(...Array(times - 1).fill(false), true);
const index = fc.noBias(fc.nat(59));
const pick = (items, at) => items[at % items.length];
const iso = (ms) => new Date(ms).toISOString();
const plain = (amount) => (amount === undefined ? undefined : Number(amount));

// Amounts are drawn around the limit that applies, since that is where a rule turns.
const amount = fc.record({ share: oneOf(100, 100, 100, 50, 33, 7, 0, 170), plus: oneOf(0, 0, 0, 0, 1, -1, 1995) });
const near = (limit, { share, plus }) => (limit * BigInt(share)) / 100n + BigInt(plus);
const overpayment = oneOf('change', 'credit', 'credit', undefined);
const dates = { startHours: oneOf(0, 0, 1, -2, -20, 22, 70), length: oneOf(2, 3, 1, 4, 2, 0) };

module.exports = { GUESTS, ROOMS, amount, dates, index, iso, maybe, near, oneIn, oneOf, overpayment, pick, plain };
