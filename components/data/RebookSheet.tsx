import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormFrame';
import { MoneyField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet, showToast } from '@/components/ui/overlays';
import { outcomeSentence } from '@/lib/documents/line-wording';
import type { LostForms } from '@/lib/domain/folio/lost-forms';
import { RATE_TYPES } from '@/lib/domain/records/lodging';
import { toWallTime, type WallTime } from '@/lib/domain/time/calendar';
import { useWords } from '@/lib/hooks/use-property';
import { useRebook } from '@/lib/hooks/use-review';
import { useRooms } from '@/lib/hooks/use-rooms';

/** A lost booking, as it was first made. */
export function RebookSheet({ lost }: { lost: NonNullable<LostForms['booking']> }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const rooms = useRooms();
  const rebook = useRebook();
  const onClock = (moment: string | undefined): WallTime =>
    moment ? toWallTime(moment, format.zone) : { day: '', time: '' };
  const form = useActionForm({
    schema: z
      .object({
        roomId: rules.chosen,
        rateType: rules.choice(RATE_TYPES),
        rate: rules.money,
        start: rules.instant,
        end: rules.instant,
      })
      .transform((read) => ({ ...lost, ...read })),
    defaults: {
      roomId: lost.roomId ?? '',
      rateType: lost.rateType ?? 'night',
      rate: format.typed(lost.rate),
      start: onClock(lost.plannedStart),
      end: onClock(lost.plannedEnd),
    },
    async save(input) {
      await rebook.run(input);
      closeSheet();
      showToast({ message: t('common.saved') });
    },
  });
  const { result } = rebook.preview(form.read);
  return (
    <FormSheet
      icon="bed-outline"
      title={t('data.review.enterAgain')}
      subtitle={t('data.review.asBooked')}
      form={form}
      sentence={result && outcomeSentence(words, result)}
    >
      <DateTimeField label={t('stays.start')} {...form.bind('start')} />
      <DateTimeField label={t('stays.end')} {...form.bind('end')} />
      <ChoiceField
        label={t('stays.rateType')}
        options={RATE_TYPES.map((value) => ({ value, label: t(`stays.rateTypes.${value}`) }))}
        {...form.bind('rateType')}
      />
      <MoneyField label={t(`rooms.rate.${form.values.rateType}`)} testID="amount" {...form.bind('rate')} />
      <ChoiceField
        label={t('rooms.room')}
        options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.bind('roomId')}
      />
    </FormSheet>
  );
}
