import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListCell } from '../../components/ListCell';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryState } from '../../components/QueryState';
import { SafetySheet } from '../../components/safety/SafetySheet';
import {
  Divider,
  EmptyState,
  PersonRowSkeleton,
  Screen,
  ScreenHeader,
  spacing,
  Text,
} from '../../design-system';
import { useCursorList } from '../../hooks/useCursorList';
import type { ScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/limits.generated';
import { recentSessionsSource } from '../../services/api/sessions';
import type { Schemas } from '../../services/api/types';
import { RecentChatRow } from './components/RecentChatRow';

type RecentSession = Schemas['RecentSession'];

export function RecentChatsScreen({ navigation }: ScreenProps<'RecentChats'>) {
  const { query, items, loadMore, refresh, isRefreshing } = useCursorList(recentSessionsSource);
  const [menuSession, setMenuSession] = useState<RecentSession | null>(null);
  const goBack = () => navigation.goBack();

  const renderItem = useCallback(
    ({ item }: { item: RecentSession }) => (
      <RecentChatRow session={item} onOpenMenu={setMenuSession} />
    ),
    [],
  );

  return (
    <Screen>
      <ScreenHeader title="Recent chats" onBack={goBack} />
      <OfflineBanner />
      <FlashList
        CellRendererComponent={ListCell}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        onEndReached={loadMore}
        onRefresh={refresh}
        refreshing={isRefreshing}
        ListHeaderComponent={
          <Text variant="bodySmall" color="secondary" style={styles.note}>
            {`Your last ${LIMITS.recentSessionDays} days, without the messages. You can still report or block anyone here.`}
          </Text>
        }
        ListEmptyComponent={
          <QueryState query={query} skeleton={<PersonRowSkeleton />}>
            <EmptyState
              title="No chats yet"
              message="The people you meet through the orb show up here."
              icon="clock"
              action={{ label: 'Go to the orb', onPress: goBack }}
              style={styles.empty}
            />
          </QueryState>
        }
      />
      <SafetySheet
        target={
          menuSession && {
            type: 'session',
            id: menuSession.id,
            alias: menuSession.partnerAlias,
            isBlocked: menuSession.isBlockedByMe,
          }
        }
        onClose={() => setMenuSession(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  note: { marginBottom: spacing.sm },
  empty: { paddingTop: spacing.giant * 2 },
});
