import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import type { z } from 'zod';
import { Refusal } from '@/lib/domain/refusals/refusal';
import type { MessageKey } from '@/lib/i18n/keys';
import type { Frames } from './frames';
import { LIMITS, decode, encode, type Greeting } from './messages';

const KEY_BYTES = 32;
const NONCE_BYTES = 12;

export function newKeyPair(randomBytes: (length: number) => Uint8Array): { privateKey: Uint8Array; key: string } {
  const privateKey = randomBytes(KEY_BYTES);
  return { privateKey, key: hex.encode(x25519.getPublicKey(privateKey)) };
}

/** Encrypted and authenticated messages. One that is changed, repeated or out of order does not open. */
export interface Channel {
  send(message: unknown): void;
  receive<Message>(schema: z.ZodType<Message>): Promise<Message>;
  /** Both sides send, then both receive, so neither runs ahead of the other. */
  swap<Message>(schema: z.ZodType<Message>, message: Message): Promise<Message>;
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

function orRefuse<Result>(key: MessageKey, work: () => Result): Result {
  try {
    return work();
  } catch {
    throw new Refusal(key);
  }
}

/** Each call gives the cipher for the next message in one direction. */
function ciphersFor(key: Uint8Array): () => ReturnType<typeof chacha20poly1305> {
  let count = 0;
  return () => {
    const nonce = new Uint8Array(NONCE_BYTES);
    new DataView(nonce.buffer).setUint32(0, count++);
    return chacha20poly1305(key, nonce);
  };
}

export function openChannel(frames: Frames, { side, caller, answerer, privateKey, secret }: Handshake): Channel {
  const { key = '' } = side === 'caller' ? answerer : caller;
  const agreed = orRefuse('sync.failed.malformed', () => x25519.getSharedSecret(privateKey, hex.decode(key)));
  const keyFor = (purpose: string): Uint8Array =>
    hkdf(sha256, concatBytes(agreed, encode(secret)), encode([caller, answerer]), encode(purpose), KEY_BYTES);
  const outgoing = ciphersFor(keyFor(side));
  const incoming = ciphersFor(keyFor(side === 'caller' ? 'answerer' : 'caller'));
  let isProven = false;

  const channel: Channel = {
    nextSecret: hex.encode(keyFor('pairing')),
    send: (message) => frames.send(outgoing().encrypt(encode(message))),
    async receive(schema) {
      const sealed = await frames.receive(isProven ? LIMITS.peer : LIMITS.stranger);
      const bytes = orRefuse(isProven ? 'sync.failed.malformed' : strangerKey(caller), () =>
        incoming().decrypt(sealed),
      );
      isProven = true;
      return decode(schema, bytes);
    },
    swap(schema, message) {
      channel.send(message);
      return channel.receive(schema);
    },
  };
  return channel;
}
