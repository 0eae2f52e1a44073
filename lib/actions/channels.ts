import { isMarked } from '@/lib/domain/books/marks';
import { activeChannels } from '@/lib/domain/channels/channels';
import { checkFeature } from '@/lib/domain/plans/plans';
import type { Channel } from '@/lib/domain/records/channels';
import { percent } from '@/lib/domain/records/fields';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { tidyLine } from '@/lib/domain/text/text';
import { checkManager, mark, type Desk } from './desk';

function checkAccess(desk: Desk): void {
  checkManager(desk);
  checkFeature(desk.tier, 'commissions');
}

export function saveChannel(desk: Desk, input: Pick<Channel, 'id' | 'name' | 'commissionPct'>): Channel {
  checkAccess(desk);
  if (isMarked(desk.books, 'deleted', input.id)) throw new Refusal('common.refused.notFound');
  const name = tidyLine(input.name);
  if (!name) throw new Refusal('input.required', { field: 'name' });
  const isTwin = (other: Channel): boolean => other.id !== input.id && other.name.toLowerCase() === name.toLowerCase();
  if (activeChannels(desk.books).some(isTwin)) throw new Refusal('channels.refused.nameTaken', { field: 'name' });
  if (!percent.safeParse(input.commissionPct).success) throw new Refusal('input.percent', { field: 'commissionPct' });
  return desk.put('channels', { ...input, name });
}

/** Stays booked through it keep their commission. */
export function deleteChannel(desk: Desk, id: string): void {
  checkAccess(desk);
  mark(desk, 'deleted', desk.need('channels', id).id);
}
