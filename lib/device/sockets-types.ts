export interface Connection {
  /** The other side's IPv4 address. */
  address: string;
  /** The next bytes, or undefined once the connection has ended. */
  read(): Promise<Uint8Array | undefined>;
  /** A write that fails ends the connection. */
  write(bytes: Uint8Array): void;
  /** Lets what was written leave first. */
  close(): void;
}

export interface Sockets {
  /** Undefined where nothing accepts the connection in time. */
  connect(address: string, timeoutMs: number): Promise<Connection | undefined>;
  /** Gives the function that stops listening. */
  listen(onConnection: (connection: Connection) => void): Promise<() => void>;
  /** How many addresses a search can try at once, and how long it waits for each. */
  searchPace: { atOnce: number; timeoutMs: number };
}
