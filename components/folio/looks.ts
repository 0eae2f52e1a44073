import type { Emblem, IconName } from '@/components/ui/Icon';
import type { Standing } from '@/lib/domain/folio/account';
import type { LineKind } from '@/lib/domain/folio/effects';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import type { Tone } from '@/lib/theme/colors';

export const STANDING_TONES: Record<Standing, Tone> = {
  due: 'amber',
  credit: 'blue',
  held: 'blue',
  ahead: 'blue',
  noDeposit: 'neutral',
  settled: 'green',
};

export const METHOD_ICONS: Partial<Record<PaymentMethod, IconName>> = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
};

export const LINE_EMBLEMS: Record<LineKind, Emblem> = {
  room: { icon: 'bed-outline' },
  service: { icon: 'room-service-outline' },
  extra: { icon: 'basket-outline' },
  bike: { icon: 'motorbike' },
  fee: { icon: 'calendar-remove-outline' },
  discount: { icon: 'tag-outline', tone: 'brand' },
  deposit: { icon: 'safe-square-outline', tone: 'blue' },
  payment: { icon: 'cash-check', tone: 'green' },
  refund: { icon: 'cash-refund', tone: 'red' },
  security: { icon: 'shield-lock-outline', tone: 'blue' },
  security_return: { icon: 'shield-off-outline', tone: 'blue' },
  security_applied: { icon: 'shield-check-outline', tone: 'green' },
  credit_in: { icon: 'swap-horizontal', tone: 'green' },
  credit_out: { icon: 'swap-horizontal', tone: 'blue' },
  write_off: { icon: 'cash-remove', tone: 'red' },
  recovered: { icon: 'undo', tone: 'green' },
  payer_kept: { icon: 'domain' },
  opening_debt: { icon: 'notebook-outline', tone: 'amber' },
  opening_credit: { icon: 'notebook-outline', tone: 'blue' },
};
