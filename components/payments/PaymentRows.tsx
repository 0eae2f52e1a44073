import type { ReactElement } from 'react';
import { AccountRow } from '@/components/folio/AccountRow';
import { LINE_EMBLEMS } from '@/components/folio/looks';
import { PaymentSheet } from '@/components/folio/PaymentSheet';
import { openSheet } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { lineTitle } from '@/lib/documents/line-wording';
import { joinDetails } from '@/lib/documents/wording';
import type { FolioBalance } from '@/lib/domain/folio/balances';
import type { MoneyLine } from '@/lib/domain/folio/lines';
import { dayOf, daysBetween } from '@/lib/domain/time/calendar';
import { useToday } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { EntryRow } from './EntryRow';

export function DebtRow({ debt: { id, owedSince } }: { debt: Pick<FolioBalance, 'id' | 'owedSince'> }): ReactElement {
  const { t, format } = useWords();
  const today = useToday(format.zone);
  const days = owedSince ? daysBetween(dayOf(owedSince, format.zone), today) : 0;
  return (
    <AccountRow folioId={id} tone="amber" onPress={() => openSheet(<PaymentSheet folioId={id} linksToFolio />)}>
      <Text variant="caption" tone="amber">
        {days > 0 ? t('payments.owedDays', { count: days }) : t('payments.owedToday')}
      </Text>
    </AccountRow>
  );
}

export function HistoryRow({ payment }: { payment: MoneyLine }): ReactElement {
  const words = useWords();
  const { format } = words;
  const { id, folioId, kind, at, effect } = payment;
  const amount = effect.money || effect.revenue;
  return (
    <EntryRow
      {...LINE_EMBLEMS[kind]}
      folioId={folioId}
      what={joinDetails(lineTitle(words, payment), format.moment(at), payment.record.note)}
      amount={format.money(amount)}
      amountTone={amount < 0 ? 'red' : undefined}
      testID={`payment-${id}`}
    />
  );
}

export function SecurityRow({ held }: { held: FolioBalance }): ReactElement {
  const { t, format } = useWords();
  return (
    <EntryRow
      {...LINE_EMBLEMS.security}
      folioId={held.id}
      what={t('folio.kind.security')}
      amount={format.money(held.balance)}
      amountTone="blue"
    />
  );
}
