const { setImmediate: tick } = require('node:timers/promises');
const { issuePairCode, syncWith } = require('@/lib/actions/sync');
const { listen } = require('@/lib/sync/answer');
const { SYNCED_TABLES } = require('@/lib/sync/outgoing');
const { dropLostCheckpoints } = require('@/lib/sync/peers');
const { createWifi } = require('../fakes/wifi');
const { openDevice, openHotel } = require('../support/hotel');
const { stationOn } = require('../support/station');

/** Hotels on one Wi-Fi. Each gains an `address` and a `station`, and answers until `close`. */
function createDesks(wifi = createWifi()) {
  const all = [];
  const stops = [];

  async function add(hotel) {
    hotel.address = `127.0.0.${all.push(hotel) + 1}`;
    hotel.station = stationOn(wifi, hotel.address, hotel);
    stops.push(await listen(hotel.station));
    return hotel;
  }

  async function settle() {
    do await tick();
    while (all.some(({ station }) => station.isBusy));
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
    /** Cuts the connection at the write with this number, counted from 0 over both sides. */
    cutAtWrite(number) {
      let count = 0;
      wifi.wire = (bytes, { socket }) => {
        if (count++ === number) socket.destroy();
        return bytes;
      };
    },
    close: () => stops.forEach((stop) => stop()),
  };
  return desks;
}

/** What must be the same on every device after syncing. */
function sharedBooks({ books }) {
  const rowsOf = (table) => books.all(table).map(({ seq: _own, ...row }) => [row.id, row]);
  return Object.fromEntries(SYNCED_TABLES.map((table) => [table, Object.fromEntries(rowsOf(table))]));
}

module.exports = { createDesks, sharedBooks };
