import { IconButton } from '../atoms/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'maxLength' | 'style'> {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A search input with a clear button. */
export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="search"
      size="small"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="x"
            iconSize={18}
            color="secondary"
            accessibilityLabel="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
