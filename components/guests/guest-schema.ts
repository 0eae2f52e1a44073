import type { z } from 'zod';
import type { Rules } from '@/components/forms/use-rules';
import type { Guest } from '@/lib/domain/records/lodging';

/** The guest's inputs, for the guest form and the reservation form alike. */
export function guestShape(rules: Rules, required: string[]) {
  const text = (name: keyof Guest) => (required.includes(name) ? rules.text : rules.optionalText);
  return {
    fullName: text('fullName'),
    phone: text('phone').transform((phone) => phone || undefined),
    idType: text('idType'),
    idNumber: text('idNumber'),
    nationality: text('nationality'),
    birthDate: required.includes('birthDate') ? rules.day : rules.optionalDay,
    note: rules.optionalNote,
  } satisfies Partial<Record<keyof Guest, z.ZodType>>;
}

export type GuestField = keyof ReturnType<typeof guestShape>;

export function guestDefaults(guest: Partial<Guest> | undefined): Record<GuestField, string> {
  const {
    fullName = '',
    phone = '',
    idType = '',
    idNumber = '',
    nationality = '',
    birthDate = '',
    note = '',
  } = guest ?? {};
  return { fullName, phone, idType, idNumber, nationality, birthDate, note };
}
