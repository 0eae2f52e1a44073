import type { TFunction } from 'i18next';
import type { Account, FolioOwner, Standing } from '@/lib/domain/folio/account';
import type { Folio, FolioLine } from '@/lib/domain/folio/folio';
import type { Charge } from '@/lib/domain/records/ledger';
import type { Format } from './format';

/** What it takes to put records into the user's language. */
export interface Words {
  t: TFunction;
  format: Format;
}

export const joinDetails = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

export const guestName = ({ t }: Words, { guest }: Pick<FolioOwner, 'guest'>): string =>
  guest?.fullName ?? t('common.unknownGuest');

/** The room, or that the folio is a bike rental's. */
export function placeName({ t }: Words, { room, rental }: Pick<FolioOwner, 'room' | 'rental'>): string {
  if (rental) return t('common.bikeRental');
  if (!room) return t('common.unknownRoom');
  // A name in words, such as "Garden suite", says what it is by itself.
  return /^\p{L}{3}/u.test(room.name) ? room.name : t('rooms.named', { name: room.name });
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

/** Where a folio stands, as a sentence. */
export function resultSentence({ t, format }: Words, { folio, standing }: Account): string {
  return t(`folio.result.${standing}`, { amount: format.figure(Math.abs(folio.balance)) });
}
