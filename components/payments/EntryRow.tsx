import type { ReactElement } from 'react';
import { openFolio } from '@/components/folio/AccountRow';
import { Amount, CardRow, type RowProps } from '@/components/ui/Row';
import { guestName, joinDetails, placeName } from '@/lib/documents/wording';
import { useOwner } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import type { Tone } from '@/lib/theme/colors';

interface EntryRowProps extends Omit<RowProps, 'title' | 'amount'> {
  /** Absent for an expense. */
  folioId: string | undefined;
  what: string;
  amount: string;
  amountTone?: Tone;
}

/** Something on a folio, away from it: whose it is, what it is and its amount. A tap opens the folio. */
export function EntryRow({ folioId, what, amount, amountTone, ...row }: EntryRowProps): ReactElement {
  const words = useWords();
  const owner = useOwner(folioId ?? '');
  const heading = folioId
    ? {
        title: guestName(words, owner),
        details: joinDetails(placeName(words, owner), what),
        onPress: () => openFolio(folioId),
      }
    : { title: what };
  return <CardRow {...heading} {...row} amount={<Amount tone={amountTone}>{amount}</Amount>} />;
}
