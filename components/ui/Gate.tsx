import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { planNeeded, type Feature } from '@/lib/domain/plans/plans';
import { useHasFeature, useIsManager } from '@/lib/hooks/use-access';
import { EmptyState } from './EmptyState';
import { Screen, type ScreenProps } from './Screen';

interface GateProps extends Pick<ScreenProps, 'title' | 'kind'> {
  /** The screen that stands behind the gate. */
  children: ReactNode;
}

/** Shows its screen to a manager, and says so to anybody else. The actions check for themselves too. */
export function ManagerGate({ children, ...screen }: GateProps): ReactNode {
  const { t } = useTranslation();
  if (useIsManager()) return children;
  return (
    <Screen {...screen}>
      <EmptyState icon="lock-outline" title={t('common.gate.manager')} message={t('common.refused.managerOnly')} />
    </Screen>
  );
}

export function PlanOffer({ feature }: { feature: Feature }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.gate.seePlans'), managerOnly: true, onPress: () => router.push('/plans') };
  return (
    <EmptyState
      icon="star-outline"
      title={t('common.gate.plan')}
      message={t(`common.refused.needs.${planNeeded(feature)}`)}
      action={action}
    />
  );
}

/** Shows its screen on a plan that has the feature, and offers that plan otherwise. */
export function PlanGate({ feature, children, ...screen }: GateProps & { feature: Feature }): ReactNode {
  if (useHasFeature(feature)) return children;
  return (
    <Screen {...screen}>
      <PlanOffer feature={feature} />
    </Screen>
  );
}
