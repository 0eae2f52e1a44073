import type { ReactElement } from 'react';
import { LINE_EMBLEMS } from '@/components/folio/looks';
import type { Emblem } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { amendmentAmount, amendmentSignature, amendmentTitle } from '@/lib/documents/amendment-wording';
import { joinDetails } from '@/lib/documents/wording';
import type { Amendment, AmendmentKind } from '@/lib/domain/reports/amendments';
import { useWords } from '@/lib/hooks/use-property';
import { EntryRow } from './EntryRow';

const STRUCK: Emblem = { icon: 'cancel', tone: 'red' };
const EDITED: Emblem = { icon: 'pencil-outline', tone: 'amber' };

const EMBLEMS: Partial<Record<AmendmentKind, Emblem>> = {
  mistake: STRUCK,
  undone: STRUCK,
  expenseDeleted: STRUCK,

  price: LINE_EMBLEMS.discount,
  discount: LINE_EMBLEMS.discount,
  shortened: LINE_EMBLEMS.discount,
};

export function AmendmentRow({ amendment }: { amendment: Amendment }): ReactElement {
  const words = useWords();
  const { kind, folioId, line, at } = amendment;
  const { date } = words.format;
  const dated = line && line.at < at && date(line.at) !== date(at) && date(line.at);
  return (
    <EntryRow
      {...(kind === 'line' && line ? LINE_EMBLEMS[line.kind] : (EMBLEMS[kind] ?? EDITED))}
      folioId={folioId}
      what={joinDetails(amendmentTitle(words, amendment), dated)}
      amount={amendmentAmount(words, amendment, '\n')}
      testID="amendment"
    >
      <Text variant="caption" tone="neutral">
        {amendmentSignature(words, amendment)}
      </Text>
    </EntryRow>
  );
}
