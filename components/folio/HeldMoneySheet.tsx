import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { MoneyField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet } from '@/components/ui/overlays';
import type { Cancelled, CancelInput } from '@/lib/actions/cancelling';
import { standingSentence } from '@/lib/documents/line-wording';
import { joinSentences, refundSentence, securitySentence } from '@/lib/documents/money-sentences';
import { amountInCredit, type Folio } from '@/lib/domain/folio/folio';
import { waysBack } from '@/lib/domain/folio/refunds';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import { useRecordId } from '@/lib/hooks/use-action';
import { useAccount, useSettleCancelled } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { FolioSheet } from './FolioSheet';
import { LINE_EMBLEMS } from './looks';
import { WayBackField } from './MoneyFields';
import { useSavedToast } from './use-saved-toast';

const CHOICES = ['refund', 'keep', 'later'] as const;

/** Undefined leaves it for later. */
type Answer = CancelInput['settle'];

interface HeldMoneyProps {
  folioId: string;
  /** As it stands once the stay is cancelled. */
  folio: Folio;
  title: string;
  saveLabel?: string;
  offersLater?: boolean;
  preview(answer: Answer): Cancelled | undefined;
  save(answer: Answer): Promise<void>;
  children?: ReactNode;
}

/** Asks what becomes of the money of a guest who is not coming. */
export function HeldMoneySheet({
  folioId,
  folio,
  offersLater,
  preview,
  save,
  children,
  ...sheet
}: HeldMoneyProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const held = amountInCredit(folio);
  const asks = held > 0 || folio.security > 0;
  const choices = CHOICES.filter((choice) => (choice === 'keep' ? held > 0 : choice === 'refund' || offersLater));

  const form = useActionForm({
    schema: z
      .object({
        choice: z.string().pipe(rules.choice(CHOICES)),
        amount: rules.money,
        method: rules.choice(PAYMENT_METHODS).optional(),
      })
      .transform(({ choice, amount, method }) => ({
        answer: choice === 'later' ? undefined : { keep: choice === 'keep' ? amount : 0, method },
      })),
    // With money held nothing is preselected: no money moves, or seems to, by default.
    defaults: { choice: asks ? '' : 'later', amount: format.typed(held), method: undefined },
    save: ({ answer }) => save(answer),
  });

  const { read, values } = form;
  const result = read && preview(read.answer);
  const kept = read?.answer?.keep;
  const amount = format.money(held || folio.security);
  return (
    <FolioSheet
      icon={LINE_EMBLEMS.fee.icon}
      tone="red"
      saveTone="red"
      account={useAccount(folioId)}
      form={form}
      sentence={
        result &&
        joinSentences(
          !!kept && t('stays.cancel.keeps', { amount: format.figure(kept) }),
          refundSentence(words, result.refunded),
          securitySentence(words, { returned: result.securityReturned }),
          standingSentence(words, result.account),
        )
      }
      {...sheet}
    >
      {children}
      {asks && (
        <ChoiceField<string>
          label={t('stays.cancel.held', { amount })}
          hint={values.choice === 'later' ? t('stays.cancel.later', { amount }) : undefined}
          options={choices.map((value) => ({ value, label: t(`stays.cancel.choice.${value}`) }))}
          {...form.bind('choice')}
          onChange={(choice) => form.fill({ choice, amount: format.typed(held) })}
        />
      )}
      {values.choice === 'keep' && (
        <MoneyField label={t('stays.cancel.keep')} testID="amount" {...form.bind('amount')} />
      )}
      {kept !== undefined && kept < held && (
        <WayBackField ways={waysBack(folio, 'refundable', held - kept)} {...form.bind('method')} />
      )}
    </FolioSheet>
  );
}

/** The question that was left for later. */
export function DecideLaterSheet({ folioId }: { folioId: string }): ReactElement {
  const { t } = useWords();
  const settle = useSettleCancelled();
  const announce = useSavedToast();
  const line = { id: useRecordId(), folioId, keep: 0 };
  return (
    <HeldMoneySheet
      folioId={folioId}
      folio={useAccount(folioId).folio}
      title={t('folio.undecided.open')}
      saveLabel={t('folio.undecided.open')}
      preview={(answer) => settle.preview({ ...line, ...answer }).result}
      save={async (answer) => {
        const posted = await settle.run({ ...line, ...answer });
        closeSheet();
        announce(posted, { message: () => t('common.saved') });
      }}
    />
  );
}
