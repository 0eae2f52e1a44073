import { DiskFullError, type Disk } from '@/lib/device/disk-types';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { commit } from './commit';
import { repairing, upkeepOf, type InTurn } from './history/upkeep';
import { openPictures } from './pictures';
import { FOLD_AT, fold, recover, type Opened } from './recover';
import { replace } from './replace';
import { openSafetyCopies } from './safety-copies';
import type { Store, StoreEnv } from './store-types';

function refuseOpening(error: unknown): never {
  if (error instanceof Refusal) throw error;
  throw new Refusal(error instanceof DiskFullError ? 'data.open.diskFull' : 'data.open.unreadable');
}

/** Gives each piece of work on the files its turn, and tells the listeners of each change. */
export async function openStore(disk: Disk, env: StoreEnv): Promise<Store> {
  let revision = 0;
  let queue: Promise<unknown> = Promise.resolve();
  const listeners = new Set<() => void>();

  const inTurn: InTurn = (work) => {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  };

  function announce(): void {
    revision++;
    for (const listener of [...listeners]) {
      try {
        listener();
      } catch (error) {
        // The write stands, so a listener's fault must not make it look failed.
        console.error(error);
      }
    }
  }

  const opened: Opened = { disk, env, announce, state: await recover(disk, env).catch(refuseOpening) };
  const copies = openSafetyCopies(disk, env, () => opened.state);
  const { settleIn, read, keeping, rest, checkHistory } = upkeepOf(opened, inTurn);
  settleIn();

  async function foldIfDue(): Promise<void> {
    if (opened.state.journalLength >= FOLD_AT.whenIdle) opened.state = await fold(disk, env, opened.state);
  }

  return {
    get books() {
      return opened.state.history.books;
    },
    get revision() {
      return revision;
    },
    get epoch() {
      return opened.state.epoch;
    },
    get seq() {
      return opened.state.seq;
    },
    pictures: openPictures(disk, env),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    read,
    keeping,
    rest,
    checkHistory,
    commit: (decide) => inTurn(() => commit(opened, decide)),
    replace: (decide, onProgress) =>
      inTurn(() => replace(opened, copies, decide, onProgress).finally(settleIn).then(announce)),
    foldIfDue: () => inTurn(foldIfDue),
    freeBytes: () => disk.freeBytes(),
    safetyCopies: () => inTurn(copies.list),
    readSafetyCopy: (id) => inTurn(() => copies.read(id).catch(refuseOpening)),
    deleteSafetyCopy: (id) => inTurn(() => repairing(opened, copies.remove(id))),
  };
}
