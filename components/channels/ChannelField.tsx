import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import type { Binding } from '@/components/forms/use-action-form';
import { useChannels } from '@/lib/hooks/use-channels';

/** Where a booking came from. It shows only once there is a channel to choose. */
export function ChannelField(binding: Binding<string>): ReactNode {
  const { t } = useTranslation();
  const options = useChannels().map(({ id, name }) => ({ value: id, label: name }));
  if (options.length === 0 && !binding.value) return null;
  return (
    <ChoiceField
      label={t('channels.channel')}
      options={[{ value: '', label: t('channels.direct') }, ...options]}
      {...binding}
    />
  );
}
