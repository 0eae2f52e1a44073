import { create } from 'zustand';
import type { LastCopy } from '@/lib/domain/books/backup-due';
import { persistedStore } from './persisted';

export interface LastBackup extends LastCopy {
  /** The share sheet doesn't tell whether the file was sent, so the two are worded differently. */
  how: 'saved' | 'shared';
}

export const useLastBackup = persistedStore<{ last?: LastBackup }>('backup', () => ({}));

interface DailyBackups {
  /** The URI of the folder that a manager chose. Without one, no daily backup is made. */
  folder?: string;
  /** What the app has saved there, oldest first. It deletes no other file. */
  files: (LastCopy & { uri: string })[];
  /** Why the last try failed, in words. */
  failure?: string;
}

export const useDailyBackups = persistedStore<DailyBackups>('daily-backup', () => ({ files: [] }));

/** How much of the running backup or restore is done, from 0 to 1. */
export const useJobProgress = create<{ done: number }>()(() => ({ done: 0 }));
