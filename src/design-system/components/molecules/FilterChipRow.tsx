import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../tokens/layout';
import { Chip } from '../atoms/Chip';

interface FilterChipRowProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among chips. It scrolls horizontally and has its own gutter. */
export function FilterChipRow<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipRowProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          tone={option.value === value ? 'primary' : 'outlined'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
