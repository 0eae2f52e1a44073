import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Chip';
import { ManagerGate } from '@/components/ui/Gate';
import { CardRow } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { roomDetails } from '@/lib/documents/wording';
import { useWords } from '@/lib/hooks/use-property';
import { useRooms } from '@/lib/hooks/use-rooms';
import { NoRooms, openNewRoom } from './NoRooms';

function RoomList(): ReactElement {
  const words = useWords();
  const { t } = words;
  return (
    <ListScreen
      title={t('rooms.title')}
      add={{ label: t('rooms.add'), onPress: openNewRoom, testID: 'add-room' }}
      items={useRooms()}
      empty={<NoRooms />}
      renderItem={(room) => (
        <CardRow
          icon="bed-outline"
          tone={room.archived ? 'neutral' : 'brand'}
          title={room.name}
          details={roomDetails(words, room)}
          trailing={room.archived ? <Pill label={t('rooms.archived')} tone="neutral" /> : undefined}
          onPress={() => router.push({ pathname: '/rooms/[id]/edit', params: { id: room.id } })}
        />
      )}
    />
  );
}

export function RoomsScreen(): ReactElement {
  const { t } = useWords();
  return (
    <ManagerGate title={t('rooms.title')}>
      <RoomList />
    </ManagerGate>
  );
}
