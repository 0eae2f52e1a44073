import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { closeDialog, openDialog, useOverlays } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import type { GuestChoice, GuestFields } from '@/lib/actions/guests';
import { holdsPhone } from '@/lib/domain/guests/phones';
import type { Guest } from '@/lib/domain/records/lodging';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { useGuestsLike } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';
import { GuestRow } from './GuestRow';

interface SameGuestProps {
  typedName: string;
  known: Guest[];
  /** With nobody, it is someone else. */
  answer(guest?: Guest): void;
}

function SameGuestDialog({ typedName, known, answer }: SameGuestProps): ReactElement {
  const { t } = useWords();
  const only = known.length === 1 ? known[0] : undefined;
  const actions = (
    <>
      {only && <Button kind="filled" testID="confirm" label={t('guests.same.yes')} onPress={() => answer(only)} />}
      {!holdsPhone(typedName) && <Button testID="new-guest" label={t('guests.same.no')} onPress={() => answer()} />}
    </>
  );
  return (
    <Dialog testID="same-guest" title={t('guests.same.title')} cancelLabel={t('common.question.no')} actions={actions}>
      <Text tone="neutral">{t('guests.same.message', { count: known.length })}</Text>
      {known.map((guest) => (
        <GuestRow key={guest.id} guest={guest} onPress={() => answer(guest)} />
      ))}
    </Dialog>
  );
}

/** Rejects, for the form to show, if the dialog goes away unanswered. */
function askIfSame(typedName: string, known: Guest[]): Promise<Guest | undefined> {
  return new Promise((resolve, reject) => {
    const answer = (guest?: Guest): void => {
      resolve(guest);
      closeDialog();
    };
    openDialog(<SameGuestDialog typedName={typedName} known={known} answer={answer} />);
    const stop = useOverlays.subscribe(({ dialog }, before) => {
      if (dialog === before.dialog) return;
      stop();
      reject(new Refusal('guests.refused.known', { field: 'fullName' }));
    });
  });
}

/**
 * The guest that a form is about to save: the one chosen, or the one typed. A typed name or phone that a known guest
 * has is asked about first, since a second record would hide what that guest owes.
 */
export function useGuestChoice(): (
  typed: GuestFields,
  chosen?: Guest,
  onChoose?: (guest: Guest) => void,
) => Promise<GuestChoice> {
  const guestsLike = useGuestsLike();
  return async (typed, chosen, onChoose) => {
    const known = chosen ? [] : await guestsLike(typed);
    const guest = known.length > 0 ? await askIfSame(typed.fullName, known) : chosen;
    if (guest && !chosen) onChoose?.(guest);
    return guest ? { ...typed, id: guest.id } : typed;
  };
}
