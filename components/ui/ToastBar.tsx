import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/lib/theme/paper-theme';
import { SPACE, TAB_BAR_CLEARANCE, WIDTH } from '@/lib/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { hideToast, type Toast } from './overlays';
import { Text } from './Text';

const BRIEF_MS = 3_000;
const FAILURE_MS = 10_000;

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'box-none' },
  card: { width: '100%', maxWidth: WIDTH.dialog, paddingLeft: 14, boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)' },
  message: { flexGrow: 1, flexBasis: 110, flexShrink: 1, paddingVertical: SPACE.md, paddingLeft: SPACE.sm },
  actions: { marginLeft: 'auto' },
});

export const ToastBar = memo(function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useColors();
  const { bottom } = useSafeAreaInsets();
  const { message, failed, actions } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.durationMs ?? (toast.failed ? FAILURE_MS : BRIEF_MS));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.place, { bottom: bottom + TAB_BAR_CLEARANCE }]}>
      <Card flush style={[styles.card, { borderColor: tones[failed ? 'red' : 'brand'].ink }]} testID="toast">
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
      </Card>
    </View>
  );
});
