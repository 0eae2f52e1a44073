import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Caption, Card } from '@/components/ui/Card';
import { PlanOffer } from '@/components/ui/Gate';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { FigureRow } from '@/components/ui/Row';
import { StatStrip } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { guestName, joinDetails, placeName } from '@/lib/documents/wording';
import type { DayRange } from '@/lib/domain/time/range';
import type { ReportSection } from '@/lib/domain/reports/report';
import { useHasFeature } from '@/lib/hooks/use-access';
import { useWords } from '@/lib/hooks/use-property';
import { useExportReport, useOwnerLookup, useReport } from '@/lib/hooks/use-reports';
import { RevenueChart } from './RevenueChart';
import { Subtotals } from './Subtotals';

const ICONS: Record<ReportSection, IconName> = {
  revenue: 'chart-bar',
  methods: 'credit-card-outline',
  outstanding: 'account-clock-outline',
  expenses: 'receipt-text-outline',
  commissions: 'percent-outline',
};

interface SectionProps {
  section: ReportSection;
  range: DayRange;
  total: number;
  totalLabel?: string;
  children: ReactNode;
}

function Section({ section, range, total, totalLabel, children }: SectionProps): ReactElement {
  const { t, format } = useWords();
  const attempt = useAttempt();
  const exportReport = useExportReport();
  return (
    <Card title={t(`reports.sections.${section}`)} icon={ICONS[section]} testID={`report-${section}`}>
      {children}
      <FigureRow
        strong
        label={totalLabel ?? t('common.total')}
        value={format.money(total)}
        testID={`report-total-${section}`}
      />
      <Button
        icon="tray-arrow-down"
        label={t('reports.export')}
        onPress={() => attempt(() => exportReport({ range, section }))}
        testID={`export-${section}`}
      />
    </Card>
  );
}

const totalOf = ({ total }: { total: number }): number => total;

export function ReportSections({ range }: { range: DayRange }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const report = useReport(range);
  const ownerOf = useOwnerLookup();
  const hasCommissions = useHasFeature('commissions');
  if (!report) return null;
  const { revenue, outstanding, expenses, commissions } = report;
  return (
    <>
      {report.incomplete && (
        <Notice
          tone="red"
          message={t('reports.incomplete')}
          onPress={() => router.push('/review')}
          testID="report-incomplete"
        />
      )}
      <StatStrip
        label={t('reports.received')}
        value={format.money(revenue.total)}
        cells={[
          { label: t('reports.billed'), value: format.money(report.billed), testID: 'report-billed' },
          { label: t('reports.sections.expenses'), value: format.money(expenses.total) },
        ]}
      />
      <Section section="revenue" range={range} total={revenue.total}>
        {revenue.lines.length > 0 ? (
          <RevenueChart {...report.trend} />
        ) : (
          <Text tone="neutral">{t('reports.empty.revenue')}</Text>
        )}
      </Section>
      <Section section="methods" range={range} total={revenue.total}>
        <Subtotals items={report.methods} labelOf={({ method }) => t(`folio.methods.${method}`)} amountOf={totalOf} />
      </Section>
      <Section
        section="outstanding"
        range={range}
        total={outstanding.total}
        totalLabel={t('reports.owedOn', { day: format.day(range.last) })}
      >
        <Subtotals
          items={outstanding.folios}
          labelOf={({ id }) => joinDetails(guestName(words, ownerOf(id)), placeName(words, ownerOf(id)))}
          amountOf={({ balance }) => balance}
          empty={t('reports.empty.outstanding')}
        />
      </Section>
      <Section section="expenses" range={range} total={expenses.total}>
        <Subtotals
          items={expenses.groups}
          labelOf={({ name }) => name || t('expenses.uncategorised')}
          amountOf={totalOf}
          empty={t('reports.empty.expenses')}
        />
      </Section>
      {hasCommissions ? (
        <Section section="commissions" range={range} total={commissions.total}>
          <Subtotals
            items={commissions.groups}
            labelOf={({ name }) => name || t('channels.unknown')}
            amountOf={totalOf}
            empty={t('reports.empty.commissions')}
          />
        </Section>
      ) : (
        <>
          <Caption>{t('reports.sections.commissions')}</Caption>
          <PlanOffer feature="commissions" />
        </>
      )}
    </>
  );
}
