import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.md,
    paddingVertical: 9,
    justifyContent: 'center',
  },
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.sm, paddingVertical: 3 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  label: { flexShrink: 1 },
});

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  /** Left out for a chip that does something, rather than one that is chosen. */
  selected?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, count, selected, onPress }: ChipProps): ReactElement {
  const { tones, card, border } = useColors();
  const tone = selected ? 'brand' : undefined;
  const surface = selected
    ? { backgroundColor: tones.brand.tint, borderColor: tones.brand.ink }
    : { backgroundColor: card, borderColor: border };
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <Inline gap="xs" style={[styles.chip, surface]}>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" tone={tone ?? 'neutral'} figures>
            {count}
          </Text>
        )}
      </Inline>
    </Touchable>
  );
}

interface ChipsProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** A choice of one. */
export function Chips<Value extends string>({ label, options, value, onChange }: ChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: own, ...option }) => (
        <Chip key={own} {...option} selected={own === value} onPress={() => onChange(own)} />
      ))}
    </View>
  );
}

/** A status in a word. */
export const Pill = memo(function Pill({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactElement {
  const { tones } = useColors();
  return (
    <Inline gap="xs" style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
});
