import { act, renderHookAsync } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useBackupChores, useDailyBackup } from '@/lib/hooks/use-daily-backup';
import { StoreContext } from '@/lib/hooks/use-store';
import { useDailyBackups, useLastBackup } from '@/lib/stores/backup-store';
import { fakeAppState } from '../fakes/app-state';
import { device } from '../fakes/expo-file-system';
import { commitAll, open } from '../storage/on-device';
import { checkIn, onboarding, property } from '../storage/sample';

jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));
jest.mock('expo-sharing', () => require('../fakes/expo-sharing'));

let store, daily, switchTo;

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const daysSaved = () => device.files('/picked').map((path) => /2027-06-(\d+)/.exec(path)?.[1] ?? path);

async function comeBackOn(day) {
  jest.setSystemTime(new Date(`2027-06-${day}T09:00:00Z`));
  await switchTo('active');
  await pass(11_000);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-06-10T07:00:00Z') });
  switchTo = fakeAppState();
  useDailyBackups.setState(useDailyBackups.getInitialState(), true);
  device.reset();
  device.isAndroid = Platform.OS === 'android';
  store = await commitAll(await open(), onboarding, checkIn('a'));
  const wrapper = ({ children }) => <StoreContext value={store}>{children}</StoreContext>;
  daily = (await renderHookAsync(() => (useBackupChores(), useDailyBackup()), { wrapper })).result;
  void daily.current?.turnOn();
  await pass(1000);
});

afterEach(() => jest.useRealTimers());

test('only Android offers a daily backup, and choosing the folder saves the first', () => {
  expect([daily.current?.isOn, daysSaved()]).toEqual(device.isAndroid ? [true, ['10']] : [undefined, []]);
});

if (Platform.OS === 'android') {
  test('one is saved each day, the last seven are kept, and no other file is touched', async () => {
    device.put('/picked/mine.json', '{}');
    for (const day of [10, 11, 12, 13, 13, 14, 15, 16, 17]) await comeBackOn(day);
    // Left open overnight.
    await pass(10 * 3_600_000);
    expect(daysSaved()).toEqual(['/picked/mine.json', '12', '13', '14', '15', '16', '17', '18']);
    expect(JSON.parse(device.text(device.files('/picked').at(-1))).tables.payments).toHaveLength(1);
  });

  test('a week with another property’s books does not push this one’s backup out', async () => {
    const other = { ...store.books.get('property', property.id), id: 'other' };
    await store.replace(() => ({ tables: { property: [other] }, pictures: new Map() }));
    for (let day = 11; day <= 18; day++) await comeBackOn(day);
    expect(daysSaved().slice(0, 2)).toEqual(['10', '12']);
  });

  test('a failure is shown until a later try succeeds, and turning it off stops it', async () => {
    const folder = device.entries.get('/picked');
    device.entries.delete('/picked');
    await comeBackOn(11);
    expect(daily.current.failure).toBe('Its folder can no longer be reached.');
    expect(useLastBackup.getState().last.at).toContain('2027-06-10');

    device.entries.set('/picked', folder);
    await pass(31 * 60_000);
    expect([daily.current.failure, daysSaved()]).toEqual([undefined, ['10', '11']]);
    await act(async () => daily.current.turnOff());
    await comeBackOn(12);
    expect(daysSaved()).toEqual(['10', '11']);
  });
}
