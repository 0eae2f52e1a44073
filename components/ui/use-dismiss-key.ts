import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button dismisses the overlay that was opened last. */
export function useDismissKey(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }, []);
}
