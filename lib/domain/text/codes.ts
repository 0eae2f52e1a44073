import { base32crockford } from '@scure/base';

const CODE_BYTES = 10;

/** 80 random bits for a person to copy: a recovery code or a pair code. */
export const newCode = (randomBytes: (length: number) => Uint8Array): string =>
  base32crockford.encode(randomBytes(CODE_BYTES)).replace(/(.{4})(?=.)/g, '$1-');

/** A PIN or a code without the spacing, case and look-alike letters that people type it with. */
export function plainCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-–—]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Tells devices apart in their names and on their invoices. */
export const deviceSuffix = (deviceId: string): string => deviceId.slice(-6).toUpperCase();
