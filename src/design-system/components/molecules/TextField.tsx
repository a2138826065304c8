import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScale } from '../../tokens/typography';
import { Icon, type IconName } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { useSheetKeyboardTarget } from './useSheetKeyboardTarget';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  /** Replaces `hint`, and is announced. */
  error?: string | null;
  /** The caller counts, because its limit defines what a character is. */
  counter?: { count: number; limit: number };
  trailing?: ReactNode;
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

/** A labelled text input with an inline error and a counter. Also works inside a `Sheet`. */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  counter,
  trailing,
  size = 'regular',
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { registerTarget, unregisterTarget } = useSheetKeyboardTarget();
  const hasError = Boolean(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="labelSmall">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="secondary" size={18} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={maxFontScale.default}
          onFocus={(event) => {
            setIsFocused(true);
            registerTarget(event.nativeEvent.target);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            unregisterTarget(event.nativeEvent.target);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            styles[size],
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {(hasError || hint !== undefined || counter) && (
        <View style={styles.footer}>
          {hasError ? (
            <Text role="alert" variant="caption" color="danger" style={styles.message}>
              {error}
            </Text>
          ) : (
            <Text variant="caption" color="secondary" style={styles.message}>
              {hint}
            </Text>
          )}
          {counter && (
            <Text
              variant="caption"
              color={counter.count > counter.limit ? 'danger' : 'secondary'}
              aria-label={`${counter.count} of ${counter.limit} characters`}
            >
              {counter.count}/{counter.limit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.row,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    // No `lineHeight`: iOS misaligns a single-line input that has one.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  regular: { minHeight: sizes.control - 2 * sizes.border },
  small: { minHeight: sizes.touchTarget },
  inputAfterIcon: { paddingLeft: spacing.md },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
}));
