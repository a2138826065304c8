import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PersonList } from '../../../components/lists/PersonList';
import { toAvatarProps } from '../../../components/PersonAvatar';
import { EmptyState, PersonRow, Text, useTabBarInset } from '../../../design-system';
import { useCursorList } from '../../../hooks/useCursorList';
import { getSearchSource } from '../../../services/api/threads';
import type { Schemas } from '../../../services/api/types';
import { formatAge } from '../../../utils/time';
import { useMasksWords } from '../hooks/useMasksWords';
import { getMessagePreview, getSearchExcerpt } from '../threadText';

type SearchResult = Schemas['ThreadSearchResult'];

const getResultId = ({ thread, message }: SearchResult) => message?.id ?? thread.id;

export function SearchResults({
  searchQuery,
  onClear,
}: {
  searchQuery: string;
  onClear: () => void;
}) {
  return (
    <PersonList
      list={useCursorList(getSearchSource(searchQuery))}
      keyExtractor={getResultId}
      renderRow={(item) => <SearchResultRow result={item} searchQuery={searchQuery} />}
      empty={
        <EmptyState
          icon="search"
          palette="muted"
          title="Nothing found"
          message={`No name or message matches “${searchQuery}”.`}
          action={{ label: 'Show all conversations', onPress: onClear }}
        />
      }
      bottomInset={useTabBarInset()}
    />
  );
}

const SearchResultRow = memo(function SearchResultRow({
  result: { thread, message },
  searchQuery,
}: {
  result: SearchResult;
  searchQuery: string;
}) {
  const navigation = useNavigation();
  const preview = getMessagePreview(message ?? thread.lastMessage, useMasksWords(thread));
  const { before, match, after } = getSearchExcerpt(preview, message ? searchQuery : '');
  const time = message?.sentAt ?? thread.lastMessageAt;
  return (
    <PersonRow
      {...toAvatarProps(thread.partner)}
      accessibilityLabel={`${thread.partner.name}, ${preview}`}
      onPress={() =>
        navigation.navigate('Thread', { threadId: thread.id, focusSequence: message?.sequence })
      }
      nameAccessory={
        <Text variant="caption" color="secondary" style={styles.time}>
          {time && formatAge(time)}
        </Text>
      }
      subtitle={
        <>
          {before}
          <Text variant="bodySmallStrong" color="accent">
            {match}
          </Text>
          {after}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({ time: { marginLeft: 'auto' } });
