import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { Appearance } from '@/components/ui/Appearance';
import { EmptyState } from '@/components/ui/EmptyState';
import { closeDialog, closeSheet } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { describeError } from '@/lib/hooks/describe-error';
import { useColors } from '@/lib/theme/paper-theme';
import { SPACE, WIDTH } from '@/lib/theme/tokens';
import { RescueBackup } from './RescueBackup';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // There may be no safe-area provider here, so the padding clears any status bar and home bar.
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDTH.dialog,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 64,
  },
});

interface ErrorScreenProps {
  error: unknown;
  retry(): unknown;
}

function ErrorPage({ error, retry }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { page } = useColors();
  const isRefusal = error instanceof Refusal;
  // The records are fine in these cases, only out of this page's reach.
  const canBackUp = !isRefusal || !['data.open.otherTab', 'data.open.insecure'].includes(error.key);

  function tryAgain(): void {
    // An open sheet or dialog may be what crashed, and would come straight back.
    closeSheet();
    closeDialog();
    retry();
  }

  return (
    <ScrollView
      role="main"
      testID="error-screen"
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: page }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="alert-circle-outline"
        title={t(isRefusal ? 'data.error.cannotOpen' : 'data.error.title')}
        message={isRefusal ? describeError(error) : t('data.error.crashed')}
        action={{ label: t('data.error.retry'), onPress: tryAgain, testID: 'retry' }}
      />
      {canBackUp && <RescueBackup />}
      {!isRefusal && (
        <Text variant="caption" tone="neutral" centered selectable>
          {describeError(error)}
        </Text>
      )}
    </ScrollView>
  );
}

/** Needs none of the app's providers, since any of them may be what failed. */
export function ErrorScreen(props: ErrorScreenProps): ReactElement {
  return (
    <Appearance>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ErrorPage {...props} />
      </KeyboardAvoidingView>
    </Appearance>
  );
}
