const { changeDates, moveRoom, reserve } = require('@/lib/actions/bookings');
const { addCharge, addDiscount } = require('@/lib/actions/charges');
const { perform } = require('@/lib/actions/desk');
const { createProperty } = require('@/lib/actions/onboarding');
const { recordPayment, recordRefund } = require('@/lib/actions/payments');
const { saveRoom } = require('@/lib/actions/rooms');
const { cancelStay, checkIn, checkOut, undoMove } = require('@/lib/actions/stay-moves');
const { voidLine } = require('@/lib/actions/voids');
const { readAccount } = require('@/lib/domain/folio/account');
const { TABLE_NAMES } = require('@/lib/domain/records/tables');
const { Refusal } = require('@/lib/domain/refusals/refusal');
const { checkOutTerms } = require('@/lib/domain/folio/check-out');
const { fromWallTime } = require('@/lib/domain/time/calendar');
const { openStore } = require('@/lib/storage/store');
const { createMemoryDisk } = require('../fakes/memory-disk');

/**
 * A property on the real store and actions, with the disk in memory and a clock that stands still.
 * Amounts are minor units. Times are the property's own, as '2027-06-10 14:00', or instants.
 * Assign `tier` or `staffId` to change who acts.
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
    const { now, newId, deviceId, staffId, tier } = this;
    return { now, newId, deviceId, staffId, tier };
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
    this.store = await openStore(this.disk, { now: () => new Date(this.now), newId: this.newId });
  }

  /** Performs any action, as one commit. */
  do(action, input) {
    return perform(this.store, this.actor, action, input);
  }

  /** Writes a row without any rule, for setting a scene. Gives its id. */
  async put(table, row) {
    return (await this.do((desk) => desk.put(table, { id: this.newId(), ...row }))).id;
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

  account = (folioId) => readAccount(this.books, folioId);

  folio = (folioId) => this.account(folioId).folio;

  balance = (folioId) => this.folio(folioId).balance;

  stay = (stayId) => this.books.get('stays', stayId);

  checkOutTerms = (stayId) => checkOutTerms(this.books, this.stay(stayId), this.now);

  setTax = (defaultRate, { included = false } = {}) =>
    this.put('taxSettings', { id: 'tax', defaultRate, pricesIncludeTax: included, label: 'Tax' });

  addStaff = (role, name = role) => this.put('staff', { name, role, pinHash: 'unused', active: true });

  /** Gives the room's id. By default it costs 10.00 an hour, 50.00 a night and 600.00 a month. */
  async addRoom(fields) {
    const name = String(101 + this.books.count('rooms'));
    const room = { id: this.newId(), name, type: '', capacity: 2, rateHour: 1000, rateNight: 5000, rateMonth: 60000 };
    return (await this.do(saveRoom, { ...room, ...fields })).id;
  }

  /** Gives the stay's id. By default it is two nights from 10 June 2027, for a new guest in a new room. */
  async reserve({ start = '2027-06-10 14:00', end = '2027-06-12 11:00', deposit, room, ...fields } = {}) {
    const { account } = await this.do(reserve, {
      id: this.newId(),
      guest: { fullName: 'Ana Silva' },
      rateType: 'night',
      ...fields,
      roomId: fields.roomId ?? (await this.addRoom(room)),
      start: this.at(start),
      end: this.at(end),
      deposit: deposit === undefined ? undefined : { amount: deposit, method: 'cash' },
    });
    return account.id;
  }

  walkIn = (fields) => this.reserve({ ...fields, checkInNow: true });

  checkIn = (stayId) => this.do(checkIn, { stayId });

  /** Answers the prompt with the balance that it shows. */
  checkOut(stayId, choices = {}) {
    const shownBalance = this.checkOutTerms(stayId)[choices.basis ?? 'booked'].account.folio.balance;
    return this.do(checkOut, { stayId, shownBalance, ...choices });
  }

  /** `keep` is the fee. Left out, what becomes of the money is decided later. */
  cancel = (stayId, { status = 'cancelled', keep } = {}) =>
    this.do(cancelStay, { stayId, status, settle: keep === undefined ? undefined : { keep, method: 'cash' } });

  undoMove = (stayId) => this.do(undoMove, { stayId, status: this.stay(stayId).status });

  moveRoom = (stayId, roomId) => this.do(moveRoom, { stayId, roomId });

  changeDates(stayId, dates) {
    const { start = this.stay(stayId).plannedStart, end = this.stay(stayId).plannedEnd } = dates;
    return this.do(changeDates, { stayId, start: this.at(start), end: this.at(end) });
  }

  async post(action, folioId, input) {
    return (await this.do(action, { id: this.newId(), folioId, ...input })).lineId;
  }

  // Each of these four gives the id of the line that it posts.
  charge = (folioId, unitPrice, fields) =>
    this.post(addCharge, folioId, { kind: 'extra', description: 'Breakfast', qty: 1, unitPrice, ...fields });

  discount = (folioId, chargeId, saving, fields) => this.post(addDiscount, folioId, { chargeId, saving, ...fields });

  pay = (folioId, amount, fields) => this.post(recordPayment, folioId, { amount, method: 'cash', ...fields });

  refund = (folioId, amount, fields) => this.post(recordRefund, folioId, { amount, method: 'cash', ...fields });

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
