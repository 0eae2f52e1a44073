export interface PickedFile {
  /** In bytes, known before anything is read. */
  size: number;
  /** For showing or converting a picture. It does not outlive this run of the app. */
  uri: string;
  /** Fewer bytes near the end, and none past it. */
  read(start: number, length: number): Promise<Uint8Array>;
  /** Call it when done with the file. It deletes any copy that picking made, and never the user's own file. */
  release(): void;
}
