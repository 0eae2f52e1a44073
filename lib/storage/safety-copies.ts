import { z } from 'zod';
import type { Disk } from '@/lib/device/disk-types';
import type { Books } from '@/lib/domain/books/books';
import { findProperty } from '@/lib/domain/books/property';
import { TABLE_NAMES, contentOf } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { folderOf, listGenerations, replacedGenerations, sweepShards, type Generation } from './generations';
import type { History } from './history/history';
import { parseChecked, withChecksum } from './json';
import { loadWhole, tablesOf } from './load';
import { pictureNames, removePicturesExcept } from './pictures';
import type { Contents, SafetyCopy, StoreEnv } from './store-types';

/** Kept in a replaced generation, so that listing it does not load it. Empty books have no property. */
const labelSchema = z.object({
  propertyName: z.string().optional(),
  replacedAt: z.string(),
  pictures: z.array(z.string()),
});
type Label = z.output<typeof labelSchema>;

interface OpenGeneration {
  generation: Generation;
  history: History;
  /** When these books replaced others. */
  safetyCopyAt: string | undefined;
}

export interface SafetyCopies {
  list(): Promise<SafetyCopy[]>;
  read(id: number): Promise<Contents>;
  remove(id: number): Promise<void>;
  /** Labels any copy that lacks one, while the open books still know when it was replaced. */
  beforeRestore(): Promise<void>;
  /** After a restore: keeps the replaced books, and drops each older copy whose work is all in them or the open ones. */
  dropRepeats(replaced: OpenGeneration): Promise<void>;
  /** Deletes the pictures that neither the open books nor a copy names. */
  sweepPictures(): Promise<void>;
}

/** A restore changes who can sign in, so a profile only has to be there. */
function holdsAll(books: Books, other: Books): boolean {
  return TABLE_NAMES.every((table) =>
    other.all(table).every((row) => {
      const held = books.get(table, row.id);
      return held !== undefined && (table === 'staff' || contentOf(held) === contentOf(row));
    }),
  );
}

const labelPath = (generation: Generation): string => `${folderOf(generation)}/replaced.json`;

export function openSafetyCopies(disk: Disk, env: StoreEnv, current: () => OpenGeneration): SafetyCopies {
  const generations = async (): Promise<Generation[]> =>
    replacedGenerations(current().generation, await listGenerations(disk));

  const load = async (generation: Generation): Promise<Books> =>
    (await loadWhole(disk, generation, await listGenerations(disk), env)).history.books;

  async function find(id: number): Promise<Generation> {
    const generation = (await generations()).find(({ number }) => number === id);
    if (!generation) throw new Refusal('data.restore.noSafetyCopy');
    return generation;
  }

  async function remove(generation: Generation): Promise<void> {
    await disk.remove(folderOf(generation));
    await sweepShards(disk);
  }

  async function writeLabel(generation: Generation, books: Books): Promise<Label> {
    const replacedAt = current().safetyCopyAt ?? env.now().toISOString();
    const label = { propertyName: findProperty(books)?.name, replacedAt, pictures: pictureNames(books) };
    // It can be worked out again.
    await disk.write(labelPath(generation), withChecksum(JSON.stringify(label))).catch(() => undefined);
    return label;
  }

  async function labelOf(generation: Generation): Promise<Label> {
    const stored = labelSchema.safeParse(parseChecked((await disk.read(labelPath(generation))) ?? ''));
    return stored.data ?? writeLabel(generation, await load(generation));
  }

  async function list(): Promise<SafetyCopy[]> {
    const copies: SafetyCopy[] = [];
    for (const generation of await generations()) {
      // One that can't be read must not hide the others.
      const { propertyName, replacedAt } = (await labelOf(generation).catch(() => undefined)) ?? {};
      if (propertyName && replacedAt) copies.push({ id: generation.number, propertyName, replacedAt });
    }
    return copies;
  }

  async function sweepPictures(): Promise<void> {
    await current().history.read();
    const names = [pictureNames(current().history.books)];
    for (const generation of await generations()) names.push((await labelOf(generation)).pictures);
    await removePicturesExcept(disk, names.flat());
  }

  return {
    list,
    sweepPictures,
    beforeRestore: async () => void (await list().catch(() => undefined)),
    async read(id) {
      const books = await load(await find(id));
      if (!findProperty(books)) throw new Refusal('data.restore.noSafetyCopy');
      return { tables: tablesOf(books), pictures: new Map() };
    },
    async remove(id) {
      await remove(await find(id));
      await sweepPictures();
    },
    async dropRepeats(replaced) {
      await writeLabel(replaced.generation, replaced.history.books);
      for (const generation of await generations()) {
        if (generation.origin === replaced.generation.origin) continue;
        const books = await load(generation);
        const isRepeat = [current(), replaced].some(({ history }) => holdsAll(history.books, books));
        if (isRepeat) await remove(generation);
      }
    },
  };
}
