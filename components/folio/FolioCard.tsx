import { memo, useDeferredValue, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button } from '@/components/ui/Button';
import { Card, Divided } from '@/components/ui/Card';
import { openSheet } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { folioName, monthsPaidText } from '@/lib/documents/line-wording';
import type { Words } from '@/lib/documents/wording';
import type { Account } from '@/lib/domain/folio/account';
import type { FolioLine } from '@/lib/domain/folio/lines';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { ChargeSheet } from './ChargeSheet';
import { FolioLeads } from './FolioLeads';
import { FolioLineRow } from './FolioLineRow';
import { FolioTotals, RentTotals } from './FolioTotals';

// The page holds the latest lines and the next months. The rest is a tap away, in a virtualised list.
const LATEST_LINES = 20;
const NEXT_LINES = 3;
const LINES_IN_FIRST_FRAME = 6;

const styles = StyleSheet.create({ padded: { padding: 14 } });

type Part = 'lines' | 'upcoming';

const rowOf = (words: Words, account: Account, part: Part, line: FolioLine): ReactElement => (
  <FolioLineRow
    key={line.id}
    line={line}
    isToCome={part === 'upcoming'}
    months={monthsPaidText(words, account, line)}
  />
);

function AllLinesSheet({ folioId, part }: { folioId: string; part: Part }): ReactElement {
  const words = useWords();
  const account = useAccount(folioId);
  const lines = account.folio[part];
  return (
    <Sheet tall icon="receipt-text-outline" title={words.t(`folio.all.${part}`)} subtitle={folioName(words, account)}>
      <FlatList
        data={part === 'lines' ? [...lines].reverse() : lines}
        renderItem={({ item }) => rowOf(words, account, part, item)}
        ItemSeparatorComponent={Divider}
        windowSize={5}
      />
    </Sheet>
  );
}

const FolioLines = memo(function FolioLines({ account }: { account: Account }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { id, folio, stay } = account;
  const { lines, upcoming } = folio;
  const hasMonthsToCome = upcoming.length > 0 && stay?.status !== 'reserved';
  // The lines below the fold follow the first frame.
  const shown = lines.slice(-LATEST_LINES).slice(0, useDeferredValue(Infinity, LINES_IN_FIRST_FRAME));
  const showAll = (part: Part): ReactElement => (
    <Row
      icon="format-list-bulleted"
      title={t('folio.all.open', { total: folio[part].length })}
      testID={`all-${part}`}
      onPress={() => openSheet(<AllLinesSheet folioId={id} part={part} />)}
    />
  );
  const add = {
    label: t('folio.charge.open'),
    icon: 'plus',
    testID: 'add-charge',
    onPress: () => openSheet(<ChargeSheet folioId={id} />),
  } as const;
  return (
    <>
      <Card flush title={t('folio.title')} icon="receipt-text-outline" action={<Button kind="plain" {...add} />}>
        <Divided>
          {lines.length > LATEST_LINES && showAll('lines')}
          {shown.map((line) => rowOf(words, account, 'lines', line))}
          {!hasMonthsToCome && upcoming.map((line) => rowOf(words, account, 'upcoming', line))}
          <View style={styles.padded}>
            {lines.length + upcoming.length > 0 ? (
              <FolioTotals account={account} />
            ) : (
              <Text tone="neutral">{t('folio.empty')}</Text>
            )}
          </View>
        </Divided>
      </Card>
      {hasMonthsToCome && (
        <Card flush title={t('folio.all.upcoming')} icon="calendar-clock" testID="still-to-come">
          <Divided>
            {upcoming.slice(0, NEXT_LINES).map((line) => rowOf(words, account, 'upcoming', line))}
            {upcoming.length > NEXT_LINES && showAll('upcoming')}
            <View style={styles.padded}>
              <RentTotals folio={folio} />
            </View>
          </Divided>
        </Card>
      )}
    </>
  );
});

/** After a save, the balance above is painted first and the lines follow. */
export function FolioCard({ account }: { account: Account }): ReactElement {
  return (
    <>
      <FolioLeads account={account} />
      <FolioLines account={useDeferredValue(account)} />
    </>
  );
}
