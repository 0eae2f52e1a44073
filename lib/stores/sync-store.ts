import { create } from 'zustand';
import type { Peer, Station } from '@/lib/sync/station';
import { useDevice } from './device-store';
import { persistedStore } from './persisted';

interface Pairings {
  /** Their secrets are in secure storage. */
  peers: Peer[];
  isAutomatic: boolean;
}

export const usePeers = persistedStore<Pairings>('peers', () => ({ peers: [], isAutomatic: true }));

export const peerList: Station['peers'] = {
  all: () => usePeers.getState().peers,
  /** Resolves once they are stored. */
  async save(peers) {
    if (peers.length > 0 && !useDevice.getState().hasPaired) await useDevice.setState({ hasPaired: true });
    await usePeers.setState({ peers });
  },
};

interface Answering {
  /** Set only while a manager has it on the screen. */
  pairCode?: string;
  cannotListen?: boolean;
}

export const useAnswering = create<Answering>()(() => ({}));
