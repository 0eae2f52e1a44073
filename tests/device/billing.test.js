import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, renderHookAsync } from '@testing-library/react-native';
import { billing, setLocalPurchase } from '@/lib/device/billing';
import { BillingError } from '@/lib/device/billing-types';
import { showsAds, tierAt } from '@/lib/domain/plans/entitlement';
import { usePlanCheck, usePurchasing } from '@/lib/hooks/use-plans';
import { StoreContext } from '@/lib/hooks/use-store';
import { useEntitlement } from '@/lib/stores/entitlement-store';
import { useSignedInStaff } from '@/lib/stores/staff-store';
import { fakeAppState } from '../fakes/app-state';
import { openHotel } from '../support/hotel';

const cached = () => useEntitlement.getState().entitlement;
const tier = () => tierAt(cached(), new Date().toISOString());

let hotel, purchasing, switchTo;
const buy = (product) => act(() => purchasing.buy(product));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-06-10T12:00:00Z') });
  await AsyncStorage.clear();
  useEntitlement.setState({ entitlement: undefined });
  useSignedInStaff.setState({ staffId: undefined });
  switchTo = fakeAppState();
  hotel = await openHotel();
  const wrapper = ({ children }) => <StoreContext value={hotel.store}>{children}</StoreContext>;
  const { result } = await renderHookAsync(() => [usePurchasing(), usePlanCheck()], { wrapper });
  [purchasing] = result.current;
});

test.each([
  ['business', 'removeAds', { expiresAt: '2028-06-10', removeAdsExpiresAt: '2028-09-01' }],
  ['removeAds', 'business', { expiresAt: '2028-09-01', removeAdsExpiresAt: '2028-06-10' }],
])('buying %s and later %s leaves each its own end', async (first, second, ends) => {
  await buy(first);
  jest.setSystemTime(new Date('2027-09-01T12:00:00Z'));
  await buy(second);
  expect(cached()).toMatchObject({ tier: 'business', removeAds: true });
  for (const [name, day] of Object.entries(ends)) expect(cached()[name]).toBe(`${day}T12:00:00.000Z`);
});

test('when Business runs out, a Pro plan that still runs takes over, and then nothing', async () => {
  await buy('pro');
  await buy('business');
  await setLocalPurchase('business', '2027-06-01T00:00:00.000Z');
  await act(() => switchTo('active'));
  expect(tier()).toBe('pro');
  await setLocalPurchase('pro', '2027-06-01T00:00:00.000Z');
  expect(await act(() => purchasing.restore())).toBe('nothingToRestore');
  expect(tier()).toBe('free');
});

test('offline, buying and restoring reject with "offline" and store nothing', async () => {
  for (const request of [() => billing.buy('pro'), () => billing.restore()]) {
    NetInfo.fetch.mockResolvedValueOnce({ isConnected: false });
    await expect(request()).rejects.toThrow('offline');
  }
  expect(showsAds(await billing.getEntitlement(), new Date().toISOString())).toBe(true);
});

test('a refusal, a cancel and a failed check leave the plan as it was', async () => {
  await buy('pro');
  const before = cached();
  jest.spyOn(billing, 'buy').mockRejectedValueOnce(new BillingError('refused'));
  await expect(purchasing.buy('business')).rejects.toMatchObject({ key: 'plans.refused' });
  jest.spyOn(billing, 'buy').mockRejectedValueOnce(new BillingError('cancelled'));
  expect(await purchasing.buy('business')).toBe('cancelled');
  jest.spyOn(billing, 'getEntitlement').mockRejectedValueOnce(new BillingError('offline'));
  await act(() => switchTo('active'));
  expect(cached()).toBe(before);
});

test('a clerk can neither buy nor restore', async () => {
  useSignedInStaff.setState({ staffId: await hotel.addStaff('desk') });
  for (const request of [() => purchasing.buy('pro'), purchasing.restore]) {
    await expect(request()).rejects.toMatchObject({ key: 'common.refused.managerOnly' });
  }
  expect((await billing.getEntitlement()).tier).toBe('free');
});
