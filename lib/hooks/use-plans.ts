import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { checkManager } from '@/lib/actions/desk';
import { billing } from '@/lib/device/billing';
import { BillingError, type Product } from '@/lib/device/billing-types';
import { watchOnline } from '@/lib/device/network';
import {
  holdingOf,
  showsAds,
  tierAt,
  type Entitlement,
  type Holding,
  type ProductId,
} from '@/lib/domain/plans/entitlement';
import type { Tier } from '@/lib/domain/plans/plans';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { cacheEntitlement, useEntitlement } from '@/lib/stores/entitlement-store';
import { useTier } from './use-access';
import { currentActor } from './use-action';
import { currentInstant, useNow } from './use-now';
import { useStore } from './use-store';

/** Follows the clock, so that the Plans screen sees a plan run out. */
export function useLiveTier(): Tier {
  const now = useNow();
  return useEntitlement(({ entitlement }) => tierAt(entitlement, now));
}

export function useHolding(product: ProductId): Holding {
  return holdingOf(useEntitlement().entitlement, product, useNow());
}

export function useIsOnline(): boolean {
  const [online, setOnline] = useState(true);
  useEffect(() => watchOnline(setOnline), []);
  return online;
}

export function useProducts(online: boolean): UseQueryResult<Product[]> {
  return useQuery({ queryKey: ['products', online], queryFn: () => billing.getProducts() });
}

/** Asks Billing at the start, on each return to the app, and when the cached plan runs out. */
export function usePlanCheck(): void {
  const tier = useTier();
  useEffect(() => {
    // Where Billing can't answer, the cached plan stands.
    const check = (): void => void billing.getEntitlement().then(cacheEntitlement, () => undefined);
    check();
    const waking = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => waking.remove();
  }, [tier]);
}

interface Purchasing {
  buy(product: ProductId): Promise<'bought' | 'cancelled'>;
  restore(): Promise<'restored' | 'nothingToRestore' | 'cancelled'>;
}

export function usePurchasing(): Purchasing {
  const store = useStore();

  /** Undefined if the user cancels. */
  async function ask(request: () => Promise<Entitlement>): Promise<Entitlement | undefined> {
    checkManager({ books: store.books, staffId: currentActor().staffId });
    try {
      const report = await request();
      cacheEntitlement(report);
      return report;
    } catch (error) {
      if (!(error instanceof BillingError)) throw error;
      if (error.reason === 'cancelled') return undefined;
      throw new Refusal(`plans.${error.reason}`);
    }
  }

  return {
    buy: async (product) => ((await ask(() => billing.buy(product))) ? 'bought' : 'cancelled'),
    async restore() {
      const report = await ask(() => billing.restore());
      if (!report) return 'cancelled';
      // Every product hides the ads, so ads mean that none is in force.
      return showsAds(report, currentInstant()) ? 'nothingToRestore' : 'restored';
    },
  };
}
