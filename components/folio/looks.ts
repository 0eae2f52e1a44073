import type { Emblem, IconName } from '@/components/ui/Icon';
import type { Standing } from '@/lib/domain/folio/account';
import type { Charge, Payment, PaymentMethod } from '@/lib/domain/records/ledger';
import type { Tone } from '@/lib/theme/colors';

export const STANDING_TONES: Record<Standing, Tone> = { due: 'amber', credit: 'blue', held: 'blue', settled: 'green' };

export const METHOD_ICONS: Partial<Record<PaymentMethod, IconName>> = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
};

export const LINE_EMBLEMS: Record<(Charge | Payment)['kind'], Emblem> = {
  room: { icon: 'bed-outline' },
  service: { icon: 'room-service-outline' },
  extra: { icon: 'basket-outline' },
  bike: { icon: 'motorbike' },
  fee: { icon: 'calendar-remove-outline' },
  discount: { icon: 'tag-outline', tone: 'brand' },
  deposit: { icon: 'safe-square-outline', tone: 'blue' },
  payment: { icon: 'cash-check', tone: 'green' },
  refund: { icon: 'cash-refund', tone: 'red' },
};
