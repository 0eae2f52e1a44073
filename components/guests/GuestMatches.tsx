import type { ReactElement } from 'react';
import { WhenRead } from '@/components/ui/Reading';
import { Text } from '@/components/ui/Text';
import type { Guest } from '@/lib/domain/records/lodging';
import { useGuestSearch } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';
import { GuestRow } from './GuestRow';

const MOST_MATCHES = 4;

interface GuestMatchesProps {
  query: string;
  exceptId?: string;
  onChoose(guest: Guest): void;
}

function Found({ query, exceptId, onChoose }: GuestMatchesProps): ReactElement {
  const { t } = useWords();
  const { guests, total } = useGuestSearch(query, { limit: MOST_MATCHES, exceptId });
  return (
    <>
      {guests.map((match) => (
        <GuestRow key={match.id} guest={match} testID="guest-match" onPress={() => onChoose(match)} />
      ))}
      {total > MOST_MATCHES && (
        <Text variant="caption" tone="neutral">
          {t('guests.moreMatches', { count: total - MOST_MATCHES })}
        </Text>
      )}
    </>
  );
}

/** The best few of the guests that a search finds, and how many more there are. Typing goes on while past guests are read. */
export function GuestMatches(props: GuestMatchesProps): ReactElement {
  return (
    <WhenRead>
      <Found {...props} />
    </WhenRead>
  );
}
