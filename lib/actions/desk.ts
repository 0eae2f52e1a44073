import { latestRow, type Books } from '@/lib/domain/books/books';
import { accountExists, readAccount, type Account } from '@/lib/domain/folio/account';
import type { Tier } from '@/lib/domain/plans/plans';
import type { Changes, Row, TableName, Tables, Unstamped } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { ManagerNeeded, isManager } from '@/lib/domain/staff/roles';
import { toInstant, type Instant } from '@/lib/domain/time/calendar';
import type { Store } from '@/lib/storage/store-types';

/** Who acts, on which device and plan, and when. */
export interface Actor {
  now: Instant;
  newId(): string;
  deviceId: string;
  staffId: string | undefined;
  /** The manager who has given their PIN for this one action. */
  approvedBy?: string;
  tier: Tier;
}

/** What an action works with. The rows that it puts are committed together, or not at all. */
export interface Desk extends Actor {
  /** The books before this action. */
  books: Books;
  put<Table extends TableName>(table: Table, row: Unstamped<Table>): Row<Table>;
  /** A row as this action has left it so far. Refuses if there is none. */
  need<Table extends TableName>(table: Table, id: string): Row<Table>;
  /** A folio as this action has left it so far. Refuses if there is none. */
  account(folioId: string): Account;
}

/** One thing that a user does. It throws a Refusal to change nothing. */
export type Action<Input, Result = void> = (desk: Desk, input: Input) => Result;

export function checkManager({ books, staffId }: Pick<Desk, 'books' | 'staffId'>): void {
  if (!isManager(books, staffId)) throw new Refusal('common.refused.managerOnly');
}

/** For what desk staff may do once a manager has given their PIN. */
export function checkApproved({ books, staffId, approvedBy }: Desk): void {
  if (!isManager(books, approvedBy ?? staffId)) throw new ManagerNeeded('common.refused.managerOnly');
}

// Later than the version it replaces even on a slow clock, or sync would bring that version back.
function stampAfter(previous: Instant | undefined, now: Instant): Instant {
  return previous !== undefined && previous >= now ? toInstant(Date.parse(previous) + 1) : now;
}

/** Runs an action without writing: what it would return, and what it would change. */
export function rehearse<Input, Result>(
  books: Books,
  actor: Actor,
  action: Action<Input, Result>,
  input: Input,
): { result: Result; changes: Changes } {
  const pending: Tables = {};
  const pendingIn = <Table extends TableName>(table: Table): Row<Table>[] => pending[table] ?? [];
  const desk: Desk = {
    ...actor,
    books,
    put<Table extends TableName>(table: Table, fields: Unstamped<Table>) {
      const { id } = fields as { id: string };
      const updatedAt = stampAfter(books.get(table, id)?.updatedAt, actor.now);
      const row = { ...fields, updatedAt, deviceId: actor.deviceId } as Row<Table>;
      Object.assign(pending, { [table]: [...pendingIn(table).filter((other) => other.id !== id), row] });
      return row;
    },
    need(table, id) {
      const row = latestRow(books, pending, table, id);
      if (!row) throw new Refusal('common.refused.notFound');
      return row;
    },
    account(folioId) {
      const account = readAccount(books, folioId, pending);
      if (!accountExists(account)) throw new Refusal('common.refused.notFound');
      return account;
    },
  };
  return { result: action(desk, input), changes: { put: pending } };
}

/** Runs an action as one commit. It resolves only once that is written. */
export async function perform<Input, Result>(
  store: Pick<Store, 'commit'>,
  actor: Actor,
  action: Action<Input, Result>,
  input: Input,
): Promise<Result> {
  let result!: Result;
  await store.commit((books) => {
    const rehearsal = rehearse(books, actor, action, input);
    result = rehearsal.result;
    return rehearsal.changes;
  });
  return result;
}
