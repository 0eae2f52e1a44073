import type { ReactElement } from 'react';
import { Balance } from '@/components/folio/Balance';
import { CardRow, type RowProps } from '@/components/ui/Row';
import { joinDetails } from '@/lib/documents/wording';
import type { Guest } from '@/lib/domain/records/lodging';
import { initialsOf } from '@/lib/domain/text/text';
import { useGuestBalance } from '@/lib/hooks/use-guests';

export function GuestRow({ guest, ...row }: Partial<RowProps> & { guest: Guest }): ReactElement {
  const { balance, standing } = useGuestBalance(guest.id);
  return (
    <CardRow
      initials={initialsOf(guest.fullName)}
      title={guest.fullName}
      details={joinDetails(guest.phone, guest.idNumber, guest.nationality)}
      amount={balance === 0 ? undefined : <Balance balance={balance} standing={standing} />}
      {...row}
    />
  );
}
