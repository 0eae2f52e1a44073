import type { ReactElement } from 'react';
import { openSheet } from '@/components/ui/overlays';
import { ActionSheet, type SheetAction } from '@/components/ui/Sheet';
import { guestName } from '@/lib/documents/wording';
import type { Account } from '@/lib/domain/folio/account';
import type { Stay } from '@/lib/domain/records/stays';
import { isActive } from '@/lib/domain/stays/history';
import { hasArrived, neverCame } from '@/lib/domain/stays/terms';
import { useChannels } from '@/lib/hooks/use-channels';
import { useWords } from '@/lib/hooks/use-property';
import { ChangeDatesSheet } from './ChangeDatesSheet';
import { ChangePriceSheet } from './ChangePriceSheet';
import { PayerSheet, StayChannelSheet } from './ChannelAndPayerSheets';
import { ChangeGuestSheet, PartySheet } from './GuestSheets';
import { MoveRoomSheet } from './MoveRoomSheet';
import { TimesSheet } from './TimesSheet';

const item = (icon: SheetAction['icon'], title: string, testID: string, sheet: ReactElement): SheetAction => ({
  icon,
  title,
  testID,
  tone: 'blue',
  onPress: () => openSheet(sheet),
});

/** What is seldom changed, a level below the stay's menu. */
function StayDetailsMenu({ account, stay }: { account: Account; stay: Stay }): ReactElement {
  const words = useWords();
  const { t } = words;
  const hasChannels = useChannels().length > 0 || stay.channelId !== undefined;
  return (
    <ActionSheet
      icon="pencil-outline"
      title={t('stays.details.title')}
      subtitle={guestName(words, account)}
      actions={[
        hasArrived(stay) &&
          item('clock-edit-outline', t('stays.times.title'), 'correct-times', <TimesSheet stay={stay} />),
        item('account-switch-outline', t('stays.guest.title'), 'change-guest', <ChangeGuestSheet stay={stay} />),
        item('account-multiple-outline', t('stays.party.title'), 'change-party', <PartySheet stay={stay} />),
        !neverCame(stay) && item('domain', t('stays.payer.title'), 'change-payer', <PayerSheet stay={stay} />),
        hasChannels && item('web', t('stays.channel.title'), 'change-channel', <StayChannelSheet stay={stay} />),
      ]}
    />
  );
}

/** The items of the stay's menu that change the stay. A payer's folio has none: they are on the guest's. */
export function useStayChangesMenu(account: Account): (SheetAction | false)[] {
  const { t } = useWords();
  const { stay } = account;
  if (stay?.id !== account.id) return [];
  const active = isActive(stay);
  return [
    active &&
      stay.rateType === 'month' &&
      item('calendar-plus', t('stays.addMonth'), 'add-month', <ChangeDatesSheet stay={stay} addsMonth />),
    active && item('calendar-edit', t('stays.changeDates.title'), 'change-dates', <ChangeDatesSheet stay={stay} />),
    active && item('swap-horizontal', t('stays.moveRoom.title'), 'move-room', <MoveRoomSheet stay={stay} />),
    !neverCame(stay) && item('tag-outline', t('stays.price.title'), 'change-price', <ChangePriceSheet stay={stay} />),
    {
      ...item(
        'pencil-outline',
        t('stays.details.title'),
        'stay-details',
        <StayDetailsMenu account={account} stay={stay} />,
      ),
      details: t('stays.details.hint'),
    },
  ];
}
