import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckField } from '@/components/forms/ChoiceField';
import { DayRangeFields, useDayRange } from '@/components/reports/DayRangeFields';
import { Card } from '@/components/ui/Card';
import { ManagerGate, PlanGate } from '@/components/ui/Gate';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { DECLARATION_FIELDS } from '@/lib/domain/declarations/declarations';
import { useSetFieldRequired } from '@/lib/hooks/use-declarations';
import { useRequiredGuestFields } from '@/lib/hooks/use-guests';
import { DeclarationExport } from './DeclarationExport';

export function DeclarationScreen(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const dates = useDayRange();
  const requiredFields = useRequiredGuestFields();
  const setFieldRequired = useSetFieldRequired();
  const title = t('declarations.title');
  return (
    <ManagerGate title={title}>
      <PlanGate feature="declarations" title={title}>
        <Screen title={title}>
          <Card title={t('declarations.required')} icon="card-account-details-outline">
            <Text tone="neutral">{t('declarations.requiredHint')}</Text>
            <Column gap="none">
              {DECLARATION_FIELDS.map((field) => (
                <CheckField
                  key={field}
                  label={t(`guests.field.${field}`)}
                  value={requiredFields.includes(field)}
                  onChange={(required) => attempt(() => setFieldRequired.run({ field, required }))}
                />
              ))}
            </Column>
          </Card>
          <Card title={t('declarations.export')} icon="file-delimited-outline">
            <DayRangeFields {...dates} />
            {dates.range && <DeclarationExport range={dates.range} />}
          </Card>
        </Screen>
      </PlanGate>
    </ManagerGate>
  );
}
