import type { Instant } from '@/lib/domain/time/calendar';
import { usePeers } from '@/lib/stores/sync-store';
import { isOutOfTouch } from '@/lib/sync/health';
import { markClockTold } from '@/lib/sync/peers';
import type { Peer } from '@/lib/sync/station';
import { useHasFeature } from './use-access';
import { useStation } from './use-station';

export function useIsOutOfTouch(peer: Peer, now: Instant): boolean {
  const hasPlan = useHasFeature('sync');
  const { isAutomatic } = usePeers();
  return isOutOfTouch(peer, now, hasPlan && isAutomatic);
}

export function useMarkClockTold(): (peer: Peer) => void {
  const station = useStation();
  return ({ deviceId }) => void markClockTold(station, deviceId);
}
