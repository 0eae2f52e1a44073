/** The native half of react-native-tcp-socket, after its Java and Objective-C source. The JavaScript half is real. */
const { DeviceEventEmitter, Platform } = require('react-native');
const { createWifi } = require('./wifi');

const PHONE_ADDRESS = '127.0.0.1';
const wifi = createWifi();
const net = wifi.netAt(PHONE_ADDRESS);
const sockets = new Map();
let nextAcceptedId = 5000;

const emit = (event, body) => DeviceEventEmitter.emit(event, body);

function watch(id, socket) {
  sockets.set(id, socket);
  socket.on('data', (bytes) => emit('data', { id, data: bytes.toString('base64') }));
  socket.on('end', () => emit('end', { id }));
  socket.on('close', (hadError) => emit('close', { id, hadError }));
  // An error is a string, not an Error.
  socket.on('error', ({ message }) => emit('error', { id, error: message }));
}

function socketWith(id) {
  if (!sockets.has(id)) throw new Error(`No socket with id ${id}`);
  return sockets.get(id);
}

const TcpSockets = {
  addListener() {},
  removeListeners() {},
  connect(id, host, _port, { connectTimeout }) {
    if (Platform.OS === 'ios' && connectTimeout < 1000) return emit('error', { id, error: 'Timed out' });
    const onConnect = () => emit('connect', { id, connection: { remoteAddress: host } });
    watch(id, net.createConnection({ host }, onConnect));
  },
  listen(id, options) {
    const server = net.createServer((socket) => {
      const info = { id: nextAcceptedId++, connection: { remoteAddress: socket.remoteAddress } };
      watch(info.id, socket);
      emit('connection', { id, info });
    });
    sockets.set(id, server);
    server.listen(options, () => emit('listening', { id, connection: { localAddress: options.host } }));
  },
  write(id, base64, msgId) {
    const socket = socketWith(id);
    // Writes wait on another thread, so a close can overtake them.
    void Promise.resolve().then(() =>
      socket.write(Buffer.from(base64, 'base64'), (error) => error ?? emit('written', { id, msgId })),
    );
  },
  setNoDelay: (id, noDelay) => socketWith(id).setNoDelay(noDelay),
  end: (id) => (Platform.OS === 'ios' ? socketWith(id).end() : socketWith(id).destroy()),
  destroy: (id) => socketWith(id).destroy(),
  close: (id) => socketWith(id).close(),
};

module.exports = { PHONE_ADDRESS, TcpSockets, wifi };
