import type { ReactElement } from 'react';
import { Column } from '@/components/ui/Layout';
import { FigureRow } from '@/components/ui/Row';
import type { Account } from '@/lib/domain/folio/account';
import { useWords } from '@/lib/hooks/use-property';
import { STANDING_TONES } from './looks';

/** The figures that make up a balance. */
export function FolioTotals({ account: { folio, standing } }: { account: Account }): ReactElement {
  const { t, format } = useWords();
  return (
    <Column gap="xs">
      <FigureRow label={t('folio.totals.net')} value={format.money(folio.net)} />
      {folio.tax !== 0 && <FigureRow label={t('folio.tax')} value={format.money(folio.tax)} />}
      <FigureRow label={t('folio.totals.received')} value={format.money(-folio.received)} />
      {folio.refunded > 0 && <FigureRow label={t('folio.totals.refunded')} value={format.money(folio.refunded)} />}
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
