import { checkFeature } from '@/lib/domain/plans/plans';
import type { Shift } from '@/lib/domain/records/staff';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { drawerOf, lastHandoverOn, shiftCash, shiftOn } from '@/lib/domain/staff/shifts';
import { checkManager, type Desk } from './desk';

export function openShift(desk: Desk, { id, cash }: { id: string; cash: number }): Shift {
  const { books, deviceId } = desk;
  const opened = books.get('shifts', id);
  if (opened) return opened;
  checkFeature(desk.tier, 'staff');
  const staff = books.get('staff', desk.staffId);
  if (!staff?.active) throw new Refusal('staff.refused.signIn');
  if (shiftOn(books, deviceId)) throw new Refusal('staff.refused.shiftOpen');
  return desk.put('shifts', {
    id,
    staffId: staff.id,
    drawerId: deviceId,
    number: (lastHandoverOn(books, deviceId)?.number ?? 0) + 1,
    openedAt: desk.now,
    openingCash: cash,
    note: '',
  });
}

/** Whoever is at the drawer can close its shift, on any plan. One left open on another device takes a manager. */
export function closeShift(desk: Desk, { id, cash, note = '' }: { id: string; cash: number; note?: string }): Shift {
  const shift = desk.need('shifts', id);
  if (shift.closedAt) throw new Refusal('staff.refused.shiftClosed');
  const drawerId = drawerOf(shift);
  if (drawerId !== desk.deviceId) checkManager(desk);
  return desk.put('shifts', {
    ...shift,
    drawerId: drawerId || undefined,
    closedAt: desk.now,
    closedBy: desk.staffId,
    closingCash: cash,
    expectedCash: shiftCash(desk.books, shift).expected,
    note,
  });
}
