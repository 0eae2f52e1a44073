import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseSheet } from '@/components/expenses/ExpenseSheet';
import { ChargeSheet } from '@/components/folio/ChargeSheet';
import { PaymentSheet } from '@/components/folio/PaymentSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { ManagerGate } from '@/components/ui/Gate';
import { openSheet } from '@/components/ui/overlays';
import { ListScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { joinDetails } from '@/lib/documents/wording';
import { useWords } from '@/lib/hooks/use-property';
import { useReview, useSetAside, type SetAside } from '@/lib/hooks/use-review';
import { RebookSheet } from './RebookSheet';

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

/** Opens the record's own form, filled in with what could be read. */
function wayToEnter({
  id,
  folioId,
  payment,
  charge,
  guest,
  room,
  booking,
  expense,
}: SetAside): (() => void) | undefined {
  if (folioId && payment) return () => openSheet(<PaymentSheet folioId={folioId} lost={payment} />);
  if (folioId && charge) return () => openSheet(<ChargeSheet folioId={folioId} lost={charge} />);
  if (booking) return () => openSheet(<RebookSheet lost={booking} />);
  if (expense) return () => openSheet(<ExpenseSheet lost={expense} />);
  if (room) return () => router.push({ pathname: '/rooms/new', params: { lost: id } });
  return guest && (() => router.push({ pathname: '/guests/new', params: { lost: id } }));
}

function SetAsideCard(record: SetAside): ReactElement {
  const { id, table, reason, rawJson, foundAt, stayId, name, roomName, amount, at, isBack } = record;
  const { t, format } = useWords();
  const enterAgain = wayToEnter(record);
  const readable = joinDetails(
    name,
    roomName && t('data.review.room', { name: roomName }),
    amount !== undefined && format.money(amount),
    at && format.dateTime(at),
  );
  return (
    <Card title={t(`data.tables.${table}`)} icon="file-alert-outline" testID="set-aside">
      {readable !== '' && <Text variant="strong">{readable}</Text>}
      <Text>{t(isBack ? 'data.review.isBack' : `data.review.reasons.${reason}`)}</Text>
      {readable === '' && rawJson !== '' && (
        <Text variant="caption" selectable>
          {rawJson.slice(0, EXCERPT_LENGTH)}
        </Text>
      )}
      <Text variant="caption" tone="neutral">
        {t('data.review.found', { time: format.dateTime(foundAt) })}
      </Text>
      {enterAgain && (
        <Button kind="filled" label={t('data.review.enterAgain')} testID="enter-again" onPress={enterAgain} />
      )}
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
