import type { ReactElement } from 'react';
import { openSheet } from '@/components/ui/overlays';
import { ActionSheet } from '@/components/ui/Sheet';
import { useAttempt } from '@/components/ui/use-failure';
import { joinDetails } from '@/lib/documents/wording';
import { isBilling, sizeOf, type FolioLine } from '@/lib/domain/folio/lines';
import { useWords } from '@/lib/hooks/use-property';
import { useShareReceipt } from '@/lib/hooks/use-receipts';
import { DiscountSheet } from './DiscountSheet';
import { LINE_EMBLEMS } from './looks';
import { VoidSheet } from './VoidSheet';

/** What can be done with one line of a folio. */
export function LineSheet({ line, title }: { line: FolioLine; title: string }): ReactElement {
  const { t, format } = useWords();
  const attempt = useAttempt();
  const shareReceipt = useShareReceipt();
  return (
    <ActionSheet
      {...LINE_EMBLEMS[line.kind]}
      title={title}
      subtitle={joinDetails(format.money(sizeOf(line)), format.moment(line.at))}
      actions={[
        line.type === 'payment' && {
          icon: 'receipt-text-outline',
          tone: 'blue',
          title: t('receipt.open'),
          details: t('receipt.hint'),
          onPress: () => attempt(() => shareReceipt(line.record)),
        },
        isBilling(line) &&
          line.kind !== 'discount' && {
            ...LINE_EMBLEMS.discount,
            title: t('folio.discount.open'),
            onPress: () => openSheet(<DiscountSheet charge={line} />),
          },
        {
          icon: 'cancel',
          tone: 'red',
          title: t('folio.void.open'),
          details: t('folio.void.hint'),
          onPress: () => openSheet(<VoidSheet line={line} />),
        },
      ]}
    />
  );
}
