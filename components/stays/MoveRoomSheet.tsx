import type { ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { ROOM_LOOKS } from '@/components/rooms/looks';
import { closeSheet, showToast } from '@/components/ui/overlays';
import type { Stay } from '@/lib/domain/records/stays';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useBoard } from '@/lib/hooks/use-rooms';
import { useMoveRoom } from '@/lib/hooks/use-stays';
import { RoomConflict } from './RoomConflict';

export function MoveRoomSheet({ stay }: { stay: Stay }): ReactElement {
  const { t } = useWords();
  const rules = useRules();
  const account = useAccount(stay.id);
  const moveRoom = useMoveRoom();
  const previewIn = (roomId: string) => moveRoom.preview({ stayId: stay.id, roomId, price: 'agreed' });
  const options = useBoard()
    .tiles.filter(({ room }) => !room.archived && room.id !== stay.roomId)
    .map(({ room, state }) => ({
      value: room.id,
      label: room.name,
      icon: previewIn(room.id).refusal ? ('lock-outline' as const) : ROOM_LOOKS[state].icon,
    }));

  const form = useActionForm({
    schema: z.object({ roomId: rules.chosen }),
    defaults: { roomId: '' },
    async save({ roomId }) {
      const moved = await moveRoom.run({ stayId: stay.id, roomId, price: 'agreed' });
      closeSheet();
      showToast({ message: t('stays.moveRoom.done', { name: moved.account.room?.name ?? '' }) });
    },
  });

  return (
    <FolioSheet
      icon="swap-horizontal"
      title={t('stays.moveRoom.title')}
      account={account}
      form={form}
      saveLabel={t('stays.moveRoom.title')}
    >
      <ChoiceField
        label={t('rooms.room')}
        hint={t(options.length > 0 ? 'stays.moveRoom.hint' : 'stays.moveRoom.noOther')}
        options={options}
        {...form.bind('roomId')}
      />
      <RoomConflict refusal={form.read && previewIn(form.read.roomId).refusal} />
    </FolioSheet>
  );
}
