import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { openSheet } from '@/components/ui/overlays';
import { HAS_SOCKETS } from '@/lib/device/sockets';
import { PairSheet } from './PairSheet';

export function JoinButton(): ReactElement | null {
  const { t } = useTranslation();
  if (!HAS_SOCKETS) return null;
  const label = t('sync.join');
  return (
    <Button
      icon="sync"
      label={label}
      onPress={() => openSheet(<PairSheet title={label} note={t('sync.joinHint')} />)}
    />
  );
}
