import type { ReactElement } from 'react';
import { z } from 'zod';
import { CheckField } from '@/components/forms/ChoiceField';
import { Collapsed } from '@/components/forms/Collapsed';
import { MoneyField } from '@/components/forms/TextField';
import { useRules } from '@/components/forms/use-rules';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { FigureRow } from '@/components/ui/Row';
import type { Paid } from '@/lib/actions/payments';
import { folioName } from '@/lib/documents/line-wording';
import { paymentSentence } from '@/lib/documents/money-sentences';
import { guestName } from '@/lib/documents/wording';
import { holdsDeposit } from '@/lib/domain/folio/account';
import type { LostPayment } from '@/lib/domain/folio/lost-row';
import { overpayment, totalDue, usualOverpayment } from '@/lib/domain/folio/payment-rules';
import { nextRent } from '@/lib/domain/folio/rent';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import { dayOf } from '@/lib/domain/time/calendar';
import { useRecordId } from '@/lib/hooks/use-action';
import {
  useAccount,
  useAccountReader,
  useOtherAccounts,
  useRecordPayment,
  useUsualMethod,
} from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { leaveSheetForFolio } from './AccountRow';
import { FolioChooser, OpenFolioChooser } from './FolioChooser';
import { FolioSheet } from './FolioSheet';
import { LINE_EMBLEMS } from './looks';
import { MethodField, NoteAndDay, OVERPAYMENT_CHOICES, OverpaymentField } from './MoneyFields';
import { useMoneyForm } from './use-money-form';
import { CreditOffer } from './UseCreditSheet';

interface PaymentSheetProps {
  folioId: string;
  /** Starts with all of the guest's debts ticked. */
  paysAll?: boolean;
  /** For lists whose rows open this sheet, and so have no other way to the folio. */
  linksToFolio?: boolean;
  /** A payment that was set aside, to enter again. */
  lost?: LostPayment;
}

function Split({ parts }: Pick<Paid, 'parts'>): ReactElement {
  const words = useWords();
  return (
    <Column gap="xs" testID="payment-split">
      {parts.map(({ account, amount }) => (
        <FigureRow key={account.id} label={folioName(words, account)} value={words.format.money(amount)} />
      ))}
    </Column>
  );
}

/** The one way to take a deposit or a payment, opened from anywhere. */
export function PaymentSheet({ folioId, paysAll, linksToFolio, lost }: PaymentSheetProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(folioId);
  const readAccount = useAccountReader();
  const ownDebts = useOtherAccounts(folioId).filter((other) => totalDue([other]) > 0);
  const ownIds = ownDebts.map(({ id }) => id);
  const id = useRecordId(lost?.id);
  const usualMethod = useUsualMethod();
  const dueWith = (ids: string[]): number => totalDue([account, ...ids.map(readAccount)]);
  const suggestion = (ids: string[]): string => format.typed(dueWith(ids) || nextRent(account.folio));

  const { form, result, frame } = useMoneyForm({
    action: useRecordPayment(),
    schema: z
      .object({
        amount: rules.positiveMoney,
        method: rules.choice(PAYMENT_METHODS),
        overpayment: rules.choice(OVERPAYMENT_CHOICES).optional(),
        ticked: z.array(z.string()).optional(),
        payerKeepsRest: z.boolean(),
        note: rules.optionalNote,
        day: rules.day.optional(),
      })
      .transform(({ ticked, ...money }) => {
        // No change can be given on it, so what is over goes to the guest's other debts unless the desk says otherwise.
        const runsOver = money.method !== 'cash' && overpayment([account], money.amount) > 0;
        return { ...money, id, folioId, alsoFolioIds: ticked ?? (runsOver ? ownIds : []) };
      }),
    defaults: {
      amount: lost?.amount ? format.typed(lost.amount) : suggestion(paysAll ? ownIds : []),
      method: lost?.method ?? usualMethod,
      overpayment: undefined,
      ticked: paysAll ? ownIds : undefined,
      payerKeepsRest: false,
      note: '',
      day: lost?.at && dayOf(lost.at, format.zone),
    },
    done: (amount) => t('folio.payment.done', { amount, guest: guestName(words, account) }),
  });

  const { read, values } = form;
  const chosenIds = read?.alsoFolioIds ?? values.ticked ?? [];
  const chooser = {
    chosenIds,
    onToggle(toggled: string, isChosen: boolean): void {
      const ticked = isChosen ? [...chosenIds, toggled] : chosenIds.filter((each) => each !== toggled);
      form.fill({ ticked, ...(values.amount === suggestion(chosenIds) && { amount: suggestion(ticked) }) });
    },
  };
  const due = dueWith(chosenIds);
  const over = read && due > 0 ? read.amount - due : 0;
  const recorded = result ? (result.amount ?? 0) : read?.amount;
  return (
    <FolioSheet
      {...LINE_EMBLEMS[holdsDeposit(account) ? 'deposit' : 'payment']}
      {...frame}
      title={t(holdsDeposit(account) ? 'folio.payment.openDeposit' : 'folio.payment.open')}
      account={account}
      sentence={result && read && paymentSentence(words, result, read.method)}
      saveLabel={recorded === undefined ? undefined : t('folio.payment.save', { amount: format.money(recorded) })}
    >
      {!lost && <CreditOffer folioId={folioId} testID="credit-first" />}
      <MoneyField label={t('common.amount')} testID="amount" onSubmitEditing={form.submit} {...form.bind('amount')} />
      <OverpaymentField
        excess={over}
        isAhead={over <= account.folio.toCome}
        {...form.bind('overpayment')}
        value={values.overpayment ?? usualOverpayment(account, over)}
        fill={form.fill}
      />
      {account.payer !== undefined && over < 0 && (
        <CheckField
          label={t('folio.payer.keeps', { payer: account.payer, amount: format.money(-over) })}
          hint={t('folio.payer.keepsHint')}
          {...form.bind('payerKeepsRest')}
        />
      )}
      <MethodField {...form.bind('method')} />
      {ownDebts.length > 0 && <FolioChooser label={t('folio.payment.ownDebts')} ids={ownIds} {...chooser} />}
      <Column gap="xs">
        <Collapsed label={t('folio.payment.otherRooms')}>
          <OpenFolioChooser
            label={t('folio.payment.otherRooms')}
            offers={(other) =>
              other.id !== folioId && !ownIds.includes(other.id) && other.balance > 0 && !other.isAdvance
            }
            {...chooser}
          />
        </Collapsed>
        {result && result.parts.length > 1 && <Split parts={result.parts} />}
        <NoteAndDay note={form.bind('note')} day={form.bind('day')} />
      </Column>
      {linksToFolio && <Button label={t('payments.openFolio')} onPress={() => leaveSheetForFolio(folioId)} />}
    </FolioSheet>
  );
}
