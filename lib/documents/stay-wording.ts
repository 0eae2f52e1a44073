import type { Account } from '@/lib/domain/folio/account';
import { sumOf } from '@/lib/domain/money/arithmetic';
import type { RateType } from '@/lib/domain/records/lodging';
import type { ChangeOf, Stay, StayPeriod } from '@/lib/domain/records/stays';
import { bookedPeriod } from '@/lib/domain/stays/periods';
import type { Quote } from '@/lib/domain/stays/quote';
import type { ToldChange } from '@/lib/domain/stays/story';
import { hasArrived } from '@/lib/domain/stays/terms';
import { shiftDay } from '@/lib/domain/time/calendar';
import { monthsText, outcomeSentence } from './line-wording';
import { firstHoursText, joinDetails, rateText, roomName, type Words } from './wording';

export const unitsText = ({ t }: Words, rateType: RateType, count: number): string =>
  t(`stays.units.${rateType}`, { count });

/** 10 Jun – 12 Jun, 2 nights */
export const lengthText = (words: Words, rateType: RateType, period: StayPeriod): string =>
  `${words.format.period(bookedPeriod(period))}, ${unitsText(words, rateType, period.units)}`;

/** 2 nights × $50.00 + 1 night × $90.00, with $19.00 tax */
export function quoteText(words: Words, rateType: RateType, { parts, saved, tax }: Quote): string {
  const { t, format } = words;
  const terms = parts.map(({ units, unitPrice, isFlat }) =>
    isFlat
      ? firstHoursText(words, { hours: units, price: unitPrice })
      : `${unitsText(words, rateType, units)} × ${format.money(unitPrice)}`,
  );
  return [
    terms.join(' + '),
    saved > 0 && t('stays.lessDiscount', { amount: format.money(saved) }),
    tax > 0 && t('folio.withTax', { amount: format.money(tax) }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Names the hour, night or month that follows so many of the stay's, as the start of a new price. */
export function fromUnitText(words: Words, stay: Stay, afterUnits: number): string {
  const { t, format } = words;
  if (stay.rateType === 'night')
    return t('stays.price.from.night', { day: format.day(shiftDay(stay.firstNight, afterUnits), 'EEE d MMM') });
  const month = stay.monthStarts[afterUnits];
  return month
    ? t('stays.price.from.month', { month: monthsText(words, month) })
    : t('stays.price.from.after', { units: unitsText(words, stay.rateType, afterUnits) });
}

/** What a change of the stay does to the bill, and where that leaves a guest who has arrived. */
export function repricingSentence(words: Words, { account, added }: { account: Account; added: number }): string {
  const effect = added === 0 ? 'same' : added > 0 ? 'adds' : 'takesOff';
  const change = words.t(`stays.changeDates.${effect}`, { amount: words.format.figure(Math.abs(added)) });
  return account.stay && hasArrived(account.stay) ? `${change} ${outcomeSentence(words, { account })}` : change;
}

function moveText({ t, format }: Words, { status, realAt }: ChangeOf<'status'>): string {
  if (hasArrived({ status }) ? !realAt : status === 'reserved')
    return t('stays.history.backTo', { status: t(`stays.status.${status}`) });
  return joinDetails(t(`stays.status.${status}`), hasArrived({ status }) && realAt && format.moment(realAt));
}

/** What a change set, as a line of the stay's history. */
export function changeText(words: Words, stay: Stay, { change, names }: ToldChange): string {
  const { t, format } = words;
  const name = names.join(', ');
  switch (change.kind) {
    case 'status':
      return moveText(words, change);
    case 'arrival':
    case 'departure':
      return t(`stays.history.${change.kind}`, { when: format.moment(change.realAt) });
    case 'period':
      return t('stays.history.period', { dates: lengthText(words, stay.rateType, change.period) });
    case 'room':
      return t('stays.history.room', { room: name ? roomName(t, name) : t('common.unknownRoom') });
    case 'price':
      return joinDetails(
        t('stays.history.price', { price: rateText(words, stay.rateType, change.rate) }),
        change.from !== undefined && fromUnitText(words, stay, change.from - stay.firstUnit),
      );
    case 'firstHours':
      return change.firstHours
        ? t('stays.history.price', { price: firstHoursText(words, change.firstHours) })
        : t('stays.history.noFirstHours');
    case 'discount': {
      const { percent, shares = [] } = change.discount;
      const size =
        percent === undefined ? format.money(sumOf(shares, ({ amount }) => amount)) : `${format.decimal(percent)}%`;
      return joinDetails(t('folio.label.roomDiscount'), size);
    }
    case 'payer':
      return change.folioId ? t('stays.history.payer', { name }) : t('stays.history.guestPays');
    case 'guest':
      return t('stays.history.guest', { name: name || t('common.unknownGuest') });
    case 'party':
      return joinDetails(t('stays.adultCount', { count: change.adults }), name && t('stays.party.with', { name }));
    case 'channel':
      return joinDetails(
        t('stays.history.channel', { name: name || t(change.channelId ? 'channels.unknown' : 'channels.direct') }),
        change.commissionPct !== undefined &&
          t('channels.commission', { percent: format.decimal(change.commissionPct) }),
      );
    case 'carried':
      return joinDetails(
        t('stays.history.carried'),
        t(`stays.status.${change.stay.status}`),
        lengthText(words, stay.rateType, change.stay),
      );
  }
}
