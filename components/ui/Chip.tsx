import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useMayWrap } from './use-may-wrap';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
  testID?: string;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
  chip: { borderWidth: 1, borderRadius: TOUCH_TARGET / 2 },
  wrapping: { paddingHorizontal: SPACE.md, paddingVertical: 9, justifyContent: 'center' },
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.sm, paddingVertical: 3 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  label: { flexShrink: 1 },
});

const PAPER_LABEL = { ...TYPE.label, marginVertical: 9 };

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  /** Left out for a chip that does something, rather than one that is chosen. */
  selected?: boolean;
  onPress(): void;
}

const ChipFace = memo(function ChipFace({ label, icon, count, selected }: Omit<ChipProps, 'onPress'>): ReactElement {
  const { tones, card, border } = useColors();
  const mayWrap = useMayWrap(label);
  const tone = selected ? 'brand' : undefined;
  const surface = selected
    ? { backgroundColor: tones.brand.tint, borderColor: tones.brand.ink }
    : { backgroundColor: card, borderColor: border };
  const drawIcon = icon && (() => <Icon name={icon} tone={tone} size={16} />);
  const text = (
    <Text variant="label" tone={tone} style={styles.label}>
      {label}
      {count !== undefined && <Text variant="caption" tone={tone ?? 'neutral'} figures>{` ${count}`}</Text>}
    </Text>
  );
  return mayWrap ? (
    <Inline gap="xs" style={[styles.chip, styles.wrapping, surface]}>
      {drawIcon?.()}
      {text}
    </Inline>
  ) : (
    <PaperChip
      compact
      mode="outlined"
      accessibilityRole="none"
      importantForAccessibility="no-hide-descendants"
      icon={drawIcon}
      style={[styles.chip, surface]}
      textStyle={PAPER_LABEL}
    >
      {text}
    </PaperChip>
  );
});

/** The tap is taken around Paper's chip, which is lower than a thumb and tells no browser that it is checked. */
export function Chip({ onPress, testID, ...face }: ChipProps): ReactElement {
  const { label, count = '', selected } = face;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={Platform.select({ native: `${label} ${count}`.trim() })}
      name={label}
      onPress={onPress}
      testID={testID}
      style={styles.target}
    >
      <ChipFace {...face} />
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
