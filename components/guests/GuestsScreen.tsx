import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/forms/TextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useGuestSearch } from '@/lib/hooks/use-guests';
import { GuestRow } from './GuestRow';

/** Guests are read from the history a page at a time. */
const PAGE = 15;

export function GuestsScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ query, limit }, setSearch] = useState({ query: '', limit: PAGE });
  const { guests } = useGuestSearch(query, { limit });
  const add = { label: t('guests.add'), onPress: () => router.push('/guests/new') };
  return (
    <ListScreen
      title={t('guests.title')}
      add={add}
      items={guests}
      onEndReached={() => setSearch({ query, limit: guests.length + PAGE })}
      renderItem={(guest) => (
        <GuestRow guest={guest} onPress={() => router.push({ pathname: '/guests/[id]', params: { id: guest.id } })} />
      )}
      empty={
        query ? (
          <Text tone="neutral">{t('common.noMatches')}</Text>
        ) : (
          <EmptyState
            icon="account-multiple-outline"
            title={t('guests.empty.title')}
            message={t('guests.empty.message')}
            action={add}
          />
        )
      }
    >
      <SearchField
        label={t('guests.search')}
        value={query}
        onChange={(typed) => setSearch({ query: typed, limit: PAGE })}
      />
    </ListScreen>
  );
}
