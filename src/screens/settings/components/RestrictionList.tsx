import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PersonList } from '../../../components/lists/PersonList';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { showErrorToast } from '../../../components/showErrorToast';
import { Button, Screen, ScreenHeader, showToast, spacing, Text } from '../../../design-system';
import { useCursorList } from '../../../hooks/useCursorList';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { CursorListSource } from '../../../services/query/cursorList';

interface RestrictionListProps<Item> {
  title: string;
  /** Says what the restriction does. Shown above the rows. */
  description: string;
  source: CursorListSource<Item>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** The screen of muted people, or of blocked people. */
export function RestrictionList<Item>(props: RestrictionListProps<Item>) {
  const { title, description, source, getKey, renderRow, empty } = props;
  const navigation = useNavigation();
  const list = useCursorList({ ...source, staleTime: 0 });
  const header = (
    <Text variant="bodySmall" color="secondary" style={styles.description}>
      {description}
    </Text>
  );
  return (
    <Screen edges={['top']}>
      <ScreenHeader title={title} onBack={() => navigation.goBack()} />
      <OfflineBanner />
      <PersonList
        list={list}
        header={list.items.length > 0 ? header : undefined}
        keyExtractor={getKey}
        renderRow={renderRow}
        empty={empty}
      />
    </Screen>
  );
}

const SUCCESS_LABELS = { Unmute: 'Unmuted', Unblock: 'Unblocked' };

interface RemoveRestrictionButtonProps {
  label: keyof typeof SUCCESS_LABELS;
  name: string;
  onRemove: () => Promise<void>;
  onUndo: () => Promise<void>;
}

/** Give it a `key`: rows are recycled, and its request state belongs to one person. */
export function RemoveRestrictionButton(props: RemoveRestrictionButtonProps) {
  const { label, name, onRemove, onUndo } = props;
  const removal = useMutation({
    mutationFn: onRemove,
    onSuccess: () =>
      showToast({
        tone: 'success',
        message: `${SUCCESS_LABELS[label]} ${name}.`,
        action: { label: 'Undo', onPress: () => void onUndo().catch(showErrorToast) },
      }),
    onError: showErrorToast,
  });
  return (
    <Button
      size="small"
      variant="secondary"
      label={label}
      accessibilityLabel={`${label} ${name}`}
      isLoading={removal.isPending}
      disabled={!useIsOnline()}
      onPress={() => removal.mutate()}
    />
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
