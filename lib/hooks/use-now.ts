import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Instant } from '@/lib/domain/time/calendar';

const TICK_MS = 20_000;

export const currentInstant = (): Instant => new Date().toISOString();

/** The time, kept fresh enough for "Overdue" and "today". */
export function useNow(): Instant {
  const [now, setNow] = useState(currentInstant);
  useEffect(() => {
    const tick = (): void => setNow(currentInstant());
    const timer = setInterval(tick, TICK_MS);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return now;
}
