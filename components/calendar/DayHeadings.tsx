import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/lib/domain/time/calendar';
import { useWords } from '@/lib/hooks/use-property';
import { CELL_TEXT_SCALE, DayNumber } from './DayNumber';

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, heading: { flex: 1, alignItems: 'center' } });

/** The days' names, side by side. With `today`, their numbers too. */
export function DayHeadings({ days, today }: { days: Day[]; today?: Day }): ReactElement {
  const { format } = useWords();
  return (
    <View style={styles.row}>
      {days.map((day) => (
        <View key={day} style={styles.heading}>
          <Text variant="caption" tone="neutral" numberOfLines={1} maxFontSizeMultiplier={CELL_TEXT_SCALE}>
            {format.day(day, 'EEEEEE')}
          </Text>
          {today !== undefined && <DayNumber day={day} today={today} />}
        </View>
      ))}
    </View>
  );
}
