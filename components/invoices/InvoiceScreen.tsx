import { useRef, useState, type ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { openSheet, showToast } from '@/components/ui/overlays';
import { CardRow } from '@/components/ui/Row';
import { MissingScreen, Screen } from '@/components/ui/Screen';
import { useFailureText } from '@/components/ui/use-failure';
import { guestName, joinDetails } from '@/lib/documents/wording';
import { accountExists } from '@/lib/domain/folio/account';
import type { BilledTo } from '@/lib/domain/invoices/snapshots';
import { useAccount } from '@/lib/hooks/use-folios';
import { useInvoices, useIssueInvoice, usePrintInvoice } from '@/lib/hooks/use-invoices';
import { useWords } from '@/lib/hooks/use-property';
import { CustomerSheet } from './CustomerSheet';
import { InvoicePreview } from './InvoicePreview';

const DRAFT = 'draft';

export function InvoiceScreen({ id }: { id: string }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const failureText = useFailureText();
  const account = useAccount(id);
  const [billedTo, setBilledTo] = useState<BilledTo>();
  const { issued, current, draft, cause } = useInvoices(id, billedTo);
  const [typedReason, setReason] = useState<string>();
  const issue = useIssueInvoice();
  const print = usePrintInvoice();
  const [choice, setChoice] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const isPrinting = useRef(false);
  if (!accountExists(account)) return <MissingScreen />;

  // Undefined while the draft is shown.
  const chosen = choice === DRAFT && draft ? undefined : (issued.find((each) => each.id === choice) ?? current);
  const shown = chosen ? chosen.snapshot && { ...chosen, snapshot: chosen.snapshot } : draft;
  const reason = typedReason ?? (cause ? t(`invoices.cause.${cause}`) : '');
  const options = [
    ...(draft ? [{ value: DRAFT, label: t('invoices.draft') }] : []),
    ...issued.map((each) => ({ value: each.id, label: each.number })),
  ];

  const send = async (how: 'share' | 'save'): Promise<void> => {
    if (isPrinting.current) return;
    isPrinting.current = true;
    setFailure(undefined);
    try {
      const invoice = chosen ?? (await issue({ folioId: id, billedTo, reason }));
      setReason(undefined);
      if (await print(invoice, how)) showToast({ message: t('invoices.saved', { number: invoice.number }) });
    } catch (error) {
      setFailure(failureText(error));
    }
    isPrinting.current = false;
  };

  const chooseCustomer = (customer: BilledTo): void => {
    setBilledTo(customer);
    setChoice(undefined);
  };

  const footer = shown && (
    <>
      {failure !== undefined && <Notice tone="red" message={failure} testID="field-error" />}
      <ButtonRow>
        <Button grow kind="filled" icon="share-variant" label={t('invoices.share')} onPress={() => send('share')} />
        <Button grow icon="download" label={t('common.save')} onPress={() => send('save')} />
      </ButtonRow>
    </>
  );
  return (
    <Screen title={t('invoices.title')} subtitle={guestName(words, account)} footer={footer}>
      {options.length === 0 && (
        <EmptyState
          icon="file-document-outline"
          title={t('invoices.empty.title')}
          message={t('invoices.empty.message')}
        />
      )}
      {options.length > 1 && (
        <Chips label={t('invoices.choose')} options={options} value={chosen?.id ?? DRAFT} onChange={setChoice} />
      )}
      {chosen?.snapshot && chosen === issued[0] && !current && <Notice message={t('invoices.outdated')} />}
      {cause && !chosen && (
        <TextField label={t('invoices.reason')} testID="reason" value={reason} onChange={setReason} />
      )}
      {shown && (
        <InvoicePreview invoice={shown}>
          <Button
            icon="domain"
            label={t('invoices.customer.title')}
            onPress={() => openSheet(<CustomerSheet customer={shown.snapshot.customer} onChoose={chooseCustomer} />)}
          />
        </InvoicePreview>
      )}
      {chosen && !shown && (
        <CardRow title={joinDetails(chosen.number, format.money(chosen.total))} details={t('invoices.noCopy')} />
      )}
    </Screen>
  );
}
