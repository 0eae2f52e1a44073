import type { ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet, showToast } from '@/components/ui/overlays';
import { outcomeSentence } from '@/lib/documents/line-wording';
import type { Stay } from '@/lib/domain/records/stays';
import { toWallTime } from '@/lib/domain/time/calendar';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useChangeDates } from '@/lib/hooks/use-stays';
import { RoomConflict } from './RoomConflict';
import { StayDatesFields } from './StayDatesFields';

export function ChangeDatesSheet({ stay }: { stay: Stay }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(stay.id);
  const changeDates = useChangeDates();

  const form = useActionForm({
    schema: z.object({ start: rules.instant, end: rules.instant }),
    defaults: { start: toWallTime(stay.plannedStart, format.zone), end: toWallTime(stay.plannedEnd, format.zone) },
    async save(period) {
      await changeDates.run({ stayId: stay.id, ...period });
      closeSheet();
      showToast({ message: t('stays.changeDates.done') });
    },
  });

  const { result, refusal } = changeDates.preview(form.read && { stayId: stay.id, ...form.read });
  const difference = result ? result.account.folio.billed - account.folio.billed : 0;
  const effect = difference === 0 ? 'same' : difference > 0 ? 'adds' : 'takesOff';
  const isIn = stay.status === 'checked_in';
  const change = t(`stays.changeDates.${effect}`, { amount: format.figure(Math.abs(difference)) });
  return (
    <FolioSheet
      icon="calendar-edit"
      title={t('stays.changeDates.title')}
      account={account}
      form={form}
      sentence={result && isIn ? `${change} ${outcomeSentence(words, result)}` : undefined}
    >
      <StayDatesFields terms={stay} start={form.bind('start')} end={form.bind('end')} fixedStart={isIn} />
      <RoomConflict refusal={refusal} />
    </FolioSheet>
  );
}
