import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { guestDefaults, guestShape } from '@/components/guests/guest-schema';
import { GuestFinder } from '@/components/guests/GuestFinder';
import { GuestRow } from '@/components/guests/GuestRow';
import { useGuestChoice } from '@/components/guests/use-guest-choice';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { fieldsLacking } from '@/lib/domain/declarations/declarations';
import type { Guest } from '@/lib/domain/records/lodging';
import type { Stay } from '@/lib/domain/records/stays';
import { hasArrived } from '@/lib/domain/stays/terms';
import { useAccount } from '@/lib/hooks/use-folios';
import { useRequiredGuestFields } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';
import { useChangeGuest, useChangeParty, useCompanions } from '@/lib/hooks/use-stay-changes';
import { useChangedToast } from './use-changed-toast';

/** A guest being found or named for a stay, and what must be filled in about them. */
function useSoughtGuest(stay: Stay) {
  const required = useRequiredGuestFields();
  const [guest, onChoose] = useState<Guest>();
  const lacking = hasArrived(stay) ? fieldsLacking(guest, required) : [];
  return { finder: { guest, onChoose, lacking }, needed: guest ? lacking : ['fullName' as const, ...required] };
}

export function ChangeGuestSheet({ stay }: { stay: Stay }): ReactElement {
  const { t } = useWords();
  const rules = useRules();
  const account = useAccount(stay.id);
  const [changeGuest, guestChoice, finish] = [useChangeGuest(), useGuestChoice(), useChangedToast()];
  const { finder, needed } = useSoughtGuest(stay);
  const form = useActionForm({
    schema: z.object(guestShape(rules, needed)),
    defaults: guestDefaults(undefined),
    async save(typed) {
      const posted = await changeGuest.run({
        stayId: stay.id,
        guest: await guestChoice(typed, finder.guest, finder.onChoose),
      });
      finish(posted, t('stays.guest.done', { name: posted.account.guest?.fullName ?? '' }));
    },
  });
  return (
    <FolioSheet icon="account-switch-outline" title={t('stays.guest.title')} account={account} form={form}>
      <Text tone="neutral">{t('stays.guest.hint')}</Text>
      <GuestFinder {...finder} bind={form.bind} />
    </FolioSheet>
  );
}

/** Who else is in the room. Each save adds at most one. */
export function PartySheet({ stay }: { stay: Stay }): ReactElement {
  const { t } = useWords();
  const rules = useRules();
  const account = useAccount(stay.id);
  const companions = useCompanions(stay);
  const [changeParty, guestChoice, finish] = [useChangeParty(), useGuestChoice(), useChangedToast()];
  const { finder, needed } = useSoughtGuest(stay);
  const form = useActionForm({
    schema: z
      .object({ ...guestShape(rules, []), adults: rules.wholeNumber(1, 99), keptIds: z.array(z.string()) })
      .transform(({ adults, keptIds, ...typed }, context) => {
        const isAdding = finder.guest !== undefined || Object.values(typed).some(Boolean);
        for (const field of isAdding ? needed : [])
          if (!typed[field]) context.addIssue({ code: 'custom', path: [field], message: t('input.required') });
        return { adults, keptIds, added: isAdding ? typed : undefined };
      }),
    defaults: { ...guestDefaults(undefined), adults: String(stay.adults), keptIds: companions.map(({ id }) => id) },
    async save({ adults, keptIds, added }) {
      const chosen = added ? [await guestChoice(added, finder.guest, finder.onChoose)] : [];
      const input = { stayId: stay.id, adults, companions: [...keptIds.map((id) => ({ id })), ...chosen] };
      finish(await changeParty.run(input), t('stays.party.done'));
    },
  });
  const { keptIds } = form.values;
  return (
    <FolioSheet icon="account-multiple-outline" title={t('stays.party.title')} account={account} form={form}>
      <TextField label={t('stays.adults')} inputMode="numeric" selectTextOnFocus {...form.bind('adults')} />
      {companions
        .filter(({ id }) => keptIds.includes(id))
        .map((guest) => (
          <GuestRow
            key={guest.id}
            guest={guest}
            trailing={
              <Button
                icon="close"
                iconOnly
                label={t('stays.party.remove', { name: guest.fullName })}
                onPress={() => form.fill({ keptIds: keptIds.filter((id) => id !== guest.id) })}
              />
            }
          />
        ))}
      <Caption>{t('stays.party.add')}</Caption>
      <GuestFinder {...finder} bind={form.bind} />
    </FolioSheet>
  );
}
