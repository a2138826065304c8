import { View } from 'react-native';
import { createStyles, Text } from '../../design-system';

/** A message that is being answered, beside an accent rule. */
export function MessageQuote({ title, text }: { title?: string; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      {title ? (
        <Text variant="captionStrong" color="accent" numberOfLines={1}>
          {title}
        </Text>
      ) : null}
      <Text variant="bodySmall" color="secondary" numberOfLines={title ? 1 : 2}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  quote: {
    flexShrink: 1,
    paddingLeft: spacing.sm,
    borderLeftWidth: spacing.xxs,
    borderLeftColor: colors.accent,
  },
}));
