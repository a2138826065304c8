import { StyleSheet, View } from 'react-native';
import { ChipGroup, Entrance, InterestChip, spacing, SpherePair, Text } from '../../design-system';
import type { Schemas } from '../../services/api/types';
import { formatCount } from '../../utils/text';
import { AgreementList } from './AgreementList';
import { countThingsInCommon, getAgreements } from './cardContent';

const TITLE_DELAY_MS = 350;
const CHIPS_DELAY_MS = 650;

interface CommonCardProps {
  session: Schemas['Session'];
  /** The line above the name. */
  caption: string;
  /** Defaults to the partner's alias. */
  partnerName?: string;
  spheresWidth: number;
  /** Slides the spheres together, and then brings in the name and the chips. */
  hasEntrance?: boolean;
  /** Uses small chips. */
  isDense?: boolean;
  /** Offers an opening line for the interest. Without it the chips are not pressable. */
  onInterestPress?: (interest: Schemas['Interest']) => void;
}

/** Everything that the two participants of a session have in common. */
export function CommonCard({
  session,
  caption,
  partnerName = session.partnerAlias,
  spheresWidth,
  hasEntrance = false,
  isDense = false,
  onInterestPress,
}: CommonCardProps) {
  const { sharedInterests } = session;
  const commonCount = countThingsInCommon(session);

  return (
    <View style={styles.card}>
      <View style={styles.spheres}>
        <SpherePair
          leftName={session.myAlias}
          rightName={session.partnerAlias}
          width={spheresWidth}
          label={String(commonCount)}
          hasEntrance={hasEntrance}
        />
      </View>
      <Entrance delayMs={hasEntrance ? TITLE_DELAY_MS : 0} style={styles.titles}>
        <Text variant="caption" color="secondary" align="center">
          {caption}
        </Text>
        <Text role="heading" variant="display" align="center">
          {partnerName}
        </Text>
        <Text color="secondary" align="center">
          {`You have ${formatCount(commonCount, 'thing')} in common`}
        </Text>
      </Entrance>
      <View role="list" aria-label="Shared interests">
        <ChipGroup align="center" style={isDense && styles.denseChips}>
          {sharedInterests.map((interest, index) => (
            <Entrance
              key={interest.id}
              index={index}
              delayMs={hasEntrance ? CHIPS_DELAY_MS : 0}
              style={styles.chip}
            >
              <InterestChip
                label={interest.name}
                category={interest.category}
                size={isDense ? 'small' : 'regular'}
                onPress={onInterestPress && (() => onInterestPress(interest))}
              />
            </Entrance>
          ))}
        </ChipGroup>
      </View>
      {onInterestPress && (
        <Text variant="caption" color="secondary" align="center">
          Tap an interest for an opening line.
        </Text>
      )}
      <AgreementList agreements={getAgreements(session.messages)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  spheres: { alignItems: 'center', marginBottom: spacing.sm },
  titles: { gap: spacing.xs },
  denseChips: { gap: 6 },
  chip: { maxWidth: '100%' },
});
