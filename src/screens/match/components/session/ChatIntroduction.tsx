import { StyleSheet, View } from 'react-native';
import { Chip, spacing, SpherePair, Text } from '../../../../design-system';

const SPHERES_WIDTH = 72;

interface ChatIntroductionProps {
  myAlias: string;
  partnerAlias: string;
  onOpenCard: () => void;
}

/** Precedes the first message of a session. */
export function ChatIntroduction({ myAlias, partnerAlias, onOpenCard }: ChatIntroductionProps) {
  return (
    <View style={styles.introduction}>
      <SpherePair leftName={myAlias} rightName={partnerAlias} width={SPHERES_WIDTH} />
      <View style={styles.texts}>
        <Text variant="label" align="center">{`You’re ${myAlias} here`}</Text>
        <Text variant="caption" color="secondary" align="center">
          Names and photos stay hidden unless you both reveal.
        </Text>
      </View>
      <Chip label="Need an opening line?" icon="message-circle" onPress={onOpenCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  texts: { gap: spacing.xs },
});
