import { StyleSheet } from 'react-native';
import {
  Card,
  Chip,
  ChipGroup,
  InlineAction,
  InterestChip,
  SectionHeading,
  spacing,
} from '../../../../design-system';
import type { Schemas } from '../../../../services/api/types';

const VISIBLE_MAX_COUNT = 4;

interface InterestsCardProps {
  interests: Schemas['Interest'][];
  onEdit: () => void;
}

export function InterestsCard({ interests, onEdit }: InterestsCardProps) {
  const hiddenCount = interests.length - VISIBLE_MAX_COUNT;
  return (
    <Card style={styles.card}>
      <SectionHeading
        title={`Matching on ${interests.length} interests`}
        variant="subtle"
        trailing={<InlineAction label="Edit" onPress={onEdit} />}
      />
      <ChipGroup>
        {interests.slice(0, VISIBLE_MAX_COUNT).map(({ id, name, category }) => (
          <InterestChip key={id} label={name} category={category} />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={`+${hiddenCount}`}
            accessibilityLabel={`${hiddenCount} more`}
            onPress={onEdit}
          />
        )}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xxs } });
