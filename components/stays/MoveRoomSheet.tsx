import type { ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { ROOM_LOOKS } from '@/components/rooms/looks';
import { RoomNotice } from '@/components/rooms/RoomNotice';
import { repricingSentence } from '@/lib/documents/stay-wording';
import { rateText } from '@/lib/documents/wording';
import type { Stay } from '@/lib/domain/records/stays';
import { priceAfterMove } from '@/lib/domain/stays/rates';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useBoard } from '@/lib/hooks/use-rooms';
import { useMoveRoom } from '@/lib/hooks/use-stay-changes';
import { RoomConflict } from './RoomConflict';
import { useChangedToast } from './use-changed-toast';

const PRICES = ['agreed', 'room'] as const;

export function MoveRoomSheet({ stay }: { stay: Stay }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(stay.id);
  const moveRoom = useMoveRoom();
  const finish = useChangedToast();
  const previewIn = (roomId: string, price: (typeof PRICES)[number] = 'agreed') =>
    moveRoom.preview({ stayId: stay.id, roomId, price });
  const tiles = useBoard().tiles.filter(({ room }) => !room.archived && room.id !== stay.roomId);

  const form = useActionForm({
    schema: z.object({ roomId: rules.chosen, price: rules.choice(PRICES).optional() }),
    defaults: { roomId: '', price: undefined },
    async save(choice) {
      const moved = await moveRoom.run({ stayId: stay.id, ...choice });
      finish(moved, t('stays.moveRoom.done', { name: moved.account.room?.name ?? '' }));
    },
  });

  const { roomId, price } = form.values;
  const room = tiles.find((tile) => tile.room.id === roomId)?.room;
  const { result, refusal } = room ? previewIn(roomId, price) : {};
  const other = room && result && priceAfterMove(stay, account.room, room);
  const priceOption = (value: (typeof PRICES)[number], { rate, firstHours }: Pick<Stay, 'rate' | 'firstHours'>) => ({
    value,
    testID: `price-${value}`,
    label: t(`stays.moveRoom.price.${value}`, {
      rate: rateText(words, stay.rateType, rate, firstHours),
      total: format.money(previewIn(roomId, value).result?.roomTotal ?? 0),
    }),
  });
  return (
    <FolioSheet
      icon="swap-horizontal"
      title={t('stays.moveRoom.title')}
      account={account}
      form={form}
      sentence={result && (!other || price) ? repricingSentence(words, result) : undefined}
      saveLabel={t('stays.moveRoom.title')}
    >
      <ChoiceField
        label={t('rooms.room')}
        hint={t(tiles.length > 0 ? 'stays.moveRoom.hint' : 'stays.moveRoom.noOther')}
        options={tiles.map(({ room: each, state }) => ({
          value: each.id,
          label: each.name,
          icon: previewIn(each.id).refusal ? ('lock-outline' as const) : ROOM_LOOKS[state].icon,
        }))}
        {...form.bind('roomId')}
        onChange={(chosen) => form.fill({ roomId: chosen, price: undefined })}
      />
      {room?.housekeeping === 'out_of_order' && <RoomNotice room={room} />}
      {other && (
        <ChoiceField
          label={t('stays.moveRoom.whichPrice')}
          options={[priceOption('agreed', stay), priceOption('room', other)]}
          {...form.bind('price')}
        />
      )}
      <RoomConflict refusal={refusal} />
    </FolioSheet>
  );
}
