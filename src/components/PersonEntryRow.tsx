import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../contexts/AccountContext';
import { PersonRow, PersonRowSkeleton, spacing, Tag } from '../design-system';
import type { Schemas } from '../services/api/types';
import { FollowButton } from './FollowButton';
import { toAvatarProps } from './PersonAvatar';

/** A row of a list of people: it opens the profile and offers Follow. It has its own gutter. */
export const PersonEntryRow = memo(function PersonEntryRow(entry: Schemas['PersonEntry']) {
  const { person } = entry;
  const navigation = useNavigation();
  const isViewer = useMember().id === person.id;
  return (
    <View style={styles.gutter}>
      <PersonRow
        {...toAvatarProps(person)}
        nameAccessory={isViewer && <Tag label="You" />}
        trailing={!isViewer && <FollowButton {...entry} />}
        onPress={() => navigation.dispatch(StackActions.push('Profile', { userId: person.id }))}
      />
    </View>
  );
});

export function PersonListSkeleton() {
  return (
    <View style={styles.gutter}>
      <PersonRowSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.gutter } });
