import type { Books } from '@/lib/domain/books/books';
import { mapTables } from '@/lib/domain/records/tables';
import { writeGeneration } from './generations';
import { History } from './history/history';
import { askInTurn, readShards } from './history/upkeep';
import { placePictures } from './pictures';
import { partOf } from './progress';
import type { Opened } from './recover';
import type { SafetyCopies } from './safety-copies';
import type { Contents, OnProgress } from './store-types';
import { refuseWrite } from './write-failure';

async function switchTo(opened: Opened, contents: Contents, onProgress?: OnProgress): Promise<void> {
  const { disk, env, state } = opened;
  const number = state.generation.number + 1;
  const generation = { number, origin: number };
  const head = { epoch: env.newId(), seq: state.seq + 1, safetyCopyAt: env.now().toISOString() };
  const picturesShare = contents.pictures.size > 1 ? 0.7 : 0;
  const tables = await placePictures(disk, contents, env, partOf(onProgress, 0, picturesShare));
  const numbered = mapTables(tables, (rows) => rows.map((row) => ({ ...row, seq: head.seq })));
  const history = new History(disk, env, numbered);
  await writeGeneration(opened, generation, history, head, partOf(onProgress, picturesShare, 1));
  opened.state = { ...head, generation, history, journalLength: 0, journalEndsOpen: false };
}

/** `Store.replace`, once it has its turn. The listeners have yet to be told. */
export async function replace(
  opened: Opened,
  copies: SafetyCopies,
  decide: (books: Books) => Contents,
  onProgress?: OnProgress,
): Promise<void> {
  // The safety copy is compared with older ones, row by row. Books that can't be read whole can still be replaced.
  await readShards(opened).catch(() => undefined);
  const contents = await askInTurn(opened, decide);
  const before = opened.state;
  try {
    await copies.beforeRestore();
    await switchTo(opened, contents, onProgress).catch(refuseWrite);
    await copies.dropRepeats(before).catch(() => undefined);
  } finally {
    await copies.sweepPictures().catch(() => undefined);
  }
}
