import { concatBytes } from '@noble/hashes/utils.js';
import type { Connection } from '@/lib/device/sockets-types';
import { Refusal } from '@/lib/domain/refusals/refusal';

const LENGTH_BYTES = 4;

/** Whole messages over a connection, each after its length. */
export interface Frames {
  send(bytes: Uint8Array): void;
  /** Refuses a frame over the limit before reading it. */
  receive(limitBytes: number): Promise<Uint8Array>;
}

export function framesOver(connection: Connection, patienceMs: number): Frames {
  let unread: Uint8Array = new Uint8Array();

  async function take(length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    for (let filled = 0; filled < length;) {
      const piece = unread.length > 0 ? unread : await connection.read();
      if (!piece) throw new Refusal('sync.failed.dropped');
      const used = Math.min(piece.length, length - filled);
      bytes.set(piece.subarray(0, used), filled);
      unread = piece.subarray(used);
      filled += used;
    }
    return bytes;
  }

  async function takeFrame(limitBytes: number): Promise<Uint8Array> {
    const length = new DataView((await take(LENGTH_BYTES)).buffer).getUint32(0);
    if (length > limitBytes) throw new Refusal('sync.failed.oversized');
    return take(length);
  }

  return {
    send(bytes) {
      const length = new Uint8Array(LENGTH_BYTES);
      new DataView(length.buffer).setUint32(0, bytes.length);
      connection.write(concatBytes(length, bytes));
    },
    receive: (limitBytes) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Refusal('sync.failed.timeout')), patienceMs);
        void takeFrame(limitBytes)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
  };
}
