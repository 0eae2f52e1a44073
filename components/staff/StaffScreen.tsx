import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PlanOffer } from '@/components/ui/Gate';
import { openSheet } from '@/components/ui/overlays';
import { Screen } from '@/components/ui/Screen';
import { useHasFeature, useIsManager } from '@/lib/hooks/use-access';
import { useCurrentProfile, useStaffList } from '@/lib/hooks/use-staff';
import { ProfileRow } from './ProfileRow';
import { ShiftCards } from './ShiftCards';
import { StaffSheet } from './StaffSheet';
import { useSwitchUserActions } from './use-switch-user';

/** It is not behind a gate: the desk opens and closes shifts here, and a lapsed plan keeps what exists. */
export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const staff = useStaffList();
  const me = useCurrentProfile();
  const isManager = useIsManager();
  const hasPlan = useHasFeature('staff');
  const openNew = (): void => openSheet(<StaffSheet isFirst={!me} />);
  return (
    <Screen
      title={t('staff.title')}
      subtitle={me && t('staff.signedInAs', { name: me.name })}
      actions={useSwitchUserActions()}
      add={me && isManager && hasPlan ? { label: t('staff.add'), onPress: openNew } : undefined}
    >
      {!me && hasPlan && (
        <EmptyState
          icon="badge-account-outline"
          title={t('staff.empty.title')}
          message={t('staff.empty.message')}
          action={{ label: t('staff.empty.action'), onPress: openNew }}
        />
      )}
      <ShiftCards canOpen={hasPlan && me !== undefined} />
      {isManager && staff.length > 0 && (
        <RowGroup caption={t('staff.list')}>
          {staff.map((profile) => (
            <ProfileRow
              key={profile.id}
              profile={profile}
              onPress={() => openSheet(<StaffSheet profile={profile} />)}
            />
          ))}
        </RowGroup>
      )}
      {!hasPlan && <PlanOffer feature="staff" />}
    </Screen>
  );
}
