import { useState, type ReactElement } from 'react';
import { CheckField } from '@/components/forms/ChoiceField';
import { Field } from '@/components/forms/Field';
import { SearchField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { folioName } from '@/lib/documents/line-wording';
import { balanceText, joinDetails, periodText } from '@/lib/documents/wording';
import type { Account } from '@/lib/domain/folio/account';
import { foldText, matcherFor } from '@/lib/domain/text/text';
import { useOpenAccounts } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';

const SHOWN = 6;

interface ChooserProps {
  label: string;
  chosenIds: string[];
  onToggle(id: string, isChosen: boolean): void;
}

/** Folios to tick, with a search once there are many. What is ticked stays in view. */
export function FolioChooser({
  label,
  accounts,
  chosenIds,
  onToggle,
}: ChooserProps & { accounts: Account[] }): ReactElement {
  const words = useWords();
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const found = accounts.filter((account) => !query || matches(foldText(folioName(words, account)))).slice(0, SHOWN);
  const shown = accounts.filter((account) => found.includes(account) || chosenIds.includes(account.id));
  return (
    <Field label={label}>
      {accounts.length > SHOWN && <SearchField label={words.t('folio.find')} value={query} onChange={setQuery} />}
      {shown.map((account) => (
        <CheckField
          key={account.id}
          label={folioName(words, account)}
          hint={joinDetails(balanceText(words, account.folio.balance, account.standing), periodText(words, account))}
          value={chosenIds.includes(account.id)}
          onChange={(isChosen) => onToggle(account.id, isChosen)}
        />
      ))}
      {shown.length === 0 && <Text tone="neutral">{words.t(query ? 'common.noMatches' : 'folio.noOthers')}</Text>}
    </Field>
  );
}

/** Chooses among all that are open, which are read only once this is shown. */
export function OpenFolioChooser({
  offers,
  ...chooser
}: ChooserProps & { offers(account: Account): boolean }): ReactElement {
  return <FolioChooser accounts={useOpenAccounts().filter(offers)} {...chooser} />;
}
