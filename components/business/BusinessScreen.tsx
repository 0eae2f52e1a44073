import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormFrame';
import { TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { PropertyBasicsFields } from '@/components/onboarding/PropertyBasicsFields';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ManagerGate } from '@/components/ui/Gate';
import { showToast } from '@/components/ui/overlays';
import { goBack } from '@/components/ui/Screen';
import { useAttempt } from '@/components/ui/use-failure';
import type { Property } from '@/lib/domain/records/property';
import { chooseLogo, useCurrencyLocked, useLogo, useSaveBusiness } from '@/lib/hooks/use-business';
import { useProperty } from '@/lib/hooks/use-property';
import { Logo } from './Logo';

function BusinessForm({ title, property }: { title: string; property: Property }): ReactElement {
  const { t } = useTranslation();
  const rules = useRules();
  const attempt = useAttempt();
  const saveBusiness = useSaveBusiness();
  const currencyLocked = useCurrencyLocked();
  const { name, currency, timeZone, address, taxId } = property;
  const form = useActionForm({
    schema: z.object({
      name: rules.text,
      currency: rules.chosen,
      timeZone: rules.chosen,
      address: rules.optionalNote.transform((typed) => typed ?? ''),
      taxId: rules.optionalText,
      logoUri: z.string().transform((kept) => kept || undefined),
      newLogo: z.string(),
    }),
    defaults: { name, currency, timeZone, address, taxId, logoUri: property.logoUri ?? '', newLogo: '' },
    async save({ newLogo, ...details }) {
      await saveBusiness(details, newLogo);
      goBack();
      showToast({ message: t('common.saved') });
    },
  });
  const { values } = form;
  const savedLogo = useLogo(values.logoUri);
  const logo = values.newLogo || savedLogo;
  const pickLogo = async (): Promise<void> => {
    const newLogo = await chooseLogo();
    if (newLogo) form.fill({ newLogo });
  };
  const change = currencyLocked ? 'business.currencyRename' : 'business.currencyChange';
  const sentence = values.currency === currency ? undefined : t(change, { currency: values.currency });
  return (
    <FormScreen title={title} form={form} sentence={sentence}>
      <Card>
        <PropertyBasicsFields bind={form.bind} locked={currencyLocked ? property : undefined} />
      </Card>
      <Card title={t('business.onDocuments')} icon="file-document-outline">
        <TextField label={t('business.address')} multiline {...form.bind('address')} />
        <TextField label={t('business.taxId')} autoCapitalize="characters" {...form.bind('taxId')} />
        <Field label={t('business.logo.label')}>
          {logo && <Logo uri={logo} />}
          <ButtonRow>
            <Button grow icon="image-outline" label={t('business.logo.choose')} onPress={() => attempt(pickLogo)} />
            {logo && (
              <Button grow label={t('business.logo.remove')} onPress={() => form.fill({ logoUri: '', newLogo: '' })} />
            )}
          </ButtonRow>
        </Field>
      </Card>
    </FormScreen>
  );
}

export function BusinessScreen(): ReactElement {
  const title = useTranslation().t('settings.rows.business.title');
  const property = useProperty();
  return <ManagerGate title={title}>{property && <BusinessForm title={title} property={property} />}</ManagerGate>;
}
