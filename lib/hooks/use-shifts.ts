import { closeShift, openShift } from '@/lib/actions/shifts';
import type { Shift } from '@/lib/domain/records/staff';
import { drawerOf, lastHandovers, openShifts, shiftCash, type ShiftCash } from '@/lib/domain/shifts';
import { useDevice } from '@/lib/stores/device-store';
import { useAction } from './use-action';
import { useBooks } from './use-books';
import { currentInstant } from './use-now';

export function useShifts(): { open: Shift[]; handovers: Shift[]; isHere(shift: Shift): boolean } {
  const { deviceId } = useDevice();
  return useBooks(['shifts', deviceId], (books) => ({
    open: openShifts(books),
    handovers: lastHandovers(books, deviceId),
    isHere: (shift: Shift) => drawerOf(shift) === deviceId,
  }));
}

export const useShiftCash = (shift: Shift): ShiftCash =>
  useBooks(['shift-cash', shift.id], (books) => shiftCash(books, shift, currentInstant()));

export const useOpenShift = () => useAction(openShift);
export const useCloseShift = () => useAction(closeShift);
