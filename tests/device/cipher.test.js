const { cipherWith } = require('@/lib/device/cipher');

const hex = (bytes) => Buffer.from(bytes).toString('hex');
const zeros = (length) => new Uint8Array(length);

test('the phone’s cipher gives the published AES-256-GCM result for zeros, and opens only what it sealed', async () => {
  const cipher = await cipherWith(zeros(32));
  const sealed = await cipher.seal(zeros(12), zeros(16));
  expect(hex(sealed)).toBe('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919');
  expect(hex(await cipher.open(zeros(12), sealed))).toBe(hex(zeros(16)));

  await expect(cipher.open(zeros(12).fill(1), sealed)).rejects.toThrow();
  await expect(cipher.open(zeros(12), sealed.fill(0, 0, 1))).rejects.toThrow();
  await expect(cipher.open(zeros(12), zeros(0))).rejects.toThrow();
});
