const { randomBytes, randomUUID } = require('node:crypto');
const { tcpOver } = require('@/lib/device/tcp');

/** A store on a fake Wi-Fi, with its peers and secrets in memory. Assign `shownCode` to show a pair code. */
function stationOn(wifi, address, { deviceId, store }) {
  const keychain = new Map();
  let peers = [];
  const station = {
    deviceId,
    store,
    keychain,
    name: `Phone ${deviceId}`,
    env: { now: () => new Date(), newId: randomUUID, randomBytes: (length) => new Uint8Array(randomBytes(length)) },
    sockets: { ...tcpOver(() => wifi.netAt(address)), searchPace: { atOnce: 2, timeoutMs: 1000 } },
    secrets: {
      get: async (name) => keychain.get(name),
      set: async (name, value) => void keychain.set(name, value),
      remove: async (name) => void keychain.delete(name),
    },
    peers: { all: () => peers, save: async (saved) => void (peers = saved) },
    pairCode: { current: () => station.shownCode, spend: () => (station.shownCode = undefined) },
    patienceMs: 120_000,
  };
  return station;
}

module.exports = { stationOn };
