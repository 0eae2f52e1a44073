import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineSheet } from '@/components/folio/LineSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { openSheet } from '@/components/ui/overlays';
import { ListScreen } from '@/components/ui/Screen';
import { lineTitle } from '@/lib/documents/line-wording';
import { joinDetails } from '@/lib/documents/wording';
import { sizeOf } from '@/lib/domain/folio/lines';
import type { FutureEntry } from '@/lib/domain/reports/future';
import { useFutureEntries } from '@/lib/hooks/use-future';
import { useWords } from '@/lib/hooks/use-property';
import { EntryRow } from './EntryRow';
import { RedateSheet } from './RedateSheet';

function FutureRow({ entry }: { entry: FutureEntry }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const title = entry.kind === 'line' ? lineTitle(words, entry.line) : t(`clock.kinds.${entry.kind}`);
  const correct = (): void => {
    if (entry.kind === 'line') openSheet(<LineSheet line={entry.line} title={title} />);
    else if (entry.kind === 'invoices') router.push({ pathname: '/stays/[id]/invoice', params: { id: entry.folioId } });
    else openSheet(<RedateSheet table={entry.kind} id={entry.id} />);
  };
  return (
    <EntryRow
      icon="clock-alert-outline"
      tone="amber"
      folioId={entry.folioId}
      what={joinDetails(title, entry.kind === 'invoices' && entry.number, format.date(entry.at))}
      amount={entry.kind === 'line' ? format.money(sizeOf(entry.line)) : ''}
      onPress={correct}
      testID="future-entry"
    />
  );
}

export function FutureScreen(): ReactElement {
  const { t } = useTranslation();
  const entries = useFutureEntries();
  return (
    <ListScreen
      title={t('clock.title')}
      items={entries}
      renderItem={(entry) => <FutureRow entry={entry} />}
      empty={
        <EmptyState icon="clock-check-outline" title={t('clock.empty.title')} message={t('clock.empty.message')} />
      }
    >
      {entries.length > 0 && <Notice tone="blue" message={t('clock.hint')} />}
    </ListScreen>
  );
}

export function FutureNotice(): ReactElement | false {
  const { t } = useTranslation();
  return (
    useFutureEntries().length > 0 && (
      <Notice
        icon="clock-alert-outline"
        message={t('clock.notice')}
        onPress={() => router.push('/future')}
        testID="future"
      />
    )
  );
}
