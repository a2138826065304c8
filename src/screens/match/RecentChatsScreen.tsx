import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonList } from '../../components/lists/PersonList';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SafetySheet } from '../../components/safety/SafetySheet';
import { Divider, EmptyState, Screen, ScreenHeader, spacing, Text } from '../../design-system';
import { useCursorList } from '../../hooks/useCursorList';
import type { ScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/limits.generated';
import { recentSessionsSource } from '../../services/api/sessions';
import type { Schemas } from '../../services/api/types';
import { RecentChatRow } from './components/RecentChatRow';

type RecentSession = Schemas['RecentSession'];

export function RecentChatsScreen({ navigation }: ScreenProps<'RecentChats'>) {
  const list = useCursorList(recentSessionsSource);
  const [menuSession, setMenuSession] = useState<RecentSession | null>(null);
  const goBack = () => navigation.goBack();

  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Recent chats" onBack={goBack} />
      <OfflineBanner />
      <PersonList
        list={list}
        keyExtractor={({ id }) => id}
        renderRow={(session) => <RecentChatRow session={session} onOpenMenu={setMenuSession} />}
        ItemSeparatorComponent={RowDivider}
        header={
          <Text variant="bodySmall" color="secondary" style={styles.note}>
            {`Your last ${LIMITS.recentSessionDays} days, without the messages. You can still report or block anyone here.`}
          </Text>
        }
        empty={
          <EmptyState
            title="No chats yet"
            message="The people you meet through the orb show up here."
            icon="clock"
            action={{ label: 'Go to the orb', onPress: goBack }}
          />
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

function RowDivider() {
  return (
    <View style={styles.divider}>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  divider: { marginHorizontal: spacing.gutter },
});
