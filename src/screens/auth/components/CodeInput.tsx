import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStyles, Text, useTheme } from '../../../design-system';
import { LIMITS } from '../../../services/api/limits.generated';

const CELL_HEIGHT = 60;
/** iOS ignores touches on a fully transparent view, which would disable the Paste menu. */
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  code: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  errorMessage: string | null;
}

/** One cell a digit, drawn under a single invisible input so that paste and autofill work. */
export function CodeInput({ code, onChangeText, onSubmit, errorMessage }: CodeInputProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: LIMITS.signInCodeLength }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === code.length && styles.activeCell,
                errorMessage !== null && styles.invalidCell,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Sign-in code"
          value={code}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={scheme}
          caretHidden
          style={styles.input}
        />
      </View>
      {errorMessage !== null && (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  field: { gap: spacing.md },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.accent, backgroundColor: colors.tint },
  invalidCell: { borderColor: colors.danger },
  input: { position: 'absolute', inset: 0, opacity: INPUT_OPACITY, color: colors.transparent },
}));
