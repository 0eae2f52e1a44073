import AsyncStorage from '@react-native-async-storage/async-storage';
import { addYears } from 'date-fns/addYears';
import { holdsAt, type Entitlement, type ProductId } from '@/lib/domain/plans/entitlement';
import type { Instant } from '@/lib/domain/time/calendar';
import { BillingError, type Billing, type Product } from './billing-types';
import { isOnline } from './network';

const STORAGE_KEY = 'purchases';

const PRODUCTS: Product[] = [
  { id: 'pro', price: '$49.99' },
  { id: 'business', price: '$99.99' },
  { id: 'removeAds', price: '$9.99' },
];

/** When each product that was ever bought ends. */
type Purchases = Partial<Record<ProductId, Instant>>;

const readPurchases = async (): Promise<Purchases> => JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');

/** Grants a product until a moment, or with a moment in the past, expires it. */
export async function setLocalPurchase(productId: ProductId, expiresAt: Instant): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...(await readPurchases()), [productId]: expiresAt }));
}

async function getEntitlement(): Promise<Entitlement> {
  const purchases = await readPurchases();
  const now = new Date().toISOString();
  const plans = (['business', 'pro'] as const).filter((plan) => purchases[plan]);
  const plan = plans.find((bought) => holdsAt(purchases[bought], now)) ?? plans[0];
  return {
    tier: plan ?? 'free',
    expiresAt: plan && purchases[plan],
    removeAds: purchases.removeAds !== undefined,
    removeAdsExpiresAt: purchases.removeAds,
    lastCheckedAt: now,
  };
}

async function checkOnline(): Promise<void> {
  if (!(await isOnline())) throw new BillingError('offline');
}

/** The local version. It takes no money and contacts nobody, but needs a connection as a store would. */
export const billing: Billing = {
  getProducts: async () => PRODUCTS,
  getEntitlement,
  async buy(productId) {
    await checkOnline();
    await setLocalPurchase(productId, addYears(Date.now(), 1).toISOString());
    return getEntitlement();
  },
  async restore() {
    await checkOnline();
    return getEntitlement();
  },
};
