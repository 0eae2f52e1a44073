import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useAttempt } from '@/components/ui/use-failure';
import { useWords } from '@/lib/hooks/use-property';
import { useSafetyCopies } from '@/lib/hooks/use-restore';
import type { SafetyCopy } from '@/lib/storage/store-types';
import { useRestoreFlow } from './use-restore-flow';

/** The books that restores have replaced, newest first. */
export function SafetyCopies(): ReactElement | null {
  const { t, format } = useWords();
  const attempt = useAttempt();
  const { copies, remove } = useSafetyCopies();
  const { fromSafetyCopy } = useRestoreFlow();
  if (copies.length === 0) return null;

  const askToDelete = ({ id, propertyName, replacedAt }: SafetyCopy): void =>
    confirm({
      title: t('data.copies.deleteTitle'),
      message: t('data.copies.deleteMessage', { name: propertyName, time: format.dateTime(replacedAt) }),
      confirmLabel: t('common.delete'),
      destructive: true,
      onConfirm: () => attempt(() => remove(id)),
    });

  return (
    <RowGroup caption={t('data.copies.caption')}>
      {copies.map((copy) => (
        <Row
          key={copy.id}
          icon="history"
          tone="amber"
          title={copy.propertyName}
          details={t('data.copies.replaced', { time: format.dateTime(copy.replacedAt) })}
          testID="safety-copy"
          trailing={
            <ButtonRow>
              <Button
                label={t('data.copies.goBack')}
                onPress={() => fromSafetyCopy(copy.id)}
                testID="restore-safety-copy"
              />
              <Button
                iconOnly
                icon="trash-can-outline"
                tone="red"
                label={t('common.delete')}
                onPress={() => askToDelete(copy)}
              />
            </ButtonRow>
          }
        />
      ))}
    </RowGroup>
  );
}
