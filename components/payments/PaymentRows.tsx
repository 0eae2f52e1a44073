import type { ReactElement } from 'react';
import { AccountRow } from '@/components/folio/AccountRow';
import { LINE_EMBLEMS } from '@/components/folio/looks';
import { PaymentSheet } from '@/components/folio/PaymentSheet';
import { openSheet } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/documents/wording';
import type { FolioBalance } from '@/lib/domain/folio/balances';
import { moneyIn } from '@/lib/domain/folio/folio';
import type { Payment } from '@/lib/domain/records/ledger';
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

export function HistoryRow({ payment }: { payment: Payment }): ReactElement {
  const { t, format } = useWords();
  const { id, stayId, kind, method, at } = payment;
  return (
    <AccountRow
      folioId={stayId}
      {...LINE_EMBLEMS[kind]}
      testID={`payment-${id}`}
      details={joinDetails(t(`folio.kind.${kind}`), t(`folio.methods.${method}`), format.moment(at))}
      trailing={
        <Text variant="strong" figures tone={kind === 'refund' ? 'red' : undefined}>
          {format.money(moneyIn(payment))}
        </Text>
      }
    />
  );
}
