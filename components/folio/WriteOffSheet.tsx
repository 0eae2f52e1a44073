import type { ReactElement } from 'react';
import { z } from 'zod';
import { MoneyField } from '@/components/forms/TextField';
import { useRules } from '@/components/forms/use-rules';
import { standingSentence } from '@/lib/documents/line-wording';
import { joinSentences } from '@/lib/documents/money-sentences';
import { amountDue } from '@/lib/domain/folio/folio';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useWriteOff } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { FolioSheet } from './FolioSheet';
import { LINE_EMBLEMS } from './looks';
import { ReasonField } from './MoneyFields';
import { useMoneyForm } from './use-money-form';

export function WriteOffSheet({ folioId }: { folioId: string }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(folioId);
  const id = useRecordId();
  const { form, result, frame } = useMoneyForm({
    action: useWriteOff(),
    schema: z
      .object({ amount: rules.positiveMoney, reason: rules.optionalText })
      .transform((debt) => ({ ...debt, id, folioId })),
    defaults: { amount: format.typed(amountDue(account.folio)), reason: '' },
    done: (amount) => t('folio.writeOff.done', { amount }),
  });
  return (
    <FolioSheet
      {...LINE_EMBLEMS.write_off}
      {...frame}
      title={t('folio.writeOff.open')}
      account={account}
      sentence={result && joinSentences(t('folio.writeOff.sentence'), standingSentence(words, result.account))}
      saveTone="red"
      saveLabel={form.read && t('folio.writeOff.save', { amount: format.money(form.read.amount) })}
    >
      <MoneyField label={t('common.amount')} testID="amount" {...form.bind('amount')} />
      <ReasonField required {...form.bind('reason')} />
    </FolioSheet>
  );
}
