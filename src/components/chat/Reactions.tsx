import { View } from 'react-native';
import { createStyles, haptics, maxFontScale, Text, Touchable } from '../../design-system';
import type { Schemas } from '../../services/api/types';
import { useChatContext } from './ChatContext';

const REACTION_EMOJIS = ['❤️', '👍', '😂', '😮', '😢', '🙏'];

/** Both users' reactions, overlapping the lower edge of their bubble. */
export function ReactionBadge({ me, partner }: Schemas['TextMessage']['reactions']) {
  const styles = useStyles();
  const { partnerName } = useChatContext();
  if (me === null && partner === null) return null;
  const label = [partner && `${partnerName} reacted ${partner}`, me && `You reacted ${me}`];
  return (
    <View accessible aria-label={label.filter(Boolean).join(', ')} style={styles.badge}>
      <Text variant="bodySmall">{me === partner ? `${me} 2` : [partner, me].join('')}</Text>
    </View>
  );
}

interface ReactionPickerProps {
  selectedEmoji: string | null;
  /** Called with null when the selected emoji is picked again. */
  onSelect: (emoji: string | null) => void;
}

export function ReactionPicker({ selectedEmoji, onSelect }: ReactionPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      {REACTION_EMOJIS.map((emoji) => {
        const isSelected = emoji === selectedEmoji;
        return (
          <Touchable
            key={emoji}
            accessibilityLabel={isSelected ? `Remove your ${emoji}` : `React with ${emoji}`}
            onPress={() => {
              haptics.light();
              onSelect(isSelected ? null : emoji);
            }}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Text variant="title" maxFontSizeMultiplier={maxFontScale.compact}>
              {emoji}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  badge: {
    marginTop: -spacing.sm,
    marginHorizontal: 10,
    paddingHorizontal: 6,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  picker: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    flex: 1,
    maxWidth: sizes.control,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedOption: { backgroundColor: colors.tint },
}));
