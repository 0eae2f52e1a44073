export const NONCE_BYTES = 12;

/** AES-256-GCM under one key. What is sealed is the ciphertext followed by its 16-byte tag. */
export interface Cipher {
  seal(nonce: Uint8Array, plain: Uint8Array): Promise<Uint8Array>;
  /** Rejects bytes that were changed, or sealed with another key or nonce. */
  open(nonce: Uint8Array, sealed: Uint8Array): Promise<Uint8Array>;
}
