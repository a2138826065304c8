import { StyleSheet, View } from 'react-native';
import { Banner, Button, ListRow, Sheet, spacing, Text, TextField } from '../../design-system';
import { getErrorCodeText } from '../../services/api/errorMessages';
import { REPORT_REASONS, type ReportReason } from './reportReasons';
import { getTargetName, isTargetBlocked, type SafetyTarget } from './safetyTarget';
import { useReportForm } from './useReportForm';

const EVIDENCE_DESCRIPTIONS = {
  user: 'their profile and your latest messages with them',
  post: 'this post',
  message: 'this message and the ones around it',
  session: 'this chat',
};

interface ReportSheetProps {
  target: SafetyTarget;
  onClose: () => void;
  onBlocked?: () => void;
}

/** Asks for the reason first, then for a note and whether to block. */
export function ReportSheet({ target, onClose, onBlocked }: ReportSheetProps) {
  const name = getTargetName(target);
  const form = useReportForm(target, (didBlock) => {
    onClose();
    if (didBlock) onBlocked?.();
  });
  const isContent = target.type === 'post' || target.type === 'message';

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={isContent ? `Report this ${target.type}` : `Report ${name}`}
      isDismissible={form.noteCounter.count === 0 && !form.isSending}
    >
      <Text color="secondary">
        {form.reason
          ? `Our moderators will see ${EVIDENCE_DESCRIPTIONS[target.type]}.`
          : 'What’s going on? They won’t know who reported.'}
      </Text>
      {form.reason ? (
        <ReportDetails target={target} reason={form.reason} form={form} />
      ) : (
        <ReasonList onSelect={form.setReason} />
      )}
      <View style={styles.rows}>
        {form.reason && (
          <Button
            label="Send report"
            isLoading={form.isSending}
            disabled={form.isNoteTooLong}
            onPress={form.submit}
          />
        )}
        <Button
          label={form.noteCounter.count > 0 ? 'Discard report' : 'Cancel'}
          variant="secondary"
          disabled={form.isSending}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

function ReasonList({ onSelect }: { onSelect: (reason: ReportReason) => void }) {
  return (
    <View style={styles.rows}>
      {(Object.keys(REPORT_REASONS) as ReportReason[]).map((reason) => {
        const { label, ...tile } = REPORT_REASONS[reason];
        return <ListRow key={reason} {...tile} title={label} onPress={() => onSelect(reason)} />;
      })}
    </View>
  );
}

interface ReportDetailsProps {
  target: SafetyTarget;
  reason: ReportReason;
  form: ReturnType<typeof useReportForm>;
}

function ReportDetails({ target, reason, form }: ReportDetailsProps) {
  const { label, ...tile } = REPORT_REASONS[reason];
  return (
    <>
      <ListRow
        {...tile}
        title={label}
        subtitle="Change reason"
        disabled={form.isSending}
        onPress={() => form.setReason(null)}
      />
      <TextField
        label="Add a note (optional)"
        placeholder="Anything that helps us understand"
        multiline
        value={form.note}
        onChangeText={form.setNote}
        counter={form.noteCounter}
        error={form.isNoteTooLong ? getErrorCodeText('text_too_long') : null}
      />
      {!isTargetBlocked(target) && (
        <ListRow
          icon="slash"
          pastel="pink"
          title={`Also block ${getTargetName(target)}`}
          subtitle={
            target.type === 'session' ? 'This can’t be undone' : 'You can undo this in Settings'
          }
          selection={{ role: 'switch', isChecked: form.block }}
          disabled={form.isSending}
          onPress={form.toggleBlock}
        />
      )}
      {form.errorMessage && <Banner tone="warning" message={form.errorMessage} />}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
