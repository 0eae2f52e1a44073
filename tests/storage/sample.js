const { createHash } = require('node:crypto');
const { TABLE_NAMES } = require('@/lib/domain/records/tables');
const { prepareBackup } = require('@/lib/storage/backup-write');
const { FOLD_AT } = require('@/lib/storage/recover');

const AT = '2027-03-01T09:00:00.000Z';
const PICTURE = 'data:image/png;base64,iVBORw0KGgo=';

let ids = 0;
const env = { now: () => new Date('2027-03-02T10:00:00.000Z'), newId: () => `id-${++ids}`, shardRows: 3 };

const property = { id: 'inn', name: 'Nhà nghỉ Sông Hàn', currency: 'VND', currencyDigits: 0, timeZone: 'Asia/Bangkok' };
const room = { id: 'room', name: '1', capacity: 2, rateNight: 350000 };
const guest = (id, more) => ({ id, fullName: `Đỗ Thị ${id} 🌸`, ...more });
const stay = (id, guestId, status = 'reserved') => ({
  id,
  roomId: 'room',
  guestId,
  rateType: 'night',
  rate: 350000,
  plannedStart: AT,
  plannedEnd: '2027-03-03T04:00:00.000Z',
  firstNight: '2027-03-01',
  units: 2,
  status,
});
const charge = (id, stayId) => ({ id, stayId, kind: 'extra', qty: 2, unitPrice: 350000, taxRate: 0, date: AT });
const payment = (id, stayId, amount = 100000) => ({ id, stayId, kind: 'payment', method: 'cash', amount, at: AT });

/** A check-in that touches four tables. */
const checkIn = (name) => ({
  put: {
    guests: [guest(`guest-${name}`)],
    stays: [stay(`stay-${name}`, `guest-${name}`)],
    charges: [charge(`charge-${name}`, `stay-${name}`)],
    payments: [payment(`payment-${name}`, `stay-${name}`)],
  },
});
/** A stay that ended long ago and is settled, which the next fold files as history. */
function pastStay(name) {
  const [arrival, departure] = ['2027-01-01T09:00:00.000Z', '2027-01-03T04:00:00.000Z'];
  const { guests, stays, charges, payments } = checkIn(name).put;
  const times = { plannedStart: arrival, plannedEnd: departure, actualIn: arrival, actualOut: departure };
  return {
    put: {
      guests,
      stays: [{ ...stays[0], ...times, firstNight: '2027-01-01', status: 'checked_out' }],
      charges: [{ ...charges[0], kind: 'room', date: arrival }],
      payments: [{ ...payments[0], amount: 700000, at: arrival }],
    },
  };
}
const onboarding = { put: { property: [property], rooms: [room] } };

/** Makes the journal long enough that the next opening folds it. */
const longNote = (id, length = FOLD_AT.onOpening) => ({ put: { guests: [guest(id, { note: 'n'.repeat(length) })] } });

/** Every record as it would be in a backup, by table. */
function recordsOf(books) {
  const plain = (row) => JSON.parse(JSON.stringify({ ...row, seq: undefined }));
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, books.all(table).map(plain)]));
}

/** Of every record, history included, in whatever order. */
const fingerprint = (books) =>
  createHash('md5')
    .update(
      Object.values(recordsOf(books))
        .flatMap((rows) => rows.map((row) => JSON.stringify(row)).sort())
        .join(),
    )
    .digest('hex');
const idsOf = (books, table) => books.all(table).map((row) => row.id);

/** A picked file. A read of more than its head gives at most `most` bytes, so that slices can end anywhere. */
function asFile(content, most = Infinity) {
  const bytes = Buffer.from(content);
  const given = (length) => (length > 1000 ? Math.min(length, most) : length);
  return { size: bytes.length, read: async (start, length) => bytes.subarray(start, start + given(length)) };
}

async function textOf(content) {
  const slices = [];
  for await (const slice of content.slices()) slices.push(slice);
  return Buffer.concat(slices).toString();
}

const backupText = async (store, onProgress) => textOf(await prepareBackup(store, env.now(), onProgress));

module.exports = {
  PICTURE,
  env,
  property,
  guest,
  payment,
  checkIn,
  pastStay,
  onboarding,
  longNote,
  recordsOf,
  fingerprint,
  idsOf,
  asFile,
  textOf,
  backupText,
};
