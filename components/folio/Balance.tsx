import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '@/components/ui/Layout';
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

const styles = StyleSheet.create({ baseline: { alignItems: 'baseline' } });

/** The figure and its word, which wraps as a whole. */
export function Balance({ balance, standing, size = 'small', testID }: BalanceProps): ReactElement {
  const { t, format } = useWords();
  const isLarge = size === 'large';
  const tone = STANDING_TONES[standing];
  return (
    <Inline wrap gap="none" style={styles.baseline} testID={testID}>
      <Text variant={isLarge ? 'figure' : 'strong'} tone={tone} figures>
        {`${format.money(Math.abs(balance))} `}
      </Text>
      <Text variant={isLarge ? 'title' : 'caption'} tone={tone}>
        {t(`folio.standing.${standing}`)}
      </Text>
    </Inline>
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
