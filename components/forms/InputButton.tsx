import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE } from '@/lib/theme/tokens';

interface InputButtonProps {
  label: string;
  text: string;
  icon: IconName;
  onPress(): void;
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, minWidth: 0, fontSize: 16 },
});

/** Looks like an input, and opens something to choose from. */
export function InputButton({ label, text, icon, onPress }: InputButtonProps): ReactElement {
  const { page, outline } = useColors();
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.box, { backgroundColor: page, borderColor: outline }]}
    >
      <Text style={styles.text}>{text}</Text>
      <Icon name={icon} />
    </Touchable>
  );
}
