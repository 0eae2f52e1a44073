import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { Card } from './Card';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface Stat {
  label: string;
  value: string;
  /** A line under the figure. */
  note?: string;
  tone?: Tone;
  testID?: string;
}

interface StatStripProps extends Stat {
  /** Stands opposite the large figure. */
  aside?: string;
  /** From 0 to 1. */
  progress?: number;
  /** Those that are false are left out. */
  cells?: (Stat | false)[];
  /** More rows of StatCells. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: SPACE.md, paddingVertical: 14 },
  shrink: { flexShrink: 1 },
  track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  cells: { alignItems: 'stretch', marginLeft: -1 },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderLeftWidth: 1,
    borderTopWidth: 1,
  },
});

function Figure({ label, value, note, tone, testID, large }: Stat & { large?: boolean }): ReactElement {
  return (
    <Column gap="none" style={styles.shrink}>
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Text variant={large ? 'pageTitle' : 'title'} tone={tone} figures testID={testID}>
        {value}
      </Text>
      {!!note && (
        <Text variant="caption" tone="neutral" figures>
          {note}
        </Text>
      )}
    </Column>
  );
}

export function StatCells({ cells }: { cells: (Stat | false)[] }): ReactElement {
  const { border } = useColors();
  return (
    <Inline gap="none" wrap style={styles.cells}>
      {cells.map(
        (cell) =>
          cell && (
            <View key={cell.label} style={[styles.cell, { borderColor: border }]}>
              <Figure {...cell} />
            </View>
          ),
      )}
    </Inline>
  );
}

export function StatStrip({ aside, progress, cells = [], children, ...main }: StatStripProps): ReactElement {
  const { bar, border } = useColors();
  return (
    <Card flush>
      <Column gap="sm" style={styles.part}>
        <Inline spread wrap>
          <Figure {...main} large />
          {aside !== undefined && (
            <Text variant="caption" tone="neutral">
              {aside}
            </Text>
          )}
        </Inline>
        {progress !== undefined && (
          <View aria-hidden style={[styles.track, { backgroundColor: border }]}>
            <View style={[styles.track, { backgroundColor: bar, width: `${progress * 100}%` }]} />
          </View>
        )}
      </Column>
      <StatCells cells={cells} />
      {children}
    </Card>
  );
}
