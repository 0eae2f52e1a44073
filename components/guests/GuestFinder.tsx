import type { ReactElement } from 'react';
import { Collapsed } from '@/components/forms/Collapsed';
import { TextField } from '@/components/forms/TextField';
import type { Binding } from '@/components/forms/use-action-form';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { WhenRead } from '@/components/ui/Reading';
import type { Guest } from '@/lib/domain/records/lodging';
import { useGuestBalance, useRequiredGuestFields, useWrittenOff } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';
import type { GuestField } from './guest-schema';
import { GuestFields, hasDetails, type BindGuestField } from './GuestFields';
import { GuestMatches } from './GuestMatches';
import { GuestRow } from './GuestRow';
import { GuestScan } from './GuestScan';

interface GuestFinderProps {
  /** The known guest who was chosen. Without one, the fields describe a new guest. */
  guest: Guest | undefined;
  onChoose(guest: Guest | undefined): void;
  bind: BindGuestField;
  /** What to ask of the known guest. */
  lacking?: GuestField[];
  /** Offers a scan. The camera is a screen, so a sheet can't offer it. */
  scan?: Binding<string>;
}

function ChosenGuest({ guest, onChoose }: Pick<GuestFinderProps, 'onChoose'> & { guest: Guest }): ReactElement {
  const { t, format } = useWords();
  const { due, credit } = useGuestBalance(guest.id);
  const writtenOff = useWrittenOff(guest.id);
  const about = (amount: number) => ({ name: guest.fullName, amount: format.money(amount) });
  return (
    <>
      <GuestRow
        guest={guest}
        tone="brand"
        trailing={<Button kind="plain" label={t('common.change')} onPress={() => onChoose(undefined)} />}
      />
      {due > 0 && <Notice testID="guest-owes" message={t('guests.stillOwes', about(due))} />}
      {writtenOff > 0 && <Notice testID="guest-written-off" message={t('guests.writtenOff', about(writtenOff))} />}
      {credit > 0 && <Notice tone="blue" message={t('guests.hasCredit', about(credit))} />}
    </>
  );
}

/** One field that finds a known guest or names a new one. Its form saves the guest that `useGuestChoice` gives. */
export function GuestFinder({ guest, onChoose, bind, lacking = [], scan }: GuestFinderProps): ReactElement {
  const { t } = useWords();
  const required = useRequiredGuestFields();
  const scanner = scan && <GuestScan scan={scan} bind={bind} savedName={guest?.docImageUri} />;
  if (guest) {
    return (
      <>
        <WhenRead>
          <ChosenGuest guest={guest} onChoose={onChoose} />
        </WhenRead>
        {(lacking.length > 0 || !!scan?.value) && scanner}
        <GuestFields bind={bind} only={lacking} />
      </>
    );
  }
  const name = bind('fullName');
  return (
    <>
      <TextField
        label={t('guests.field.fullName')}
        placeholder={t('guests.nameHint')}
        autoCapitalize="words"
        {...name}
      />
      {name.value.trim() !== '' && <GuestMatches query={name.value} onChoose={onChoose} />}
      <Collapsed label={t('guests.addDetails')} open={required.length > 0 || hasDetails(bind) || !!scan?.value}>
        {scanner}
        <GuestFields bind={bind} />
      </Collapsed>
    </>
  );
}
