import type { ReactElement } from 'react';
import { AccountRow } from '@/components/folio/AccountRow';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useFailureText } from '@/components/ui/use-failure';
import type { Refusal } from '@/lib/domain/refusals/refusal';
import { RoomTaken } from '@/lib/domain/stays/occupancy';

/** Shows the stay that is in the way, if that is why saving would be refused. */
export function RoomConflict({ refusal }: { refusal: Refusal | undefined }): ReactElement | null {
  const failureText = useFailureText();
  if (!(refusal instanceof RoomTaken)) return null;
  return (
    <Column gap="sm" testID="conflict">
      <Notice tone="red" message={failureText(refusal)} />
      <AccountRow folioId={refusal.stayId} onPress={undefined} />
    </Column>
  );
}
