import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS } from '@/lib/theme/tokens';
import { Card } from './Card';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface Stat {
  label: string;
  value: string;
  tone?: Tone;
  testID?: string;
}

interface StatStripProps extends Stat {
  /** Stands opposite the large figure. */
  aside?: string;
  /** From 0 to 1. */
  progress?: number;
  cells?: Stat[];
}

const styles = StyleSheet.create({
  part: { padding: 14 },
  track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  cells: { alignItems: 'stretch', marginLeft: -1 },
  cell: { flexGrow: 1, borderLeftWidth: 1, borderTopWidth: 1 },
});

function Figure({ label, value, tone, testID, large }: Stat & { large?: boolean }): ReactElement {
  return (
    <Column gap="none">
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Text variant={large ? 'pageTitle' : 'title'} tone={tone} figures testID={testID}>
        {value}
      </Text>
    </Column>
  );
}

export function StatStrip({ aside, progress, cells, ...main }: StatStripProps): ReactElement {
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
      <Inline gap="none" wrap style={styles.cells}>
        {cells?.map((cell) => (
          <View key={cell.label} style={[styles.part, styles.cell, { borderColor: border }]}>
            <Figure {...cell} />
          </View>
        ))}
      </Inline>
    </Card>
  );
}
