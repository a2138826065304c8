import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getNamedPortrait } from '../../../../components/portraits';
import { useMember } from '../../../../contexts/AccountContext';
import {
  Button,
  Entrance,
  haptics,
  Screen,
  spacing,
  Text,
  useAnnouncement,
} from '../../../../design-system';
import { useTimeout } from '../../../../hooks/useTimeout';
import { getThreadOptions } from '../../../../services/api/threads';
import type { Schemas } from '../../../../services/api/types';
import { DISSOLVE_DELAY_MS, DissolvingSpheres } from './DissolvingSpheres';

const THREAD_OPEN_DELAY_MS = 5000;

interface RevealedViewProps {
  session: Schemas['Session'];
  threadId: string;
  /** Holds the screen, for as long as a sheet is open above it. */
  isPaused: boolean;
}

/** Dissolves the two spheres into the two people, and then opens their thread. */
export function RevealedView({ session, threadId, isPaused }: RevealedViewProps) {
  const navigation = useNavigation();
  const { profile } = useMember();
  // A thread that existed before the reveal may be cached with the partner still anonymous.
  const threadQuery = useQuery({ ...getThreadOptions(threadId), staleTime: 0 });
  const partner = threadQuery.isFetchedAfterMount ? threadQuery.data?.partner : undefined;
  const isAdvancing = useIsFocused() && !isPaused && threadQuery.isFetchedAfterMount;
  const openThread = () => navigation.dispatch(StackActions.replace('Thread', { threadId }));

  useEffect(() => {
    haptics.success();
  }, []);
  useAnnouncement('You both said yes.');

  useTimeout(isAdvancing ? threadId : null, THREAD_OPEN_DELAY_MS, openThread);

  return (
    <Screen background="gradient">
      <ScrollView contentContainerStyle={styles.content}>
        <DissolvingSpheres session={session} me={getNamedPortrait(profile)} partner={partner} />
        <View style={styles.titles}>
          <Text variant="label" color="secondary" align="center">
            You both said yes
          </Text>
          {partner && (
            <Entrance delayMs={DISSOLVE_DELAY_MS} style={styles.names}>
              <Text role="heading" variant="display" align="center">
                {`Meet ${partner.name}`}
              </Text>
              <Text color="secondary" align="center">
                {`You knew them as ${session.partnerAlias}. Your chat is saved, and the clock is off.`}
              </Text>
            </Entrance>
          )}
        </View>
      </ScrollView>
      <Button label="Keep talking" onPress={openThread} style={styles.button} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
    padding: spacing.gutter,
  },
  titles: { alignSelf: 'stretch', minHeight: 140, gap: spacing.sm },
  names: { gap: spacing.sm },
  button: { marginHorizontal: spacing.gutter },
});
