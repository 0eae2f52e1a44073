import { memo, useCallback, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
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

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  labelled: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.md, minHeight: 46 },
  grow: { flexGrow: 1, flexBasis: 'auto', maxWidth: '100%', paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
});

// Not Paper's Button, which cuts its label to one line and would clip an amount.
const ButtonView = memo(function ButtonView({
  label,
  kind = 'outlined',
  tone,
  icon,
  iconOnly,
  grow,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { ink } = colors.tones[tone ?? 'brand'];
  const { color, ...surface } = {
    filled: { backgroundColor: ink, borderColor: ink, color: colors.onFill },
    outlined: { backgroundColor: colors.card, borderColor: colors.border, color: tone ? ink : colors.text },
    plain: { borderColor: 'transparent', color: ink },
  }[kind];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.button, surface, !iconOnly && styles.labelled, grow && styles.grow]}
    >
      {icon && <Icon name={icon} color={color} size={iconOnly ? 22 : 18} />}
      {!iconOnly && (
        <Text variant="strong" centered style={[styles.label, { color }]}>
          {label}
        </Text>
      )}
    </Touchable>
  );
});

/** Screens pass a new `onPress` with each render, which is no reason to draw the button again. */
export function Button({ onPress, ...look }: ButtonProps): ReactElement {
  const latest = useRef(onPress);
  useLayoutEffect(() => void (latest.current = onPress));
  return <ButtonView {...look} onPress={useCallback(() => latest.current(), [])} />;
}

/** Buttons side by side, which wrap rather than clip. Give each one `grow`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <Inline wrap>{children}</Inline>;
}
