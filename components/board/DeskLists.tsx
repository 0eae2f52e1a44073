import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '@/components/folio/AccountRow';
import { PaymentSheet } from '@/components/folio/PaymentSheet';
import { Chips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { openSheet } from '@/components/ui/overlays';
import type { Stay } from '@/lib/domain/records/stays';
import { DESK_LISTS, type DeskList } from '@/lib/domain/rooms/desk-lists';
import { useDeskList, useDeskListSizes } from '@/lib/hooks/use-desk-lists';
import { askAboutMissed } from './MissedArrivals';

/** On the other lists, a row opens its folio. */
const PRESSES: Partial<Record<DeskList, (stay: Stay) => void>> = {
  owing: ({ id }) => openSheet(<PaymentSheet folioId={id} linksToFolio />),
  missed: askAboutMissed,
};

/** The board narrowed to some guests. They are rows, since a tile shows who is in a room and not who comes next. */
export function DeskLists({ list, onChange }: { list: DeskList; onChange(list: DeskList): void }): ReactElement {
  const { t } = useTranslation();
  const [stays, sizes] = [useDeskList(list), useDeskListSizes()];
  const press = PRESSES[list];
  const options = DESK_LISTS.map((value, index) => ({ value, label: t(`board.lists.${value}`), count: sizes[index] }));
  return (
    <>
      <Chips
        label={t('board.narrow')}
        options={options.filter(({ value, count }) => value !== 'missed' || value === list || count)}
        value={list}
        onChange={onChange}
      />
      {stays.map((stay) => (
        <AccountRow key={stay.id} folioId={stay.id} {...(press && { onPress: () => press(stay) })} />
      ))}
      {stays.length === 0 && (
        <EmptyState icon="check-circle-outline" title={t('board.nobody')} message={t('board.nobodyHint')} />
      )}
    </>
  );
}
