/** The native half of expo-crypto's AES, after its Kotlin and Swift source. The JavaScript half is real. */
const { Platform } = require('react-native');
const { NONCE_BYTES } = require('@/lib/device/cipher-types');
const { TAG_BYTES, cipherWith } = require('../support/cipher');

const isAndroid = Platform.OS === 'android';
const toBytes = (input) => new Uint8Array(typeof input === 'string' ? Buffer.from(input, 'base64') : input);

class EncryptionKey {
  static import = async (bytes) => Object.assign(new EncryptionKey(), { cipher: await cipherWith(bytes) });
}

class SealedData {
  static fromCombined(combined) {
    if (isAndroid && typeof combined === 'string') throw new Error('Cannot convert a string to a ByteArray');
    const content = toBytes(combined);
    if (content.length < NONCE_BYTES + TAG_BYTES) throw new Error('Invalid sealed data');
    return Object.assign(new SealedData(), { content });
  }

  combined = async () => this.content;
}

async function encryptAsync(plain, { cipher }, { nonce }) {
  const sealed = await cipher.seal(toBytes(nonce), toBytes(plain));
  return SealedData.fromCombined(Buffer.concat([toBytes(nonce), sealed]));
}

async function decryptAsync({ content }, { cipher }) {
  const plain = await cipher.open(content.subarray(0, NONCE_BYTES), content.subarray(NONCE_BYTES));
  // It returns its whole output buffer, which below Android 10 has room for the tag too.
  return toBytes(Buffer.concat([plain, Buffer.alloc(isAndroid ? TAG_BYTES : 0)]));
}

module.exports = { EncryptionKey, SealedData, decryptAsync, encryptAsync };
