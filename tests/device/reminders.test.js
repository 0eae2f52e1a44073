import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';
import { useBannerRooms, useReminderSchedule, useSetReminderTime } from '@/lib/hooks/use-reminders';
import { StoreContext, queryClient } from '@/lib/hooks/use-store';
import { i18n } from '@/lib/i18n';
import { useReminderSettings } from '@/lib/stores/reminder-store';
import { useSignedInStaff } from '@/lib/stores/staff-store';
import { fakeAppState } from '../fakes/app-state';
import { system } from '../fakes/expo-notifications';
import { openHotel } from '../support/hotel';

let hotel, app, switchTo;

const useReminders = () => ({
  schedule: useReminderSchedule(),
  banner: useBannerRooms(),
  setTime: useSetReminderTime(),
});

async function launch(access) {
  system.reset(access);
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <StoreContext value={hotel.store}>{children}</StoreContext>
    </QueryClientProvider>
  );
  app = (await renderHookAsync(useReminders, { wrapper })).result;
  await settle();
}

/** Does something, and waits for the schedule to follow. */
async function settle(work = () => undefined) {
  const result = await act(async () => work());
  await act(() => jest.advanceTimersByTimeAsync(2000));
  return result;
}

const times = () => system.pending.map(({ at }) => at.slice(0, 16));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-06-10T07:00:00Z') });
  queryClient.clear();
  useReminderSettings.setState(useReminderSettings.getInitialState());
  useSignedInStaff.setState({ staffId: undefined });
  switchTo = fakeAppState();
  hotel = await openHotel({ timeZone: 'Asia/Ho_Chi_Minh' });
});

test('notifications follow a check-in, new dates, the time, a check-out and a restore', async () => {
  await launch('granted');
  const stay = await settle(() => hotel.walkIn());
  expect(system.pending).toEqual([{ at: '2027-06-12T02:00:00.000Z', title: 'Checking out today', body: 'Room 101' }]);
  await settle(() => hotel.changeDates(stay, { end: '2027-06-13 11:00' }));
  expect(times()).toEqual(['2027-06-13T02:00']);
  await settle(() => app.current.setTime('06:30'));
  expect(times()).toEqual(['2027-06-12T23:30']);
  const tables = hotel.snapshot();
  await settle(() => hotel.checkOut(stay));
  expect(times()).toEqual([]);
  await settle(() => hotel.store.replace(() => ({ tables, pictures: new Map() })));
  expect(times()).toEqual(['2027-06-12T23:30']);
});

test('a payment reschedules nothing, and a change of language does', async () => {
  const stay = await hotel.walkIn();
  await launch('granted');
  await settle(() => hotel.pay(stay, 1000));
  expect(system.rewrites).toBe(1);
  i18n.addResource('es', 'translation', 'reminders.today', 'Salen hoy');
  await settle(() => i18n.changeLanguage('es'));
  expect(system.pending[0].title).toBe('Salen hoy');
  await settle(() => i18n.changeLanguage('en'));
});

test('a save waits for no notification, and leaving the app right after it still schedules one', async () => {
  await launch('granted');
  await act(() => hotel.walkIn());
  expect(times()).toEqual([]);
  await act(() => switchTo('background'));
  expect(times()).toHaveLength(1);
});

test('permission is asked for once, after a check-in and not at launch', async () => {
  await hotel.walkIn();
  await launch('unasked');
  expect(system.prompts).toBe(0);
  // Android lets an app ask again after a first refusal.
  system.answer = 'unasked';
  await settle(() => hotel.walkIn());
  await settle(() => hotel.walkIn());
  expect(system.prompts).toBe(1);
});

test('without permission the banner comes instead, until permission is given in the settings', async () => {
  await hotel.walkIn({ end: '2027-06-11 11:00' });
  await hotel.walkIn();
  await launch('denied');
  expect([times(), app.current.banner]).toEqual([[], []]);
  jest.setSystemTime(new Date('2027-06-11T02:00:00Z'));
  await settle(() => switchTo('active'));
  expect(app.current.banner).toEqual(['101']);
  system.access = 'granted';
  await settle(() => switchTo('active'));
  expect([times(), app.current.banner]).toEqual([['2027-06-12T02:00'], []]);
});

test('if the system fails to schedule, the banner comes, and the next chance is taken', async () => {
  await hotel.walkIn({ rateType: 'hour', end: '2027-06-10 16:00' });
  await launch('granted');
  system.failure = new Error('Failed to schedule');
  await settle(() => hotel.walkIn());
  expect(app.current.banner).toEqual(['101']);
  system.failure = undefined;
  await settle(() => switchTo('active'));
  expect([times(), app.current.banner]).toEqual([['2027-06-12T02:00'], []]);
});

test('a clerk cannot change the time', async () => {
  useSignedInStaff.setState({ staffId: await hotel.addStaff('desk') });
  await launch('granted');
  expect(() => app.current.setTime('05:00')).toThrow('common.refused.managerOnly');
});
