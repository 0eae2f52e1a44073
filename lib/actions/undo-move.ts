import { voidOf } from '@/lib/domain/books/voids';
import { claimKey } from '@/lib/domain/folio/claims';
import { entriesOf } from '@/lib/domain/folio/groups';
import { payerFoliosOf } from '@/lib/domain/folio/ledger';
import { lineRowsOf } from '@/lib/domain/folio/stored-lines';
import { propertyOf } from '@/lib/domain/books/property';
import { groupOf } from '@/lib/domain/records/fields';
import type { Stay, StayStatus } from '@/lib/domain/records/stays';
import { stepsOf } from '@/lib/domain/stays/history';
import { checkRoomFree, wrongStatus } from '@/lib/domain/stays/occupancy';
import { bookedPeriod, isSamePeriod, periodOf, withDates } from '@/lib/domain/stays/periods';
import type { Step, Terms } from '@/lib/domain/stays/terms';
import { stayThatIs } from './check-in';
import { checkApproved, type Desk } from './desk';
import { undoDirtying } from './housekeeping';
import {
  needHistory,
  needStay,
  newGroup,
  postChange,
  postCharge,
  type Group,
  type Posted,
  type StayRef,
} from './posting';
import { postVoids } from './voids';

const COMES_FROM: Record<StayStatus, StayStatus | undefined> = {
  reserved: undefined,
  checked_in: 'reserved',
  checked_out: 'checked_in',
  cancelled: 'reserved',
  no_show: 'reserved',
};

/** All that the last move to a status changed, on each desk that made it. */
function stepsOfMove(steps: Step[], status: StayStatus): Step[] {
  const isMove = ({ change }: Step): boolean =>
    change.kind === 'status' && change.status === status && change.realAt !== undefined;
  const first = steps.findLastIndex((step) => isMove(step) && step.before.stay.status !== status);
  const groups = steps.flatMap((step, index) =>
    first >= 0 && index >= first && isMove(step) ? groupOf(step.change) : [],
  );
  return steps.filter(({ change }) => groups.includes(groupOf(change)));
}

/** What a check-out let go is billed again today, so that the day of the check-out stays as it was. */
function billAgain(desk: Desk, group: Group, { stay, discounts }: Terms, steps: Step[]): void {
  const { books } = desk;
  for (const { id, slot } of discounts) {
    if (steps.some(({ change }) => change.id === id))
      postChange(desk, group, stay.id, { kind: 'discount', discount: { slot } });
  }
  const groupIds = new Set(steps.map(({ change }) => groupOf(change)));
  for (const entry of [...groupIds].flatMap((id) => entriesOf(books, id))) {
    if (!('qty' in entry) || entry.kind !== 'discount' || voidOf(books, entry)) continue;
    const { id: endsId, kind, targetId, qty, unitPrice, taxRate, taxIncluded, taxPart } = entry;
    postCharge(desk, newGroup(desk), entry.stayId, {
      kind,
      label: 'discountEnded',
      description: '',
      endsId,
      targetId,
      qty,
      unitPrice,
      taxRate,
      taxIncluded,
      taxPart,
      claim: { key: claimKey('end', endsId) },
    });
  }
}

/** Puts the stay and its room back as they were before its last move. Money that changed hands stays recorded. */
export function undoMove(desk: Desk, { stayId, status }: StayRef & Pick<Stay, 'status'>): Posted {
  checkApproved(desk);
  const { books, now } = desk;
  // Naming the move keeps a second tap from undoing the one before it.
  const stay = stayThatIs(desk, stayId, status);
  const back = COMES_FROM[status];
  if (!back) throw wrongStatus(stay);
  const { terms, ...history } = needHistory(desk, stayId);
  const own = stepsOfMove(stepsOf(history).steps, status);
  /** The stay before the move changed this, unless it has been changed again since. */
  const before = (kind: 'period' | 'firstHours'): Stay | undefined => {
    const changed = own.filter(({ change }) => change.kind === kind);
    const left = changed.at(-1)?.after.stay;
    const holds = left && (kind === 'period' ? isSamePeriod(left, stay) : left.firstHours === stay.firstHours);
    return holds ? changed[0]?.before.stay : undefined;
  };

  const group = newGroup(desk);
  postChange(desk, group, stayId, { kind: 'status', status: back });
  // A check-out from before an upgrade has no steps of its own, so its booked dates are counted afresh.
  const asBooked =
    status === 'checked_out' && own.length === 0
      ? withDates(stay, bookedPeriod(stay), propertyOf(books).timeZone)
      : undefined;
  const period = before('period') ?? asBooked;
  if (period && !isSamePeriod(period, stay))
    postChange(desk, group, stayId, { kind: 'period', period: periodOf(period) });
  const priced = before('firstHours');
  if (priced) postChange(desk, group, stayId, { kind: 'firstHours', firstHours: priced.firstHours, listed: true });
  checkRoomFree(books, needStay(desk, stayId), now, { goingBack: true });
  undoDirtying(
    desk,
    own.map(({ change }) => change),
  );

  billAgain(desk, group, terms, own);
  if (back === 'reserved') {
    const lines = [stay, ...payerFoliosOf(books, stayId)].flatMap(({ id }) => lineRowsOf(books, id));
    postVoids(
      desk,
      newGroup(desk),
      lines.filter(({ kind }) => kind === 'fee'),
      { cause: 'undone' },
    );
  }
  return { account: desk.account(stayId) };
}
