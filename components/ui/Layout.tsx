import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions, type ViewProps } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the free space in a row, and gives way when there is none. */
  grow?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  flexible: { flexGrow: 1, flexShrink: 1 },
  grow: { flex: 1, minWidth: 0 },
});

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
  xl: { gap: SPACE.xl },
});

export function Column({ gap = 'md', grow, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Inline({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: StackProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  return <Column {...rest} gap={gap} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

/** Any more, and not even a chevron would fit beside it on a small phone. */
const WIDEST_SCALE = 1.5;

/** Takes the free width of a row that wraps. It keeps at least `least`, and more with large text, or the row wraps. */
export function Flexible({ least, children }: { least: number; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.flexible, { flexBasis: least * Math.min(fontScale, WIDEST_SCALE) }]}>{children}</View>;
}
