import { keptGuestId } from '@/lib/domain/books/guests';
import { propertyOf } from '@/lib/domain/books/property';
import { checkBookable, checkFeature } from '@/lib/domain/plans/plans';
import { percent } from '@/lib/domain/records/fields';
import type { RoomRecord } from '@/lib/domain/records/lodging';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { unitsBehind } from '@/lib/domain/stays/periods';
import { priceAfterMove } from '@/lib/domain/stays/rates';
import { hasArrived } from '@/lib/domain/stays/terms';
import { checkApproved, type Desk } from './desk';
import { guestIdOf, type GuestChoice } from './guests';
import { checkRoomUsable, leaveDirty } from './housekeeping';
import { needStay, newGroup, postChange, type Posted, type StayRef } from './posting';
import { activeStay } from './stay-dates';
import { postPrice } from './stay-prices';
import { questionCrowding, questionRoom } from './stay-questions';

export function openRoom(desk: Desk, roomId: string): RoomRecord {
  const room = desk.need('rooms', roomId);
  if (room.archived) throw new Refusal('stays.refused.archived', { field: 'roomId' });
  return room;
}

interface MoveInput extends StayRef {
  roomId: string;
  /** Which price holds from now on. Needed where the new room has another. */
  price?: 'agreed' | 'room';
}

/** The folio goes with the guest, and the nights already slept stay in the old room. */
export function moveRoom(desk: Desk, { stayId, roomId, price }: MoveInput): Posted {
  const before = activeStay(desk, stayId);
  if (roomId === before.roomId) throw new Refusal('stays.refused.sameRoom', { field: 'roomId' });
  const room = openRoom(desk, roomId);
  const isIn = hasArrived(before);
  // A guest who is in can always be given another room. A reservation moved there would be a new booking.
  if (!isIn) checkBookable(desk.books, desk.tier, room);
  const group = newGroup(desk);
  postChange(desk, group, stayId, { kind: 'room', roomId, since: isIn ? desk.now : undefined });
  checkRoomUsable(desk, needStay(desk, stayId));
  questionRoom(desk, needStay(desk, stayId));
  if (isIn) leaveDirty(desk, before.roomId, group.id);

  const other = priceAfterMove(before, desk.books.get('rooms', before.roomId), room);
  if (other && !price) throw new Refusal('stays.refused.choosePrice', { field: 'price' });
  if (other && price === 'room') {
    const afterUnits = isIn ? unitsBehind(before, desk.now, propertyOf(desk.books).timeZone) : 0;
    postPrice(desk, group, stayId, { ...other, afterUnits, listed: true });
  }
  return { account: desk.account(stayId), undoId: group.id };
}

/** For a stay that was entered under the wrong name, or under none. Its folio goes with it. */
export function changeGuest(desk: Desk, { stayId, guest }: StayRef & { guest: GuestChoice }): Posted {
  const guestId = guestIdOf(desk, guest);
  const isNew = needStay(desk, stayId).guestId !== guestId;
  const undoId = isNew ? postChange(desk, newGroup(desk), stayId, { kind: 'guest', guestId }).id : undefined;
  return { account: desk.account(stayId), undoId };
}

interface PartyInput extends StayRef {
  /** Raised to the number of people named, where that is more. */
  adults: number;
  /** All of the stay's guests but the one whose folio it is. */
  companions: GuestChoice[];
}

export function changeParty(desk: Desk, { stayId, adults: counted, companions }: PartyInput): Posted {
  const stay = needStay(desk, stayId);
  const companionIds = [...new Set(companions.map((guest) => guestIdOf(desk, guest)))];
  if (stay.guestId && companionIds.includes(keptGuestId(desk.books, stay.guestId)))
    throw new Refusal('stays.refused.ownCompanion');
  const adults = Math.max(counted, companionIds.length + 1);
  if (adults === stay.adults && companionIds.join() === stay.companionIds.join())
    return { account: desk.account(stayId) };
  const { id } = postChange(desk, newGroup(desk), stayId, { kind: 'party', adults, companionIds });
  if (adults > stay.adults) questionCrowding(desk, needStay(desk, stayId));
  return { account: desk.account(stayId), undoId: id };
}

interface ChannelInput extends StayRef {
  channelId?: string;
  /** A percentage other than the stay's own, or than its new channel's, is a manager's to set. */
  commissionPct?: number;
}

export function changeChannel(desk: Desk, { stayId, channelId, commissionPct: typed }: ChannelInput): Posted {
  const stay = needStay(desk, stayId);
  if (channelId) checkFeature(desk.tier, 'commissions');
  const usual =
    channelId === stay.channelId ? stay.commissionPct : desk.books.get('channels', channelId)?.commissionPct;
  const commissionPct = channelId ? (typed ?? usual) : undefined;
  if (channelId === stay.channelId && commissionPct === usual) return { account: desk.account(stayId) };
  if (channelId && !percent.safeParse(commissionPct).success)
    throw new Refusal('input.percent', { field: 'commissionPct' });
  if (commissionPct !== usual) checkApproved(desk);
  const { id } = postChange(desk, newGroup(desk), stayId, { kind: 'channel', channelId, commissionPct });
  return { account: desk.account(stayId), undoId: id };
}
