export interface WriteOptions {
  /** False where a power cut may take the file, or a `moveFolder` is still to flush it. */
  flush: boolean;
}

/** The app's private files. Paths are relative and use slashes. A change that has resolved outlasts a power cut. */
export interface Disk {
  /** The names in a folder, or none if there is no such folder. */
  list(folder: string): Promise<string[]>;
  /** Undefined only if there is no such file. Rejects if it is there and can't be read. */
  read(path: string): Promise<string | undefined>;
  /**
   * A cheap fingerprint of a file's content, or undefined if none can be taken. `text` is that content, for a disk
   * that would otherwise have to read it again.
   */
  digest(path: string, text?: string): Promise<string | undefined>;
  /** In bytes, for a file of ASCII text, and 0 if there is no such file. */
  size(path: string): Promise<number>;
  /** Infinity where the system does not tell. */
  freeBytes(): Promise<number>;
  /** Creates the folders on the way. */
  write(path: string, text: string, options?: WriteOptions): Promise<void>;
  /** For a file of ASCII text. */
  append(path: string, text: string): Promise<void>;
  /** Moves a folder of files to a name that is free, whole or not at all. */
  moveFolder(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. An opening never finds half of it. */
  remove(path: string): Promise<void>;
  /** Frees what the disk kept for the sake of changes that are by now safe. */
  tidy?(): Promise<void>;
}

export class DiskFullError extends Error {}
