import type { ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateField';
import { MoneyField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet, showToast } from '@/components/ui/overlays';
import type { BikeRental } from '@/lib/domain/records/bikes';
import { toWallTime } from '@/lib/domain/time/calendar';
import { useChangeRental, useFleet, useRentalQuote } from '@/lib/hooks/use-bikes';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';

export function ChangeRentalSheet({ rental }: { rental: BikeRental }): ReactElement {
  const { t, format } = useWords();
  const rules = useRules();
  const { bikes } = useFleet();
  const changeRental = useChangeRental();
  const quote = useRentalQuote();
  const form = useActionForm({
    schema: z
      .object({ bikeId: rules.chosen, start: rules.instant, end: rules.instant, dailyRate: rules.money })
      .transform((terms) => ({ ...terms, id: rental.id })),
    defaults: {
      bikeId: rental.bikeId,
      start: toWallTime(rental.start, format.zone),
      end: toWallTime(rental.plannedEnd ?? rental.start, format.zone),
      dailyRate: format.typed(rental.dailyRate),
    },
    async save(terms) {
      await changeRental.run(terms);
      closeSheet();
      showToast({ message: t('bikes.change.done') });
    },
  });
  const { result, needsManager } = changeRental.preview(form.read);
  const price = result && form.read && quote(form.read);
  return (
    <FolioSheet
      icon="motorbike"
      title={t('bikes.change.open')}
      account={useAccount(rental.id)}
      form={form}
      needsManager={needsManager}
      sentence={price && t('bikes.rent.sentence', { count: price.days, amount: format.money(price.total) })}
    >
      <DateTimeField label={t('bikes.rent.start')} {...form.bind('start')} />
      <DateTimeField label={t('bikes.rent.end')} {...form.bind('end')} />
      <MoneyField label={t('bikes.dailyRate')} testID="amount" {...form.bind('dailyRate')} />
      <ChoiceField
        label={t('bikes.bike')}
        options={bikes.map(({ id, plate }) => ({ value: id, label: plate }))}
        {...form.bind('bikeId')}
      />
    </FolioSheet>
  );
}
