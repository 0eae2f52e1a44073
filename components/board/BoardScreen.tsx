import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { BackupNotice } from '@/components/data/BackupNotice';
import { ReviewNotice } from '@/components/data/ReviewNotice';
import { AccountRow } from '@/components/folio/AccountRow';
import { AdBanner } from '@/components/plans/AdBanner';
import { BannerClearance, ReminderBanner } from '@/components/reminders/ReminderBanner';
import { NoRooms, openNewRoom } from '@/components/rooms/NoRooms';
import { useSwitchUserActions } from '@/components/staff/use-switch-user';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatStrip } from '@/components/ui/StatStrip';
import { useIsManager } from '@/lib/hooks/use-access';
import { useProperty, useWords } from '@/lib/hooks/use-property';
import { useBannerRooms } from '@/lib/hooks/use-reminders';
import { useBoard } from '@/lib/hooks/use-rooms';
import { SPACE, WIDTH } from '@/lib/theme/tokens';
import { RoomTile } from './RoomTile';
import { tileFacts } from './tile-facts';

const NARROWEST_TILE = 170;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { padding: SPACE.md / 2 },
});

export function BoardScreen(): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const property = useProperty();
  const isManager = useIsManager();
  const { tiles, roomless, dueInHouse } = useBoard();
  const leaving = useBannerRooms();
  const switchUser = useSwitchUserActions();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    1,
    Math.floor((Math.min(width, WIDTH.wide) - SPACE.lg) / (NARROWEST_TILE * Math.max(1, fontScale * 0.75))),
  );
  const occupied = tiles.filter(({ state }) => state === 'occupied').length;
  const hasRooms = tiles.length > 0;
  return (
    <>
      <Screen
        kind="tab"
        wide
        title={t('rooms.board.title')}
        subtitle={property?.name}
        actions={switchUser}
        add={
          hasRooms
            ? { label: t('stays.new'), testID: 'new-reservation', onPress: () => router.push('/stays/new') }
            : undefined
        }
      >
        <BackupNotice />
        <ReviewNotice />
        <SyncNotices />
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
        <View style={styles.grid}>
          {tiles.map((tile) => (
            <View key={tile.room.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
              <RoomTile {...tileFacts(words, tile)} />
            </View>
          ))}
        </View>
        {hasRooms && isManager && <Button kind="plain" icon="plus" label={t('rooms.add')} onPress={openNewRoom} />}
        {/* Below the tiles, so that none moves when an ad arrives. */}
        <AdBanner />
        {leaving.length > 0 && <BannerClearance />}
      </Screen>
      {leaving.length > 0 && <ReminderBanner rooms={leaving} />}
    </>
  );
}
