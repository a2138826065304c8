import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import type { PastelName } from '../../tokens/colors';
import { Text } from './Text';

/** A small pastel label beside a name, such as "Match". */
export function Tag({ label, pastel = 'blue' }: { label: string; pastel?: PastelName }) {
  const styles = useStyles();
  const { fill, text } = useTheme().pastels[pastel];
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      <Text variant="micro" numberOfLines={1} style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tag: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: radii.chip },
}));
