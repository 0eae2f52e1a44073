import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { AccountRow, leaveSheetForFolio } from './AccountRow';

type ChooseStayProps = Pick<SheetProps, 'title' | 'subtitle' | 'tone'> & { stays: { id: string }[] };

export function ChooseStaySheet({ stays, ...sheet }: ChooseStayProps): ReactElement {
  return (
    <Sheet icon="account-multiple" {...sheet}>
      {stays.map(({ id }) => (
        <AccountRow key={id} folioId={id} onPress={() => leaveSheetForFolio(id)} />
      ))}
    </Sheet>
  );
}
