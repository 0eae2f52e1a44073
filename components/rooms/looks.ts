import type { IconName } from '@/components/ui/Icon';
import type { RoomState } from '@/lib/domain/rooms/board';
import type { Tone } from '@/lib/theme/colors';

export const ROOM_LOOKS: Record<RoomState, { icon: IconName; tone: Tone }> = {
  occupied: { icon: 'account', tone: 'brand' },
  reserved: { icon: 'calendar-clock', tone: 'blue' },
  vacant: { icon: 'door-open', tone: 'green' },
  dirty: { icon: 'broom', tone: 'amber' },
  out_of_order: { icon: 'wrench', tone: 'neutral' },
};
