import type { Disk } from '@/lib/device/disk-types';
import { createBooks, type WritableBooks } from '@/lib/domain/books/books';
import { guestsNamedBy, tiesOf } from '@/lib/domain/books/keys';
import type { Want } from '@/lib/domain/books/shelf';
import { TABLE_NAMES, type Changes, type Row, type TableName, type Tables } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { toQuarantine } from '../damage';
import type { StoreEnv } from '../store-types';
import { Away, DIRECTORIES, matching } from './away';
import { TIED_TABLES, isTied } from './bundles';
import { rowsOutside } from './plan';
import { readShard, type Filed, type Shard } from './shards';

/** What a new row can replace or change, and the guests that the desk will want beside it. */
function reachOf(row: Row, table: TableName): Want[] {
  if (table !== 'quarantine' && !isTied(table)) return [{ tables: [table], key: row.id }];
  return [
    ...tiesOf(row).map((key) => ({ tables: TIED_TABLES, key })),
    ...guestsNamedBy(row).map((key) => ({ tables: ['guests'] as const, key })),
  ];
}

/**
 * The books, and which of their rows are in shards. Nothing outside a shard replaces or changes what is in one: before
 * such a row is applied the shard is reopened, and its rows are the desk's again until a fold files them anew.
 */
export class History {
  readonly books: WritableBooks;
  /** What `HistoryNeeded` does when it is awaited. */
  fetch = (names: string[]): Promise<void> => this.read(names);
  /** Of the shards read so far: whether any was not as it was written, and whether rows were set aside. */
  found = { changes: false, damage: false };

  private readonly standing = new Map<string, Shard>();
  private readonly inMemory = new Map<string, { tables: Tables }>();
  private readonly away = new Away({
    hasFolio: (id) => (['stays', 'bikeRentals', 'folios'] as const).some((table) => this.books.held(table, id)),
    fetch: (names) => this.fetch(names),
  });

  constructor(
    private readonly disk: Disk,
    private readonly env: StoreEnv,
    tables: Tables,
    shards: Shard[] = [],
  ) {
    for (const shard of shards) this.standing.set(shard.name, shard);
    this.away.reset(shards);
    this.books = createBooks(tables, this.away);
  }

  get shards(): Shard[] {
    return [...this.standing.values()];
  }

  /** The rows of a shard and the marks of its damage reach the books at one moment. */
  private async bring(name: string): Promise<void> {
    const shard = this.standing.get(name);
    const { tables, damage, trusted } = await readShard(this.disk, name, shard?.tables).catch(() => {
      this.away.noteFailure();
      throw new Refusal('data.open.unreadable');
    });
    const { books } = this;
    const unheld = (table: TableName): Row[] =>
      ((tables[table] ?? []) as Row[]).filter(({ id }) => !books.held(table, id));
    const put: Tables = Object.fromEntries(TABLE_NAMES.map((table) => [table, unheld(table)]));
    this.away.drop(name);
    const isAsSummed = trusted && TABLE_NAMES.every((table) => put[table]?.length === (tables[table]?.length ?? 0));
    books.recall(put, (isAsSummed && shard?.totals) || {});
    if (trusted) return void this.inMemory.set(name, { tables: put });
    this.standing.delete(name);
    books.apply({ put: { quarantine: toQuarantine(damage, { get: books.held }, this.env) } });
    this.found = { changes: true, damage: this.found.damage || damage.length > 0 };
  }

  /** One call at a time. Without names, it reads all that are away. */
  async read(names = this.away.shards.map(({ name }) => name)): Promise<void> {
    if (names.includes(DIRECTORIES)) await this.away.readDirectories(this.disk);
    for (const name of names) if (this.away.has(name)) await this.bring(name);
  }

  async reopen(names: string[]): Promise<void> {
    await this.read(names);
    for (const name of names) for (const map of [this.standing, this.inMemory]) map.delete(name);
  }

  /** For a shard whose files have changed. If its rows are in memory, they are sound, and only need filing again. */
  async recheck(name: string): Promise<void> {
    await this.reopen([name]);
    this.found = { ...this.found, changes: true };
  }

  /** For shards whose summaries are lost. Of two rows with one id, the first is kept. */
  async salvage(names: string[]): Promise<void> {
    for (const name of names) await this.bring(name);
  }

  /** Call it before applying the changes. */
  async reopenFor({ put }: Changes): Promise<void> {
    const { shards } = this;
    if (shards.length === 0) return;
    const wants = TABLE_NAMES.flatMap((table) => put[table]?.flatMap((row) => reachOf(row, table)) ?? []);
    await this.reopen([...new Set(wants.flatMap((want) => matching(shards, want).map(({ name }) => name)))]);
  }

  /** The rows that are in no shard. */
  deskTables(): Tables {
    const tables = Object.fromEntries(TABLE_NAMES.map((table) => [table, this.books.atHand(table)]));
    return rowsOutside(tables, [...this.inMemory.values()]);
  }

  /** After a fold. */
  file(filed: Filed[]): void {
    for (const { shard, tables } of filed) {
      this.standing.set(shard.name, shard);
      this.inMemory.set(shard.name, { tables });
    }
    this.found = { changes: false, damage: false };
  }

  /** Drops the shards from memory, and says whether there were any. */
  letGo(): boolean {
    if (this.inMemory.size === 0) return false;
    for (const { tables } of this.inMemory.values()) this.books.forget(tables);
    this.inMemory.clear();
    this.away.reset(this.shards);
    return true;
  }
}
