import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Text } from './Text';

/** A horizontal rule, with an optional centred label such as "or". */
export function Divider({ label, style }: { label?: string; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.divider, style]}>
      <View style={styles.line} />
      {label !== undefined && (
        <>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <View style={styles.line} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.md },
  line: { flex: 1, height: sizes.border, backgroundColor: colors.border },
}));
