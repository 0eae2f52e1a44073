import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { openSheet } from '@/components/ui/overlays';
import { ActionSheet, Sheet, type SheetAction } from '@/components/ui/Sheet';
import { useAttempt } from '@/components/ui/use-failure';
import { joinDetails } from '@/lib/documents/wording';
import { isBilling, isCorrectable, isVoidable, sizeOf, type FolioLine } from '@/lib/domain/folio/lines';
import { refundable } from '@/lib/domain/folio/refunds';
import { useAccount, useRestoreLine } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useShareReceipt } from '@/lib/hooks/use-receipts';
import { CorrectSheet } from './CorrectSheet';
import { DiscountSheet } from './DiscountSheet';
import { LINE_EMBLEMS } from './looks';
import { RefundSheet } from './RefundSheet';
import { useSavedToast } from './use-saved-toast';
import { VoidSheet } from './VoidSheet';

/** What can be done with one line of a folio. */
export function LineSheet({ line, title }: { line: FolioLine; title: string }): ReactElement {
  const { t, format } = useWords();
  const attempt = useAttempt();
  const announce = useSavedToast();
  const shareReceipt = useShareReceipt();
  const restoreLine = useRestoreLine();
  const { folioId, voidedBy, struck } = line;
  const { folio } = useAccount(folioId);
  const isCharged = isBilling(line) && line.kind !== 'discount' && line.effect.billed > 0;

  const restore = async (): Promise<void> =>
    announce(await restoreLine.run({ folioId, lineId: line.id }), { message: () => t('folio.restore.done') });
  const ofVoided: SheetAction | undefined = voidedBy && {
    icon: 'undo',
    tone: 'amber',
    title: t('folio.restore.open'),
    details: t(voidedBy.cause === 'corrected' ? 'folio.restore.correctedHint' : 'folio.restore.hint'),
    onPress: () => attempt(restore),
  };
  const ofStanding: (SheetAction | false)[] = [
    line.type === 'payment' && {
      icon: 'receipt-text-outline',
      tone: 'blue',
      title: t('receipt.open'),
      details: t('receipt.hint'),
      onPress: () => attempt(() => shareReceipt(line.record)),
    },
    isCharged && {
      ...LINE_EMBLEMS.discount,
      title: t('folio.discount.open'),
      onPress: () => openSheet(<DiscountSheet folioId={folioId} charge={line} />),
    },
    isCharged &&
      line.type === 'charge' &&
      !line.ofRoom &&
      !line.waitsFor &&
      refundable(folio) > 0 && {
        ...LINE_EMBLEMS.refund,
        title: t('folio.refund.open'),
        onPress: () => openSheet(<RefundSheet folioId={folioId} charge={line} />),
      },
    isCorrectable(line) && {
      icon: 'pencil-outline',
      tone: 'amber',
      title: t('folio.correct.open'),
      details: t('folio.correct.hint'),
      onPress: () => openSheet(<CorrectSheet line={line} />),
    },
    isVoidable(line) && {
      icon: 'cancel',
      tone: 'red',
      title: t('folio.void.open'),
      details: t('folio.void.hint'),
      onPress: () => openSheet(<VoidSheet line={line} />),
    },
  ];
  const actions = struck ? [ofVoided] : ofStanding;
  const sheet = {
    ...LINE_EMBLEMS[line.kind],
    title,
    subtitle: joinDetails(format.money(sizeOf(line)), format.moment(line.at)),
  };
  if (actions.some(Boolean)) return <ActionSheet {...sheet} actions={actions} />;
  const fixedBecause = line.kind === 'recovered' ? 'folio.writeOff.recovered' : 'folio.refused.notVoidable';
  return (
    <Sheet {...sheet}>
      <Notice tone="blue" message={t(struck && struck !== 'voided' ? `folio.struck.${struck}` : fixedBecause)} />
    </Sheet>
  );
}
