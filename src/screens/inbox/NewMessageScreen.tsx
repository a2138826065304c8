import { StyleSheet } from 'react-native';
import { PersonList } from '../../components/lists/PersonList';
import { OfflineBanner } from '../../components/OfflineBanner';
import { toAvatarProps } from '../../components/PersonAvatar';
import {
  EmptyState,
  PersonRow,
  Screen,
  ScreenHeader,
  SearchField,
  spacing,
  Tag,
} from '../../design-system';
import { useCursorList } from '../../hooks/useCursorList';
import type { ScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/limits.generated';
import { getRecipientSource } from '../../services/api/threads';
import { useSearchText } from './hooks/useSearchText';

export function NewMessageScreen({ navigation }: ScreenProps<'NewMessage'>) {
  const { text, setText, searchQuery } = useSearchText();
  const list = useCursorList(getRecipientSource(searchQuery));

  const emptyState =
    searchQuery === '' ? (
      <EmptyState
        icon="users"
        title="No one to write to yet"
        message="Your matches and the people you follow show up here."
        action={{
          label: 'Find people',
          onPress: () => navigation.popTo('Tabs', { screen: 'Interests' }),
        }}
      />
    ) : (
      <EmptyState
        icon="search"
        palette="muted"
        title="No one by that name"
        message="You can write to your matches and the people you follow."
        action={{ label: 'Show everyone', onPress: () => setText('') }}
      />
    );

  return (
    <Screen>
      <ScreenHeader title="New message" onBack={() => navigation.goBack()} />
      <OfflineBanner />
      <SearchField
        label="Search matches and follows"
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.searchQueryMaxLength}
        style={styles.search}
      />
      <PersonList
        list={list}
        keyExtractor={({ person }) => person.id}
        renderRow={({ person, isMatch }) => (
          <PersonRow
            {...toAvatarProps(person)}
            nameAccessory={isMatch && <Tag label="Match" />}
            subtitle={isMatch ? 'You both said yes' : 'You follow them'}
            onPress={() => navigation.replace('Thread', { userId: person.id })}
          />
        )}
        empty={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
