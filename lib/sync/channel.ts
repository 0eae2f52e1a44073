import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import type { z } from 'zod';
import { NONCE_BYTES } from '@/lib/device/cipher-types';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { MessageKey } from '@/lib/i18n/keys';
import type { Frames } from './frames';
import { LIMITS, decode, encode, type Greeting } from './messages';
import type { Station } from './station';

const KEY_BYTES = 32;
/** The only message that is one byte long. */
const STILL_WORKING = 0;

export function newKeyPair(randomBytes: (length: number) => Uint8Array): { privateKey: Uint8Array; key: string } {
  const privateKey = randomBytes(KEY_BYTES);
  return { privateKey, key: hex.encode(x25519.getPublicKey(privateKey)) };
}

/** Encrypted and authenticated messages. One that is changed, repeated or out of order does not open. */
export interface Channel {
  /** Wait for one before sending the next: the cipher may finish them in any order. */
  send(message: unknown): Promise<void>;
  receive<Message>(schema: z.ZodType<Message>): Promise<Message>;
  /** Both sides send, then both receive, so neither runs ahead of the other. */
  swap<Message>(schema: z.ZodType<Message>, message: Message): Promise<Message>;
  /** Keeps the other side from giving up during long work that sends nothing. */
  during<Result>(work: Promise<Result>): Promise<Result>;
  /** What both sides keep in place of a pair code. */
  nextSecret: string;
}

interface Handshake {
  side: 'caller' | 'answerer';
  caller: Greeting;
  answerer: Greeting;
  privateKey: Uint8Array;
  /** The pair code, or the secret that pairing left. */
  secret: string;
}

/** Why two devices that don't share a secret can't talk. */
export const strangerKey = ({ pairing }: Greeting): MessageKey =>
  pairing ? 'sync.failed.wrongCode' : 'sync.failed.notPaired';

async function orRefuse<Result>(key: MessageKey, work: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch {
    throw new Refusal(key);
  }
}

function nonceOf(count: number): Uint8Array {
  const nonce = new Uint8Array(NONCE_BYTES);
  new DataView(nonce.buffer).setUint32(0, count);
  return nonce;
}

export async function openChannel(station: Station, frames: Frames, handshake: Handshake): Promise<Channel> {
  const { side, caller, answerer, privateKey, secret } = handshake;
  const { key = '' } = side === 'caller' ? answerer : caller;
  const agreed = await orRefuse('sync.failed.malformed', () => x25519.getSharedSecret(privateKey, hex.decode(key)));
  const keyFor = (purpose: string): Uint8Array =>
    hkdf(sha256, concatBytes(agreed, encode(secret)), encode([caller, answerer]), encode(purpose), KEY_BYTES);
  const outgoing = await station.cipherWith(keyFor(side));
  const incoming = await station.cipherWith(keyFor(side === 'caller' ? 'answerer' : 'caller'));
  const counts = { sent: 0, received: 0 };

  const channel: Channel = {
    nextSecret: hex.encode(keyFor('pairing')),
    send: async (message) => frames.send(await outgoing.seal(nonceOf(counts.sent++), encode(message))),
    async receive(schema) {
      const isProven = counts.received > 0;
      const sealed = await frames.receive(isProven ? LIMITS.peer : LIMITS.stranger);
      const bytes = await orRefuse(isProven ? 'sync.failed.malformed' : strangerKey(caller), () =>
        incoming.open(nonceOf(counts.received), sealed),
      );
      counts.received++;
      return bytes.length === 1 ? channel.receive(schema) : decode(schema, bytes);
    },
    async swap(schema, message) {
      await channel.send(message);
      return channel.receive(schema);
    },
    during(work) {
      let sent = Promise.resolve();
      const timer = setInterval(() => (sent = sent.then(() => channel.send(STILL_WORKING))), station.patienceMs / 3);
      return work.finally(() => {
        clearInterval(timer);
        return sent;
      });
    },
  };
  return channel;
}
