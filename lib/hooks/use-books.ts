import { useQuery, useQueryClient } from '@tanstack/react-query';
import { NavigationContext, NavigationRouteContext } from 'expo-router/react-navigation';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { Books } from '@/lib/domain/books/books';
import { HistoryNeeded } from '@/lib/storage/history/needed';
import { afterPaint } from './after-paint';
import { useStore } from './use-store';

const COVERED_SCREEN_DELAY_MS = 400;

/** Around the parts of a screen that show no balance, and so can follow a commit a frame after those that do. */
export const Unhurried = createContext(false);

/**
 * The screen in sight follows a commit at once, and a sheet a frame later, by when a saved one is gone.
 * A covered screen follows a moment later, since a swipe can uncover it. Another tab waits until it is chosen.
 */
function useRevision(): number {
  const store = useStore();
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;
  const isUnhurried = useContext(Unhurried);
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stopCommits = store.subscribe(() => {
        clearTimeout(timer);
        if (!navigation?.getParent()) return afterPaint(notify);
        if (navigation.isFocused()) return isUnhurried ? afterPaint(notify) : notify();
        const { type, routes, index } = navigation.getState();
        if (type !== 'tab' || routes[index]?.key === routeKey) timer = setTimeout(notify, COVERED_SCREEN_DELAY_MS);
      });
      const stopFocus = navigation?.addListener('focus', notify);
      return () => {
        clearTimeout(timer);
        stopCommits();
        stopFocus?.();
      };
    },
    [store, navigation, routeKey, isUnhurried],
  );
  return useSyncExternalStore(subscribe, () => store.revision);
}

type Reader<Args extends unknown[], Value> = (books: Books, ...args: Args) => Value;

/** From the nearest part of the screen that waits for history: told as soon as that has been read. */
export const OnHistoryRead = createContext((): void => undefined);

/** Asks the books during a render. Where that needs history from the disk, the component is suspended until it is read. */
export function useAsk(): <Value>(ask: (books: Books) => Value) => Value {
  const store = useStore();
  const onRead = useContext(OnHistoryRead);
  return (ask) => {
    try {
      return ask(store.books);
    } catch (error) {
      if (error instanceof HistoryNeeded) error.then(onRead, onRead);
      throw error;
    }
  };
}

const readerNumbers = new WeakMap<object, number>();
let readersSeen = 0;

function numberOf(reader: object): number | undefined {
  if (!readerNumbers.has(reader)) readerNumbers.set(reader, ++readersSeen);
  return readerNumbers.get(reader);
}

/**
 * Something worked out from the books, in the render itself and once per commit, so there is no loading state.
 * Its key is the reader and its arguments, which are plain data, so no figure can go stale. Define the reader outside
 * the component, or it is worked out again on every render.
 */
export function useBooks<Args extends unknown[], Value>(read: Reader<Args, Value>, ...args: Args): Value {
  const ask = useAsk();
  const queryKey = [numberOf(read), args, useRevision()];
  // Not left to `initialData`, which an effect may call too, where nothing can suspend.
  const initialData = useQueryClient().getQueryData<{ value: Value }>(queryKey) ?? {
    value: ask((books) => read(books, ...args)),
  };
  return useQuery({ queryKey, queryFn: () => initialData, initialData, gcTime: 0 }).data.value;
}

const readNothing = (): undefined => undefined;

/** As `useBooks`, for figures that not everybody may see. */
export function useBooksIf<Args extends unknown[], Value>(
  isAllowed: boolean,
  read: Reader<Args, Value>,
  ...args: Args
): Value | undefined {
  return useBooks<Args, Value | undefined>(isAllowed ? read : readNothing, ...args);
}

/** One row or plain value from the books. The component renders again only when that changes. */
export function useSelected<Value>(select: (books: Books) => Value): Value {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => select(store.books));
}
