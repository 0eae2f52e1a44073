import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useAttempt } from '@/components/ui/use-failure';
import { lineTitle } from '@/lib/documents/line-wording';
import { guestName, joinDetails, placeName } from '@/lib/documents/wording';
import type { Account } from '@/lib/domain/folio/account';
import type { Concern } from '@/lib/domain/folio/concerns';
import { findLine } from '@/lib/domain/folio/folio';
import { sizeOf } from '@/lib/domain/folio/lines';
import type { Stay, StayChange } from '@/lib/domain/records/stays';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useMarkSeen, useToldChange } from '@/lib/hooks/use-stay-changes';
import { ChangeRow, SignedRow } from './StayHistory';

function Verdict({ holds }: { holds: boolean }): ReactElement {
  const { t } = useWords();
  return <Pill tone={holds ? 'green' : 'neutral'} label={t(holds ? 'stays.concern.holds' : 'stays.concern.lost')} />;
}

function ChangeSide({ stay, change, holds }: { stay: Stay; change: StayChange; holds: boolean }): ReactElement {
  return <ChangeRow stay={stay} told={useToldChange(change)} trailing={<Verdict holds={holds} />} />;
}

interface LineSideProps {
  row: { id: string; stayId: string };
  /** The folio on the screen. A line on another one says where it is. */
  folioId: string;
}

function LineSide({ row, folioId }: LineSideProps): ReactElement | null {
  const words = useWords();
  const account = useAccount(row.stayId);
  const line = findLine(account.folio, row.id);
  if (!line) return null;
  return (
    <SignedRow
      title={joinDetails(lineTitle(words, line), words.format.money(sizeOf(line)))}
      by={line.record}
      at={line.enteredAt}
      details={account.id === folioId ? undefined : joinDetails(guestName(words, account), placeName(words, account))}
      trailing={<Verdict holds={!line.struck} />}
    />
  );
}

function sidesOf({ id, stay }: Account, concern: Concern): ReactElement[] {
  if (concern.kind === 'conflict' || concern.kind === 'unseenDates') {
    if (!stay) return [];
    const lost = concern.kind === 'conflict' ? concern.lost : undefined;
    const sides = concern.kind === 'conflict' ? [concern.kept, concern.lost] : [concern.dates, concern.checkOut];
    return sides.map((change) => <ChangeSide key={change.id} stay={stay} change={change} holds={change !== lost} />);
  }
  const first = concern.kind === 'repeat' ? concern.first : concern.twin.record;
  return [first, concern.line.record].map((row) => <LineSide key={row.id} row={row} folioId={id} />);
}

/** What two desks did unaware of each other, with both sides, until someone has looked. */
export function ConcernCards({ account }: { account: Account }): ReactElement[] {
  const { t } = useWords();
  const attempt = useAttempt();
  const markSeen = useMarkSeen();
  return account.concerns.map((concern) => (
    <Card key={concern.id} testID="concern">
      <Notice message={t(`stays.concern.${concern.kind}`)} />
      <RowGroup>{sidesOf(account, concern)}</RowGroup>
      <Button
        icon="check"
        label={t('stays.concern.seen')}
        testID="mark-seen"
        onPress={() => attempt(() => markSeen.run({ folioId: account.id, concernId: concern.id }))}
      />
    </Card>
  ));
}
