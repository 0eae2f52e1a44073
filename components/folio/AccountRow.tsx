import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { closeSheet } from '@/components/ui/overlays';
import { CardRow, type RowProps } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { guestName, joinDetails, periodText, placeName } from '@/lib/documents/wording';
import { needsReview } from '@/lib/domain/folio/account';
import { initialsOf } from '@/lib/domain/text/text';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { Balance } from './Balance';
import { LINE_EMBLEMS } from './looks';

export const openFolio = (id: string): void => router.push({ pathname: '/stays/[id]', params: { id } });

export function leaveSheetForFolio(id: string): void {
  closeSheet();
  openFolio(id);
}

interface AccountRowProps extends Partial<RowProps> {
  folioId: string;
  /** On a guest's own page, where the room takes the place of the name. */
  byPlace?: boolean;
}

/** A stay or a rental in a list, with its balance. A tap opens its folio. */
export function AccountRow({ folioId, byPlace, children, ...row }: AccountRowProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const account = useAccount(folioId);
  const name = guestName(words, account);
  const place = placeName(words, account);
  return (
    <CardRow
      initials={initialsOf(name)}
      icon={
        byPlace ? LINE_EMBLEMS[account.rental ? 'bike' : account.isOpening ? 'opening_debt' : 'room'].icon : undefined
      }
      title={byPlace ? place : name}
      details={joinDetails(
        !byPlace && place,
        periodText(words, account),
        account.stay && t(`stays.status.${account.stay.status}`),
        account.rental?.cancelled && t('stays.status.cancelled'),
      )}
      amount={<Balance balance={account.folio.balance} standing={account.standing} />}
      onPress={() => openFolio(folioId)}
      testID={`folio-${folioId}`}
      {...row}
    >
      {children}
      {account.folio.security > 0 && (byPlace ?? account.rental) && (
        <Text variant="caption" tone="blue">
          {t('folio.security.held', { amount: words.format.money(account.folio.security) })}
        </Text>
      )}
      {needsReview(account) && (
        <Text variant="label" tone="red">
          {t('folio.needsReview')}
        </Text>
      )}
    </CardRow>
  );
}
