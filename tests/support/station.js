const { randomBytes, randomUUID } = require('node:crypto');
const { tcpOver } = require('@/lib/device/tcp');
const { cipherWith } = require('./cipher');

/**
 * A store on a fake Wi-Fi, with its peers and secrets in memory, and the device's clock if it has one.
 * Assign `shownCode` to show a pair code.
 */
function stationOn(wifi, address, device) {
  const { deviceId, store } = device;
  const keychain = new Map();
  let peers = [];
  let isAutomatic = true;
  const station = {
    deviceId,
    store,
    keychain,
    name: `Phone ${deviceId}`,
    env: {
      now: () => new Date(device.now ?? Date.now()),
      newId: randomUUID,
      randomBytes: (length) => new Uint8Array(randomBytes(length)),
    },
    sockets: { ...tcpOver(() => wifi.netAt(address)), searchPace: { atOnce: 2, timeoutMs: 1000 } },
    secrets: {
      get: async (name) => keychain.get(name),
      set: async (name, value) => void keychain.set(name, value),
      remove: async (name) => void keychain.delete(name),
    },
    peers: { all: () => peers, save: async (saved) => void (peers = saved) },
    pairCode: { current: () => station.shownCode, spend: () => (station.shownCode = undefined) },
    patienceMs: 120_000,
    cipherWith,
    automatic: { isOn: () => isAutomatic, set: async (isOn) => void (isAutomatic = isOn) },
    inboxes: new Map(),
  };
  return station;
}

module.exports = { stationOn };
