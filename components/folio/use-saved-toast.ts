import { showToast, type Toast } from '@/components/ui/overlays';
import { useAttempt } from '@/components/ui/use-failure';
import type { Posted } from '@/lib/actions/posting';
import { UNDO_WINDOW_MS, useUndoEntry } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useFindPayment, useShareReceipt } from '@/lib/hooks/use-receipts';

interface Announcement {
  /** The message, given the amount of the line that was posted. */
  message(amount: string): string;
  /** What Undo does. By default it voids the posted line, and with null it is not offered. */
  undo?: (() => Promise<unknown>) | null;
}

/** Says that an action is saved, and offers to undo it and, where money changed hands, a receipt. */
export function useSavedToast(): (posted: Posted, announcement: Announcement) => void {
  const { t, format } = useWords();
  const attempt = useAttempt();
  const undoEntry = useUndoEntry();
  const shareReceipt = useShareReceipt();
  const findPayment = useFindPayment();

  async function announce(posted: Posted, announcement: Announcement): Promise<void> {
    const { undoId } = posted;
    const payment = await findPayment(posted.lineId);
    const { message, undo = undoId && (() => undoEntry.run({ undoId })) } = announcement;
    const actions: Toast['actions'] = [];
    if (undo) {
      const undoAndSay = (): Promise<void> => undo().then(() => showToast({ message: t('common.undone') }));
      actions.push({ label: t('common.undo'), onPress: () => attempt(undoAndSay) });
    }
    if (payment) {
      actions.push({ label: t('receipt.open'), onPress: () => attempt(() => shareReceipt(payment)) });
    }
    const durationMs = actions.length > 0 ? UNDO_WINDOW_MS : undefined;
    showToast({ message: message(format.money(posted.amount ?? 0)), actions, durationMs });
  }
  return (posted, announcement) => attempt(() => announce(posted, announcement));
}
