import { withReport, type Entitlement } from '@/lib/domain/plans/entitlement';
import { persistedStore } from './persisted';

/** The plan as Billing last reported it. */
export const useEntitlement = persistedStore<{ entitlement?: Entitlement }>('entitlement', () => ({}));

export function cacheEntitlement(report: Entitlement): void {
  useEntitlement.setState(({ entitlement }) => ({ entitlement: withReport(entitlement, report) }));
}
