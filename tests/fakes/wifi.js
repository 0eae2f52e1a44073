const net = require('node:net');

const LOOPBACK = '127.0.0.1';

/**
 * A network of real TCP connections. Each address stands for a free port on 127.0.0.1, so nothing leaves the
 * machine and tests can run side by side. `wire` sees each write, and gives the bytes to send or cuts the socket.
 */
function createWifi() {
  const listeners = new Map();
  const callers = new Map();
  const wifi = {
    wire: (bytes) => bytes,
    isListening: (address) => listeners.has(address),
    isIdle: () => callers.size === 0,
  };

  function tapped(socket, from) {
    const write = socket.write.bind(socket);
    socket.write = (bytes, ...rest) => write(wifi.wire(bytes, { from, socket }), ...rest);
    return socket;
  }

  /** Node's `net`, as the device at an address sees it. */
  wifi.netAt = (address) => ({
    createConnection({ host }, onConnect) {
      const socket = new net.Socket();
      if (!listeners.has(host)) return socket.destroy(new Error('Connection refused'));
      callers.set(socket, address);
      socket.on('close', () => callers.delete(socket));
      return tapped(socket.connect(listeners.get(host), LOOPBACK, onConnect), address);
    },
    createServer(onConnection) {
      const server = net.createServer((socket) => {
        const caller = [...callers].find(([each]) => each.localPort === socket.remotePort);
        onConnection(Object.defineProperty(tapped(socket, address), 'remoteAddress', { value: caller?.[1] }));
      });
      return {
        on: (...args) => server.on(...args),
        listen: (_options, onListening) =>
          server.listen(0, LOOPBACK, () => {
            listeners.set(address, server.address().port);
            onListening();
          }),
        close() {
          listeners.delete(address);
          server.close();
        },
      };
    },
  });
  return wifi;
}

module.exports = { createWifi };
