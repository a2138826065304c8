import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PushPermissionCard } from '../../components/push/PushPermissionCard';
import { useMember } from '../../contexts/AccountContext';
import {
  Button,
  Entrance,
  haptics,
  IconButton,
  Screen,
  ScreenHeader,
  spacing,
  Text,
  useTabBarInset,
  useAnnouncement,
} from '../../design-system';
import { useIsOnline } from '../../hooks/useIsOnline';
import { LIMITS } from '../../services/api/limits.generated';
import { InterestsCard } from './components/home/InterestsCard';
import { IntroductionSheet } from './components/home/IntroductionSheet';
import { SearchOrb } from './components/home/SearchOrb';
import { useIntroduction } from './hooks/useIntroduction';
import {
  type SearchState,
  useCancelSearch,
  useSearchState,
  useStartSearch,
} from './hooks/useSearch';
import { openSession } from './sessionNavigation';

const TEXTS: Record<SearchState['phase'], { title: string; message: string }> = {
  idle: {
    title: 'Got fifteen minutes?',
    message: 'Tap to meet your best fit. No names, no photos.',
  },
  searching: { title: 'Finding your best fit…', message: 'This takes a minute at most.' },
  expired: {
    title: 'No one free right now, try again',
    message: 'More interests mean more people to meet.',
  },
  matched: { title: 'You’re in a chat', message: 'Tap the orb to go back to it.' },
};

export function HomeScreen() {
  const navigation = useNavigation();
  const paddingBottom = useTabBarInset();
  const { interests } = useMember().profile;
  const isOnline = useIsOnline();
  const search = useSearchState();
  const startSearch = useStartSearch();
  const cancelSearch = useCancelSearch();
  const introduction = useIntroduction(startSearch.mutate);
  const { title, message } = TEXTS[search.phase];
  useAnnouncement(search.phase === 'searching' || search.phase === 'expired' ? title : undefined);
  const editInterests = () => navigation.navigate('EditInterests');

  function handleOrbPress(): void {
    haptics.medium();
    if (search.phase === 'matched') openSession(search.sessionId);
    else introduction.requestSearch();
  }

  return (
    <Screen background="gradient" edges={['top']}>
      <ScreenHeader
        title="Quindi"
        titleVariant="wordmark"
        actions={
          <IconButton
            icon="clock"
            accessibilityLabel="Recent chats"
            onPress={() => navigation.navigate('RecentChats')}
          />
        }
      />
      <OfflineBanner message="You’re offline. Matching needs a connection." />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <SearchOrb
          search={search}
          interests={interests}
          isStarting={startSearch.isPending}
          isOnline={isOnline}
          onPress={handleOrbPress}
        />
        <View style={styles.texts}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center">
            {message}
          </Text>
        </View>
        <Entrance key={search.phase} style={styles.footer}>
          {search.phase === 'searching' && (
            <>
              <Button
                label="Cancel"
                variant="secondary"
                isLoading={cancelSearch.isPending}
                onPress={() => cancelSearch.mutate(search.matchRequest.id)}
                style={styles.cancel}
              />
              <PushPermissionCard surface="match" />
            </>
          )}
          {search.phase === 'expired' && (
            <View style={styles.buttons}>
              <Button
                label="Try again"
                disabled={!isOnline}
                isLoading={startSearch.isPending}
                onPress={startSearch.mutate}
                style={styles.button}
              />
              <Button
                label={
                  interests.length < LIMITS.interestMaxCount ? 'Add interests' : 'Edit interests'
                }
                variant="secondary"
                onPress={editInterests}
                style={styles.button}
              />
            </View>
          )}
          {(search.phase === 'idle' || search.phase === 'matched') && (
            <InterestsCard interests={interests} onEdit={editInterests} />
          )}
        </Entrance>
      </ScrollView>
      <IntroductionSheet
        isOpen={introduction.isOpen}
        onAccept={introduction.accept}
        onClose={introduction.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  texts: { gap: spacing.xs, marginTop: spacing.md },
  footer: { gap: spacing.lg, marginTop: spacing.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  cancel: { alignSelf: 'center', minWidth: 160 },
});
