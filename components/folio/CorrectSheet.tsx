import type { ReactElement } from 'react';
import { z } from 'zod';
import { Collapsed } from '@/components/forms/Collapsed';
import { DateField } from '@/components/forms/DateField';
import { FieldPair } from '@/components/forms/Field';
import { MoneyField, NumberField } from '@/components/forms/TextField';
import { useRules } from '@/components/forms/use-rules';
import { folioName, lineTitle, standingSentence } from '@/lib/documents/line-wording';
import { joinSentences } from '@/lib/documents/money-sentences';
import { dateOf } from '@/lib/domain/folio/claims';
import { sizeOf, type ChargeLine, type MoneyLine } from '@/lib/domain/folio/lines';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import { dayOf, earlier } from '@/lib/domain/time/calendar';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useAccountReader, useCorrectLine } from '@/lib/hooks/use-folios';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { OpenFolioChooser } from './FolioChooser';
import { FolioSheet } from './FolioSheet';
import { MethodField, MistakeField } from './MoneyFields';
import { useMoneyForm } from './use-money-form';

/** Voids a line and enters it again as it should have been, in one step. */
export function CorrectSheet({ line }: { line: ChargeLine | MoneyLine }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const readAccount = useAccountReader();
  const { folioId } = line;
  const ref = { id: useRecordId(), folioId, lineId: line.id };
  const isCharge = line.type === 'charge';

  const { form, result, frame } = useMoneyForm({
    action: useCorrectLine(),
    schema: z
      .object({
        amount: rules.positiveMoney,
        qty: rules.quantity,
        method: rules.choice(PAYMENT_METHODS),
        day: rules.day,
        toFolioId: z.string().optional(),
        reason: rules.optionalText,
      })
      .transform((righted) => ({ ...righted, ...ref })),
    defaults: {
      amount: format.typed(isCharge ? line.record.unitPrice : line.record.amount),
      qty: isCharge ? format.decimal(line.record.qty) : '1',
      method: line.type === 'payment' ? line.record.method : 'cash',
      day: dayOf(earlier(dateOf(line.record), currentInstant()), format.zone),
      toFolioId: undefined,
      reason: '',
    },
    done: () => t('folio.correct.done'),
  });

  const { toFolioId, reason } = form.values;
  const isMisplaced =
    !!toFolioId || reason === t('folio.void.reasons.date') || reason === t('folio.void.reasons.guest');
  const amount = (
    <MoneyField
      label={t(isCharge ? 'folio.charge.unitPrice' : 'common.amount')}
      testID="amount"
      {...form.bind('amount')}
    />
  );
  return (
    <FolioSheet
      icon="pencil-outline"
      {...frame}
      title={t('folio.correct.title', { line: lineTitle(words, line) })}
      account={useAccount(folioId)}
      sentence={
        result &&
        joinSentences(
          t('folio.correct.sentence', { was: format.figure(sizeOf(line)), amount: format.figure(result.amount ?? 0) }),
          !!toFolioId && t('folio.correct.goesTo', { folio: folioName(words, readAccount(toFolioId)) }),
          standingSentence(words, result.account),
        )
      }
      saveLabel={t('folio.correct.open')}
    >
      {isCharge ? (
        <FieldPair>
          {amount}
          <NumberField label={t('folio.charge.qty')} {...form.bind('qty')} />
        </FieldPair>
      ) : (
        amount
      )}
      {line.type === 'payment' && <MethodField {...form.bind('method')} />}
      <MistakeField
        common={line.type === 'payment' ? ['amount', 'method', 'date', 'guest'] : ['amount', 'date', 'guest']}
        {...form.bind('reason')}
      />
      <Collapsed label={t('folio.correct.more')} open={isMisplaced}>
        <DateField label={t('common.date')} {...form.bind('day')} />
        {line.type !== 'adjustment' && (
          <OpenFolioChooser
            label={t('folio.correct.belongsTo')}
            offers={({ id }) => id !== folioId}
            chosenIds={toFolioId ? [toFolioId] : []}
            onToggle={(id, isChosen) => form.fill({ toFolioId: isChosen ? id : undefined })}
          />
        )}
      </Collapsed>
    </FolioSheet>
  );
}
