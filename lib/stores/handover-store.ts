import { persistedStore } from './persisted';

/** The last handover that each profile has been shown on this device. */
export const useSeenHandovers = persistedStore<{ byStaff: Record<string, string> }>('handovers', () => ({
  byStaff: {},
}));

export const noteHandoverSeen = (staffId: string, shiftId: string): void =>
  void useSeenHandovers.setState(({ byStaff }) => ({ byStaff: { ...byStaff, [staffId]: shiftId } }));
