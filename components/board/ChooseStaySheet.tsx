import type { ReactElement } from 'react';
import { AccountRow, openFolio } from '@/components/folio/AccountRow';
import { closeSheet } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { placeName } from '@/lib/documents/wording';
import { useWords } from '@/lib/hooks/use-property';
import { useRoomStatus } from '@/lib/hooks/use-rooms';

/** Lists the stays that are checked in to one room. */
export function ChooseStaySheet({ roomId }: { roomId: string }): ReactElement {
  const words = useWords();
  const status = useRoomStatus(roomId);
  return (
    <Sheet
      icon="account-multiple"
      tone="red"
      title={placeName(words, { room: status?.room })}
      subtitle={words.t('rooms.board.chooseStay')}
    >
      {status?.occupants.map(({ id }) => (
        <AccountRow
          key={id}
          folioId={id}
          onPress={() => {
            closeSheet();
            openFolio(id);
          }}
        />
      ))}
    </Sheet>
  );
}
