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
import { dayOf, daysBetween, type Day } from '@/lib/domain/time/calendar';
import { useWords } from '@/lib/hooks/use-property';

export function DebtRow({ debt: { id, owedSince }, today }: { debt: FolioBalance; today: Day }): ReactElement {
  const { t, format } = useWords();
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
  const { id, folioId, kind, at } = payment;
  return (
    <AccountRow
      folioId={folioId}
      {...LINE_EMBLEMS[kind]}
      testID={`payment-${id}`}
      details={joinDetails(lineTitle(words, payment), format.moment(at))}
      trailing={
        <Text variant="strong" figures tone={kind === 'refund' ? 'red' : undefined}>
          {format.money(payment.effect.revenue)}
        </Text>
      }
    />
  );
}
