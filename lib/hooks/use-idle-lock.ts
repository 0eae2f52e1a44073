import { useEffect } from 'react';
import { AppState } from 'react-native';
import { locksWhenIdle } from '@/lib/domain/staff/profiles';
import { lastActivity, lockForIdleness, noteActivity, useSignedInStaff } from '@/lib/stores/staff-store';
import { useSelected } from './use-books';

const IDLE_MS = 5 * 60_000;

/** Locks a manager's profile that has been left open within the desk's reach. */
export function useIdleLock(): void {
  const { staffId } = useSignedInStaff();
  const applies = useSelected((books) => locksWhenIdle(books, staffId));
  useEffect(() => {
    if (!applies) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const countDown = (): void => {
      clearTimeout(timer);
      // A clock that was set back buys no time.
      const left = IDLE_MS - Math.abs(Date.now() - lastActivity.getState().at);
      if (left > 0) timer = setTimeout(lockForIdleness, left);
      else lockForIdleness();
    };
    const stop = lastActivity.subscribe(countDown);
    // Timers stand still while a phone sleeps.
    const waking = AppState.addEventListener('change', countDown);
    noteActivity();
    return () => {
      clearTimeout(timer);
      stop();
      waking.remove();
    };
  }, [applies]);
}
