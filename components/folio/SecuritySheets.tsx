import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { MoneyField } from '@/components/forms/TextField';
import { useRules } from '@/components/forms/use-rules';
import { standingSentence } from '@/lib/documents/line-wording';
import { joinSentences, recordSentence, securitySentence } from '@/lib/documents/money-sentences';
import type { Words } from '@/lib/documents/wording';
import type { Account } from '@/lib/domain/folio/account';
import { amountDue } from '@/lib/domain/folio/folio';
import { waysBack } from '@/lib/domain/folio/refunds';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useReleaseSecurity, useTakeSecurity, useUsualMethod } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { FolioSheet } from './FolioSheet';
import { LINE_EMBLEMS } from './looks';
import { MethodField, NoteAndDay, WayBackField } from './MoneyFields';
import { useMoneyForm } from './use-money-form';

const heldSentence = ({ t, format }: Words, { folio }: Account): string | false =>
  folio.security > 0 && t('folio.security.willHold', { amount: format.figure(folio.security) });

export function TakeSecuritySheet({ folioId }: { folioId: string }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(folioId);
  const { stay, folio } = account;
  const id = useRecordId();
  const { form, result, frame } = useMoneyForm({
    action: useTakeSecurity(),
    schema: z
      .object({
        amount: rules.positiveMoney,
        method: rules.choice(PAYMENT_METHODS),
        note: rules.optionalNote,
        day: rules.day.optional(),
      })
      .transform((money) => ({ ...money, id, folioId })),
    defaults: {
      // A tenant usually leaves one month's rent.
      amount: format.typed(stay?.rateType === 'month' && folio.security === 0 ? stay.rate : undefined),
      method: useUsualMethod(),
      note: '',
      day: undefined,
    },
    done: (amount) => t('folio.security.taken', { amount }),
  });
  const { read } = form;
  return (
    <FolioSheet
      {...LINE_EMBLEMS.security}
      {...frame}
      title={t('folio.security.take')}
      account={account}
      sentence={result && read && joinSentences(recordSentence(words, read), heldSentence(words, result.account))}
      saveLabel={read && t('folio.security.hold', { amount: format.money(read.amount) })}
    >
      <MoneyField label={t('common.amount')} hint={t('folio.security.hint')} testID="amount" {...form.bind('amount')} />
      <MethodField {...form.bind('method')} />
      <NoteAndDay note={form.bind('note')} day={form.bind('day')} />
    </FolioSheet>
  );
}

const USES = ['giveBack', 'apply'] as const;

export function ReleaseSecuritySheet({ folioId }: { folioId: string }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(folioId);
  const { folio } = account;
  const id = useRecordId();
  const most = { giveBack: folio.security, apply: Math.min(folio.security, amountDue(folio)) };
  const usual = most.apply > 0 ? 'apply' : 'giveBack';
  const { form, result, frame } = useMoneyForm({
    action: useReleaseSecurity(),
    schema: z
      .object({
        use: rules.choice(USES),
        amount: rules.positiveMoney,
        method: rules.choice(PAYMENT_METHODS).optional(),
      })
      .transform(({ use, amount, method }) => ({ id, folioId, method, apply: 0, giveBack: 0, [use]: amount })),
    defaults: { use: usual, amount: format.typed(most[usual]), method: undefined },
    done: (amount) => t('folio.security.released', { amount }),
  });
  const { use } = form.values;
  const amount = form.read?.[use];
  return (
    <FolioSheet
      {...LINE_EMBLEMS.security_return}
      {...frame}
      title={t('folio.security.held', { amount: format.money(folio.security) })}
      account={account}
      sentence={
        result &&
        joinSentences(
          securitySentence(words, result),
          heldSentence(words, result.account),
          standingSentence(words, result.account),
        )
      }
      saveLabel={amount ? t(`folio.security.save.${use}`, { amount: format.money(amount) }) : undefined}
    >
      <ChoiceField
        label={t('folio.security.what')}
        options={USES.map((value) => ({ value, label: t(`folio.security.use.${value}`) }))}
        value={use}
        onChange={(chosen) => form.fill({ use: chosen, amount: format.typed(most[chosen] || undefined) })}
      />
      <MoneyField label={t('common.amount')} testID="amount" {...form.bind('amount')} />
      {use === 'giveBack' && <WayBackField ways={waysBack(folio, 'security', amount ?? 1)} {...form.bind('method')} />}
    </FolioSheet>
  );
}
