const { setImmediate: tick } = require('node:timers/promises');
const { issuePairCode, syncWith } = require('@/lib/actions/sync');
const { neighboursOf } = require('@/lib/domain/sync/addresses');
const { listen } = require('@/lib/sync/answer');
const { keepInStep } = require('@/lib/sync/keeper');
const { SYNCED_TABLES } = require('@/lib/domain/records/tables');
const { dropLostCheckpoints } = require('@/lib/sync/peers');
const { createWifi } = require('../fakes/wifi');
const { openDevice, openHotel } = require('../support/hotel');
const { stationOn } = require('../support/station');

/** Hotels on one Wi-Fi. Each gains an `address` and a `station`, answers until `close`, and calls when told. */
function createDesks(wifi = createWifi()) {
  const all = [];
  const stops = new Map();
  const keepers = [];

  async function add(hotel) {
    hotel.address = `127.0.0.${all.push(hotel) + 1}`;
    hotel.station = stationOn(wifi, hotel.address, hotel);
    stops.set(hotel, await listen(hotel.station));
    return hotel;
  }

  async function settle() {
    do await tick();
    while (all.some(({ station }) => station.queue));
  }

  const call = (from, target) => syncWith(from.station, from.actor, target).finally(settle);
  const showCode = (hotel) => (hotel.station.shownCode = issuePairCode(hotel.station, hotel.actor));

  const desks = {
    wifi,
    showCode,
    hotel: async (deviceId, options) => add(await openHotel({ deviceId, ...options })),
    fresh: async (deviceId, options) => add(await openDevice({ deviceId, ...options })),
    pair: (from, to, code = showCode(to)) => call(from, { address: to.address, code }),
    sync: (from, { address, deviceId }) => call(from, { address, deviceId }),
    async joined(deviceId, host, options) {
      const hotel = await desks.fresh(deviceId, options);
      await desks.pair(hotel, host);
      return hotel;
    },
    async restart(hotel) {
      await hotel.reopen();
      hotel.station.store = hotel.store;
      await dropLostCheckpoints(hotel.station);
    },
    /** From now on the desk syncs by itself, and searches the first addresses on loopback for a lost peer. */
    keepInStep(hotel) {
      const neighbours = async () => neighboursOf({ address: hotel.address, subnet: '255.255.255.240' });
      keepers.push(keepInStep(hotel.station, neighbours));
      return keepers.at(-1);
    },
    /** Gives a desk another address, or without one, takes it off the Wi-Fi. */
    async readdress(hotel, address) {
      stops.get(hotel)?.();
      stops.delete(hotel);
      if (!address) return;
      hotel.address = address;
      hotel.station.sockets = stationOn(wifi, address, hotel).sockets;
      stops.set(hotel, await listen(hotel.station));
    },
    /** Cuts the connection at the write with this number, counted from 0 over both sides. */
    cutAtWrite(number) {
      let count = 0;
      wifi.wire = (bytes, { socket }) => {
        if (count++ === number) socket.destroy();
        return bytes;
      };
    },
    /** How many bytes both sides write during a piece of work. */
    async bytesOf(work) {
      let total = 0;
      wifi.wire = (bytes) => ((total += bytes.length), bytes);
      await work();
      return total;
    },
    close() {
      keepers.forEach(({ stop }) => stop());
      stops.forEach((stop) => stop());
    },
  };
  return desks;
}

/** What must be the same on every device after syncing. */
function sharedBooks({ books }) {
  const rowsOf = (table) => books.all(table).map(({ seq: _own, ...row }) => [row.id, row]);
  return Object.fromEntries(SYNCED_TABLES.map((table) => [table, Object.fromEntries(rowsOf(table))]));
}

module.exports = { createDesks, sharedBooks };
