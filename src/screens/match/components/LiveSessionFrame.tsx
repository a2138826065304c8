import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, Icon, maxFontScale, Sphere, Text, Touchable } from '../../../design-system';
import { matchStatusQueryOptions } from '../../../services/api/matching';
import { getSessionOptions } from '../../../services/api/sessions';
import type { Schemas } from '../../../services/api/types';
import { getSessionDeadline } from '../../../services/match/sessionState';
import { openSession, useIsSessionOnScreen } from '../sessionNavigation';
import { Countdown } from './Countdown';

const SPHERE_SIZE = 28;

/**
 * Puts a bar that leads back to the live session above `children`, while they show another
 * screen. The bar takes over the top inset, so it covers no content.
 */
export function LiveSessionFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  const sessionId = useQuery(matchStatusQueryOptions).data?.liveSessionId ?? null;
  const isOnScreen = useIsSessionOnScreen(sessionId);
  const { data: session } = useQuery({
    ...getSessionOptions(sessionId ?? ''),
    enabled: sessionId !== null,
  });
  const hasBar = session !== undefined && !isOnScreen;
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);

  return (
    <View style={styles.frame}>
      {hasBar && (
        <View style={[styles.barArea, { paddingTop: insets.top }]}>
          <LiveSessionBar session={session} />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

function getStatusText({ state, myVote }: Schemas['Session']): string {
  if (state === 'card') return 'About to start';
  if (state === 'active') return 'Tap to go back';
  return myVote === null ? 'Reveal profile?' : 'You said yes';
}

function LiveSessionBar({ session }: { session: Schemas['Session'] }) {
  const styles = useStyles();
  const deadline = getSessionDeadline(session);
  return (
    <Touchable
      accessibilityLabel={`Back to ${session.partnerAlias}`}
      accessibilityHint={getStatusText(session)}
      onPress={() => openSession(session.id)}
      style={styles.bar}
    >
      <Sphere name={session.partnerAlias} size={SPHERE_SIZE} />
      <View style={styles.texts}>
        <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={maxFontScale.compact}>
          {session.partnerAlias}
        </Text>
        <Text
          variant="caption"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.compact}
        >
          {getStatusText(session)}
        </Text>
      </View>
      {deadline !== null && <Countdown state={session.state} deadline={deadline} />}
      <Icon name="chevron-right" color="secondary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  barArea: {
    backgroundColor: colors.tint,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
}));
