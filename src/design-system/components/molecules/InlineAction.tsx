import { StyleSheet } from 'react-native';
import { spacing } from '../../tokens/layout';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

/** A compact text action at the end of a banner, a toast or a heading. */
export function InlineAction({ label, onPress }: LabelledAction) {
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} style={styles.action}>
      <Text variant="labelSmall" color="accent" align="right">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexShrink: 1, justifyContent: 'center', paddingLeft: spacing.xs },
});
