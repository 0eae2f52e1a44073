import type { ReactElement, ReactNode } from 'react';
import { DateTimeField } from '@/components/forms/DateField';
import type { Binding } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { quoteText, unitsText } from '@/lib/documents/stay-wording';
import { endAfter, endAfterMoving, measure } from '@/lib/domain/stays/periods';
import type { Offer } from '@/lib/domain/stays/quote';
import type { Period, WallTime } from '@/lib/domain/time/calendar';
import { useWords } from '@/lib/hooks/use-property';
import { useQuote } from '@/lib/hooks/use-stay-changes';
import { LIMITED_SCALE } from '@/lib/theme/tokens';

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

interface StayLengthProps {
  offer: Offer;
  period: Period;
  onChange(units: number, firstNight: string): void;
}

/** The length of the stay, with its arithmetic, between buttons that shorten and lengthen it. */
function StayLength({ offer, period, onChange }: StayLengthProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { rateType } = offer;
  const quote = useQuote(offer, period);
  const { units, firstNight, days, total } = quote;
  return (
    <Inline gap="md">
      <Button
        icon="minus"
        iconOnly
        label={t('stays.oneLess')}
        disabled={units <= 1}
        onPress={() => onChange(units - 1, firstNight)}
      />
      <Column gap="none" grow testID="quote" aria-live="polite">
        <Text variant="title" maxFontSizeMultiplier={LIMITED_SCALE} centered figures>
          {format.money(total)}
        </Text>
        <Text variant="caption" tone="neutral" centered>
          {quoteText(words, rateType, quote)}
        </Text>
        {rateType === 'month' && (
          <Text variant="caption" tone="neutral" centered>
            {t('stays.monthsFromDays', {
              days: t('stays.units.day', { count: days }),
              months: unitsText(words, rateType, units),
            })}
          </Text>
        )}
      </Column>
      <Button icon="plus" iconOnly label={t('stays.oneMore')} onPress={() => onChange(units + 1, firstNight)} />
    </Inline>
  );
}

interface StayDatesFieldsProps {
  offer: Offer;
  start: Binding<WallTime>;
  end: Binding<WallTime>;
  /** For a guest who is in, or is being checked in. */
  fixedStart?: boolean;
  /** The desk set this date itself, as opposed to its following another. */
  onTyped?(name: 'start' | 'end'): void;
  /** Questions about the start. */
  children?: ReactNode;
}

export function StayDatesFields({
  offer,
  start,
  end,
  fixedStart,
  onTyped,
  children,
}: StayDatesFieldsProps): ReactElement {
  const { t, format } = useWords();
  const { rateType } = offer;
  const periodOf = usePeriodOf();
  const period = periodOf({ start: start.value, end: end.value });
  const isInOrder = period !== undefined && period.start < period.end;

  const typeStart = (moved: WallTime): void => {
    onTyped?.('start');
    start.onChange(moved);
    // Hours and months keep their length. A nightly stay keeps its last day, unless the start would pass it.
    const next = periodOf({ start: moved, end: end.value });
    if (isInOrder && next && (next.start >= next.end || rateType !== 'night')) {
      end.onChange(endAfterMoving(rateType, measure(rateType, period, format.zone), moved, format.zone));
    }
  };
  const typeEnd = (moved: WallTime): void => {
    onTyped?.('end');
    end.onChange(moved);
  };
  const setUnits = (units: number, firstNight: string): void => {
    const next = endAfter(rateType, start.value, units, format.zone, firstNight);
    end.onChange(rateType === 'hour' ? next : { ...end.value, day: next.day });
  };

  return (
    <>
      {!fixedStart && <DateTimeField label={t('stays.start')} {...start} onChange={typeStart} />}
      {children}
      <DateTimeField label={t('stays.end')} {...end} onChange={typeEnd} />
      {isInOrder && <StayLength offer={offer} period={period} onChange={setUnits} />}
    </>
  );
}
