import type { Disk } from '@/lib/device/disk-types';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { listGenerations } from './generations';
import { loadWhole } from './load';
import { openPictures } from './pictures';
import type { Store, StoreEnv } from './store-types';

/** Reads what it can straight from the files, and writes nothing. A file that can't be read is listed as missing. */
export async function rescueBooks(disk: Disk, env: StoreEnv): Promise<Pick<Store, 'books' | 'read' | 'pictures'>> {
  const all = await listGenerations(disk);
  if (!all[0]) throw new Refusal('data.backup.nothingToRescue');
  const forgiving: Disk = {
    ...disk,
    read: (path) => disk.read(path).catch(() => undefined),
    digest: (path, text) => disk.digest(path, text).catch(() => undefined),
  };
  const { history } = await loadWhole(forgiving, all[0], all, env, { unchecked: true });
  const { books } = history;
  return { books, read: async (ask) => ask(books), pictures: openPictures(disk, env) };
}
