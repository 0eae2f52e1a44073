import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ManagerGate } from '@/components/ui/Gate';
import { Notice } from '@/components/ui/Notice';
import { hideToast, showToast } from '@/components/ui/overlays';
import { Screen } from '@/components/ui/Screen';
import { useFailureText, usePlansReason } from '@/components/ui/use-failure';
import { PRODUCT_IDS, type ProductId } from '@/lib/domain/plans/entitlement';
import { useIsOnline, useProducts, usePurchasing } from '@/lib/hooks/use-plans';
import { FreeCard, ProductCard } from './PlanCards';

function Plans(): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const online = useIsOnline();
  const products = useProducts(online);
  const { buy, restore } = usePurchasing();
  const { reason } = usePlansReason();
  useEffect(() => () => usePlansReason.setState({ reason: undefined }), []);
  const request = useMutation({
    async mutationFn(product: ProductId | undefined) {
      hideToast();
      const outcome = await (product ? buy(product) : restore());
      showToast({ message: t(`plans.outcome.${outcome}`) });
    },
  });
  // A refusal for being offline is over once the device is back online.
  const failure = request.error && failureText(request.error);
  const problem = online ? failure !== t('plans.offline') && failure : t('plans.offline');
  const footer = (
    <>
      {!!problem && <Notice tone={failure ? 'red' : 'amber'} message={problem} testID="plans-problem" />}
      <Button
        icon="restore"
        label={t('plans.restore')}
        disabled={request.isPending}
        onPress={() => request.mutate(undefined)}
        testID="restore-purchases"
      />
    </>
  );
  return (
    <Screen title={t('plans.title')} footer={footer}>
      {!!reason && <Notice message={reason} testID="plans-reason" />}
      <Notice tone="blue" icon="information-outline" message={t('plans.takesNoMoney')} />
      {online && products.isError && <Notice message={t('plans.noPrices')} onPress={products.refetch} />}
      <FreeCard />
      {PRODUCT_IDS.map((id) => (
        <ProductCard
          key={id}
          id={id}
          price={products.data?.find((product) => product.id === id)?.price}
          busy={request.isPending}
          onBuy={() => request.mutate(id)}
        />
      ))}
    </Screen>
  );
}

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ManagerGate title={t('plans.title')}>
      <Plans />
    </ManagerGate>
  );
}
