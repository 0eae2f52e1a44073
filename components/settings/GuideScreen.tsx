import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('guide.title')}>
      {Object.values(t('guide.topics', { returnObjects: true })).map(({ title, text }) => (
        <Card key={title} title={title}>
          <Text tone="neutral">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
