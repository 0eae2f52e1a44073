import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountRow } from '@/components/folio/AccountRow';
import { Balance } from '@/components/folio/Balance';
import { STANDING_TONES } from '@/components/folio/looks';
import { SavedDocument } from '@/components/scan/DocumentCards';
import { Button } from '@/components/ui/Button';
import { Caption, Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { FigureRow } from '@/components/ui/Row';
import { ListScreen, MissingScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { idTypeName } from '@/lib/documents/wording';
import type { Guest } from '@/lib/domain/records/lodging';
import { useGuest, useGuestAccounts, useGuestBalance } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';

const PARTS = ['due', 'credit', 'held'] as const;

function GuestDetails({ guest }: { guest: Guest }): ReactElement | null {
  const words = useWords();
  const { t, format } = words;
  const details = [
    ['phone', guest.phone],
    ['idType', idTypeName(words, guest.idType)],
    ['idNumber', guest.idNumber],
    ['nationality', guest.nationality],
    ['birthDate', guest.birthDate && format.day(guest.birthDate)],
    ['note', guest.note],
  ] as const;
  const rows = details.flatMap(([name, value]) =>
    value ? [<FigureRow key={name} label={t(`guests.field.${name}`)} value={value} />] : [],
  );
  return rows.length > 0 ? (
    <Card title={t('guests.details')} icon="card-account-details-outline">
      {rows}
    </Card>
  ) : null;
}

export function GuestScreen({ id }: { id: string }): ReactElement {
  const { t, format } = useWords();
  const guest = useGuest(id);
  const totals = useGuestBalance(id);
  const accounts = useGuestAccounts(id);
  if (!guest) return <MissingScreen />;
  const parts = PARTS.filter((part) => totals[part] > 0);
  return (
    <ListScreen
      title={guest.fullName}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('guests.edit'),
          onPress: () => router.push({ pathname: '/guests/[id]/edit', params: { id } }),
        },
      ]}
      items={accounts}
      renderItem={(account) => <AccountRow folioId={account.id} byPlace />}
      empty={<Text tone="neutral">{t('guests.noFolios')}</Text>}
    >
      <Card title={t('guests.balance')} icon="scale-balance">
        <Balance size="large" balance={totals.balance} standing={totals.standing} testID="guest-balance" />
        {parts.length > 1 &&
          parts.map((part) => (
            <FigureRow
              key={part}
              label={t(`folio.standing.${part}`)}
              value={format.money(totals[part])}
              tone={STANDING_TONES[part]}
            />
          ))}
        {totals.incomplete && <Notice tone="red" message={t('payments.incomplete')} />}
        <Button
          kind="filled"
          label={t('stays.new')}
          onPress={() => router.push({ pathname: '/stays/new', params: { guestId: id } })}
        />
      </Card>
      <GuestDetails guest={guest} />
      <SavedDocument guest={guest} />
      <Caption>{t('guests.folios')}</Caption>
    </ListScreen>
  );
}
