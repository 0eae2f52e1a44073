const { rentBike, returnBike } = require('@/lib/actions/bikes');
const { reserve } = require('@/lib/actions/bookings');
const { saveBusiness } = require('@/lib/actions/business');
const { cancelStay, settleCancelled } = require('@/lib/actions/cancelling');
const { addCharge, addDiscount } = require('@/lib/actions/charges');
const { checkIn, checkInTerms } = require('@/lib/actions/check-in');
const { checkOut } = require('@/lib/actions/check-out');
const { checkOutTerms } = require('@/lib/actions/check-out-terms');
const { correctLine } = require('@/lib/actions/corrections');
const { addOpeningBalance, applyCredit, writeOff } = require('@/lib/actions/credit');
const { perform, rehearse } = require('@/lib/actions/desk');
const { createProperty } = require('@/lib/actions/onboarding');
const { recordPayment } = require('@/lib/actions/payments');
const { recordRefund } = require('@/lib/actions/refunds');
const { saveRoom } = require('@/lib/actions/rooms');
const { releaseSecurity, takeSecurity } = require('@/lib/actions/security');
const { changeDates, correctTimes } = require('@/lib/actions/stay-dates');
const { moveRoom } = require('@/lib/actions/stay-details');
const { changePrice, setPayer } = require('@/lib/actions/stay-prices');
const { undoEntry } = require('@/lib/actions/undo');
const { undoMove } = require('@/lib/actions/undo-move');
const { restoreLine, voidLine } = require('@/lib/actions/voids');
const { propertyOf } = require('@/lib/domain/books/property');
const { readRoom } = require('@/lib/domain/books/rooms');
const { expectedTotal, readAccount } = require('@/lib/domain/folio/account');
const { WHOLE_ROOM } = require('@/lib/domain/folio/discounts');
const { TABLE_NAMES } = require('@/lib/domain/records/tables');
const { Refusal } = require('@/lib/domain/refusals/refusal');
const { buildReport } = require('@/lib/domain/reports/report');
const { readStay, stayHistories } = require('@/lib/domain/stays/history');
const { payerFolioOf } = require('@/lib/domain/stays/room-price');
const { fromWallTime } = require('@/lib/domain/time/calendar');
const { openStore } = require('@/lib/storage/store');
const { createMemoryDisk } = require('../fakes/memory-disk');

/**
 * A property on the real store and actions, with the disk in memory and a clock that stands still.
 * Amounts are minor units. Times are the property's own, as '2027-06-10 14:00', or instants.
 * Assign `tier`, `staffId` or `approvedBy` to change who acts, and `confirmed` to answer questions.
 */
class Hotel {
  staffId = undefined;
  ids = 0;

  constructor({ disk, deviceId, tier, timeZone, now }) {
    Object.assign(this, { disk, deviceId, tier, timeZone });
    this.setClock(now);
  }

  newId = () => `${this.deviceId}-${String(++this.ids).padStart(5, '0')}`;

  get books() {
    return this.store.books;
  }

  get actor() {
    const { now, newId, deviceId, staffId, approvedBy, confirmed, tier } = this;
    return { now, newId, deviceId, staffId, approvedBy, confirmed, tier };
  }

  at(time) {
    return time.endsWith('Z')
      ? new Date(time).toISOString()
      : fromWallTime({ day: time.slice(0, 10), time: time.slice(11) }, this.timeZone);
  }

  setClock(time) {
    this.now = this.at(time);
  }

  wait({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
    const ms = (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
    this.now = new Date(Date.parse(this.now) + ms).toISOString();
  }

  /** Opens the store from the disk, as a restart does. */
  async reopen() {
    this.store = await openStore(this.disk, {
      now: () => new Date(this.now),
      newId: this.newId,
      shardRows: this.shardRows,
    });
  }

  /** Performs any action, as one commit. */
  do(action, input) {
    return perform(this.store, this.actor, action, input);
  }

  /** Writes a row without any rule, for setting a scene. Gives its id. */
  async put(table, row) {
    const id = this.newId();
    return (await this.do((desk) => desk.put(table, { id, ...row }))).id;
  }

  /** Every row, by table. */
  snapshot() {
    return Object.fromEntries(TABLE_NAMES.map((table) => [table, this.books.all(table)]));
  }

  /** Gives the Refusal that `attempt` ends in. Throws if it is accepted, or if it changes anything. */
  async refusal(attempt) {
    const written = () => JSON.stringify([this.snapshot(), [...this.disk.files]]);
    const before = written();
    const error = await attempt().then(
      () => new Error('Expected a refusal, but the action was accepted'),
      (thrown) => thrown,
    );
    if (!(error instanceof Refusal)) throw error;
    if (written() !== before) throw new Error(`Refused with ${error.key}, but something was changed`);
    return error;
  }

  account = (folioId) => readAccount(this.books, folioId, this.now);

  folio = (folioId) => this.account(folioId).folio;

  balance = (folioId) => this.folio(folioId).balance;

  /** What the folio will come to, with the time and the months that are not billed yet. */
  total = (folioId) => expectedTotal(this.books, this.account(folioId));

  roomLines = (folioId) => this.folio(folioId).lines.filter(({ type }) => type === 'room');

  stay = (stayId) => readStay(this.books, stayId);

  room = (roomId) => readRoom(this.books, roomId);

  report = (first, last = first) => buildReport(this.books, { first, last }, this.now);

  checkInTerms = (stayId, fields) => rehearse(this.books, this.actor, checkInTerms, { stayId, ...fields }).result;

  checkOutTerms = (stayId, fields) => rehearse(this.books, this.actor, checkOutTerms, { stayId, ...fields }).result;

  setTax = (defaultRate, { included = false } = {}) =>
    this.put('taxSettings', { id: 'tax', defaultRate, pricesIncludeTax: included, label: 'Tax' });

  async setZone(timeZone) {
    await this.do(saveBusiness, { ...propertyOf(this.books), timeZone });
    this.timeZone = timeZone;
  }

  addStaff = (role, name = role) => this.put('staff', { name, role, pinHash: 'unused', active: true });

  /** Gives the room's id. By default it costs 10.00 an hour, 50.00 a night and 600.00 a month. */
  async addRoom(fields) {
    const name = String(101 + this.books.count('rooms'));
    const room = { id: this.newId(), name, type: '', capacity: 2, rateHour: 1000, rateNight: 5000, rateMonth: 60000 };
    return (await this.do(saveRoom, { ...room, ...fields })).id;
  }

  /** Gives the stay's id. By default it is two nights from 10 June 2027, for a new guest in a new room. */
  async reserve({ start = '2027-06-10 14:00', end = '2027-06-12 11:00', deposit, depositDay, room, ...fields } = {}) {
    const { account } = await this.do(reserve, {
      id: this.newId(),
      guest: { fullName: 'Ana Silva' },
      rateType: 'night',
      ...fields,
      roomId: fields.roomId ?? (await this.addRoom(room)),
      start: this.at(start),
      end: this.at(end),
      deposit: deposit === undefined ? undefined : { amount: deposit, method: 'cash', day: depositDay },
    });
    return account.id;
  }

  walkIn = (fields) => this.reserve({ ...fields, checkInNow: true });

  checkIn = (stayId, choices) => this.do(checkIn, { stayId, ...choices });

  /** Answers the prompt with the balance that it shows. */
  async checkOut(stayId, choices = {}) {
    const shownBalance = this.checkOutTerms(stayId, choices)[choices.basis ?? 'booked'].account.folio.balance;
    return this.do(checkOut, { stayId, shownBalance, ...choices });
  }

  /** `keep` is the fee. Left out, what becomes of the money is decided later. */
  cancel = (stayId, { status = 'cancelled', keep } = {}) =>
    this.do(cancelStay, { stayId, status, settle: keep === undefined ? undefined : { keep } });

  undoMove = (stayId) => this.do(undoMove, { stayId, status: this.stay(stayId).status });

  moveRoom = (stayId, roomId, choices) => this.do(moveRoom, { stayId, roomId, price: 'agreed', ...choices });

  changePrice = (stayId, rate, fields) => this.do(changePrice, { stayId, rate, ...fields });

  /** Gives the payer's folio. */
  async setPayer(stayId, payer) {
    await this.do(setPayer, { stayId, payer });
    return payerFolioOf(stayHistories.get(this.books, stayId).terms);
  }

  changeDates(stayId, dates) {
    const { start = this.stay(stayId).plannedStart, end = this.stay(stayId).plannedEnd } = dates;
    return this.do(changeDates, { ...dates, stayId, start: this.at(start), end: this.at(end) });
  }

  correctTimes(stayId, { arrivedAt, leftAt, ...choices }) {
    const times = { arrivedAt: arrivedAt && this.at(arrivedAt), leftAt: leftAt && this.at(leftAt) };
    return this.do(correctTimes, { stayId, ...times, ...choices });
  }

  async post(action, folioId, input) {
    return (await this.do(action, { id: this.newId(), folioId, ...input })).lineId;
  }

  // Each of these gives the id of the line that it posts.
  charge = (folioId, unitPrice, fields) =>
    this.post(addCharge, folioId, { kind: 'extra', description: 'Breakfast', qty: 1, unitPrice, ...fields });

  discount = (folioId, chargeId, saving, fields) => this.post(addDiscount, folioId, { chargeId, saving, ...fields });

  pay = (folioId, amount, fields) => this.post(recordPayment, folioId, { amount, method: 'cash', ...fields });

  discountRoom = (folioId, saving, fields) => this.discount(folioId, WHOLE_ROOM, saving, fields);

  refund = (folioId, amount, fields) => this.post(recordRefund, folioId, { amount, purpose: 'payAgain', ...fields });

  takeSecurity = (folioId, amount, fields) => this.post(takeSecurity, folioId, { amount, method: 'cash', ...fields });

  releaseSecurity = (folioId, fields) => this.post(releaseSecurity, folioId, { apply: 0, giveBack: 0, ...fields });

  applyCredit = (folioId, amount, fields) => this.post(applyCredit, folioId, { amount, ...fields });

  settleCancelled = (folioId, keep) => this.do(settleCancelled, { id: this.newId(), folioId, keep });

  writeOff = (folioId, amount, reason = 'Never paid') => this.post(writeOff, folioId, { amount, reason });

  correct = (folioId, lineId, fields) => this.post(correctLine, folioId, { lineId, reason: 'Mistyped', ...fields });

  /** Gives the folio that holds it. */
  async openingBalance(guestId, amount, day, kind = 'opening_debt') {
    return (await this.do(addOpeningBalance, { id: this.newId(), guestId, kind, amount, day })).account.id;
  }

  /** Gives the rental's id. By default it is a new bike, for a day from now at 7.00. */
  async rentBike(guestId, { deposit, ...fields } = {}) {
    const id = this.newId();
    const bikeId = await this.put('bikes', { plate: id, model: '', dailyRate: 700, status: 'available' });
    const period = { start: this.now, end: new Date(Date.parse(this.now) + 86_400_000).toISOString() };
    const held = deposit && { amount: deposit, method: 'cash' };
    await this.do(rentBike, {
      id,
      bikeId,
      guest: { id: guestId },
      dailyRate: 700,
      ...period,
      deposit: held,
      ...fields,
    });
    return id;
  }

  returnBike = (rentalId, fields) => this.do(returnBike, { rentalId, end: this.now, description: 'Bike', ...fields });

  undo = (undoId) => this.do(undoEntry, { undoId });

  unvoid = (folioId, lineId) => this.do(restoreLine, { folioId, lineId });

  void = (folioId, lineId, reason = 'Wrong amount') => this.do(voidLine, { folioId, lineId, reason });
}

/** A fresh install. */
async function openDevice({
  timeZone = 'UTC',
  tier = 'business',
  now = '2027-06-10 14:00',
  deviceId = 'desk',
  disk = createMemoryDisk(),
}) {
  const hotel = new Hotel({ disk, deviceId, tier, timeZone, now });
  await hotel.reopen();
  return hotel;
}

/** An onboarded property with no rooms and no tax. */
async function openHotel({ name = 'Harbour Inn', currency = 'USD', ...device } = {}) {
  const hotel = await openDevice(device);
  await hotel.do(createProperty, { name, currency, timeZone: hotel.timeZone });
  return hotel;
}

module.exports = { openDevice, openHotel };
