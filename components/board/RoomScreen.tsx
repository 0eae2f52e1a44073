import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountRow, openFolio } from '@/components/folio/AccountRow';
import { RoomNotice } from '@/components/rooms/RoomNotice';
import { StaySummary } from '@/components/stays/StaySummary';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Caption, Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { ListScreen, MissingScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { placeName, roomDetails } from '@/lib/documents/wording';
import { HOUSEKEEPING_STATES } from '@/lib/domain/records/lodging';
import { useWords } from '@/lib/hooks/use-property';
import { useRoomClosure, useRoomStatus, useSetHousekeeping } from '@/lib/hooks/use-rooms';

export function RoomScreen({ id }: { id: string }): ReactElement {
  const words = useWords();
  const { t } = words;
  const status = useRoomStatus(id);
  const setHousekeeping = useSetHousekeeping();
  const closureOf = useRoomClosure();
  const attempt = useAttempt();
  if (!status) return <MissingScreen />;

  const { room, occupants, featured, reservations, doubleBooked } = status;
  const current = occupants.length > 0 || !featured ? occupants : [featured];
  const takesWalkIn = current.length === 0 && room.housekeeping !== 'out_of_order';
  const book = (walkIn?: string): void => router.push({ pathname: '/stays/new', params: { roomId: id, walkIn } });
  return (
    <ListScreen
      title={placeName(words, { room })}
      subtitle={room.type}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('rooms.edit'),
          managerOnly: true,
          onPress: () => router.push({ pathname: '/rooms/[id]/edit', params: { id } }),
        },
      ]}
      items={reservations.filter((stay) => stay.id !== featured?.id)}
      firstRows={1}
      renderItem={(stay) => <AccountRow folioId={stay.id} />}
      empty={<Text tone="neutral">{t('rooms.noneComing')}</Text>}
    >
      {occupants.length > 1 && <Notice tone="red" message={t('rooms.board.chooseStay')} />}
      {doubleBooked && <Notice tone="red" message={t('rooms.board.doubleBookedHint')} />}
      {current.map((account) => (
        <StaySummary key={account.id} account={account} idPrefix="current-">
          <Button grow label={t('folio.title')} testID="open-folio" onPress={() => openFolio(account.id)} />
        </StaySummary>
      ))}
      <RoomNotice room={room} />
      {!closureOf(room) && (
        <ButtonRow>
          {takesWalkIn && (
            <Button
              grow
              kind="filled"
              icon="walk"
              label={t('rooms.walkIn')}
              testID="walk-in"
              onPress={() => book('yes')}
            />
          )}
          <Button grow icon="plus" label={t('stays.new')} testID="book-room" onPress={() => book()} />
        </ButtonRow>
      )}
      <Text variant="caption" tone="neutral" centered>
        {roomDetails(words, { ...room, type: '' })}
      </Text>
      <Card title={t('rooms.housekeeping.title')} icon="broom">
        <Chips
          label={t('rooms.housekeeping.title')}
          options={HOUSEKEEPING_STATES.map((value) => ({ value, label: t(`rooms.housekeeping.${value}`) }))}
          value={room.housekeeping}
          onChange={(housekeeping) => attempt(() => setHousekeeping.run({ roomId: id, housekeeping }))}
        />
      </Card>
      <Caption>{t('rooms.coming')}</Caption>
    </ListScreen>
  );
}
