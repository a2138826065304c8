import { toAvatarProps } from '../../components/PersonAvatar';
import { EmptyState, PersonRow } from '../../design-system';
import type { ScreenProps } from '../../navigation/types';
import { muteListSource, setUserMuted } from '../../services/api/safety';
import { RemoveRestrictionButton, RestrictionList } from './components/RestrictionList';

export function MutedPeopleScreen({ navigation }: ScreenProps<'MutedPeople'>) {
  return (
    <RestrictionList
      title="Muted"
      description="You don’t see their posts or get notifications from them. They aren’t told."
      source={muteListSource}
      getKey={({ person }) => person.id}
      renderRow={({ person }) => (
        <PersonRow
          {...toAvatarProps(person)}
          onPress={() => navigation.push('Profile', { userId: person.id })}
          trailing={
            <RemoveRestrictionButton
              key={person.id}
              label="Unmute"
              name={person.name}
              onRemove={() => setUserMuted(person.id, false)}
              onUndo={() => setUserMuted(person.id, true)}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon="volume-2"
          title="No one is muted"
          message="To take a break from someone’s posts, mute them from their profile."
        />
      }
    />
  );
}
