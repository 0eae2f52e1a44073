import { concatBytes } from '@noble/hashes/utils.js';
import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { NONCE_BYTES, type Cipher } from './cipher-types';

const TAG_BYTES = 16;

/** The system's own cipher, which works off the JavaScript thread. */
export async function cipherWith(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async seal(nonce, plain) {
      const sealed = await aesEncryptAsync(plain, key, { nonce: { bytes: nonce } });
      return (await sealed.combined()).subarray(NONCE_BYTES);
    },
    async open(nonce, sealed) {
      const plain = await aesDecryptAsync(AESSealedData.fromCombined(concatBytes(nonce, sealed)), key);
      // Below Android 10, the result is as long as what was sealed.
      return plain.subarray(0, sealed.length - TAG_BYTES);
    },
  };
}
