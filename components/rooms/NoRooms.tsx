import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export const openNewRoom = (): void => router.push('/rooms/new');

export function NoRooms(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bed-outline"
      title={t('rooms.empty.title')}
      message={t('rooms.empty.message')}
      action={{ label: t('rooms.add'), managerOnly: true, onPress: openNewRoom }}
    />
  );
}
