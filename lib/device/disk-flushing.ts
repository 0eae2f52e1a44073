import type { FileChange, FlushLog } from './disk-log';
import type { Disk } from './disk-types';

/** Android and iOS write their caches out about every half minute. */
const SAFE_AFTER_MS = 120_000;

/** Brings the files to what the log says. A file that is rewritten is logged whole first, since that empties it. */
async function replay(files: Disk, changes: FileChange[], rewrite: Disk['write']): Promise<void> {
  const texts = new Map<string, string>();
  const removed = new Set<string>();
  for (const [path, text, offset = 0] of changes) {
    if (text === undefined) {
      removed.add(path);
      for (const each of [...texts.keys()]) if (each === path || each.startsWith(`${path}/`)) texts.delete(each);
    } else {
      const before = offset > 0 ? (texts.get(path) ?? (await files.read(path)) ?? '') : '';
      texts.set(path, before.slice(0, offset) + text);
    }
  }
  for (const path of removed) await files.remove(path);
  for (const [path, text] of texts) if ((await files.read(path)) !== text) await rewrite(path, text);
}

/**
 * Makes files that are never flushed outlast a power cut. Each change goes first to a log that is, and stays there
 * until the system has had time to write the files out.
 */
export async function withFlushLog(files: Disk, { found, add, drop }: FlushLog): Promise<Disk> {
  /** When each change in the log reached the files, on a clock that nobody can set. */
  let applied = found.last > 0 ? [{ number: found.last, at: Infinity }] : [];
  /** A replay would remove these again, unless their return is logged too. */
  const removed = new Set(found.changes.flatMap(([path, text]) => (text === undefined ? path : [])));
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn(work: () => Promise<void>): Promise<void> {
    const done = queue.then(work);
    queue = done.catch(() => undefined);
    return done;
  }

  async function tidy(): Promise<void> {
    const safe = applied.findLast(({ at }) => performance.now() - at > SAFE_AFTER_MS);
    if (!safe) return;
    await drop(0, safe.number);
    applied = applied.filter(({ number }) => number > safe.number);
  }

  /** A change that fails is taken out of the log, unless `stands` says that it counts all the same. */
  async function logged(changes: FileChange[], apply: () => Promise<void>, stands: () => Promise<boolean>) {
    const number = await add(changes).catch(async (error: unknown) => {
      // An error can come after the log has taken it.
      await drop((applied.at(-1)?.number ?? 0) + 1, Number.MAX_SAFE_INTEGER).catch(() => undefined);
      throw error;
    });
    try {
      await apply();
    } catch (error) {
      if (!(await stands().catch(() => false))) await drop(number, number);
      throw error;
    } finally {
      applied.push({ number, at: performance.now() });
    }
    // Not waited for, since a save is.
    inTurn(tidy).catch(() => undefined);
  }

  const always = async (): Promise<boolean> => true;
  const write = (path: string, text: string, stands = async () => false): Promise<void> =>
    logged([[path, text]], () => files.write(path, text), stands);

  function remove(path: string): Promise<void> {
    removed.add(path);
    return logged([[path]], () => files.remove(path), always);
  }

  async function append(path: string, text: string): Promise<void> {
    const isThere = async (): Promise<boolean> => (await files.read(path))?.endsWith(text) ?? false;
    await logged([[path, text, await files.size(path)]], () => files.append(path, text), isThere);
  }

  async function moveFolder(from: string, to: string): Promise<void> {
    const changes: FileChange[] = [[from]];
    for (const name of await files.list(from)) changes.push([`${to}/${name}`, await files.read(`${from}/${name}`)]);
    const hasMoved = async (): Promise<boolean> => (await files.list(to)).length > 0;
    await logged(changes, () => files.moveFolder(from, to), hasMoved);
  }

  await inTurn(async () => {
    await replay(files, found.changes, (path, text) => write(path, text, always));
    applied = applied.map(({ number }) => ({ number, at: performance.now() }));
  });
  found.changes.length = 0;
  return {
    ...files,
    write: (path, text, { flush } = { flush: true }) =>
      inTurn(() => (flush || removed.has(path) ? write(path, text) : files.write(path, text))),
    append: (path, text) => inTurn(() => append(path, text)),
    moveFolder: (from, to) => inTurn(() => moveFolder(from, to)),
    remove: (path) => inTurn(() => remove(path)),
    tidy: () => inTurn(tidy),
  };
}
