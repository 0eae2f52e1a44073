import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoRooms } from '@/components/rooms/NoRooms';
import { openSheet } from '@/components/ui/overlays';
import { Frame, Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { dayOf, shiftDay, type Day } from '@/lib/domain/time/calendar';
import { useTimeline } from '@/lib/hooks/use-calendar';
import { useNow } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { SPACE, TAB_BAR_CLEARANCE, TOUCH_TARGET, WIDTH } from '@/lib/theme/tokens';
import { DayHeadings } from './DayHeadings';
import { GoToDateSheet } from './GoToDateSheet';
import { RoomLane, type Grid } from './RoomLane';

const NAME_WIDTH = { phone: 66, tablet: 112 };
const MOST_DAYS = { phone: 7, tablet: 14 };

const styles = StyleSheet.create({
  grid: { flex: 1, alignSelf: 'center' },
  stepper: { paddingHorizontal: SPACE.lg },
  headings: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});

/** As many days as fit, so that nothing scrolls sideways and the rooms' names stay in view. */
function useColumns(): { width: number; count: number; nameWidth: number; dayWidth: number } {
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - left - right, WIDTH.wide);
  const size = width < WIDTH.readable ? 'phone' : 'tablet';
  const nameWidth = NAME_WIDTH[size];
  const count = Math.max(2, Math.min(MOST_DAYS[size], Math.floor((width - nameWidth) / TOUCH_TARGET)));
  return { width, count, nameWidth, dayWidth: (width - nameWidth) / count };
}

export function CalendarScreen(): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { bottom } = useSafeAreaInsets();
  const { width, count, nameWidth, dayWidth } = useColumns();
  const now = useNow();
  const today = dayOf(now, format.zone);
  const [chosen, setChosen] = useState<Day>();
  const focus = chosen ?? today;
  // From the day before, whose night is that of the guests who are leaving.
  const days = useMemo(() => Array.from({ length: count }, (_, index) => shiftDay(focus, index - 1)), [count, focus]);
  const rows = useTimeline(days, now);
  const grid = useMemo((): Grid => {
    const dayNames = new Map(days.map((day) => [day, words.format.day(day)]));
    return { words, today, dayNames, nameWidth, dayWidth };
  }, [words, days, today, nameWidth, dayWidth]);

  const header = { kind: 'tab', title: t('common.tabs.calendar'), subtitle: t('calendar.subtitle') } as const;
  if (rows.length === 0) {
    return (
      <Screen {...header}>
        <NoRooms />
      </Screen>
    );
  }

  const goTo = (day: Day): void => setChosen(day === today ? undefined : day);
  const chooseDate = (): void => openSheet(<GoToDateSheet from={focus} today={today} onChoose={goTo} />);
  return (
    <Frame
      {...header}
      wide
      actions={[{ icon: 'calendar-search', label: t('calendar.goTo'), onPress: chooseDate }]}
      add={{ label: t('stays.new'), onPress: () => router.push('/stays/new') }}
    >
      <View style={[styles.grid, { width }]}>
        <View style={styles.stepper}>
          <Stepper
            label={`${format.day(shiftDay(focus, -1), 'd MMM')} – ${format.day(shiftDay(focus, count - 2))}`}
            previousLabel={t('calendar.earlier')}
            nextLabel={t('calendar.later')}
            onStep={(step) => goTo(shiftDay(focus, step * count))}
          />
        </View>
        <View style={[styles.headings, { paddingLeft: nameWidth }]}>
          <DayHeadings days={days} today={today} />
        </View>
        <Divider bold />
        <FlatList
          testID="timeline"
          data={rows}
          keyExtractor={({ room }) => room.id}
          renderItem={({ item }) => <RoomLane row={item} grid={grid} />}
          initialNumToRender={12}
          windowSize={2}
          contentContainerStyle={{ paddingBottom: bottom + TAB_BAR_CLEARANCE }}
        />
      </View>
    </Frame>
  );
}
