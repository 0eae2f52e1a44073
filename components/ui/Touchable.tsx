import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, PRESSED_SCALE, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useGuardedPress } from './use-guarded-press';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  /** What it shows, where no label or testID would tell it from the next thing in its place. */
  name?: string;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7, transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: DISABLED_OPACITY },
});

/** Anything that can be tapped: large enough for a thumb, safe from a double tap, and it presses in. */
export function Touchable({ style, name, onPress, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={useGuardedPress(onPress, name, rest['aria-label'], rest.testID)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}
