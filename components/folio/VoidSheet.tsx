import type { ReactElement } from 'react';
import { z } from 'zod';
import { useRules } from '@/components/forms/use-rules';
import { FigureRow } from '@/components/ui/Row';
import { useFailureText } from '@/components/ui/use-failure';
import { lineTitle, standingSentence } from '@/lib/documents/line-wording';
import { joinSentences } from '@/lib/documents/money-sentences';
import { sizeOf, type FolioLine } from '@/lib/domain/folio/lines';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { useAccount, useReceiptParts, useVoidLine } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { FolioSheet } from './FolioSheet';
import { MistakeField } from './MoneyFields';
import { useMoneyForm } from './use-money-form';

export function VoidSheet({ line }: { line: FolioLine }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const failureText = useFailureText();
  const { folioId } = line;
  const parts = useReceiptParts(folioId, line.id);
  const { form, result, refusal, frame } = useMoneyForm({
    action: useVoidLine(),
    schema: z
      .object({ reason: useRules().optionalText })
      .transform(({ reason }) => ({ folioId, lineId: line.id, reason })),
    defaults: { reason: '' },
    done: () => t('folio.void.done'),
  });

  const isSplit = parts.length > 1;
  const amount = format.money(isSplit ? sumOf(parts, sizeOf) : sizeOf(line));
  return (
    <FolioSheet
      icon="cancel"
      tone="red"
      {...frame}
      title={t('folio.void.open')}
      account={useAccount(folioId)}
      sentence={
        result
          ? joinSentences(isSplit && t('folio.void.allParts'), standingSentence(words, result.account))
          : refusal && failureText(refusal)
      }
      saveTone="red"
      saveLabel={t('folio.void.save', { amount })}
    >
      <FigureRow strong label={lineTitle(words, line)} value={amount} />
      <MistakeField
        common={['amount', 'guest', 'twice']}
        hint={t(line.type === 'payment' ? 'folio.void.paymentHint' : 'folio.void.hint')}
        {...form.bind('reason')}
      />
    </FolioSheet>
  );
}
