import type { ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateField';
import type { Binding } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Stay } from '@/lib/domain/records/stays';
import { endAfter, endAfterMoving, measure } from '@/lib/domain/stays/periods';
import type { Period, WallTime } from '@/lib/domain/time/calendar';
import { useWords } from '@/lib/hooks/use-property';
import { useQuote } from '@/lib/hooks/use-stays';

interface StayDates {
  start: WallTime;
  end: WallTime;
}

/** Reads typed dates as a period, while both are complete. */
export function usePeriodOf(): (dates: StayDates) => Period | undefined {
  const { instant } = useRules();
  return (dates) => {
    const [start, end] = [instant.safeParse(dates.start).data, instant.safeParse(dates.end).data];
    return start && end ? { start, end } : undefined;
  };
}

type Terms = Pick<Stay, 'rateType' | 'rate'>;

/** The length of the stay, with its arithmetic, between buttons that shorten and lengthen it. */
function StayLength({
  terms,
  period,
  onChange,
}: {
  terms: Terms;
  period: Period;
  onChange(units: number): void;
}): ReactElement {
  const { t, format } = useWords();
  const { rateType, rate, units, days, tax, total } = useQuote(terms, period);
  const length = t(`stays.units.${rateType}`, { count: units });
  return (
    <Inline gap="md">
      <Button
        icon="minus"
        iconOnly
        label={t('stays.oneLess')}
        disabled={units <= 1}
        onPress={() => onChange(units - 1)}
      />
      <Column gap="none" grow testID="quote" aria-live="polite">
        <Text variant="title" centered figures>
          {format.money(total)}
        </Text>
        <Text variant="caption" tone="neutral" centered>
          {[`${length} × ${format.money(rate)}`, tax > 0 && t('folio.withTax', { amount: format.money(tax) })]
            .filter(Boolean)
            .join(', ')}
        </Text>
        {rateType === 'month' && (
          <Text variant="caption" tone="neutral" centered>
            {t('stays.monthsFromDays', { days: t('stays.units.day', { count: days }), months: length })}
          </Text>
        )}
      </Column>
      <Button icon="plus" iconOnly label={t('stays.oneMore')} onPress={() => onChange(units + 1)} />
    </Inline>
  );
}

interface StayDatesFieldsProps {
  terms: Terms;
  start: Binding<WallTime>;
  end: Binding<WallTime>;
  /** For a guest who is in, or is being checked in. */
  fixedStart?: boolean;
}

export function StayDatesFields({ terms, start, end, fixedStart }: StayDatesFieldsProps): ReactElement {
  const { t, format } = useWords();
  const periodOf = usePeriodOf();
  const period = periodOf({ start: start.value, end: end.value });
  const isInOrder = period !== undefined && period.start < period.end;

  const moveStart = (moved: WallTime): void => {
    start.onChange(moved);
    // Hours and months keep their length. A nightly stay keeps its last day, unless the start would pass it.
    const next = periodOf({ start: moved, end: end.value });
    if (isInOrder && next && (next.start >= next.end || terms.rateType !== 'night')) {
      end.onChange(endAfterMoving(terms.rateType, measure(terms.rateType, period, format.zone), moved, format.zone));
    }
  };
  const setUnits = (units: number): void => {
    const next = endAfter(terms.rateType, start.value, units, format.zone);
    end.onChange(terms.rateType === 'hour' ? next : { ...end.value, day: next.day });
  };

  return (
    <>
      {!fixedStart && <DateTimeField label={t('stays.start')} {...start} onChange={moveStart} />}
      <DateTimeField label={t('stays.end')} {...end} />
      {isInOrder && <StayLength terms={terms} period={period} onChange={setUnits} />}
    </>
  );
}
