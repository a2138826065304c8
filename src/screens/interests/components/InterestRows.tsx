import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  IconTile,
  interestCategories,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../design-system';
import type { Schemas } from '../../../services/api/types';
import { formatMemberCount } from '../memberCount';
import { JoinButton } from './JoinButton';

/** Interests with their member counts, each a link to its page with a Join button. */
export function InterestRows({ interests }: { interests: readonly Schemas['CatalogInterest'][] }) {
  const navigation = useNavigation();
  const hasTile = !useIsLargeText();
  return (
    <View>
      {interests.map((interest) => {
        const { icon, pastel } = interestCategories[interest.category];
        const memberCountText = formatMemberCount(interest.memberCount);
        return (
          <View key={interest.id} style={styles.row}>
            <Touchable
              role="link"
              accessibilityLabel={`${interest.name}, ${memberCountText}`}
              onPress={() => navigation.navigate('Interest', { interestId: interest.id })}
              style={[styles.row, styles.link]}
            >
              {hasTile && <IconTile icon={icon} pastel={pastel} size={sizes.touchTarget} />}
              <View style={styles.texts}>
                <Text variant="label">{interest.name}</Text>
                <Text variant="bodySmall" color="secondary">
                  {memberCountText}
                </Text>
              </View>
            </Touchable>
            <JoinButton interest={interest} size="small" style={styles.button} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  link: { flex: 1, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  button: { minWidth: 72 },
});
