import type { TFunction } from 'i18next';
import type { Account, FolioOwner, Standing } from '@/lib/domain/folio/account';
import type { Folio, FolioLine } from '@/lib/domain/folio/folio';
import type { Charge } from '@/lib/domain/records/ledger';
import type { RateType, Room } from '@/lib/domain/records/lodging';
import { bookedPeriod, offeredRateTypes, rateOf } from '@/lib/domain/stays/pricing';
import type { Format } from './format';

/** What it takes to put records into the user's language. */
export interface Words {
  t: TFunction;
  format: Format;
}

export const joinDetails = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

export const guestName = ({ t }: Words, { guest }: Pick<FolioOwner, 'guest'>): string =>
  guest?.fullName ?? t('common.unknownGuest');

/** A name in words, such as "Garden suite", says what it is by itself. */
export const roomName = (t: Words['t'], name: string): string =>
  /^\p{L}{3}/u.test(name) ? name : t('rooms.named', { name });

/** The room, or that the folio is a bike rental's. */
export function placeName({ t }: Words, { room, rental }: Pick<FolioOwner, 'room' | 'rental'>): string {
  if (rental) return t('common.bikeRental');
  if (!room) return t('common.unknownRoom');
  return roomName(t, room.name);
}

export const rateText = ({ t, format }: Words, rateType: RateType, rate: number): string =>
  t(`rooms.per.${rateType}`, { amount: format.money(rate) });

export const roomRates = (words: Words, room: Room): string[] =>
  offeredRateTypes(room).map((rateType) => rateText(words, rateType, rateOf(room, rateType) ?? 0));

export const roomDetails = (words: Words, room: Room): string =>
  joinDetails(room.type, words.t('rooms.sleeps', { count: room.capacity }), ...roomRates(words, room));

export function periodText(
  { format }: Words,
  { stay, rental }: Pick<FolioOwner, 'stay' | 'rental'>,
): string | undefined {
  return stay ? format.period(bookedPeriod(stay)) : rental && format.moment(rental.start);
}

function chargeTitle({ t }: Words, { label, description, kind, qty, unitsReturned }: Charge): string {
  if (!label) return description || t(`folio.kind.${kind}`);
  if (label !== 'night' && label !== 'hour' && label !== 'month') return t(`folio.label.${label}`);
  const units = t(`stays.units.${label}`, { count: unitsReturned ?? qty });
  return t(kind === 'discount' ? 'folio.label.shortened' : 'folio.label.room', { units });
}

export function lineTitle(words: Words, line: FolioLine, folio: Folio): string {
  const { t } = words;
  if (line.type === 'payment') {
    return joinDetails(t(`folio.kind.${line.record.kind}`), t(`folio.methods.${line.record.method}`));
  }
  const { targetId, label, description } = line.record;
  const target = label ? undefined : folio.lines.find(({ id }) => id === targetId);
  if (target?.type !== 'charge') return chargeTitle(words, line.record);
  return joinDetails(t('folio.label.discountOn', { charge: chargeTitle(words, target.record) }), description);
}

/** The figure and its word, such as "$90.00 Due". */
export function balanceText({ t, format }: Words, balance: number, standing: Standing): string {
  return `${format.money(Math.abs(balance))} ${t(`folio.standing.${standing}`)}`;
}

/** A folio after an action, and the line that the action posted. */
interface Outcome {
  account: Account;
  lineId?: string;
}

export const postedLine = ({ account, lineId }: Outcome): FolioLine | undefined =>
  account.folio.lines.find(({ id }) => id === lineId);

export const postedAmount = (outcome: Outcome): number => Math.abs(postedLine(outcome)?.amount ?? 0);

/** What saving will do, such as "Record 90.00 cash. Nothing left to pay." */
export function outcomeSentence({ t, format }: Words, outcome: Outcome): string {
  const { folio, standing } = outcome.account;
  const result = t(`folio.result.${standing}`, { amount: format.figure(Math.abs(folio.balance)) });
  const line = postedLine(outcome);
  if (line?.type !== 'payment') return result;
  const { kind, amount, method } = line.record;
  const key = kind === 'refund' ? 'folio.refund.sentence' : 'folio.payment.sentence';
  return `${t(key, { amount: format.figure(amount), method: t(`folio.byMethod.${method}`) })} ${result}`;
}

export const ID_TYPES = ['passport', 'id_card', 'licence', 'other'] as const;

/** A restored or scanned ID type that is none of the usual ones stays as it was written. */
export function idTypeName({ t }: Words, idType: string): string {
  const known = ID_TYPES.find((each) => each === idType);
  return known ? t(`guests.idTypes.${known}`) : idType;
}
