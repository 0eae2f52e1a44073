import { startOfMinute } from 'date-fns/startOfMinute';
import { propertyOf } from '@/lib/domain/books/property';
import { requiredFields } from '@/lib/domain/declarations/declarations';
import { checkAboveZero, splitPayment, type OverpaymentChoice } from '@/lib/domain/folio/payment-rules';
import { sumOf } from '@/lib/domain/money/arithmetic';
import { checkBookable, checkFeature } from '@/lib/domain/plans/plans';
import type { PaymentMethod } from '@/lib/domain/records/ledger';
import type { RateType } from '@/lib/domain/records/lodging';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { checkRoomFree } from '@/lib/domain/stays/occupancy';
import { checkPeriod, firstNightOf, measure } from '@/lib/domain/stays/periods';
import { firstHoursOf, rateOf } from '@/lib/domain/stays/rates';
import { earlier, toInstant, toWallTime, type Day, type Period } from '@/lib/domain/time/calendar';
import { checkIn } from './check-in';
import type { Desk } from './desk';
import { guestIdOf, type GuestChoice } from './guests';
import { momentOn, needStay, newGroup, postPayment, type Posted } from './posting';
import { openRoom } from './stay-details';
import { agreePrice, setPayer, type Price } from './stay-prices';
import { questionRoom, questionYears } from './stay-questions';

/** A price that is left out is the room's own. */
export interface ReservationInput extends Period, Partial<Omit<Price, 'afterUnits'>> {
  /** Made when the form opens, so that a second press of save books nothing more. */
  id: string;
  /** An hourly walk-in needs none, unless the declaration has required fields. */
  guest?: GuestChoice;
  roomId: string;
  rateType: RateType;
  adults?: number;
  channelId?: string;
  /** The company or agency that owes the room. */
  payer?: string;
  /** What a guest who is in hands over beyond the bill is kept as credit, unless `overpayment` says otherwise. */
  deposit?: { amount: number; method: PaymentMethod; day?: Day; overpayment?: OverpaymentChoice };
  /** The guest is here, and came at `start`. */
  checkInNow?: boolean;
  /** `start` only stands for the moment of saving. Hours move along with it. */
  startsWhenSaved?: boolean;
  /** A guest who walks in before 06:00 is not billed the night under way. */
  earlyArrival?: boolean;
}

function datesOf({ now }: Desk, { start, end, rateType, startsWhenSaved }: ReservationInput): Period {
  if (!startsWhenSaved) return { start, end };
  // On the minute, like every time that is typed, or an end typed later would fall seconds short of its hour.
  const minute = startOfMinute(now).getTime();
  return {
    start: toInstant(minute),
    end: rateType === 'hour' ? toInstant(minute + Date.parse(end) - Date.parse(start)) : end,
  };
}

function mayBeNameless({ books, tier }: Desk, { rateType, checkInNow }: ReservationInput): boolean {
  return rateType === 'hour' && checkInNow === true && requiredFields(books, tier).length === 0;
}

export function reserve(desk: Desk, input: ReservationInput): Posted {
  const { id, roomId, rateType, channelId, deposit, checkInNow, reason } = input;
  if (desk.books.get('stays', id)) return { account: desk.account(id) };
  const room = openRoom(desk, roomId);
  checkBookable(desk.books, desk.tier, room);
  const [rate, firstHours] = [rateOf(room, rateType), firstHoursOf(room, rateType)];
  if (rate === undefined) throw new Refusal('stays.refused.rateNotOffered', { field: 'rateType' });
  if (channelId) checkFeature(desk.tier, 'commissions');
  if (!input.guest && !mayBeNameless(desk, input)) throw new Refusal('input.required', { field: 'fullName' });

  const { timeZone } = propertyOf(desk.books);
  const dates = datesOf(desk, input);
  checkPeriod(dates, timeZone);
  const firstNight = firstNightOf(toWallTime(input.start, timeZone), !checkInNow || input.earlyArrival);
  desk.put('stays', {
    id,
    roomId,
    channelId,
    rateType,
    rate,
    firstHours,
    status: 'reserved',
    adults: input.adults ?? 1,
    ...measure(rateType, dates, timeZone, firstNight),
    guestId: input.guest && guestIdOf(desk, input.guest),
    commissionPct: channelId ? desk.need('channels', channelId).commissionPct : undefined,
    createdBy: desk.staffId,
    createdAt: desk.now,
  });
  if (!checkInNow) checkRoomFree(desk.books, needStay(desk, id), desk.now);
  questionYears(desk, needStay(desk, id));
  const agreed = { rate: input.rate ?? rate, firstHours: firstHours && (input.firstHours ?? firstHours), reason };
  agreePrice(desk, newGroup(desk), id, agreed);
  if (input.payer?.trim()) setPayer(desk, { stayId: id, payer: input.payer });
  if (checkInNow)
    checkIn(desk, { stayId: id, arrivedAt: input.startsWhenSaved ? desk.now : earlier(dates.start, desk.now) });
  questionRoom(desk, needStay(desk, id));
  if (!deposit) return { account: desk.account(id) };

  const { method, day, overpayment = 'credit' } = deposit;
  checkAboveZero(deposit.amount, 'deposit');
  const account = desk.account(id);
  const amount = sumOf(splitPayment(account, [account], { ...deposit, overpayment }), ([, part]) => part);
  const at = momentOn(desk, { stay: needStay(desk, id) }, day, 'depositDay');
  const kind = checkInNow && at === desk.now ? 'payment' : 'deposit';
  const lineId = postPayment(desk, newGroup(desk), id, { kind, amount, method, at }).id;
  return { account: desk.account(id), lineId, amount };
}
