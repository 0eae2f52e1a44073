import { closeShift, openShift } from '@/lib/actions/shifts';
import type { Shift } from '@/lib/domain/records/staff';
import { drawerOf, lastHandovers, openShifts, shiftCash, type ShiftCash } from '@/lib/domain/staff/shifts';
import { useDevice } from '@/lib/stores/device-store';
import { useAction } from './use-action';
import { useBooks } from './use-books';

export function useShifts(): { open: Shift[]; handovers: Shift[]; isHere(shift: Shift): boolean } {
  const { deviceId } = useDevice();
  return {
    open: useBooks(openShifts),
    handovers: useBooks(lastHandovers, deviceId),
    isHere: (shift) => drawerOf(shift) === deviceId,
  };
}

export const useShiftCash = (shift: Shift): ShiftCash => useBooks(shiftCash, shift);

export const useOpenShift = () => useAction(openShift);
export const useCloseShift = () => useAction(closeShift);
