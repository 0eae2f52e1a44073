import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS } from '@/lib/theme/tokens';
import { Text } from './Text';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  tone?: Tone;
  color?: string;
  size?: number;
}

export const Icon = memo(function Icon({ name, tone = 'neutral', color, size = 18 }: IconProps): ReactElement {
  const { tones } = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? tones[tone].ink} />;
});

export interface Emblem {
  icon?: IconName;
  /** Shown in a circle, in place of an icon. */
  initials?: string;
  tone?: Tone;
}

/** The small tinted square that marks a row, a sheet or an empty state. */
export const IconTile = memo(function IconTile({
  icon,
  initials,
  tone = 'neutral',
  size = 36,
}: Emblem & { size?: number }): ReactElement {
  const { tones } = useColors();
  const shape = { width: size, height: size, borderRadius: icon ? RADIUS.tile : RADIUS.pill };
  return (
    <View
      aria-hidden
      style={[shape, { backgroundColor: tones[tone].tint, alignItems: 'center', justifyContent: 'center' }]}
    >
      {icon ? (
        <Icon name={icon} tone={tone} size={size / 2} />
      ) : (
        <Text variant={size > 40 ? 'title' : 'label'} tone={tone} maxFontSizeMultiplier={1.2}>
          {initials}
        </Text>
      )}
    </View>
  );
});
