import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Account, Standing } from '@/lib/domain/folio/account';
import { useWords } from '@/lib/hooks/use-property';
import { STANDING_TONES } from './looks';

interface BalanceProps {
  balance: number;
  standing: Standing;
  /** Large stands at the top of a page. Small ends a row. */
  size?: 'large' | 'small';
  testID?: string;
}

/** The figure and its word. */
export function Balance({ balance, standing, size = 'small', testID }: BalanceProps): ReactElement {
  const { t, format } = useWords();
  const isLarge = size === 'large';
  const tone = STANDING_TONES[standing];
  return (
    <Text variant={isLarge ? 'figure' : 'strong'} tone={tone} figures testID={testID}>
      {format.money(Math.abs(balance))}{' '}
      <Text variant={isLarge ? 'title' : 'caption'} tone={tone}>
        {t(`folio.standing.${standing}`)}
      </Text>
    </Text>
  );
}

/** The reasons, if any, not to trust a folio's balance as it stands. */
export function FolioWarnings({ account, testID }: { account: Account; testID?: string }): ReactElement {
  const { t } = useWords();
  return (
    <>
      {account.incomplete && <Notice tone="red" message={t('folio.incomplete')} testID={testID} />}
      {account.overRefunded && <Notice tone="red" message={t('folio.overRefunded')} />}
      {account.overDiscounted && <Notice tone="red" message={t('folio.overDiscounted')} />}
    </>
  );
}
