import type { ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { ReasonField } from '@/components/folio/MoneyFields';
import { useMoneyForm } from '@/components/folio/use-money-form';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { MoneyField } from '@/components/forms/TextField';
import { useRules } from '@/components/forms/use-rules';
import { Stepper } from '@/components/ui/Stepper';
import { fromUnitText, repricingSentence } from '@/lib/documents/stay-wording';
import type { Stay } from '@/lib/domain/records/stays';
import { unitsBehind } from '@/lib/domain/stays/periods';
import { useAccount } from '@/lib/hooks/use-folios';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { useChangePrice } from '@/lib/hooks/use-stay-changes';

export function ChangePriceSheet({ stay }: { stay: Stay }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(stay.id);
  const changePrice = useChangePrice();
  const { rateType, firstHours, units } = stay;

  const { form, result, frame } = useMoneyForm({
    action: changePrice,
    schema: z
      .object({
        rate: rules.money,
        firstPrice: rules.optionalMoney,
        afterUnits: z.number(),
        reason: rules.optionalText,
      })
      .transform(({ firstPrice, ...price }) => ({
        ...price,
        stayId: stay.id,
        firstHours: firstHours && { ...firstHours, price: firstPrice ?? firstHours.price },
      })),
    defaults: { rate: format.typed(stay.rate), firstPrice: format.typed(firstHours?.price), afterUnits: 0, reason: '' },
    done: () => t('stays.price.done'),
  });

  const { read, values } = form;
  const { afterUnits } = values;
  const startAfter = (count: number): void => form.fill({ afterUnits: Math.max(1, Math.min(count, units - 1)) });
  return (
    <FolioSheet
      icon="tag-outline"
      title={t('stays.price.title')}
      account={account}
      {...frame}
      sentence={result && repricingSentence(words, result)}
      saveLabel={read && t(`stays.price.save.${rateType}`, { amount: format.money(read.rate) })}
    >
      {firstHours && afterUnits === 0 && (
        <MoneyField label={t('stays.price.firstHours', { count: firstHours.hours })} {...form.bind('firstPrice')} />
      )}
      <MoneyField
        label={t(firstHours ? 'stays.price.hourAfter' : `stays.price.per.${rateType}`)}
        testID="amount"
        {...form.bind('rate')}
      />
      {units > 1 && (
        <ChoiceField
          label={t('stays.price.covers')}
          error={form.bind('afterUnits').error}
          options={[
            { value: 'whole', label: t('stays.price.whole') },
            { value: 'part', label: t(`stays.price.part.${rateType}`) },
          ]}
          value={afterUnits > 0 ? 'part' : 'whole'}
          onChange={(covers) =>
            covers === 'whole'
              ? form.fill({ afterUnits: 0 })
              : startAfter(unitsBehind(stay, currentInstant(), format.zone))
          }
        />
      )}
      {afterUnits > 0 && (
        <Stepper
          label={fromUnitText(words, stay, afterUnits)}
          previousLabel={t('stays.price.sooner')}
          nextLabel={t('stays.price.later')}
          atEnd={afterUnits >= units - 1}
          onStep={(step) => startAfter(afterUnits + step)}
        />
      )}
      <ReasonField {...form.bind('reason')} />
    </FolioSheet>
  );
}
