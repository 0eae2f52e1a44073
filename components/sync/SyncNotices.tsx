import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { confirm } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useIsManager } from '@/lib/hooks/use-access';
import { useNow } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { useIsOutOfTouch, useMarkClockTold } from '@/lib/hooks/use-sync-status';
import { usePeers } from '@/lib/stores/sync-store';
import type { Peer } from '@/lib/sync/station';
import { clockText } from './clock-text';

function PeerNotices({ peer }: { peer: Peer }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const now = useNow();
  const isManager = useIsManager();
  const isOutOfTouch = useIsOutOfTouch(peer, now);
  const markClockTold = useMarkClockTold();
  const { name, lastSync, clock } = peer;

  const silence = lastSync
    ? t('sync.outOfTouch.since', { name, time: format.moment(lastSync.at) })
    : t('sync.outOfTouch.never', { name });
  const explainClock = (aheadMs: number): void =>
    confirm({
      title: t('sync.clock.title'),
      message: clockText(words, name, aheadMs, now),
      confirmLabel: t('sync.clock.dismiss'),
      onConfirm: () => markClockTold(peer),
    });

  return (
    <>
      {isOutOfTouch && (
        <Notice
          icon="sync-off"
          message={silence}
          onPress={isManager ? () => router.push('/sync') : undefined}
          testID="out-of-touch"
        />
      )}
      {clock && !clock.isTold && (
        <Notice
          icon="clock-alert-outline"
          message={t('sync.clock.notice', { name })}
          onPress={() => explainClock(clock.aheadMs)}
          testID="clocks-differ"
        />
      )}
    </>
  );
}

/** Nothing while the paired devices are in step. */
export function SyncNotices(): ReactElement[] {
  const { peers } = usePeers();
  return peers.map((peer) => <PeerNotices key={peer.deviceId} peer={peer} />);
}
