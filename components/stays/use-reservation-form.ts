import { router } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { guestDefaults, guestShape } from '@/components/guests/guest-schema';
import type { ReservationInput } from '@/lib/actions/bookings';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import { RATE_TYPES, type Guest, type RateType, type Room } from '@/lib/domain/records/lodging';
import { defaultStart, endAfter, endAfterMoving, measure } from '@/lib/domain/stays/periods';
import { offeredRateTypes } from '@/lib/domain/stays/rates';
import { dayOf, toWallTime, type Day } from '@/lib/domain/time/calendar';
import { useRecordId } from '@/lib/hooks/use-action';
import { useRequiredGuestFields } from '@/lib/hooks/use-guests';
import { currentInstant } from '@/lib/hooks/use-now';
import { useUsualMethod } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useReserve } from '@/lib/hooks/use-stays';
import { usePeriodOf } from './StayDatesFields';
import { useMovedToast } from './use-stay-moves';

interface ReservationPrefill {
  room?: Room;
  guest?: Guest;
  day?: Day;
}

/** The reservation form's values, and how a change to one carries on to the others. */
export function useReservationForm(prefill: ReservationPrefill) {
  const { zone } = useWords().format;
  const rules = useRules();
  const usualMethod = useUsualMethod();
  const id = useRecordId();
  const reserve = useReserve();
  const announce = useMovedToast();
  const periodOf = usePeriodOf();
  const required = useRequiredGuestFields();
  const [guest, setGuest] = useState(prefill.guest);

  const dayOrToday = (day?: Day): Day => rules.day.safeParse(day).data ?? dayOf(currentInstant(), zone);
  const usualDates = (rateType: RateType, day?: Day, isNow = false) => {
    const start = defaultStart(isNow ? 'hour' : rateType, dayOrToday(isNow ? undefined : day), currentInstant(), zone);
    return { rateType, start, end: endAfter(rateType, start, 1, zone) };
  };

  const form = useActionForm({
    schema: z
      .object({
        ...guestShape(rules, guest ? [] : ['fullName', ...required]),
        roomId: rules.chosen,
        rateType: rules.choice(RATE_TYPES),
        start: rules.instant,
        end: rules.instant,
        checkInNow: z.boolean(),
        adults: rules.wholeNumber(1, 99),
        channelId: z.string(),
        deposit: rules.optionalMoney,
        method: rules.choice(PAYMENT_METHODS),
      })
      .transform(
        ({
          roomId,
          rateType,
          start,
          end,
          checkInNow,
          adults,
          channelId,
          deposit,
          method,
          ...newGuest
        }): ReservationInput => ({
          ...{ id, roomId, rateType, start, end, checkInNow, adults },
          guest: guest ? { id: guest.id } : newGuest,
          channelId: channelId || undefined,
          deposit: deposit ? { amount: deposit, method } : undefined,
        }),
      ),
    defaults: {
      ...guestDefaults(undefined),
      roomId: prefill.room?.id ?? '',
      ...usualDates((prefill.room && offeredRateTypes(prefill.room)[0]) ?? 'night', prefill.day),
      checkInNow: false,
      adults: '1',
      channelId: '',
      deposit: '',
      method: usualMethod,
    },
    async save(input) {
      const posted = await reserve.run(input);
      router.replace({ pathname: '/stays/[id]', params: { id } });
      announce(posted);
    },
  });

  const { roomId, rateType, start, checkInNow } = form.values;
  const period = periodOf(form.values);
  const chooseRateType = (chosen: RateType): void => {
    if (chosen !== rateType) form.fill(usualDates(chosen, start.day, checkInNow));
  };

  return {
    form,
    guest,
    setGuest,
    /** Known as soon as the room and the dates are, whoever the guest will be. */
    refusal: reserve.preview(period && { id, roomId, rateType, checkInNow, guest: { fullName: id }, ...period })
      .refusal,
    chooseRateType,
    chooseRoom(room: Room | undefined): void {
      if (!room) return;
      form.fill({ roomId: room.id });
      const offered = offeredRateTypes(room);
      if (!offered.includes(rateType)) chooseRateType(offered[0] ?? rateType);
    },
    setCheckInNow(isNow: boolean): void {
      const now = toWallTime(currentInstant(), zone);
      const end = period
        ? endAfterMoving(rateType, measure(rateType, period, zone), now, zone)
        : endAfter(rateType, now, 1, zone);
      form.fill({ checkInNow: isNow, ...(isNow && { start: now, end }) });
    },
  };
}
