import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { Stepper } from '@/components/ui/Stepper';
import { shiftDay, type Day } from '@/lib/domain/time/calendar';
import { dayRange, monthRange, type DayRange } from '@/lib/domain/time/range';
import { useToday } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';

interface ChosenPeriod {
  day: Day;
  isMonth: boolean;
  /** It holds today. */
  isCurrent: boolean;
  range: DayRange;
  name: string;
  choose(day: Day, isMonth: boolean): void;
}

/** Today until another day is chosen, also over midnight. */
export function useChosenPeriod(): ChosenPeriod {
  const { format } = useWords();
  const today = useToday(format.zone);
  const [{ day = today, isMonth }, setChoice] = useState<{ day?: Day; isMonth: boolean }>({ isMonth: false });
  const range = isMonth ? monthRange(day) : dayRange(day);
  return {
    day,
    isMonth,
    range,
    isCurrent: range.last >= today,
    name: format.day(day, isMonth ? 'LLLL yyyy' : 'EEE d MMM yyyy'),
    choose: (chosen, asMonth) => setChoice({ day: chosen < today ? chosen : undefined, isMonth: asMonth }),
  };
}

export function PeriodStepper({ day, isMonth, isCurrent, name, choose }: ChosenPeriod): ReactElement {
  const { t } = useWords();
  return (
    <Inline>
      <Column grow>
        {isMonth ? (
          <MonthStepper day={day} atEnd={isCurrent} onChange={(chosen) => choose(chosen, true)} />
        ) : (
          <Stepper
            label={isCurrent ? t('common.today') : name}
            previousLabel={t('payments.previousDay')}
            nextLabel={t('payments.nextDay')}
            atEnd={isCurrent}
            onStep={(step) => choose(shiftDay(day, step), false)}
          />
        )}
      </Column>
      <Button label={t(isMonth ? 'payments.byDay' : 'payments.byMonth')} onPress={() => choose(day, !isMonth)} />
    </Inline>
  );
}
