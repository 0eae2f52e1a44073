import { tierAt } from '@/lib/domain/plans/entitlement';
import { hasFeature, type Feature, type Tier } from '@/lib/domain/plans/plans';
import { isManager } from '@/lib/domain/staff/roles';
import { useEntitlement } from '@/lib/stores/entitlement-store';
import { screenOwner, useSignedInStaff } from '@/lib/stores/staff-store';
import { useSelected } from './use-books';
import { currentInstant } from './use-now';

export const useTier = (): Tier => useEntitlement(({ entitlement }) => tierAt(entitlement, currentInstant()));

export const useHasFeature = (feature: Feature): boolean => hasFeature(useTier(), feature);

export function useIsManager(): boolean {
  const staffId = useSignedInStaff(screenOwner);
  return useSelected((books) => isManager(books, staffId));
}
