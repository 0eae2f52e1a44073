import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { useNow } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { useRemovePeer, useSyncWith } from '@/lib/hooks/use-sync';
import type { Peer } from '@/lib/sync/station';
import { clockText } from './clock-text';

export function PeerCard({ peer }: { peer: Peer }): ReactElement {
  const { deviceId, name, address, lastSync, failure, clock } = peer;
  const words = useWords();
  const { t, format } = words;
  const now = useNow();
  const attempt = useAttempt();
  const { isSyncing, syncWith } = useSyncWith();
  const removePeer = useRemovePeer();

  const syncNow = (): void => attempt(() => syncWith({ deviceId, address }));
  const askToRemove = (): void =>
    confirm({
      title: t('sync.remove.title', { name }),
      message: t('sync.remove.message'),
      confirmLabel: t('sync.remove.action'),
      destructive: true,
      onConfirm: () => attempt(() => removePeer(deviceId)),
    });

  return (
    <Card title={name} icon="cellphone-link" testID="peer">
      <Column gap="none" aria-live="polite">
        <Text tone="neutral">{address}</Text>
        <Text>{lastSync ? t('sync.last', { time: format.moment(lastSync.at) }) : t('sync.never')}</Text>
        {lastSync && <Text tone="neutral">{t('sync.tally', { ...lastSync })}</Text>}
      </Column>
      {!!lastSync?.setAside && <Notice message={t('data.review.notice', { count: lastSync.setAside })} />}
      {failure && (
        <Notice tone="red" message={t('sync.failedAt', { time: format.moment(failure.at), reason: t(failure.key) })} />
      )}
      {clock && <Notice icon="clock-alert-outline" message={clockText(words, name, clock.aheadMs, now)} />}
      <ButtonRow>
        <Button
          grow
          kind="filled"
          icon="sync"
          label={t(isSyncing ? 'sync.working' : 'sync.now')}
          disabled={isSyncing}
          onPress={syncNow}
          testID="sync-now"
        />
        <Button grow tone="red" label={t('sync.remove.action')} onPress={askToRemove} />
      </ButtonRow>
    </Card>
  );
}
