import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountRow } from '@/components/folio/AccountRow';
import { Balance } from '@/components/folio/Balance';
import { LINE_EMBLEMS, STANDING_TONES } from '@/components/folio/looks';
import { OpeningBalanceSheet } from '@/components/folio/OpeningBalanceSheet';
import { PaymentSheet } from '@/components/folio/PaymentSheet';
import { SavedDocument } from '@/components/scan/DocumentCards';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Caption, Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { openSheet } from '@/components/ui/overlays';
import { FigureRow } from '@/components/ui/Row';
import { ListScreen, MissingScreen } from '@/components/ui/Screen';
import { ActionSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { idTypeName } from '@/lib/documents/wording';
import { sumOf } from '@/lib/domain/money/arithmetic';
import type { Guest } from '@/lib/domain/records/lodging';
import { useGuest, useGuestAccounts, useGuestBalance } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';
import { useShareStatement } from '@/lib/hooks/use-receipts';

const PARTS = ['due', 'credit', 'held', 'ahead'] as const;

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

function GuestMenu({ guest }: { guest: Guest }): ReactElement {
  const { t } = useWords();
  const attempt = useAttempt();
  const shareStatement = useShareStatement();
  return (
    <ActionSheet
      icon="account-outline"
      title={guest.fullName}
      actions={[
        {
          icon: 'share-variant-outline',
          tone: 'blue',
          title: t('receipt.statement.open'),
          details: t('receipt.statement.hint'),
          testID: 'share-statement',
          onPress: () => attempt(() => shareStatement(guest)),
        },
        {
          ...LINE_EMBLEMS.opening_debt,
          title: t('folio.earlier.open'),
          details: t('folio.earlier.hint'),
          testID: 'opening-balance',
          onPress: () => openSheet(<OpeningBalanceSheet guest={guest} />),
        },
      ]}
    />
  );
}

export function GuestScreen({ id }: { id: string }): ReactElement {
  const { t, format } = useWords();
  const guest = useGuest(id);
  const totals = useGuestBalance(id);
  const accounts = useGuestAccounts(id);
  if (!guest) return <MissingScreen />;
  const parts = PARTS.filter((part) => totals[part] > 0);
  const oldestDebt = totals.accounts.find(({ standing }) => standing === 'due');
  const writtenOff = sumOf(accounts, ({ folio }) => folio.writtenOff);
  return (
    <ListScreen
      title={guest.fullName}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('guests.edit'),
          onPress: () => router.push({ pathname: '/guests/[id]/edit', params: { id } }),
        },
        {
          icon: 'dots-vertical',
          label: t('common.more'),
          testID: 'guest-menu',
          onPress: () => openSheet(<GuestMenu guest={guest} />),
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
        {totals.security > 0 && (
          <FigureRow label={t('folio.kind.security')} value={format.money(totals.security)} tone="blue" />
        )}
        {writtenOff > 0 && <FigureRow label={t('folio.kind.write_off')} value={format.money(writtenOff)} tone="red" />}
        {totals.incomplete && <Notice tone="red" message={t('payments.incomplete')} />}
        <ButtonRow>
          {oldestDebt && (
            <Button
              grow
              kind="filled"
              label={t('folio.payment.open')}
              testID="guest-payment"
              onPress={() => openSheet(<PaymentSheet folioId={oldestDebt.id} paysAll />)}
            />
          )}
          <Button
            grow
            kind={oldestDebt ? 'outlined' : 'filled'}
            label={t('stays.new')}
            onPress={() => router.push({ pathname: '/stays/new', params: { guestId: id } })}
          />
        </ButtonRow>
      </Card>
      <GuestDetails guest={guest} />
      <SavedDocument guest={guest} />
      <Caption>{t('guests.folios')}</Caption>
    </ListScreen>
  );
}
