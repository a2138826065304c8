import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../../components/PersonAvatar';
import {
  FloatingBar,
  IconButton,
  maxFontScale,
  spacing,
  Text,
  Touchable,
} from '../../../design-system';
import { formatCount } from '../../../utils/text';
import type { ThreadSubject } from '../hooks/useThreadSubject';

const BACK_ICON_SIZE = 24;

function getSubtitle({ thread, myHandle }: ThreadSubject): string | null {
  if (thread && thread.state !== 'open') return null;
  const sharedCount = thread?.sharedInterestCount;
  const parts = [
    thread?.origin === 'match' && 'Match',
    sharedCount && formatCount(sharedCount, 'shared interest'),
    myHandle && `You appear as ${myHandle}`,
    thread?.isMuted && 'Muted',
  ];
  return parts.filter(Boolean).join(' · ') || null;
}

interface ThreadHeaderProps {
  /** Undefined while it loads. */
  subject: ThreadSubject | undefined;
  onOpenMenu: () => void;
}

export function ThreadHeader({ subject, onOpenMenu }: ThreadHeaderProps) {
  const navigation = useNavigation();
  return (
    <FloatingBar style={styles.bar}>
      <IconButton
        icon="chevron-left"
        iconSize={BACK_ICON_SIZE}
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      {subject && (
        <>
          <PartnerIdentity subject={subject} />
          <IconButton
            icon="more-vertical"
            accessibilityLabel="Conversation options"
            onPress={onOpenMenu}
          />
        </>
      )}
    </FloatingBar>
  );
}

function PartnerIdentity({ subject }: { subject: ThreadSubject }) {
  const navigation = useNavigation();
  const { partner, thread } = subject;
  const subtitle = getSubtitle(subject);
  const content = (
    <>
      <PersonAvatar person={partner} />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.compact}
        >
          {partner.name}
        </Text>
        {subtitle !== null && (
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={subject.myHandle ? 2 : 1}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  if (thread && thread.state !== 'open') return <View style={styles.identity}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={[`View ${partner.name}’s profile`, subtitle].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Profile', { userId: partner.id })}
      style={styles.identity}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1 },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
