import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Bar, Trend } from '@/lib/domain/reports/revenue';
import { useWords } from '@/lib/hooks/use-property';
import { useColors } from '@/lib/theme/paper-theme';

const HEIGHT = 120;
/** A bar's share of its slot. Each slot is one unit wide, and the drawing is stretched to the card. */
const BAR_WIDTH = 0.7;

export function RevenueChart({ unit, bars }: Trend): ReactElement {
  const { t, format } = useWords();
  const { bar, outline, tones } = useColors();
  const nameOf = ({ first }: Bar): string => format.day(first, unit === 'month' ? 'LLL yyyy' : undefined);
  const highest = bars.reduce((best, each) => (each.total > best.total ? each : best));
  const top = Math.max(0, highest.total);
  const scale = (HEIGHT - 1) / (top - Math.min(0, ...bars.map(({ total }) => total)) || 1);
  const zero = top * scale;
  const outlineOf = (sign: 1 | -1): string =>
    bars
      .map(({ total }, slot) =>
        total * sign > 0 ? `M${slot + (1 - BAR_WIDTH) / 2} ${zero}v${-total * scale}h${BAR_WIDTH}V${zero}z` : '',
      )
      .join('');
  const summary =
    top > 0
      ? t(`reports.chart.${unit}`, { amount: format.money(top), when: nameOf(highest) })
      : t('reports.chart.refunds');
  const ends = bars.filter((_, slot) => slot === 0 || slot === bars.length - 1);

  return (
    <Column gap="xs" testID="revenue-chart">
      <Text variant="caption" tone="neutral">
        {summary}
      </Text>
      <View aria-hidden>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${bars.length} ${HEIGHT}`} preserveAspectRatio="none">
          <Path d={`M0 ${zero}h${bars.length}v1H0z`} fill={outline} />
          <Path d={outlineOf(1)} fill={bar} />
          <Path d={outlineOf(-1)} fill={tones.red.ink} />
        </Svg>
      </View>
      <Inline spread>
        {ends.map((end) => (
          <Text key={end.first} variant="caption" tone="neutral">
            {nameOf(end)}
          </Text>
        ))}
      </Inline>
    </Column>
  );
}
