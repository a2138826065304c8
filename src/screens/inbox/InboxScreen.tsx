import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  FilterChipRow,
  IconButton,
  Screen,
  ScreenHeader,
  SearchField,
  spacing,
} from '../../design-system';
import { useIsOnline } from '../../hooks/useIsOnline';
import { LIMITS } from '../../services/api/limits.generated';
import { unreadSummaryQueryOptions } from '../../services/api/threads';
import { type InboxFilter, seedInboxFilter } from '../../services/threads/threadCache';
import { SearchResults } from './components/SearchResults';
import { ThreadList } from './components/ThreadList';
import { useInbox } from './hooks/useInbox';
import { useSearchText } from './hooks/useSearchText';

export function InboxScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<InboxFilter>('all');
  const { text, setText, searchQuery } = useSearchText();
  const requestCount = useQuery(unreadSummaryQueryOptions).data?.requestCount ?? 0;
  const list = useInbox(filter);
  const hasFilters =
    filter !== 'all' || requestCount > 0 || list.query.isPending || list.items.length > 0;
  const filterOptions = [
    { value: 'all', label: 'All' },
    { value: 'matches', label: 'Matches' },
    { value: 'unread', label: 'Unread' },
    { value: 'requests', label: requestCount > 0 ? `Requests · ${requestCount}` : 'Requests' },
  ] as const;

  function selectFilter(nextFilter: InboxFilter): void {
    seedInboxFilter(nextFilter);
    setFilter(nextFilter);
  }

  return (
    <Screen edges={['top']}>
      <ScreenHeader
        title="Inbox"
        actions={
          <IconButton
            icon="edit"
            accessibilityLabel="New message"
            disabled={!isOnline}
            onPress={() => navigation.navigate('NewMessage')}
          />
        }
      />
      <OfflineBanner message="You’re offline. Showing saved chats." />
      <SearchField
        label="Search conversations"
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.searchQueryMaxLength}
        style={styles.search}
      />
      {searchQuery === '' ? (
        <>
          {hasFilters && (
            <FilterChipRow options={filterOptions} value={filter} onChange={selectFilter} />
          )}
          <ThreadList key={filter} list={list} filter={filter} onShowAll={() => setFilter('all')} />
        </>
      ) : (
        <SearchResults searchQuery={searchQuery} onClear={() => setText('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.gutter } });
