import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../design-system';

interface DiscardChangesSheetProps {
  hasChanges: boolean;
  title?: string;
  message?: string;
}

/**
 * Asks before the screen closes, by any route, while `hasChanges` is true. After a save, go back
 * from an effect, once `hasChanges` has rendered as false.
 */
export function DiscardChangesSheet({
  hasChanges,
  title = 'Discard your changes?',
  message = 'They haven’t been saved yet.',
}: DiscardChangesSheetProps) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  function discard(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmSheet
      isOpen={pendingAction !== null}
      onClose={() => setPendingAction(null)}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDanger
      onConfirm={discard}
    />
  );
}
