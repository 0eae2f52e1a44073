import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountRow, openFolio } from '@/components/folio/AccountRow';
import { Caption } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { openSheet } from '@/components/ui/overlays';
import { CardRow } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { ActionSheet, type SheetAction } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { joinDetails, type Words } from '@/lib/documents/wording';
import type { Bike, BikeRental } from '@/lib/domain/records/bikes';
import { useBike, useFleet } from '@/lib/hooks/use-bikes';
import { useNow } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import type { Tone } from '@/lib/theme/colors';
import { bikeDetails } from './bike-details';
import { BikeSheet } from './BikeSheet';
import { ReturnSheet } from './ReturnSheet';

const STATUS_TONES: Record<Bike['status'], Tone> = { available: 'green', rented: 'blue', maintenance: 'amber' };

const rentalActions = ({ t }: Words, rental: BikeRental): SheetAction[] => [
  {
    icon: 'keyboard-return',
    tone: 'brand',
    title: t('bikes.return.open'),
    onPress: () => openSheet(<ReturnSheet rental={rental} />),
  },
  { icon: 'receipt-text-outline', title: t('bikes.return.folio'), onPress: () => openFolio(rental.id) },
];

function RentalRow({ rental }: { rental: BikeRental }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const now = useNow();
  const plate = useBike(rental.bikeId)?.plate ?? t('bikes.unknown');
  const { plannedEnd } = rental;
  return (
    <AccountRow
      folioId={rental.id}
      details={joinDetails(plate, plannedEnd && t('bikes.dueBack', { when: format.moment(plannedEnd) }))}
      onPress={() => openSheet(<ActionSheet icon="motorbike" title={plate} actions={rentalActions(words, rental)} />)}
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
    status === 'available' && {
      icon: 'key-outline',
      tone: 'brand',
      title: t('bikes.rent.open'),
      onPress: () => router.push({ pathname: '/bikes/rent', params: { bikeId: id } }),
    },
    ...(rental ? rentalActions(words, rental) : []),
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
  const { bikes, out, unsettledIds } = useFleet();
  const rentalsOf = ({ id }: Bike): BikeRental[] => out.filter(({ bikeId }) => bikeId === id);
  const add = { label: t('bikes.add'), onPress: () => openSheet(<BikeSheet />) };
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
      {out.length + unsettledIds.length > 0 && (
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
