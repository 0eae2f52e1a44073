import { createElement, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type CalendarView from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars/src/types';
import { Button } from '@/components/ui/Button';
import { closeSheet } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Touchable } from '@/components/ui/Touchable';
import { firstOfMonth, shiftDay, shiftMonth, type Day } from '@/lib/domain/time/calendar';
import { useWords } from '@/lib/hooks/use-property';
import { SPACE, TOUCH_TARGET } from '@/lib/theme/tokens';
import { DayHeadings } from './DayHeadings';
import { DayNumber } from './DayNumber';

const MONDAY = 1;
const ANY_WEEK = Array.from({ length: 7 }, (_, index) => shiftDay('2024-01-01', index));
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const styles = StyleSheet.create({
  // Always the height of six weeks, so that the arrows stay under the thumb from month to month.
  month: { minHeight: 6 * TOUCH_TARGET, paddingLeft: 0, paddingRight: 0, marginTop: -SPACE.sm },
  day: { alignItems: 'center', justifyContent: 'center' },
});

// On first use, which keeps it off the calendar's first frame. The package's index would bundle its other views too.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadMonthView = (): typeof CalendarView => require('react-native-calendars/src/calendar').default;

const Calendar = (props: ComponentProps<typeof CalendarView>): ReactElement => createElement(loadMonthView(), props);

const NoHeader = (): null => null;

interface GoToDateProps {
  from: Day;
  today: Day;
  onChoose(day: Day): void;
}

/** The library lays out the month. Its own header, labels and "today" know neither the language nor the property's zone. */
export function GoToDateSheet({ from, today, onChoose }: GoToDateProps): ReactElement {
  const { t, format } = useWords();
  const [month, setMonth] = useState(firstOfMonth(from));
  const choose = (day: Day): void => {
    closeSheet();
    onChoose(day);
  };
  const renderDay = ({ date }: { date?: DateData }): ReactElement => {
    const day = date?.dateString ?? month;
    return (
      <Touchable aria-label={format.day(day, 'PPPP')} onPress={() => choose(day)} style={styles.day}>
        <DayNumber day={day} today={today} />
      </Touchable>
    );
  };
  return (
    <Sheet
      icon="calendar-search"
      title={t('calendar.goTo')}
      footer={<Button label={t('common.today')} onPress={() => choose(today)} />}
    >
      <Stepper
        label={format.day(month, 'LLLL yyyy')}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        onStep={(step) => setMonth(shiftMonth(month, step))}
      />
      <DayHeadings days={ANY_WEEK} />
      <Calendar
        key={month}
        current={month}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={renderDay}
        theme={THEME}
        style={styles.month}
      />
    </Sheet>
  );
}
