import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the screen's bottom the keyboard covers. The app draws edge to edge, so no window shrinks for it. */
export function useKeyboardHeight(): number {
  // Android sends no event when a new field takes over a keyboard that is already up.
  const [height, setHeight] = useState(() => (Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0));
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const shown = Keyboard.addListener(`keyboard${phase}Show`, (event) => setHeight(event.endCoordinates.height));
    const hidden = Keyboard.addListener(`keyboard${phase}Hide`, () => setHeight(0));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  // Android reports the keyboard without the navigation bar beneath it.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}
