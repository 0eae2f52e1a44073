import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataSettingsRows } from '@/components/data/DataSettingsRows';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Card, RowGroup } from '@/components/ui/Card';
import { Row, type RowProps } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { usePreferences } from '@/lib/stores/preferences-store';
import { LanguageField } from './LanguageField';

const LINKS = {
  guests: { href: '/guests', icon: 'account-multiple-outline', tone: 'brand' },
  rooms: { href: '/rooms', icon: 'bed-outline', tone: 'brand', managerOnly: true },
  expenses: { href: '/expenses', icon: 'cart-outline', tone: 'brand' },
  bikes: { href: '/bikes', icon: 'motorbike', tone: 'brand' },
  staff: { href: '/staff', icon: 'badge-account-outline', tone: 'brand' },
  business: { href: '/business', icon: 'storefront-outline', tone: 'blue', managerOnly: true },
  tax: { href: '/tax', icon: 'percent-outline', tone: 'blue', managerOnly: true },
  channels: { href: '/channels', icon: 'source-branch', tone: 'blue', managerOnly: true },
  declaration: { href: '/declaration', icon: 'clipboard-text-outline', tone: 'blue', managerOnly: true },
  reminders: { href: '/reminders', icon: 'bell-outline' },
  sync: { href: '/sync', icon: 'sync', managerOnly: true },
  guide: { href: '/guide', icon: 'book-open-outline', tone: 'amber' },
  plans: { href: '/plans', icon: 'star-outline', tone: 'amber', managerOnly: true },
} satisfies Record<string, Pick<RowProps, 'icon' | 'tone' | 'managerOnly'> & { href: string }>;

const THEMES = ['system', 'light', 'dark'] as const;

function LinkGroup({ caption, names }: { caption?: string; names: (keyof typeof LINKS)[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup caption={caption}>
      {names.map((name) => {
        const { href, ...look } = LINKS[name];
        return (
          <Row
            key={name}
            {...look}
            title={t(`settings.rows.${name}.title`)}
            details={t(`settings.rows.${name}.details`)}
            onPress={() => router.push(href)}
          />
        );
      })}
    </RowGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = usePreferences((preferences) => preferences.theme);
  return (
    <Screen kind="tab" title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <LinkGroup caption={t('settings.groups.manage')} names={['guests', 'rooms', 'expenses', 'bikes', 'staff']} />
      <LinkGroup caption={t('settings.groups.property')} names={['business', 'tax', 'channels', 'declaration']} />
      <DataSettingsRows />
      <LinkGroup caption={t('settings.groups.device')} names={['reminders', 'sync']} />
      <Card>
        <LanguageField />
        <ChoiceField
          label={t('settings.theme.title')}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={theme}
          onChange={(chosen) => usePreferences.setState({ theme: chosen })}
        />
      </Card>
      <LinkGroup caption={t('settings.groups.about')} names={['guide', 'plans']} />
    </Screen>
  );
}
