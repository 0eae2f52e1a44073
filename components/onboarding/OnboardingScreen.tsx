import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { RestoreButton } from '@/components/data/RestoreButton';
import { SaveBar } from '@/components/forms/FormFrame';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { LanguageField } from '@/components/settings/LanguageField';
import { JoinButton } from '@/components/sync/JoinButton';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { deviceRegion } from '@/lib/device/locale';
import { useCreateProperty } from '@/lib/hooks/use-property';
import { SPACE } from '@/lib/theme/tokens';
import { PropertyBasicsFields } from './PropertyBasicsFields';

const styles = StyleSheet.create({ welcome: { paddingTop: SPACE.xl, paddingBottom: SPACE.sm } });

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const rules = useRules();
  const createProperty = useCreateProperty();
  const form = useActionForm({
    schema: z.object({ name: rules.text, currency: rules.chosen, timeZone: rules.chosen }),
    defaults: { name: '', ...deviceRegion() },
    async save(basics) {
      await createProperty.run(basics);
      if (router.canDismiss()) router.dismissAll();
    },
  });
  return (
    <Screen kind="bare" title={t('common.appName')} footer={<SaveBar form={form} saveLabel={t('onboarding.start')} />}>
      <Column gap="sm" style={styles.welcome}>
        <Inline>
          <IconTile icon="room-service-outline" tone="brand" />
          <Text variant="brand" tone="brand">
            {t('common.appName')}
          </Text>
        </Inline>
        <Text variant="display" role="heading">
          {t('onboarding.headline')}
        </Text>
        <Text tone="neutral">{t('onboarding.intro')}</Text>
      </Column>
      <Card>
        <PropertyBasicsFields bind={form.bind} />
        <LanguageField />
      </Card>
      <RestoreButton />
      <JoinButton />
    </Screen>
  );
}
