import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Dialog as PaperDialog, Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE, WIDTH } from '@/lib/theme/tokens';
import { Button } from './Button';
import { Column } from './Layout';
import { closeDialog, openDialog } from './overlays';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { useDismissKey } from './use-dismiss-key';
import { useGuardedPress } from './use-guarded-press';
import { useKeyboardHeight } from './use-keyboard-height';

interface DialogProps {
  title: string;
  /** Full-width buttons, stacked above Cancel. */
  actions: ReactNode;
  cancelLabel?: string;
  /** Takes over closing, for a dialog that openDialog did not show. */
  onCancel?(): void;
  testID?: string;
  children?: ReactNode;
}

/** A field with its label and error. Where the actions would leave the body less, they scroll with it. */
const LOWEST_BODY = 150;

const styles = StyleSheet.create({
  surface: { alignSelf: 'center', borderRadius: RADIUS.card, borderWidth: 1 },
  scrollArea: { paddingHorizontal: 0, marginBottom: 0 },
  title: { marginTop: 0, marginBottom: 0, marginHorizontal: 0 },
  body: { padding: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.md },
  actions: { padding: SPACE.lg, paddingTop: SPACE.md },
});

/**
 * Show it with openDialog. Paper's dialog parts stand directly in its Modal here, since its Dialog wrapper names the
 * backdrop in English and can't make room for the keyboard.
 */
export function Dialog({
  title,
  actions,
  cancelLabel,
  onCancel = closeDialog,
  testID,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { card, border } = useColors();
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const marginBottom = Math.max(useKeyboardHeight(), insets.bottom);
  const width = Math.min(WIDTH.dialog, screen.width - 2 * SPACE.lg);
  const maxHeight = screen.height - insets.top - marginBottom - 2 * SPACE.lg;
  const [actionsHeight, setActionsHeight] = useState(0);
  const isCramped = maxHeight - actionsHeight < LOWEST_BODY * screen.fontScale;
  useDismissKey(onCancel);

  const buttons = (
    <Column gap="sm" onLayout={({ nativeEvent }) => setActionsHeight(nativeEvent.layout.height)}>
      {actions}
      <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} testID="cancel" />
    </Column>
  );
  return (
    <Modal
      visible
      onDismiss={useGuardedPress(onCancel)}
      overlayAccessibilityLabel={t('common.dismiss')}
      style={{ marginBottom }}
      contentContainerStyle={[styles.surface, { width, backgroundColor: card, borderColor: border }]}
    >
      <View role="dialog" aria-modal aria-label={title} testID={testID} style={{ maxHeight }}>
        <PaperDialog.ScrollArea
          style={[styles.scrollArea, { borderTopWidth: 0, borderColor: isCramped ? 'transparent' : border }]}
        >
          <Scroller style={styles.body}>
            <PaperDialog.Title role="heading" style={styles.title}>
              {title}
            </PaperDialog.Title>
            {children}
            {isCramped && buttons}
          </Scroller>
        </PaperDialog.ScrollArea>
        {!isCramped && <View style={styles.actions}>{buttons}</View>}
      </View>
    </Modal>
  );
}

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
}

export function confirm({ title, message, confirmLabel, cancelLabel, destructive, onConfirm }: Question): void {
  const accept = (): void => {
    closeDialog();
    onConfirm();
  };
  const button = (
    <Button kind="filled" tone={destructive ? 'red' : 'brand'} label={confirmLabel} onPress={accept} testID="confirm" />
  );
  openDialog(
    <Dialog title={title} cancelLabel={cancelLabel} actions={button}>
      <Text tone="neutral">{message}</Text>
    </Dialog>,
  );
}
