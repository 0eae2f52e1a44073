import { claimKey } from '@/lib/domain/folio/claims';
import type { Span } from '@/lib/domain/records/fields';
import type { Charge, Payment, Void } from '@/lib/domain/records/ledger';
import type { Shift } from '@/lib/domain/records/staff';
import { drawerOf } from '@/lib/domain/staff/shifts';
import { ascending, dayOf, toInstant, type Instant } from '@/lib/domain/time/calendar';
import { oldVoidOf, type OldFolio } from './balances';
import type { Old } from './schemas';

interface Context {
  stay: Old<'stays'> | undefined;
  spans: Map<string, Span>;
  rentals: Map<string | undefined, Old<'bikeRentals'>>;
}

const MIRROR_MS = Date.UTC(2020, 0);

/**
 * Two desks gave one id to the same line of a stay or a rental, and format 1 kept the first. Sync now keeps the last
 * write, so such a line's stamp is mirrored into the past, where the first is the latest.
 */
function firstWins({ sourceId, updatedAt }: Old<'charges' | 'voids'>): Instant {
  const since = Date.parse(updatedAt) - MIRROR_MS;
  return sourceId && since > 0 ? toInstant(Math.max(0, MIRROR_MS - since)) : updatedAt;
}

/** Fields that format 2 lacks are left on the rows, for its schemas to drop. */
export function carryLines(folio: OldFolio, { stay, spans, rentals }: Context): { charges: Charge[]; voids: Void[] } {
  const carried = ({ sourceId }: { sourceId?: string }): true | undefined =>
    (stay && sourceId === stay.id) || undefined;
  const toVoid = (entry: Old<'voids'>): Void => ({
    ...entry,
    updatedAt: firstWins(entry),
    cause: entry.reason ? 'mistake' : 'undone',
    reason: entry.reason || undefined,
    carried: carried(entry),
  });
  const voids = folio.voids.filter((entry) => carried(entry) ?? !folio.superseded.has(entry.id)).map(toVoid);

  const charges = folio.charges.map((charge): Charge => {
    const { id, kind, stayId, updatedAt, deviceId, date, targetId, refundId, unitsReturned } = charge;
    const fallsWithTarget = kind === 'discount' && folio.charges.some((other) => other.id === targetId);
    const cause = oldVoidOf(folio, refundId) ?? (fallsWithTarget ? undefined : oldVoidOf(folio, targetId));
    if (cause) voids.push({ ...toVoid(cause), id: `${cause.id}/${id}`, groupId: cause.id, targetId: id });
    if (folio.superseded.has(id) && !carried(charge)) {
      voids.push({ id: `${id}/superseded`, updatedAt, deviceId, stayId, targetId: id, cause: 'undone', at: date });
    }
    const rental = rentals.get(charge.sourceId);
    return {
      ...charge,
      updatedAt: firstWins(charge),
      groupId: refundId,
      carried: carried(charge),
      span: unitsReturned ? { from: 0, to: Math.ceil(unitsReturned) } : spans.get(id),
      booked: (stay?.status === 'reserved' && (kind === 'service' || kind === 'extra')) || undefined,
      ...(rental?.lineIds?.[0] === id && { returnedAt: rental.end, claim: { key: claimKey('return', rental.id) } }),
    };
  });
  return { charges, voids };
}

/** Format 1 told a payment's shift from its stamp: the device that saved it, and when. */
export function carryPayments(payments: Old<'payments'>[], shifts: Shift[], zone: string): Payment[] {
  const waiting = [...shifts].sort(
    (a, b) => ascending(b.openedAt, a.openedAt) || ascending(b.closedAt ?? '~', a.closedAt ?? '~'),
  );
  const latest = new Map<string, Shift>();
  const shiftOf = new Map<object, Shift>();
  for (const payment of [...payments].sort((a, b) => ascending(a.updatedAt, b.updatedAt))) {
    for (let next = waiting.at(-1); next && next.openedAt <= payment.updatedAt; next = waiting.at(-1)) {
      latest.set(drawerOf(next), next);
      waiting.pop();
    }
    const shift = latest.get(payment.deviceId);
    if (shift && payment.updatedAt <= (shift.closedAt ?? payment.updatedAt)) shiftOf.set(payment, shift);
  }
  return payments.map((payment) => {
    const { at, updatedAt } = payment;
    const shift = shiftOf.get(payment);
    const beforeShift = (shift && at < shift.openedAt && dayOf(at, zone) < dayOf(shift.openedAt, zone)) || undefined;
    return { ...payment, enteredAt: updatedAt > at ? updatedAt : undefined, shiftId: shift?.id, beforeShift };
  });
}
