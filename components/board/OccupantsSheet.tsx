import type { ReactElement } from 'react';
import { ChooseStaySheet } from '@/components/folio/ChooseStaySheet';
import { placeName } from '@/lib/documents/wording';
import { useWords } from '@/lib/hooks/use-property';
import { useRoomStatus } from '@/lib/hooks/use-rooms';

export function OccupantsSheet({ roomId }: { roomId: string }): ReactElement {
  const words = useWords();
  const { room, occupants = [] } = useRoomStatus(roomId) ?? {};
  const title = placeName(words, { room });
  return <ChooseStaySheet tone="red" title={title} subtitle={words.t('rooms.board.chooseStay')} stays={occupants} />;
}
