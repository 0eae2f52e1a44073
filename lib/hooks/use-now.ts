import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, type Day, type Instant } from '@/lib/domain/time/calendar';

const TICK_MS = 20_000;

export const currentInstant = (): Instant => new Date().toISOString();

const watchers = new Set<() => void>();
let stopClock: (() => void) | undefined;

function startClock(): () => void {
  const tick = (): void => watchers.forEach((watcher) => watcher());
  const timer = setInterval(tick, TICK_MS);
  const waking = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** One timer serves every row that shows a balance. */
function watchClock(watcher: () => void): () => void {
  if (watchers.size === 0) stopClock = startClock();
  watchers.add(watcher);
  return () => {
    watchers.delete(watcher);
    if (watchers.size === 0) stopClock?.();
  };
}

/** The time, kept fresh enough for "Overdue". */
export function useNow(): Instant {
  const [now, setNow] = useState(currentInstant);
  useEffect(() => watchClock(() => setNow(currentInstant())), []);
  return now;
}

/** Renders again only at midnight. */
export const useToday = (zone: string): Day => useSyncExternalStore(watchClock, () => dayOf(currentInstant(), zone));
