import { standingVoids, voidOf } from '@/lib/domain/books/voids';
import { readAccount } from '@/lib/domain/folio/account';
import { areRivals, claimKey, claimsOn, firstInstead } from '@/lib/domain/folio/claims';
import { findLine, lineOf } from '@/lib/domain/folio/folio';
import { entriesOf, type Entry } from '@/lib/domain/folio/groups';
import { isVoidable, sizeOf, type FolioLine } from '@/lib/domain/folio/lines';
import { groupOf } from '@/lib/domain/records/fields';
import type { Void } from '@/lib/domain/records/ledger';
import type { LineRow } from '@/lib/domain/records/tables';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { changesOf } from '@/lib/domain/stays/changes';
import { checkReason } from './concessions';
import { checkApproved, type Desk } from './desk';
import { newGroup, type Group, type Posted } from './posting';

export interface LineRef {
  folioId: string;
  lineId: string;
}

type Target = Pick<Void, 'id' | 'stayId'> & { frees?: Pick<Void, 'spans' | 'changeId'> };
type Why = Pick<Void, 'cause' | 'reason'>;

const isLine = (entry: Target | Entry): entry is LineRow => 'kind' in entry && !('order' in entry);

/** Lines that only repeat a target go with it, or they would count in its place. */
export function postVoids(desk: Desk, group: Group, targets: (Target | Entry)[], why: Why): void {
  const { books, now: at } = desk;
  const repeats = targets
    .filter(isLine)
    .flatMap((line) =>
      line.claim ? claimsOn(books, line.claim.key).filter((row) => firstInstead(books, row)?.id === line.id) : [],
    );
  for (const target of [...targets, ...repeats]) {
    const frees = 'frees' in target ? target.frees : undefined;
    const standing = voidOf(books, target);
    if (!standing || standing.carried)
      desk.put('voids', { ...group.next(), ...why, ...frees, stayId: target.stayId, targetId: target.id, at });
  }
}

/** Does work that strikes lines out or back in, unless more would then have gone out of a folio than came in. */
export function keepingWhole(desk: Desk, entries: { stayId: string }[], work: () => void): void {
  const before = [...new Set(entries.map(({ stayId }) => stayId))].map((id) => readAccount(desk.books, id, desk.now));
  work();
  for (const { id, folio: was, overDiscounted } of before) {
    const account = readAccount(desk.books, id, desk.now);
    const { refundable, security } = account.folio;
    if (refundable < Math.min(0, was.refundable))
      throw new Refusal('folio.refused.voidUnderRefunds', { amount: Math.max(0, was.refundable) });
    if (security < Math.min(0, was.security))
      throw new Refusal('folio.refused.voidUnderSecurity', { amount: Math.max(0, was.security) });
    if (account.overDiscounted && !overDiscounted) throw new Refusal('folio.refused.usedSince');
  }
}

function targetsOf({ books }: Desk, line: FolioLine): (Target | Entry)[] {
  const { stayId } = line.record;
  if (line.type === 'room') {
    const { discount, spans } = line;
    if (!discount) return [{ id: line.id, stayId, frees: { spans, changeId: line.record.id } }];
    const givings = changesOf(books, stayId).filter(
      (change) => change.kind === 'discount' && change.discount.slot === discount.slot,
    );
    return [{ id: discount.id, stayId }, ...givings];
  }
  if (line.type === 'charge') return [line.record];
  return entriesOf(books, groupOf(line.record));
}

export function voidLine(desk: Desk, { folioId, lineId, reason }: LineRef & { reason: string }): Posted {
  checkApproved(desk);
  checkReason(reason);
  const line = lineOf(desk.account(folioId).folio, lineId);
  if (line.struck) throw new Refusal('folio.refused.alreadyVoided');
  if (!isVoidable(line)) throw new Refusal('folio.refused.notVoidable');
  const targets = targetsOf(desk, line);
  const group = newGroup(desk);
  keepingWhole(desk, targets, () => postVoids(desk, group, targets, { cause: 'mistake', reason: reason.trim() }));
  return { account: desk.account(folioId), amount: sizeOf(line), undoId: group.id };
}

/** The lines that have since taken the place of a voided one. */
function successorsOf({ books }: Desk, { targetId }: Void): LineRow[] {
  const line = entriesOf(books, targetId)
    .filter(isLine)
    .find(({ id }) => id === targetId);
  const rivals = line?.claim ? claimsOn(books, line.claim.key).filter((row) => areRivals(row, line)) : [];
  return [...rivals, ...claimsOn(books, claimKey('correction', targetId))].filter((row) => !voidOf(books, row));
}

/** The line is back, and draws on credit that has been refunded or spent in the meantime. */
function overdrawsCredit(desk: Desk, { stayId, targetId }: Void): boolean {
  const { folio } = desk.account(stayId);
  const kind = findLine(folio, targetId)?.kind;
  return (kind === 'credit_out' || kind === 'fee') && folio.balance > 0;
}

/** Taking back a correction voids the line that it posted. */
export function takeBack(desk: Desk, group: Group, voids: Void[]): void {
  const successors = voids.flatMap((entry) => successorsOf(desk, entry).map((line) => ({ entry, line })));
  if (successors.some(({ entry }) => entry.cause !== 'corrected')) throw new Refusal('folio.refused.usedSince');
  const replacements = successors.map(({ line }) => line);
  keepingWhole(desk, [...voids, ...replacements], () =>
    postVoids(desk, group, [...replacements, ...voids], { cause: 'undone' }),
  );
  if (voids.some((entry) => overdrawsCredit(desk, entry))) throw new Refusal('folio.refused.usedSince');
}

/** Takes back the void that struck a line, on whichever desks it was made. */
export function restoreLine(desk: Desk, { folioId, lineId }: LineRef): Posted {
  checkApproved(desk);
  const line = lineOf(desk.account(folioId).folio, lineId);
  const { voidedBy } = line;
  if (!voidedBy) throw new Refusal('folio.refused.notVoided');
  if (voidedBy.carried) throw new Refusal('folio.refused.notVoidable');
  const voids = standingVoids(desk.books, voidedBy.stayId)
    .filter(({ targetId }) => targetId === voidedBy.targetId)
    .flatMap((entry) => entriesOf(desk.books, groupOf(entry)))
    .filter((entry) => 'cause' in entry);
  const group = newGroup(desk);
  takeBack(desk, group, voids);
  return { account: desk.account(folioId), amount: sizeOf(line), undoId: group.id };
}
