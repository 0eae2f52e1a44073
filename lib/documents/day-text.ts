import type { FolioOwner } from '@/lib/domain/folio/account';
import type { DayBook } from '@/lib/domain/reports/day-book';
import { DEBT_GROUPS, type Position } from '@/lib/domain/reports/debts';
import type { Cash } from '@/lib/domain/staff/shifts';
import { amendmentAmount, amendmentSignature, amendmentTitle } from './amendment-wording';
import { guestName, joinDetails, placeName, type Words } from './wording';

/** Of each list, so that the text stays a message. */
const MOST_LISTED = 30;

export const methodsText = ({ t, format }: Words, { methods }: DayBook): string[] =>
  methods.map(({ method, total }) => `${t(`folio.methods.${method}`)} ${format.money(total)}`);

export const cashText = ({ t, format }: Words, { received, refunded, paidOut }: Cash): string =>
  t('payments.cashInOut', { in: format.money(received), out: format.money(refunded + paidOut) });

interface DayFacts {
  heading: string;
  book: DayBook;
  position: Position;
  drawer: number | undefined;
  ownerOf(folioId: string): FolioOwner;
}

/** The day as a message, for an owner who is away. */
export function dayText(words: Words, { heading, book, position, drawer, ownerOf }: DayFacts): string {
  const { t, format } = words;
  const figure = (label: string, amount: number): string => `${label}: ${format.money(amount)}`;
  const whose = (id: string | undefined): string | undefined =>
    id && joinDetails(guestName(words, ownerOf(id)), placeName(words, ownerOf(id)));
  const list = <Item>(items: Item[], write: (item: Item) => string): string[] =>
    [
      ...items.slice(0, MOST_LISTED).map(write),
      ...(items.length > MOST_LISTED ? [t('payments.andMore', { count: items.length - MOST_LISTED })] : []),
    ].map((line) => `- ${line}`);

  const paragraphs = [
    [heading, position.incomplete && t('payments.incomplete')],
    [figure(t('payments.received'), book.revenue), ...list(methodsText(words, book), String)],
    [
      `${figure(t('payments.cash'), book.cash.net)} (${cashText(words, book.cash)})`,
      drawer !== undefined && figure(t('payments.drawer'), drawer),
    ],
    [
      `${t('payments.filter.changes')}: ${book.amendments.length}`,
      ...list(book.amendments, (each) =>
        joinDetails(
          amendmentTitle(words, each),
          amendmentAmount(words, each),
          whose(each.folioId),
          amendmentSignature(words, each),
        ),
      ),
    ],
    [
      figure(t('payments.outstanding'), position.due.total),
      ...list(
        DEBT_GROUPS.flatMap((group) => position.debts[group]),
        ({ id, balance }) => joinDetails(whose(id), format.money(balance)),
      ),
    ],
    [figure(t('payments.held'), position.held.total), figure(t('payments.security'), position.security.total)],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
