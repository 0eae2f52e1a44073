import type { z } from 'zod';
import type { Books } from '../books/books';
import type { Expense } from '../records/expenses';
import { amount, day, instant, percent } from '../records/fields';
import { RATE_TYPES, firstHoursSchema, type Guest, type RoomRecord } from '../records/lodging';
import { fieldIn } from '../records/quarantine';
import { stayStatus, type Booking } from '../records/stays';

type Lost<Whole> = Partial<Whole> & { id: string };

/** What the form of a record that is no line of a folio can be opened with. */
export interface LostForms {
  guest?: Lost<Guest>;
  room?: Lost<RoomRecord>;
  booking?: Lost<Booking>;
  expense?: Lost<Expense>;
}

const GUEST_TEXTS = ['fullName', 'phone', 'idType', 'idNumber', 'nationality', 'note'] as const;

export function readLostForms(books: Books, table: string, id: string, rawJson: string): LostForms {
  // A backup shows a stay as it now is, and has the booking's own values at the end.
  const text = (field: string): string | undefined =>
    fieldIn(rawJson.split('"asBooked"')[1] ?? '', field) ?? fieldIn(rawJson, field);
  const valid = <Value>(schema: z.ZodType<Value>, field: string): Value | undefined =>
    schema.safeParse(text(field)).data;
  const figure = (field: string, schema: z.ZodType<number> = amount): number | undefined =>
    schema.safeParse(Number(text(field))).data;
  const known = (of: 'rooms' | 'guests' | 'channels', field: string): string | undefined =>
    books.get(of, text(field))?.id;
  const firstHours = firstHoursSchema.safeParse({ hours: figure('hours'), price: figure('price') }).data;

  switch (table) {
    case 'guests':
      return {
        guest: {
          ...Object.fromEntries(GUEST_TEXTS.flatMap((field) => (text(field) ? [[field, text(field)]] : []))),
          id,
          birthDate: valid(day, 'birthDate'),
        },
      };
    case 'rooms': {
      const [rateHour, rateNight, rateMonth] = ['rateHour', 'rateNight', 'rateMonth'].map((field) => figure(field));
      const [name, type, capacity] = [text('name'), text('type'), figure('capacity')];
      return { room: { id, name, type, capacity, rateHour, rateNight, rateMonth, firstHours } };
    }
    case 'stays':
      return {
        booking: {
          id,
          roomId: known('rooms', 'roomId'),
          guestId: known('guests', 'guestId'),
          channelId: known('channels', 'channelId'),
          commissionPct: figure('commissionPct', percent),
          rateType: RATE_TYPES.find((rateType) => rateType === text('rateType')),
          rate: figure('rate'),
          firstHours,
          adults: figure('adults'),
          plannedStart: valid(instant, 'plannedStart'),
          plannedEnd: valid(instant, 'plannedEnd'),
          firstNight: valid(day, 'firstNight'),
          status: valid(stayStatus, 'status'),
          actualIn: valid(instant, 'actualIn'),
          actualOut: valid(instant, 'actualOut'),
        },
      };
    case 'expenses':
      return {
        expense: {
          id,
          amount: figure('amount'),
          category: text('category'),
          date: valid(day, 'date'),
          note: text('note'),
        },
      };
    default:
      return {};
  }
}
