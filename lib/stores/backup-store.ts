import { create } from 'zustand';
import { persistedStore } from './persisted';

export interface LastBackup {
  at: string;
  /** The share sheet doesn't tell whether the file was sent, so the two are worded differently. */
  how: 'saved' | 'shared';
}

export const useLastBackup = persistedStore<{ last?: LastBackup }>('backup', () => ({}));

/** How much of the running backup or restore is done, from 0 to 1. */
export const useJobProgress = create<{ done: number }>()(() => ({ done: 0 }));
