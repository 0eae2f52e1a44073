import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AccountRow } from '@/components/folio/AccountRow';
import { DateField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormFrame';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { closeSheet, openSheet } from '@/components/ui/overlays';
import { CardRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { openAppSettings } from '@/lib/device/app-settings';
import {
  allowNotifications,
  useDelivery,
  useReminderTime,
  useSetReminderTime,
  useTodaysReminder,
} from '@/lib/hooks/use-reminders';

function TimeSheet(): ReactElement {
  const { t } = useTranslation();
  const setTime = useSetReminderTime();
  const form = useActionForm({
    schema: z.object({ time: useRules().time }),
    defaults: { time: useReminderTime() },
    async save({ time }) {
      setTime(time);
      closeSheet();
    },
  });
  return (
    <FormSheet title={t('reminders.title')} icon="bell-outline" form={form}>
      <DateField mode="time" label={t('reminders.time')} hint={t('reminders.timeHint')} {...form.bind('time')} />
    </FormSheet>
  );
}

function DeliveryNotice(): ReactElement | null {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const delivery = useDelivery();
  if (!delivery) return null;
  const isAsItShouldBe = delivery === 'granted' || delivery === 'unsupported';
  return (
    <>
      <Notice
        tone={isAsItShouldBe ? 'blue' : 'amber'}
        icon={delivery === 'granted' ? 'bell-check-outline' : 'bell-off-outline'}
        message={t(`reminders.delivery.${delivery}`)}
      />
      {delivery === 'askable' && (
        <Button kind="filled" label={t('reminders.allow')} onPress={() => attempt(allowNotifications)} />
      )}
      {delivery === 'blocked' && <Button label={t('scan.openSettings')} onPress={() => attempt(openAppSettings)} />}
    </>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const time = useReminderTime();
  const today = useTodaysReminder();
  return (
    <Screen title={t('reminders.title')}>
      <CardRow
        icon="clock-outline"
        tone="brand"
        title={t('reminders.timeIs', { time })}
        details={t('reminders.timeHint')}
        managerOnly
        onPress={() => openSheet(<TimeSheet />)}
        testID="reminder-time"
      />
      <DeliveryNotice />
      <Caption>{t('reminders.today')}</Caption>
      {today?.stays.map(({ id }) => <AccountRow key={id} folioId={id} />) ?? (
        <Text tone="neutral">{t('reminders.nobody')}</Text>
      )}
    </Screen>
  );
}
