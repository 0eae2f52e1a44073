import type { ReactElement } from 'react';
import { z } from 'zod';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormSheet } from '@/components/forms/FormFrame';
import { NumberField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { closeSheet, showToast } from '@/components/ui/overlays';
import type { Channel } from '@/lib/domain/records/channels';
import { useRecordId } from '@/lib/hooks/use-action';
import { useDeleteChannel, useSaveChannel } from '@/lib/hooks/use-channels';
import { useWords } from '@/lib/hooks/use-property';

export function ChannelSheet({ channel }: { channel?: Channel }): ReactElement {
  const { t, format } = useWords();
  const rules = useRules();
  const id = useRecordId(channel?.id);
  const saveChannel = useSaveChannel();
  const deleteChannel = useDeleteChannel();
  const form = useActionForm({
    schema: z.object({ name: rules.text, commissionPct: rules.percent }),
    defaults: { name: channel?.name ?? '', commissionPct: channel ? format.decimal(channel.commissionPct) : '' },
    async save(fields) {
      const { name } = await saveChannel.run({ id, ...fields });
      closeSheet();
      showToast({ message: t('channels.saved', { name }) });
    },
  });
  return (
    <FormSheet icon="web" tone="brand" title={t(channel ? 'channels.edit' : 'channels.add')} form={form}>
      <TextField label={t('channels.name')} {...form.bind('name')} />
      <NumberField label={t('channels.percent')} hint={t('channels.percentHint')} {...form.bind('commissionPct')} />
      {channel && (
        <DeleteButton
          texts={t('channels.delete', { returnObjects: true, name: channel.name })}
          form={form}
          remove={() => deleteChannel.run(id)}
        />
      )}
    </FormSheet>
  );
}
