import { z } from 'zod';
import { OVERPAYMENT_CHOICES } from '@/components/folio/MoneyFields';
import type { Rules } from '@/components/forms/use-rules';
import { guestShape } from '@/components/guests/guest-schema';
import type { Words } from '@/lib/documents/wording';
import { PAYMENT_METHODS } from '@/lib/domain/records/ledger';
import { RATE_TYPES, type Guest } from '@/lib/domain/records/lodging';
import { fieldsLacking, type DeclarationField } from '@/lib/domain/declarations/declarations';
import { startsInPast } from '@/lib/domain/stays/time-billed';
import type { Instant } from '@/lib/domain/time/calendar';

interface Context {
  guest: Guest | undefined;
  required: DeclarationField[];
  now: Instant;
}

/** Whether a name is needed is for the action to say, since an hourly walk-in may do without. */
export function reservationSchema({ t, format }: Words, rules: Rules, { guest, required, now }: Context) {
  return z
    .object({
      ...guestShape(rules, guest ? [] : required),
      scan: z.string(),
      roomId: rules.chosen,
      rateType: rules.choice(RATE_TYPES),
      start: rules.instant,
      end: rules.instant,
      walkInAt: rules.instant.optional(),
      arrived: rules.choice(['yes', 'no']).optional(),
      earlyArrival: z.boolean(),
      // Until they are typed over, the prices are the room's.
      rate: rules.optionalMoney.optional(),
      firstPrice: rules.optionalMoney.optional(),
      reason: rules.optionalText,
      adults: rules.wholeNumber(1, 99),
      channelId: z.string(),
      payer: rules.optionalText,
      deposit: rules.optionalMoney,
      depositDay: rules.optionalDay,
      method: rules.choice(PAYMENT_METHODS),
      overpayment: rules.choice(OVERPAYMENT_CHOICES).optional(),
    })
    .transform((read, context) => {
      const { fullName, phone, idType, idNumber, nationality, birthDate, note, walkInAt, deposit, method } = read;
      const need = (field: string, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      const isPast = !walkInAt && startsInPast(read.rateType, read.start, now, format.zone);
      const checkInNow = walkInAt !== undefined || (isPast && read.arrived === 'yes');
      if (isPast && !read.arrived) need('arrived', t('input.choose'));
      if (isPast && deposit && !read.depositDay) need('depositDay', t('input.day'));
      for (const field of checkInNow ? fieldsLacking(guest, required) : [])
        if (!read[field]) need(field, t('input.required'));

      const { roomId, rateType, end, earlyArrival, rate, reason, adults, payer, scan, firstPrice, overpayment } = read;
      return {
        typedGuest: { fullName, phone, idType, idNumber, nationality, birthDate, note },
        scan,
        firstPrice,
        booking: {
          roomId,
          rateType,
          end,
          checkInNow,
          earlyArrival,
          rate,
          reason,
          adults,
          payer,
          start: walkInAt ?? read.start,
          startsWhenSaved: walkInAt !== undefined,
          channelId: read.channelId || undefined,
          deposit: deposit
            ? { amount: deposit, method, overpayment, day: isPast ? read.depositDay : undefined }
            : undefined,
        },
      };
    });
}
