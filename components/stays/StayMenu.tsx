import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { rentalActions } from '@/components/bikes/RentalMenu';
import { useMoneyActions } from '@/components/folio/use-money-actions';
import { openSheet } from '@/components/ui/overlays';
import { ActionGroup, Sheet } from '@/components/ui/Sheet';
import { guestName, placeName } from '@/lib/documents/wording';
import type { Account } from '@/lib/domain/folio/account';
import { useIsManager } from '@/lib/hooks/use-access';
import { useWords } from '@/lib/hooks/use-property';
import { CancelSheet } from './CancelSheet';
import { useStayChangesMenu } from './use-stay-changes-menu';
import { useStayMoves } from './use-stay-moves';

/** What is done to a stay less often than taking money: its changes, its money, and the rest. */
export function StayMenu({ account }: { account: Account }): ReactElement {
  const words = useWords();
  const { t } = words;
  const moves = useStayMoves();
  const isManager = useIsManager();
  const stayChanges = useStayChangesMenu(account);
  const moneyActions = useMoneyActions(account);
  const { id, stay, rental, guest } = account;
  // A payer's folio is only a bill. The stay is moved from the guest's own page.
  const status = account.payer ? undefined : stay?.status;
  const cancel = (as: 'cancelled' | 'no_show') => () => openSheet(<CancelSheet stayId={id} status={as} />);
  return (
    <Sheet icon="bed-outline" title={guestName(words, account)} subtitle={placeName(words, account)}>
      <ActionGroup compact actions={[...rentalActions(words, rental), ...stayChanges]} />
      <ActionGroup compact actions={moneyActions} />
      <ActionGroup
        compact
        actions={[
          {
            icon: 'file-document-outline',
            tone: 'brand',
            title: t('stays.invoice'),
            onPress: () => router.push({ pathname: '/stays/[id]/invoice', params: { id } }),
          },
          guest && {
            icon: 'account-outline',
            tone: 'brand',
            title: t('stays.openGuest'),
            onPress: () => router.push({ pathname: '/guests/[id]', params: { id: guest.id } }),
          },
          status === 'reserved' && {
            icon: 'calendar-remove-outline',
            tone: 'red',
            title: t('stays.cancel.cancelled'),
            onPress: cancel('cancelled'),
          },
          status === 'reserved' && {
            icon: 'account-off-outline',
            tone: 'red',
            title: t('stays.cancel.no_show'),
            onPress: cancel('no_show'),
          },
          isManager &&
            status &&
            status !== 'reserved' && {
              icon: 'undo',
              tone: 'amber',
              title: t(`stays.undo.${status}`),
              onPress: () => moves.undo(id, status),
            },
        ]}
      />
    </Sheet>
  );
}
