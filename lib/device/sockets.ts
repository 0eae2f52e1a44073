import { Platform } from 'react-native';
import type { Sockets } from './sockets-types';
import { tcpOver } from './tcp';

export const HAS_SOCKETS: boolean = true;

export const sockets: Sockets = {
  // Loaded on first use, since on iOS it throws at import where its native module is missing.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  ...tcpOver(() => require('react-native-tcp-socket')),
  // Android connects on two threads. iOS rounds a timeout down to whole seconds.
  searchPace: Platform.OS === 'android' ? { atOnce: 2, timeoutMs: 400 } : { atOnce: 32, timeoutMs: 1000 },
};
