/** An IPv4 address as people type it: a keypad may offer only a comma. Undefined if it is not one. */
export function readAddress(typed: string): string | undefined {
  const parts = typed.normalize('NFKC').replace(/\s/g, '').split(/[.,]/);
  const isValid = parts.length === 4 && parts.every((part) => /^\d{1,3}$/.test(part) && Number(part) <= 255);
  return isValid ? parts.map(Number).join('.') : undefined;
}

/** The other addresses of a device's own network, nearest first. Of a large network, the 254 around it. */
export function neighboursOf({ address, subnet }: { address: string; subnet: string }): string[] {
  const lastPart = (dotted: string): number => Number(dotted.split('.')[3]);
  const [own, mask] = [lastPart(address), lastPart(subnet)];
  const prefix = address.replace(/\d+$/, '');
  return Array.from({ length: Math.max(0, 254 - mask) }, (_, index) => (own & mask) + 1 + index)
    .filter((other) => other !== own)
    .sort((a, b) => Math.abs(a - own) - Math.abs(b - own))
    .map((other) => prefix + other);
}
