import { useQuery, type QueryKey } from '@tanstack/react-query';
import { NavigationContext, NavigationRouteContext } from 'expo-router/react-navigation';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Books } from '@/lib/domain/books/books';
import { useStore } from './use-store';

const COVERED_SCREEN_DELAY_MS = 400;

/**
 * The screen in sight follows a commit at once, and a sheet before the next frame, by when a saved one has closed.
 * A covered screen follows a moment later, since a swipe can uncover it. Another tab waits until it is chosen.
 */
function useRevision(): number {
  const store = useStore();
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stopCommits = store.subscribe(() => {
        clearTimeout(timer);
        if (!navigation?.getParent()) return requestAnimationFrame(notify);
        if (navigation.isFocused()) return notify();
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
    [store, navigation, routeKey],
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
