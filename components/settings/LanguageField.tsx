import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { LANGUAGES, LANGUAGE_NAMES } from '@/lib/i18n/languages';
import { usePreferences } from '@/lib/stores/preferences-store';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageField(): ReactElement {
  const { t } = useTranslation();
  const value = usePreferences((preferences) => preferences.language);
  return (
    <ChoiceField
      label={t('onboarding.language')}
      options={OPTIONS}
      value={value}
      onChange={(language) => usePreferences.setState({ language })}
    />
  );
}
