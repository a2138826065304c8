import { secondsToMilliseconds } from 'date-fns';
import { useRef, useState } from 'react';
import { useServerEvent } from '../../hooks/useServerEvent';
import { useTimeout } from '../../hooks/useTimeout';
import { LIMITS } from '../../services/api/limits.generated';
import type { Schemas } from '../../services/api/types';
import { type Conversation, getConversationId } from '../../services/messages/conversation';
import { realtimeClient } from '../../services/realtime/realtimeClient';

const TYPING_INTERVAL_MS = secondsToMilliseconds(LIMITS.typingIntervalSeconds);

/** Long enough to bridge one late frame. */
const TYPING_TIMEOUT_MS = 2 * TYPING_INTERVAL_MS;

/** Returns the function to call at each keystroke. It sends at most one frame per interval. */
export function useTypingSignal(conversation: Conversation | null): () => void {
  const lastSentMsRef = useRef(-Infinity);
  return () => {
    const nowMs = performance.now();
    if (!conversation || nowMs - lastSentMsRef.current < TYPING_INTERVAL_MS) return;
    lastSentMsRef.current = nowMs;
    realtimeClient.send({ type: 'typing', ...conversation });
  };
}

/** True from a `typing` event until its timeout or the partner's next message. */
export function useIsPartnerTyping(
  conversation: Conversation,
  partnerMessage: Schemas['TextMessage'] | undefined,
): boolean {
  const [signal, setSignal] = useState<{ afterMessageId: string | undefined } | null>(null);

  useServerEvent('typing', ({ sessionId, threadId }) => {
    if ((threadId ?? sessionId) !== getConversationId(conversation)) return;
    setSignal({ afterMessageId: partnerMessage?.id });
  });

  useTimeout(signal, TYPING_TIMEOUT_MS, () => setSignal(null));

  return signal !== null && signal.afterMessageId === partnerMessage?.id;
}
