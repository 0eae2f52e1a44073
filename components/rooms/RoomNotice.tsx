import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { FREE_ROOMS } from '@/lib/domain/plans/plans';
import type { Room } from '@/lib/domain/records/lodging';
import { useWords } from '@/lib/hooks/use-property';
import { useRoomClosure } from '@/lib/hooks/use-rooms';
import { ROOM_LOOKS } from './looks';

/** What speaks against booking a room, before anything is typed. */
export function RoomNotice({ room }: { room: Room }): ReactElement | null {
  const { t } = useWords();
  const closure = useRoomClosure()(room);
  if (closure)
    return (
      <Notice
        icon="lock-outline"
        testID="booking-notice"
        message={t(`rooms.closed.${closure}`, { rooms: FREE_ROOMS })}
      />
    );
  if (room.housekeeping !== 'out_of_order') return null;
  return <Notice icon={ROOM_LOOKS.out_of_order.icon} testID="booking-notice" message={t('rooms.closed.outOfOrder')} />;
}
