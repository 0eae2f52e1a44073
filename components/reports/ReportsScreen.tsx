import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ManagerGate } from '@/components/ui/Gate';
import { Screen } from '@/components/ui/Screen';
import { DayRangeFields, useDayRange } from './DayRangeFields';
import { ReportSections } from './ReportSections';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const dates = useDayRange();
  return (
    <ManagerGate kind="tab" title={t('reports.title')}>
      <Screen kind="tab" title={t('reports.title')} subtitle={t('reports.subtitle')}>
        <Card>
          <DayRangeFields {...dates} />
        </Card>
        {dates.range && <ReportSections range={dates.range} />}
      </Screen>
    </ManagerGate>
  );
}
