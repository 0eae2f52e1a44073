import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/lib/theme/tokens';

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});

/** Everything that can be tapped: large enough for a thumb, and it presses in. */
export function Touchable({
  style,
  ...rest
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}
