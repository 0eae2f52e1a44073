import type { ComponentProps, ReactElement } from 'react';
import { FormSheet } from '@/components/forms/FormFrame';
import { balanceText, guestName, joinDetails, placeName } from '@/lib/documents/wording';
import type { Account } from '@/lib/domain/folio/account';
import { useWords } from '@/lib/hooks/use-property';
import { FolioWarnings } from './Balance';

/** A form about one folio, which says whose it is and where it stands. */
export function FolioSheet({
  account,
  children,
  ...sheet
}: ComponentProps<typeof FormSheet> & { account: Account }): ReactElement {
  const words = useWords();
  const balance = balanceText(words, account.folio.balance, account.standing);
  return (
    <FormSheet subtitle={joinDetails(guestName(words, account), placeName(words, account), balance)} {...sheet}>
      <FolioWarnings account={account} />
      {children}
    </FormSheet>
  );
}
