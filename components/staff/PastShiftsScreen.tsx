import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ManagerGate } from '@/components/ui/Gate';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { ListScreen } from '@/components/ui/Screen';
import { firstOfMonth, lastOfMonth, periodOfDays } from '@/lib/domain/time/calendar';
import { useToday } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { usePastShifts } from '@/lib/hooks/use-shifts';
import { HandoverFacts } from './ShiftCards';

export function PastShiftsScreen(): ReactElement {
  const { t, format } = useWords();
  const [day, setDay] = useState(useToday(format.zone));
  const shifts = usePastShifts(periodOfDays(firstOfMonth(day), lastOfMonth(day), format.zone));
  return (
    <ManagerGate title={t('staff.shift.past')}>
      <ListScreen
        title={t('staff.shift.past')}
        items={shifts}
        renderItem={(shift) => (
          <Card>
            <HandoverFacts shift={shift} />
          </Card>
        )}
        empty={
          <EmptyState icon="history" title={t('staff.shift.nonePast')} message={t('payments.empty.received.message')} />
        }
      >
        <MonthStepper day={day} onChange={setDay} />
      </ListScreen>
    </ManagerGate>
  );
}
