import { Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { hasOpenSheet } from '@/components/ui/overlays';
import { useBackupChores } from '@/lib/hooks/use-daily-backup';
import { usePlanCheck } from '@/lib/hooks/use-plans';
import { useProperty } from '@/lib/hooks/use-property';
import { useReminderSchedule } from '@/lib/hooks/use-reminders';
import { useBackgroundFold } from '@/lib/hooks/use-store';
import { useSyncListener } from '@/lib/hooks/use-sync';
import { useWarmUp } from '@/lib/hooks/use-warm-up';
import { useColors } from '@/lib/theme/paper-theme';

/** Apart from the stack, which would otherwise render again on every route. */
function IdleWork(): null {
  useWarmUp(hasOpenSheet, usePathname() === '/');
  return null;
}

/** Until there is a property, every route shows onboarding. */
export function AppStack(): ReactElement {
  const { page } = useColors();
  const hasProperty = useProperty() !== undefined;
  useBackgroundFold();
  useBackupChores();
  usePlanCheck();
  useReminderSchedule();
  useSyncListener(hasProperty);
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}
        screenLayout={({ children }) => (hasProperty ? children : <OnboardingScreen />)}
      />
      <IdleWork />
    </>
  );
}
