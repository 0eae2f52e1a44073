import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { closeDialog, openDialog, showToast } from '@/components/ui/overlays';
import { useFailureText } from '@/components/ui/use-failure';
import type { RestorePlan } from '@/lib/actions/backup-restore';
import { useRestorer } from '@/lib/hooks/use-restore';
import { JobDialog } from './JobProgress';
import { MessageDialog } from './MessageDialog';
import { RestoreDialog } from './RestoreDialog';

/** Check, ask, restore, and end on the Room Board. */
export function useRestoreFlow(): { fromFile(): void; fromSafetyCopy(copyId: number): void } {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const restorer = useRestorer();

  const refuse = (error: unknown): void =>
    openDialog(<MessageDialog title={t('data.restore.refused')} message={failureText(error)} />);

  function finish(): void {
    closeDialog();
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    showToast({ message: t('data.restore.done') });
  }

  /** `release` is called once the plan is no longer needed, however that comes about. */
  async function ask(makePlan: () => Promise<RestorePlan>, release?: () => void): Promise<void> {
    openDialog(<JobDialog title={t('data.restore.checking')} />);
    const plan = await makePlan().catch((error: unknown) => {
      release?.();
      throw error;
    });
    let confirmed = false;
    const run = (): void => {
      if (confirmed) return;
      confirmed = true;
      openDialog(<JobDialog title={t('data.restore.working')} />);
      restorer.run(plan).then(finish, refuse).finally(release);
    };
    openDialog(<RestoreDialog plan={plan} onConfirm={run} onGone={() => void (confirmed || release?.())} />);
  }

  return {
    fromFile() {
      restorer
        .chooseFile()
        .then((file) => file && ask(() => restorer.plan(file), file.release))
        .catch(refuse);
    },
    fromSafetyCopy: (copyId) => void ask(() => restorer.planGoingBack(copyId)).catch(refuse),
  };
}
