import { deleteChannel, saveChannel } from '@/lib/actions/channels';
import { activeChannels } from '@/lib/domain/channels/channels';
import type { Channel } from '@/lib/domain/records/channels';
import { useHasFeature } from './use-access';
import { useAction } from './use-action';
import { useBooks } from './use-books';

/** None on a plan without commissions. */
export function useChannels(): Channel[] {
  const channels = useBooks(activeChannels);
  return useHasFeature('commissions') ? channels : [];
}

export const useSaveChannel = () => useAction(saveChannel);
export const useDeleteChannel = () => useAction(deleteChannel);
