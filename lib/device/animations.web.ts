import { Animated } from 'react-native';

/** Paper always asks for the native driver, and has no setting for it. A browser has none, and would warn of that. */
export function prepareAnimations(): void {
  const { timing } = Animated;
  Object.assign(Animated, {
    timing: (value, config) => timing(value, { ...config, useNativeDriver: false }),
  } satisfies Partial<typeof Animated>);
}
