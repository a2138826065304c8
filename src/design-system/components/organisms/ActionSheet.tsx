import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PastelName } from '../../tokens/colors';
import { spacing } from '../../tokens/layout';
import { Button } from '../atoms/Button';
import type { IconName } from '../atoms/Icon';
import type { LabelledAction } from '../molecules/InlineAction';
import { ListRow } from '../molecules/ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends LabelledAction {
  icon: IconName;
  description?: string;
  pastel?: PastelName;
  isDanger?: boolean;
  /** Skips `onClose`, for a row that leads to a further step. */
  keepsSheetOpen?: boolean;
}

interface ActionSheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  actions: readonly SheetAction[];
}

/** A menu of icon rows below `children`. A row calls `onClose` and then its own `onPress`. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <View style={styles.actions}>
        {actions.map(({ label, description, onPress, keepsSheetOpen, ...rowProps }) => (
          <ListRow
            {...rowProps}
            key={label}
            title={label}
            subtitle={description}
            trailing={null}
            onPress={() => {
              if (!keepsSheetOpen) sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
      <Button label="Cancel" variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
