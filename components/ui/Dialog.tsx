import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE, WIDTH } from '@/lib/theme/tokens';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Column } from './Layout';
import { closeDialog, openDialog } from './overlays';
import { Scroller } from './Scroller';
import { Text } from './Text';

interface DialogProps {
  title: string;
  /** Full-width buttons, stacked above Cancel. */
  actions: ReactNode;
  cancelLabel?: string;
  testID?: string;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: { width: '100%', maxWidth: WIDTH.dialog, maxHeight: '100%', borderRadius: RADIUS.card, borderWidth: 1 },
  body: { padding: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.md },
  actions: { padding: SPACE.lg, paddingTop: SPACE.md, borderTopWidth: 1 },
});

/** Show it with openDialog. */
export function Dialog({ title, actions, cancelLabel, testID, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { card, border } = useColors();
  return (
    <Backdrop onDismiss={closeDialog} style={styles.center}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        testID={testID}
        style={[styles.dialog, { backgroundColor: card, borderColor: border }]}
      >
        <Scroller style={styles.body}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {children}
        </Scroller>
        <Column gap="sm" style={[styles.actions, { borderColor: border }]}>
          {actions}
          <Button label={cancelLabel ?? t('common.cancel')} onPress={closeDialog} testID="cancel" />
        </Column>
      </View>
    </Backdrop>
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
