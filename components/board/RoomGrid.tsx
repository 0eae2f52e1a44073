import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { RoomStatus } from '@/lib/domain/rooms/board';
import { useWords } from '@/lib/hooks/use-property';
import { SPACE, WIDTH } from '@/lib/theme/tokens';
import { RoomTile } from './RoomTile';
import { tileFacts } from './tile-facts';

const NARROWEST_TILE = 170;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { padding: SPACE.md / 2 },
});

export function RoomGrid({ tiles }: { tiles: RoomStatus[] }): ReactElement {
  const words = useWords();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    1,
    Math.floor((Math.min(width, WIDTH.wide) - SPACE.lg) / (NARROWEST_TILE * Math.max(1, fontScale * 0.75))),
  );
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.room.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <RoomTile {...tileFacts(words, tile)} />
        </View>
      ))}
    </View>
  );
}
