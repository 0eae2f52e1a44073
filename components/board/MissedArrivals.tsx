import type { ReactElement } from 'react';
import { openFolio } from '@/components/folio/AccountRow';
import { CancelSheet } from '@/components/stays/CancelSheet';
import { useStayMoves } from '@/components/stays/use-stay-moves';
import { Notice } from '@/components/ui/Notice';
import { openSheet } from '@/components/ui/overlays';
import { ActionSheet } from '@/components/ui/Sheet';
import { guestName, joinDetails, periodText, placeName } from '@/lib/documents/wording';
import type { Stay } from '@/lib/domain/records/stays';
import { useDeskList } from '@/lib/hooks/use-desk-lists';
import { useOwner } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';

function MissedSheet({ stay }: { stay: Stay }): ReactElement {
  const words = useWords();
  const { t } = words;
  const owner = useOwner(stay.id);
  const moves = useStayMoves();
  return (
    <ActionSheet
      icon="account-clock-outline"
      tone="amber"
      title={guestName(words, owner)}
      subtitle={joinDetails(placeName(words, owner), periodText(words, owner))}
      actions={[
        { icon: 'login', tone: 'brand', title: t('stays.checkIn'), onPress: () => moves.checkIn(stay) },
        {
          icon: 'account-off-outline',
          tone: 'red',
          title: t('stays.cancel.no_show'),
          onPress: () => openSheet(<CancelSheet stayId={stay.id} status="no_show" />),
        },
        { icon: 'file-document-outline', title: t('payments.openFolio'), onPress: () => openFolio(stay.id) },
      ]}
    />
  );
}

export const askAboutMissed = (stay: Stay): void => openSheet(<MissedSheet stay={stay} />);

/** Asks about the reservations whose day has passed. */
export function MissedNotice({ onShowAll }: { onShowAll(): void }): ReactElement | undefined {
  const words = useWords();
  const missed = useDeskList('missed');
  const [first] = missed;
  const guest = guestName(words, useOwner(first?.id ?? ''));
  if (!first) return undefined;
  return missed.length === 1 ? (
    <Notice message={words.t('board.missedOne', { guest })} testID="missed" onPress={() => askAboutMissed(first)} />
  ) : (
    <Notice message={words.t('board.missedMany', { number: missed.length })} testID="missed" onPress={onShowAll} />
  );
}
