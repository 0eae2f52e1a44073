import type { OutgoingFile } from './save-file-types';

/** Folders that the user picks once, and that the app can still write to after a restart. All are named by URI. */
export interface KeptFolders {
  /** Undefined if the user cancels. */
  pick(): Promise<string | undefined>;
  /** Gives the saved file. */
  save(folder: string, file: OutgoingFile): Promise<string>;
  remove(file: string): Promise<void>;
}
