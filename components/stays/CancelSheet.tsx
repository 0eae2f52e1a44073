import type { ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { MethodField } from '@/components/folio/MoneyFields';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { MoneyField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import type { CancelInput } from '@/lib/actions/cancelling';
import { outcomeSentence } from '@/lib/documents/line-wording';
import { amountInCredit } from '@/lib/domain/folio/folio';
import { waysBack } from '@/lib/domain/folio/refunds';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useCancelStay } from '@/lib/hooks/use-stays';
import { useMovedToast } from './use-stay-moves';

const CHOICES = ['refund', 'keep', 'later'] as const;

export function CancelSheet({ stayId, status }: Pick<CancelInput, 'stayId' | 'status'>): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(stayId);
  const held = amountInCredit(account.folio);
  const cancelStay = useCancelStay();
  const announce = useMovedToast();

  const form = useActionForm({
    schema: z
      .object({
        choice: z.string().pipe(rules.choice(CHOICES)),
        amount: rules.money,
        method: rules.choice(PAYMENT_METHODS),
      })
      .transform(({ choice, amount, method }): CancelInput => {
        const settle = choice === 'later' ? undefined : { keep: choice === 'keep' ? amount : 0, method };
        return { stayId, status, settle };
      }),
    // With money held nothing is preselected: no money moves, or seems to, by default.
    defaults: {
      choice: held > 0 ? '' : 'later',
      amount: format.typed(held),
      method: waysBack(account.folio, 'refundable', 1)[0]?.method ?? 'cash',
    },
    async save(input) {
      const posted = await cancelStay.run(input);
      closeSheet();
      announce(posted);
    },
  });

  const { result } = cancelStay.preview(form.read);
  const kept = form.read?.settle?.keep;
  const sentence = result && [
    kept && t('stays.cancel.keeps', { amount: format.figure(kept) }),
    outcomeSentence(words, result),
  ];
  return (
    <FolioSheet
      icon="calendar-remove-outline"
      tone="red"
      title={t(`stays.cancel.${status}`)}
      account={account}
      form={form}
      sentence={sentence?.filter(Boolean).join(' ')}
      saveTone="red"
      saveLabel={t(`stays.cancel.${status}`)}
    >
      <Text tone="neutral">{t('stays.cancel.frees')}</Text>
      {held > 0 && (
        <ChoiceField<string>
          label={t('stays.cancel.held', { amount: format.money(held) })}
          hint={form.values.choice === 'later' ? t('stays.cancel.later', { amount: format.money(held) }) : undefined}
          options={CHOICES.map((value) => ({ value, label: t(`stays.cancel.choice.${value}`) }))}
          {...form.bind('choice')}
          onChange={(choice) => form.fill({ choice, amount: format.typed(held) })}
        />
      )}
      {form.values.choice === 'keep' && (
        <MoneyField label={t('stays.cancel.keep')} testID="amount" {...form.bind('amount')} />
      )}
      {kept !== undefined && kept < held && <MethodField {...form.bind('method')} />}
    </FolioSheet>
  );
}
