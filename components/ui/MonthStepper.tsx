import type { ReactElement } from 'react';
import { shiftMonth, type Day } from '@/lib/domain/time/calendar';
import { useWords } from '@/lib/hooks/use-property';
import { Stepper } from './Stepper';

interface MonthStepperProps {
  /** Any day of the month. */
  day: Day;
  atEnd?: boolean;
  onChange(day: Day): void;
}

export function MonthStepper({ day, atEnd, onChange }: MonthStepperProps): ReactElement {
  const { t, format } = useWords();
  return (
    <Stepper
      label={format.day(day, 'LLLL yyyy')}
      previousLabel={t('calendar.previousMonth')}
      nextLabel={t('calendar.nextMonth')}
      atEnd={atEnd}
      onStep={(step) => onChange(shiftMonth(day, step))}
    />
  );
}
