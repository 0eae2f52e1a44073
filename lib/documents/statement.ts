import type { Account } from '@/lib/domain/folio/account';
import { counts } from '@/lib/domain/folio/lines';
import type { GuestBalance } from '@/lib/domain/guests/balance';
import type { Instant } from '@/lib/domain/time/calendar';
import { balanceParts, lineTitle, monthsPaidText } from './line-wording';
import { balanceText, joinDetails, periodText, placeName, type Words } from './wording';

/** So that the text stays a message. Each folio's totals cover all of its lines. */
const MOST_LINES = 40;

interface StatementFacts {
  business: string;
  guest: string;
  /** Newest first. */
  accounts: Account[];
  totals: GuestBalance;
  now: Instant;
}

type Paragraph = (string | false)[];

function linesOf(words: Words, account: Account): Paragraph {
  const { t, format } = words;
  const lines = account.folio.lines.filter((line) => counts(line) && line.effect.balance !== 0);
  return [
    lines.length > MOST_LINES && t('receipt.statement.latest', { shown: MOST_LINES, total: lines.length }),
    ...lines.slice(-MOST_LINES).map((line) => {
      const what = joinDetails(format.date(line.at), lineTitle(words, line), monthsPaidText(words, account, line));
      return `- ${what}: ${format.money(line.effect.balance)}`;
    }),
  ];
}

function totalsOf(words: Words, { folio, standing }: Account): Paragraph {
  const { t, format } = words;
  return [
    ...balanceParts(words, folio).map((part) => part.join(': ')),
    `${t('folio.balance')}: ${balanceText(words, folio.balance, standing)}`,
    folio.toCome > 0 && `${t('folio.all.upcoming')}: ${format.money(folio.toCome)}`,
    folio.security > 0 && t('folio.security.held', { amount: format.money(folio.security) }),
  ];
}

/** What a guest was charged, has paid and still owes, as a message. Earlier folios that are settled show only their totals. */
export function statementText(words: Words, { business, guest, accounts, totals, now }: StatementFacts): string {
  const { t, format } = words;
  const isItemised = ({ id }: Account): boolean =>
    id === accounts[0]?.id || totals.accounts.some((open) => open.id === id);
  const paragraphs: Paragraph[] = [
    [t('receipt.statement.title', { guest }), joinDetails(business, format.date(now))],
    [
      `${t('guests.balance')}: ${balanceText(words, totals.balance, totals.standing)}`,
      totals.incomplete && t('receipt.incomplete'),
    ],
    ...accounts.map((account) => [
      joinDetails(placeName(words, account), periodText(words, account)),
      ...(isItemised(account) ? linesOf(words, account) : []),
      ...totalsOf(words, account),
    ]),
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
