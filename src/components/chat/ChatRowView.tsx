import { memo, useLayoutEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../design-system';
import { getServerNow } from '../../services/realtime/serverClock';
import { RevealDivider, TimeSeparator, UnreadDivider } from './ChatDividers';
import type { ChatRow } from './chatRows';
import { IcebreakerCard } from './IcebreakerCard';
import { MessageBubble } from './MessageBubble';
import { TypingBubble } from './TypingBubble';

/** A message younger than this has just arrived; an older one is being scrolled into view. */
const ENTRANCE_MAX_AGE_MS = 1_000;

type ChatRowViewProps = ChatRow & { isHighlighted: boolean };

function renderContent(row: ChatRowViewProps) {
  switch (row.type) {
    case 'bubble':
      return <MessageBubble {...row} />;
    case 'icebreaker':
      return <IcebreakerCard message={row.source} />;
    case 'reveal':
      return <RevealDivider message={row.source} />;
    case 'time':
      return <TimeSeparator time={row.time} />;
    case 'unread':
      return <UnreadDivider />;
    case 'typing':
      return <TypingBubble />;
    case 'header':
      return null;
  }
}

/** Takes the fields of a row as props, so it renders only when one of them changes. */
export const ChatRowView = memo(function ChatRowView(row: ChatRowViewProps) {
  const entranceStyle = useEntranceStyle(row.id, 'source' in row ? row.source.sentAt : null);
  return <Animated.View style={entranceStyle}>{renderContent(row)}</Animated.View>;
});

/** The list recycles rows, so the entrance follows `rowId` and not the mount. */
function useEntranceStyle(rowId: string, sentAt: string | null) {
  const progress = useSharedValue(1);
  const previousRowIdRef = useRef<string | null>(null);

  useLayoutEffect(() => {
    if (previousRowIdRef.current === rowId) return;
    previousRowIdRef.current = rowId;
    const isNew = sentAt !== null && getServerNow() - Date.parse(sentAt) < ENTRANCE_MAX_AGE_MS;
    progress.set(isNew ? 0 : 1);
    if (isNew) progress.set(withTiming(1, { duration: motion.messageDurationMs }));
  }, [progress, rowId, sentAt]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.riseDistance }],
  }));
}
