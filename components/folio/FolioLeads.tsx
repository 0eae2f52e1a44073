import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { openSheet } from '@/components/ui/overlays';
import { Amount, CardRow } from '@/components/ui/Row';
import type { Account } from '@/lib/domain/folio/account';
import { amountInCredit } from '@/lib/domain/folio/folio';
import { neverCame } from '@/lib/domain/stays/terms';
import { useFolioLinks } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { AccountRow } from './AccountRow';
import { DecideLaterSheet } from './HeldMoneySheet';
import { LINE_EMBLEMS } from './looks';
import { ReleaseSecuritySheet } from './SecuritySheets';
import { CreditOffer } from './UseCreditSheet';

/** Money that belongs with a folio and is not in its balance. A plain folio has none of it. */
export function FolioLeads({ account }: { account: Account }): ReactElement {
  const { t, format } = useWords();
  const { id, stay, payer, folio } = account;
  const { payerParts } = useFolioLinks(id);
  const undecided = neverCame(stay) ? amountInCredit(folio) : 0;
  return (
    <>
      {undecided > 0 && (
        <Notice
          message={t('stays.cancel.held', { amount: format.money(undecided) })}
          testID="decide-held"
          onPress={() => openSheet(<DecideLaterSheet folioId={id} />)}
        />
      )}
      <CreditOffer folioId={id} testID="credit-offer" />
      {folio.security > 0 && (
        <CardRow
          {...LINE_EMBLEMS.security}
          title={t('folio.kind.security')}
          details={t('folio.security.release')}
          amount={<Amount tone="blue">{format.money(folio.security)}</Amount>}
          testID="security-held"
          onPress={() => openSheet(<ReleaseSecuritySheet folioId={id} />)}
        />
      )}
      {payerParts.map((part) => (
        <AccountRow
          key={part.id}
          folioId={part.id}
          {...LINE_EMBLEMS.payer_kept}
          details={t('folio.payer.paysRoom')}
          testID="payer-part"
        />
      ))}
      {payer !== undefined && stay && (
        <AccountRow folioId={stay.id} details={t('folio.payer.guestPart')} testID="guest-part" />
      )}
    </>
  );
}
