import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataSettingsRows } from '@/components/data/DataSettingsRows';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <RowGroup caption={t('settings.manage')}>
        <Row
          icon="account-multiple-outline"
          tone="brand"
          title={t('guests.title')}
          details={t('guests.subtitle')}
          onPress={() => router.push('/guests')}
        />
        <Row
          icon="bed-outline"
          tone="brand"
          title={t('rooms.title')}
          details={t('rooms.subtitle')}
          onPress={() => router.push('/rooms')}
        />
      </RowGroup>
      <DataSettingsRows />
    </Screen>
  );
}
