import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChannelField } from '@/components/channels/ChannelField';
import { FolioSheet } from '@/components/folio/FolioSheet';
import { useMoneyForm } from '@/components/folio/use-money-form';
import { NumberField, TextField } from '@/components/forms/TextField';
import type { Binding } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { outcomeSentence } from '@/lib/documents/line-wording';
import { joinSentences } from '@/lib/documents/money-sentences';
import type { Stay } from '@/lib/domain/records/stays';
import { hasArrived } from '@/lib/domain/stays/terms';
import { useChannels } from '@/lib/hooks/use-channels';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useChangeChannel, usePayerName, useSetPayer } from '@/lib/hooks/use-stay-changes';

export function StayChannelSheet({ stay }: { stay: Stay }): ReactElement {
  const { t, format } = useWords();
  const rules = useRules();
  const account = useAccount(stay.id);
  const channels = useChannels();
  const changeChannel = useChangeChannel();
  const fieldsFor = (channelId = '') => {
    const { commissionPct = 0 } =
      (channelId === stay.channelId ? stay : channels.find(({ id }) => id === channelId)) ?? {};
    return { channelId, commissionPct: format.decimal(commissionPct) };
  };
  const { form, frame } = useMoneyForm({
    action: changeChannel,
    schema: z
      .object({ channelId: z.string(), commissionPct: rules.percent })
      .transform(({ channelId, commissionPct }) => ({
        stayId: stay.id,
        channelId: channelId || undefined,
        commissionPct,
      })),
    defaults: fieldsFor(stay.channelId),
    done: () => t('stays.channel.done'),
  });
  return (
    <FolioSheet icon="web" title={t('stays.channel.title')} account={account} {...frame}>
      <ChannelField {...form.bind('channelId')} onChange={(channelId) => form.fill(fieldsFor(channelId))} />
      {form.values.channelId !== '' && <NumberField label={t('channels.percent')} {...form.bind('commissionPct')} />}
    </FolioSheet>
  );
}

export function PayerField(binding: Binding<string>): ReactElement {
  const { t } = useWords();
  return (
    <TextField
      label={t('stays.payer.label')}
      hint={t('stays.payer.hint')}
      autoCapitalize="words"
      testID="payer"
      {...binding}
    />
  );
}

export function PayerSheet({ stay }: { stay: Stay }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const account = useAccount(stay.id);
  const setPayer = useSetPayer();
  const { form, result, frame } = useMoneyForm({
    action: setPayer,
    schema: z.object({ payer: rules.optionalText }).transform(({ payer }) => ({ stayId: stay.id, payer })),
    defaults: { payer: usePayerName(stay.id) ?? '' },
    done: () => t('stays.payer.done'),
  });
  const name = form.read?.payer ?? '';
  const sentence =
    result &&
    joinSentences(
      t(name ? 'stays.payer.owes' : 'stays.payer.guestOwes', { name, amount: format.figure(result.roomTotal) }),
      hasArrived(stay) && outcomeSentence(words, result),
    );
  return (
    <FolioSheet icon="domain" title={t('stays.payer.title')} account={account} {...frame} sentence={sentence}>
      <PayerField {...form.bind('payer')} />
    </FolioSheet>
  );
}
