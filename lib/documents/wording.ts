import type { TFunction } from 'i18next';
import type { FolioOwner, Standing } from '@/lib/domain/folio/account';
import type { FirstHours, RateType, RoomRecord } from '@/lib/domain/records/lodging';
import { realPeriod } from '@/lib/domain/stays/periods';
import { firstHoursOf, offeredRateTypes, rateOf } from '@/lib/domain/stays/rates';
import type { Format } from './format';

/** What it takes to put records into the user's language. */
export interface Words {
  t: TFunction;
  format: Format;
}

export const joinDetails = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** Whoever owes a folio: its payer, or else its guest. */
export const guestName = ({ t }: Words, { payer, guest, stay }: Pick<FolioOwner, 'payer' | 'guest' | 'stay'>): string =>
  payer ?? guest?.fullName ?? t(stay && !stay.guestId ? 'stays.walkIn' : 'common.unknownGuest');

/** A name in words, such as "Garden suite", says what it is by itself. */
export const roomName = (t: Words['t'], name: string): string =>
  /^\p{L}{3}/u.test(name) ? name : t('rooms.named', { name });

/** The room, or that the folio is a bike rental's or an opening balance. */
export function placeName(
  { t }: Words,
  { room, rental, isOpening }: Pick<FolioOwner, 'rental' | 'isOpening'> & { room?: { name: string } },
): string {
  if (isOpening) return t('folio.opening');
  if (rental) return t('common.bikeRental');
  if (!room) return t('common.unknownRoom');
  return roomName(t, room.name);
}

export const firstHoursText = ({ t, format }: Words, { hours, price }: FirstHours): string =>
  t('rooms.firstHours.price', { count: hours, amount: format.money(price) });

export function rateText(words: Words, rateType: RateType, rate: number, firstHours?: FirstHours): string {
  const each = words.t(`rooms.per.${rateType}`, { amount: words.format.money(rate) });
  return firstHours ? words.t('rooms.firstHours.then', { first: firstHoursText(words, firstHours), each }) : each;
}

export const roomRates = (words: Words, room: RoomRecord): string[] =>
  offeredRateTypes(room).map((rateType) =>
    rateText(words, rateType, rateOf(room, rateType) ?? 0, firstHoursOf(room, rateType)),
  );

export const roomDetails = (words: Words, room: RoomRecord): string =>
  joinDetails(room.type, words.t('rooms.sleeps', { count: room.capacity }), ...roomRates(words, room));

export function periodText(
  { format }: Words,
  { stay, rental }: Pick<FolioOwner, 'stay' | 'rental'>,
): string | undefined {
  return stay ? format.period(realPeriod(stay)) : rental && format.moment(rental.start);
}

/** The figure and its word, such as "$90.00 Due". */
export function balanceText({ t, format }: Words, balance: number, standing: Standing): string {
  return `${format.money(Math.abs(balance))} ${t(`folio.standing.${standing}`)}`;
}

export const ID_TYPES = ['passport', 'id_card', 'licence', 'other'] as const;

/** A restored or scanned ID type that is none of the usual ones stays as it was written. */
export function idTypeName({ t }: Words, idType: string): string {
  const known = ID_TYPES.find((each) => each === idType);
  return known ? t(`guests.idTypes.${known}`) : idType;
}
