import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE, TAB_BAR_CLEARANCE, WIDTH } from '@/lib/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { hideToast, type Toast } from './overlays';
import { Text } from './Text';
import { useToastFloor } from './toast-floor';

const BRIEF_MS = 3_000;
const FAILURE_MS = 10_000;

const styles = StyleSheet.create({
  place: { alignSelf: 'center', maxWidth: WIDTH.dialog + 2 * SPACE.lg },
  bar: { marginHorizontal: SPACE.lg, marginVertical: 0, borderWidth: 1 },
  content: { marginHorizontal: 0, marginVertical: 0, paddingLeft: 14 },
  message: { flexGrow: 1, flexBasis: 170, flexShrink: 1, paddingVertical: SPACE.md, paddingHorizontal: SPACE.sm },
  actions: { marginLeft: 'auto' },
});

export const ToastBar = memo(function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const { tones, card } = useColors();
  const { bottom } = useSafeAreaInsets();
  const floor = Math.max(bottom + TAB_BAR_CLEARANCE, useToastFloor() + SPACE.sm);
  const { message, failed, actions, durationMs } = toast;

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Snackbar
      visible
      duration={durationMs ?? (failed ? FAILURE_MS : BRIEF_MS)}
      onDismiss={hideToast}
      wrapperStyle={[styles.place, { paddingBottom: floor }]}
      style={[
        styles.bar,
        { backgroundColor: card, borderRadius: RADIUS.card, borderColor: tones[failed ? 'red' : 'brand'].ink },
      ]}
      contentStyle={styles.content}
      testID="toast"
    >
      <Inline gap="none" wrap>
        <Icon name={failed ? 'alert-circle' : 'check-circle'} tone={failed ? 'red' : 'green'} />
        <Text role="status" style={styles.message}>
          {message}
        </Text>
        <Inline gap="none" style={styles.actions}>
          {actions?.map(({ label, onPress }) => (
            <Button
              key={label}
              kind="plain"
              label={label}
              onPress={() => {
                hideToast();
                onPress();
              }}
            />
          ))}
          <Button kind="plain" tone="neutral" icon="close" iconOnly label={t('common.close')} onPress={hideToast} />
        </Inline>
      </Inline>
    </Snackbar>
  );
});
