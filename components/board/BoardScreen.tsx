import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BackupNotice } from '@/components/data/BackupNotice';
import { ReviewNotice } from '@/components/data/ReviewNotice';
import { AccountRow } from '@/components/folio/AccountRow';
import { FutureNotice } from '@/components/payments/FutureScreen';
import { AdBanner } from '@/components/plans/AdBanner';
import { BannerClearance, ReminderBanner } from '@/components/reminders/ReminderBanner';
import { NoRooms, openNewRoom } from '@/components/rooms/NoRooms';
import { ShiftNotices } from '@/components/staff/ShiftNotices';
import { useSwitchUserActions } from '@/components/staff/use-switch-user';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatStrip } from '@/components/ui/StatStrip';
import type { DeskList } from '@/lib/domain/rooms/desk-lists';
import { useIsManager } from '@/lib/hooks/use-access';
import { useProperty, useWords } from '@/lib/hooks/use-property';
import { useBannerRooms } from '@/lib/hooks/use-reminders';
import { useBoard } from '@/lib/hooks/use-rooms';
import { DeskLists } from './DeskLists';
import { MissedNotice } from './MissedArrivals';
import { RoomGrid } from './RoomGrid';

export function BoardScreen(): ReactElement {
  const { t, format } = useWords();
  const property = useProperty();
  const isManager = useIsManager();
  const { tiles, roomless, dueInHouse } = useBoard();
  const leaving = useBannerRooms();
  const switchUser = useSwitchUserActions();
  const [list, setList] = useState<DeskList>();
  const narrow: ButtonProps = list
    ? { icon: 'filter-off-outline', tone: 'brand', label: t('board.allRooms'), onPress: () => setList(undefined) }
    : {
        icon: 'filter-outline',
        label: t('board.narrow'),
        testID: 'narrow-board',
        onPress: () => setList('arrivingToday'),
      };
  const occupied = tiles.filter(({ state }) => state === 'occupied').length;
  const hasRooms = tiles.length > 0;
  return (
    <>
      <Screen
        kind="tab"
        wide
        title={t('rooms.board.title')}
        subtitle={property?.name}
        actions={[...(hasRooms ? [narrow] : []), ...switchUser]}
        add={
          hasRooms
            ? { label: t('stays.new'), testID: 'new-reservation', onPress: () => router.push('/stays/new') }
            : undefined
        }
      >
        <BackupNotice />
        <ReviewNotice />
        <SyncNotices />
        <FutureNotice />
        <ShiftNotices />
        {list !== 'missed' && <MissedNotice onShowAll={() => setList('missed')} />}
        {hasRooms ? (
          <StatStrip
            label={t('rooms.board.dueInHouse')}
            value={format.money(dueInHouse)}
            aside={t('rooms.board.occupancy', { occupied, total: tiles.length })}
            progress={occupied / tiles.length}
          />
        ) : (
          <NoRooms />
        )}
        {roomless.map(({ id }) => (
          <AccountRow key={id} folioId={id} />
        ))}
        {list ? <DeskLists list={list} onChange={setList} /> : <RoomGrid tiles={tiles} />}
        {hasRooms && isManager && !list && (
          <Button kind="plain" icon="plus" label={t('rooms.add')} onPress={openNewRoom} />
        )}
        {/* Below the tiles, so that none moves when an ad arrives. */}
        <AdBanner />
        {leaving.length > 0 && <BannerClearance />}
      </Screen>
      {leaving.length > 0 && <ReminderBanner rooms={leaving} />}
    </>
  );
}
