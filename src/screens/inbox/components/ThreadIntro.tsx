import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { spacing, Text } from '../../../design-system';
import type { ThreadSubject } from '../hooks/useThreadSubject';

const AVATAR_SIZE = 72;

function getDescription({ thread, myHandle }: ThreadSubject): string {
  if (thread?.origin === 'match') return 'It started with fifteen minutes.';
  if (thread && thread.state !== 'open') return 'This is the start of your conversation.';
  return myHandle
    ? `You’re anonymous here. They see you as ${myHandle}, with no photo.`
    : 'This is the start of your conversation. They see your name and photo.';
}

/** Stands above the first message, and alone before there is one. */
export function ThreadIntro({ subject }: { subject: ThreadSubject }) {
  return (
    <View style={styles.intro}>
      <PersonAvatar person={subject.partner} size={AVATAR_SIZE} />
      <Text variant="question" align="center" style={styles.name}>
        {subject.partner.name}
      </Text>
      <Text variant="bodySmall" color="secondary" align="center">
        {getDescription(subject)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.xs, padding: spacing.xxl },
  name: { marginTop: spacing.sm },
});
