import type { ReactElement } from 'react';
import { FolioWarnings } from '@/components/folio/Balance';
import { STANDING_TONES } from '@/components/folio/looks';
import {
  MethodField,
  OverpaymentField,
  ReasonField,
  SecurityField,
  WayBackField,
} from '@/components/folio/MoneyFields';
import { CheckField } from '@/components/forms/ChoiceField';
import { SaveBar } from '@/components/forms/FormFrame';
import { MoneyField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { CheckedOut } from '@/lib/actions/check-out';
import type { CheckOutTerms } from '@/lib/actions/check-out-terms';
import { standingSentence } from '@/lib/documents/line-wording';
import { joinSentences, recordSentence, refundSentence, securitySentence } from '@/lib/documents/money-sentences';
import { guestName, type Words } from '@/lib/documents/wording';
import type { Account } from '@/lib/domain/folio/account';
import { amountDue } from '@/lib/domain/folio/folio';
import { waysBack } from '@/lib/domain/folio/refunds';
import { sumOf } from '@/lib/domain/money/arithmetic';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useCheckOutTerms } from '@/lib/hooks/use-stays';
import { DepartureChoice, DepartureField, OpenRentals, PayerParts, PriceChoice } from './CheckOutParts';
import { useCheckOutForm, type CheckOutForm, type CheckOutProps } from './use-check-out-form';

/** Settles the time used, the money and the check-out in one dialog and one commit. */
export function CheckOutPrompt(props: CheckOutProps): ReactElement | undefined {
  // From the live folio, since a sync can change it while the prompt is open.
  const termsNow = useCheckOutTerms()({ stayId: useAccount(props.stay.id).id }).result;
  return termsNow && <Prompt {...props} termsNow={termsNow} />;
}

function sentenceOf(words: Words, result: CheckedOut, method: PaymentMethod): string {
  const { t, format } = words;
  const { amount, creditUsed, refunded, letGo } = result;
  return joinSentences(
    creditUsed > 0 && t('checkOut.usesCredit', { amount: format.figure(creditUsed) }),
    securitySentence(words, result.security),
    refundSentence(words, refunded) || (!!amount && recordSentence(words, { amount, method })),
    letGo > 0 && t('checkOut.letsGo', { amount: format.figure(letGo) }),
    standingSentence(words, result.account),
  );
}

function mainLabel({ t, format }: Words, { direction, result, form }: CheckOutForm): string {
  const amount = result ? result.amount : form.read?.amount;
  const returned = sumOf(result?.security.returned ?? [], (way) => way.amount);
  if (direction && amount) return t(`checkOut.${direction}.settle`, { amount: format.money(amount) });
  if (returned > 0) return t('checkOut.returnSecurity', { amount: format.money(returned) });
  if (result?.letGo) return t('checkOut.letGoOnly', { amount: format.money(result.letGo) });
  return t(direction ? `checkOut.${direction}.blank` : 'checkOut.open');
}

function Bill({ account: { folio, standing } }: { account: Account }): ReactElement {
  const { t, format } = useWords();
  return (
    <Inline spread wrap testID="folio-total">
      <Text variant="strong">{t(`folio.standing.${standing}`)}</Text>
      <Text variant="figure" tone={STANDING_TONES[standing]} figures>
        {format.money(Math.abs(folio.balance))}
      </Text>
    </Inline>
  );
}

function MoneyNow({ form, direction, account, rest, suggested }: CheckOutForm): ReactElement | null {
  const { t, format } = useWords();
  if (!direction) return null;
  const { read, values } = form;
  const amount = read?.amount ?? 0;
  const unpaid = read ? rest - amount : 0;
  return (
    <>
      <MoneyField
        label={t(`checkOut.${direction}.amount`)}
        testID="amount"
        {...form.bind('amount')}
        value={values.amount ?? suggested.amount}
      />
      {direction === 'refund' ? (
        <WayBackField narrow ways={waysBack(account.folio, 'refundable', amount || 1)} {...form.bind('method')} />
      ) : (
        <>
          <OverpaymentField excess={-unpaid} {...form.bind('overpayment')} fill={form.fill} />
          {read?.amount !== 0 && (
            <MethodField narrow {...form.bind('method')} value={values.method ?? suggested.method} />
          )}
          {unpaid > 0 && (
            <CheckField label={t('checkOut.letGo', { amount: format.money(unpaid) })} {...form.bind('letGo')} />
          )}
          {unpaid > 0 && values.letGo && <ReasonField {...form.bind('reason')} />}
        </>
      )}
    </>
  );
}

function Prompt(props: CheckOutProps & { termsNow: CheckOutTerms }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const state = useCheckOutForm(props);
  const { form, terms, choices, choose, basis, account, rest, direction, result, needsManager } = state;
  const due = amountDue(account.folio);
  const credit = Math.min(due, terms.creditElsewhere);
  return (
    <Dialog
      testID="check-out-prompt"
      title={t('checkOut.title', { guest: guestName(words, account) })}
      cancelLabel={t('checkOut.goBack')}
      actions={
        <>
          <SaveBar
            form={form}
            testID="confirm"
            needsManager={needsManager}
            sentence={result && sentenceOf(words, result, form.values.method ?? state.suggested.method)}
            saveLabel={mainLabel(words, state)}
          />
          {direction && (
            <Button
              testID="check-out-unsettled"
              label={t(`checkOut.${direction}.leave`, { amount: format.money(Math.abs(rest)) })}
              onPress={state.leaveUnsettled}
            />
          )}
        </>
      }
    >
      <FolioWarnings account={account} />
      <OpenRentals rentals={terms.openRentals} />
      {terms.dueElsewhere > 0 && (
        <Notice message={t('checkOut.owesElsewhere', { amount: format.money(terms.dueElsewhere) })} />
      )}
      <DepartureChoice {...state} />
      <PriceChoice stay={props.stay} {...state} />
      {basis && (
        <>
          <Bill account={account} />
          <PayerParts parts={(terms[basis] ?? terms.booked).payerParts} />
          {credit > 0 && (
            <CheckField
              label={t('checkOut.useCredit', { amount: format.money(credit) })}
              value={choices.useCredit}
              onChange={(useCredit) => choose({ useCredit })}
            />
          )}
          <SecurityField
            held={account.folio.security}
            due={choices.useCredit ? due - credit : due}
            value={choices.security}
            onChange={(security) => choose({ security })}
          />
          <MoneyNow {...state} />
        </>
      )}
      <DepartureField {...state} />
    </Dialog>
  );
}
