import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DateField, NARROWEST_DATE } from '@/components/forms/DateField';
import { useRules } from '@/components/forms/use-rules';
import { Chips } from '@/components/ui/Chip';
import { Flexible, Inline } from '@/components/ui/Layout';
import { useFailureText } from '@/components/ui/use-failure';
import { QUICK_RANGES, rangeRefusal, type DayRange, type QuickRange } from '@/lib/domain/time/range';
import { useToday } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';

const QUICK_NAMES = Object.keys(QUICK_RANGES) as QuickRange[];
const ENDS = ['first', 'last'] as const;

interface RangeInput {
  typed: DayRange;
  quick: QuickRange | undefined;
  errors: Partial<DayRange>;
  /** As typed, while that is valid. */
  range: DayRange | undefined;
  choose(choice: QuickRange | DayRange): void;
}

export function useDayRange(): RangeInput {
  const rules = useRules();
  const failureText = useFailureText();
  const today = useToday(useWords().format.zone);
  // A quick range is kept by name, so that "This month" moves on with the calendar.
  const [choice, choose] = useState<QuickRange | DayRange>('thisMonth');
  const [quick, typed] = typeof choice === 'string' ? [choice, QUICK_RANGES[choice](today)] : [undefined, choice];
  const [first, lastAlone] = ENDS.map((end) => rules.day.safeParse(typed[end]).error?.issues[0]?.message);
  const refusal = first || lastAlone ? undefined : rangeRefusal(typed);
  const last = refusal ? failureText(refusal) : lastAlone;
  return { typed, quick, errors: { first, last }, range: first || last ? undefined : typed, choose };
}

const styles = StyleSheet.create({ ends: { alignItems: 'flex-start' } });

export function DayRangeFields({ typed, quick, errors, choose }: RangeInput): ReactElement {
  const { t } = useWords();
  return (
    <>
      <Chips
        label={t('reports.range.label')}
        options={QUICK_NAMES.map((value) => ({ value, label: t(`reports.range.${value}`) }))}
        value={quick}
        onChange={choose}
      />
      <Inline wrap style={styles.ends}>
        {ENDS.map((end) => (
          <Flexible key={end} least={NARROWEST_DATE}>
            <DateField
              label={t(`reports.range.${end}`)}
              value={typed[end]}
              error={errors[end]}
              onChange={(day) => choose({ ...typed, [end]: day })}
            />
          </Flexible>
        ))}
      </Inline>
    </>
  );
}
