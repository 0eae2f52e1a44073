/** The app's private files. Paths are relative and use slashes. Only `moveFolder` is atomic. */
export interface Disk {
  /** The names in a folder, or none if there is no such folder. */
  list(folder: string): Promise<string[]>;
  /** Undefined only if there is no such file. Rejects if it is there and can't be read. */
  read(path: string): Promise<string | undefined>;
  /**
   * A cheap fingerprint of a file's content, or undefined if none can be taken. `text` is that content, for a disk
   * that would otherwise have to read it again.
   */
  digest(path: string, text: string): Promise<string | undefined>;
  /** In bytes, for a file of ASCII text, and 0 if there is no such file. */
  size(path: string): Promise<number>;
  /** Infinity where the system does not tell. */
  freeBytes(): Promise<number>;
  /** Creates the folders on the way. */
  write(path: string, text: string): Promise<void>;
  append(path: string, text: string): Promise<void>;
  /** Moves a folder to a name that is free. */
  moveFolder(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
}

export class DiskFullError extends Error {}
