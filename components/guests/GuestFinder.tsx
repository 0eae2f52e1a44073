import type { ReactElement } from 'react';
import { Collapsed } from '@/components/forms/Collapsed';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Guest } from '@/lib/domain/records/lodging';
import { useGuestBalance, useGuestSearch, useRequiredGuestFields } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';
import { GuestFields, type BindGuestField } from './GuestFields';
import { GuestRow } from './GuestRow';

const MOST_MATCHES = 4;

interface GuestFinderProps {
  /** The known guest who was chosen. Without one, the fields describe a new guest. */
  guest: Guest | undefined;
  onChoose(guest: Guest | undefined): void;
  bind: BindGuestField;
}

function ChosenGuest({ guest, onChoose }: Pick<GuestFinderProps, 'onChoose'> & { guest: Guest }): ReactElement {
  const { t, format } = useWords();
  const { due, credit } = useGuestBalance(guest.id);
  const name = guest.fullName;
  return (
    <>
      <GuestRow
        guest={guest}
        tone="brand"
        trailing={<Button kind="plain" label={t('common.change')} onPress={() => onChoose(undefined)} />}
      />
      {due > 0 && <Notice testID="guest-owes" message={t('guests.stillOwes', { name, amount: format.money(due) })} />}
      {credit > 0 && <Notice tone="blue" message={t('guests.hasCredit', { name, amount: format.money(credit) })} />}
    </>
  );
}

function Matches({ query, onChoose }: Pick<GuestFinderProps, 'onChoose'> & { query: string }): ReactElement[] {
  return useGuestSearch(query)
    .slice(0, MOST_MATCHES)
    .map((match) => <GuestRow key={match.id} guest={match} onPress={() => onChoose(match)} />);
}

/** One field that finds a known guest or names a new one. */
export function GuestFinder({ guest, onChoose, bind }: GuestFinderProps): ReactElement {
  const { t } = useWords();
  const required = useRequiredGuestFields();
  if (guest) return <ChosenGuest guest={guest} onChoose={onChoose} />;
  const name = bind('fullName');
  return (
    <>
      <TextField label={t('guests.field.fullName')} hint={t('guests.nameHint')} autoCapitalize="words" {...name} />
      {name.value.trim() !== '' && <Matches query={name.value} onChoose={onChoose} />}
      <Collapsed label={t('guests.addDetails')} open={required.length > 0}>
        <GuestFields bind={bind} />
      </Collapsed>
    </>
  );
}
