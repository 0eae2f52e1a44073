import { useEffect } from 'react';
import { warmUpSteps } from '@/lib/domain/launch/warm-up';
import { useSelected } from './use-books';

const TURN_MS = 4;
const WAIT_MS = 200;

/** Uses idle moments after launch, so that no later screen waits for an index and no tap waits for this. */
export function useWarmUp(isDeskBusy: () => boolean): void {
  const books = useSelected((current) => current);
  useEffect(() => {
    const steps = warmUpSteps(books);
    const takeTurn = (): void => {
      if (isDeskBusy()) return void (timer = setTimeout(takeTurn, WAIT_MS));
      const end = performance.now() + TURN_MS;
      while (!steps.next().done) {
        if (performance.now() >= end) return void (timer = setTimeout(takeTurn));
      }
    };
    let timer = setTimeout(takeTurn, WAIT_MS);
    return () => clearTimeout(timer);
  }, [books, isDeskBusy]);
}
