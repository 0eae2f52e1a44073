import type { ReactElement } from 'react';
import { z } from 'zod';
import { DateTimeField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormFrame';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet, showToast } from '@/components/ui/overlays';
import type { RedateInput } from '@/lib/actions/redating';
import { toWallTime } from '@/lib/domain/time/calendar';
import { useRedate } from '@/lib/hooks/use-future';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';

export function RedateSheet(entry: Omit<RedateInput, 'at'>): ReactElement {
  const { t, format } = useWords();
  const redate = useRedate();
  const form = useActionForm({
    schema: z.object({ at: useRules().instant }),
    defaults: { at: toWallTime(currentInstant(), format.zone) },
    async save({ at }) {
      await redate.run({ ...entry, at });
      closeSheet();
      showToast({ message: t('common.saved') });
    },
  });
  return (
    <FormSheet icon="clock-edit-outline" title={t(`clock.kinds.${entry.table}`)} form={form}>
      <DateTimeField label={t('clock.realTime')} {...form.bind('at')} />
    </FormSheet>
  );
}
