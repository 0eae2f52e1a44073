export interface PickedFile {
  /** In bytes, known before anything is read. */
  size: number;
  /** For showing or converting a picture. It does not outlive this run of the app. */
  uri: string;
  text(): Promise<string>;
}
