import { useState } from 'react';
import { useRules } from '@/components/forms/use-rules';
import type { Room } from '@/lib/domain/records/lodging';
import type { RoomState } from '@/lib/domain/rooms/board';
import { arrivalOf, usualTimes, type BookingTimes } from '@/lib/domain/stays/booking-times';
import { offeredRateTypes } from '@/lib/domain/stays/rates';
import { fromWallTime, toWallTime, type Day } from '@/lib/domain/time/calendar';
import { useRecordId } from '@/lib/hooks/use-action';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { useBoard, useRoom } from '@/lib/hooks/use-rooms';
import { useReserve } from '@/lib/hooks/use-stays';

/** Stands in for the guest where a booking is only tried. */
export const ANYBODY = { fullName: '?' };

export type BookingParams = { roomId?: string; day?: Day; walkIn?: string };

export interface BookingStart {
  roomId: string;
  times: BookingTimes;
}

const BEST_FIRST: RoomState[] = ['vacant', 'dirty', 'reserved', 'occupied'];

/** What the reservation form opens on: the room that was asked for, or else the best one that is free. */
export function useBookingStart({ roomId, day, walkIn }: BookingParams): BookingStart {
  const { zone } = useWords().format;
  const [rules, id, reserve, asked, { tiles }] = [useRules(), useRecordId(), useReserve(), useRoom(roomId), useBoard()];
  const [start] = useState(() => {
    const now = currentInstant();
    const clock = toWallTime(now, zone);
    const timesIn = (room: Room | undefined): BookingTimes => {
      const rateType = (room && offeredRateTypes(room)[0]) ?? 'night';
      return usualTimes(rateType, rules.day.safeParse(day).data ?? clock.day, now, zone, walkIn ? clock : undefined);
    };
    const isFree = (room: Room): boolean => {
      const times = timesIn(room);
      const dates = { start: fromWallTime(arrivalOf(times), zone), end: fromWallTime(times.end, zone) };
      return !reserve.preview({ id, roomId: room.id, rateType: times.rateType, guest: ANYBODY, ...dates }).refusal;
    };
    const rooms = BEST_FIRST.flatMap((best) => tiles.filter(({ state }) => state === best).map(({ room }) => room));
    const room = asked ?? rooms.find(isFree) ?? rooms[0] ?? tiles[0]?.room;
    return { roomId: room?.id ?? '', times: timesIn(room) };
  });
  return start;
}
