import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { FigureRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { RestorePlan } from '@/lib/actions/backup-restore';
import { createFormat } from '@/lib/documents/format';
import { useLocale, useWords } from '@/lib/hooks/use-property';

interface RestoreDialogProps {
  plan: RestorePlan;
  onConfirm(): void;
  /** The dialog has left the screen, confirmed or not. */
  onGone(): void;
}

export function RestoreDialog({ plan, onConfirm, onGone }: RestoreDialogProps): ReactElement {
  useEffect(() => onGone, [onGone]);
  const { backup, property, replacesBooks, counts, paymentsLost, dropsPins } = plan;
  const { t } = useWords();
  const locale = useLocale();
  // On the backup's own clock, since a fresh install has no time zone yet.
  const madeAt = backup.createdAt && createFormat(property, locale).dateTime(backup.createdAt);
  const tone = replacesBooks ? 'red' : 'brand';
  return (
    <Dialog
      title={t('data.restore.title', { name: property.name })}
      actions={
        <Button kind="filled" tone={tone} label={t('data.restore.confirm')} onPress={onConfirm} testID="confirm" />
      }
    >
      {!!madeAt && <Text tone="neutral">{t('data.restore.madeAt', { time: madeAt })}</Text>}
      {backup.isChanged && <Notice tone="red" message={t('data.restore.changed')} />}
      {paymentsLost > 0 && <Notice tone="red" message={t('data.restore.paymentsLost', { count: paymentsLost })} />}
      {backup.damagedRows > 0 && <Notice message={t('data.restore.damaged', { count: backup.damagedRows })} />}
      {backup.picturesMissing > 0 && (
        <Notice message={t('data.restore.picturesMissing', { count: backup.picturesMissing })} />
      )}
      {dropsPins && <Notice message={t('data.restore.dropsPins')} />}
      <Column gap="xs">
        {counts.map(({ table, now, then }) => (
          <FigureRow
            key={table}
            label={t(`data.tables.${table}`)}
            value={replacesBooks ? t('data.restore.change', { now, then }) : String(then)}
          />
        ))}
      </Column>
      {replacesBooks && <Text tone="neutral">{t('data.restore.replaces')}</Text>}
    </Dialog>
  );
}
