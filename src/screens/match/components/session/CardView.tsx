import { useMutation } from '@tanstack/react-query';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CommonCard } from '../../../../components/commonCard/CommonCard';
import { VisibilityNote } from '../../../../components/commonCard/VisibilityNote';
import { showErrorToast } from '../../../../components/showErrorToast';
import {
  Button,
  Card,
  Entrance,
  haptics,
  Icon,
  Screen,
  ScreenHeader,
  sizes,
  spacing,
  Text,
  useAnnouncement,
} from '../../../../design-system';
import { startSession } from '../../../../services/api/sessions';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { CountdownCaption } from '../Countdown';
import { ConnectionBanner } from './ConnectionBanner';
import { MenuButton } from './MenuButton';
import type { SessionViewProps } from './SessionSheets';
import { WaitingNotice } from './WaitingNotice';

const SPHERES_WIDTHS = { large: 260, medium: 140, small: 96 };
/** Above this count the chips need the room that the large spheres take. */
const SPACIOUS_MAX_INTEREST_COUNT = 6;

export function CardView({ session, onOpenSheet }: SessionViewProps) {
  const { partnerAlias, ready } = session;
  const isCompact = useIsCompactHeight();
  const isDense = isCompact || session.sharedInterests.length > SPACIOUS_MAX_INTEREST_COUNT;
  const denseSpheresWidth = isCompact ? SPHERES_WIDTHS.small : SPHERES_WIDTHS.medium;
  const readyNotice = <ReadyNotice partnerAlias={partnerAlias} isReady={ready.partner} />;
  useAnnouncement(`You matched with ${partnerAlias}`);
  const start = useMutation({
    mutationFn: () => startSession(session.id),
    onMutate: haptics.light,
    onError: showErrorToast,
  });

  return (
    <Screen background="gradient">
      <ScreenHeader
        backKind="close"
        onBack={() => onOpenSheet('leave')}
        actions={<MenuButton onOpenSheet={onOpenSheet} />}
      >
        {isCompact && readyNotice}
      </ScreenHeader>
      <ConnectionBanner session={session} />
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <Card style={[styles.card, !isDense && styles.spaciousCard]}>
          <CommonCard
            session={session}
            caption="You matched with"
            spheresWidth={isDense ? denseSpheresWidth : SPHERES_WIDTHS.large}
            isDense={isDense}
            hasEntrance
          />
          <VisibilityNote session={session} />
        </Card>
      </ScrollView>
      <View style={styles.footer}>
        {!isCompact && readyNotice}
        {ready.me ? (
          <WaitingNotice text={`Waiting for ${partnerAlias}…`} />
        ) : (
          <Button label="Start chat" isLoading={start.isPending} onPress={start.mutate} />
        )}
        <CountdownCaption
          state="card"
          deadline={session.autoStartAt}
          formatText={(seconds) => (seconds > 0 ? `Starts by itself in ${seconds} s` : 'Starting…')}
        />
      </View>
    </Screen>
  );
}

function ReadyNotice({ partnerAlias, isReady }: { partnerAlias: string; isReady: boolean }) {
  return (
    <View style={styles.readySlot}>
      {isReady && (
        <Entrance style={styles.ready}>
          <Icon name="check-circle" color="success" size={sizes.iconSmall} />
          <Text
            role="status"
            variant="labelSmall"
            color="success"
            style={styles.readyText}
          >{`${partnerAlias} is ready`}</Text>
        </Entrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  card: { gap: spacing.lg },
  spaciousCard: { padding: spacing.xxl, paddingTop: spacing.giant },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  readySlot: { minHeight: 18 },
  ready: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  readyText: { flexShrink: 1 },
});
