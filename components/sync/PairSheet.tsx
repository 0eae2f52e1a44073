import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/forms/FormFrame';
import { NumberField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Button } from '@/components/ui/Button';
import { closeSheet, showToast, useOverlays } from '@/components/ui/overlays';
import { CardRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { readAddress } from '@/lib/domain/sync/addresses';
import { useDeviceSearch, useSyncWith } from '@/lib/hooks/use-sync';
import { usePeers } from '@/lib/stores/sync-store';
import type { Target } from '@/lib/sync/call';
import type { FoundDevice } from '@/lib/sync/station';

export function PairSheet({ title, note }: { title: string; note?: string }): ReactElement {
  const { t } = useTranslation();
  const rules = useRules();
  const attempt = useAttempt();
  const search = useDeviceSearch();
  const { isSyncing, syncWith } = useSyncWith();
  const { peers } = usePeers();

  async function connect(target: Target): Promise<void> {
    const { sheet } = useOverlays.getState();
    search.stop();
    const tally = await syncWith(target);
    // A first sync is slow, and by now the desk may have another sheet open.
    if (useOverlays.getState().sheet === sheet) closeSheet();
    showToast({ message: t('sync.tally', { ...tally }) });
  }

  const form = useActionForm({
    schema: z.object({
      address: z
        .string()
        .transform(readAddress)
        .pipe(z.string(t('sync.pair.badAddress'))),
      code: rules.text,
    }),
    defaults: { address: '', code: '' },
    save: connect,
  });

  // A paired device whose address has changed needs no new code.
  const choose = ({ deviceId, address }: FoundDevice): void =>
    peers.some((peer) => peer.deviceId === deviceId && peer.address !== address)
      ? form.attempt(() => connect({ deviceId, address }))
      : form.fill({ address });

  const isSearching = search.state === 'searching';
  return (
    <FormSheet
      icon="sync"
      title={title}
      subtitle={t('sync.pair.hint')}
      form={form}
      sentence={note}
      saveLabel={t(isSyncing ? 'sync.working' : 'sync.pair.save')}
    >
      <Button
        icon={isSearching ? 'stop' : 'magnify'}
        label={t(isSearching ? 'sync.search.stop' : 'sync.search.start')}
        onPress={isSearching ? search.stop : () => attempt(search.start)}
      />
      {search.found.map((device) => (
        <CardRow
          key={device.address}
          icon="cellphone"
          tone="brand"
          title={device.name}
          details={device.address}
          onPress={() => choose(device)}
        />
      ))}
      {search.state === 'ended' && search.found.length === 0 && <Text tone="neutral">{t('sync.search.none')}</Text>}
      {search.state === 'offWifi' && <Text tone="red">{t('sync.noWifi')}</Text>}
      <NumberField label={t('sync.pair.address')} {...form.bind('address')} />
      <TextField label={t('sync.pair.code')} autoCapitalize="characters" {...form.bind('code')} />
    </FormSheet>
  );
}
