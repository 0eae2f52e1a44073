import { z } from 'zod';
import { amount, flag, id, instant, optional, stamped, text } from './fields';

export const bikeSchema = stamped.extend({
  plate: z.string().min(1),
  model: text,
  dailyRate: amount,
  /** Only `maintenance` is relied on. Whether a bike is out follows from its rentals. */
  status: z.enum(['available', 'rented', 'maintenance']),
});

export const bikeRentalSchema = stamped.extend({
  bikeId: id,
  stayId: optional(id),
  guestId: id,
  start: instant,
  plannedEnd: optional(instant),
  /** When the bike came back, or the rental was cancelled. */
  end: optional(instant),
  dailyRate: amount,
  deposit: amount,
  cancelled: flag,
});

export type Bike = z.output<typeof bikeSchema>;
export type BikeRental = z.output<typeof bikeRentalSchema>;
