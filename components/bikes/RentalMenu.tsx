import type { ReactElement } from 'react';
import { openFolio } from '@/components/folio/AccountRow';
import { openSheet } from '@/components/ui/overlays';
import { ActionSheet, type SheetAction } from '@/components/ui/Sheet';
import type { Words } from '@/lib/documents/wording';
import { hasStarted } from '@/lib/domain/bikes/fleet';
import type { BikeRental } from '@/lib/domain/records/bikes';
import { usePlate } from '@/lib/hooks/use-bikes';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { CancelRentalSheet, ReturnSheet } from './EndRentalSheets';
import { ChangeRentalSheet } from './ChangeRentalSheet';

/** What can be done with a rental that is out or booked. */
export function rentalActions({ t }: Words, rental: BikeRental | undefined): (SheetAction | false)[] {
  if (!rental || rental.end) return [];
  return [
    hasStarted(rental, currentInstant()) && {
      icon: 'keyboard-return',
      tone: 'brand',
      title: t('bikes.return.open'),
      onPress: () => openSheet(<ReturnSheet rental={rental} />),
    },
    {
      icon: 'calendar-edit',
      tone: 'blue',
      title: t('bikes.change.open'),
      onPress: () => openSheet(<ChangeRentalSheet rental={rental} />),
    },
    {
      icon: 'calendar-remove-outline',
      tone: 'red',
      title: t('bikes.cancel.open'),
      onPress: () => openSheet(<CancelRentalSheet rental={rental} />),
    },
  ];
}

function RentalMenu({ rental }: { rental: BikeRental }): ReactElement {
  const words = useWords();
  const folio: SheetAction = {
    icon: 'receipt-text-outline',
    title: words.t('bikes.return.folio'),
    onPress: () => openFolio(rental.id),
  };
  return <ActionSheet icon="motorbike" title={usePlate(rental)} actions={[...rentalActions(words, rental), folio]} />;
}

export const openRentalMenu = (rental: BikeRental): void =>
  rental.end ? openFolio(rental.id) : openSheet(<RentalMenu rental={rental} />);
