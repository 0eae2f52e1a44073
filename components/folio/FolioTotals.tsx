import type { ReactElement } from 'react';
import { Column } from '@/components/ui/Layout';
import { FigureRow } from '@/components/ui/Row';
import { balanceParts } from '@/lib/documents/line-wording';
import type { Account } from '@/lib/domain/folio/account';
import type { Folio } from '@/lib/domain/folio/folio';
import { useWords } from '@/lib/hooks/use-property';
import { STANDING_TONES } from './looks';

/** The figures that make up a balance. */
export function FolioTotals({ account: { folio, standing } }: { account: Account }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  return (
    <Column gap="xs">
      {balanceParts(words, folio).map(([label, value]) => (
        <FigureRow key={label} label={label} value={value} />
      ))}
      <FigureRow
        strong
        label={t(`folio.standing.${standing}`)}
        value={format.money(Math.abs(folio.balance))}
        tone={STANDING_TONES[standing]}
        testID="folio-total"
      />
    </Column>
  );
}

/** What has been collected against what the whole stay will come to. */
export function RentTotals({ folio }: { folio: Folio }): ReactElement {
  const { t, format } = useWords();
  return (
    <Column gap="xs">
      <FigureRow label={t('folio.rent.toCome')} value={format.money(folio.toCome)} />
      <FigureRow label={t('folio.rent.collected')} value={format.money(folio.revenue + folio.moved)} />
      <FigureRow strong label={t('folio.rent.wholeStay')} value={format.money(folio.billed + folio.toCome)} />
    </Column>
  );
}
