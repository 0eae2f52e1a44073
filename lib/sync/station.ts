import type { Cipher } from '@/lib/device/cipher-types';
import type { Secrets } from '@/lib/device/secrets';
import type { Sockets } from '@/lib/device/sockets-types';
import type { MessageKey } from '@/lib/i18n/keys';
import type { Store, StoreEnv } from '@/lib/storage/store-types';
import type { Inbox } from './inbox';

/** Where this device and a peer last agreed. The numbers are this device's own commits. */
export interface Checkpoint {
  epoch: string;
  /** The peer has every commit up to this one. */
  sent: number;
  /** The commit that holds what the peer sent, which need not go back. */
  merged?: number;
  /** The last commit that the peer counts on this device to have. */
  reached: number;
  /** A gap between the digests that comparing did nothing for, as when one holds a row that the other set aside. */
  futileGap?: number;
}

export interface Tally {
  sent: number;
  received: number;
  setAside: number;
}

export interface Peer {
  deviceId: string;
  name: string;
  address: string;
  checkpoint?: Checkpoint;
  lastSync?: Tally & { at: string };
  /** The last try, if it failed. */
  failure?: { at: string; key: MessageKey };
  /** How far its clock is ahead of this device's, while the two disagree. */
  clock?: { aheadMs: number; isTold: boolean };
}

export type FoundDevice = Pick<Peer, 'deviceId' | 'name' | 'address'>;

/** This device, as sync needs it. */
export interface Station {
  deviceId: string;
  name: string;
  store: Store;
  env: StoreEnv & { randomBytes(length: number): Uint8Array };
  sockets: Sockets;
  secrets: Secrets;
  cipherWith(key: Uint8Array): Promise<Cipher>;
  peers: { all(): Peer[]; save(peers: Peer[]): Promise<void> };
  /** The code on this device's screen, if one is shown. */
  pairCode: { current(): string | undefined; spend(): void };
  /** How long to wait for the other device's next message. */
  patienceMs: number;
  /** Whether it takes part in syncs that nobody asked for. */
  automatic: { isOn(): boolean; set(isOn: boolean): Promise<void> };
  /** What each peer had sent when its sync was cut, for the next to go on from. */
  inboxes: Map<string, Inbox>;
  /** The end of the last sync in line, while any is under way. */
  queue?: Promise<unknown>;
}
