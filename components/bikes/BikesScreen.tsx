import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountRow } from '@/components/folio/AccountRow';
import { Caption } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { openSheet } from '@/components/ui/overlays';
import { CardRow } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { ActionSheet, type SheetAction } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/documents/wording';
import type { Bike, BikeRental } from '@/lib/domain/records/bikes';
import { useFleet, usePlate } from '@/lib/hooks/use-bikes';
import { useNow } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import type { Tone } from '@/lib/theme/colors';
import { bikeDetails } from './bike-details';
import { BikeSheet } from './BikeSheet';
import { openRentalMenu, rentalActions } from './RentalMenu';

const STATUS_TONES: Record<Bike['status'], Tone> = { available: 'green', rented: 'blue', maintenance: 'amber' };

function RentalRow({ rental, isBooked }: { rental: BikeRental; isBooked?: boolean }): ReactElement {
  const { t, format } = useWords();
  const now = useNow();
  const { start, plannedEnd } = rental;
  const when = isBooked
    ? t('bikes.starts', { when: format.moment(start) })
    : plannedEnd && t('bikes.dueBack', { when: format.moment(plannedEnd) });
  return (
    <AccountRow
      folioId={rental.id}
      details={joinDetails(usePlate(rental), when)}
      onPress={() => openRentalMenu(rental)}
    >
      {plannedEnd !== undefined && plannedEnd < now && (
        <Text variant="label" tone="red">
          {t('bikes.overdue')}
        </Text>
      )}
    </AccountRow>
  );
}

function BikeRow({ bike, rental }: { bike: Bike; rental: BikeRental | undefined }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { id, plate, status } = bike;
  const details = bikeDetails(words, bike);
  const actions: (SheetAction | false)[] = [
    ...rentalActions(words, rental),
    status !== 'maintenance' && {
      icon: 'key-outline',
      tone: 'brand',
      title: t(rental ? 'bikes.rent.later' : 'bikes.rent.open'),
      onPress: () => router.push({ pathname: '/bikes/rent', params: { bikeId: id } }),
    },
    { icon: 'pencil-outline', title: t('bikes.edit'), onPress: () => openSheet(<BikeSheet bikeId={id} />) },
  ];
  return (
    <CardRow
      icon="motorbike"
      tone={STATUS_TONES[status]}
      title={plate}
      details={details}
      trailing={<Pill label={t(`bikes.status.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={() => openSheet(<ActionSheet icon="motorbike" title={plate} subtitle={details} actions={actions} />)}
      testID="bike"
    />
  );
}

export function BikesScreen(): ReactElement {
  const { t } = useWords();
  const { bikes, out, booked, unsettledIds } = useFleet();
  const rentalsOf = ({ id }: Bike): BikeRental[] => out.filter(({ bikeId }) => bikeId === id);
  const add = { label: t('bikes.add'), managerOnly: true, onPress: () => openSheet(<BikeSheet />) };
  return (
    <ListScreen
      title={t('bikes.title')}
      add={add}
      items={bikes}
      empty={
        <EmptyState icon="motorbike" title={t('bikes.empty.title')} message={t('bikes.empty.message')} action={add} />
      }
      renderItem={(bike) => <BikeRow bike={bike} rental={rentalsOf(bike)[0]} />}
    >
      {out.length + booked.length + unsettledIds.length > 0 && (
        <>
          {bikes
            .filter((bike) => rentalsOf(bike).length > 1)
            .map(({ id, plate }) => (
              <Notice key={id} tone="red" message={t('bikes.rentedTwice', { plate })} />
            ))}
          {out.length > 0 && <Caption>{t('bikes.groups.out')}</Caption>}
          {out.map((rental) => (
            <RentalRow key={rental.id} rental={rental} />
          ))}
          {booked.length > 0 && <Caption>{t('bikes.groups.booked')}</Caption>}
          {booked.map((rental) => (
            <RentalRow key={rental.id} rental={rental} isBooked />
          ))}
          {unsettledIds.length > 0 && <Caption>{t('bikes.groups.unsettled')}</Caption>}
          {unsettledIds.map((id) => (
            <AccountRow key={id} folioId={id} />
          ))}
          <Caption>{t('bikes.groups.all')}</Caption>
        </>
      )}
    </ListScreen>
  );
}
