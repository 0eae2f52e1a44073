import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, Divided } from '@/components/ui/Card';
import { Row, type RowProps } from '@/components/ui/Row';
import { changeText, lengthText } from '@/lib/documents/stay-wording';
import { joinDetails, rateText, roomName } from '@/lib/documents/wording';
import type { Stay } from '@/lib/domain/records/stays';
import type { ToldChange } from '@/lib/domain/stays/story';
import type { Instant } from '@/lib/domain/time/calendar';
import { useWords } from '@/lib/hooks/use-property';
import { useStaffName } from '@/lib/hooks/use-staff';
import { useStayStory } from '@/lib/hooks/use-stay-changes';

interface SignedRowProps extends RowProps {
  by: { staffId?: string; approvedBy?: string };
  at: Instant | undefined;
}

/** Something that was done, with who did it and when. */
export function SignedRow({ by, at, details, ...row }: SignedRowProps): ReactElement {
  const { t, format } = useWords();
  const [author, approver] = [useStaffName(by.staffId), useStaffName(by.approvedBy)];
  const signature = joinDetails(
    author ?? t('folio.owner'),
    at && format.moment(at),
    approver && t('folio.approvedBy', { name: approver }),
  );
  return <Row {...row} details={joinDetails(signature, details)} />;
}

export function ChangeRow({ stay, told, ...row }: Partial<RowProps> & { stay: Stay; told: ToldChange }): ReactElement {
  const words = useWords();
  const { change, fate } = told;
  return (
    <SignedRow
      title={changeText(words, stay, told)}
      by={change}
      at={change.at}
      struck={fate !== undefined}
      details={joinDetails(change.reason, fate && words.t(`stays.history.${fate}`))}
      {...row}
    />
  );
}

function Story({ stay }: { stay: Stay }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const story = useStayStory(stay.id);
  if (!story) return null;
  const { booking } = story;
  const terms = joinDetails(
    story.roomName && roomName(t, story.roomName),
    lengthText(words, booking.rateType, booking),
    rateText(words, booking.rateType, booking.rate, booking.firstHours),
  );
  return (
    <Divided>
      <SignedRow
        title={t('stays.history.booked', { terms })}
        by={{ staffId: booking.createdBy }}
        at={booking.createdAt}
        testID="history-row"
      />
      {story.changes.map((told) => (
        <ChangeRow key={told.change.id} stay={stay} told={told} testID="history-row" />
      ))}
    </Divided>
  );
}

/** Who changed what, and when. It is read only once it is opened. */
export function StayHistory({ stay }: { stay: Stay }): ReactElement {
  const { t } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        kind="plain"
        icon={isOpen ? 'chevron-up' : 'history'}
        label={t(isOpen ? 'stays.history.hide' : 'stays.history.show')}
        testID="stay-history"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Card flush>
          <Story stay={stay} />
        </Card>
      )}
    </>
  );
}
