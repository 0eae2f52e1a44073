import { useTranslation } from 'react-i18next';
import { closeDialog, openDialog, showToast } from '@/components/ui/overlays';
import { useFailureText } from '@/components/ui/use-failure';
import type { Delivered } from '@/lib/hooks/use-backup';
import { JobDialog } from './JobProgress';
import { MessageDialog } from './MessageDialog';

/** Shows a backup's progress, and then how it ended. A shared one is not called saved, since nobody knows. */
export function useBackupJob(): (job: () => Promise<Delivered | undefined>, how?: 'saved' | 'shared') => void {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const tell = (title: string, message: string): void => openDialog(<MessageDialog title={title} message={message} />);

  return (job, how = 'saved') => {
    openDialog(<JobDialog title={t('data.backup.working')} />);
    job().then(
      (delivered) => {
        closeDialog();
        const count = delivered?.picturesUnreadable;
        if (count) tell(t('data.backup.lacksPictures'), t('data.backup.unreadable', { count }));
        else if (delivered && how === 'saved') showToast({ message: t('data.backup.saved') });
      },
      (error: unknown) => tell(t('data.backup.refused'), failureText(error)),
    );
  };
}
