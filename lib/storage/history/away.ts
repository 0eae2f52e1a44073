import type { Disk } from '@/lib/device/disk-types';
import { touches } from '@/lib/domain/books/derived-index';
import type { Directory, OpenSum, Shelf, Totals, Want } from '@/lib/domain/books/shelf';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { TABLE_NAMES, type TableName } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { isTied } from './bundles';
import { hashKey, mayHold } from './key-filter';
import { HistoryNeeded } from './needed';
import { readDirectory, type Shard } from './shards';

/** How long a screen is told that a shard can't be read, before the disk is tried again. */
const FAILURE_MS = 2000;

/** Stands among the names of shards that are needed, for the directories of their guests. */
export const DIRECTORIES = 'directories';

const holds = (shard: Shard, tables: readonly TableName[]): boolean => tables.some((table) => shard.tables[table]);

export function matching(shards: Shard[], { tables, key, period, parts, afterSeq = -1 }: Want): Shard[] {
  const hash = key !== undefined && shards.length > 0 && hashKey(key);
  return shards.filter(
    (shard) =>
      (!hash || mayHold(shard.keys, hash)) &&
      holds(shard, tables) &&
      shard.seq > afterSeq &&
      (!parts || parts.includes(shard.name)) &&
      (!period || touches(shard, period)),
  );
}

interface Keeper {
  /** A folio is in memory whole or not at all, so the desk's own need no filter, and suffer none of its mistakes. */
  hasFolio(id: string): boolean;
  fetch(names: string[]): Promise<void>;
}

/** The shards that are not in memory, and what can be said of them without reading them. */
export class Away implements Shelf {
  shards: Shard[] = [];

  private readonly byTable = new Map<TableName, Shard[]>();
  /** Keys that none of them holds. */
  private readonly absent = new Set<string>();
  /** By shard, once read. Undefined for one that is damaged. */
  private readonly guestLines = new Map<string, string | undefined>();
  private sums: OpenSum[] | undefined;
  private failedAt = -Infinity;

  constructor(private readonly keeper: Keeper) {}

  private keep(shards: Shard[]): void {
    this.shards = shards;
    this.sums = undefined;
    for (const table of TABLE_NAMES) this.byTable.set(table, matching(shards, { tables: [table] }));
  }

  reset(shards: Shard[]): void {
    this.absent.clear();
    this.keep(shards);
  }

  has = (name: string): boolean => this.shards.some((shard) => shard.name === name);

  drop = (name: string): void => this.keep(this.shards.filter((shard) => shard.name !== name));

  noteFailure(): void {
    this.failedAt = performance.now();
  }

  private insist(wanted: { name: string }[]): void {
    if (wanted.length === 0) return;
    if (performance.now() - this.failedAt < FAILURE_MS) throw new Refusal('data.open.unreadable');
    throw new HistoryNeeded(
      wanted.map(({ name }) => name),
      this.keeper.fetch,
    );
  }

  need = (want: Want): void => {
    const { tables, key } = want;
    if (!tables.some((table) => this.byTable.get(table)?.length)) return;
    if (key !== undefined && (this.absent.has(key) || (tables.every(isTied) && this.keeper.hasFolio(key)))) return;
    const holders = key === undefined ? this.shards : matching(this.shards, { tables: TABLE_NAMES, key });
    if (key !== undefined && holders.length === 0) this.absent.add(key);
    this.insist(matching(holders, { ...want, key: undefined }));
  };

  count = (table: TableName): number => sumOf(this.shards, ({ tables }) => tables[table]?.rows ?? 0);

  totals(name: string, tables: readonly TableName[]): Totals[] {
    const shards = matching(this.shards, { tables });
    this.insist(shards.filter(({ totals }) => !totals[name]));
    return shards.map(({ totals }) => totals[name] ?? {});
  }

  openSums = (): OpenSum[] => (this.sums ??= this.shards.flatMap(({ openSums = [] }) => openSums));

  private withoutDirectory = (): Shard[] =>
    (this.byTable.get('guests') ?? []).filter(({ name }) => !this.guestLines.has(name));

  directories(): Directory[] {
    if (this.withoutDirectory().length > 0) this.insist([{ name: DIRECTORIES }]);
    const shards = this.byTable.get('guests') ?? [];
    this.insist(shards.filter(({ name }) => !this.guestLines.get(name)));
    return shards.map(({ name }) => ({ part: name, lines: this.guestLines.get(name) ?? '' }));
  }

  async readDirectories(disk: Disk): Promise<void> {
    await Promise.all(
      this.withoutDirectory().map(async (shard) => this.guestLines.set(shard.name, await readDirectory(disk, shard))),
    );
  }
}
