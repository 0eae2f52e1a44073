import { Redirect, Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PlanGate } from '@/components/ui/Gate';
import { Screen, goBack } from '@/components/ui/Screen';
import { useAttempt } from '@/components/ui/use-failure';
import { openAppSettings } from '@/lib/device/app-settings';
import { isScanAwaited, useCameraAllowed } from '@/lib/hooks/use-scan';
import { ScanSteps } from './ScanSteps';

function Scanner(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const allowed = useCameraAllowed();
  const [isBroken, setIsBroken] = useState(false);
  if (allowed && !isBroken) return <ScanSteps onBroken={() => setIsBroken(true)} />;
  const why = isBroken ? 'broken' : allowed === false ? 'denied' : 'asking';
  return (
    <Screen title={t('scan.title')}>
      <EmptyState
        icon={why === 'asking' ? 'camera-outline' : 'camera-off-outline'}
        title={t(`scan.${why}.title`)}
        message={t(`scan.${why}.message`)}
      />
      {why === 'denied' && (
        <Button kind="filled" label={t('scan.openSettings')} onPress={() => attempt(openAppSettings)} />
      )}
      <Button label={t('scan.manual')} onPress={goBack} />
    </Screen>
  );
}

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const [isAwaited] = useState(isScanAwaited);
  // After a reload there is no form to hand the picture to.
  if (!isAwaited) return <Redirect href="/guests/new" />;
  return (
    <PlanGate feature="scanning" title={t('scan.title')}>
      {/* iOS would take a drag of the crop's left edge for a swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Scanner />
    </PlanGate>
  );
}
