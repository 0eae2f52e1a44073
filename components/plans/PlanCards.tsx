import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { graceEnd, type Holding, type ProductId } from '@/lib/domain/plans/entitlement';
import { FREE_ROOMS, featuresAddedBy } from '@/lib/domain/plans/plans';
import { useHolding, useLiveTier } from '@/lib/hooks/use-plans';
import { useWords } from '@/lib/hooks/use-property';

const ICONS: Record<ProductId, IconName> = { pro: 'star-outline', business: 'domain', removeAds: 'eye-off-outline' };

function Benefits({ lines }: { lines: string[] }): ReactElement {
  return (
    <Column gap="xs">
      {lines.map((line) => (
        <Inline key={line}>
          <Icon name="check" tone="brand" size={16} />
          <Column grow>
            <Text>{line}</Text>
          </Column>
        </Inline>
      ))}
    </Column>
  );
}

export function FreeCard(): ReactElement {
  const { t } = useTranslation();
  const current = useLiveTier() === 'free' && <Pill tone="green" label={t('plans.state.current')} />;
  return (
    <Card title={t('plans.name.free')} icon="home-outline" action={current} testID="plan-free">
      <Benefits lines={[t('plans.free.rooms', { rooms: FREE_ROOMS }), t('plans.free.desk'), t('plans.free.backup')]} />
    </Card>
  );
}

function Term({ state, expiresAt }: Holding): ReactElement | null {
  const { t, format } = useWords();
  if (!expiresAt) return null;
  const date = format.date(expiresAt);
  if (state === 'active') return <Text tone="neutral">{t('plans.term.active', { date })}</Text>;
  if (state === 'lapsed') return <Notice message={t('plans.term.lapsed', { date })} />;
  return <Notice message={t('plans.term.grace', { date, until: format.date(graceEnd(expiresAt)) })} />;
}

interface ProductCardProps {
  id: ProductId;
  /** Undefined until the store has told it. */
  price: string | undefined;
  busy: boolean;
  onBuy(): void;
}

export function ProductCard({ id, price, busy, onBuy }: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const holding = useHolding(id);
  const { state } = holding;
  const features = id === 'removeAds' ? (['noAds'] as const) : featuresAddedBy(id);
  const lines = features.map((feature) => t(`plans.feature.${feature}`));
  const isCovered = state === 'active' || state === 'included';
  const pill = isCovered && <Pill tone={state === 'active' ? 'green' : 'neutral'} label={t(`plans.state.${state}`)} />;
  return (
    <Card title={t(`plans.name.${id}`)} icon={ICONS[id]} action={pill} testID={`plan-${id}`}>
      {price !== undefined && (
        <Text variant="title" figures>
          {t('plans.perYear', { price })}
        </Text>
      )}
      <Benefits lines={id === 'business' ? [t('plans.everythingInPro'), ...lines] : lines} />
      <Term {...holding} />
      {!isCovered && (
        <Button kind="filled" label={t(`plans.buy.${id}`)} disabled={busy} onPress={onBuy} testID={`buy-${id}`} />
      )}
    </Card>
  );
}
