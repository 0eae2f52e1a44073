import { useDeferredValue, useState, type ReactElement } from 'react';
import { CheckField } from '@/components/forms/ChoiceField';
import { Field } from '@/components/forms/Field';
import { SearchField } from '@/components/forms/TextField';
import { WhenRead } from '@/components/ui/Reading';
import { Text } from '@/components/ui/Text';
import { folioName } from '@/lib/documents/line-wording';
import { balanceText, joinDetails, periodText } from '@/lib/documents/wording';
import type { OpenSum } from '@/lib/domain/books/shelf';
import { foldText, matcherFor } from '@/lib/domain/text/text';
import { useAccountReader, useOpenFolios } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';

const SHOWN = 6;

interface ChooserProps {
  label: string;
  chosenIds: string[];
  onToggle(id: string, isChosen: boolean): void;
}

/** Folios to tick, with a search once there are many. What is ticked stays in view. */
export function FolioChooser({ label, ids, chosenIds, onToggle }: ChooserProps & { ids: string[] }): ReactElement {
  const words = useWords();
  const readAccount = useAccountReader();
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query);
  const matches = matcherFor(sought);
  // Old folios are read only as far down the list as it takes.
  const found: string[] = [];
  for (const id of ids) {
    if (found.length === SHOWN) break;
    if (!sought || matches(foldText(folioName(words, readAccount(id))))) found.push(id);
  }
  const shown = ids.filter((id) => found.includes(id) || chosenIds.includes(id)).map(readAccount);
  return (
    <Field label={label}>
      {ids.length > SHOWN && <SearchField label={words.t('folio.find')} value={query} onChange={setQuery} />}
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

/** Chooses among all that are open. */
export function OpenFolioChooser({
  offers,
  ...chooser
}: ChooserProps & { offers(folio: OpenSum): boolean }): ReactElement {
  const ids = useOpenFolios()
    .filter(offers)
    .map(({ id }) => id);
  return (
    <WhenRead>
      <FolioChooser ids={ids} {...chooser} />
    </WhenRead>
  );
}
