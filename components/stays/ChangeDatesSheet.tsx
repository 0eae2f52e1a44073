import type { ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { useMoneyForm } from '@/components/folio/use-money-form';
import { useRules } from '@/components/forms/use-rules';
import { Text } from '@/components/ui/Text';
import { repricingSentence } from '@/lib/documents/stay-wording';
import type { Stay } from '@/lib/domain/records/stays';
import { endAfter } from '@/lib/domain/stays/periods';
import { toWallTime } from '@/lib/domain/time/calendar';
import { useAccount } from '@/lib/hooks/use-folios';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { useChangeDates } from '@/lib/hooks/use-stay-changes';
import { ADDED_TO, AddedToField } from './BilledTimeFields';
import { RoomConflict } from './RoomConflict';
import { StayDatesFields } from './StayDatesFields';

/** With `addsMonth` it opens a month longer than the stay is. */
export function ChangeDatesSheet({ stay, addsMonth }: { stay: Stay; addsMonth?: boolean }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(stay.id);
  const changeDates = useChangeDates();
  const [start, end] = [toWallTime(stay.plannedStart, format.zone), toWallTime(stay.plannedEnd, format.zone)];
  const lastDay = addsMonth ? endAfter('month', start, stay.units + 1, format.zone, stay.firstNight).day : end.day;

  const { form, result, frame } = useMoneyForm({
    action: changeDates,
    schema: z
      .object({ start: rules.instant, end: rules.instant, addedTo: rules.choice(ADDED_TO).optional() })
      .transform((read) => ({ ...read, stayId: stay.id })),
    defaults: { start, end: { ...end, day: lastDay }, addedTo: undefined },
    done: () => t('stays.changeDates.done'),
  });

  const { read } = form;
  // Neither the dates nor the room's being free depend on who pays.
  const anyhow = changeDates.preview(read && { ...read, addedTo: 'guest' });
  const undecided = changeDates.preview(read && { ...read, addedTo: undefined }).refusal;
  const nextRent = anyhow.result?.account.stay?.monthStarts[stay.units];
  const fallsDue =
    nextRent && nextRent > currentInstant() && t('stays.changeDates.fallsDue', { day: format.date(nextRent) });
  return (
    <FolioSheet
      icon="calendar-edit"
      title={t(addsMonth ? 'stays.addMonth' : 'stays.changeDates.title')}
      account={account}
      {...frame}
      sentence={result && repricingSentence(words, result)}
    >
      <StayDatesFields
        offer={{ id: stay.id, rateType: stay.rateType, rate: stay.rate }}
        start={form.bind('start')}
        end={form.bind('end')}
        fixedStart={stay.status === 'checked_in'}
      />
      {!!fallsDue && (
        <Text tone="neutral" centered>
          {fallsDue}
        </Text>
      )}
      <AddedToField stayId={stay.id} refusal={undecided} {...form.bind('addedTo')} />
      <RoomConflict refusal={anyhow.refusal} />
    </FolioSheet>
  );
}
