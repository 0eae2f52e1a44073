import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckField } from '@/components/forms/ChoiceField';
import { Caption, Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ManagerGate, PlanOffer } from '@/components/ui/Gate';
import { Notice } from '@/components/ui/Notice';
import { openSheet } from '@/components/ui/overlays';
import { FigureRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { HAS_SOCKETS } from '@/lib/device/sockets';
import { useHasFeature } from '@/lib/hooks/use-access';
import { useOwnAddress, usePairCode, useSetAutomatic } from '@/lib/hooks/use-sync';
import { useStation } from '@/lib/hooks/use-station';
import { useAnswering, usePeers } from '@/lib/stores/sync-store';
import { PairSheet } from './PairSheet';
import { PeerCard } from './PeerCard';

function ThisDevice(): ReactElement {
  const { t } = useTranslation();
  const { cannotListen } = useAnswering();
  return (
    <Card title={t('sync.thisDevice')} icon="cellphone">
      <FigureRow label={t('sync.name')} value={useStation().name} />
      <FigureRow label={t('sync.address')} value={useOwnAddress() ?? t('sync.noWifi')} testID="own-address" />
      <FigureRow label={t('sync.code')} value={usePairCode() ?? ''} tone="brand" testID="pair-code" />
      <Text variant="caption" tone="neutral">
        {t('sync.codeHint')}
      </Text>
      {cannotListen && <Notice tone="red" message={t('sync.cannotListen')} />}
    </Card>
  );
}

function AutomaticSwitch(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { isAutomatic } = usePeers();
  const setAutomatic = useSetAutomatic();
  return (
    <Card>
      <CheckField
        label={t('sync.automatic.label')}
        hint={t('sync.automatic.hint')}
        value={isAutomatic}
        onChange={(isOn) => attempt(() => setAutomatic(isOn))}
      />
    </Card>
  );
}

/** On a lapsed plan the devices stay listed, so that they can be removed. */
function Devices(): ReactElement {
  const { t } = useTranslation();
  const hasPlan = useHasFeature('sync');
  const { peers } = usePeers();
  const add = { label: t('sync.add'), onPress: () => openSheet(<PairSheet title={t('sync.add')} />) };
  return (
    <Screen title={t('sync.title')} add={hasPlan ? { ...add, testID: 'add-device' } : undefined}>
      {hasPlan ? <ThisDevice /> : <PlanOffer feature="sync" />}
      {peers.length > 0 && <Caption>{t('sync.devices')}</Caption>}
      {peers.map((peer) => (
        <PeerCard key={peer.deviceId} peer={peer} />
      ))}
      {hasPlan && peers.length > 0 && <AutomaticSwitch />}
      {hasPlan && peers.length === 0 && (
        <EmptyState icon="sync" title={t('sync.empty.title')} message={t('sync.empty.message')} action={add} />
      )}
    </Screen>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('sync.title');
  return HAS_SOCKETS ? (
    <ManagerGate title={title}>
      <Devices />
    </ManagerGate>
  ) : (
    <Screen title={title}>
      <EmptyState icon="cellphone" title={t('sync.browser.title')} message={t('sync.browser.message')} />
    </Screen>
  );
}
