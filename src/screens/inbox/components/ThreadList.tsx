import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PersonList } from '../../../components/lists/PersonList';
import { PushPermissionCard } from '../../../components/push/PushPermissionCard';
import { PersonMenuHeading } from '../../../components/PersonMenuHeading';
import { ActionSheet, spacing, Text, useTabBarInset } from '../../../design-system';
import type { Schemas } from '../../../services/api/types';
import type { InboxFilter } from '../../../services/threads/threadCache';
import type { useInbox } from '../hooks/useInbox';
import { listThreadActions } from '../threadActions';
import { InboxEmptyState } from './InboxEmptyState';
import { getTimeText, ThreadRow } from './ThreadRow';

type Thread = Schemas['Thread'];

const getThreadId = (thread: Thread) => thread.id;

interface ThreadListProps {
  list: ReturnType<typeof useInbox>;
  filter: InboxFilter;
  onShowAll: () => void;
}

export function ThreadList({ list, filter, onShowAll }: ThreadListProps) {
  const navigation = useNavigation();

  const [menuThread, setMenuThread] = useState<Thread | null>(null);
  // Rendering at each return to the inbox brings the relative times up to date.
  useIsFocused();

  const openThread = useCallback(
    (thread: Thread) => navigation.navigate('Thread', { threadId: thread.id }),
    [navigation],
  );

  const header =
    filter === 'requests' ? (
      <Text variant="bodySmall" color="secondary" style={styles.header}>
        These people won’t know you’ve seen their message until you accept.
      </Text>
    ) : (
      <PushPermissionCard surface="inbox" style={styles.header} />
    );

  return (
    <>
      <PersonList
        list={list}
        keyExtractor={getThreadId}
        renderRow={(item) => (
          <ThreadRow
            thread={item}
            timeText={getTimeText(item)}
            onOpen={openThread}
            onOpenMenu={setMenuThread}
          />
        )}
        header={list.items.length > 0 ? header : undefined}
        empty={<InboxEmptyState filter={filter} onShowAll={onShowAll} />}
        bottomInset={useTabBarInset()}
      />
      {menuThread && (
        <ActionSheet
          isOpen
          actions={listThreadActions(menuThread)}
          onClose={() => setMenuThread(null)}
        >
          <PersonMenuHeading person={menuThread.partner} />
        </ActionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: spacing.sm, marginHorizontal: spacing.gutter },
});
