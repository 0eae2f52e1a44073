import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ManagerGate, PlanGate } from '@/components/ui/Gate';
import { openSheet } from '@/components/ui/overlays';
import { CardRow } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { useChannels } from '@/lib/hooks/use-channels';
import { useWords } from '@/lib/hooks/use-property';
import { ChannelSheet } from './ChannelSheet';

export function ChannelsScreen(): ReactElement {
  const { t, format } = useWords();
  const title = t('channels.title');
  const add = { label: t('channels.add'), onPress: () => openSheet(<ChannelSheet />) };
  return (
    <ManagerGate title={title}>
      <PlanGate feature="commissions" title={title}>
        <ListScreen
          title={title}
          add={{ ...add, testID: 'add-channel' }}
          items={useChannels()}
          empty={
            <EmptyState
              icon="web"
              title={t('channels.empty.title')}
              message={t('channels.empty.message')}
              action={add}
            />
          }
          renderItem={(channel) => (
            <CardRow
              icon="web"
              tone="brand"
              title={channel.name}
              details={t('channels.commission', { percent: format.decimal(channel.commissionPct) })}
              onPress={() => openSheet(<ChannelSheet channel={channel} />)}
            />
          )}
        />
      </PlanGate>
    </ManagerGate>
  );
}
