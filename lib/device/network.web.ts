export async function isOnline(): Promise<boolean> {
  return navigator.onLine;
}

export function watchOnline(listener: (online: boolean) => void): () => void {
  const watching = new AbortController();
  const tell = (): void => listener(navigator.onLine);
  for (const event of ['online', 'offline']) window.addEventListener(event, tell, { signal: watching.signal });
  tell();
  return () => watching.abort();
}

/** A browser doesn't tell its address. */
export async function wifiAddress(): Promise<{ address: string; subnet: string } | undefined> {
  return undefined;
}
