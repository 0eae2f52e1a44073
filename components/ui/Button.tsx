import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Button as PaperButton, IconButton, TouchableRipple } from 'react-native-paper';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { DISABLED_OPACITY, MOTION_MS, RADIUS, SPACE, TOUCH_TARGET } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { LOCK_ICON, useLocked, type Lockable } from './manager-lock';
import { Text } from './Text';
import { useGuardedPress } from './use-guarded-press';
import { useMayWrap } from './use-may-wrap';

export interface ButtonProps extends Lockable {
  label: string;
  onPress(): void;
  kind?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  icon?: IconName;
  /** Shows the icon alone. The label is then for screen readers. */
  iconOnly?: boolean;
  /** Shares the width of a ButtonRow. */
  grow?: boolean;
  disabled?: boolean;
  testID?: string;
}

const MODES = { filled: 'contained', outlined: 'outlined', plain: 'text' } as const;
const BORDER = 1;
/** Any fainter, and the label would lose its contrast. */
const PRESSED = { opacity: 0.9, scale: 0.96 };

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, borderWidth: BORDER, maxWidth: '100%' },
  square: { width: TOUCH_TARGET + 2 * BORDER, height: TOUCH_TARGET + 2 * BORDER, margin: -BORDER },
  grow: { flexGrow: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  ripple: { borderRadius: RADIUS.control - BORDER },
  content: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  padded: { paddingHorizontal: 6 },
  withIcon: { paddingLeft: SPACE.md },
  label: { flexShrink: 1, marginHorizontal: 6, marginVertical: SPACE.md },
});

function createPress() {
  const depth = new Animated.Value(0);
  const upTo = (pressed: number) => depth.interpolate({ inputRange: [0, 1], outputRange: [1, pressed] });
  return {
    style: { opacity: upTo(PRESSED.opacity), transform: [{ scale: upTo(PRESSED.scale) }] },
    handlers: {
      onPressIn: () => depth.setValue(1),
      // Not at once, which would draw a frame between a tap and its result.
      onPressOut: () => setTimeout(() => depth.setValue(0), MOTION_MS),
    },
  };
}

const ButtonView = memo(function ButtonView(props: ButtonProps): ReactElement {
  const { label, kind = 'outlined', tone, icon, iconOnly, grow, ...rest } = props;
  const colors = useColors();
  const mayWrap = useMayWrap(label);
  const [press] = useState(createPress);
  const { ink } = colors.tones[tone ?? 'brand'];
  const { color, ...surface } = {
    filled: { backgroundColor: ink, borderColor: ink, color: colors.onFill },
    outlined: { backgroundColor: colors.card, borderColor: colors.border, color: tone ? ink : colors.text },
    plain: { backgroundColor: 'transparent', borderColor: 'transparent', color: ink },
  }[kind];
  const frame = [styles.frame, surface, grow && styles.grow, press.style, rest.disabled && styles.disabled];
  const drawIcon = icon && (() => <Icon name={icon} color={color} size={iconOnly ? 22 : 18} />);
  const control = {
    ...rest,
    accessibilityLabel: label,
    ...press.handlers,
    rippleColor: 'transparent',
  };

  if (iconOnly && drawIcon)
    return <IconButton {...control} icon={drawIcon} hitSlop={0} style={[frame, styles.square]} />;
  if (mayWrap) {
    return (
      <Animated.View style={frame}>
        <TouchableRipple {...control} role="button" borderless style={styles.ripple}>
          <Inline gap="none" style={[styles.content, styles.padded, icon && styles.withIcon]}>
            {drawIcon?.()}
            <Text variant="strong" centered={!icon || kind !== 'plain'} style={[styles.label, { color }]}>
              {label}
            </Text>
          </Inline>
        </TouchableRipple>
      </Animated.View>
    );
  }
  return (
    <PaperButton
      {...control}
      compact
      mode={MODES[kind]}
      icon={drawIcon}
      textColor={color}
      style={frame}
      contentStyle={[styles.content, !grow && styles.padded]}
      labelStyle={[styles.label, { color }]}
    >
      {label}
    </PaperButton>
  );
});

/** Screens pass a new `onPress` with each render, which is no reason to draw the button again. */
export function Button({ onPress, managerOnly, ...look }: ButtonProps): ReactElement {
  const lock = useLocked(managerOnly) && ({ icon: LOCK_ICON, disabled: true } as const);
  return <ButtonView {...look} {...lock} onPress={useGuardedPress(onPress, look.label, look.testID)} />;
}

/** Buttons side by side, which wrap rather than clip. Give each one `grow`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <Inline wrap>{children}</Inline>;
}
