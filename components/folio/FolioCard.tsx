import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, Divided } from '@/components/ui/Card';
import { openSheet } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import type { Account } from '@/lib/domain/folio/account';
import { allLines } from '@/lib/domain/folio/folio';
import { useWords } from '@/lib/hooks/use-property';
import { ChargeSheet } from './ChargeSheet';
import { FolioLineRow } from './FolioLineRow';
import { FolioTotals } from './FolioTotals';

const LINES_IN_FIRST_FRAME = 6;

const styles = StyleSheet.create({ padded: { padding: 14 } });

export function FolioCard({ account }: { account: Account }): ReactElement {
  const { t } = useWords();
  const lines = allLines(account.folio);
  // A long folio opens as quickly as a short one, and the lines below the fold follow.
  const shown = lines.slice(0, useDeferredValue(Infinity, LINES_IN_FIRST_FRAME));
  const add = {
    label: t('folio.charge.open'),
    icon: 'plus',
    testID: 'add-charge',
    onPress: () => openSheet(<ChargeSheet folioId={account.id} />),
  } as const;
  return (
    <Card flush title={t('folio.title')} icon="receipt-text-outline" action={<Button kind="plain" {...add} />}>
      <Divided>
        {shown.map((line) => (
          <FolioLineRow key={line.id} line={line} />
        ))}
        <View style={styles.padded}>
          {lines.length > 0 ? <FolioTotals account={account} /> : <Text tone="neutral">{t('folio.empty')}</Text>}
        </View>
      </Divided>
    </Card>
  );
}
