import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { showErrorToast } from '../../../components/showErrorToast';
import { Button, FloatingBar, spacing, Text } from '../../../design-system';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { acceptRequest } from '../../../services/api/threads';
import type { Schemas } from '../../../services/api/types';
import { hideThread } from '../threadActions';
import { getShortName } from '../threadText';

/** Replaces the composer until the user has decided about a message request. */
export function RequestBar({
  thread,
  onBlock,
}: {
  thread: Schemas['Thread'];
  onBlock: () => void;
}) {
  const closeScreen = useCloseScreen();
  const acceptance = useMutation({
    mutationFn: () => acceptRequest(thread.id),
    onError: showErrorToast,
  });
  const deletion = useMutation({ mutationFn: () => hideThread(thread), onError: showErrorToast });
  const isDisabled = !useIsOnline() || acceptance.isPending || deletion.isPending;

  return (
    <FloatingBar style={styles.bar}>
      <View style={styles.texts}>
        <Text role="heading" variant="label" align="center">
          {getShortName(thread.partner)} wants to message you
        </Text>
        <Text variant="bodySmall" color="secondary" align="center">
          They won’t know you’ve seen this until you accept.
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label="Block"
          variant="secondary"
          size="small"
          disabled={isDisabled}
          onPress={onBlock}
          style={styles.action}
        />
        <Button
          label="Delete"
          variant="secondary"
          size="small"
          disabled={isDisabled}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate(undefined, { onSuccess: closeScreen })}
          style={styles.action}
        />
        <Button
          label="Accept"
          size="small"
          disabled={isDisabled}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate()}
          style={styles.action}
        />
      </View>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.md, padding: spacing.md },
  texts: { gap: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
