import { useEffect, useState } from 'react';
import { warmUpSteps } from '@/lib/domain/launch/warm-up';
import { HistoryNeeded } from '@/lib/storage/history/needed';
import { useSelected } from './use-books';
import { currentInstant } from './use-now';
import { useStore } from './use-store';

const TURN_MS = 4;
const WAIT_MS = { firstIndex: 50, rest: 30_000, firstCheck: 15_000, nextCheck: 500 };

/** An index that needs history is left to the screen that wants it. */
function isDone(steps: Generator<void>): boolean {
  try {
    return steps.next().done === true;
  } catch (error) {
    if (error instanceof HistoryNeeded) return true;
    throw error;
  }
}

/** In short turns from launch on, so that no screen waits for an index and no tap waits long for this. */
function useIndexes(rests: number): void {
  const books = useSelected((current) => current);
  useEffect(() => {
    const steps = warmUpSteps(books, currentInstant());
    const takeTurn = (): void => {
      const end = performance.now() + TURN_MS;
      while (!isDone(steps)) {
        if (performance.now() >= end) return void (timer = setTimeout(takeTurn));
      }
    };
    let timer = setTimeout(takeTurn, WAIT_MS.firstIndex);
    return () => clearTimeout(timer);
  }, [books, rests]);
}

/** Looks through the history for damage, a shard at a time, so that it is listed before anybody asks for those records. */
function useHistoryCheck(isDeskBusy: () => boolean): void {
  const store = useStore();
  useEffect(() => {
    let isOver = false;
    const takeTurn = async (): Promise<void> => {
      // A shard that can't be read is reported by the screen that needs it.
      const isChecked = !isDeskBusy() && (await store.checkHistory().catch(() => false));
      if (!isChecked && !isOver) timer = setTimeout(takeTurn, WAIT_MS.nextCheck);
    };
    let timer = setTimeout(takeTurn, WAIT_MS.firstCheck);
    return () => {
      isOver = true;
      clearTimeout(timer);
    };
  }, [store, isDeskBusy]);
}

/** The store's idle work. History leaves memory only on the board, which shows none, and takes the indexes with it. */
export function useWarmUp(isDeskBusy: () => boolean, isOnBoard: boolean): void {
  const store = useStore();
  const [rests, setRests] = useState(0);
  useIndexes(rests);
  useHistoryCheck(isDeskBusy);
  useEffect(() => {
    if (!isOnBoard) return undefined;
    const timer = setInterval(async () => {
      if (!isDeskBusy() && (await store.rest())) setRests((count) => count + 1);
    }, WAIT_MS.rest);
    return () => clearInterval(timer);
  }, [store, isDeskBusy, isOnBoard]);
}
