import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../tokens/layout';
import { Button } from '../atoms/Button';
import { Text } from '../atoms/Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet: the caller does so when the action succeeds. */
  onConfirm: () => void;
  isDanger?: boolean;
  /** Shows a spinner and prevents dismissal. */
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
}

/** Asks for confirmation of one action. `children` go between the message and the buttons. */
export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDanger = false,
  isLoading = false,
  isConfirmDisabled,
  children,
}: ConfirmSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isDismissible={!isLoading}>
      <Text color="secondary">{message}</Text>
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDanger ? 'danger' : 'primary'}
          isLoading={isLoading}
          disabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" disabled={isLoading} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm, marginTop: spacing.sm } });
