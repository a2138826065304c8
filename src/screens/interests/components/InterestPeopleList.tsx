import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toAvatarProps } from '../../../components/PersonAvatar';
import { PagedList } from '../../../components/posts/PagedList';
import { useMember } from '../../../contexts/AccountContext';
import { EmptyState, PersonRow, PersonRowSkeleton, spacing, Tag } from '../../../design-system';
import { useCursorList } from '../../../hooks/useCursorList';
import { getInterestPeopleSource } from '../../../services/api/interests';
import type { Schemas } from '../../../services/api/types';

const MemberRow = memo(function MemberRow({ person }: Schemas['PersonEntry']) {
  const navigation = useNavigation();
  const isViewer = useMember().id === person.id;
  return (
    <View style={styles.gutter}>
      <PersonRow
        {...toAvatarProps(person)}
        nameAccessory={isViewer && <Tag label="You" />}
        onPress={() => navigation.dispatch(StackActions.push('Profile', { userId: person.id }))}
      />
    </View>
  );
});

interface InterestPeopleListProps {
  interestId: string;
  header: ReactElement;
  onRefresh: () => void;
}

export function InterestPeopleList({ interestId, ...listProps }: InterestPeopleListProps) {
  return (
    <PagedList
      {...listProps}
      list={useCursorList(getInterestPeopleSource(interestId))}
      keyExtractor={({ person }) => person.id}
      renderItem={({ item }) => <MemberRow {...item} />}
      skeleton={
        <View style={styles.gutter}>
          <PersonRowSkeleton />
        </View>
      }
      empty={
        <EmptyState
          icon="users"
          title="No one here yet"
          message="Join, and be the first person others find."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.gutter } });
