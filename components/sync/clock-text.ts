import type { Words } from '@/lib/documents/wording';
import { toInstant, type Instant } from '@/lib/domain/time/calendar';

export function clockText({ t, format }: Words, name: string, aheadMs: number, now: Instant): string {
  const theirs = format.dateTime(toInstant(Date.parse(now) + aheadMs));
  return t('sync.clock.times', { name, theirs, own: format.dateTime(now) });
}
