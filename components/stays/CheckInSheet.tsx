import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { guestDefaults, guestShape } from '@/components/guests/guest-schema';
import { GuestFields } from '@/components/guests/GuestFields';
import { Notice } from '@/components/ui/Notice';
import { closeSheet } from '@/components/ui/overlays';
import type { CheckInInput } from '@/lib/actions/check-in';
import { outcomeSentence } from '@/lib/documents/line-wording';
import { lengthText } from '@/lib/documents/stay-wording';
import { fieldsLacking } from '@/lib/domain/declarations/declarations';
import type { Stay } from '@/lib/domain/records/stays';
import { bookedPeriod } from '@/lib/domain/stays/periods';
import { toWallTime } from '@/lib/domain/time/calendar';
import { useAccount } from '@/lib/hooks/use-folios';
import { useRequiredGuestFields } from '@/lib/hooks/use-guests';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { useCheckInTerms } from '@/lib/hooks/use-stay-changes';
import { useCheckIn } from '@/lib/hooks/use-stays';
import { ADDED_TO, AddedToField, EarlyArrivalField } from './BilledTimeFields';
import { RoomConflict } from './RoomConflict';

interface CheckInSheetProps {
  stay: Stay;
  /** Checks in, and says so. */
  commit(input: CheckInInput): Promise<void>;
}

/** For a guest who comes at another time than booked, or whose record lacks what the declaration needs. */
export function CheckInSheet({ stay, commit }: CheckInSheetProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(stay.id);
  const lacking = fieldsLacking(account.guest, useRequiredGuestFields());
  const [checkIn, readTerms] = [useCheckIn(), useCheckInTerms()];
  const [opened] = useState(() => toWallTime(currentInstant(), format.zone));

  const timeSchema = z.object({
    arrivedAt: rules.instant,
    earlyArrival: z.boolean(),
    basis: rules.choice(['booked', 'used', 'moved']),
    addedTo: rules.choice(ADDED_TO).optional(),
  });
  /** An arrival that was left as it opened is the moment of saving. */
  const inputOf = ({ arrivedAt, ...choices }: z.output<typeof timeSchema>): CheckInInput => ({
    ...choices,
    stayId: stay.id,
    arrivedAt: arrivedAt === rules.instant.parse(opened) ? undefined : arrivedAt,
  });
  const form = useActionForm({
    schema: timeSchema.extend(guestShape(rules, lacking)),
    defaults: {
      ...guestDefaults(undefined),
      arrivedAt: opened,
      earlyArrival: false,
      basis: 'booked',
      addedTo: undefined,
    },
    async save({ arrivedAt, earlyArrival, basis, addedTo, ...details }) {
      await commit({ ...inputOf({ arrivedAt, earlyArrival, basis, addedTo }), details });
      closeSheet();
    },
  });

  const times = timeSchema.safeParse(form.values).data;
  const input = times && inputOf(times);
  const terms = readTerms(input).result;
  const { result, refusal } = checkIn.preview(input);
  const isOver = times !== undefined && times.arrivedAt >= stay.plannedEnd;
  const booked = { dates: format.period(bookedPeriod(stay)) };
  return (
    <FolioSheet
      icon="login"
      title={t('stays.checkIn')}
      account={account}
      form={form}
      sentence={result && outcomeSentence(words, result)}
      saveLabel={t('stays.checkIn')}
    >
      {terms?.asks && (
        <Notice testID="check-in-question" message={t(isOver ? 'stays.arrival.over' : 'stays.arrival.other', booked)} />
      )}
      <DateTimeField
        label={t('stays.times.arrived')}
        {...form.bind('arrivedAt')}
        onChange={(arrivedAt) => form.fill({ arrivedAt, basis: 'booked' })}
      />
      {(terms?.asks || form.values.earlyArrival) && (
        <EarlyArrivalField rateType={stay.rateType} arrival={form.values.arrivedAt} {...form.bind('earlyArrival')} />
      )}
      {terms?.asks && (
        <ChoiceField
          label={t('stays.arrival.which')}
          options={terms.options.map(({ basis, period, roomTotal }) => ({
            value: basis,
            testID: `bill-${basis}`,
            label: `${lengthText(words, stay.rateType, period)}: ${format.money(roomTotal)}`,
          }))}
          {...form.bind('basis')}
        />
      )}
      <AddedToField
        stayId={stay.id}
        refusal={checkIn.preview(input && { ...input, addedTo: undefined }).refusal}
        {...form.bind('addedTo')}
      />
      <RoomConflict refusal={refusal} />
      <GuestFields bind={form.bind} only={lacking} />
    </FolioSheet>
  );
}
