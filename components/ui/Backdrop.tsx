import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/lib/theme/paper-theme';
import { useDismissKey } from './use-dismiss-key';
import { useGuardedPress } from './use-guarded-press';
import { useKeyboardHeight } from './use-keyboard-height';

interface BackdropProps {
  onDismiss(): void;
  style?: ViewStyle;
  children: ReactNode;
}

const styles = StyleSheet.create({ area: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' } });

/** Dims the screen, and gives its children the space between the status bar and the keyboard. */
export function Backdrop({ onDismiss, style, children }: BackdropProps): ReactElement {
  const { backdrop } = useColors();
  const { top } = useSafeAreaInsets();
  const bottom = useKeyboardHeight();
  useDismissKey(onDismiss);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={useGuardedPress(onDismiss)}
        style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
      />
      <View style={[styles.area, { top, bottom }, style]}>{children}</View>
    </View>
  );
}
