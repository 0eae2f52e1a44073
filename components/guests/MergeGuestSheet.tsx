import { useState, type ReactElement } from 'react';
import { SearchField } from '@/components/forms/TextField';
import { confirm } from '@/components/ui/Dialog';
import { closeSheet, showToast } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import type { Guest } from '@/lib/domain/records/lodging';
import { useMergeGuests } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';
import { GuestMatches } from './GuestMatches';

export function MergeGuestSheet({ guest, onMerged }: { guest: Guest; onMerged(): void }): ReactElement {
  const { t } = useWords();
  const attempt = useAttempt();
  const mergeGuests = useMergeGuests();
  const [query, setQuery] = useState(guest.fullName);

  const merge = async (other: Guest): Promise<void> => {
    await mergeGuests(guest, other);
    closeSheet();
    onMerged();
    showToast({ message: t('guests.merge.done', { name: guest.fullName }) });
  };
  const askToMerge = (other: Guest): void =>
    confirm({
      title: t('guests.merge.question', { other: other.fullName, name: guest.fullName }),
      message: t(guest.docImageUri && other.docImageUri ? 'guests.merge.messageWithPicture' : 'guests.merge.message'),
      confirmLabel: t('guests.merge.confirm'),
      destructive: true,
      onConfirm: () => attempt(() => merge(other)),
    });

  return (
    <Sheet icon="call-merge" title={t('guests.merge.title')} subtitle={guest.fullName}>
      <Text tone="neutral">{t('guests.merge.hint')}</Text>
      <SearchField label={t('guests.search')} value={query} onChange={setQuery} />
      <GuestMatches query={query} exceptId={guest.id} onChoose={askToMerge} />
    </Sheet>
  );
}
