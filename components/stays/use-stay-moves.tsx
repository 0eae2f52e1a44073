import { useSavedToast } from '@/components/folio/use-saved-toast';
import { confirm } from '@/components/ui/Dialog';
import { openDialog, openSheet, showToast } from '@/components/ui/overlays';
import { useAttempt } from '@/components/ui/use-failure';
import type { Posted } from '@/lib/actions/posting';
import type { CheckInInput } from '@/lib/actions/check-in';
import type { CheckedOut, CheckOutInput } from '@/lib/actions/check-out';
import { guestName } from '@/lib/documents/wording';
import { fieldsLacking } from '@/lib/domain/declarations/declarations';
import type { Stay, StayStatus } from '@/lib/domain/records/stays';
import { useIsManager } from '@/lib/hooks/use-access';
import { useRequiredGuestFields } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';
import { useCheckInTerms } from '@/lib/hooks/use-stay-changes';
import { useCheckIn, useCheckOut, useCheckOutTerms, useUndoMove } from '@/lib/hooks/use-stays';
import { CheckInSheet } from './CheckInSheet';
import { CheckOutPrompt } from './CheckOutPrompt';

type Moved = Exclude<StayStatus, 'reserved'>;

/** Says where a stay has moved to. A manager can undo it, unless money changed hands with it. */
export function useMovedToast(): (posted: Posted | CheckedOut) => void {
  const words = useWords();
  const announce = useSavedToast();
  const undoMove = useUndoMove();
  const isManager = useIsManager();
  return (posted) => {
    const { id: stayId, stay } = posted.account;
    if (!stay) return;
    const hasMovedMoney = 'security' in posted && posted.creditUsed + posted.security.applied > 0;
    announce(posted, {
      message: () => words.t(`stays.moved.${stay.status}`, { guest: guestName(words, posted.account) }),
      undo:
        isManager && !posted.lineId && !hasMovedMoney && stay.status !== 'reserved'
          ? () => undoMove.run({ stayId, status: stay.status })
          : null,
    });
  };
}

interface StayMoves {
  checkIn(stay: Stay): void;
  checkOut(stay: Stay): void;
  undo(stayId: string, status: Moved): void;
}

/** The state moves as the desk makes them: each asks only when there is something to ask. */
export function useStayMoves(): StayMoves {
  const { t } = useWords();
  const attempt = useAttempt();
  const announce = useMovedToast();
  const readTerms = useCheckOutTerms();
  const [checkIn, checkOut, undoMove] = [useCheckIn(), useCheckOut(), useUndoMove()];
  const [readArrival, required] = [useCheckInTerms(), useRequiredGuestFields()];
  const commitCheckIn = (input: CheckInInput): Promise<void> => checkIn.run(input).then(announce);
  const commitCheckOut = (input: CheckOutInput): Promise<void> => checkOut.run(input).then(announce);

  return {
    checkIn(stay) {
      const input = { stayId: stay.id };
      const { asks, guest } = readArrival(input).result ?? {};
      if (asks || fieldsLacking(guest, required).length > 0)
        openSheet(<CheckInSheet stay={stay} commit={commitCheckIn} />);
      else attempt(() => commitCheckIn(input));
    },
    checkOut(stay) {
      if (readTerms({ stayId: stay.id }).result?.needsNoPrompt)
        attempt(() => commitCheckOut({ stayId: stay.id, shownBalance: 0 }));
      else openDialog(<CheckOutPrompt stay={stay} commit={commitCheckOut} />);
    },
    undo(stayId, status) {
      const label = t(`stays.undo.${status}`);
      const commit = (): Promise<void> =>
        undoMove.run({ stayId, status }).then(() => showToast({ message: t('common.undone') }));
      confirm({
        title: label,
        message: t('stays.undo.message'),
        confirmLabel: label,
        onConfirm: () => attempt(commit),
      });
    },
  };
}
