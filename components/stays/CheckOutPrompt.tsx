import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FolioWarnings } from '@/components/folio/Balance';
import { FolioTotals } from '@/components/folio/FolioTotals';
import { MethodField, OVERPAYMENT_CHOICES, OverpaymentField } from '@/components/folio/MoneyFields';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { FormOutcome } from '@/components/forms/FormFrame';
import { MoneyField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { closeDialog } from '@/components/ui/overlays';
import type { CheckOutInput } from '@/lib/actions/check-out';
import { outcomeSentence } from '@/lib/documents/line-wording';
import { guestName } from '@/lib/documents/wording';
import { overpayment } from '@/lib/domain/folio/payment-rules';
import { waysBack } from '@/lib/domain/folio/refunds';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import type { Stay } from '@/lib/domain/records/stays';
import type { CheckOutTerms, PriceBasis } from '@/lib/actions/check-out-terms';
import { useAccount, useUsualMethod } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useCheckOut, useCheckOutTerms } from '@/lib/hooks/use-stays';

interface CheckOutPromptProps {
  stay: Stay;
  /** Checks out, and says so. */
  commit(input: CheckOutInput): Promise<void>;
}

/** Settles the time used, the money and the check-out in one dialog and one commit. */
export function CheckOutPrompt(props: CheckOutPromptProps): ReactElement | undefined {
  // From the live folio, since a sync can change it while the prompt is open.
  const terms = useCheckOutTerms()({ stayId: useAccount(props.stay.id).id }).result;
  return terms && <Prompt {...props} terms={terms} />;
}

function Prompt({ stay, commit, terms }: CheckOutPromptProps & { terms: CheckOutTerms }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const usualMethod = useUsualMethod();
  const checkOut = useCheckOut();
  const [chosen, setChosen] = useState<PriceBasis>();
  const basis = chosen ?? terms.suggested;
  const { account } = terms[basis ?? 'booked'] ?? terms.booked;
  const bikesOut = terms.openRentals.filter(({ rental }) => !rental?.end);
  const { balance } = account.folio;
  const direction = !basis || balance === 0 ? undefined : balance > 0 ? 'payment' : 'refund';

  // Until the desk types its own, the amount and the method follow the balance.
  const suggested = {
    amount: format.typed(Math.abs(balance)),
    method: direction === 'refund' ? (waysBack(account.folio, 'refundable', 1)[0]?.method ?? 'cash') : usualMethod,
  };
  const asItStands: CheckOutInput = { stayId: stay.id, basis, shownBalance: balance };
  const finish = async (input: CheckOutInput): Promise<void> => {
    await commit(input);
    closeDialog();
  };
  const form = useActionForm({
    schema: z.object({
      amount: z.string().default(suggested.amount).pipe(rules.positiveMoney),
      method: rules.choice(PAYMENT_METHODS).default(suggested.method),
      overpayment: rules.choice(OVERPAYMENT_CHOICES).optional(),
    }),
    defaults: { amount: undefined, method: undefined, overpayment: undefined },
    save: (money) => finish(withMoney(money)),
  });
  const withMoney = (money: CheckOutInput['payment']): CheckOutInput =>
    direction ? { ...asItStands, [direction]: money } : asItStands;

  const { read, values } = form;
  const { result } = checkOut.preview(direction && read && withMoney(read));
  const amount = result ? (result.amount ?? 0) : read?.amount;
  const leaveAsItStands = (): void => form.attempt(() => finish(asItStands));

  const actions = direction ? (
    <>
      <Button
        kind="filled"
        testID="confirm"
        label={
          amount === undefined
            ? t(`checkOut.${direction}.blank`)
            : t(`checkOut.${direction}.settle`, { amount: format.money(amount) })
        }
        onPress={form.submit}
      />
      <Button
        testID="check-out-unsettled"
        label={t(`checkOut.${direction}.leave`, { amount: format.money(Math.abs(balance)) })}
        onPress={leaveAsItStands}
      />
    </>
  ) : (
    <Button kind="filled" testID="confirm" label={t('checkOut.open')} onPress={leaveAsItStands} />
  );

  return (
    <Dialog
      testID="check-out-prompt"
      title={t('checkOut.title', { guest: guestName(words, account) })}
      cancelLabel={t('checkOut.goBack')}
      actions={
        <>
          <FormOutcome form={form} sentence={result && outcomeSentence(words, result)} />
          {actions}
        </>
      }
    >
      <FolioWarnings account={account} />
      {bikesOut.length > 0 && <Notice icon="motorbike" message={t('checkOut.bikeOut', { count: bikesOut.length })} />}
      {(terms.timing ?? terms.night) && (
        <ChoiceField
          label={t(terms.suggested ? 'checkOut.early' : 'checkOut.late')}
          options={terms.bases.map((value) => ({
            value,
            testID: `price-${value}`,
            label: t(`checkOut.basis.${value}`, {
              units: t(`stays.units.${stay.rateType}`, { count: (terms[value] ?? terms.booked).units }),
              amount: format.money((terms[value] ?? terms.booked).roomTotal),
            }),
          }))}
          value={basis}
          onChange={(value) => {
            setChosen(value);
            form.fill({ amount: undefined, overpayment: undefined });
          }}
        />
      )}
      {basis && <FolioTotals account={account} />}
      {direction && (
        <>
          <MoneyField
            label={t(`checkOut.${direction}.amount`)}
            testID="amount"
            {...form.bind('amount')}
            value={values.amount ?? suggested.amount}
          />
          <OverpaymentField excess={overpayment([account], read?.amount ?? 0)} {...form.bind('overpayment')} />
          <MethodField narrow {...form.bind('method')} value={values.method ?? suggested.method} />
        </>
      )}
    </Dialog>
  );
}
