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
import { Unhurried } from '@/lib/hooks/use-books';
import { useProperty, useWords } from '@/lib/hooks/use-property';
import { useBoard, useHasRooms } from '@/lib/hooks/use-rooms';
import { DeskLists } from './DeskLists';
import { MissedNotice } from './MissedArrivals';
import { RoomGrid } from './RoomGrid';

function Rooms({ list, onChange }: { list: DeskList | undefined; onChange(list: DeskList): void }): ReactElement {
  const { t, format } = useWords();
  const isManager = useIsManager();
  const { tiles, roomless, dueInHouse } = useBoard();
  const occupied = tiles.filter(({ state }) => state === 'occupied').length;
  const hasTiles = tiles.length > 0;
  return (
    <>
      {hasTiles ? (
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
      {list ? <DeskLists list={list} onChange={onChange} /> : <RoomGrid tiles={tiles} />}
      {hasTiles && isManager && !list && (
        <Button kind="plain" icon="plus" label={t('rooms.add')} onPress={openNewRoom} />
      )}
    </>
  );
}

/** Apart from the rooms, which every save renders again. */
export function BoardScreen(): ReactElement {
  const { t } = useWords();
  const property = useProperty();
  const hasRooms = useHasRooms();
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
        <Unhurried value>
          <BackupNotice />
          <ReviewNotice />
          <SyncNotices />
          <FutureNotice />
          <ShiftNotices />
          {list !== 'missed' && <MissedNotice onShowAll={() => setList('missed')} />}
        </Unhurried>
        <Rooms list={list} onChange={setList} />
        {/* Below the tiles, so that none moves when an ad arrives. */}
        <AdBanner />
        <Unhurried value>
          <BannerClearance />
        </Unhurried>
      </Screen>
      <Unhurried value>
        <ReminderBanner />
      </Unhurried>
    </>
  );
}
