import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Collapsed } from '@/components/forms/Collapsed';
import { MoneyField } from '@/components/forms/TextField';
import { useRules } from '@/components/forms/use-rules';
import { Notice } from '@/components/ui/Notice';
import { openSheet } from '@/components/ui/overlays';
import type { RefundInput } from '@/lib/actions/refunds';
import { lineTitle, standingSentence } from '@/lib/documents/line-wording';
import { joinSentences, refundSentence } from '@/lib/documents/money-sentences';
import { joinDetails } from '@/lib/documents/wording';
import { holdsDeposit } from '@/lib/domain/folio/account';
import type { ChargeLine } from '@/lib/domain/folio/lines';
import {
  debtAddedByRefund,
  refundable,
  refundNeedsPurpose,
  suggestedRefund,
  waysBack,
} from '@/lib/domain/folio/refunds';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useRecordRefund, useReducibles } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { FolioSheet } from './FolioSheet';
import { LINE_EMBLEMS } from './looks';
import { ReasonField, WayBackField } from './MoneyFields';
import { ReleaseSecuritySheet } from './SecuritySheets';
import { useMoneyForm } from './use-money-form';

const PAY_AGAIN = 'payAgain';

/** An older charge is refunded from its own line. */
const LATEST_CHARGES = 6;

export function RefundSheet({ folioId, charge }: { folioId: string; charge?: ChargeLine }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(folioId);
  const { folio } = account;
  const id = useRecordId();
  const purposes = useReducibles(folioId).filter(
    (each, index, all) => !each.charge || each.id === charge?.id || index >= all.length - LATEST_CHARGES,
  );

  const { form, result, frame } = useMoneyForm({
    action: useRecordRefund(),
    schema: z
      .object({
        amount: rules.positiveMoney,
        method: rules.choice(PAYMENT_METHODS).optional(),
        purpose: z.string().optional(),
        reason: rules.optionalText,
      })
      .transform(({ purpose, ...money }): RefundInput => ({
        ...money,
        id,
        folioId,
        purpose: purpose === PAY_AGAIN || purpose === undefined ? purpose : { chargeId: purpose },
      })),
    defaults: {
      amount: format.typed(
        (charge ? Math.min(charge.left.total, refundable(folio)) : suggestedRefund(folio)) || undefined,
      ),
      method: undefined,
      purpose: charge?.id,
      reason: '',
    },
    done: (amount) => t('folio.refund.done', { amount }),
  });

  const { read, values } = form;
  const amount = Math.min(read?.amount ?? 0, refundable(folio));
  const beyondCredit = holdsDeposit(account) ? 0 : debtAddedByRefund(folio, amount);
  const reduced = result ? folio.billed - result.account.folio.billed : 0;
  return (
    <FolioSheet
      {...LINE_EMBLEMS.refund}
      {...frame}
      title={t('folio.refund.open')}
      account={account}
      sentence={
        result &&
        joinSentences(
          refundSentence(words, result.ways),
          reduced > 0 && t('folio.refund.reduces', { amount: format.figure(reduced) }),
          standingSentence(words, result.account),
        )
      }
      saveLabel={read && t('folio.refund.save', { amount: format.money(read.amount) })}
    >
      {folio.security > 0 && (
        <Notice
          tone="blue"
          icon={LINE_EMBLEMS.security.icon}
          message={t('folio.refund.securityApart', { amount: format.money(folio.security) })}
          onPress={() => openSheet(<ReleaseSecuritySheet folioId={folioId} />)}
        />
      )}
      <MoneyField
        label={t('common.amount')}
        hint={t('folio.refund.most', { amount: format.money(refundable(folio)) })}
        testID="amount"
        {...form.bind('amount')}
      />
      {beyondCredit > 0 && (
        <ChoiceField
          label={t('folio.refund.purpose')}
          options={[
            ...purposes.map((each) => ({
              value: each.id,
              label: joinDetails(
                each.charge ? lineTitle(words, each.charge) : t('folio.kind.room'),
                format.money(each.left),
              ),
            })),
            { value: PAY_AGAIN, label: t('folio.refund.payAgain') },
          ]}
          {...form.bind('purpose')}
          value={values.purpose ?? (refundNeedsPurpose(account, amount) ? undefined : PAY_AGAIN)}
        />
      )}
      <WayBackField ways={waysBack(folio, 'refundable', amount || 1)} {...form.bind('method')} />
      <Collapsed label={t('folio.addNote')} open={beyondCredit > 0}>
        <ReasonField {...form.bind('reason')} />
      </Collapsed>
    </FolioSheet>
  );
}
