import { useEffect, useEffectEvent } from 'react';

const listeners = new Set<unknown>();

/** Escape dismisses the overlay that was opened last. */
export function useDismissKey(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && [...listeners].at(-1) === onKey) dismiss();
    };
    listeners.add(onKey);
    document.addEventListener('keyup', onKey);
    return () => {
      listeners.delete(onKey);
      document.removeEventListener('keyup', onKey);
    };
  }, []);
}
