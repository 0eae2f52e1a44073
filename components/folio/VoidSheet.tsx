import type { ReactElement } from 'react';
import { z } from 'zod';
import { TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Chips } from '@/components/ui/Chip';
import { closeSheet, showToast } from '@/components/ui/overlays';
import { FigureRow } from '@/components/ui/Row';
import { useFailureText } from '@/components/ui/use-failure';
import { lineTitle, outcomeSentence } from '@/lib/documents/line-wording';
import { sizeOf, type FolioLine } from '@/lib/domain/folio/lines';
import { useAccount, useVoidLine } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { FolioSheet } from './FolioSheet';

const COMMON_REASONS = ['amount', 'guest', 'twice'] as const;

export function VoidSheet({ line }: { line: FolioLine }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const failureText = useFailureText();
  const account = useAccount(line.folioId);
  const voidLine = useVoidLine();
  const target = { folioId: account.id, lineId: line.id };

  const form = useActionForm({
    schema: z.object({ reason: rules.optionalText }),
    defaults: { reason: '' },
    async save({ reason }) {
      await voidLine.run({ ...target, reason });
      closeSheet();
      showToast({ message: t('folio.void.done') });
    },
  });

  // The result does not depend on the reason, so it shows before one is given.
  const { result, refusal } = voidLine.preview({ ...target, reason: line.id });
  const reasons = COMMON_REASONS.map((key) => t(`folio.void.reasons.${key}`)).map((label) => ({ label, value: label }));
  const amount = format.money(sizeOf(line));
  return (
    <FolioSheet
      icon="cancel"
      tone="red"
      title={t('folio.void.open')}
      account={account}
      form={form}
      sentence={result ? outcomeSentence(words, result) : failureText(refusal)}
      saveTone="red"
      saveLabel={t('folio.void.save', { amount })}
    >
      <FigureRow strong label={lineTitle(words, line)} value={amount} />
      <TextField
        label={t('folio.void.reason')}
        hint={t(line.type === 'payment' ? 'folio.void.paymentHint' : 'folio.void.hint')}
        {...form.bind('reason')}
      />
      <Chips label={t('folio.void.common')} options={reasons} {...form.bind('reason')} />
    </FolioSheet>
  );
}
