import type { ReactElement } from 'react';
import { FolioCard } from '@/components/folio/FolioCard';
import { RefundSheet } from '@/components/folio/RefundSheet';
import { Button } from '@/components/ui/Button';
import { openSheet } from '@/components/ui/overlays';
import { MissingScreen, Screen } from '@/components/ui/Screen';
import { placeName, rateText } from '@/lib/documents/wording';
import { accountExists } from '@/lib/domain/folio/account';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { ConcernCards } from './ConcernCards';
import { StayHistory } from './StayHistory';
import { StayMenu } from './StayMenu';
import { StaySummary } from './StaySummary';

/** Stay Detail. A bike rental's folio opens here too. */
export function StayScreen({ id }: { id: string }): ReactElement {
  const words = useWords();
  const { t } = words;
  const account = useAccount(id);
  if (!accountExists(account)) return <MissingScreen />;
  const { stay } = account;
  return (
    <Screen
      title={placeName(words, account)}
      subtitle={stay && rateText(words, stay.rateType, stay.rate, stay.firstHours)}
      actions={[
        {
          icon: 'dots-vertical',
          label: t('common.more'),
          testID: 'stay-menu',
          onPress: () => openSheet(<StayMenu account={account} />),
        },
      ]}
    >
      <StaySummary account={account}>
        <Button
          grow
          label={t('folio.refund.open')}
          testID="refund"
          onPress={() => openSheet(<RefundSheet folioId={id} />)}
        />
      </StaySummary>
      <ConcernCards account={account} />
      <FolioCard account={account} />
      {stay && <StayHistory stay={stay} />}
    </Screen>
  );
}
