import type { ReactElement } from 'react';
import { z } from 'zod';
import { CheckField } from '@/components/forms/ChoiceField';
import { FieldPair } from '@/components/forms/Field';
import { FormSheet } from '@/components/forms/FormFrame';
import { MoneyField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet, showToast } from '@/components/ui/overlays';
import { useIsManager } from '@/lib/hooks/use-access';
import { useRecordId } from '@/lib/hooks/use-action';
import { useBike, useSaveBike } from '@/lib/hooks/use-bikes';
import { useWords } from '@/lib/hooks/use-property';

export function BikeSheet({ bikeId }: { bikeId?: string }): ReactElement {
  const { t, format } = useWords();
  const rules = useRules();
  const id = useRecordId(bikeId);
  const bike = useBike(bikeId);
  const isManager = useIsManager();
  const saveBike = useSaveBike();
  const form = useActionForm({
    schema: z.object({
      plate: rules.text,
      model: rules.optionalText,
      dailyRate: rules.money,
      inMaintenance: z.boolean(),
    }),
    defaults: {
      plate: bike?.plate ?? '',
      model: bike?.model ?? '',
      dailyRate: format.typed(bike?.dailyRate),
      inMaintenance: bike?.status === 'maintenance',
    },
    async save(fields) {
      const { plate } = await saveBike.run({ id, ...fields });
      closeSheet();
      showToast({ message: t('bikes.saved', { plate }) });
    },
  });
  return (
    <FormSheet
      icon="motorbike"
      title={t(bike ? 'bikes.edit' : 'bikes.add')}
      form={form}
      sentence={form.read && t('bikes.perDay', { amount: format.money(form.read.dailyRate) })}
    >
      <FieldPair>
        <TextField label={t('bikes.plate')} autoCapitalize="characters" {...form.bind('plate')} />
        <TextField label={t('bikes.model')} autoCapitalize="words" {...form.bind('model')} />
      </FieldPair>
      {isManager && <MoneyField label={t('bikes.dailyRate')} testID="amount" {...form.bind('dailyRate')} />}
      <CheckField
        label={t('bikes.inMaintenance')}
        hint={t('bikes.inMaintenanceHint')}
        {...form.bind('inMaintenance')}
      />
    </FormSheet>
  );
}
