import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui/Button';
import { useUsesPins } from '@/lib/hooks/use-staff';
import { signOut } from '@/lib/stores/staff-store';

/** A screen's `actions`: the button that goes back to the PIN screen, where there are PINs. */
export function useSwitchUserActions(): ButtonProps[] {
  const { t } = useTranslation();
  return useUsesPins()
    ? [{ icon: 'account-switch-outline', label: t('staff.switchUser'), testID: 'switch-user', onPress: signOut }]
    : [];
}
