import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  onPress?(): void;
  testID?: string;
}

const styles = StyleSheet.create({ notice: { borderRadius: RADIUS.control, padding: SPACE.md }, message: { flex: 1 } });

/** A tinted sentence that the desk should not miss. */
export function Notice({
  message,
  tone = 'amber',
  icon = 'alert-circle-outline',
  onPress,
  testID,
}: NoticeProps): ReactElement {
  const { tones } = useColors();
  const notice = (
    <Inline role={onPress ? undefined : 'alert'} style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} />
      <Text tone={tone} testID={testID} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" tone={tone} />}
    </Inline>
  );
  return onPress ? (
    <Touchable name={message} onPress={onPress}>
      {notice}
    </Touchable>
  ) : (
    notice
  );
}
