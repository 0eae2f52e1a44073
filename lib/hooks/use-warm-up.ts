import { useEffect } from 'react';
import { warmUpSteps } from '@/lib/domain/warm-up';
import { useSelected } from './use-books';

const TURN_MS = 4;

/** Uses idle moments after launch, so that no later screen waits for an index and no tap waits for this. */
export function useWarmUp(): void {
  const books = useSelected((current) => current);
  useEffect(() => {
    const steps = warmUpSteps(books);
    const takeTurn = (): void => {
      const end = performance.now() + TURN_MS;
      while (!steps.next().done) {
        if (performance.now() >= end) return void (timer = setTimeout(takeTurn));
      }
    };
    let timer = setTimeout(takeTurn);
    return () => clearTimeout(timer);
  }, [books]);
}
