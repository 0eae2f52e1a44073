import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { closeDialog, openDialog, showToast } from '@/components/ui/overlays';
import { useFailureText } from '@/components/ui/use-failure';
import type { RestorePlan } from '@/lib/actions/backup-restore';
import { useRestorer } from '@/lib/hooks/use-backup';
import { JobDialog } from './JobProgress';
import { MessageDialog } from './MessageDialog';
import { RestoreDialog } from './RestoreDialog';

/** Check, ask, restore, and end on the Room Board. */
export function useRestoreFlow(): Record<'fromFile' | 'fromSafetyCopy', () => void> {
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

  async function ask(makePlan: () => Promise<RestorePlan>): Promise<void> {
    openDialog(<JobDialog title={t('data.restore.checking')} />);
    const plan = await makePlan();
    let confirmed = false;
    const run = (): void => {
      // A second run would put the restored books in the safety copy's place.
      if (confirmed) return;
      confirmed = true;
      openDialog(<JobDialog title={t('data.restore.working')} />);
      restorer.run(plan).then(finish, refuse);
    };
    openDialog(<RestoreDialog plan={plan} onConfirm={run} />);
  }

  return {
    fromFile() {
      restorer
        .chooseFile()
        .then((file) => file && ask(() => restorer.plan(file)))
        .catch(refuse);
    },
    fromSafetyCopy: () => void ask(restorer.planGoingBack).catch(refuse),
  };
}
