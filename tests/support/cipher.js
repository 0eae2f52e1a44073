const { createCipheriv, createDecipheriv } = require('node:crypto');

const TAG_BYTES = 16;

/** The app's Cipher on Node's own AES-GCM. */
const cipherWith = async (key) => ({
  async seal(nonce, plain) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    return new Uint8Array(Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
  },
  async open(nonce, sealed) {
    const cipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_BYTES });
    cipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    return new Uint8Array(Buffer.concat([cipher.update(sealed.subarray(0, -TAG_BYTES)), cipher.final()]));
  },
});

module.exports = { TAG_BYTES, cipherWith };
