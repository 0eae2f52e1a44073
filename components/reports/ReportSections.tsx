import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Caption, Card } from '@/components/ui/Card';
import { PlanOffer } from '@/components/ui/Gate';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { FigureRow } from '@/components/ui/Row';
import { StatStrip } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import type { ReportExport } from '@/lib/documents/csv/report-csv';
import { categoryName } from '@/lib/documents/expense-wording';
import { guestName, joinDetails, placeName } from '@/lib/documents/wording';
import type { DayRange } from '@/lib/domain/time/range';
import type { ReportSection } from '@/lib/domain/reports/report';
import { useHasFeature } from '@/lib/hooks/use-access';
import { useOwnerLookup } from '@/lib/hooks/use-folios';
import { useToday } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { useExportReport, useReport } from '@/lib/hooks/use-reports';
import { LateChanges } from './LateChanges';
import { RevenueChart } from './RevenueChart';
import { Subtotals } from './Subtotals';

const ICONS: Record<ReportSection, IconName> = {
  revenue: 'chart-bar',
  billed: 'file-document-outline',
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

function ExportButton({ label, ...input }: { label: string; section: ReportExport; range: DayRange }): ReactElement {
  const attempt = useAttempt();
  const exportReport = useExportReport();
  return (
    <Button
      icon="tray-arrow-down"
      label={label}
      onPress={() => attempt(() => exportReport(input))}
      testID={`export-${input.section}`}
    />
  );
}

function Section({ section, range, total, totalLabel, children }: SectionProps): ReactElement {
  const { t, format } = useWords();
  return (
    <Card title={t(`reports.sections.${section}`)} icon={ICONS[section]} testID={`report-${section}`}>
      {children}
      <FigureRow
        strong
        label={totalLabel ?? t('common.total')}
        value={format.money(total)}
        testID={`report-total-${section}`}
      />
      <ExportButton label={t('reports.export')} section={section} range={range} />
      {section === 'billed' && <ExportButton label={t('reports.exportInvoices')} section="invoices" range={range} />}
    </Card>
  );
}

const totalOf = ({ total }: { total: number }): number => total;

export function ReportSections({ range }: { range: DayRange }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const report = useReport(range);
  const today = useToday(format.zone);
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
          { label: t('reports.sections.billed'), value: format.money(report.billed), testID: 'total-billed' },
          { label: t('reports.sections.expenses'), value: format.money(expenses.total) },
          report.writtenOff !== 0 && {
            label: t('reports.writtenOff'),
            value: format.money(report.writtenOff),
            testID: 'total-written-off',
          },
          report.keptByPayers !== 0 && {
            label: t('reports.keptByPayers'),
            value: format.money(report.keptByPayers),
            testID: 'total-kept',
          },
        ]}
      />
      {report.amendments.length > 0 && <LateChanges amendments={report.amendments} />}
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
      <Section section="billed" range={range} total={report.billed}>
        {report.taxes.map(({ rate, net, tax }) => (
          <Fragment key={rate}>
            <FigureRow
              label={rate > 0 ? t('reports.netAt', { rate: format.decimal(rate) }) : t('reports.untaxed')}
              value={format.money(net)}
            />
            {rate > 0 && (
              <FigureRow label={t('reports.taxAt', { rate: format.decimal(rate) })} value={format.money(tax)} />
            )}
          </Fragment>
        ))}
      </Section>
      <Section
        section="outstanding"
        range={range}
        total={outstanding.total}
        totalLabel={range.last < today ? t('reports.owedOn', { day: format.day(range.last) }) : t('reports.owedNow')}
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
          labelOf={({ name }) => categoryName(words, name)}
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
