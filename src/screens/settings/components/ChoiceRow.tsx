import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type IconName,
  ListRow,
  type PastelName,
  Sheet,
  spacing,
  Text,
} from '../../../design-system';

export interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: IconName;
}

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  pastel: PastelName;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown in the sheet, below the choices. */
  note?: string;
}

/** A row that shows the current choice, and opens a sheet to change it. */
export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>) {
  const { choices, value, onChange, note, ...rowProps } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue(nextValue: Value): void {
    setIsSheetOpen(false);
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={choices.find((choice) => choice.value === value)?.title}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={rowProps.title}>
        <View role="radiogroup" style={styles.choices}>
          {choices.map(({ value: choiceValue, ...choice }) => (
            <ListRow
              key={choiceValue}
              {...choice}
              pastel={rowProps.pastel}
              selection={{ role: 'radio', isChecked: choiceValue === value }}
              onPress={() => selectValue(choiceValue)}
            />
          ))}
        </View>
        {note && (
          <Text variant="bodySmall" color="secondary">
            {note}
          </Text>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.sm } });
