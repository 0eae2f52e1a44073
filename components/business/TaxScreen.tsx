import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CheckField } from '@/components/forms/ChoiceField';
import { FieldPair } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormFrame';
import { NumberField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ManagerGate, PlanOffer } from '@/components/ui/Gate';
import { showToast } from '@/components/ui/overlays';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import { useHasFeature } from '@/lib/hooks/use-access';
import { useInvoiceSettings, useSaveInvoiceSettings, useTurnTaxOff } from '@/lib/hooks/use-business';
import { useWords } from '@/lib/hooks/use-property';

const PREFIX_LIMIT = 20;
const HIGHEST_NUMBER = 999_999_999;

function TaxForm({ title }: { title: string }): ReactElement {
  const { t, format } = useWords();
  const rules = useRules();
  const settings = useInvoiceSettings();
  const saveSettings = useSaveInvoiceSettings();
  const form = useActionForm({
    schema: z.object({
      defaultRate: rules.percent,
      label: rules.optionalText,
      pricesIncludeTax: z.boolean(),
      invoicePrefix: rules.optionalText.pipe(z.string().max(PREFIX_LIMIT, t('input.tooLong', { max: PREFIX_LIMIT }))),
      nextInvoiceNo: rules.wholeNumber(1, Math.max(HIGHEST_NUMBER, settings.nextInvoiceNo)),
    }),
    defaults: {
      ...settings,
      defaultRate: format.decimal(settings.defaultRate),
      nextInvoiceNo: String(settings.nextInvoiceNo),
    },
    async save(fields) {
      await saveSettings.run(fields);
      goBack();
      showToast({ message: t('common.saved') });
    },
  });
  const { result: number } = saveSettings.preview(form.read);
  return (
    <FormScreen title={title} form={form} sentence={number && t('business.numbers.sentence', { number })}>
      <Card title={t('folio.tax')} icon="percent-outline">
        <NumberField label={t('business.tax.rate')} hint={t('business.tax.rateHint')} {...form.bind('defaultRate')} />
        <TextField label={t('business.tax.label')} hint={t('business.tax.labelHint')} {...form.bind('label')} />
        <CheckField
          label={t('business.tax.included')}
          hint={t('business.tax.includedHint')}
          {...form.bind('pricesIncludeTax')}
        />
      </Card>
      <Card title={t('business.numbers.title')} icon="file-document-outline">
        <FieldPair>
          <TextField label={t('business.numbers.prefix')} autoCapitalize="characters" {...form.bind('invoicePrefix')} />
          <NumberField label={t('business.numbers.next')} inputMode="numeric" {...form.bind('nextInvoiceNo')} />
        </FieldPair>
      </Card>
    </FormScreen>
  );
}

function WithoutPlan({ title }: { title: string }): ReactElement {
  const { t, format } = useWords();
  const { defaultRate } = useInvoiceSettings();
  const turnOff = useTurnTaxOff();
  const attempt = useAttempt();
  const onPress = (): void =>
    attempt(() => turnOff.run(undefined).then(() => showToast({ message: t('business.tax.turnedOff') })));
  return (
    <Screen title={title}>
      {defaultRate > 0 && (
        <Card title={t('folio.tax')} icon="percent-outline">
          <Text>{t('business.tax.stillOn', { rate: format.decimal(defaultRate) })}</Text>
          <Button label={t('business.tax.turnOff')} onPress={onPress} />
        </Card>
      )}
      <PlanOffer feature="taxSettings" />
    </Screen>
  );
}

export function TaxScreen(): ReactElement {
  const title = useTranslation().t('settings.rows.tax.title');
  const Content = useHasFeature('taxSettings') ? TaxForm : WithoutPlan;
  return (
    <ManagerGate title={title}>
      <Content title={title} />
    </ManagerGate>
  );
}
