import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { ManagerGate } from '@/components/ui/Gate';
import { ListScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { useWords } from '@/lib/hooks/use-property';
import { useReview, useSetAside, type SetAside } from '@/lib/hooks/use-review';

const EXCERPT_LENGTH = 600;

function ReviewButtons({ ids, children }: { ids: string[]; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { share, remove } = useReview();
  const askToDelete = (): void =>
    confirm({
      title: t('data.review.deleteTitle', { count: ids.length }),
      message: t('data.review.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
      onConfirm: () => attempt(() => remove(ids)),
    });
  const isMany = ids.length > 1;
  return (
    <ButtonRow>
      {children}
      <Button
        grow
        label={t(isMany ? 'data.review.exportAll' : 'data.review.export')}
        onPress={() => attempt(() => share(ids))}
      />
      <Button grow tone="red" label={t(isMany ? 'data.review.deleteAll' : 'common.delete')} onPress={askToDelete} />
    </ButtonRow>
  );
}

function SetAsideCard({ id, table, reason, detail, rawJson, foundAt, stayId }: SetAside): ReactElement {
  const { t, format } = useWords();
  return (
    <Card title={t(`data.tables.${table}`)} icon="file-alert-outline" testID="set-aside">
      <Text>{`${t(`data.review.reasons.${reason}`)}${detail && ` (${detail})`}`}</Text>
      {rawJson !== '' && (
        <Text variant="caption" selectable>
          {rawJson.slice(0, EXCERPT_LENGTH)}
        </Text>
      )}
      <Text variant="caption" tone="neutral">
        {t('data.review.found', { time: format.dateTime(foundAt) })}
      </Text>
      <ReviewButtons ids={[id]}>
        {stayId !== undefined && (
          <Button
            grow
            label={t('data.review.openStay')}
            onPress={() => router.push(`/stays/${encodeURIComponent(stayId)}`)}
          />
        )}
      </ReviewButtons>
    </Card>
  );
}

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const records = useSetAside();
  const count = records.length;
  const header = { title: t('data.review.title'), subtitle: count > 0 ? t('data.review.count', { count }) : undefined };
  return (
    <ManagerGate title={header.title}>
      <ListScreen
        {...header}
        items={records}
        renderItem={(record) => <SetAsideCard {...record} />}
        empty={
          <EmptyState icon="file-check-outline" title={t('data.review.none')} message={t('data.review.noneMessage')} />
        }
      >
        {count > 0 && <Text tone="neutral">{t('data.review.advice')}</Text>}
        {count > 1 && <ReviewButtons ids={records.map(({ id }) => id)} />}
      </ListScreen>
    </ManagerGate>
  );
}
