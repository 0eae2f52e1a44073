import { useEffect, useEffectEvent } from 'react';

let openOverlays = 0;

/** Escape dismisses the overlay that was opened last. */
export function useDismissKey(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const depth = ++openOverlays;
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && depth === openOverlays) dismiss();
    };
    document.addEventListener('keyup', onKey);
    return () => {
      openOverlays--;
      document.removeEventListener('keyup', onKey);
    };
  }, []);
}
