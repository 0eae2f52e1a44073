import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChannelField } from '@/components/channels/ChannelField';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { NumberField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { outcomeSentence } from '@/lib/documents/line-wording';
import type { Stay } from '@/lib/domain/records/stays';
import { hasArrived } from '@/lib/domain/stays/terms';
import { useChannels } from '@/lib/hooks/use-channels';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useChangeChannel, usePayerName, useSetPayer } from '@/lib/hooks/use-stay-changes';
import { useChangedToast } from './use-changed-toast';

export function StayChannelSheet({ stay }: { stay: Stay }): ReactElement {
  const { t, format } = useWords();
  const rules = useRules();
  const account = useAccount(stay.id);
  const channels = useChannels();
  const changeChannel = useChangeChannel();
  const finish = useChangedToast();
  const fieldsFor = (channelId = '') => {
    const { commissionPct = 0 } =
      (channelId === stay.channelId ? stay : channels.find(({ id }) => id === channelId)) ?? {};
    return { channelId, commissionPct: format.decimal(commissionPct) };
  };
  const form = useActionForm({
    schema: z
      .object({ channelId: z.string(), commissionPct: rules.percent })
      .transform(({ channelId, commissionPct }) => ({
        stayId: stay.id,
        channelId: channelId || undefined,
        commissionPct,
      })),
    defaults: fieldsFor(stay.channelId),
    save: async (input) => finish(await changeChannel.run(input), t('stays.channel.done')),
  });
  return (
    <FolioSheet
      icon="web"
      title={t('stays.channel.title')}
      account={account}
      form={form}
      needsManager={changeChannel.preview(form.read).needsManager}
    >
      <ChannelField {...form.bind('channelId')} onChange={(channelId) => form.fill(fieldsFor(channelId))} />
      {form.values.channelId !== '' && <NumberField label={t('channels.percent')} {...form.bind('commissionPct')} />}
    </FolioSheet>
  );
}

export function PayerSheet({ stay }: { stay: Stay }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(stay.id);
  const setPayer = useSetPayer();
  const finish = useChangedToast();
  const form = useActionForm({
    schema: z.object({ payer: rules.optionalText }).transform(({ payer }) => ({ stayId: stay.id, payer })),
    defaults: { payer: usePayerName(stay.id) ?? '' },
    save: async (input) => finish(await setPayer.run(input), t('stays.payer.done')),
  });
  const { result } = setPayer.preview(form.read);
  const name = form.read?.payer ?? '';
  const sentence = result && [
    t(name ? 'stays.payer.owes' : 'stays.payer.guestOwes', { name, amount: format.figure(result.roomTotal) }),
    hasArrived(stay) && outcomeSentence(words, result),
  ];
  return (
    <FolioSheet
      icon="domain"
      title={t('stays.payer.title')}
      account={account}
      form={form}
      sentence={sentence?.filter(Boolean).join(' ')}
    >
      <TextField
        label={t('stays.payer.label')}
        hint={t('stays.payer.hint')}
        autoCapitalize="words"
        testID="payer"
        {...form.bind('payer')}
      />
    </FolioSheet>
  );
}
