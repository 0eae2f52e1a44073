import type { Account, FolioOwner } from '@/lib/domain/folio/account';
import { findLine, type Folio } from '@/lib/domain/folio/folio';
import type { FolioLine, RoomLine } from '@/lib/domain/folio/lines';
import { monthsCovered } from '@/lib/domain/folio/rent';
import { namingOf } from '@/lib/domain/invoices/lines';
import type { ChargeNaming } from '@/lib/domain/records/invoices';
import { DAYS_IN_MONTH } from '@/lib/domain/stays/periods';
import { dayOf, shiftDay, startOfDay, type Instant } from '@/lib/domain/time/calendar';
import { guestName, joinDetails, placeName, type Words } from './wording';

/** Months of rent by their dates, from the first day of one to the last day of another: 10 Jun – 9 Jul. */
export function monthsText({ format }: Words, first: Instant, last = first): string {
  const end = startOfDay(shiftDay(dayOf(last, format.zone), DAYS_IN_MONTH - 1), format.zone);
  return format.period({ start: first, end });
}

export function chargeTitle(
  words: Words,
  { label, description, kind, units = 1, month }: ChargeNaming,
  target?: ChargeNaming,
): string {
  const { t } = words;
  if (!label && target)
    return joinDetails(t('folio.label.discountOn', { charge: chargeTitle(words, target) }), description);
  if (!label) return description || t(`folio.kind.${kind}`);
  if (label !== 'night' && label !== 'hour' && label !== 'month') return t(`folio.label.${label}`);
  const isGivenBack = kind === 'discount' || units < 0;
  if (month)
    return t(isGivenBack ? 'folio.label.rentDropped' : 'folio.label.rent', { month: monthsText(words, month) });
  return t(isGivenBack ? 'folio.label.shortened' : 'folio.label.room', {
    units: t(`stays.units.${label}`, { count: Math.abs(units) }),
  });
}

function roomLineTitle(words: Words, { record, rateType: label, units, month, discount, price }: RoomLine): string {
  const { t, format } = words;
  const during = month && monthsText(words, month.start);
  if (discount) {
    const percent = discount.percent !== undefined && `${format.decimal(discount.percent)}%`;
    return joinDetails(
      t(price.total < 0 ? 'folio.label.discountEnded' : 'folio.label.roomDiscount'),
      percent,
      during,
      discount.reason,
    );
  }
  if (units === 0) return joinDetails(t('folio.label.priceChanged'), during, record.reason);
  if (units < 0 && record.kind === 'payer') return joinDetails(t('folio.label.otherPayer'), during);
  if (units < 0 && record.kind === 'status' && record.status === 'reserved')
    return joinDetails(t('folio.label.checkInUndone'), during);
  return chargeTitle(words, { kind: 'room', label, units, month: month?.start });
}

export function lineTitle(words: Words, line: FolioLine): string {
  if (line.type === 'room') return roomLineTitle(words, line);
  if (line.type === 'charge') return chargeTitle(words, namingOf(line.record), line.target && namingOf(line.target));
  return joinDetails(
    words.t(`folio.kind.${line.kind}`),
    line.type === 'payment' && words.t(`folio.methods.${line.record.method}`),
  );
}

/** On a tenant's payment: the rent that it went to. */
export function monthsPaidText(words: Words, { stay, folio }: Account, line: FolioLine): string | undefined {
  const months = stay?.rateType === 'month' && line.effect.refundable > 0 ? monthsCovered(folio, line) : [];
  return months[0] && words.t('folio.rent.paidFor', { month: monthsText(words, months[0], months.at(-1)) });
}

/** The labelled figures that add up to a balance. Charges and payments are always among them. */
export function balanceParts({ t, format }: Words, folio: Folio): [label: string, value: string][] {
  const parts = [
    ['folio.opening', folio.opening],
    ['folio.totals.net', folio.net, 'always'],
    ['folio.tax', folio.tax],
    ['folio.totals.received', -folio.received, 'always'],
    ['folio.totals.refunded', folio.refunded],
    [folio.moved > 0 ? 'folio.kind.credit_in' : 'folio.kind.credit_out', -folio.moved],
    ['folio.kind.payer_kept', -folio.keptByPayers],
    ['folio.kind.write_off', -folio.writtenOff],
  ] as const;
  return parts
    .filter(([, amount, always]) => always ?? amount !== 0)
    .map(([key, amount]) => [t(key), format.money(amount)]);
}

export const folioName = (words: Words, owner: FolioOwner): string =>
  joinDetails(placeName(words, owner), guestName(words, owner));

export function standingSentence({ t, format }: Words, { folio, standing, payer }: Account): string {
  const amount = format.figure(Math.abs(folio.balance));
  return payer && standing === 'credit'
    ? t('folio.payer.inCredit', { payer, amount })
    : t(`folio.result.${standing}`, { amount });
}

/** A folio after an action, and what the action posted. */
interface Outcome {
  account: Account;
  lineId?: string;
  amount?: number;
}

export const postedLine = ({ account, lineId }: Outcome): FolioLine | undefined => findLine(account.folio, lineId);

/** What saving will do, such as "Record 90.00 cash. Nothing left to pay." */
export function outcomeSentence(words: Words, outcome: Outcome): string {
  const { t, format } = words;
  const result = standingSentence(words, outcome.account);
  const line = postedLine(outcome);
  if (line?.type !== 'payment') return result;
  const { amount = line.record.amount } = outcome;
  const key = line.effect.money < 0 ? 'folio.refund.sentence' : 'folio.payment.sentence';
  return `${t(key, { amount: format.figure(amount), method: t(`folio.byMethod.${line.record.method}`) })} ${result}`;
}
