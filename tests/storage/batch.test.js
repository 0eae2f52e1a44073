const { readFileSync } = require('node:fs');
const path = require('node:path');
const { forBatch } = require('@/lib/domain/records/batch');
const { instant } = require('@/lib/domain/records/fields');
const { FORMAT, schemasOf } = require('@/lib/storage/migrations/formats');
const { checkRow } = require('@/lib/storage/salvage');

const WRONG = [undefined, null, -1, 0.5, 1e18, '', 'text', '2027-02-30T00:00:00.000Z', true, [], {}];

/** The row, and the row with each wrong value in each field, however deep. */
function variantsOf(value) {
  if (typeof value !== 'object' || value === null) return [value];
  const withField = (key, other) => Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: other });
  const changed = Object.keys(value).flatMap((key) =>
    [...WRONG, ...variantsOf(value[key]).slice(1)].map((other) => withField(key, other)),
  );
  return [value, ...changed];
}

test.each([1, FORMAT])(
  'a batch of format %d is read exactly as single rows are, down to the order of fields',
  (format) => {
    const { tables } = JSON.parse(
      readFileSync(path.join(__dirname, `../fixtures/format-${format}/hotel.backup`), 'utf8'),
    );
    for (const [table, rows] of Object.entries(tables)) {
      const shapes = new Map(rows.map((row) => [`${row.kind} ${Object.keys(row)}`, row]));
      const candidates = JSON.parse(JSON.stringify([...shapes.values()].flatMap(variantsOf)));
      const readWith = (schema) => {
        const damage = [];
        const read = candidates.map((candidate) => JSON.stringify(checkRow(table, candidate, damage, schema)));
        return JSON.stringify([read, damage]);
      };
      const schema = schemasOf(format)[table];
      expect(forBatch(schema, Infinity)).not.toBe(schema);
      expect(readWith(forBatch(schema, Infinity))).toBe(readWith(schema));
    }
  },
);

test.each([
  ['2027-03-05T18:00:00.120Z', '2027-03-05T18:00:00.120Z'],
  ['2027-03-05T18:00:00Z', '2027-03-05T18:00:00.000Z'],
  ['2027-03-05T18:00:00.1209Z', '2027-03-05T18:00:00.120Z'],
  ['2027-03-05T18:00:00.120+07:00', '2027-03-05T11:00:00.120Z'],
  ['2027-02-29T18:00:00.000Z', undefined],
  ['2027-03-05T24:00:00.000Z', undefined],
])('the instant %s is read as %s', (text, normal) => expect(instant.safeParse(text).data).toBe(normal));
