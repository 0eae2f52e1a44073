import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/lib/domain/time/calendar';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE } from '@/lib/theme/tokens';

/** How far text grows inside a cell. Screen readers get the whole of it from the cell's label. */
export const CELL_TEXT_SCALE = 1.3;

const styles = StyleSheet.create({
  number: { minWidth: 28, padding: SPACE.xs, borderRadius: RADIUS.tile, overflow: 'hidden' },
});

/** The day of the month, on a green tile if it is today. */
export function DayNumber({ day, today }: { day: Day; today: Day }): ReactElement {
  const { tones, onFill } = useColors();
  const mark = day === today && { backgroundColor: tones.brand.ink, color: onFill };
  return (
    <Text variant="strong" centered figures maxFontSizeMultiplier={CELL_TEXT_SCALE} style={[styles.number, mark]}>
      {Number(day.slice(8))}
    </Text>
  );
}
