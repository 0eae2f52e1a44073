import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Appearance } from '@/components/shell/Appearance';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { closeDialog, closeSheet } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { backUpFromFiles } from '@/lib/hooks/use-backup';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { SPACE, WIDTH } from '@/lib/theme/tokens';
import { JobProgress } from './JobProgress';
import { describePictureGaps } from './picture-gaps';

const styles = StyleSheet.create({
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
  const [outcome, setOutcome] = useState<{ message: string; tone: Tone } | 'working'>();
  const { page } = useColors();
  const isRefusal = error instanceof Refusal;
  // The records are fine in these cases, only out of this page's reach.
  const canBackUp = !isRefusal || !['data.open.otherTab', 'data.open.insecure'].includes(error.key);

  const describe = (cause: unknown): string =>
    cause instanceof Refusal ? t(cause.key, { ...cause.details.values }) : String(cause);

  function tryAgain(): void {
    // An open sheet or dialog may be what crashed, and would come straight back.
    closeSheet();
    closeDialog();
    retry();
  }

  function backUp(): void {
    setOutcome('working');
    backUpFromFiles('saved').then(
      (gaps) =>
        setOutcome(gaps && { tone: 'green', message: `${t('data.backup.saved')}. ${describePictureGaps(t, gaps)}` }),
      (cause: unknown) => setOutcome({ tone: 'red', message: describe(cause) }),
    );
  }

  return (
    <ScrollView
      role="main"
      testID="error-screen"
      style={{ backgroundColor: page }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="alert-circle-outline"
        title={t(isRefusal ? 'data.error.cannotOpen' : 'data.error.title')}
        message={isRefusal ? describe(error) : t('data.error.crashed')}
        action={{ label: t('data.error.retry'), onPress: tryAgain, testID: 'retry' }}
      />
      {canBackUp && (
        <Button
          icon="content-save-outline"
          label={t('data.backup.save')}
          onPress={backUp}
          disabled={outcome === 'working'}
          testID="save-backup"
        />
      )}
      {outcome === 'working' ? <JobProgress title={t('data.backup.working')} /> : outcome && <Notice {...outcome} />}
      {!isRefusal && (
        <Text variant="caption" tone="neutral" centered selectable>
          {describe(error)}
        </Text>
      )}
    </ScrollView>
  );
}

/** Needs none of the app's providers, since any of them may be what failed. */
export function ErrorScreen(props: ErrorScreenProps): ReactElement {
  return (
    <Appearance>
      <ErrorPage {...props} />
    </Appearance>
  );
}
