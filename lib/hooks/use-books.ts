import { useQuery, type QueryKey } from '@tanstack/react-query';
import { NavigationContext } from 'expo-router/react-navigation';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Books } from '@/lib/domain/books/books';
import { useStore } from './use-store';

const HIDDEN_SCREEN_DELAY_MS = 400;

/** A screen out of sight catches up after the one in sight has painted, or the moment that it comes back. */
function useRevision(): number {
  const store = useStore();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stopCommits = store.subscribe(() => {
        clearTimeout(timer);
        if (navigation?.isFocused() === false) timer = setTimeout(notify, HIDDEN_SCREEN_DELAY_MS);
        else notify();
      });
      const stopFocus = navigation?.addListener('focus', notify);
      return () => {
        clearTimeout(timer);
        stopCommits();
        stopFocus?.();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => store.revision);
}

/**
 * Something worked out from the books. The key names it and everything that `read` depends on.
 * It is worked out in the render itself, once per commit, so there is no loading state and no stale figure.
 */
export function useBooks<Value>(key: QueryKey, read: (books: Books) => Value): Value {
  const store = useStore();
  const revision = useRevision();
  const compute = (): { value: Value } => ({ value: read(store.books) });
  return useQuery({ queryKey: [...key, revision], queryFn: compute, initialData: compute, gcTime: 0 }).data.value;
}

/** One row or plain value from the books. The component renders again only when that changes. */
export function useSelected<Value>(select: (books: Books) => Value): Value {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => select(store.books));
}
