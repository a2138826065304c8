import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  Button,
  Card,
  Chip,
  haptics,
  InterestChip,
  motion,
  spacing,
  Text,
} from '../../design-system';
import { LIMITS } from '../../services/api/limits.generated';
import type { Schemas } from '../../services/api/types';
import { showErrorToast } from '../showErrorToast';
import { useChatContext } from './ChatContext';

const FLIP_DEGREES = 90;

type Icebreaker = Schemas['IcebreakerMessage'];

const formatAnswer = (answer: boolean) => (answer ? 'yes' : 'no');

/** A question with Yes and No. It becomes a summary once both answered, and when read-only. */
export function IcebreakerCard({ message }: { message: Icebreaker }) {
  const { onAnswerIcebreaker, partnerName } = useChatContext();
  const isOpen = onAnswerIcebreaker !== undefined && message.answers.partner === null;
  const flipStyle = useFlipStyle(message.id, isOpen, () => {
    const { partner } = message.answers;
    if (partner === null) return;
    AccessibilityInfo.announceForAccessibility(`${partnerName} said ${formatAnswer(partner)}`);
  });
  return (
    <Animated.View style={[styles.row, flipStyle]}>
      {isOpen ? (
        <OpenQuestion
          message={message}
          onAnswer={(answer) => onAnswerIcebreaker(message, answer)}
        />
      ) : (
        <AnswerSummary message={message} />
      )}
    </Animated.View>
  );
}

/** Flips the card when its question closes, but not when the list recycles it for another one. */
function useFlipStyle(messageId: string, isOpen: boolean, onFlip: () => void) {
  const handleFlip = useEffectEvent(onFlip);
  const progress = useSharedValue(1);
  const openMessageIdRef = useRef<string | null>(null);
  useEffect(() => {
    if (!isOpen && openMessageIdRef.current === messageId) {
      handleFlip();
      progress.set(0);
      progress.set(withTiming(1, { duration: motion.screenDurationMs }));
    }
    openMessageIdRef.current = isOpen ? messageId : null;
  }, [isOpen, messageId, progress]);
  return useAnimatedStyle(() => ({
    transform: [{ rotateX: `${(1 - progress.get()) * FLIP_DEGREES}deg` }],
  }));
}

interface OpenQuestionProps {
  message: Icebreaker;
  onAnswer: (answer: boolean) => Promise<unknown>;
}

function OpenQuestion({ message, onAnswer }: OpenQuestionProps) {
  const { partnerName } = useChatContext();
  const [pendingAnswer, setPendingAnswer] = useRecyclingState<boolean | null>(null, [message.id]);
  const ownAnswer = message.answers.me ?? pendingAnswer;

  function submitAnswer(answer: boolean): void {
    haptics.light();
    setPendingAnswer(answer);
    onAnswer(answer).catch((error: unknown) => {
      setPendingAnswer(null);
      showErrorToast(error);
    });
  }

  return (
    <Card style={styles.content}>
      <View style={[styles.line, styles.heading]}>
        <Text variant="caption" color="secondary">
          Ice-breaker {message.position} of {LIMITS.icebreakerMaxCount}
        </Text>
        {message.interest && (
          <InterestChip
            size="small"
            label={message.interest.name}
            category={message.interest.category}
          />
        )}
      </View>
      <Text variant="question">{message.question}</Text>
      {ownAnswer === null ? (
        <View style={styles.answers}>
          <Button
            label="Yes"
            variant="secondary"
            onPress={() => submitAnswer(true)}
            style={styles.answer}
          />
          <Button
            label="No"
            variant="secondary"
            onPress={() => submitAnswer(false)}
            style={styles.answer}
          />
        </View>
      ) : (
        <View style={styles.line}>
          <Chip tone="blue" icon="check" label={`You said ${formatAnswer(ownAnswer)}`} />
        </View>
      )}
      <Text variant="caption" color="secondary" role={ownAnswer === null ? undefined : 'status'}>
        {ownAnswer === null
          ? 'Answers show once you have both picked.'
          : `Waiting for ${partnerName}…`}
      </Text>
    </Card>
  );
}

function AnswerSummary({ message }: { message: Icebreaker }) {
  return (
    <Card variant="surface" style={styles.summary}>
      <Text variant="label">{message.question}</Text>
      <View style={styles.line}>
        <AnswerChips {...message.answers} />
      </View>
    </Card>
  );
}

function AnswerChips({ me, partner }: Icebreaker['answers']) {
  const { partnerName } = useChatContext();
  const isAlike = me !== null && me === partner;
  return (
    <>
      {isAlike && (
        <Chip size="small" tone="green" icon="check" label={`You both said ${formatAnswer(me)}`} />
      )}
      {!isAlike && me !== null && (
        <Chip size="small" tone="blue" label={`You said ${formatAnswer(me)}`} />
      )}
      {!isAlike && partner !== null ? (
        <Chip size="small" tone="purple" label={`${partnerName} said ${formatAnswer(partner)}`} />
      ) : (
        <Text variant="caption" color="secondary">
          {isAlike ? 'Added to your card' : me === null ? 'You didn’t answer' : 'No answer back'}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  content: { gap: spacing.md },
  summary: { gap: spacing.sm, padding: 14 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  heading: { justifyContent: 'space-between' },
  answers: { flexDirection: 'row', gap: spacing.sm },
  answer: { flex: 1 },
});
