import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { RoomStatus } from '@/lib/domain/rooms/board';
import { useWords } from '@/lib/hooks/use-property';
import { SPACE, WIDTH } from '@/lib/theme/tokens';
import { RoomTile } from './RoomTile';
import { tileFacts, type TileFacts } from './tile-facts';

const NARROWEST_TILE = 170;
/** About the height of a row of tiles that have balances. */
const ROW_HEIGHT = 150;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { padding: SPACE.md / 2 },
});

const Cell = memo(function Cell({ columns, ...facts }: TileFacts & { columns: number }): ReactElement {
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <RoomTile {...facts} />
    </View>
  );
});

/** The first frame has the tiles that fit the screen, and the rest follow it. */
export function RoomGrid({ tiles }: { tiles: RoomStatus[] }): ReactElement {
  const words = useWords();
  const { width, height, fontScale } = useWindowDimensions();
  const columns = Math.max(
    1,
    Math.floor((Math.min(width, WIDTH.wide) - SPACE.lg) / (NARROWEST_TILE * Math.max(1, fontScale * 0.75))),
  );
  const shown = useDeferredValue(Infinity, columns * Math.floor(height / ROW_HEIGHT));
  return (
    <View style={styles.grid}>
      {tiles.slice(0, shown).map((tile) => (
        <Cell key={tile.room.id} columns={columns} {...tileFacts(words, tile)} />
      ))}
    </View>
  );
}
