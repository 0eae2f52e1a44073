import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import type { Staff } from '@/lib/domain/records/staff';
import { initialsOf } from '@/lib/domain/text/text';

export function ProfileRow({ profile, onPress }: { profile: Staff; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { name, role, active } = profile;
  return (
    <Row
      initials={initialsOf(name)}
      tone={active ? 'brand' : 'neutral'}
      title={name}
      details={t(`staff.roles.${role}`)}
      trailing={active ? undefined : <Pill label={t('staff.inactive')} tone="neutral" />}
      onPress={onPress}
    />
  );
}
