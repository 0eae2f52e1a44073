import type { ReactElement } from 'react';
import { HeldMoneySheet } from '@/components/folio/HeldMoneySheet';
import { closeSheet } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import type { CancelInput } from '@/lib/actions/cancelling';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useCancelStay } from '@/lib/hooks/use-stays';
import { useMovedToast } from './use-stay-moves';

export function CancelSheet(move: Pick<CancelInput, 'stayId' | 'status'>): ReactElement {
  const { t } = useWords();
  const account = useAccount(move.stayId);
  const cancelStay = useCancelStay();
  const announce = useMovedToast();
  const title = t(`stays.cancel.${move.status}`);
  return (
    <HeldMoneySheet
      folioId={move.stayId}
      // The extras that were booked go too, so the whole deposit is in question.
      folio={(cancelStay.preview(move).result?.account ?? account).folio}
      title={title}
      saveLabel={title}
      offersLater
      preview={(settle) => cancelStay.preview({ ...move, settle }).result}
      save={async (settle) => {
        const posted = await cancelStay.run({ ...move, settle });
        closeSheet();
        announce(posted);
      }}
    >
      <Text tone="neutral">{t('stays.cancel.frees')}</Text>
    </HeldMoneySheet>
  );
}
