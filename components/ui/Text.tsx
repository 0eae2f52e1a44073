import { memo, type ReactElement } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { LIMITED_SCALE, TYPE } from '@/lib/theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  /** 'neutral' is secondary text. */
  tone?: Tone;
  centered?: boolean;
  /** For money, so that digits line up. */
  figures?: boolean;
  /** Voided: grey, with a line through it. */
  struck?: boolean;
}

/** Large text doubles the body, and enlarges a heading less, so that an amount still fits a line. */
const LARGEST_BODY = 2 * TYPE.body.fontSize;

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});

export const Text = memo(function Text({
  variant = 'body',
  tone,
  centered,
  figures,
  struck,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  const shade = struck ? 'neutral' : tone;
  const color = shade ? colors.tones[shade].ink : colors.text;
  return (
    <PaperText
      maxFontSizeMultiplier={Math.max(LIMITED_SCALE, LARGEST_BODY / TYPE[variant].fontSize)}
      {...rest}
      style={[
        variants[variant],
        { color },
        centered && styles.centered,
        figures && styles.figures,
        struck && styles.struck,
        style,
      ]}
    >
      {children}
    </PaperText>
  );
});
