import { router } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { guestDefaults } from '@/components/guests/guest-schema';
import { useGuestChoice } from '@/components/guests/use-guest-choice';
import type { ReservationInput } from '@/lib/actions/bookings';
import type { GuestChoice } from '@/lib/actions/guests';
import { fieldsLacking } from '@/lib/domain/declarations/declarations';
import type { Guest, RateType, Room } from '@/lib/domain/records/lodging';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { arrivalOf, firstNightFor, isGuestHere, retimed, type BookingTimes } from '@/lib/domain/stays/booking-times';
import { firstHoursOf, offeredRateTypes, rateOf } from '@/lib/domain/stays/rates';
import { startsInPast } from '@/lib/domain/stays/time-billed';
import { toWallTime } from '@/lib/domain/time/calendar';
import { useRecordId } from '@/lib/hooks/use-action';
import { useUsualMethod } from '@/lib/hooks/use-folios';
import { useRequiredGuestFields } from '@/lib/hooks/use-guests';
import { currentInstant, useNow } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { useRooms } from '@/lib/hooks/use-rooms';
import { useSaveWithScan } from '@/lib/hooks/use-scan';
import { useReserve } from '@/lib/hooks/use-stays';
import { reservationSchema } from './reservation-schema';
import { usePeriodOf } from './StayDatesFields';
import { ANYBODY, type BookingStart } from './use-booking-start';
import { useMovedToast } from './use-stay-moves';

type Read = z.output<ReturnType<typeof reservationSchema>>;

export type Reservation = ReturnType<typeof useReservationForm>;

/** The reservation form's values, and how a change to one carries on to the others. */
export function useReservationForm(opening: BookingStart, knownGuest: Guest | undefined) {
  const words = useWords();
  const { zone } = words.format;
  const rules = useRules();
  const [id, now, rooms, required] = [useRecordId(), useNow(), useRooms(), useRequiredGuestFields()];
  const [reserve, guestChoice, saveWithScan] = [useReserve(), useGuestChoice(), useSaveWithScan()];
  const announce = useMovedToast();
  const periodOf = usePeriodOf();
  const [guest, setGuest] = useState(knownGuest);
  const [typed, setTyped] = useState<{ start?: true; end?: true }>({});
  const roomWith = (roomId: string): Room | undefined => rooms.find((room) => room.id === roomId);

  function inputOf({ booking, firstPrice }: Read, choice: GuestChoice | undefined): ReservationInput {
    const listed = roomWith(booking.roomId)?.firstHours;
    return { ...booking, id, guest: choice, firstHours: listed && { ...listed, price: firstPrice ?? listed.price } };
  }

  /** What a walk-in hands over beyond the bill. A tenant's is rent paid ahead. */
  function excessOf(read: Read | undefined): number {
    const deposit = read?.booking.startsWhenSaved && read.booking.deposit;
    if (!deposit) return 0;
    const { result } = reserve.preview({ ...inputOf(read, ANYBODY), deposit: { ...deposit, overpayment: 'credit' } });
    return result?.account.standing === 'credit' && result.account.folio.billed > 0 ? -result.account.folio.balance : 0;
  }

  const form = useActionForm({
    schema: reservationSchema(words, rules, { guest, required, now }),
    defaults: {
      ...guestDefaults(undefined),
      ...opening.times,

      roomId: opening.roomId,
      rate: undefined,
      firstPrice: undefined,
      reason: '',

      scan: '',
      adults: '1',
      channelId: '',
      payer: '',

      deposit: '',
      depositDay: '',
      method: useUsualMethod(),
      overpayment: undefined,
    },
    async save(read) {
      const { typedGuest, scan, booking } = read;
      const excess = excessOf(read);
      if (excess > 0 && booking.deposit && !booking.deposit.overpayment)
        throw new Refusal('folio.refused.chooseOverpayment', {
          field: 'overpayment',
          amount: booking.deposit.amount - excess,
        });
      const book = (choice?: GuestChoice) => reserve.run(inputOf(read, choice));
      const isNameless = !guest && !scan && !Object.values(typedGuest).some(Boolean);
      const posted = await (isNameless
        ? book()
        : saveWithScan(await guestChoice(typedGuest, guest, setGuest), scan, book));
      router.replace({ pathname: '/stays/[id]', params: { id } });
      announce(posted);
    },
  });

  const { values, read } = form;
  const { roomId, rateType, earlyArrival } = values;
  const room = roomWith(roomId);
  const start = rules.instant.safeParse(values.start).data;
  const isPast = !values.walkInAt && start !== undefined && startsInPast(rateType, start, now, zone);
  const times: BookingTimes = { ...values, arrived: isPast ? values.arrived : undefined };
  const isHere = isGuestHere(times);
  const period = periodOf({ start: arrivalOf(times), end: times.end });

  const listed = { rate: (room && rateOf(room, rateType)) ?? 0, firstHours: room && firstHoursOf(room, rateType) };
  const agreed = (text: string | undefined): number | undefined => rules.optionalMoney.safeParse(text).data;
  const rate = agreed(values.rate) ?? listed.rate;
  const firstHours = listed.firstHours && {
    ...listed.firstHours,
    price: agreed(values.firstPrice) ?? listed.firstHours.price,
  };

  function retime(choice: Partial<BookingTimes>): void {
    const dates = period && start && retimed(times, choice, typed, currentInstant(), zone);
    form.fill({ ...choice, ...dates });
  }

  function chooseRateType(chosen: RateType): void {
    if (chosen === rateType) return;
    form.fill({ rate: undefined, firstPrice: undefined });
    retime({ rateType: chosen });
  }

  return {
    form,
    guest,
    setGuest,
    room,
    times,
    isPast,
    isHere,
    listed,
    retime,
    chooseRateType,
    offer: { rateType, rate, firstHours, firstNight: period && firstNightFor(times) },
    isLowered: rate < listed.rate || (firstHours?.price ?? 0) < (listed.firstHours?.price ?? 0),
    lacking: isHere ? fieldsLacking(guest, required) : [],
    excess: excessOf(read),
    outcome: reserve.preview(read && inputOf(read, ANYBODY)),
    /** Known as soon as the room and the dates are, whatever else is still to be filled in. */
    refusal: reserve.preview(
      period && { id, roomId, rateType, earlyArrival, checkInNow: isHere, guest: ANYBODY, ...period },
    ).refusal,
    noteTyped: (name: 'start' | 'end'): void => setTyped({ ...typed, [name]: true }),
    setCheckInNow: (isNow: boolean): void =>
      retime({ walkInAt: isNow ? toWallTime(currentInstant(), zone) : undefined }),
    chooseRoom(chosenId: string): void {
      const chosen = roomWith(chosenId);
      const offered = chosen ? offeredRateTypes(chosen) : [];
      form.fill({ roomId: chosenId });
      if (!offered.includes(rateType)) chooseRateType(offered[0] ?? rateType);
    },
  };
}
