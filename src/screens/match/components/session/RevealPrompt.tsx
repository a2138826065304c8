import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PersonAvatar } from '../../../../components/PersonAvatar';
import { getNamedPortrait } from '../../../../components/portraits';
import { showErrorToast } from '../../../../components/showErrorToast';
import { useMember } from '../../../../contexts/AccountContext';
import {
  Button,
  Card,
  createStyles,
  Entrance,
  haptics,
  sizes,
  spacing,
  SpherePair,
  Text,
  useBottomOffset,
  useAnnouncement,
} from '../../../../design-system';
import { voteOnReveal } from '../../../../services/api/sessions';
import type { Schemas } from '../../../../services/api/types';
import { formatDuration } from '../../../../utils/time';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useHasPassed } from '../../hooks/useServerTime';
import { CountdownCaption } from '../Countdown';
import { WaitingNotice } from './WaitingNotice';

const SPHERES_WIDTH = 124;
/** The buttons appear where Send was, so a tap meant for Send must not count as a final vote. */
const VOTE_DELAY_MS = 1000;

/** The last child of a chat screen. It is not a modal sheet, so the header stays usable. */
export function RevealPrompt({ session }: { session: Schemas['Session'] }) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const bottomOffset = useBottomOffset();
  const isCompact = useIsCompactHeight();
  const { myAlias, partnerAlias, revealEndsAt } = session;
  const isWaiting = session.myVote === true;

  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  useAnnouncement('Time’s up. Reveal profile?');

  return (
    <>
      <View style={[styles.scrim, { top: -topInset }]} />
      <Entrance
        style={[styles.panel, { marginBottom: -bottomOffset, paddingBottom: bottomOffset }]}
      >
        <ScrollView contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
          {!isCompact && (
            <View style={styles.spheres}>
              <SpherePair
                leftName={myAlias}
                rightName={partnerAlias}
                width={SPHERES_WIDTH}
                label="?"
                hasEntrance
              />
            </View>
          )}
          <View style={styles.titles}>
            <Text role="heading" variant="display" align="center">
              {isWaiting ? 'You said yes' : 'Reveal profile?'}
            </Text>
            <Text color="secondary" align="center">
              {isWaiting
                ? 'Your answer stays secret, and so do you, unless they say yes too.'
                : 'If you both say yes, you keep talking as yourselves. If not, neither of you sees a thing.'}
            </Text>
          </View>
          <ProfilePreview partnerAlias={partnerAlias} />
        </ScrollView>
        <View style={styles.footer}>
          {isWaiting ? (
            <WaitingNotice text={`Waiting for ${partnerAlias}…`} />
          ) : (
            <VoteButtons session={session} />
          )}
          {revealEndsAt !== null && (
            <CountdownCaption
              state="revealPending"
              deadline={revealEndsAt}
              formatText={(seconds) =>
                `${formatDuration(seconds)} ${isWaiting ? 'left' : 'to decide'}`
              }
            />
          )}
        </View>
      </Entrance>
    </>
  );
}

function ProfilePreview({ partnerAlias }: { partnerAlias: string }) {
  const styles = useStyles();
  const portrait = getNamedPortrait(useMember().profile);
  return (
    <Card accessible variant="surface" style={styles.preview}>
      <PersonAvatar person={portrait} size={sizes.avatar} />
      <View style={styles.previewTexts}>
        <Text variant="caption" color="secondary">{`${partnerAlias} would see`}</Text>
        <Text variant="label">{portrait.name}</Text>
        <Text variant="bodySmall" color="secondary">
          {portrait.photo ? 'Your name, photo, profile and posts' : 'Your name, profile and posts'}
        </Text>
      </View>
    </Card>
  );
}

function VoteButtons({ session }: { session: Schemas['Session'] }) {
  const styles = useStyles();
  const vote = useMutation({
    mutationFn: (reveal: boolean) => voteOnReveal(session.id, reveal),
    onMutate: haptics.light,
    onError: showErrorToast,
  });
  const hasOpened = useHasPassed(session.endsAt, VOTE_DELAY_MS);
  const hasClosed = useHasPassed(session.revealEndsAt);

  return (
    <View style={styles.buttons}>
      {[false, true].map((reveal) => (
        <Button
          key={String(reveal)}
          label={reveal ? 'Yes' : 'No'}
          accessibilityLabel={reveal ? 'Yes, reveal my profile' : 'No, stay anonymous'}
          variant={reveal ? 'primary' : 'secondary'}
          disabled={!hasOpened || hasClosed || vote.isPending}
          isLoading={vote.isPending && vote.variables === reveal}
          onPress={() => vote.mutate(reveal)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  content: { gap: spacing.xl, padding: spacing.gutter, paddingTop: spacing.xxxl },
  compactContent: { gap: spacing.md, paddingTop: spacing.xl, paddingBottom: spacing.md },
  spheres: { alignItems: 'center' },
  titles: { gap: spacing.sm },
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  previewTexts: { flex: 1 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
}));
