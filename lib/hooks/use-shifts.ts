import { closeShift, openShift } from '@/lib/actions/shifts';
import type { Shift } from '@/lib/domain/records/staff';
import {
  drawerOf,
  expectedInDrawer,
  lastHandoverOn,
  lastHandovers,
  openShifts,
  shiftCash,
  shiftOn,
  shiftsClosedWithin,
  type ShiftCash,
} from '@/lib/domain/staff/shifts';
import type { Period } from '@/lib/domain/time/calendar';
import { useDevice } from '@/lib/stores/device-store';
import { noteHandoverSeen, useSeenHandovers } from '@/lib/stores/handover-store';
import { useAction } from './use-action';
import { useBooks, useSelected } from './use-books';

export function useShifts(): { open: Shift[]; handovers: Shift[]; isHere(shift: Shift): boolean } {
  const { deviceId } = useDevice();
  return {
    open: useBooks(openShifts),
    handovers: useBooks(lastHandovers, deviceId),
    isHere: (shift) => drawerOf(shift) === deviceId,
  };
}

export const useShiftCash = (shift: Shift): ShiftCash => useBooks(shiftCash, shift);

export const useExpectedInDrawer = (): number | undefined => useBooks(expectedInDrawer, useDevice().deviceId);

export const usePastShifts = (period: Period): Shift[] => useBooks(shiftsClosedWithin, period);

export function useHasOpenShift(): boolean {
  const { deviceId } = useDevice();
  return useSelected((books) => shiftOn(books, deviceId) !== undefined);
}

/** This drawer's last handover, if somebody else wrote it and this person has not seen it. */
export function useUnseenHandover(staffId: string): { shift: Shift; markSeen(): void } | undefined {
  const { deviceId } = useDevice();
  const shift = useSelected((books) => lastHandoverOn(books, deviceId));
  const seenId = useSeenHandovers(({ byStaff }) => byStaff[staffId]);
  if (!shift || shift.id === seenId || (shift.closedBy ?? shift.staffId) === staffId) return undefined;
  return { shift, markSeen: () => noteHandoverSeen(staffId, shift.id) };
}

export const useOpenShift = () => useAction(openShift);
export const useCloseShift = () => useAction(closeShift);
