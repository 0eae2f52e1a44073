import type TcpSocket from 'react-native-tcp-socket';
import type { Connection, Sockets } from './sockets-types';

type Tcp = Pick<typeof TcpSocket, 'createConnection' | 'createServer'>;

const PORT = 47615;
const FLUSH_MS = 2000;

function connectionOver(socket: TcpSocket.Socket): Connection {
  const arrived: Uint8Array[] = [];
  let wake: (() => void) | undefined;
  let hasEnded = false;
  let flushed = Promise.resolve();
  const end = (): void => {
    hasEnded = true;
    wake?.();
  };
  socket.setNoDelay(true);
  socket.on('data', (bytes) => {
    arrived.push(bytes as Uint8Array);
    wake?.();
  });
  for (const event of ['end', 'close', 'error'] as const) socket.on(event, end);

  return {
    address: socket.remoteAddress?.replace('::ffff:', '') ?? '',
    async read() {
      if (arrived.length === 0 && !hasEnded) await new Promise<void>((resolve) => (wake = resolve));
      return arrived.shift();
    },
    write(bytes) {
      if (!hasEnded) flushed = new Promise((resolve) => socket.write(bytes, undefined, () => resolve()));
    },
    close() {
      // Android's end() drops what is still queued, and iOS never reports a write that failed.
      const timer = setTimeout(() => socket.destroy(), hasEnded ? 0 : FLUSH_MS);
      end();
      void flushed.then(() => {
        clearTimeout(timer);
        socket.destroy();
      });
    },
  };
}

/** The sync port, on a library shaped like Node's `net`. */
export function tcpOver(load: () => Tcp): Pick<Sockets, 'connect' | 'listen'> {
  return {
    connect: (host, connectTimeout) =>
      new Promise((resolve) => {
        // The timeout is the library's own: Android crashes on destroying a socket that is still waiting its turn.
        const socket = load().createConnection({ host, port: PORT, connectTimeout }, () =>
          resolve(connectionOver(socket)),
        );
        for (const event of ['close', 'error'] as const) socket.on(event, () => resolve(undefined));
      }),
    listen: (onConnection) =>
      new Promise((resolve, reject) => {
        const server = load().createServer((socket) => onConnection(connectionOver(socket)));
        server.on('error', reject);
        server.listen({ port: PORT, host: '0.0.0.0', reuseAddress: true }, () => resolve(() => void server.close()));
      }),
  };
}
