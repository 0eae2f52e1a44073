import type { ReactElement } from 'react';
import { closeSheet } from '@/components/ui/overlays';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { AccountRow, openFolio } from './AccountRow';

type ChooseStayProps = Pick<SheetProps, 'title' | 'subtitle' | 'tone'> & { stays: { id: string }[] };

export function ChooseStaySheet({ stays, ...sheet }: ChooseStayProps): ReactElement {
  const open = (id: string): void => {
    closeSheet();
    openFolio(id);
  };
  return (
    <Sheet icon="account-multiple" {...sheet}>
      {stays.map(({ id }) => (
        <AccountRow key={id} folioId={id} onPress={() => open(id)} />
      ))}
    </Sheet>
  );
}
