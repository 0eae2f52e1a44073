import type { Books } from '@/lib/domain/books/books';
import { draftOf } from '@/lib/domain/books/draft';
import { accountExists, readAccount, type Account } from '@/lib/domain/folio/account';
import type { Tier } from '@/lib/domain/plans/plans';
import { markId, type Mark } from '@/lib/domain/records/marks';
import type { Changes, Row, TableName, Unstamped } from '@/lib/domain/records/tables';
import { Question, Refusal } from '@/lib/domain/refusals/refusal';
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
  /** The keys of the questions that the user has answered with yes. */
  confirmed?: string[];
  tier: Tier;
}

/** What an action works with. The rows that it puts are committed together, or not at all. */
export interface Desk extends Actor {
  /** The books as this action has left them so far. */
  books: Books;
  put<Table extends TableName>(table: Table, row: Unstamped<Table>): Row<Table>;
  /** Refuses if there is none. */
  need<Table extends TableName>(table: Table, id: string): Row<Table>;
  /** Refuses if there is none. */
  account(folioId: string): Account;
}

/** One thing that a user does. It throws a Refusal to change nothing. */
export type Action<Input, Result = void> = (desk: Desk, input: Input) => Result;

export function checkManager({ books, staffId }: Pick<Desk, 'books' | 'staffId'>): void {
  if (!isManager(books, staffId)) throw new Refusal('common.refused.managerOnly');
}

/** For what desk staff may do once a manager has given their PIN. */
export function checkApproved(
  { books, staffId, approvedBy }: Desk,
  key: Refusal['key'] = 'common.refused.managerOnly',
  details?: Refusal['details'],
): void {
  if (!isManager(books, approvedBy ?? staffId)) throw new ManagerNeeded(key, details);
}

/** Goes on only once the user has said that this is right. */
export function ask(desk: Desk, ...question: ConstructorParameters<typeof Question>): void {
  if (!desk.confirmed?.includes(question[0])) throw new Question(...question);
}

export function mark(desk: Desk, kind: Mark['kind'], targetId: string, about?: Pick<Mark, 'stayId' | 'intoId'>): void {
  desk.put('marks', { id: markId(kind, targetId), kind, targetId, ...about, at: desk.now, staffId: desk.staffId });
}

// Later than the version it replaces even on a slow clock, or sync would bring that version back.
function stampAfter(previous: Instant | undefined, now: Instant): Pick<Row, 'updatedAt' | 'writtenAt'> {
  if (previous === undefined || previous < now) return { updatedAt: now };
  return { updatedAt: toInstant(Date.parse(previous) + 1), writtenAt: now };
}

/** Runs an action without writing: what it would return, and what it would change. */
export function rehearse<Input, Result>(
  books: Books,
  actor: Actor,
  action: Action<Input, Result>,
  input: Input,
): { result: Result; changes: Changes } {
  const draft = draftOf(books);
  const desk: Desk = {
    ...actor,
    books: draft,
    put<Table extends TableName>(table: Table, fields: Unstamped<Table>) {
      const { writtenAt: _before, ...own } = fields as Pick<Row, 'id' | 'writtenAt'>;
      const stamp = stampAfter(books.get(table, own.id)?.updatedAt, actor.now);
      const row = { ...own, ...stamp, deviceId: actor.deviceId } as unknown as Row<Table>;
      draft.put(table, row);
      return row;
    },
    need(table, id) {
      const row = draft.get(table, id);
      if (!row) throw new Refusal('common.refused.notFound');
      return row;
    },
    account(folioId) {
      const account = readAccount(draft, folioId, actor.now);
      if (!accountExists(account)) throw new Refusal('common.refused.notFound');
      return account;
    },
  };
  return { result: action(desk, input), changes: { put: draft.draft.pending } };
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
