import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { MoneyField, NumberField } from '@/components/forms/TextField';
import { useRules } from '@/components/forms/use-rules';
import { lineTitle, standingSentence } from '@/lib/documents/line-wording';
import { joinSentences } from '@/lib/documents/money-sentences';
import { guestName } from '@/lib/documents/wording';
import { holdsDeposit } from '@/lib/domain/folio/account';
import { WHOLE_ROOM } from '@/lib/domain/folio/discounts';
import type { BillingLine } from '@/lib/domain/folio/lines';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useAddDiscount, useFolioLinks } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { FolioSheet } from './FolioSheet';
import { LINE_EMBLEMS } from './looks';
import { ReasonField } from './MoneyFields';
import { useMoneyForm } from './use-money-form';

const MODES = ['amount', 'percent'] as const;

/** Without a charge, it is on the whole stay's room. */
export function DiscountSheet({ folioId, charge }: { folioId: string; charge?: BillingLine }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(folioId);
  const isShared = useFolioLinks(folioId).payerParts.length > 0 || account.payer !== undefined;
  const id = useRecordId();
  const [mode, setMode] = useState<(typeof MODES)[number]>('amount');
  const isWholeRoom = !charge || (charge.type === 'room' && !charge.month);

  const { form, result, frame } = useMoneyForm({
    action: useAddDiscount(),
    schema: z
      .object({ amount: mode === 'amount' ? rules.positiveMoney : rules.percent, reason: rules.optionalText })
      .transform(({ amount, reason }) => ({
        id,
        folioId,
        reason,
        chargeId: charge?.id ?? WHOLE_ROOM,
        saving: mode === 'amount' ? { amount } : { percent: amount },
      })),
    defaults: { amount: '', reason: '' },
    done: (amount) => t('folio.discount.done', { amount }),
  });

  const saving = { ...form.bind('amount'), testID: 'amount' };
  return (
    <FolioSheet
      {...LINE_EMBLEMS.discount}
      {...frame}
      title={
        isWholeRoom ? t('folio.label.roomDiscount') : t('folio.label.discountOn', { charge: lineTitle(words, charge) })
      }
      account={account}
      sentence={
        result &&
        joinSentences(
          isShared && t('folio.discount.whose', { name: guestName(words, account) }),
          isWholeRoom && t(`folio.discount.follows.${mode}`),
          !holdsDeposit(account) && standingSentence(words, result.account),
        )
      }
      saveLabel={result && t('folio.discount.save', { amount: format.money(result.amount ?? 0) })}
    >
      <ChoiceField
        label={t('folio.discount.as')}
        options={MODES.map((value) => ({ value, label: t(`folio.discount.modes.${value}`), testID: `as-${value}` }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'amount' ? (
        <MoneyField label={t('folio.discount.saves')} {...saving} />
      ) : (
        <NumberField label={`${t('folio.discount.saves')} (%)`} {...saving} />
      )}
      <ReasonField {...form.bind('reason')} />
    </FolioSheet>
  );
}
