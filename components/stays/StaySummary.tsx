import { memo, type ReactElement, type ReactNode } from 'react';
import { Balance, FolioWarnings } from '@/components/folio/Balance';
import { PaymentSheet } from '@/components/folio/PaymentSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { openSheet } from '@/components/ui/overlays';
import { FigureRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { guestName } from '@/lib/documents/wording';
import { holdsDeposit, type Account } from '@/lib/domain/folio/account';
import type { Stay, StayStatus } from '@/lib/domain/records/stays';
import { isOverdue } from '@/lib/domain/stays/occupancy';
import { initialsOf } from '@/lib/domain/text/text';
import { useNow } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import { useExpectedBill } from '@/lib/hooks/use-stays';
import type { Tone } from '@/lib/theme/colors';
import { RentalFacts, StayFacts } from './StayFacts';
import { useStayMoves } from './use-stay-moves';

const STATUS_TONES: Record<StayStatus, Tone> = {
  reserved: 'blue',
  checked_in: 'brand',
  checked_out: 'neutral',
  cancelled: 'neutral',
  no_show: 'neutral',
};

const StayStatusLine = memo(function StayStatusLine({ stay }: { stay: Stay }): ReactElement {
  const { t, format } = useWords();
  const now = useNow();
  return (
    <>
      <Inline wrap gap="xs">
        <Pill label={t(`stays.status.${stay.status}`)} tone={STATUS_TONES[stay.status]} />
        {isOverdue(stay, now) && <Pill label={t('stays.overdue')} tone="red" icon="clock-alert-outline" />}
      </Inline>
      <Text variant="caption" tone="neutral">
        {`${format.moment(stay.actualIn ?? stay.plannedStart)} – ${format.moment(stay.actualOut ?? stay.plannedEnd)}`}
      </Text>
    </>
  );
});

function ExpectedTotal({ folioId }: { folioId: string }): ReactElement {
  const { t, format } = useWords();
  const { total, saved } = useExpectedBill(folioId);
  return (
    <Column gap="xs" testID="expected-bill">
      {saved > 0 && <FigureRow label={t('folio.label.roomDiscount')} value={format.money(-saved)} />}
      <FigureRow label={t('stays.expectedTotal')} value={format.money(total)} />
    </Column>
  );
}

interface StaySummaryProps {
  account: Account;
  /** Tells this card's testIDs from those of Stay Detail's own. */
  idPrefix?: string;
  /** The third button. */
  children: ReactNode;
}

/** Who is staying, what they owe, and the next things to do about it. */
export function StaySummary({ account, idPrefix = '', children }: StaySummaryProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const moves = useStayMoves();
  const { stay, rental, folio, standing } = account;
  const name = guestName(words, account);
  return (
    <Card>
      <Inline gap="md">
        <IconTile initials={initialsOf(name)} tone="brand" size={52} />
        <Column gap="xs" grow>
          <Text variant="title">{name}</Text>
          {stay && <StayStatusLine stay={stay} />}
          {rental && <RentalFacts rental={rental} />}
        </Column>
      </Inline>
      {stay && <StayFacts stay={stay} />}
      <Balance size="large" balance={folio.balance} standing={standing} testID={`${idPrefix}folio-balance`} />
      {stay?.status === 'reserved' && <ExpectedTotal folioId={account.id} />}
      <FolioWarnings account={account} testID={`${idPrefix}folio-incomplete`} />
      <ButtonRow>
        <Button
          grow
          kind="filled"
          label={t(holdsDeposit(account) ? 'folio.payment.openDeposit' : 'folio.payment.open')}
          testID={`${idPrefix}take-payment`}
          onPress={() => openSheet(<PaymentSheet folioId={account.id} />)}
        />
        {stay?.status === 'reserved' && !account.payer && (
          <Button grow label={t('stays.checkIn')} testID={`${idPrefix}check-in`} onPress={() => moves.checkIn(stay)} />
        )}
        {stay?.status === 'checked_in' && !account.payer && (
          <Button
            grow
            label={t('checkOut.open')}
            testID={`${idPrefix}check-out`}
            onPress={() => moves.checkOut(stay)}
          />
        )}
        {children}
      </ButtonRow>
    </Card>
  );
}
