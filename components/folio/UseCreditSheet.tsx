import type { ReactElement } from 'react';
import { z } from 'zod';
import { Collapsed } from '@/components/forms/Collapsed';
import { MoneyField } from '@/components/forms/TextField';
import { useRules } from '@/components/forms/use-rules';
import { Notice } from '@/components/ui/Notice';
import { openSheet } from '@/components/ui/overlays';
import { standingSentence } from '@/lib/documents/line-wording';
import { joinSentences } from '@/lib/documents/money-sentences';
import { creditToUse } from '@/lib/domain/folio/open-sums';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useAccountReader, useApplyCredit, useFolioLinks } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { OpenFolioChooser } from './FolioChooser';
import { FolioSheet } from './FolioSheet';
import { LINE_EMBLEMS } from './looks';
import { useMoneyForm } from './use-money-form';

/** Pays toward a folio from the guest's credit on their others, or from a folio that the desk chooses. */
export function UseCreditSheet({ folioId }: { folioId: string }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const readAccount = useAccountReader();
  const { credit: ownCredit, leftToPay } = useFolioLinks(folioId);
  const id = useRecordId();
  const creditOn = (sourceId: string | undefined): number =>
    sourceId ? creditToUse(readAccount(sourceId)) : ownCredit;
  const suggestion = (sourceId?: string): string => format.typed(Math.min(creditOn(sourceId), leftToPay) || undefined);

  const { form, result, frame } = useMoneyForm({
    action: useApplyCredit(),
    schema: z
      .object({ amount: useRules().positiveMoney, fromFolioId: z.string().optional() })
      .transform((move) => ({ ...move, id, folioId })),
    defaults: { amount: suggestion(), fromFolioId: undefined },
    done: (amount) => t('folio.credit.done', { amount }),
  });

  const { fromFolioId } = form.values;
  const credit = creditOn(fromFolioId);
  return (
    <FolioSheet
      {...LINE_EMBLEMS.credit_in}
      {...frame}
      title={t('folio.credit.open')}
      account={useAccount(folioId)}
      sentence={result && joinSentences(t('folio.credit.sentence'), standingSentence(words, result.account))}
      saveLabel={form.read && t('folio.credit.save', { amount: format.money(form.read.amount) })}
    >
      <MoneyField
        label={t('common.amount')}
        hint={credit > 0 ? t('folio.credit.most', { amount: format.money(credit) }) : t('folio.credit.none')}
        testID="amount"
        {...form.bind('amount')}
      />
      <Collapsed label={t('folio.credit.chooseSource')} open={ownCredit === 0}>
        <OpenFolioChooser
          label={t('folio.credit.source')}
          offers={(other) => other.id !== folioId && other.freeCredit > 0}
          chosenIds={fromFolioId ? [fromFolioId] : []}
          onToggle={(toggled, isChosen) => {
            const chosen = isChosen ? toggled : undefined;
            form.fill({ fromFolioId: chosen, amount: suggestion(chosen) });
          }}
        />
      </Collapsed>
    </FolioSheet>
  );
}

/** Shown only where the guest has credit on another folio, and something to pay on this one. */
export function CreditOffer({ folioId, testID }: { folioId: string; testID: string }): ReactElement | null {
  const { t, format } = useWords();
  const { credit, leftToPay } = useFolioLinks(folioId);
  if (credit === 0 || leftToPay === 0) return null;
  return (
    <Notice
      tone="blue"
      icon={LINE_EMBLEMS.credit_in.icon}
      message={t('folio.credit.offer', { amount: format.money(credit) })}
      testID={testID}
      onPress={() => openSheet(<UseCreditSheet folioId={folioId} />)}
    />
  );
}
