import type { ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { useMoneyForm } from '@/components/folio/use-money-form';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateField';
import { useRules } from '@/components/forms/use-rules';
import { repricingSentence, unitsText } from '@/lib/documents/stay-wording';
import type { Stay } from '@/lib/domain/records/stays';
import { realPeriod } from '@/lib/domain/stays/periods';
import { toWallTime, type Instant, type WallTime } from '@/lib/domain/time/calendar';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useCorrectTimes } from '@/lib/hooks/use-stay-changes';
import { ADDED_TO, AddedToField, EarlyArrivalField } from './BilledTimeFields';

const BILLS = ['kept', 'real'] as const;

/** Corrects when a guest came and left. The bill follows only if the desk says so. */
export function TimesSheet({ stay }: { stay: Stay }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(stay.id);
  const correctTimes = useCorrectTimes();
  const { start, end } = realPeriod(stay);
  const [arrived, left] = [toWallTime(start, format.zone), toWallTime(end, format.zone)];
  const ifOtherThan = (shown: WallTime) =>
    rules.instant.transform((at): Instant | undefined => (at === rules.instant.parse(shown) ? undefined : at));

  const { form, result, frame } = useMoneyForm({
    action: correctTimes,
    schema: z
      .object({
        arrivedAt: ifOtherThan(arrived),
        leftAt: ifOtherThan(left),
        bill: rules.choice(BILLS),
        earlyArrival: z.boolean(),
        addedTo: rules.choice(ADDED_TO).optional(),
      })
      .transform(({ bill, ...times }) => ({ ...times, stayId: stay.id, rebill: bill === 'real' })),
    defaults: { arrivedAt: arrived, leftAt: left, bill: 'kept', earlyArrival: false, addedTo: undefined },
    done: () => t('stays.times.done'),
  });

  const { read, values } = form;
  const real = correctTimes.preview(read && { ...read, rebill: true, addedTo: 'guest' }).result;
  const realUnits = real?.account.stay?.units ?? stay.units;
  return (
    <FolioSheet
      icon="clock-edit-outline"
      title={t('stays.times.title')}
      account={account}
      {...frame}
      sentence={result && repricingSentence(words, result)}
    >
      <DateTimeField label={t('stays.times.arrived')} {...form.bind('arrivedAt')} />
      {stay.actualOut !== undefined && <DateTimeField label={t('stays.times.left')} {...form.bind('leftAt')} />}
      {real && (realUnits !== stay.units || read?.rebill) && (
        <ChoiceField
          label={t('stays.arrival.which')}
          options={BILLS.map((value) => ({
            value,
            testID: `bill-${value}`,
            label: t(`stays.times.bill.${value}`, {
              units: unitsText(words, stay.rateType, value === 'real' ? realUnits : stay.units),
              amount: format.money(value === 'real' ? real.roomTotal : real.roomTotal - real.added),
            }),
          }))}
          {...form.bind('bill')}
        />
      )}
      {read?.rebill && read.arrivedAt !== undefined && (
        <EarlyArrivalField rateType={stay.rateType} arrival={values.arrivedAt} {...form.bind('earlyArrival')} />
      )}
      <AddedToField
        stayId={stay.id}
        refusal={correctTimes.preview(read && { ...read, addedTo: undefined }).refusal}
        {...form.bind('addedTo')}
      />
    </FolioSheet>
  );
}
