import { useEffect, useState } from 'react';
import { adSlot, type Ad } from '@/lib/device/ad-slot';
import { showsAds } from '@/lib/domain/plans/entitlement';
import { useEntitlement } from '@/lib/stores/entitlement-store';
import { useNow } from './use-now';

const PATIENCE_MS = 3000;

/** Undefined on a plan without ads, and where the ad is slow or fails. */
export function useAd(): Ad | undefined {
  const now = useNow();
  const isWanted = useEntitlement(({ entitlement }) => showsAds(entitlement, now));
  const [ad, setAd] = useState<Ad>();
  useEffect(() => {
    if (!isWanted) return;
    const deadline = Date.now() + PATIENCE_MS;
    adSlot.load().then(
      (loaded) => Date.now() <= deadline && setAd(loaded),
      () => undefined,
    );
  }, [isWanted]);
  return isWanted ? ad : undefined;
}
