import { RATE_TYPES, type FirstHours, type RateType, type RoomRecord } from '../records/lodging';
import type { Stay } from '../records/stays';

const RATE_FIELDS = { hour: 'rateHour', night: 'rateNight', month: 'rateMonth' } as const;

export const rateOf = (room: RoomRecord, rateType: RateType): number | undefined => room[RATE_FIELDS[rateType]];

export const firstHoursOf = (room: RoomRecord, rateType: RateType): FirstHours | undefined =>
  rateType === 'hour' ? room.firstHours : undefined;

export const offeredRateTypes = (room: RoomRecord): RateType[] =>
  RATE_TYPES.filter((rateType) => rateOf(room, rateType) !== undefined);

export const isSameFirstHours = (a: FirstHours | undefined, b: FirstHours | undefined): boolean =>
  a?.hours === b?.hours && a?.price === b?.price;

type RoomPrice = Pick<Stay, 'rate' | 'firstHours'>;

/** The new room's own price, where that is neither the old room's nor the one agreed. */
export function priceAfterMove(stay: Stay, from: RoomRecord | undefined, to: RoomRecord): RoomPrice | undefined {
  const priceOf = (room: RoomRecord): Partial<RoomPrice> => ({
    rate: rateOf(room, stay.rateType),
    firstHours: firstHoursOf(room, stay.rateType),
  });
  const { rate, firstHours } = priceOf(to);
  const isKnown = [stay, from && priceOf(from)].some(
    (known) => known?.rate === rate && isSameFirstHours(known?.firstHours, firstHours),
  );
  return rate === undefined || isKnown ? undefined : { rate, firstHours };
}
