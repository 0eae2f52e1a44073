import type { Sockets } from './sockets-types';

/** A page can't open a socket. */
export const HAS_SOCKETS: boolean = false;

export const sockets: Sockets = {
  connect: async () => undefined,
  listen: async () => () => undefined,
  searchPace: { atOnce: 0, timeoutMs: 0 },
};
