import { StyleSheet } from 'react-native';
import { haptics } from '../../haptics';
import { spacing } from '../../tokens/layout';
import { selectionIndicators } from './SelectionIndicators';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A labelled checkbox. For a switch or a radio, use `ListRow`. */
export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={label}
      aria-checked={isChecked}
      onPress={() => {
        haptics.light();
        onChange(!isChecked);
      }}
      style={styles.control}
    >
      <selectionIndicators.checkbox isChecked={isChecked} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
});
