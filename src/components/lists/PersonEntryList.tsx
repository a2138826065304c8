import { StackActions, useNavigation } from '@react-navigation/native';
import { type ComponentProps, memo } from 'react';
import { useMember } from '../../contexts/AccountContext';
import { PersonRow, Tag } from '../../design-system';
import type { Schemas } from '../../services/api/types';
import { FollowButton } from '../FollowButton';
import { toAvatarProps } from '../PersonAvatar';
import { PersonList } from './PersonList';

type PersonEntry = Schemas['PersonEntry'];

type PersonEntryListProps = Omit<
  ComponentProps<typeof PersonList<PersonEntry>>,
  'keyExtractor' | 'renderRow'
>;

/** A paged list of people. Each row opens the profile and offers Follow. */
export function PersonEntryList(props: PersonEntryListProps) {
  return (
    <PersonList
      {...props}
      keyExtractor={({ person }) => person.id}
      renderRow={(entry) => <PersonEntryRow {...entry} />}
    />
  );
}

const PersonEntryRow = memo(function PersonEntryRow(entry: PersonEntry) {
  const { person } = entry;
  const navigation = useNavigation();
  const isViewer = useMember().id === person.id;
  return (
    <PersonRow
      {...toAvatarProps(person)}
      nameAccessory={isViewer && <Tag label="You" />}
      trailing={!isViewer && <FollowButton {...entry} />}
      onPress={() => navigation.dispatch(StackActions.push('Profile', { userId: person.id }))}
    />
  );
});
