import { fold, type Opened } from '../recover';
import type { Store } from '../store-types';
import { withHistory } from './needed';
import { isIntact } from './shards';

/** Reading a shard may find damage, which is then saved and shown like that found on opening. */
export async function repairing(opened: Opened, reading: Promise<void>): Promise<void> {
  const { found } = opened.state.history;
  await reading.finally(async () => {
    const { disk, env, state } = opened;
    if (state.history.found === found) return;
    if (state.history.found.damage) state.epoch = env.newId();
    opened.announce();
    opened.state = await fold(disk, env, state);
  });
}

/** For work that has the store's turn. Without names, it reads all the shards. */
export const readShards = (opened: Opened, names?: string[]): Promise<void> =>
  repairing(opened, opened.state.history.read(names));

/** For work that has the store's turn: runs `ask`, again after reading whatever history it needs. */
export const askInTurn = <Answer>(opened: Opened, ask: (books: Store['books']) => Answer): Promise<Answer> =>
  withHistory(
    () => ask(opened.state.history.books),
    (names) => readShards(opened, names),
  );

export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

interface Upkeep extends Pick<Store, 'read' | 'keeping' | 'rest' | 'checkHistory'> {
  /** Call it whenever the store has a new history. */
  settleIn(): void;
}

/** Brings an open store's shards into memory, lets them go again, and looks for damage in them. */
export function upkeepOf(opened: Opened, inTurn: InTurn): Upkeep {
  const { disk } = opened;
  const unchecked = opened.state.history.shards;
  let keepers = 0;

  async function keeping<Result>(job: () => Promise<Result>): Promise<Result> {
    keepers++;
    return job().finally(() => keepers--);
  }

  /** A shard a turn, so that a save never waits for a long read. */
  const fetch = (names: string[]): Promise<void> =>
    keeping(async () => {
      for (const name of names) await inTurn(() => readShards(opened, [name]));
    });

  const letGo = (): boolean => keepers === 0 && opened.state.history.letGo();

  async function rest(): Promise<boolean> {
    await disk.tidy?.().catch(() => undefined);
    const hasLetGo = letGo();
    if (hasLetGo) opened.announce();
    return hasLetGo;
  }

  async function checkHistory(): Promise<boolean> {
    const { history, seq } = opened.state;
    // From a place that moves with the commits, so that short sessions come to every shard too.
    const [shard] = unchecked.splice(seq % Math.max(1, unchecked.length), 1);
    const isDamaged = shard && history.shards.includes(shard) && !(await isIntact(disk, shard));
    if (isDamaged) await repairing(opened, history.recheck(shard.name));
    return unchecked.length === 0;
  }

  return {
    keeping,
    read: (ask) => keeping(() => withHistory(() => ask(opened.state.history.books), fetch)),
    rest: () => inTurn(rest),
    checkHistory: () => inTurn(checkHistory),
    settleIn() {
      opened.state.history.fetch = fetch;
      letGo();
    },
  };
}
