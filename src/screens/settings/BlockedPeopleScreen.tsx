import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { toAvatarProps } from '../../components/PersonAvatar';
import { Button, EmptyState, PersonRow, Sheet, spacing, Text } from '../../design-system';
import { blockListSource, blockUser, deleteBlock } from '../../services/api/safety';
import type { Schemas } from '../../services/api/types';
import { RemoveRestrictionButton, RestrictionList } from './components/RestrictionList';

export function BlockedPeopleScreen() {
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const closeExplanation = () => setIsExplanationOpen(false);

  function renderRow({ id, person, alias }: Schemas['Block']) {
    if (!person) {
      return (
        <PersonRow
          name={alias ?? ''}
          appearance="anonymous"
          subtitle="Permanent"
          trailing={
            <Button
              size="small"
              variant="ghost"
              label="Why?"
              accessibilityLabel={`Why is the block on ${alias} permanent?`}
              onPress={() => setIsExplanationOpen(true)}
            />
          }
        />
      );
    }
    return (
      <PersonRow
        {...toAvatarProps(person)}
        trailing={
          <RemoveRestrictionButton
            key={id}
            label="Unblock"
            name={person.name}
            onRemove={() => deleteBlock(id)}
            onUndo={() => blockUser(person.id)}
          />
        }
      />
    );
  }

  return (
    <>
      <RestrictionList
        title="Blocked"
        description="You can’t see, message or be matched with each other. They aren’t told."
        source={blockListSource}
        getKey={({ id }) => id}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="shield"
            title="No one is blocked"
            message="You can block anyone from a chat, a post or their profile."
          />
        }
      />
      <Sheet isOpen={isExplanationOpen} onClose={closeExplanation} title="This block is permanent">
        <Text color="secondary">
          You made it in an anonymous chat. If you could undo it, their profile and posts would
          reappear and show you who was behind the alias. The same rule keeps you anonymous too.
        </Text>
        <Button label="Got it" onPress={closeExplanation} style={styles.acknowledgement} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ acknowledgement: { marginTop: spacing.sm } });
