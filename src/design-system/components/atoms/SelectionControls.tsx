import { StyleSheet } from 'react-native';
import { haptics } from '../../haptics';
import { spacing } from '../../tokens/layout';
import { selectionIndicators } from './SelectionIndicators';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectionControlProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  disabled?: boolean;
}

function SelectionControl({
  role,
  label,
  isChecked,
  onChange,
  isLabelHidden = false,
  disabled,
}: SelectionControlProps & { role: keyof typeof selectionIndicators }) {
  const Indicator = selectionIndicators[role];
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => {
        haptics.light();
        onChange(role === 'radio' || !isChecked);
      }}
      style={styles.control}
    >
      <Indicator isChecked={isChecked} />
      {!isLabelHidden && <Text style={styles.label}>{label}</Text>}
    </Touchable>
  );
}

/** An on/off switch. For a settings row, use `ListRow`. */
export function Toggle(props: SelectionControlProps) {
  return <SelectionControl role="switch" {...props} />;
}

/** A labelled checkbox. */
export function Checkbox(props: SelectionControlProps) {
  return <SelectionControl role="checkbox" {...props} />;
}

/** One labelled option of a single choice; `onChange` always receives true. */
export function Radio(props: SelectionControlProps) {
  return <SelectionControl role="radio" {...props} />;
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
});
