import type { ReactElement } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { TYPE } from '@/lib/theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  /** 'neutral' is secondary text. */
  tone?: Tone;
  centered?: boolean;
  /** For money, so that digits line up. */
  figures?: boolean;
}

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({ centered: { textAlign: 'center' }, figures: { fontVariant: ['tabular-nums'] } });

export function Text({ variant = 'body', tone, centered, figures, style, children, ...rest }: TextProps): ReactElement {
  const colors = useColors();
  const color = tone ? colors.tones[tone].ink : colors.text;
  return (
    <PaperText {...rest} style={[variants[variant], { color }, centered && styles.centered, figures && styles.figures, style]}>
      {children}
    </PaperText>
  );
}
