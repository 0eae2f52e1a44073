import { groupOf, type Span } from '../records/fields';
import type { StayChange, StayStatus } from '../records/stays';
import type { Knows } from './changes';
import { ALL_TIME, lengthOf, overlapOf, without } from './spans';

/** Two desks changed one thing differently, each unaware of the other. */
export interface Conflict {
  kept: StayChange;
  lost: StayChange;
}

interface Merged {
  /** The changes to apply, in order. */
  applied: StayChange[];
  conflicts: Conflict[];
}

/** What has happened to the guest outlasts what another desk did without knowing of it. */
const WEIGHTS: Record<StayStatus, number> = { reserved: 0, cancelled: 0, no_show: 0, checked_in: 1, checked_out: 2 };

function statusOf(change: StayChange): StayStatus | undefined {
  if (change.kind === 'carried') return change.stay.status;
  return change.kind === 'status' ? change.status : undefined;
}

const weightOf = (change: StayChange): number => WEIGHTS[statusOf(change) ?? 'reserved'];

/** As opposed to the undoing of a check-out. */
const isCheckIn = (change: StayChange): boolean =>
  statusOf(change) === 'checked_in' && (change.kind !== 'status' || change.realAt !== undefined);

const subjectOf = (change: StayChange): string =>
  change.kind === 'discount' ? `discount ${change.discount.slot}` : change.kind;

function spanOf(change: StayChange): Span {
  if (change.kind === 'price') return { ...ALL_TIME, from: change.from ?? -Infinity };
  return change.kind === 'payer' ? change.span : ALL_TIME;
}

/** What two desks must share to agree. The minute at which each tapped its button is no part of it. */
function meaningOf(change: StayChange, isPartOfMove: boolean): unknown {
  switch (change.kind) {
    case 'status':
    case 'carried':
      return undefined;
    case 'arrival':
    case 'departure':
      return change.realAt;
    case 'period':
      return isPartOfMove ? [change.period.firstNight, change.period.firstUnit, change.period.units] : change.period;
    case 'room':
      return change.roomId;
    case 'price':
      return change.rate;
    case 'firstHours':
      return change.firstHours;
    case 'discount':
      return change.discount;
    case 'payer':
      return change.folioId;
    case 'guest':
      return change.guestId;
    case 'party':
      return [change.adults, change.companionIds];
    case 'channel':
      return [change.channelId, change.commissionPct];
  }
}

/** Of the states that several desks upgraded with, the last holds. */
function carriedConflicts(changes: StayChange[], knows: Knows): Conflict[] {
  const kept = changes.findLast((change) => change.kind === 'carried');
  if (!kept) return [];
  return changes
    .filter((lost) => lost.kind === 'carried')
    .filter((lost) => lost.order !== kept.order || lost.deviceId !== kept.deviceId)
    .filter(
      (lost) =>
        lost.entryIds.some((id) => !kept.entryIds.includes(id)) ||
        changes.some((change) => knows(change, lost) && !knows(change, kept)),
    )
    .map((lost) => ({ kept, lost }));
}

function statusConflicts(latest: StayChange[]): Conflict[] {
  const kept = latest.findLast((change) => latest.every((other) => weightOf(other) <= weightOf(change)));
  return latest.flatMap((lost) =>
    kept && statusOf(lost) !== statusOf(kept) && !isCheckIn(lost) ? { kept, lost } : [],
  );
}

/** A check-out, or its undoing, says that the guest did come when they came, though another desk had undone the check-in. */
function withoutUnseenUndoing(applied: StayChange[], later: StayChange, knows: Knows): StayChange[] {
  const undoings = applied.filter((move) => move.kind === 'status' && weightOf(move) === 0 && !knows(later, move));
  return applied.filter((change) => !undoings.some((move) => groupOf(move) === groupOf(change)));
}

/** Settles changes that several desks made to one stay. docs/sync.md gives the rules. */
export function mergeChanges(changes: StayChange[], knows: Knows): Merged {
  const moves = new Map(
    changes.flatMap((change) => (change.kind === 'status' ? [[groupOf(change), change.status]] : [])),
  );
  const differ = (a: StayChange, b: StayChange): boolean => {
    const isPartOfMove = moves.has(groupOf(a)) || moves.has(groupOf(b));
    return JSON.stringify(meaningOf(a, isPartOfMove)) !== JSON.stringify(meaningOf(b, isPartOfMove));
  };
  /** What is left of it after the changes that were made knowing of it. */
  const unreplaced = (change: StayChange): Span[] =>
    without(
      [spanOf(change)],
      changes.filter((other) => subjectOf(other) === subjectOf(change) && knows(other, change)).map(spanOf),
    );

  const carried = changes.findLast(({ kind }) => kind === 'carried');
  let applied: StayChange[] = [];
  const conflicts = carriedConflicts(changes, knows);
  let latestMoves: StayChange[] = [];
  for (const change of changes) {
    if (change.kind === 'carried' && change !== carried) continue;
    if (statusOf(change)) {
      latestMoves = [...latestMoves.filter((move) => !knows(change, move)), change];
      if (weightOf(change) > 0 && !isCheckIn(change)) applied = withoutUnseenUndoing(applied, change, knows);
      if (latestMoves.every((move) => weightOf(move) <= weightOf(change))) applied.push(change);
      continue;
    }
    // An undo of the check-in that was outlasted takes with it the dates that it put back.
    const group = groupOf(change);
    if (moves.get(group) === 'reserved' && !applied.some((move) => groupOf(move) === group)) continue;
    const needsGuest = (change.kind === 'period' || change.kind === 'room') && moves.get(group) !== 'checked_out';
    const checkOut = needsGuest && latestMoves.find((move) => statusOf(move) === 'checked_out' && !knows(change, move));
    const present = applied.findLast(({ kind }) => kind === change.kind);
    if (!checkOut) applied.push(change);
    else if ((!present || differ(present, change)) && unreplaced(change).length > 0)
      conflicts.push({ kept: checkOut, lost: change });
  }

  const overridden = applied.flatMap((lost, index) => {
    let left = unreplaced(lost);
    // From the last back, since only what holds in the end can have overridden it.
    for (const kept of applied.slice(index + 1).reverse()) {
      if (subjectOf(kept) !== subjectOf(lost)) continue;
      const overrides = left.some((span) => lengthOf(overlapOf(span, spanOf(kept))) > 0);
      if (overrides && differ(kept, lost)) return { kept, lost };
      left = without(left, [spanOf(kept)]);
    }
    return [];
  });
  return { applied, conflicts: [...conflicts, ...overridden, ...statusConflicts(latestMoves)] };
}
