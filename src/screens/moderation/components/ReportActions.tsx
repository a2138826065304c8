import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet, Button, ConfirmSheet, createStyles } from '../../../design-system';
import type { Schemas } from '../../../services/api/types';
import { useReportResolution } from '../hooks/useReportResolution';
import { ACTION_TEXTS, describeActionEffect } from '../moderationText';

interface ReportActionsProps {
  report: Schemas['ReportDetail'];
  onResolved: () => void;
}

/** The footer of an open report. Every action asks for confirmation. */
export function ReportActions({ report, onResolved }: ReportActionsProps) {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { selectedAction, selectAction, confirm, isResolving } = useReportResolution(
    report.id,
    onResolved,
  );
  const menuActions = report.availableActions
    .filter((action) => action !== 'dismiss')
    .map((action) => {
      const { label, icon, pastel } = ACTION_TEXTS[action];
      return { label, icon, pastel, onPress: () => selectAction(action) };
    });

  return (
    <View style={styles.footer}>
      <Button
        label="Dismiss"
        variant="secondary"
        onPress={() => selectAction('dismiss')}
        style={styles.button}
      />
      <Button label="Take action" onPress={() => setIsMenuOpen(true)} style={styles.button} />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="What should happen?"
        actions={menuActions}
      />
      {selectedAction && (
        <ConfirmSheet
          isOpen
          onClose={() => selectAction(null)}
          title={`${ACTION_TEXTS[selectedAction].label}?`}
          message={describeActionEffect(selectedAction, report)}
          confirmLabel={ACTION_TEXTS[selectedAction].confirmLabel}
          isDanger={selectedAction !== 'dismiss'}
          isLoading={isResolving}
          onConfirm={() => confirm(selectedAction)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  button: { flexGrow: 1, minWidth: '40%' },
}));
