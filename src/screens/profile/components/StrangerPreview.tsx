import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { getPublicPortrait } from '../../../components/portraits';
import { type Member, useMember } from '../../../contexts/AccountContext';
import { Card, sizes, spacing, Text } from '../../../design-system';

type StrangerPreviewProps = Pick<Member['profile'], 'displayName' | 'photo'> & { bio?: string };

/** How the user appears to someone who is not a match, given the anonymity setting. */
export function StrangerPreview({ displayName, photo, bio }: StrangerPreviewProps) {
  const { profile } = useMember();
  const person = getPublicPortrait({ ...profile, displayName, photo });

  return (
    <Card variant="surface" style={styles.card}>
      <View style={styles.row}>
        <PersonAvatar person={person} size={sizes.avatarSmall} />
        <View style={styles.texts}>
          <Text variant="label">Strangers see you as {person.name}</Text>
          <Text variant="caption" color="secondary">
            {profile.isAnonymous
              ? 'Only matches see your name and photo'
              : 'Every member can see your name and photo'}
          </Text>
        </View>
      </View>
      {bio ? <Text variant="bodySmall">{bio}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
