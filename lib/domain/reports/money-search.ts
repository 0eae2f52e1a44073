import type { Books } from '../books/books';
import { ownerOf } from '../folio/account';
import { END_OF_TIME, openBalances, type FolioBalance } from '../folio/balances';
import { ledgerOf, linesWithin } from '../folio/ledger';
import { counts, isMoney, sizeOf, type MoneyLine } from '../folio/lines';
import type { MoneyStyle } from '../money/currencies';
import { parseAmount } from '../money/parse-amount';
import { foldText } from '../text/text';
import type { Instant } from '../time/calendar';
import { movesMoney } from './day-book';

interface Findable<Item> {
  item: Item;
  /** Folded. */
  text: string;
  amount: number;
}

interface MoneyIndex {
  debts: Findable<FolioBalance>[];
  payments: Findable<MoneyLine>[];
}

/** Every debt, and the payments from `since` on, newest first. */
export function indexMoney(books: Books, since: Instant, now: Instant): MoneyIndex {
  const textOf = (folioId: string, lines: MoneyLine[]): string => {
    const { guest, payer, room } = ownerOf(books, folioId);
    return foldText([guest?.fullName, payer, room?.name, ...lines.map(({ record }) => record.note)].join(' '));
  };
  return {
    debts: openBalances(books, now)
      .due.folios.map((item) => {
        const text = textOf(item.id, ledgerOf(books, item.id).lines.filter(isMoney).filter(counts));
        return { item, text, amount: item.balance };
      })
      .reverse(),
    payments: linesWithin(books, { start: since, end: END_OF_TIME }, now)
      .filter(isMoney)
      .filter(movesMoney)
      .map((item) => ({ item, text: textOf(item.folioId, [item]), amount: sizeOf(item) }))
      .reverse(),
  };
}

/** Each word is in the guest, the room or a note, or is the amount. A whole amount also finds its cents: 45 finds 45.50. */
export function searchMoney<Item>(entries: Findable<Item>[], query: string, style: MoneyStyle): Item[] {
  const unit = 10 ** style.digits;
  const isAmount = (typed: string): ((amount: number) => boolean) => {
    const { value } = parseAmount(typed, style);
    return (amount) => value === amount || value === amount - (amount % unit);
  };
  const isWhole = isAmount(query);
  const words = query
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => ({ folded: foldText(word), isAmount: isAmount(word) }));
  return entries
    .filter(
      ({ text, amount }) =>
        isWhole(amount) || words.every((word) => text.includes(word.folded) || word.isAmount(amount)),
    )
    .map(({ item }) => item);
}
