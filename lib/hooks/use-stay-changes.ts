import { checkInTerms } from '@/lib/actions/check-in';
import { changeDates, correctTimes } from '@/lib/actions/stay-dates';
import { changeChannel, changeGuest, changeParty, moveRoom } from '@/lib/actions/stay-details';
import { changePrice, setPayer, withRoomTotal } from '@/lib/actions/stay-prices';
import { markSeen } from '@/lib/actions/undo';
import { companionsOf } from '@/lib/domain/declarations/declarations';
import type { Guest } from '@/lib/domain/records/lodging';
import type { Stay, StayChange } from '@/lib/domain/records/stays';
import { quoteFor, type Offer, type Quote } from '@/lib/domain/stays/quote';
import { payerNameOf, stayStory, tellChange, type StayStory, type ToldChange } from '@/lib/domain/stays/story';
import type { Period } from '@/lib/domain/time/calendar';
import { useAction } from './use-action';
import { useBooks, useSelected } from './use-books';

export const useQuote = (offer: Offer, dates: Period): Quote => useBooks(quoteFor, offer, dates);

export const useStayStory = (stayId: string): StayStory | undefined => useBooks(stayStory, stayId);

export const useToldChange = (change: StayChange): ToldChange => useBooks(tellChange, change);

export const usePayerName = (stayId: string): string | undefined => useBooks(payerNameOf, stayId);

export const useCompanions = (stay: Stay): Guest[] => useBooks(companionsOf, stay);

export const useChannelName = (id: string | undefined): string | undefined =>
  useSelected((books) => books.get('channels', id)?.name);

export const useCheckInTerms = () => useAction(checkInTerms).preview;
export const useChangeDates = () => useAction(withRoomTotal(changeDates));
export const useCorrectTimes = () => useAction(withRoomTotal(correctTimes));
export const useChangePrice = () => useAction(withRoomTotal(changePrice));
export const useMoveRoom = () => useAction(withRoomTotal(moveRoom));
export const useChangeGuest = () => useAction(changeGuest);
export const useChangeParty = () => useAction(changeParty);
export const useChangeChannel = () => useAction(changeChannel);
export const useSetPayer = () => useAction(withRoomTotal(setPayer));
export const useMarkSeen = () => useAction(markSeen);
